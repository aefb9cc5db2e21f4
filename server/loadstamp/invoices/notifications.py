from uuid import UUID

from loadstamp.authorization import is_dispatcher_of
from loadstamp.context import AppContext
from loadstamp.formatting import format_date_range, format_money
from loadstamp.gateways.push import Subject
from loadstamp.invoices.queries import fetch_invoice
from loadstamp.invoices.schemas import InvoiceOut
from loadstamp.models.accounts import Locale
from loadstamp.models.invoices import InvoiceState
from loadstamp.models.notifications import SubjectType
from loadstamp.notifications.sending import NotificationText, notify_users

TITLES = {
    Locale.EN: {
        InvoiceState.ISSUED: "{contractor} issued invoice {number}",
        InvoiceState.PAID: "{contractor} marked invoice {number} paid",
        InvoiceState.VOID: "{contractor} voided invoice {number}",
    },
    Locale.ES: {
        InvoiceState.ISSUED: "{contractor} emitió la factura {number}",
        InvoiceState.PAID: "{contractor} marcó como pagada la factura {number}",
        InvoiceState.VOID: "{contractor} anuló la factura {number}",
    },
}


def compose_invoice_text(invoice: InvoiceOut, locale: Locale) -> NotificationText:
    title = TITLES[locale][invoice.state]
    total = format_money(invoice.total_cents, invoice.currency, locale)
    period = format_date_range(invoice.period_start, invoice.period_end, locale)
    return NotificationText(
        title=title.format(contractor=invoice.contractor_name, number=invoice.number),
        body=f"{total} · {invoice.project_name} · {period}\n{invoice.void_reason or ''}".strip(),
    )


async def notify_fleet(context: AppContext, invoice_id: UUID) -> None:
    """Tell the fleet's dispatchers the invoice's current state. Call it after the commit."""
    async with context.open_session() as db:
        invoice = await fetch_invoice(db, invoice_id)
    await notify_users(
        context,
        is_dispatcher_of([invoice.fleet_company_id]),
        Subject(SubjectType.INVOICE, invoice.id),
        lambda locale: compose_invoice_text(invoice, locale),
    )
