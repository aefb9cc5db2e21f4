"""Loads the approved tickets of an invoice's scope, with everything that prices them."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.errors import InvalidInputError
from loadstamp.fleets.rate_lookup import find_rate
from loadstamp.invoices.pricing import (
    ApprovedTicket,
    BilledWork,
    Interval,
    PendingDeduction,
    Price,
    TruckDay,
    choose_price,
)
from loadstamp.invoices.schemas import MAX_INVOICE_TICKET_COUNT, InvoiceScope
from loadstamp.models.dispatch import Assignment, TruckRequest
from loadstamp.models.fleets import Rate, RateBasis
from loadstamp.models.invoices import HourlyDeduction, Invoice, InvoiceLine
from loadstamp.models.projects import Project
from loadstamp.models.tickets import Ticket, TicketState

TruckDayKey = tuple[UUID, date]


@dataclass(frozen=True)
class UnbilledWork:
    truck_days: list[TruckDay]
    tickets_without_rate: list[ApprovedTicket]


def is_of_fleet_project(
    model: type[Ticket | Rate | Invoice | HourlyDeduction], scope: InvoiceScope
) -> ColumnElement[bool]:
    return and_(
        model.project_id == scope.project_id, model.fleet_company_id == scope.fleet_company_id
    )


def is_in_period(
    model: type[Ticket | InvoiceLine | HourlyDeduction], scope: InvoiceScope
) -> ColumnElement[bool]:
    return model.work_date.between(scope.period_start, scope.period_end)


def select_live_lines(scope: InvoiceScope) -> Select[InvoiceLine]:
    """Select the lines of the scope's truck-days on invoices that are not void."""
    return (
        select(InvoiceLine)
        .join(Invoice)
        .where(
            is_of_fleet_project(Invoice, scope),
            Invoice.period_start <= scope.period_end,
            Invoice.period_end >= scope.period_start,
            is_in_period(InvoiceLine, scope),
            InvoiceLine.is_live,
        )
    )


async def fetch_approved_tickets(
    db: AsyncSession, scope: InvoiceScope, *, lock: bool
) -> list[ApprovedTicket]:
    query = (
        select(
            Ticket.id,
            Ticket.number,
            Ticket.truck_id,
            Ticket.truck_number,
            Ticket.work_date,
            Ticket.material,
            Ticket.quantity,
            Ticket.unit,
            Ticket.billable_tons,
            Ticket.arrived_load_at,
            Ticket.ended_at,
            func.timezone(Project.time_zone, Ticket.work_date.op("+")(TruckRequest.start_time)),
        )
        .join(Project, Project.id == Ticket.project_id)
        .join(Assignment, Assignment.id == Ticket.assignment_id)
        .join(TruckRequest, TruckRequest.id == Assignment.request_id)
        .where(
            is_of_fleet_project(Ticket, scope),
            is_in_period(Ticket, scope),
            Ticket.state == TicketState.APPROVED,
        )
        .limit(MAX_INVOICE_TICKET_COUNT + 1)
    )
    if lock:
        query = query.order_by(Ticket.id).with_for_update(of=Ticket, key_share=True)
    tickets = [ApprovedTicket._make(row) for row in await db.execute(query)]
    if len(tickets) > MAX_INVOICE_TICKET_COUNT:
        raise InvalidInputError(
            "invoice_too_large",
            f"The period has more than {MAX_INVOICE_TICKET_COUNT} approved tickets.",
            {"maxTicketCount": MAX_INVOICE_TICKET_COUNT},
        )
    return tickets


