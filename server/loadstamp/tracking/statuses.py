"""Status events, and the live status that they lead to."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import or_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.authorization import is_watcher_of
from loadstamp.clock import get_now
from loadstamp.context import AppContext
from loadstamp.models.dispatch import Assignment
from loadstamp.models.tracking import HaulStatus, StatusEvent, StatusSource, TruckStatus
from loadstamp.tracking.positions import MAX_CLOCK_LEAD, is_position
from loadstamp.tracking.queries import list_truck_statuses, select_truck_statuses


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
    inserted_id = await db.scalar(
        insert(StatusEvent)
        .values(
            id=event_id or uuid4(),
            assignment_id=assignment.id,
            status=status,
            at=at,
            lat=lat,
            lng=lng,
            source=source,
        )
        .on_conflict_do_nothing()
        .returning(StatusEvent.id)
    )
    if inserted_id is None:
        return
    await set_live_status(db, assignment.id, status, at)
    now = get_now()
    if is_position(lat, lng) and at <= now + MAX_CLOCK_LEAD:
        await db.execute(
            update(TruckStatus)
            .where(
                TruckStatus.assignment_id == assignment.id,
                or_(TruckStatus.updated_at.is_(None), TruckStatus.updated_at < at),
            )
            .values(lat=lat, lng=lng, updated_at=min(at, now))
        )


async def set_live_status(
    db: AsyncSession, assignment_id: UUID, status: HaulStatus, at: datetime
) -> None:
    # A future `at` counts from its receipt, so that it cannot block the statuses after it.
    values = {"status": status, "status_since": min(at, get_now())}
    await db.execute(
        insert(TruckStatus)
        .values(assignment_id=assignment_id, **values)
        .on_conflict_do_update(
            index_elements=[TruckStatus.assignment_id],
            set_=values,
            where=TruckStatus.status_since <= at,
        )
    )


async def publish_truck_status(context: AppContext, assignment: Assignment) -> None:
    """Emit `truck:status` to the watchers, if the assignment is active. Call after the commit."""
    query = select_truck_statuses().where(Assignment.id == assignment.id)
    async with context.realtime_engine.connect() as connection:
        statuses = await list_truck_statuses(connection, query)
    for status in statuses:
        audience = is_watcher_of(status.project_id, status.fleet_company_id)
        await context.publisher.publish_event(
            "truck:status", status, audience, project_id=status.project_id
        )
