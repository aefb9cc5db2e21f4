from datetime import date
from decimal import Decimal

import pytest

from loadstamp.models.accounts import Role
from loadstamp.models.tickets import TicketState, Unit
from tests.invoices.billing import get_instant
from tests.responses import get_refusal


@pytest.fixture
def get_overall_figures(request_report):
    async def get_overall_figures():
        return (await request_report()).json()["overall"]

    return get_overall_figures


async def test_wait_haul_and_dump_times_come_from_the_ticket(add_ticket, get_overall_figures):
    await add_ticket("08:00 08:10 08:40 08:45")

    overall = await get_overall_figures()

    averages = [overall[f"average{name}Seconds"] for name in ("Wait", "Haul", "Dump")]
    assert averages == [600, 1800, 300]


async def test_last_ticket_of_a_truck_day_has_no_cycle(add_ticket, get_overall_figures):
    await add_ticket()

    overall = await get_overall_figures()

    names = ("averageCycleSeconds", "averageReturnSeconds", "efficiencyPercent")
    assert [overall[name] for name in names] == [None, None, None]


async def test_cycle_return_and_efficiency_come_from_the_next_ticket(
    add_ticket, get_overall_figures
):
    await add_ticket("08:00 08:08 08:23 08:27")
    await add_ticket("08:40 08:48 09:03 09:07")

    overall = await get_overall_figures()

    assert (overall["averageCycleSeconds"], overall["averageReturnSeconds"]) == (2400, 780)
    assert overall["efficiencyPercent"] == 80


async def test_cycle_spans_midnight_utc_within_a_work_date(add_ticket, request_report):
    await add_ticket("18:30 18:40 19:00 19:05")
    await add_ticket("19:20 19:25 19:45 19:50")

    overall = (await request_report(start="2026-09-07", end="2026-09-07")).json()["overall"]

    assert (overall["loadCount"], overall["averageCycleSeconds"]) == (2, 45 * 60)


async def test_cycle_does_not_span_trucks_or_work_dates(
    add_ticket, get_overall_figures, other_hauler
):
    await add_ticket()
    await add_ticket("09:00 09:10 09:40 09:45", hauler=other_hauler)
    await add_ticket(work_date=date(2026, 9, 8))

    assert (await get_overall_figures())["averageCycleSeconds"] is None


async def test_overlapping_tickets_have_no_return_time(add_ticket, get_overall_figures):
    await add_ticket()
    await add_ticket()

    overall = await get_overall_figures()

    assert (overall["averageReturnSeconds"], overall["efficiencyPercent"]) == (None, None)


async def test_loads_per_truck_hour_divide_by_the_sum_of_spans(
    add_ticket, get_overall_figures, other_hauler
):
    await add_ticket("08:00 08:10 08:25 08:30")
    await add_ticket("09:00 09:10 09:25 09:30")
    await add_ticket("08:00 08:10 08:25 08:30", hauler=other_hauler)

    assert (await get_overall_figures())["loadsPerTruckHour"] == 1.5


@pytest.mark.parametrize(
    "values", [{"state": TicketState.OPEN}, {"closed_at": get_instant("12:00")}]
)
async def test_ticket_without_a_dump_is_left_out(add_ticket, get_overall_figures, values):
    await add_ticket("08:00 08:10 08:25 08:30")
    await add_ticket("09:00 11:00", **values)

    overall = await get_overall_figures()

    names = ("loadCount", "tons", "averageWaitSeconds", "loadsPerTruckHour")
    assert [overall[name] for name in names] == [1, "18.00", 600, 2]


async def test_fleets_and_trucks_have_their_own_figures(
    add_ticket, request_report, job, other_hauler
):
    await add_ticket("08:00 08:20 08:40 08:45", hauler=other_hauler)
    await add_ticket("08:00 08:10 08:40 08:45")
    await add_ticket("09:00 09:10 09:40 09:45")

    report = (await request_report()).json()

    assert [(item["fleetName"], item["averageWaitSeconds"]) for item in report["fleets"]] == [
        (job.fleet.name, 600),
        (other_hauler.fleet.name, 1200),
    ]
    assert [(item["truckNumber"], item["loadCount"]) for item in report["trucks"]] == [
        (job.truck.number, 2),
        (other_hauler.truck.number, 1),
    ]


async def test_material_totals_keep_tons_and_yards_apart(add_ticket, request_report):
    await add_ticket(material="Gravel", quantity=Decimal("18.5"))
    await add_ticket(material="Gravel", quantity=Decimal(14), unit=Unit.CUBIC_YARDS)
    await add_ticket(material="gravel", quantity=Decimal(10))

    assert (await request_report()).json()["materials"] == [
        {"material": "Gravel", "loadCount": 3, "tons": "28.50", "cubicYards": "14.00"}
    ]


async def test_wait_is_grouped_by_the_hour_of_arrival_in_project_time(add_ticket, request_report):
    await add_ticket("06:50 07:20 07:40 07:45")
    await add_ticket("19:00 19:10 19:40 19:45")

    report = (await request_report()).json()

    waits = [(item["hour"], item["averageWaitSeconds"]) for item in report["hours"]]
    assert waits == [(6, 1800), (19, 600)]
    assert report["overall"]["totalWaitSeconds"] == 2400


async def test_empty_range_has_no_figures(add_ticket, request_report):
    await add_ticket()

    report = (await request_report(start="2026-09-08")).json()

    assert (report["ticketCount"], report["fleets"], report["hours"]) == (0, [], [])
    assert report["overall"]["averageWaitSeconds"] is None


@pytest.mark.parametrize("suffix", ["", ".csv"])
async def test_reversed_range_is_refused(request_report, suffix):
    response = await request_report(suffix, start="2026-09-08", end="2026-09-07")

    assert get_refusal(response) == (422, "reversed_date_range")


@pytest.mark.parametrize("suffix", ["", ".csv"])
async def test_only_the_projects_reviewers_read_it(request_report, factory, job, suffix):
    non_member = await factory.create_user(job.contractor, Role.SUPERINTENDENT)
    users = [job.superintendent, non_member, job.dispatcher, job.driver]

    statuses = [(await request_report(suffix, user)).status_code for user in users]

    assert statuses == [200, 403, 403, 403]


async def test_office_entry_without_arrival_times_counts_in_no_phase(
    add_ticket, get_overall_figures
):
    await add_ticket("08:00 08:10 08:40 08:45")
    await add_ticket("09:10 09:10 09:50 09:50", is_office_entry=True)

    overall = await get_overall_figures()

    phases = ("Wait", "Haul", "Dump", "Return", "Cycle")
    assert [overall[f"average{name}Seconds"] for name in phases] == [600, 1800, 300, None, 3600]
    assert overall["loadCount"] == 2


async def test_hour_without_a_known_wait_is_left_out(add_ticket, request_report):
    await add_ticket("09:10 09:10 09:50 09:50", is_office_entry=True)

    assert (await request_report()).json()["hours"] == []
