"""Lists and totals. Each function takes a select of the tickets that the caller may see."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.load_totals import LOAD_TOTAL_COLUMNS
from loadstamp.models.accounts import Company, User
from loadstamp.models.dispatch import Assignment
from loadstamp.models.fleets import Truck
from loadstamp.models.projects import Project
from loadstamp.models.tickets import Ticket, TicketState, Unit
from loadstamp.pagination import PageRequest, fetch_page
from loadstamp.schemas import Page
from loadstamp.tickets.bodies import MAX_BULK_APPROVAL_SIZE
from loadstamp.tickets.filters import is_flagged, is_ready_for_bulk_approval
from loadstamp.tickets.schemas import (
    TicketColumns,
    TicketCountsOut,
    TicketDayTotalsOut,
    TicketFilterOptionsOut,
    TicketFleetOption,
    TicketOut,
    TicketTruckOption,
    VerifiedTicketsOut,
)

SORT_KEY = (Ticket.work_date, Ticket.loaded_at, Ticket.id)


def select_ticket_rows(tickets: Select[Ticket]) -> Select[*tuple[Any, ...]]:
    photo_url = func.concat("/tickets/", Ticket.id, "/photo")
    return (
        tickets.with_only_columns(
            *(getattr(Ticket, name) for name in TicketColumns.model_fields),
            Project.name.label("project_name"),
            Project.job_number,
            Project.time_zone,
            Company.name.label("fleet_name"),
            User.name.label("driver_name"),
            case((Ticket.photo_path.is_not(None), photo_url)).label("photo_url"),
            ((Ticket.state != TicketState.OPEN) & ~is_flagged).label("is_verified"),
        )
        .join(Project, Project.id == Ticket.project_id)
        .join(Company, Company.id == Ticket.fleet_company_id)
        .join(User, User.id == Ticket.driver_id)
    )


TICKET_ROW = select_ticket_rows(select(Ticket).where(Ticket.id == bindparam("ticket_id")))


async def fetch_tickets(db: AsyncSession, tickets: Select[Ticket]) -> list[TicketOut]:
    return TicketOut.validate_rows(await db.execute(select_ticket_rows(tickets)))


async def fetch_ticket(db: AsyncSession, ticket_id: UUID) -> TicketOut:
    """Return a ticket to which the caller has already checked access."""
    [ticket] = TicketOut.validate_rows(await db.execute(TICKET_ROW, {"ticket_id": ticket_id}))
    return ticket


async def fetch_ticket_page(
    db: AsyncSession, tickets: Select[Ticket], page: PageRequest
) -> Page[TicketOut]:
    rows, cursor = await fetch_page(db, select_ticket_rows(tickets), page, SORT_KEY)
    return Page(items=TicketOut.validate_rows(rows), next_cursor=cursor)


async def fetch_counts(db: AsyncSession, tickets: Select[Ticket]) -> TicketCountsOut:
    rows = await db.execute(
        tickets.with_only_columns(Ticket.state, func.count()).group_by(Ticket.state)
    )
    verified_count = await db.scalar(
        tickets.with_only_columns(func.count(Ticket.id)).where(is_ready_for_bulk_approval)
    )
    counts = {state.value: count for state, count in rows}
    return TicketCountsOut.model_validate(counts | {"verified": verified_count})


async def fetch_day_totals(
    db: AsyncSession, tickets: Select[Ticket], page: PageRequest
) -> Page[TicketDayTotalsOut]:
    query = tickets.with_only_columns(Ticket.work_date, *LOAD_TOTAL_COLUMNS).group_by(
        Ticket.work_date
    )
    rows, cursor = await fetch_page(db, query, page, [Ticket.work_date])
    return Page(items=TicketDayTotalsOut.validate_rows(rows), next_cursor=cursor)


async def fetch_verified_tickets(db: AsyncSession, tickets: Select[Ticket]) -> VerifiedTicketsOut:
    """Return the oldest verified tickets that await review, as many as one approval accepts."""
    result = await db.execute(
        tickets.with_only_columns(Ticket.id, Ticket.quantity, Ticket.unit)
        .where(is_ready_for_bulk_approval)
        .order_by(Ticket.work_date, Ticket.loaded_at)
        .limit(MAX_BULK_APPROVAL_SIZE)
    )
    rows = result.all()
    return VerifiedTicketsOut(
        ticket_ids=[ticket_id for ticket_id, _, _ in rows],
        load_count=len(rows),
        tons=sum(quantity for _, quantity, unit in rows if unit == Unit.TONS),
        cubic_yards=sum(quantity for _, quantity, unit in rows if unit == Unit.CUBIC_YARDS),
    )


async def fetch_filter_options(
    db: AsyncSession, assignments: Select[Assignment]
) -> TicketFilterOptionsOut:
    """Return the fleets and trucks of `assignments`, which are far fewer than their tickets."""
    rows = await db.execute(
        select(Truck, Company)
        .join(Company)
        .where(Truck.id.in_(assignments.with_only_columns(Assignment.truck_id)))
        .order_by(Company.name, func.length(Truck.number), Truck.number)
    )
    fleets_by_truck = {truck: fleet for truck, fleet in rows}
    fleets = dict.fromkeys(fleets_by_truck.values())
    return TicketFilterOptionsOut(
        fleets=[TicketFleetOption.model_validate(fleet) for fleet in fleets],
        trucks=[TicketTruckOption.model_validate(truck) for truck in fleets_by_truck],
    )
