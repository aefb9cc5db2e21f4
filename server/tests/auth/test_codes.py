import asyncio
from collections import Counter

import pytest
from sqlalchemy import select

from loadstamp.auth.jobs import delete_expired_codes
from loadstamp.models.accounts import SignInCode
from tests.responses import get_refusal
from tests.sign_in import NEW_EMAIL, travel_forward


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


async def test_the_mailed_code_opens_a_session(visitor, client, job):
    token = (await visitor.sign_in(job.manager.email)).json()["token"]

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["id"] == str(job.manager.id)


async def test_case_and_spaces_are_ignored(visitor, job):
    code = await visitor.request_code(f"  {job.manager.email.upper()} ")

    response = await visitor.verify_code(f" {code[:3]} {code[3:]}", job.manager.email.title())

    assert response.json()["user"]["id"] == str(job.manager.id)


async def test_an_unknown_email_gets_the_same_reply(visitor, job):
    known = await visitor.post_code_request(job.manager.email)
    unknown = await visitor.post_code_request(NEW_EMAIL)

    assert (known.status_code, known.json()) == (unknown.status_code, unknown.json())


async def test_neither_the_code_nor_the_email_is_stored(visitor, factory):
    code = await visitor.request_code()

    [row] = await factory.list_rows(select(SignInCode))

    assert {code, NEW_EMAIL}.isdisjoint([row.code_hash, row.auth_id, row.client_address_hash])


async def test_the_mail_is_in_the_requested_language(visitor, context):
    await visitor.post_code_request(locale="es")

    [mail] = context.mailer.sent_mails

    assert mail.subject.endswith("es tu código de Loadstamp")
    assert "vence en 10 minutos" in mail.text
    assert mail.subject[:6] in mail.html


@pytest.mark.usefixtures("failing_mailer")
async def test_a_mail_failure_is_reported(visitor):
    assert get_refusal(await visitor.post_code_request()) == (503, "mail_failed")


async def test_parallel_requests_use_a_code_once(visitor):
    code = await visitor.request_code()

    responses = await asyncio.gather(*(visitor.verify_code(code) for _ in range(6)))

    assert count_statuses(responses) == {200: 1, 401: 5}


async def test_a_code_works_only_for_its_email(visitor):
    code = await visitor.request_code()

    assert (await visitor.verify_code(code, "other@example.com")).status_code == 401


async def test_a_new_code_replaces_the_earlier_one(visitor, monkeypatch):
    numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(numbers))
    earlier_code = await visitor.request_code()
    await visitor.request_code()

    assert get_refusal(await visitor.verify_code(earlier_code)) == (401, "code_incorrect")


@pytest.mark.parametrize(("elapsed_s", "expected_status"), [(590, 200), (601, 401)])
async def test_a_code_expires_after_ten_minutes(visitor, elapsed_s, expected_status):
    code = await visitor.request_code()

    with travel_forward(seconds=elapsed_s):
        assert (await visitor.verify_code(code)).status_code == expected_status


async def test_the_fifth_attempt_may_succeed(visitor):
    code = await visitor.request_code()

    replies = [(await visitor.verify_code(get_wrong_code(code))).json() for _ in range(4)]

    assert [reply["params"]["remainingAttemptCount"] for reply in replies] == [4, 3, 2, 1]
    assert (await visitor.verify_code(code)).status_code == 200


async def test_parallel_wrong_attempts_lock_the_code_after_five(visitor):
    code = await visitor.request_code()

    responses = await asyncio.gather(
        *(visitor.verify_code(get_wrong_code(code)) for _ in range(12))
    )

    error_codes = Counter(response.json()["code"] for response in responses)
    assert error_codes == {"code_incorrect": 4, "code_locked": 8}
    assert get_refusal(await visitor.verify_code(code)) == (401, "code_locked")


async def test_parallel_requests_get_five_codes_in_ten_minutes(visitor, context):
    responses = await asyncio.gather(*(visitor.post_code_request() for _ in range(12)))

    assert count_statuses(responses) == {200: 5, 429: 7}
    assert len(context.mailer.sent_mails) == 5


async def test_a_limited_email_is_told_when_it_may_retry(visitor):
    for _ in range(5):
        await visitor.request_code()
    retry_after_s = (await visitor.post_code_request()).json()["params"]["retryAfterS"]

    with travel_forward(seconds=retry_after_s):
        assert (await visitor.post_code_request()).status_code == 200
    assert 590 < retry_after_s <= 600


async def test_an_email_gets_twenty_codes_a_day(visitor):
    statuses = []
    for hour in range(21):
        with travel_forward(hours=hour):
            statuses.append((await visitor.post_code_request()).status_code)

    assert statuses == [200] * 20 + [429]


async def test_the_address_limit_spans_emails(visitor, context, monkeypatch):
    monkeypatch.setattr(context.settings, "code_requests_per_address_per_10_minutes", 3)

    responses = await asyncio.gather(
        *(visitor.post_code_request(f"new{index}@example.com") for index in range(8))
    )

    assert count_statuses(responses) == {200: 3, 429: 5}


async def test_cleanup_keeps_the_codes_that_count_toward_the_daily_limit(visitor, context, factory):
    await visitor.request_code()
    with travel_forward(hours=2):
        await visitor.request_code()

    with travel_forward(hours=25):
        await delete_expired_codes(context)

    assert len(await factory.list_rows(select(SignInCode))) == 1
