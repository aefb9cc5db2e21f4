from datetime import date, datetime, timedelta
from uuid import uuid4

import pytest

from loadstamp.models.fleets import RateBasis
from loadstamp.models.tickets import TicketState
from tests.invoices.billing import WORK_DATE, get_amounts, get_instant
from tests.responses import get_refusal


@pytest.fixture(autouse=True)
async def hourly_rate(billing):
    await billing.set_rate(RateBasis.PER_HOUR, 11_000)


async def add_load(billing, start, end, **values):
    return await billing.add_timed_ticket(get_instant(start), get_instant(end), **values)


async def send_deduction(billing, minutes, **values):
    body = billing.get_scope(
        truckId=str(billing.job.truck.id), workDate=str(WORK_DATE), minutes=minutes, reason="Lunch"
    )
    return await billing.client.post("/hourly-deductions", json=body | values)


async def get_hourly_day(billing):
    (day,) = (await billing.preview_invoice())["hourlyDays"]
    return day


@pytest.mark.parametrize(
    ("work_date", "expected_total"), [(date(2026, 3, 7), 88_000), (date(2026, 10, 31), 110_000)]
)
async def test_night_shift_over_a_clock_change_bills_elapsed_time(
    billing, work_date, expected_total
):
    next_day = work_date + timedelta(days=1)
    for start, end, day in [("20:00", "21:00", work_date), ("04:00", "05:00", next_day)]:
        await billing.add_timed_ticket(
            get_instant(start, day), get_instant(end, day), work_date=work_date
        )

    assert (await billing.preview_invoice())["totalCents"] == expected_total


async def test_last_ticket_approved_late_bills_the_rest_of_the_span(billing):
    await add_load(billing, "06:00", "07:00")
    await add_load(billing, "15:30", "16:20")
    first_invoice = await billing.issue_invoice()
    await add_load(billing, "16:30", "17:00")

    second_invoice = await billing.issue_invoice()

    assert (first_invoice["totalCents"], second_invoice["totalCents"]) == (113_667, 7_333)


async def test_mid_day_ticket_approved_late_adds_nothing(billing):
    await add_load(billing, "06:00", "07:00")
    await add_load(billing, "16:30", "17:00")
    await billing.issue_invoice()
    await add_load(billing, "12:00", "13:00")

    assert get_amounts(await billing.issue_invoice()) == [0]


async def test_closing_time_ends_the_hours_of_a_ticket_without_a_dump(billing):
    await add_load(billing, "07:00", "08:00", dumped_at=None, closed_at=get_instant("09:00"))

    assert (await billing.preview_invoice())["totalCents"] == 22_000


async def test_rate_of_a_partly_invoiced_truck_day_is_frozen(billing):
    await add_load(billing, "07:00", "08:00")
    await billing.issue_invoice()
    await billing.set_rate(RateBasis.PER_LOAD, 50_000)
    await add_load(billing, "08:00", "09:00")

    assert get_amounts(await billing.preview_invoice()) == [11_000]


async def test_truck_day_billed_per_load_is_not_billed_again_by_the_hour(billing):
    await billing.set_rate(RateBasis.PER_LOAD, 12_000)
    await add_load(billing, "07:00", "08:00")
    await billing.issue_invoice()
    await billing.set_rate(RateBasis.PER_HOUR, 11_000)
    await add_load(billing, "15:00", "16:00")

    assert get_amounts(await billing.preview_invoice()) == [12_000]


async def test_voiding_releases_the_frozen_rate(billing):
    await add_load(billing, "07:00", "08:00")
    await billing.send_void(await billing.issue_invoice())
    await billing.set_rate(RateBasis.PER_HOUR, 9_000)

    assert get_amounts(await billing.preview_invoice()) == [9_000]


