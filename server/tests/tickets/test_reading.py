from datetime import UTC, date, datetime, timedelta

import pytest

from loadstamp.clock import get_now
from loadstamp.models.accounts import Role
from loadstamp.models.fleets import FleetLinkStatus
from loadstamp.models.tickets import TicketState, Unit
from tests.responses import get_refusal
from tests.tickets.hauls import Office


@pytest.fixture
async def tickets(factory, job, other_hauler):
    """Tickets 1 to 4, from oldest to newest. Ticket 4 is the other fleet's."""
    rows = [
        (job, 1, {"state": TicketState.APPROVED, "scale_ticket_number": "SC-0042"}),
        (job, 2, {"flags": [{"code": "outside_shift"}], "scale_ticket_number": "004"}),
        (job, 2, {"unit": Unit.CUBIC_YARDS, "quantity": 14}),
        (other_hauler, 3, {"state": TicketState.OPEN}),
    ]
    for index, (hauler, day, values) in enumerate(rows):
        loaded_at = datetime(2026, 3, day, 14 + index, tzinfo=UTC)
        await factory.create_ticket(
            hauler.assignment, work_date=loaded_at.date(), loaded_at=loaded_at, **values
        )


@pytest.mark.parametrize(
    ("filters", "expected_numbers"),
    [
        ({}, [4, 3, 2, 1]),
        ({"startDate": "2026-03-02", "endDate": "2026-03-02"}, [3, 2]),
        ({"state": ["approved", "open"]}, [4, 1]),
        ({"flagged": True}, [2]),
        ({"search": "#0003"}, [3]),
        ({"search": "4"}, [4, 2]),
        ({"search": " sc 0042"}, [1]),
        ({"search": "%"}, []),
        ({"search": "9" * 30}, []),
    ],
)
async def test_list_applies_filters(tickets, manager, filters, expected_numbers):
    assert await manager.list_numbers(**filters) == expected_numbers


async def test_list_filters_by_hauler(tickets, manager, other_hauler):
    ids = {
        "fleetCompanyId": other_hauler.fleet.id,
        "truckId": other_hauler.truck.id,
        "driverId": other_hauler.driver.id,
        "assignmentId": other_hauler.assignment.id,
    }

    for name, value in ids.items():
        assert await manager.list_numbers(**{name: str(value)}) == [4]


async def test_next_page_continues_the_list(tickets, manager):
    first_page = await manager.get_json("/tickets", limit=3)

    assert await manager.list_numbers(limit=3, cursor=first_page["nextCursor"]) == [1]


async def test_reversed_date_range_is_refused(manager):
    response = await manager.client.get("/tickets?startDate=2026-03-02&endDate=2026-03-01")

    assert get_refusal(response) == (422, "reversed_date_range")


async def test_fleet_and_driver_see_only_their_own_tickets(tickets, sign_in, job, other_hauler):
    for user in (other_hauler.dispatcher, other_hauler.driver):
        office = Office(await sign_in(user))
        assert await office.list_numbers(projectId=str(job.project.id)) == [4]


async def test_removed_fleet_still_reads_its_tickets(tickets, dispatcher, factory, job):
    await factory.update_row(job.fleet_link, status=FleetLinkStatus.REMOVED)

    assert await dispatcher.list_numbers(projectId=str(job.project.id)) == [3, 2, 1]


async def test_superintendent_of_another_project_is_refused(sign_in, factory, job):
    client = await sign_in(await factory.create_user(job.contractor, Role.SUPERINTENDENT))

    assert get_refusal(await client.get(f"/tickets?projectId={job.project.id}")) == (
        403,
        "forbidden",
    )


async def test_removed_driver_reads_nothing(phone, factory, job):
    await factory.update_row(job.driver, removed_at=get_now())

    assert (await phone.client.get("/tickets")).status_code == 401


async def test_counts_separate_states_and_verified_tickets(tickets, manager):
    assert await manager.get_json("/tickets/counts") == {
        "open": 1,
        "submitted": 2,
        "approved": 1,
        "disputed": 0,
        "invoiced": 0,
        "verified": 1,
    }


async def test_day_totals_keep_tons_and_yards_apart(tickets, manager):
    page = await manager.get_json("/tickets/day-totals", state="submitted")

    assert page["items"] == [
        {"workDate": "2026-03-02", "loadCount": 2, "tons": "18.00", "cubicYards": "14.00"}
    ]


async def test_shift_across_utc_midnight_stays_on_its_work_date(phone, manager, factory, job):
    await factory.update_row(job.assignment, date=date(2026, 9, 7))
    phone.origin = datetime(2026, 9, 7, 23, 40, tzinfo=UTC)
    await phone.file_ticket(0)
    await phone.file_ticket(45)

    [day] = (await manager.get_json("/tickets/day-totals"))["items"]

    assert (day["workDate"], day["loadCount"]) == ("2026-09-07", 2)


async def test_filter_options_hold_only_visible_fleets_and_trucks(dispatcher, job, other_hauler):
    options = await dispatcher.get_json("/tickets/filter-options", projectId=str(job.project.id))

    assert options["fleets"] == [{"id": str(job.fleet.id), "name": job.fleet.name}]
    assert [truck["number"] for truck in options["trucks"]] == [job.truck.number]


async def test_detail_has_durations_and_passed_checks(phone, manager):
    detail = await manager.get_detail(await phone.file_ticket())

    assert (detail["waitSeconds"], detail["haulSeconds"], detail["dumpSeconds"]) == (600, 1200, 300)
    assert detail["passedChecks"] == [
        "loaded_on_site",
        "dumped_on_site",
        "gps_track",
        "device_clock",
        "no_duplicates",
    ]


async def test_detail_keeps_the_receipt_time_beside_the_device_time(phone, manager):
    detail = await manager.get_detail(await phone.file_load())

    delay = datetime.fromisoformat(detail["receivedAt"]) - phone.get_time(0)
    assert delay >= timedelta(minutes=100)


async def test_detail_of_an_open_ticket_shows_the_track_so_far(phone, manager):
    ticket = await phone.file_load()
    await phone.store_pings()

    assert len((await manager.get_detail(ticket))["track"]) == 27
