"""Builds the HTML of an invoice's PDF."""

from datetime import datetime
from decimal import Decimal
from functools import cache
from typing import NamedTuple

from loadstamp.clock import get_local_date
from loadstamp.formatting import (
    format_calendar_date,
    format_date_range,
    format_money,
    format_quantity,
)
from loadstamp.invoices.pricing import Price, convert_to_hours
from loadstamp.invoices.schemas import InvoiceLineOut, InvoiceOut
from loadstamp.models.accounts import Locale
from loadstamp.models.fleets import RateBasis
from loadstamp.models.tickets import Unit
from loadstamp.templating import render_template

TEXTS = {
    Locale.EN: {
        "invoice": "Invoice",
        "void": "Void",
        "voided_on": "Voided on {date}: {reason}",
        "pay_to": "Pay to",
        "bill_to": "Bill to",
        "project": "Project",
        "job_number": "Job number",
        "period": "Period",
        "issued": "Issued",
        "total": "Total",
        "ticket": "Ticket",
        "truck": "Truck",
        "description": "Description",
        "quantity": "Quantity",
        "rate": "Rate",
        "amount": "Amount",
        "deduction": "Deduction: {reason}",
        "page": "Page",
        "of": "of",
        "verification": "Each ticket number links to its signed record.",
        "time_zone": "Dates are work dates in {time_zone}.",
        "rounding": "Lines are rounded so that they add up to the total.",
        "hourly": "An hourly line is the time that its ticket adds to the truck’s day.",
        "t": "{amount} tons",
        "yd3": "{amount} yd³",
        "hours": "{amount} h",
        "load": "1 load",
        "loads": "{count:,} loads",
        "per_load": "{amount} per load",
        "per_ton": "{amount} per ton",
        "per_hour": "{amount} per hour",
    },
    Locale.ES: {
        "invoice": "Factura",
        "void": "Anulada",
        "voided_on": "Anulada el {date}: {reason}",
        "pay_to": "Pagar a",
        "bill_to": "Facturar a",
        "project": "Proyecto",
        "job_number": "Número de obra",
        "period": "Periodo",
        "issued": "Emitida",
        "total": "Total",
        "ticket": "Boleta",
        "truck": "Camión",
        "description": "Descripción",
        "quantity": "Cantidad",
        "rate": "Tarifa",
        "amount": "Importe",
        "deduction": "Descuento: {reason}",
        "page": "Página",
        "of": "de",
        "verification": "Cada número de boleta enlaza a su registro firmado.",
        "time_zone": "Las fechas son días de trabajo en {time_zone}.",
        "rounding": "Las líneas se redondean para que sumen el total.",
        "hourly": "Una línea por hora es el tiempo que su boleta añade al día del camión.",
        "t": "{amount} ton",
        "yd3": "{amount} yd³",
        "hours": "{amount} h",
        "load": "1 carga",
        "loads": "{count:,} cargas",
        "per_load": "{amount} por carga",
        "per_ton": "{amount} por tonelada",
        "per_hour": "{amount} por hora",
    },
}


class DocumentLine(NamedTuple):
    line: InvoiceLineOut
    verification_url: str | None


def format_billed_quantity(basis: RateBasis, lines: list[InvoiceLineOut], locale: Locale) -> str:
    """Return the loads, tons or hours of `lines`, which share `basis`."""
    text = TEXTS[locale]
    if basis == RateBasis.PER_LOAD:
        return text["load"] if len(lines) == 1 else text["loads"].format(count=len(lines))
    if basis == RateBasis.PER_TON:
        tons = sum((line.qty for line in lines), Decimal(0))
        return text["t"].format(amount=format_quantity(tons, locale))
    hours = convert_to_hours(sum(line.seconds or 0 for line in lines))
    return text["hours"].format(amount=format_quantity(hours, locale))


def describe_line(line: InvoiceLineOut, locale: Locale) -> str:
    text = TEXTS[locale]
    if line.quantity is None or line.unit is None:
        return text["deduction"].format(reason=line.description)
    if line.basis == RateBasis.PER_TON and line.unit == Unit.TONS:
        return line.description
    hauled_quantity = text[line.unit].format(amount=format_quantity(line.quantity, locale))
    return f"{line.description} · {hauled_quantity}"


def render_invoice_html(invoice: InvoiceOut, lines: list[DocumentLine], locale: Locale) -> str:
    text = TEXTS[locale]
    # Dates and amounts repeat over thousands of lines.
    format_date = cache(lambda value: format_calendar_date(value, locale))
    format_cents = cache(lambda cents: format_money(cents, invoice.currency, locale))

    def format_instant(instant: datetime | None) -> str | None:
        return format_date(get_local_date(instant, invoice.time_zone)) if instant else None

    lines_by_price: dict[Price, list[InvoiceLineOut]] = {}
    for line, _ in lines:
        lines_by_price.setdefault(Price(line.basis, line.unit_cents), []).append(line)
    return render_template(
        "invoices/invoice.html",
        locale=locale,
        text=text,
        invoice=invoice,
        period=format_date_range(invoice.period_start, invoice.period_end, locale),
        issued_on=format_instant(invoice.issued_at),
        voided_on=format_instant(invoice.voided_at),
        lines=lines,
        lines_by_price=lines_by_price,
        has_hourly_lines=any(price.basis == RateBasis.PER_HOUR for price in lines_by_price),
        format_date=format_date,
        format_cents=format_cents,
        format_billed_quantity=format_billed_quantity,
        describe_line=describe_line,
    )
