import asyncio

import pytest

from loadstamp.models.accounts import Locale
from tests.responses import get_refusal
from tests.sign_in import NEW_EMAIL, travel_forward


@pytest.fixture
async def invite(dispatcher):
    return (await post_invite(dispatcher)).json()


def post_invite(client, role="driver", email=NEW_EMAIL):
    return client.post("/invites", json={"email": email, "role": role})


async def list_invites(client):
    return (await client.get("/invites")).json()["items"]


@pytest.mark.parametrize(
    ("inviter", "expected_roles"),
    [
        ("manager", ["manager", "superintendent"]),
        ("superintendent", []),
        ("dispatcher", ["dispatcher", "driver"]),
        ("driver", []),
    ],
)
async def test_who_may_invite_which_roles(job, sign_in, inviter, expected_roles):
    client = await sign_in(getattr(job, inviter))
    roles = ["manager", "superintendent", "dispatcher", "driver"]

    invited_roles = [role for role in roles if (await post_invite(client, role)).is_success]

    assert invited_roles == expected_roles


async def test_an_invite_gives_its_company_and_role(job, invite, visitor):
    user = (await visitor.sign_up(inviteCode=invite["inviteCode"])).json()["user"]

    assert (user["companyId"], user["role"]) == (str(job.fleet.id), "driver")


async def test_a_code_ignores_case_spaces_and_hyphens(invite, visitor):
    code = invite["inviteCode"].lower()

    response = await visitor.sign_up(inviteCode=f" {code[:2]} {code[2:4]}-{code[4:6]}–{code[6:]}")

    assert response.status_code == 201


async def test_verification_lists_the_invites_of_the_email(job, invite, visitor):
    [received] = (await visitor.sign_in()).json()["invites"]

    assert received["inviteCode"] == invite["inviteCode"]
    assert received["companyName"] == job.fleet.name


async def test_an_invite_works_only_for_its_email(invite, visitor):
    response = await visitor.sign_up("other@example.com", inviteCode=invite["inviteCode"])

    assert get_refusal(response) == (403, "invite_email_mismatch")


async def test_an_unknown_code_is_refused(visitor):
    assert get_refusal(await visitor.sign_up(inviteCode="ABCDEFGH")) == (404, "invite_not_found")


async def test_a_removed_member_cannot_reuse_their_invite(dispatcher, invite, visitor):
    user = (await visitor.sign_up(inviteCode=invite["inviteCode"])).json()["user"]
    await dispatcher.post(f"/users/{user['id']}/remove")

    response = await visitor.sign_up(inviteCode=invite["inviteCode"])

    assert get_refusal(response) == (409, "invite_used")


async def test_an_invite_expires_after_fourteen_days(invite, visitor):
    with travel_forward(days=14, minutes=1):
        response = await visitor.sign_up(inviteCode=invite["inviteCode"])

    assert get_refusal(response) == (409, "invite_expired")


async def test_resending_mails_and_renews_an_expired_invite(dispatcher, invite, visitor, context):
    with travel_forward(days=15):
        await dispatcher.post(f"/invites/{invite['id']}/resend")
        mail_count = len(context.mailer.sent_mails)
        response = await visitor.sign_up(inviteCode=invite["inviteCode"])

    assert (mail_count, response.status_code) == (2, 201)


async def test_an_invite_is_resent_at_most_ten_times(dispatcher, invite):
    responses = [await dispatcher.post(f"/invites/{invite['id']}/resend") for _ in range(11)]

    assert responses[9].is_success
    assert get_refusal(responses[10]) == (409, "invite_resend_limit")


async def test_a_company_has_a_daily_invite_limit(dispatcher, invite, monkeypatch):
    monkeypatch.setattr("loadstamp.users.invites.MAX_INVITES_PER_COMPANY_PER_DAY", 1)

    response = await post_invite(dispatcher, email="other@example.com")

    assert get_refusal(response) == (429, "too_many_invites")


async def test_a_revoked_invite_is_refused_and_unlisted(dispatcher, invite, visitor):
    await dispatcher.post(f"/invites/{invite['id']}/revoke")

    response = await visitor.sign_up(inviteCode=invite["inviteCode"])

    assert get_refusal(response) == (409, "invite_revoked")
    assert await list_invites(dispatcher) == []


@pytest.mark.parametrize("action", ["resend", "revoke"])
async def test_another_company_cannot_change_an_invite(invite, other_hauler, sign_in, action):
    client = await sign_in(other_hauler.dispatcher)

    assert (await client.post(f"/invites/{invite['id']}/{action}")).status_code == 403


async def test_repeated_saves_make_one_invite(dispatcher):
    await asyncio.gather(*(post_invite(dispatcher) for _ in range(3)))

    assert len(await list_invites(dispatcher)) == 1


async def test_a_current_member_cannot_be_invited(job, dispatcher):
    response = await post_invite(dispatcher, email=job.driver.email)

    assert get_refusal(response) == (409, "already_member")


@pytest.mark.usefixtures("failing_mailer")
async def test_an_invite_survives_a_mail_failure(dispatcher):
    reply = (await post_invite(dispatcher)).json()

    assert reply["isMailSent"] is False
    assert [invite["id"] for invite in await list_invites(dispatcher)] == [reply["id"]]


async def test_the_mail_uses_the_inviters_language(job, factory, dispatcher, context):
    await factory.update_row(job.dispatcher, locale=Locale.ES)

    await post_invite(dispatcher)

    assert f"{job.dispatcher.name} te invitó como conductor" in context.mailer.sent_mails[0].text


async def test_names_stay_text_in_the_mail(job, factory, dispatcher, context):
    await factory.update_row(job.fleet, name="<b>Sand & {Gravel}</b>")

    await post_invite(dispatcher)

    assert "&lt;b&gt;Sand &amp; {Gravel}&lt;/b&gt;" in context.mailer.sent_mails[0].html


async def test_the_mails_link_leads_to_the_app(invite, client, context):
    [url] = [word for word in context.mailer.sent_mails[0].text.split() if "://" in word]

    page = await client.get(url)

    assert f'href="loadstamp://invites/{invite["inviteCode"]}"' in page.text
