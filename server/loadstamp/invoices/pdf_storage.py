"""Renders invoice PDFs and keeps them in the invoice directory."""

import asyncio
import logging
from pathlib import Path
from uuid import UUID

from loadstamp.context import AppContext
from loadstamp.files import write_durably
from loadstamp.invoices.document import DocumentLine, render_invoice_html
from loadstamp.invoices.queries import fetch_invoice, select_lines
from loadstamp.invoices.schemas import InvoiceLineOut
from loadstamp.models.invoices import Invoice, InvoiceLine, InvoiceState
from loadstamp.models.tickets import Ticket
from loadstamp.settings import Settings
from loadstamp.tickets.links import get_verification_url

logger = logging.getLogger(__name__)


def get_pdf_path(settings: Settings, invoice_id: UUID, state: InvoiceState) -> Path:
    """A void invoice has its own file, so the issued version is never served for it."""
    suffix = "-void" if state == InvoiceState.VOID else ""
    return settings.invoice_directory / f"{invoice_id}{suffix}.pdf"


async def render_invoice_pdf(context: AppContext, invoice_id: UUID) -> None:
    async with context.open_session() as db:
        invoice = await fetch_invoice(db, invoice_id)
        locale = (await db.get_one(Invoice, invoice_id)).locale
        result = await db.execute(
            select_lines(invoice_id)
            .add_columns(Ticket.verification_token.label("token"))
            .outerjoin(Ticket, Ticket.id == InvoiceLine.ticket_id)
        )
    rows = result.all()
    lines = [
        DocumentLine(line, row.token and get_verification_url(context.settings, row.token))
        for row, line in zip(rows, InvoiceLineOut.validate_rows(rows), strict=True)
    ]
    html = await asyncio.to_thread(render_invoice_html, invoice, lines, locale)
    pdf = await context.pdf_renderer.render_html(html)
    path = get_pdf_path(context.settings, invoice.id, invoice.state)
    await asyncio.to_thread(write_durably, path, pdf)


async def try_render_invoice_pdf(context: AppContext, invoice_id: UUID) -> None:
    """Log a failure instead of raising it. `render_missing_invoice_pdfs` retries."""
    try:
        await render_invoice_pdf(context, invoice_id)
    except Exception as error:
        logger.warning("Rendering invoice %s failed with %s.", invoice_id, type(error).__name__)
