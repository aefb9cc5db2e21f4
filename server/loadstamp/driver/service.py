from datetime import timedelta

from sqlalchemy import and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.authorization import select_driven_assignments
from loadstamp.clock import get_now
from loadstamp.dispatch.validity import is_assignment_in_force
from loadstamp.driver.schemas import (
    DriverAssignmentOut,
    DriverProjectOut,
    DriverShiftOut,
    DriverSiteOut,
    DriverTicketOut,
    DriverTruckOut,
    DriverWorkOut,
)
from loadstamp.fleets.rate_lookup import find_rate
from loadstamp.models.accounts import User
from loadstamp.models.dispatch import Assignment, AssignmentState, Shift, TruckRequest
from loadstamp.models.fleets import Rate, RateBasis, Truck
from loadstamp.models.projects import Project, Site
from loadstamp.models.tickets import Ticket, TicketState
from loadstamp.models.tracking import INITIAL_STATUS, TruckStatus
from loadstamp.tracking.shifts import FINAL_END_REASONS

RECENT_TICKET_COUNT = 60
MAX_ASSIGNMENT_COUNT = 30
# Covers yesterday's night shift in every time zone. The phone applies the project's own date.
ASSIGNMENT_LOOKBACK = timedelta(days=2)


async def list_recent_tickets(db: AsyncSession, user: User) -> list[DriverTicketOut]:
    own_ids = select(Ticket.id).where(Ticket.driver_id == user.id)
    newest_first = (Ticket.work_date.desc(), Ticket.loaded_at.desc())
    ticket_ids = (
        own_ids.order_by(*newest_first)
        .limit(RECENT_TICKET_COUNT)
        .union(own_ids.where(Ticket.state == TicketState.OPEN))
    )
    columns = [
        getattr(Ticket, name) for name in DriverTicketOut.model_fields if name != "time_zone"
    ]
    rows = await db.execute(
        select(*columns, Project.time_zone)
        .join(Project, Project.id == Ticket.project_id)
        .where(Ticket.id.in_(ticket_ids))
        .order_by(*newest_first)
    )
    return DriverTicketOut.validate_rows(rows)


async def find_running_shift(db: AsyncSession, user: User) -> DriverShiftOut | None:
    result = await db.execute(
        select(Shift, TruckStatus)
        .join(Assignment, Assignment.id == Shift.assignment_id)
        .outerjoin(TruckStatus, TruckStatus.assignment_id == Assignment.id)
        .where(
            Assignment.driver_id == user.id,
            Assignment.state == AssignmentState.ACTIVE,
            Shift.ended_at.is_(None),
        )
    )
    row = result.first()
    if row is None:
        return None
    shift, truck_status = row
    return DriverShiftOut(
        assignment_id=shift.assignment_id,
        started_at=shift.started_at,
        status=truck_status.status if truck_status else INITIAL_STATUS,
        status_since=truck_status.status_since if truck_status else shift.started_at,
    )


async def list_current_assignments(db: AsyncSession, user: User) -> list[DriverAssignmentOut]:
    """List the recent and upcoming assignments, the active one and that of the open ticket."""
    open_ticket_assignment_ids = select(Ticket.assignment_id).where(
        Ticket.driver_id == user.id, Ticket.state == TicketState.OPEN
    )
    is_current = or_(
        and_(
            Assignment.date >= (get_now() - ASSIGNMENT_LOOKBACK).date(),
            or_(Assignment.end_reason.is_(None), Assignment.end_reason.not_in(FINAL_END_REASONS)),
        ),
        Assignment.state == AssignmentState.ACTIVE,
        Assignment.id.in_(open_ticket_assignment_ids),
    )
    result = await db.execute(
        select_driven_assignments(user)
        .add_columns(TruckRequest, Project, Truck, is_assignment_in_force())
        .join(TruckRequest, TruckRequest.id == Assignment.request_id)
        .join(Project, Project.id == Assignment.project_id)
        .join(Truck, Truck.id == Assignment.truck_id)
        .where(is_current)
        .order_by(Assignment.date, TruckRequest.start_time, Assignment.created_at)
        .limit(MAX_ASSIGNMENT_COUNT)
    )
    rows = result.all()
    project_ids = {assignment.project_id for assignment, *_ in rows}
    sites = list(
        await db.scalars(select(Site).where(Site.project_id.in_(project_ids)).order_by(Site.name))
    )
    rates = list(
        await db.scalars(
            select(Rate).where(
                Rate.project_id.in_(project_ids), Rate.fleet_company_id == user.company_id
            )
        )
    )
    return [build_assignment_out(*row, sites=sites, rates=rates) for row in rows]


def build_assignment_out(
    assignment: Assignment,
    request: TruckRequest,
    project: Project,
    truck: Truck,
    is_in_force: bool,
    *,
    sites: list[Site],
    rates: list[Rate],
) -> DriverAssignmentOut:
    rate = find_rate(rates, project.id, assignment.fleet_company_id, assignment.date)
    assigned_site_ids = (request.load_site_id, request.dump_site_id)
    return DriverAssignmentOut(
        id=assignment.id,
        date=assignment.date,
        start_time=request.start_time,
        notes=request.notes,
        project=DriverProjectOut.model_validate(project),
        truck=DriverTruckOut.model_validate(truck),
        sites=[
            DriverSiteOut.model_validate(site)
            for site in sites
            if site.project_id == project.id
            and (site.archived_at is None or site.id in assigned_site_ids)
        ],
        load_site_id=request.load_site_id,
        dump_site_id=request.dump_site_id,
        requires_quantity_entry=rate is not None and rate.basis == RateBasis.PER_TON,
        is_withdrawn=assignment.end_reason in FINAL_END_REASONS
        or (assignment.state == AssignmentState.ENDED and not is_in_force),
        ended_at=assignment.ended_at,
    )


async def get_work(db: AsyncSession, user: User) -> DriverWorkOut:
    return DriverWorkOut(
        shift=await find_running_shift(db, user),
        assignments=await list_current_assignments(db, user),
        tickets=await list_recent_tickets(db, user),
    )
