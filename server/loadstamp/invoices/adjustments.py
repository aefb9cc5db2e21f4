"""A manager's inputs to pricing: billable tons and hourly deductions."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import Select, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.authorization import get_visible, select_visible_project_ids, select_visible_tickets
from loadstamp.errors import ConflictError, ForbiddenError, InvalidInputError
from loadstamp.idempotency import find_earlier_save
from loadstamp.invoices.access import lock_contractor, resolve_scope
from loadstamp.invoices.hourly_review import review_hourly_day
from loadstamp.invoices.schemas import BillableTonsUpdate, HourlyDeductionCreate, InvoiceScope
from loadstamp.invoices.unbilled_work import load_unbilled_work, select_live_lines
from loadstamp.models.accounts import User
from loadstamp.models.fleets import RateBasis
from loadstamp.models.invoices import HourlyDeduction, InvoiceLine
from loadstamp.models.tickets import Ticket, TicketState, Unit

# No hauled material is this dense, so a higher value is a typing error.
MAX_TONS_PER_YARD = 3


def check_density(tons_per_yard: Decimal) -> None:
    if tons_per_yard > MAX_TONS_PER_YARD:
        raise InvalidInputError(
            "implausible_density",
            f"{tons_per_yard:.2f} tons per cubic yard exceeds {MAX_TONS_PER_YARD}.",
            {"maxTonsPerYard": MAX_TONS_PER_YARD},
        )


async def set_billable_tons(db: AsyncSession, manager: User, body: BillableTonsUpdate) -> None:
    await lock_contractor(db, manager)
    is_named = Ticket.id.in_(body.ticket_ids)
    result = await db.execute(
        select_visible_tickets(manager)
        .with_only_columns(Ticket.state, Ticket.unit, Ticket.quantity)
        .where(is_named)
        .order_by(Ticket.id)
        .with_for_update(of=Ticket, key_share=True)
    )
    tickets = result.all()
    if len(tickets) != len(set(body.ticket_ids)):
        raise ForbiddenError("forbidden", "ticketIds names a ticket that is not accessible.")
    if any(t.state != TicketState.APPROVED or t.unit != Unit.CUBIC_YARDS for t in tickets):
        raise ConflictError("stale_preview", "ticketIds must name approved tickets in cubic yards.")

    if body.tons is not None:
        check_density(body.tons / min(ticket.quantity for ticket in tickets))
        await db.execute(update(Ticket).where(is_named).values(billable_tons=body.tons))
    if body.tons_per_yard is not None:
        check_density(body.tons_per_yard)
        tons = func.round(Ticket.quantity * body.tons_per_yard, 2)
        await db.execute(update(Ticket).where(is_named).values(billable_tons=tons))
    await db.commit()


def get_day_scope(day: HourlyDeduction | HourlyDeductionCreate) -> InvoiceScope:
    return InvoiceScope(
        project_id=day.project_id,
        fleet_company_id=day.fleet_company_id,
        period_start=day.work_date,
        period_end=day.work_date,
    )


def select_deductions(manager: User) -> Select[HourlyDeduction]:
    project_ids = select_visible_project_ids(manager)
    return select(HourlyDeduction).where(HourlyDeduction.project_id.in_(project_ids))


async def add_deduction(
    db: AsyncSession, manager: User, body: HourlyDeductionCreate
) -> HourlyDeduction:
    scope = get_day_scope(body)
    await resolve_scope(db, manager, scope)
    await lock_contractor(db, manager)
    if stored_deduction := await find_earlier_save(db, select_deductions(manager), body.id):
        return stored_deduction

    deductible_minutes = sum(
        review_hourly_day(day).deductible_minutes
        for day in (await load_unbilled_work(db, scope)).truck_days
        if day.tickets[0].truck_id == body.truck_id and day.price.basis == RateBasis.PER_HOUR
    )
    if body.minutes > deductible_minutes:
        raise InvalidInputError(
            "deduction_too_large",
            f"minutes is {body.minutes}, but {deductible_minutes} are unbilled.",
            {"deductibleMinutes": deductible_minutes},
        )
    deduction = HourlyDeduction(**body.model_dump(by_alias=False))
    db.add(deduction)
    await db.commit()
    return deduction


async def remove_deduction(db: AsyncSession, manager: User, deduction_id: UUID) -> None:
    await lock_contractor(db, manager)
    deduction = await get_visible(db, select_deductions(manager), deduction_id)
    live_lines = select_live_lines(get_day_scope(deduction))
    if await db.scalar(select(exists(live_lines.where(InvoiceLine.deduction_id == deduction.id)))):
        raise ConflictError("deduction_invoiced", f"Deduction {deduction.id} is on an invoice.")
    await db.delete(deduction)
    await db.commit()
