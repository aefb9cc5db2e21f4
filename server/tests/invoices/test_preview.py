from datetime import date
from decimal import Decimal

import pytest

from loadstamp.invoices import unbilled_work
from loadstamp.models.fleets import FleetLinkStatus, RateBasis
from loadstamp.models.tickets import TicketState, Unit
from tests.invoices.billing import get_amounts, get_exclusions
from tests.responses import get_refusal


async def add_volume_tickets(billing, ticket_count):
    await billing.set_rate(RateBasis.PER_TON, 875)
    return [
        str((await billing.add_ticket(quantity=Decimal(14), unit=Unit.CUBIC_YARDS)).id)
        for _ in range(ticket_count)
    ]


async def test_three_loads_at_120_dollars_total_360(billing):
    await billing.set_rate()
    for _ in range(3):
        await billing.add_ticket()

    preview = await billing.preview_invoice()

    assert get_amounts(preview) == [12_000, 12_000, 12_000]
    assert preview["totalCents"] == 36_000


@pytest.mark.parametrize(
    ("expected_amounts", "expected_total"), [([17_213, 17_212, 17_213], 51_638), ([17_213], 17_213)]
)
async def test_per_ton_total_rounds_half_up_once(billing, expected_amounts, expected_total):
    await billing.set_rate(RateBasis.PER_TON, 850)
    for _ in expected_amounts:
        await billing.add_ticket(quantity=Decimal("20.25"))

    preview = await billing.preview_invoice()

    assert get_amounts(preview) == expected_amounts
    assert preview["totalCents"] == expected_total


async def test_each_load_takes_the_rate_of_its_work_date(billing):
    await billing.set_rate(amount_cents=12_000)
    await billing.set_rate(amount_cents=13_000, effective_date=date(2026, 9, 8))
    for work_date in [date(2026, 9, 7)] * 100 + [date(2026, 9, 8)] * 80:
        await billing.add_ticket(work_date=work_date)

    assert (await billing.preview_invoice())["totalCents"] == 2_240_000


async def test_unapproved_tickets_are_left_out_with_their_reason(billing):
    await billing.set_rate()
    for state in (TicketState.SUBMITTED, TicketState.DISPUTED, TicketState.OPEN):
        await billing.add_ticket(state=state)

    preview = await billing.preview_invoice()

    assert preview["lines"] == []
    assert get_exclusions(preview) == {"to_review": 1, "disputed": 1, "not_completed": 1}


async def test_ticket_before_the_first_rate_is_left_out(billing):
    await billing.set_rate(effective_date=date(2026, 9, 8))
    await billing.add_ticket()

    preview = await billing.preview_invoice()

    assert preview["exclusions"] == [
        {"reason": "no_rate", "ticketCount": 1, "firstWorkDate": "2026-09-07"}
    ]


async def test_unbilled_tickets_before_the_period_are_mentioned(billing):
    await billing.set_rate()
    await billing.add_ticket()

    preview = await billing.preview_invoice(periodStart="2026-09-08")

    assert preview["lines"] == []
    assert preview["earlierUnbilled"] == {"ticketCount": 1, "firstWorkDate": "2026-09-07"}


async def test_tickets_of_another_fleet_are_not_billed(billing, factory, other_hauler):
    await billing.set_rate()
    await billing.add_ticket(fleet_company_id=other_hauler.fleet.id, truck_id=other_hauler.truck.id)

    assert (await billing.preview_invoice())["lines"] == []


async def test_cubic_yards_under_a_per_ton_rate_are_left_out(billing):
    await add_volume_tickets(billing, 10)

    preview = await billing.preview_invoice()

    assert preview["totalCents"] == 0
    assert get_exclusions(preview) == {"no_tons": 10}


async def test_tons_per_yard_factor_makes_cubic_yards_billable(billing):
    body = {"ticketIds": await add_volume_tickets(billing, 10), "tonsPerYard": "1.4"}

    await billing.client.post("/invoices/billable-tons", json=body)

    preview = await billing.preview_invoice()
    assert (preview["totalCents"], preview["exclusions"]) == (171_500, [])


async def test_billable_tons_of_one_ticket_leave_the_others_out(billing):
    first_id, _ = await add_volume_tickets(billing, 2)

    await billing.client.post("/invoices/billable-tons", json={"ticketIds": [first_id], "tons": 20})

    preview = await billing.preview_invoice()
    assert (preview["totalCents"], get_exclusions(preview)) == (17_500, {"no_tons": 1})


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"tonsPerYard": 14}, "implausible_density"),
        ({"tons": 196}, "implausible_density"),
        ({"tons": 0}, "invalid_input"),
        ({"tons": 19, "tonsPerYard": "1.4"}, "invalid_input"),
        ({}, "invalid_input"),
    ],
)
async def test_invalid_billable_tons_are_refused(billing, values, expected_code):
    body = {"ticketIds": await add_volume_tickets(billing, 1)} | values

    response = await billing.client.post("/invoices/billable-tons", json=body)

    assert get_refusal(response) == (422, expected_code)


async def test_billable_tons_of_an_invoiced_ticket_cannot_change(billing):
    body = {"ticketIds": await add_volume_tickets(billing, 1), "tons": 20}
    await billing.client.post("/invoices/billable-tons", json=body)
    await billing.issue_invoice()

    response = await billing.client.post("/invoices/billable-tons", json=body | {"tons": 21})

    assert get_refusal(response) == (409, "stale_preview")


async def test_reversed_period_is_refused(billing):
    scope = billing.get_scope(periodStart="2026-09-08", periodEnd="2026-09-07")

    response = await billing.client.post("/invoices/preview", json=scope)

    assert get_refusal(response) == (422, "reversed_date_range")


async def test_period_over_the_ticket_limit_is_refused(billing, monkeypatch):
    monkeypatch.setattr(unbilled_work, "MAX_INVOICE_TICKET_COUNT", 1)
    await billing.add_ticket()
    await billing.add_ticket()

    response = await billing.client.post("/invoices/preview", json=billing.get_scope())

    assert get_refusal(response) == (422, "invoice_too_large")


async def test_removed_fleet_is_offered_while_it_has_approved_tickets(
    billing, factory, job, other_hauler
):
    await billing.add_ticket()
    for hauler in (job, other_hauler):
        await factory.update_row(hauler.fleet_link, status=FleetLinkStatus.REMOVED)

    response = await billing.client.get(f"/projects/{job.project.id}/unbilled-fleets")

    assert response.json()["items"] == [
        {
            "fleetCompanyId": str(job.fleet.id),
            "fleetName": job.fleet.name,
            "ticketCount": 1,
            "firstWorkDate": "2026-09-07",
            "lastWorkDate": "2026-09-07",
        }
    ]
