from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.authorization import (
    is_current_member,
    select_visible_assignments,
    select_visible_projects,
    select_visible_rates,
    select_visible_tickets,
)
from loadstamp.fleets.link_queries import describe_fleet_project, describe_link
from loadstamp.fleets.schemas import (
    FleetAssignmentOut,
    FleetContactOut,
    FleetLinkDetailOut,
    FleetProjectOut,
    TruckOut,
)
from loadstamp.fleets.trucks import TRUCK_SORT_KEY, select_current_trucks
from loadstamp.load_totals import LOAD_TOTAL_COLUMNS, LoadTotalsOut
from loadstamp.models.accounts import Role, User
from loadstamp.models.dispatch import Assignment
from loadstamp.models.fleets import FleetLink, FleetLinkStatus, Rate, Truck
from loadstamp.models.projects import Project
from loadstamp.models.tickets import Ticket, TicketState
from loadstamp.projects.activity import IS_ACTIVE_ASSIGNMENT, IS_COMPLETED_LOAD


async def list_dispatchers(db: AsyncSession, link: FleetLink) -> list[FleetContactOut]:
    if link.status != FleetLinkStatus.ACTIVE:
        return []
    dispatchers = await db.scalars(
        select(User)
        .where(User.company_id == link.fleet_company_id, User.role == Role.DISPATCHER)
        .where(is_current_member())
        .order_by(User.name)
    )
    return [FleetContactOut.model_validate(dispatcher) for dispatcher in dispatchers]


async def list_former_projects(
    db: AsyncSession, user: User, link: FleetLink, listed_ids: list[UUID]
) -> list[FleetProjectOut]:
    """List the projects that the fleet has left with approved tickets, which still need a rate."""
    has_unbilled_ticket = exists().where(
        Ticket.project_id == Project.id,
        Ticket.fleet_company_id == link.fleet_company_id,
        Ticket.state == TicketState.APPROVED,
    )
    projects = await db.scalars(
        select_visible_projects(user)
        .where(Project.company_id == link.contractor_id, Project.id.not_in(listed_ids))
        .where(has_unbilled_ticket)
        .order_by(Project.name)
    )
    fleet_rates = select_visible_rates(user).where(Rate.fleet_company_id == link.fleet_company_id)
    rates = (await db.scalars(fleet_rates)).all()
    return [describe_fleet_project(link, project, rates) for project in projects]


async def describe_link_detail(db: AsyncSession, user: User, link: FleetLink) -> FleetLinkDetailOut:
    project_ids = select(Project.id).where(Project.company_id == link.contractor_id).correlate(None)
    trucks = await db.scalars(
        select_current_trucks(user)
        .where(Truck.fleet_company_id == link.fleet_company_id)
        .order_by(*TRUCK_SORT_KEY)
    )
    assignments = await db.execute(
        select_visible_assignments(user)
        .with_only_columns(
            Assignment.id,
            Assignment.project_id,
            Assignment.truck_id,
            Project.name.label("project_name"),
            Truck.number.label("truck_number"),
            User.name.label("driver_name"),
        )
        .join(Project, Project.id == Assignment.project_id)
        .join(Truck, Truck.id == Assignment.truck_id)
        .join(User, User.id == Assignment.driver_id)
        .where(Assignment.fleet_company_id == link.fleet_company_id, IS_ACTIVE_ASSIGNMENT)
        .where(Assignment.project_id.in_(project_ids))
        .order_by(*TRUCK_SORT_KEY)
    )
    totals = await db.execute(
        select_visible_tickets(user)
        .with_only_columns(*LOAD_TOTAL_COLUMNS)
        .where(Ticket.fleet_company_id == link.fleet_company_id, IS_COMPLETED_LOAD)
        .where(Ticket.project_id.in_(project_ids))
    )
    summary = await describe_link(db, user, link)
    summary.projects += await list_former_projects(db, user, link, summary.project_ids)
    return FleetLinkDetailOut(
        **dict(summary),
        dispatchers=await list_dispatchers(db, link),
        trucks=[TruckOut.model_validate(truck) for truck in trucks],
        active_assignments=FleetAssignmentOut.validate_rows(assignments),
        totals=LoadTotalsOut.model_validate(totals.one()),
    )
