from datetime import timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from loadstamp.clock import get_now
from loadstamp.database import is_in_parameter
from loadstamp.models.accounts import Company, User
from loadstamp.models.dispatch import Assignment, AssignmentState, Shift
from loadstamp.models.fleets import Truck
from loadstamp.models.tracking import INITIAL_STATUS, Ping, TruckStatus
from loadstamp.tracking.positions import MAX_CLOCK_LEAD
from loadstamp.tracking.schemas import TrailPointOut, TruckStatusOut

TRAIL_DURATION = timedelta(hours=1)
MAX_TRAIL_POINT_COUNT = 500

TruckStatusSelect = Select[*tuple[object, ...]]


@cache
def select_truck_statuses() -> TruckStatusSelect:
    """Select the fields of `TruckStatusOut` for every active assignment, by truck number."""
    return (
        select(
            Assignment.id.label("assignment_id"),
            Assignment.project_id,
            Assignment.truck_id,
            Truck.number.label("truck_number"),
            Assignment.fleet_company_id,
            Company.name.label("fleet_name"),
            User.name.label("driver_name"),
            Assignment.date.label("work_date"),
            func.coalesce(TruckStatus.status, INITIAL_STATUS).label("status"),
            func.coalesce(TruckStatus.status_since, Shift.started_at).label("status_since"),
            TruckStatus.lat,
            TruckStatus.lng,
            TruckStatus.updated_at,
            TruckStatus.location_issue,
        )
        .select_from(Assignment)
        .join(Shift, (Shift.assignment_id == Assignment.id) & Shift.ended_at.is_(None))
        .join(Truck, Truck.id == Assignment.truck_id)
        .join(Company, Company.id == Assignment.fleet_company_id)
        .join(User, User.id == Assignment.driver_id)
        .outerjoin(TruckStatus, TruckStatus.assignment_id == Assignment.id)
        .where(Assignment.state == AssignmentState.ACTIVE)
        .order_by(func.length(Truck.number), Truck.number, Assignment.id)
    )


STATUSES_BY_ASSIGNMENT = select_truck_statuses().where(
    is_in_parameter(Assignment.id, "assignment_ids")
)


async def list_truck_statuses(db: AsyncSession, query: TruckStatusSelect) -> list[TruckStatusOut]:
    return TruckStatusOut.validate_rows(await db.execute(query))


async def fetch_truck_statuses(
    engine: AsyncEngine, assignment_ids: list[UUID]
) -> list[TruckStatusOut]:
    """Return the statuses of those of `assignment_ids` that are active."""
    async with engine.connect() as connection:
        rows = await connection.execute(STATUSES_BY_ASSIGNMENT, {"assignment_ids": assignment_ids})
    return TruckStatusOut.validate_rows(rows)


async def list_trail_points(db: AsyncSession, assignment_id: UUID) -> list[TrailPointOut]:
    """Return the pings of the TRAIL_DURATION before the latest one, oldest first."""
    result = await db.execute(
        select(Ping.recorded_at, Ping.lat, Ping.lng)
        .where(Ping.assignment_id == assignment_id, Ping.recorded_at <= get_now() + MAX_CLOCK_LEAD)
        .order_by(Ping.recorded_at.desc())
        .limit(MAX_TRAIL_POINT_COUNT)
    )
    rows = result.all()
    return TrailPointOut.validate_rows(
        row for row in reversed(rows) if rows[0].recorded_at - row.recorded_at <= TRAIL_DURATION
    )
