"""Changes the state of invoices. Each write holds the contractor's lock and commits once."""

from uuid import UUID

from sqlalchemy import select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.authorization import get_visible, select_visible_invoices
from loadstamp.clock import get_now
from loadstamp.context import AppContext
from loadstamp.errors import ConflictError, InvalidInputError
from loadstamp.idempotency import find_earlier_save
from loadstamp.invoices.access import lock_contractor, resolve_scope
from loadstamp.invoices.line_insertion import insert_lines
from loadstamp.invoices.notifications import notify_fleet
from loadstamp.invoices.preview import get_ticket_ids, get_total_cents, select_draft
from loadstamp.invoices.pricing import PricedLine, price_truck_days
from loadstamp.invoices.schemas import InvoiceCreate, InvoiceIssue, InvoiceScope
from loadstamp.invoices.unbilled_work import load_unbilled_work, select_live_lines
from loadstamp.models.accounts import Company, User
from loadstamp.models.fleets import RateBasis
from loadstamp.models.invoices import Invoice, InvoiceLine, InvoiceState
from loadstamp.models.tickets import Ticket, TicketState
from loadstamp.tickets.events import publish_ticket_change


async def lock_invoice(db: AsyncSession, manager: User, invoice_id: UUID) -> Invoice:
    await lock_contractor(db, manager)
    return await get_visible(db, select_visible_invoices(manager), invoice_id, lock=True)


def require_state(invoice: Invoice, expected_state: InvoiceState) -> None:
    if invoice.state != expected_state:
        message = f"Invoice {invoice.id} is {invoice.state}; expected {expected_state}."
        raise ConflictError("invoice_state_changed", message)


async def commit_ticket_state(
    context: AppContext, db: AsyncSession, invoice: Invoice, state: TicketState
) -> None:
    """Give the invoice's tickets `state`, commit, and announce the change."""
    line_ticket_ids = select(InvoiceLine.ticket_id).where(InvoiceLine.invoice_id == invoice.id)
    ticket_ids = select(Ticket.id).where(Ticket.id.in_(line_ticket_ids)).correlate(None)
    result = await db.execute(
        update(Ticket)
        .where(Ticket.id.in_(ticket_ids.order_by(Ticket.id).with_for_update(key_share=True)))
        .values(state=state)
        .returning(Ticket.id, Ticket.project_id, Ticket.fleet_company_id, Ticket.driver_id)
        .execution_options(synchronize_session=False)
    )
    await db.commit()
    await publish_ticket_change(context, result)
    await notify_fleet(context, invoice.id)


async def save_draft(db: AsyncSession, manager: User, body: InvoiceCreate) -> Invoice:
    """Return the invoice of `body.id`, else the period's draft, else a new draft. No commit."""
    await resolve_scope(db, manager, body)
    await lock_contractor(db, manager)
    invoice = await find_earlier_save(db, select_visible_invoices(manager), body.id)
    invoice = invoice or await db.scalar(select_draft(body))
    if invoice is None:
        invoice = Invoice(**body.model_dump(by_alias=False, exclude={"issue"}), total_cents=0)
        db.add(invoice)
        await db.flush()
    return invoice


async def create_invoice(
    context: AppContext, db: AsyncSession, manager: User, body: InvoiceCreate
) -> tuple[UUID, list[PricedLine] | None]:
    """Save a draft, or issue it at once. Return its id, and its lines if this call issued it."""
    invoice = await save_draft(db, manager, body)
    if body.issue:
        return invoice.id, await issue_invoice(context, db, manager, invoice.id, body.issue)
    if invoice.state == InvoiceState.DRAFT:
        work = await load_unbilled_work(db, InvoiceScope.model_validate(invoice))
        lines = price_truck_days(work.truck_days)
        invoice.total_cents = get_total_cents(lines)
        invoice.ticket_count = len(get_ticket_ids(lines))
    await db.commit()
    return invoice.id, None


def check_preview(expected: InvoiceIssue, total_cents: int, ticket_ids: set[UUID]) -> None:
    if (total_cents, ticket_ids) != (
        expected.expected_total_cents,
        set(expected.expected_ticket_ids),
    ):
        message = "expectedTotalCents or expectedTicketIds differs from the current lines."
        raise ConflictError("stale_preview", message)


