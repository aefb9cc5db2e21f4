from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from httpx2 import ASGITransport, AsyncClient

from dev import simulator
from dev.main import create_dev_app
from dev.sample.catalog import SIMULATED_HAULERS
from dev.sample.directory import insert_directory
from dev.sample.timetable import find_cycle
from loadstamp.context import closing_context
from loadstamp.models.tickets import Ticket

HAULER = SIMULATED_HAULERS[0]
CYCLE = find_cycle(HAULER, datetime(2026, 6, 10, 16, tzinfo=UTC))


@pytest.fixture
def clock():
    with time_machine.travel(CYCLE.arrived_load_at + timedelta(seconds=10), tick=False) as clock:
        yield clock


@pytest.fixture
async def truck(context, clock, monkeypatch):
    """A truck whose every pause moves the clock a minute ahead."""

    async def advance_clock(_delay_s):
        clock.shift(60)

    monkeypatch.setattr(simulator, "sleep", advance_clock)
    async with context.open_session() as db:
        await insert_directory(db, context.settings)
        await db.commit()
    app = create_dev_app(context.settings)
    async with closing_context(app.state.context):
        client = AsyncClient(transport=ASGITransport(app), base_url="http://localhost")
        yield simulator.SimulatedTruck(client, HAULER)


async def test_simulated_haul_ends_verified(truck, factory):
    await truck.drive_current_cycle()
    ticket = await factory.get_row(Ticket, CYCLE.ticket_id)
    assert (ticket.state, ticket.flags) == ("submitted", [])


async def test_interrupted_haul_ends_verified_days_later(truck, factory, clock, monkeypatch):
    async def stop_once_loaded(_delay_s):
        if await factory.get_row(Ticket, CYCLE.ticket_id):
            raise InterruptedError
        clock.shift(60)

    with monkeypatch.context() as patch:
        patch.setattr(simulator, "sleep", stop_once_loaded)
        with pytest.raises(InterruptedError):
            await truck.drive_current_cycle()
    clock.shift(timedelta(days=3))
    await truck.drive_current_cycle()
    ticket = await factory.get_row(Ticket, CYCLE.ticket_id)
    assert (ticket.dumped_at, ticket.flags) == (CYCLE.dumped_at, [])
