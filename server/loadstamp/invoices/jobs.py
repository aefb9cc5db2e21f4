import asyncio
from datetime import timedelta

from sqlalchemy import func, select

from loadstamp.clock import get_now
from loadstamp.context import AppContext
from loadstamp.invoices.pdf_storage import get_pdf_path, try_render_invoice_pdf
from loadstamp.models.invoices import Invoice

# Until then, the process that issued or voided the invoice may still be rendering it.
FIRST_RENDER_TIMEOUT = timedelta(minutes=2)


async def render_missing_invoice_pdfs(context: AppContext) -> None:
    """Render each PDF that a restart, a crash or a lost file has left missing."""
    changed_at = func.coalesce(Invoice.voided_at, Invoice.issued_at)
    async with context.open_session() as db:
        invoices = await db.execute(
            select(Invoice.id, Invoice.state)
            .where(changed_at < get_now() - FIRST_RENDER_TIMEOUT)
            .order_by(changed_at.desc())
        )
    stored_paths = await asyncio.to_thread(set, context.settings.invoice_directory.glob("*.pdf"))
    for invoice_id, state in invoices:
        if get_pdf_path(context.settings, invoice_id, state) not in stored_paths:
            await try_render_invoice_pdf(context, invoice_id)
