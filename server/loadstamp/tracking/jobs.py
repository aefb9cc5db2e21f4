from datetime import timedelta

from sqlalchemy import delete, select

from loadstamp.clock import get_now
from loadstamp.context import AppContext
from loadstamp.models.dispatch import SHIFT_TIMEOUT, Assignment, EndReason, Shift
from loadstamp.models.tracking import Ping
from loadstamp.tracking.shifts import end_assignments, lock_assignments, publish_assignment_changes

PING_RETENTION = timedelta(days=90)


async def end_expired_shifts(context: AppContext) -> None:
    is_expired = Assignment.id.in_(
        select(Shift.assignment_id).where(
            Shift.ended_at.is_(None), Shift.started_at <= get_now() - SHIFT_TIMEOUT
        )
    )
    async with context.open_session() as db:
        # Locking first makes the next statement see a restart that committed in the meantime.
        await lock_assignments(db, is_expired)
        assignments = await end_assignments(db, is_expired, EndReason.TIMEOUT)
        await db.commit()
    await publish_assignment_changes(context, assignments)


async def delete_old_pings(context: AppContext) -> None:
    async with context.open_session() as db:
        await db.execute(delete(Ping).where(Ping.recorded_at < get_now() - PING_RETENTION))
        await db.commit()
