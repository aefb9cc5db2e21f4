"""Status events, and the live status that they lead to."""

from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.clock import get_now
from loadstamp.context import AppContext
from loadstamp.models.dispatch import Assignment
from loadstamp.models.tracking import HaulStatus, StatusEvent, StatusSource
from loadstamp.tracking.positions import MAX_CLOCK_LEAD, is_position
from loadstamp.tracking.queries import fetch_truck_statuses

INSERT_EVENT = insert(StatusEvent).on_conflict_do_nothing().returning(StatusEvent.id)
SET_LIVE_STATUS = text(Path(__file__).with_name("set_live_status.sql").read_text())


async def record_status(
    db: AsyncSession,
    assignment: Assignment,
    status: HaulStatus,
    at: datetime,
    *,
    lat: float | None = None,
    lng: float | None = None,
    source: StatusSource = StatusSource.MANUAL,
    event_id: UUID | None = None,
) -> None:
    """Add an event to the history, and to the live status unless a later one is there.

    A repeated `event_id` changes nothing. After the commit, call `publish_truck_status`.
    """
    event = {"assignment_id": assignment.id, "status": status, "at": at, "lat": lat, "lng": lng}
    inserted = await db.execute(
        INSERT_EVENT, {**event, "id": event_id or uuid4(), "source": source}
    )
    if inserted.first():
        await set_live_status(db, assignment.id, status, at, lat, lng)


async def set_live_status(
    db: AsyncSession,
    assignment_id: UUID,
    status: HaulStatus,
    at: datetime,
    lat: float | None = None,
    lng: float | None = None,
) -> None:
    now = get_now()
    has_position = is_position(lat, lng) and at <= now + MAX_CLOCK_LEAD
    # A future `at` counts from its receipt, so that it cannot block the statuses after it.
    since = min(at, now)
    parameters = {
        "assignment_id": assignment_id,
        "status": status.value,
        "at": at,
        "status_since": since,
        "lat": lat if has_position else None,
        "lng": lng if has_position else None,
        "updated_at": since if has_position else None,
    }
    await db.execute(SET_LIVE_STATUS, parameters)


async def publish_truck_status(context: AppContext, assignment: Assignment) -> None:
    """Emit `truck:status` to the watchers, if the assignment is active. Call after the commit."""
    for status in await fetch_truck_statuses(context.realtime_engine, [assignment.id]):
        reviewers, dispatchers = await context.publisher.fetch_watchers([status])
        session_ids = reviewers[status.project_id] | dispatchers[status.fleet_company_id]
        context.publisher.emit_to_sessions("truck:status", status, session_ids, status.project_id)
