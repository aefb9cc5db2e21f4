"""The manager's messages and invoices."""

from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample import catalog
from dev.sample.catalog import LAKEVIEW, MANAGER, ROUTE_9, SUPERINTENDENT, TIME_ZONE, derive_id
from loadstamp.clock import get_now, get_today
from loadstamp.context import AppContext
from loadstamp.invoices.preview import build_preview
from loadstamp.invoices.schemas import InvoiceCreate, InvoiceIssue
from loadstamp.invoices.service import create_invoice, set_paid
from loadstamp.models.accounts import User
from loadstamp.models.broadcasts import Broadcast, BroadcastRecipient
from loadstamp.models.invoices import Invoice, InvoiceState
from loadstamp.models.notifications import Notification

# Project, sender, age in hours, urgency and text.
BROADCASTS = (
    (ROUTE_9, MANAGER, 170, False, "Hard hats and vests outside the cab at every site, please."),
    (ROUTE_9, SUPERINTENDENT, 50, True, "The North Avenue bridge is down to one lane. Go slow."),
    (LAKEVIEW, SUPERINTENDENT, 26, False, "Use the wheel wash before you leave Building Pad A."),
    (ROUTE_9, SUPERINTENDENT, 1, False, "Dump at the east end of North Fill. Follow the cones."),
)
UNREAD_PERIOD = timedelta(hours=2)

# Crew, the age in days of the period's last day, and state.
INVOICES = (
    (catalog.STONE_CREW, 9, InvoiceState.PAID),
    (catalog.BASE_CREW, 9, InvoiceState.PAID),
    (catalog.CLAY_CREW, 9, InvoiceState.ISSUED),
    (catalog.SAND_CREW, 9, InvoiceState.ISSUED),
    (catalog.BASE_CREW, 3, InvoiceState.DRAFT),
)
INVOICE_PERIOD = timedelta(days=5)


async def insert_broadcasts(db: AsyncSession) -> None:
    for project, sender, age_hours, urgent, text in BROADCASTS:
        age = timedelta(hours=age_hours)
        broadcast = Broadcast(
            project_id=project.id,
            sender_id=sender.id,
            text=text,
            urgent=urgent,
            created_at=get_now() - age,
        )
        db.add(broadcast)
        await db.flush()
        haulers = [hauler for hauler in catalog.DAILY_HAULERS if hauler.crew.project == project]
        for index, hauler in enumerate(haulers):
            is_read = age > UNREAD_PERIOD or index % 4 > 0
            read_at = broadcast.created_at + timedelta(minutes=1 + 3 * index) if is_read else None
            db.add(
                BroadcastRecipient(
                    broadcast_id=broadcast.id, user_id=hauler.driver.id, read_at=read_at
                )
            )


async def create_invoices(context: AppContext, db: AsyncSession) -> None:
    """Go through the invoice service, which commits. The periodic job renders the PDFs."""
    manager = await db.get_one(User, MANAGER.id)
    for crew, age_days, state in INVOICES:
        period_end = get_today(TIME_ZONE) - timedelta(days=age_days)
        body = InvoiceCreate(
            project_id=crew.project.id,
            fleet_company_id=derive_id(crew.fleet),
            period_start=period_end - INVOICE_PERIOD,
            period_end=period_end,
        )
        if state != InvoiceState.DRAFT:
            preview = await build_preview(db, manager, body)
            body.issue = InvoiceIssue(
                expected_total_cents=preview.total_cents,
                expected_ticket_ids=[line.ticket_id for line in preview.lines if line.ticket_id],
            )
        invoice_id, issued_lines = await create_invoice(context, db, manager, body)
        if issued_lines:
            invoice = await db.get_one(Invoice, invoice_id)
            invoice.issued_at = invoice.created_at = get_now() - timedelta(days=2)
            await db.commit()
        if state == InvoiceState.PAID:
            await set_paid(context, db, manager, invoice_id, is_paid=True)
    # Otherwise the first sign-in would show a banner for each invoice.
    fleet_user_ids = [dispatcher.id for dispatcher in catalog.DISPATCHERS.values()]
    await db.execute(delete(Notification).where(Notification.user_id.in_(fleet_user_ids)))
    await db.commit()
