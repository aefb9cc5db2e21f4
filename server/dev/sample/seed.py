from collections.abc import Sequence

from dev.sample.catalog import CONTRACTOR, DAILY_HAULERS, TIME_ZONE, Hauler, derive_id
from dev.sample.directory import insert_directory
from dev.sample.office import create_invoices, insert_broadcasts
from dev.sample.requests import insert_upcoming_requests
from dev.sample.tickets import insert_tickets
from dev.sample.workdays import fill_workdays
from loadstamp.clock import get_today
from loadstamp.context import AppContext
from loadstamp.locks import acquire_advisory_lock
from loadstamp.models.accounts import Company


async def seed_database(context: AppContext, haulers: Sequence[Hauler] = DAILY_HAULERS) -> None:
    """Create the sample data once. A later call adds only the days that `haulers` lack."""
    async with context.open_session() as db:
        await acquire_advisory_lock(db, "seed")
        is_first_run = await db.get(Company, derive_id(CONTRACTOR)) is None
        if is_first_run:
            await insert_directory(db, context.settings)
            await insert_broadcasts(db)
        if loads := await fill_workdays(db, haulers):
            await insert_tickets(db, context.settings, loads)
        await insert_upcoming_requests(db, get_today(TIME_ZONE))
        await db.commit()
        if is_first_run:
            await create_invoices(context, db)
