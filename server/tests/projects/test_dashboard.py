from datetime import UTC, date, datetime, timedelta
from decimal import Decimal

import pytest

from loadstamp.models.dispatch import AssignmentState, RequestState
from loadstamp.models.fleets import FleetLinkStatus
from loadstamp.models.tickets import TicketState, Unit

MORNING = datetime(2026, 9, 7, 13, tzinfo=UTC)


@pytest.fixture
def get_dashboard(job, sign_in):
    async def get_dashboard(project=job.project):
        manager = await sign_in(job.manager)
        return (await manager.get(f"/projects/{project.id}/dashboard")).json()

    return get_dashboard


@pytest.fixture
def create_loads(factory, job):
    async def create_loads(*minute_offsets):
        for minutes in minute_offsets:
            await factory.create_ticket(
                job.assignment, loaded_at=MORNING + timedelta(minutes=minutes)
            )

    return create_loads


async def test_tons_and_cubic_yards_are_summed_apart(factory, job, get_dashboard):
    await factory.create_ticket(job.assignment, quantity=Decimal("18.25"))
    await factory.create_ticket(job.assignment, quantity=14, unit=Unit.CUBIC_YARDS)
    totals = (await get_dashboard())["totals"]
    assert totals == {"loadCount": 2, "tons": "18.25", "cubicYards": "14.00"}


async def test_open_ticket_is_not_a_completed_load(factory, job, get_dashboard):
    await factory.create_ticket(job.assignment, state=TicketState.OPEN)
    assert (await get_dashboard())["totals"]["loadCount"] == 0


@pytest.mark.parametrize(
    ("state", "load_count"), [(AssignmentState.ACTIVE, 1), (AssignmentState.ENDED, 0)]
)
async def test_night_shift_counts_only_while_active(factory, job, get_dashboard, state, load_count):
    await factory.update_row(job.assignment, date=job.request.date - timedelta(days=1), state=state)
    await factory.create_ticket(job.assignment)
    assert (await get_dashboard())["totals"]["loadCount"] == load_count


async def test_loads_are_grouped_by_the_hour_of_their_dump(create_loads, get_dashboard):
    await create_loads(0, 30, 60)
    hours = [(hour["startsAt"], hour["loadCount"]) for hour in (await get_dashboard())["hours"]]
    assert hours == [("2026-09-07T13:00:00Z", 2), ("2026-09-07T14:00:00Z", 1)]


async def test_cycle_is_the_average_time_between_loads(create_loads, get_dashboard):
    await create_loads(0, 30, 80)
    assert (await get_dashboard())["averageCycleSeconds"] == 40 * 60


async def test_single_load_has_no_cycle(create_loads, get_dashboard):
    await create_loads(0)
    assert (await get_dashboard())["averageCycleSeconds"] is None


async def test_review_counts_separate_verified_flagged_and_disputed(factory, job, get_dashboard):
    for state in (
        TicketState.SUBMITTED,
        TicketState.SUBMITTED,
        TicketState.DISPUTED,
        TicketState.APPROVED,
    ):
        await factory.create_ticket(job.assignment, state=state)
    await factory.create_ticket(job.assignment, flags=[{"code": "no_location"}])
    review = (await get_dashboard())["review"]
    assert review == {"verifiedCount": 2, "flaggedCount": 1, "disputedCount": 1}


async def test_open_requests_omit_past_and_filled_ones(factory, job, get_dashboard):
    arguments = (job.project, job.load_site, job.dump_site, [job.fleet])
    await factory.create_request(
        *arguments, date=date(2020, 1, 2), created_at=datetime(2020, 1, 1, tzinfo=UTC)
    )
    await factory.create_request(*arguments, state=RequestState.FILLED)
    (request,) = (await get_dashboard())["openRequests"]
    assert (request["id"], request["assignedCount"]) == (str(job.request.id), 1)


async def test_fleets_are_listed_busiest_first(factory, job, other_hauler, get_dashboard):
    await factory.create_ticket(other_hauler.assignment)
    fleets = (await get_dashboard())["fleets"]
    activity = [(fleet["name"], fleet["loadCount"], fleet["activeTruckCount"]) for fleet in fleets]
    assert activity == [(other_hauler.fleet.name, 1, 1), (job.fleet.name, 0, 1)]


async def test_removed_fleet_without_loads_is_not_listed(factory, job, get_dashboard):
    await factory.update_row(job.fleet_link, status=FleetLinkStatus.REMOVED)
    assert (await get_dashboard())["fleets"] == []


async def test_new_project_has_no_setup_step_done(factory, job, get_dashboard):
    dashboard = await get_dashboard(await factory.create_project(job.contractor))
    assert set(dashboard["setup"].values()) == {False}


async def test_setup_reports_a_fleet_without_a_rate(factory, job, other_hauler, get_dashboard):
    await factory.create_rate(job.project, job.fleet)
    assert set((await get_dashboard())["setup"].values()) == {True}


async def test_setup_is_complete_when_every_fleet_has_a_rate(factory, job, get_dashboard):
    await factory.create_rate(job.project, job.fleet)
    assert (await get_dashboard())["setup"]["hasFleetWithoutRate"] is False
