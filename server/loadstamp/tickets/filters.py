from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import Boolean, ColumnElement, Select, false, literal_column, or_
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.auth.dependencies import CurrentUser
from loadstamp.authorization import (
    CONTRACTOR_ROLES,
    get_visible,
    select_visible_projects,
    select_visible_tickets,
)
from loadstamp.date_range import check_date_range
from loadstamp.dependencies import Database
from loadstamp.models.accounts import User
from loadstamp.models.tickets import (
    IS_FLAGGED,
    Ticket,
    TicketState,
    normalize_scale_ticket_number,
)
from loadstamp.schemas import CalendarDate

MAX_TICKET_NUMBER_LENGTH = 9

# A literal, so that PostgreSQL can match it with the partial index.
is_flagged = literal_column(f"({IS_FLAGGED})", Boolean)
is_ready_for_bulk_approval = (Ticket.state == TicketState.SUBMITTED) & ~is_flagged


@dataclass(frozen=True)
class TicketFilters:
    project_id: Annotated[UUID | None, Query(alias="projectId")] = None
    start_date: Annotated[CalendarDate | None, Query(alias="startDate")] = None
    end_date: Annotated[CalendarDate | None, Query(alias="endDate")] = None
    fleet_company_id: Annotated[UUID | None, Query(alias="fleetCompanyId")] = None
    truck_id: Annotated[UUID | None, Query(alias="truckId")] = None
    driver_id: Annotated[UUID | None, Query(alias="driverId")] = None
    assignment_id: Annotated[UUID | None, Query(alias="assignmentId")] = None
    states: Annotated[list[TicketState] | None, Query(alias="state")] = None
    flagged: bool | None = None
    search: Annotated[str, Query(max_length=100)] = ""


def build_search_condition(search: str) -> ColumnElement[bool]:
    """Match a ticket number or a scale ticket number, ignoring `#`, punctuation and case."""
    key = normalize_scale_ticket_number(search)
    if key is None:
        return false()
    if key.isdecimal() and len(key) <= MAX_TICKET_NUMBER_LENGTH:
        return or_(Ticket.number == int(key), Ticket.scale_ticket_key == key)
    return Ticket.scale_ticket_key == key


def build_conditions(filters: TicketFilters) -> list[ColumnElement[bool]]:
    ids_by_column = (
        (Ticket.project_id, filters.project_id),
        (Ticket.fleet_company_id, filters.fleet_company_id),
        (Ticket.truck_id, filters.truck_id),
        (Ticket.driver_id, filters.driver_id),
        (Ticket.assignment_id, filters.assignment_id),
    )
    conditions = [column == value for column, value in ids_by_column if value is not None]
    if filters.start_date is not None:
        conditions.append(Ticket.work_date >= filters.start_date)
    if filters.end_date is not None:
        conditions.append(Ticket.work_date <= filters.end_date)
    if filters.states:
        conditions.append(Ticket.state.in_(filters.states))
    if filters.flagged is not None:
        conditions.append(is_flagged if filters.flagged else ~is_flagged)
    if filters.search.strip():
        conditions.append(build_search_condition(filters.search))
    return conditions


async def check_project_access(db: AsyncSession, user: User, project_id: UUID | None) -> None:
    """Refuse a contractor's user only, since a fleet keeps its tickets after leaving a project."""
    if project_id is not None and user.role in CONTRACTOR_ROLES:
        await get_visible(db, select_visible_projects(user), project_id)


async def select_filtered_tickets(
    db: Database, user: CurrentUser, filters: Annotated[TicketFilters, Depends()]
) -> Select[Ticket]:
    if filters.start_date and filters.end_date:
        check_date_range(filters.start_date, filters.end_date)
    await check_project_access(db, user, filters.project_id)
    return select_visible_tickets(user).where(*build_conditions(filters))


FilteredTickets = Annotated[Select[Ticket], Depends(select_filtered_tickets)]