async def fetch_billed_work(db: AsyncSession, scope: InvoiceScope) -> dict[TruckDayKey, BilledWork]:
    latest_first = Invoice.sequence_number.desc()
    deducted_seconds = func.sum(-InvoiceLine.seconds).filter(InvoiceLine.ticket_id.is_(None))
    rows = await db.execute(
        select_live_lines(scope)
        .with_only_columns(
            InvoiceLine.truck_id,
            InvoiceLine.work_date,
            func.array_agg(InvoiceLine.basis).aggregate_order_by(latest_first).label("bases"),
            func.array_agg(InvoiceLine.unit_cents).aggregate_order_by(latest_first).label("rates"),
            func.min(InvoiceLine.started_at).label("started_at"),
            func.max(InvoiceLine.ended_at).label("ended_at"),
            func.sum(InvoiceLine.amount_cents).label("amount_cents"),
            func.coalesce(deducted_seconds, 0).label("deducted_seconds"),
        )
        .group_by(InvoiceLine.truck_id, InvoiceLine.work_date)
    )
    return {
        (row.truck_id, row.work_date): BilledWork(
            Price(RateBasis(row.bases[0]), row.rates[0]),
            Interval(row.started_at, row.ended_at),
            int(row.amount_cents),
            row.deducted_seconds,
        )
        for row in rows
    }


async def fetch_pending_deductions(
    db: AsyncSession, scope: InvoiceScope
) -> dict[TruckDayKey, list[PendingDeduction]]:
    applied = (
        select_live_lines(scope)
        .with_only_columns(
            InvoiceLine.deduction_id, func.sum(-InvoiceLine.seconds).label("seconds")
        )
        .group_by(InvoiceLine.deduction_id)
        .subquery()
    )
    pending_seconds = HourlyDeduction.minutes * 60 - func.coalesce(applied.c.seconds, 0)
    rows = await db.execute(
        select(HourlyDeduction, pending_seconds)
        .outerjoin(applied, applied.c.deduction_id == HourlyDeduction.id)
        .where(
            is_of_fleet_project(HourlyDeduction, scope),
            is_in_period(HourlyDeduction, scope),
            pending_seconds > 0,
        )
        .order_by(HourlyDeduction.created_at)
    )
    deductions: defaultdict[TruckDayKey, list[PendingDeduction]] = defaultdict(list)
    for deduction, seconds in rows:
        pending = PendingDeduction(deduction.id, deduction.reason, seconds)
        deductions[deduction.truck_id, deduction.work_date].append(pending)
    return deductions


def group_by_truck_day(tickets: list[ApprovedTicket]) -> dict[TruckDayKey, list[ApprovedTicket]]:
    """Group `tickets`, in the order of an invoice's lines."""
    groups: defaultdict[TruckDayKey, list[ApprovedTicket]] = defaultdict(list)
    for ticket in sorted(
        tickets, key=lambda t: (t.work_date, t.truck_number, t.ended_at, t.number)
    ):
        groups[ticket.truck_id, ticket.work_date].append(ticket)
    return groups


async def load_unbilled_work(
    db: AsyncSession, scope: InvoiceScope, *, lock: bool = False
) -> UnbilledWork:
    """With `lock`, the tickets cannot be disputed or corrected until the transaction ends."""
    tickets = await fetch_approved_tickets(db, scope, lock=lock)
    billed_work = await fetch_billed_work(db, scope)
    deductions = await fetch_pending_deductions(db, scope)
    rates = (await db.scalars(select(Rate).where(is_of_fleet_project(Rate, scope)))).all()
    rates_by_date = {
        work_date: find_rate(rates, scope.project_id, scope.fleet_company_id, work_date)
        for work_date in {ticket.work_date for ticket in tickets}
    }

    work = UnbilledWork(truck_days=[], tickets_without_rate=[])
    for key, day_tickets in group_by_truck_day(tickets).items():
        rate = rates_by_date[day_tickets[0].work_date]
        billed = billed_work.get(key)
        price = choose_price(Price(rate.basis, rate.amount_cents) if rate else None, billed)
        if price is None:
            work.tickets_without_rate.extend(day_tickets)
        else:
            work.truck_days.append(TruckDay(day_tickets, price, billed, deductions.get(key, [])))
    return work
