from collections import Counter
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from dev.databases import open_temporary_database
from dev.main import create_dev_app
from dev.sample.catalog import SIMULATED_HAULERS, TEST_HAULER, TIME_ZONE
from dev.sample.requests import derive_assignment_id
from dev.sample.seed import seed_database
from dev.settings import create_dev_settings
from loadstamp.clock import get_today
from loadstamp.context import closing_context
from loadstamp.models.dispatch import Assignment, AssignmentState, RequestState, TruckRequest
from loadstamp.models.invoices import Invoice
from loadstamp.models.tickets import Ticket
from loadstamp.tickets.evidence import refresh_flags
from loadstamp.tickets.revisions import verify_ticket

# Five minutes past midnight in project time, when today's work has barely begun.
SEEDED_AT = datetime(2026, 6, 10, 5, 5, tzinfo=UTC)


@pytest.fixture(scope="module")
async def seeded_context(tmp_path_factory):
    with open_temporary_database() as database_url, time_machine.travel(SEEDED_AT):
        settings = create_dev_settings(
            database_url, "http://localhost", tmp_path_factory.mktemp("data")
        )
        async with closing_context(create_dev_app(settings).state.context) as context:
            await seed_database(context)
            yield context


@pytest.fixture
async def db(seeded_context):
    async with seeded_context.open_session() as db:
        yield db


@pytest.fixture
async def sampled_tickets(db):
    return (await db.scalars(select(Ticket).order_by(Ticket.id).limit(60))).all()


async def test_each_flag_is_raised_a_few_times(db):
    flag_lists = await db.scalars(select(Ticket.flags))
    counts = Counter(flag["code"] for flags in flag_lists for flag in flags)
    assert len(counts) == 14
    assert min(counts.values()) >= 2


async def test_flags_equal_those_of_the_server_checks(db, sampled_tickets):
    seeded_flags = [ticket.flags for ticket in sampled_tickets]
    for ticket in sampled_tickets:
        await refresh_flags(db, [ticket])
    assert [ticket.flags for ticket in sampled_tickets] == seeded_flags


async def test_signatures_verify(seeded_context, db, sampled_tickets):
    results = [await verify_ticket(db, seeded_context.settings, row) for row in sampled_tickets]
    assert {result.status for result in results} == {"valid"}


async def test_requests_are_in_every_state(db):
    assert set(await db.scalars(select(TruckRequest.state))) == set(RequestState)


async def test_invoices_are_drafted_issued_and_paid(db):
    assert set(await db.scalars(select(Invoice.state))) == {"draft", "issued", "paid"}


async def test_second_run_adds_no_ticket(seeded_context, db):
    ticket_count = await db.scalar(select(func.count(Ticket.id)))
    await seed_database(seeded_context)
    assert await db.scalar(select(func.count(Ticket.id))) == ticket_count


@pytest.mark.parametrize("delay", [timedelta(0), timedelta(days=3, hours=14)])
async def test_run_leaves_trucks_on_shift_and_the_test_driver_unstarted(seeded_context, db, delay):
    with time_machine.travel(SEEDED_AT + delay):
        await seed_database(seeded_context)
        today = get_today(TIME_ZONE)
    query = select(Assignment.id, Assignment.state).where(Assignment.date == today)
    assert dict((await db.execute(query)).all()) == {
        derive_assignment_id(TEST_HAULER, today): AssignmentState.ASSIGNED,
        **{
            derive_assignment_id(hauler, today): AssignmentState.ACTIVE
            for hauler in SIMULATED_HAULERS
        },
    }
