"""Shows what an invoice would contain, and what it would leave out."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.authorization import get_visible, select_visible_fleet_links, select_visible_projects
from loadstamp.invoices.access import resolve_scope
from loadstamp.invoices.hourly_review import review_hourly_day
from loadstamp.invoices.pricing import ApprovedTicket, PricedLine, price_truck_days
from loadstamp.invoices.schemas import (
    ExclusionOut,
    ExclusionReason,
    InvoiceLineOut,
    InvoicePreviewOut,
    InvoiceScope,
    TicketGroupOut,
    UnbilledFleetOut,
    VolumeTicketOut,
)
from loadstamp.invoices.unbilled_work import is_in_period, is_of_fleet_project, load_unbilled_work
from loadstamp.models.accounts import Company, User
from loadstamp.models.fleets import FleetLink, FleetLinkProject, FleetLinkStatus, RateBasis
from loadstamp.models.invoices import Invoice, InvoiceState
from loadstamp.models.tickets import Ticket, TicketState, Unit

EXCLUSION_REASONS_BY_STATE = {
    TicketState.SUBMITTED: ExclusionReason.TO_REVIEW,
    TicketState.DISPUTED: ExclusionReason.DISPUTED,
    TicketState.OPEN: ExclusionReason.NOT_COMPLETED,
}
TICKET_GROUP_COLUMNS = (
    func.count().label("ticket_count"),
    func.min(Ticket.work_date).label("first_work_date"),
)


def get_total_cents(lines: Sequence[PricedLine]) -> int:
    return sum(line.amount_cents for line in lines)


def get_ticket_ids(lines: Sequence[PricedLine | InvoiceLineOut]) -> set[UUID]:
    return {line.ticket_id for line in lines if line.ticket_id}


def describe_lines(lines: Sequence[PricedLine]) -> list[InvoiceLineOut]:
    # A dict validates several times faster than attributes.
    return [InvoiceLineOut.model_validate(vars(line)) for line in lines]


def select_draft(scope: InvoiceScope) -> Select[Invoice]:
    return select(Invoice).where(
        is_of_fleet_project(Invoice, scope),
        Invoice.period_start == scope.period_start,
        Invoice.period_end == scope.period_end,
        Invoice.state == InvoiceState.DRAFT,
    )


async def fetch_unapproved_exclusions(db: AsyncSession, scope: InvoiceScope) -> list[ExclusionOut]:
    rows = await db.execute(
        select(Ticket.state, *TICKET_GROUP_COLUMNS)
        .where(
            is_of_fleet_project(Ticket, scope),
            is_in_period(Ticket, scope),
            Ticket.state.in_(EXCLUSION_REASONS_BY_STATE),
        )
        .group_by(Ticket.state)
    )
    groups = {state: (count, first_work_date) for state, count, first_work_date in rows}
    return [
        ExclusionOut(reason=reason, ticket_count=groups[state][0], first_work_date=groups[state][1])
        for state, reason in EXCLUSION_REASONS_BY_STATE.items()
        if state in groups
    ]


def describe_exclusion(reason: ExclusionReason, tickets: list[ApprovedTicket]) -> ExclusionOut:
    first_work_date = min(ticket.work_date for ticket in tickets)
    return ExclusionOut(reason=reason, ticket_count=len(tickets), first_work_date=first_work_date)


async def fetch_earlier_unbilled(db: AsyncSession, scope: InvoiceScope) -> TicketGroupOut | None:
    result = await db.execute(
        select(*TICKET_GROUP_COLUMNS).where(
            is_of_fleet_project(Ticket, scope),
            Ticket.work_date < scope.period_start,
            Ticket.state.in_([TicketState.SUBMITTED, TicketState.APPROVED]),
        )
    )
    row = result.one()
    return TicketGroupOut.model_validate(row) if row.ticket_count else None


async def build_preview(db: AsyncSession, manager: User, scope: InvoiceScope) -> InvoicePreviewOut:
    resolved = await resolve_scope(db, manager, scope)
    project = resolved.project
    work = await load_unbilled_work(db, scope)
    lines = price_truck_days(work.truck_days)
    volume_tickets = [
        ticket
        for day in work.truck_days
        if day.price.basis == RateBasis.PER_TON
        for ticket in day.tickets
        if ticket.unit == Unit.CUBIC_YARDS
    ]
    unpriced_tickets = {
        ExclusionReason.NO_RATE: work.tickets_without_rate,
        ExclusionReason.NO_TONS: [ticket for ticket in volume_tickets if ticket.tons is None],
    }
    exclusions = await fetch_unapproved_exclusions(db, scope) + [
        describe_exclusion(reason, tickets)
        for reason, tickets in unpriced_tickets.items()
        if tickets
    ]
    return InvoicePreviewOut(
        **dict(scope),
        project_name=project.name,
        job_number=project.job_number,
        time_zone=project.time_zone,
        currency=project.currency,
        contractor_name=(await db.get_one(Company, project.company_id)).name,
        fleet_name=(await db.get_one(Company, scope.fleet_company_id)).name,
        total_cents=get_total_cents(lines),
        ticket_count=len(get_ticket_ids(lines)),
        draft_id=await db.scalar(select_draft(scope).with_only_columns(Invoice.id)),
        fleet_link_id=resolved.fleet_link_id,
        lines=describe_lines(lines),
        exclusions=exclusions,
        earlier_unbilled=await fetch_earlier_unbilled(db, scope),
        volume_tickets=[VolumeTicketOut.model_validate(ticket) for ticket in volume_tickets],
        hourly_days=[
            review_hourly_day(day)
            for day in work.truck_days
            if day.price.basis == RateBasis.PER_HOUR
        ],
    )


async def fetch_unbilled_fleets(
    db: AsyncSession, manager: User, project_id: UUID
) -> list[UnbilledFleetOut]:
    """Return the project's active fleets, and any former one that has approved tickets."""
    await get_visible(db, select_visible_projects(manager), project_id)
    approved = (
        select(
            Ticket.fleet_company_id,
            *TICKET_GROUP_COLUMNS,
            func.max(Ticket.work_date).label("last_work_date"),
        )
        .where(Ticket.project_id == project_id, Ticket.state == TicketState.APPROVED)
        .group_by(Ticket.fleet_company_id)
        .subquery()
    )
    link_ids = select(FleetLinkProject.fleet_link_id).where(
        FleetLinkProject.project_id == project_id
    )
    is_active = (FleetLink.status == FleetLinkStatus.ACTIVE) & FleetLink.id.in_(link_ids)
    rows = await db.execute(
        select_visible_fleet_links(manager)
        .with_only_columns(
            FleetLink.fleet_company_id,
            Company.name.label("fleet_name"),
            func.coalesce(approved.c.ticket_count, 0).label("ticket_count"),
            approved.c.first_work_date,
            approved.c.last_work_date,
        )
        .join_from(FleetLink, Company, Company.id == FleetLink.fleet_company_id)
        .outerjoin(approved, approved.c.fleet_company_id == FleetLink.fleet_company_id)
        .where(or_(is_active, approved.c.ticket_count > 0))
        .order_by(Company.name)
    )
    return UnbilledFleetOut.validate_rows(rows)
