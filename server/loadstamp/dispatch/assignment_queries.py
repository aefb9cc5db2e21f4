"""Reads assignments, and the trucks and drivers that a dispatcher can assign."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from loadstamp.authorization import (
    get_visible,
    select_colleagues,
    select_visible_assignments,
    select_visible_requests,
    select_visible_trucks,
)
from loadstamp.dispatch.schemas import (
    AssignmentOut,
    BookingOut,
    BookingWarning,
    CandidateDriverOut,
    CandidatesOut,
    CandidateTruckOut,
)
from loadstamp.models.accounts import Role, User
from loadstamp.models.dispatch import Assignment, AssignmentState, Shift, TruckRequest
from loadstamp.models.fleets import Truck
from loadstamp.models.projects import Project


async def describe_assignments(
    db: AsyncSession, user: User, condition: ColumnElement[bool]
) -> list[AssignmentOut]:
    """Return the assignments that match `condition` and that `user` may see, oldest first."""
    other = aliased(Assignment)
    has_other_booking = exists().where(
        other.id != Assignment.id,
        other.date == Assignment.date,
        other.state != AssignmentState.ENDED,
        Assignment.state != AssignmentState.ENDED,
    )
    warning_columns = {
        BookingWarning.TRUCK_DOUBLE_BOOKED: other.truck_id == Assignment.truck_id,
        BookingWarning.DRIVER_DOUBLE_BOOKED: other.driver_id == Assignment.driver_id,
    }
    warnings = list(warning_columns) if user.role == Role.DISPATCHER else []
    started_at = select(func.min(Shift.started_at)).where(Shift.assignment_id == Assignment.id)
    rows = await db.execute(
        select_visible_assignments(user)
        .with_only_columns(
            *Assignment.__table__.columns,
            Truck.number.label("truck_number"),
            Truck.type.label("truck_type"),
            User.name.label("driver_name"),
            started_at.label("started_at"),
            *(has_other_booking.where(warning_columns[name]).label(name) for name in warnings),
        )
        .join_from(Assignment, Truck)
        .join(User, User.id == Assignment.driver_id)
        .where(condition)
        .order_by(Assignment.created_at, Truck.number)
    )
    return [
        AssignmentOut.model_validate({**row, "warnings": [name for name in warnings if row[name]]})
        for row in rows.mappings()
    ]


async def fetch_candidates(db: AsyncSession, dispatcher: User, request_id: UUID) -> CandidatesOut:
    """Return the fleet's trucks and members, and their bookings on the request's date."""
    request = await get_visible(db, select_visible_requests(dispatcher), request_id)
    members = select_colleagues(dispatcher)
    last_driver_id = (
        select(Assignment.driver_id)
        .where(
            Assignment.truck_id == Truck.id,
            Assignment.driver_id.in_(members.with_only_columns(User.id)),
        )
        .order_by(Assignment.date.desc(), Assignment.created_at.desc())
        .limit(1)
    )
    trucks = await db.execute(
        select_visible_trucks(dispatcher)
        .with_only_columns(*Truck.__table__.columns, last_driver_id.label("last_driver_id"))
        .where(Truck.archived_at.is_(None))
        .order_by(func.length(Truck.number), Truck.number)
    )
    drivers = await db.scalars(members.order_by(User.role != Role.DRIVER, User.name))
    bookings = await db.execute(
        select_visible_assignments(dispatcher)
        .with_only_columns(
            *Assignment.__table__.columns,
            Assignment.id.label("assignment_id"),
            Project.name.label("project_name"),
            TruckRequest.start_time,
        )
        .join_from(Assignment, TruckRequest)
        .join_from(Assignment, Project)
        .where(Assignment.date == request.date, Assignment.state != AssignmentState.ENDED)
        .order_by(TruckRequest.start_time)
    )
    return CandidatesOut(
        trucks=[CandidateTruckOut.model_validate(truck) for truck in trucks],
        drivers=[CandidateDriverOut.model_validate(driver) for driver in drivers],
        bookings=[BookingOut.model_validate(booking) for booking in bookings],
    )
