from datetime import date, timedelta
from uuid import uuid4

import pytest

from loadstamp.models.accounts import Locale


@pytest.fixture
def post_rate(job, sign_in):
    async def post_rate(user=job.manager, **changes):
        body = {
            "projectId": str(job.project.id),
            "fleetCompanyId": str(job.fleet.id),
            "basis": "per_load",
            "amountCents": 12_000,
        }
        return await (await sign_in(user)).post("/rates", json=body | changes)

    return post_rate


@pytest.fixture
def list_amounts(job, sign_in):
    async def list_amounts(user=job.manager):
        reply = await (await sign_in(user)).get(f"/rates?projectId={job.project.id}")
        return [rate["amountCents"] for rate in reply.json()["items"]]

    return list_amounts


async def get_current_amount(client):
    (link,) = (await client.get("/fleet-links")).json()["items"]
    return link["projects"][0]["rate"]["amountCents"]


async def test_first_rate_starts_with_the_project(post_rate):
    assert (await post_rate()).json()["effectiveDate"] == "2026-01-01"


async def test_first_rate_covers_work_before_the_start_date(factory, job, post_rate):
    await factory.update_row(job.assignment, date=date(2025, 12, 20))
    assert (await post_rate()).json()["effectiveDate"] == "2025-12-20"


async def test_later_rate_starts_today(job, post_rate):
    await post_rate()
    assert (await post_rate()).json()["effectiveDate"] == job.request.date.isoformat()


async def test_last_saved_rate_of_a_date_is_in_force(job, sign_in, post_rate):
    for amount_cents in (13_000, 12_500):
        await post_rate(amountCents=amount_cents, effectiveDate="2026-02-01")
    assert await get_current_amount(await sign_in(job.dispatcher)) == 12_500


async def test_future_rate_is_not_yet_in_force(job, sign_in, post_rate):
    await post_rate()
    await post_rate(amountCents=13_000, effectiveDate=str(job.request.date + timedelta(days=2)))
    assert await get_current_amount(await sign_in(job.manager)) == 12_000


async def test_history_lists_the_latest_rate_first(post_rate, list_amounts):
    await post_rate()
    await post_rate(amountCents=13_000)
    assert await list_amounts() == [13_000, 12_000]


async def test_repeated_save_with_one_id_creates_one_rate(post_rate, list_amounts):
    rate_id = str(uuid4())
    for _ in range(2):
        await post_rate(id=rate_id)
    assert await list_amounts() == [12_000]


async def test_other_fleet_does_not_see_the_rate(other_hauler, post_rate, list_amounts):
    await post_rate()
    assert await list_amounts(other_hauler.dispatcher) == []


@pytest.mark.parametrize("role", ["superintendent", "dispatcher", "driver"])
async def test_only_a_manager_sets_a_rate(job, post_rate, role):
    assert (await post_rate(getattr(job, role))).status_code == 403


async def test_rate_in_another_currency_is_refused(post_rate):
    assert (await post_rate(currency="CAD")).json()["code"] == "currency_fixed"


async def test_rate_for_an_unlinked_fleet_is_refused(factory, post_rate):
    other = await factory.create_job()
    reply = await post_rate(fleetCompanyId=str(other.fleet.id))
    assert reply.json()["code"] == "rate_fleet_not_linked"


@pytest.mark.parametrize(
    ("locale", "expected_body"),
    [
        (Locale.EN, "$1,200.50 per load, from Jan 1, 2026."),
        (Locale.ES, "$1,200.50 por carga, desde el 1 ene 2026."),
    ],
)
async def test_dispatcher_is_notified(context, factory, job, post_rate, locale, expected_body):
    await factory.update_row(job.dispatcher, locale=locale)
    await post_rate(amountCents=120_050)
    (push,) = context.push.sent_pushes
    assert (list(push.user_ids), push.body) == ([job.dispatcher.id], expected_body)
