"""Tickets that the office enters for a driver whose phone could not."""

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from loadstamp.authorization import get_visible, select_visible_assignments
from loadstamp.clock import get_local_date
from loadstamp.context import AppContext
from loadstamp.errors import InvalidInputError
from loadstamp.models.accounts import Company, User
from loadstamp.models.dispatch import Assignment, TruckRequest
from loadstamp.models.fleets import Truck
from loadstamp.models.projects import Project, Site
from loadstamp.models.tickets import Ticket, TicketAction, TicketState
from loadstamp.pagination import PageRequest, fetch_page
from loadstamp.schemas import Page
from loadstamp.tickets.bodies import OfficeEntryCreate
from loadstamp.tickets.lifecycle import (
    commit_tickets,
    fill_load,
    find_repeated_ticket,
    insert_ticket,
    submit_ticket,
)
from loadstamp.tickets.rules import validate_not_future
from loadstamp.tickets.schemas import TicketAssignmentOut

LoadSite = aliased(Site, name="load_site")
DumpSite = aliased(Site, name="dump_site")


async def fetch_assignment_page(
    db: AsyncSession, assignments: Select[Assignment], page: PageRequest
) -> Page[TicketAssignmentOut]:
    query = (
        assignments.with_only_columns(
            Assignment.id,
            Assignment.date,
            Assignment.project_id,
            Project.name.label("project_name"),
            Project.time_zone,
            Company.name.label("fleet_name"),
            Truck.number.label("truck_number"),
            Truck.capacity_tons,
            User.name.label("driver_name"),
            LoadSite.name.label("load_site_name"),
            DumpSite.name.label("dump_site_name"),
        )
        .join(Project, Project.id == Assignment.project_id)
        .join(Company, Company.id == Assignment.fleet_company_id)
        .join(Truck, Truck.id == Assignment.truck_id)
        .join(User, User.id == Assignment.driver_id)
        .join(TruckRequest, TruckRequest.id == Assignment.request_id)
        .join(LoadSite, LoadSite.id == TruckRequest.load_site_id)
        .join(DumpSite, DumpSite.id == TruckRequest.dump_site_id)
    )
    sort_key = (Truck.number, Assignment.id)
    rows, cursor = await fetch_page(db, query, page, sort_key, descending=False)
    return Page(items=TicketAssignmentOut.validate_rows(rows), next_cursor=cursor)


async def validate_work_date(
    db: AsyncSession, assignment: Assignment, body: OfficeEntryCreate
) -> None:
    """Accept a load on the work date, or on the next day, into which a night shift runs."""
    project = await db.get_one(Project, assignment.project_id)
    load_date = get_local_date(body.loaded_at, project.time_zone)
    if (load_date - assignment.date).days not in (0, 1):
        message = f"loadedAt is on {load_date}, but the assignment's date is {assignment.date}."
        raise InvalidInputError("outside_work_date", message)


async def enter_ticket(
    context: AppContext, db: AsyncSession, user: User, body: OfficeEntryCreate
) -> None:
    assignment = await get_visible(db, select_visible_assignments(user), body.assignment_id)
    if stored_ticket := await find_repeated_ticket(db, body.id, assignment):
        return await commit_tickets(context, db, [stored_ticket])

    validate_not_future(body.dumped_at)
    await validate_work_date(db, assignment, body)
    ticket = Ticket(
        id=body.id,
        state=TicketState.SUBMITTED,
        is_office_entry=True,
        arrived_load_at=body.arrived_load_at or body.loaded_at,
        arrived_dump_at=body.arrived_dump_at or body.dumped_at,
        dumped_at=body.dumped_at,
    )
    await fill_load(db, ticket, assignment, body, body.dump_site_id)
    await insert_ticket(db, ticket)
    await submit_ticket(db, context.settings, ticket, TicketAction.ENTERED, user, body.reason)
    await commit_tickets(context, db, [ticket])
