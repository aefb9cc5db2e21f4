from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from fastapi.responses import FileResponse
from sqlalchemy import Select

from loadstamp.auth.dependencies import CurrentUser, OfficeUser
from loadstamp.authorization import get_visible, select_visible_assignments, select_visible_tickets
from loadstamp.dependencies import Context, Database
from loadstamp.errors import NotFoundError
from loadstamp.models.dispatch import Assignment
from loadstamp.models.tickets import Ticket
from loadstamp.pagination import Paging
from loadstamp.schemas import CalendarDate, Page
from loadstamp.tickets.detail import fetch_ticket_detail
from loadstamp.tickets.filters import FilteredTickets, check_project_access
from loadstamp.tickets.office_entries import fetch_assignment_page
from loadstamp.tickets.photo_storage import find_photo_file
from loadstamp.tickets.reading import (
    fetch_counts,
    fetch_day_totals,
    fetch_filter_options,
    fetch_ticket_page,
    fetch_verified_tickets,
)
from loadstamp.tickets.schemas import (
    TicketAssignmentOut,
    TicketCountsOut,
    TicketDayTotalsOut,
    TicketDetailOut,
    TicketFilterOptionsOut,
    TicketOut,
    VerifiedTicketsOut,
)

router = APIRouter(prefix="/tickets")


async def get_visible_ticket(db: Database, user: CurrentUser, ticket_id: UUID) -> Ticket:
    return await get_visible(db, select_visible_tickets(user), ticket_id)


async def select_project_assignments(
    db: Database,
    user: CurrentUser,
    project_id: Annotated[UUID | None, Query(alias="projectId")] = None,
) -> Select[Assignment]:
    await check_project_access(db, user, project_id)
    query = select_visible_assignments(user)
    return query if project_id is None else query.where(Assignment.project_id == project_id)


VisibleTicket = Annotated[Ticket, Depends(get_visible_ticket)]
ProjectAssignments = Annotated[Select[Assignment], Depends(select_project_assignments)]


@router.get("")
async def list_tickets(db: Database, tickets: FilteredTickets, page: Paging) -> Page[TicketOut]:
    return await fetch_ticket_page(db, tickets, page)


@router.get("/counts")
async def count_tickets(db: Database, tickets: FilteredTickets) -> TicketCountsOut:
    return await fetch_counts(db, tickets)


@router.get("/day-totals")
async def list_ticket_day_totals(
    db: Database, tickets: FilteredTickets, page: Paging
) -> Page[TicketDayTotalsOut]:
    return await fetch_day_totals(db, tickets, page)


@router.get("/verified")
async def list_verified_tickets(db: Database, tickets: FilteredTickets) -> VerifiedTicketsOut:
    return await fetch_verified_tickets(db, tickets)


@router.get("/filter-options")
async def get_ticket_filter_options(
    db: Database, assignments: ProjectAssignments
) -> TicketFilterOptionsOut:
    return await fetch_filter_options(db, assignments)


@router.get("/assignments")
async def list_ticket_assignments(
    db: Database, _: OfficeUser, assignments: ProjectAssignments, date: CalendarDate, page: Paging
) -> Page[TicketAssignmentOut]:
    return await fetch_assignment_page(db, assignments.where(Assignment.date == date), page)


@router.get("/{ticket_id}")
async def get_ticket(
    context: Context, db: Database, user: CurrentUser, ticket: VisibleTicket
) -> TicketDetailOut:
    return await fetch_ticket_detail(db, context.settings, user, ticket)


@router.get(
    "/{ticket_id}/photo",
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}}}},
)
async def get_ticket_photo(context: Context, db: Database, ticket: VisibleTicket) -> FileResponse:
    # Returns the connection to the pool before a slow download.
    await db.commit()
    path = await find_photo_file(context.settings, ticket)
    if path is None:
        raise NotFoundError("not_found", f"Ticket {ticket.id} has no photo.")
    return FileResponse(path, headers={"Cache-Control": "private, max-age=86400"})