async def test_invoice_cannot_be_voided_while_a_later_one_depends_on_its_hours(billing):
    await add_load(billing, "07:00", "08:00")
    first_invoice = await billing.issue_invoice()
    await add_load(billing, "08:00", "09:00")
    second_invoice = await billing.issue_invoice()

    refused = await billing.send_void(first_invoice)
    await billing.send_void(second_invoice)
    accepted = await billing.send_void(first_invoice)

    assert get_refusal(refused) == (409, "invoice_has_dependent")
    assert refused.json()["params"] == {"number": "INV-0002"}
    assert accepted.json()["state"] == "void"


async def test_only_gaps_over_an_hour_are_pointed_out(billing):
    for start, end in [("07:00", "08:00"), ("09:00", "10:00"), ("11:01", "12:00")]:
        await add_load(billing, start, end)

    (gap,) = (await get_hourly_day(billing))["gaps"]

    assert datetime.fromisoformat(gap["startedAt"]) == get_instant("10:00")
    assert datetime.fromisoformat(gap["endedAt"]) == get_instant("11:01")


async def test_time_before_the_requested_start_is_pointed_out(billing):
    await add_load(billing, "06:05", "07:00")

    assert (await get_hourly_day(billing))["earlyMinutes"] == 25


async def test_early_time_that_is_already_billed_is_not_pointed_out(billing):
    await add_load(billing, "06:05", "07:00")
    await billing.issue_invoice()
    await add_load(billing, "07:00", "08:00")

    assert (await get_hourly_day(billing))["earlyMinutes"] == 0


async def test_deduction_is_a_line_with_its_reason(billing):
    await add_load(billing, "07:00", "09:00")
    await send_deduction(billing, 30)

    invoice = await billing.issue_invoice()

    assert get_amounts(invoice) == [22_000, -5_500]
    assert (invoice["lines"][1]["description"], invoice["lines"][1]["qty"]) == ("Lunch", "-0.50")


async def test_invoiced_deduction_is_not_applied_again(billing):
    await add_load(billing, "07:00", "09:00")
    await send_deduction(billing, 30)
    await billing.issue_invoice()
    await add_load(billing, "09:00", "10:00")

    assert get_amounts(await billing.preview_invoice()) == [11_000]


async def test_billed_minutes_cannot_be_deducted(billing):
    await add_load(billing, "07:00", "09:00")
    await billing.issue_invoice()
    await add_load(billing, "09:00", "09:40")

    response = await send_deduction(billing, 41)

    assert get_refusal(response) == (422, "deduction_too_large")
    assert response.json()["params"] == {"deductibleMinutes": 40}


async def test_dispute_after_a_deduction_cannot_make_the_total_negative(billing, factory):
    await add_load(billing, "07:00", "07:30")
    last_ticket = await add_load(billing, "11:00", "12:00")
    await send_deduction(billing, 120)
    await factory.update_row(last_ticket, state=TicketState.DISPUTED)

    assert get_amounts(await billing.preview_invoice()) == [5_500, -5_500]


async def test_repeated_deduction_is_stored_once(billing):
    await add_load(billing, "07:00", "09:00")
    deduction_id = str(uuid4())

    for _ in range(2):
        await send_deduction(billing, 30, id=deduction_id)

    assert len((await get_hourly_day(billing))["deductions"]) == 1


async def test_deleted_deduction_restores_the_hours(billing):
    await add_load(billing, "07:00", "09:00")
    deduction = (await send_deduction(billing, 30)).json()

    await billing.client.delete(f"/hourly-deductions/{deduction['id']}")

    assert get_amounts(await billing.preview_invoice()) == [22_000]


async def test_invoiced_deduction_cannot_be_deleted(billing):
    await add_load(billing, "07:00", "09:00")
    deduction = (await send_deduction(billing, 30)).json()
    await billing.issue_invoice()

    response = await billing.client.delete(f"/hourly-deductions/{deduction['id']}")

    assert get_refusal(response) == (409, "deduction_invoiced")