async def issue_invoice(
    context: AppContext, db: AsyncSession, manager: User, invoice_id: UUID, expected: InvoiceIssue
) -> list[PricedLine] | None:
    """Issue a draft and return its lines, or None for a repeat of the request that issued it."""
    invoice = await lock_invoice(db, manager, invoice_id)
    if invoice.state in (InvoiceState.ISSUED, InvoiceState.PAID):
        stored_ids = await db.scalars(
            select(InvoiceLine.ticket_id).where(InvoiceLine.invoice_id == invoice.id)
        )
        check_preview(expected, invoice.total_cents, set(filter(None, stored_ids)))
        await db.commit()
        return None
    require_state(invoice, InvoiceState.DRAFT)

    work = await load_unbilled_work(db, InvoiceScope.model_validate(invoice), lock=True)
    lines = price_truck_days(work.truck_days)
    invoice.total_cents = get_total_cents(lines)
    ticket_ids = get_ticket_ids(lines)
    check_preview(expected, invoice.total_cents, ticket_ids)
    if not lines:
        raise InvalidInputError("nothing_to_invoice", "The period has no billable ticket.")

    contractor = await db.get_one(Company, manager.company_id)
    contractor.last_invoice_number += 1
    invoice.contractor_id = contractor.id
    invoice.sequence_number = contractor.last_invoice_number
    invoice.number = f"INV-{invoice.sequence_number:04}"
    invoice.state = InvoiceState.ISSUED
    invoice.ticket_count = len(ticket_ids)
    invoice.locale = manager.locale
    invoice.issued_at = get_now()
    invoice.issued_by_id = manager.id
    await insert_lines(db, invoice.id, lines)
    await commit_ticket_state(context, db, invoice, TicketState.INVOICED)
    return lines


async def delete_draft(db: AsyncSession, manager: User, invoice_id: UUID) -> None:
    invoice = await lock_invoice(db, manager, invoice_id)
    require_state(invoice, InvoiceState.DRAFT)
    await db.delete(invoice)
    await db.commit()


async def set_paid(
    context: AppContext, db: AsyncSession, manager: User, invoice_id: UUID, *, is_paid: bool
) -> None:
    invoice = await lock_invoice(db, manager, invoice_id)
    new_state = InvoiceState.PAID if is_paid else InvoiceState.ISSUED
    if invoice.state == new_state:
        return
    require_state(invoice, InvoiceState.ISSUED if is_paid else InvoiceState.PAID)
    invoice.state = new_state
    invoice.paid_at = get_now() if is_paid else None
    await db.commit()
    if is_paid:
        await notify_fleet(context, invoice.id)


async def find_dependent_invoice_number(db: AsyncSession, invoice: Invoice) -> str | None:
    """Return the last live invoice that was priced on top of the hours of `invoice`."""
    hourly_days = select(InvoiceLine.truck_id, InvoiceLine.work_date).where(
        InvoiceLine.invoice_id == invoice.id, InvoiceLine.basis == RateBasis.PER_HOUR
    )
    return await db.scalar(
        select_live_lines(InvoiceScope.model_validate(invoice))
        .with_only_columns(Invoice.number)
        .where(
            Invoice.sequence_number > invoice.sequence_number,
            tuple_(InvoiceLine.truck_id, InvoiceLine.work_date).in_(hourly_days.correlate(None)),
        )
        .order_by(Invoice.sequence_number.desc())
        .limit(1)
    )


async def void_invoice(
    context: AppContext, db: AsyncSession, manager: User, invoice_id: UUID, reason: str
) -> bool:
    """Void an unpaid invoice and release its tickets. Return False if it was void already."""
    invoice = await lock_invoice(db, manager, invoice_id)
    if invoice.state == InvoiceState.VOID:
        return False
    require_state(invoice, InvoiceState.ISSUED)
    if dependent_number := await find_dependent_invoice_number(db, invoice):
        raise ConflictError(
            "invoice_has_dependent",
            f"Invoice {dependent_number} depends on the hours of invoice {invoice.number}.",
            {"number": dependent_number},
        )
    invoice.state = InvoiceState.VOID
    invoice.voided_at = get_now()
    invoice.void_reason = reason
    await db.execute(
        update(InvoiceLine).where(InvoiceLine.invoice_id == invoice.id).values(is_live=False)
    )
    await commit_ticket_state(context, db, invoice, TicketState.APPROVED)
    return True
