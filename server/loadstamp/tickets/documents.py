"""Renders a ticket as its public verification page and as the HTML of its PDF."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from itertools import pairwise
from zoneinfo import ZoneInfo

import qrcode
from babel.dates import format_time, get_timezone_name
from qrcode.image.svg import SvgPathImage

from loadstamp.formatting import format_calendar_date, format_quantity, get_regional_locale
from loadstamp.models.accounts import Locale
from loadstamp.models.tickets import Ticket
from loadstamp.templating import render_template
from loadstamp.tickets.history import list_field_changes
from loadstamp.tickets.records import RecordLabels, Verification, build_facts
from loadstamp.tickets.schemas import TicketOut
from loadstamp.tickets.texts import TEXTS

EMPTY_VALUE = "–"


@dataclass(frozen=True)
class FactFormatter:
    locale: Locale
    time_zone: str

    def format_instant(self, instant: datetime) -> str:
        local_time = instant.astimezone(ZoneInfo(self.time_zone))
        time_text = format_time(local_time, "short", locale=get_regional_locale(self.locale))
        return f"{format_calendar_date(local_time.date(), self.locale)}, {time_text}"

    def format_value(self, field: str, value: str | None) -> str:
        """Format a fact of a signed record, which is stored as text."""
        if value is None:
            return EMPTY_VALUE
        if field.endswith("At"):
            return self.format_instant(datetime.fromisoformat(value))
        if field == "workDate":
            return format_calendar_date(date.fromisoformat(value), self.locale)
        if field == "quantity":
            return format_quantity(Decimal(value), self.locale)
        if field in ("unit", "notDumpedReason"):
            return TEXTS[self.locale][field][value]
        return value


def build_template_values(
    ticket: Ticket, labels: RecordLabels, verification: Verification, locale: Locale
) -> dict[str, object]:
    records = verification.records
    # The record's labels are the names at the time of the load.
    labels = records[-1].labels if records else labels
    formatter = FactFormatter(locale, labels.time_zone)
    changes = [list_field_changes(older.facts, newer.facts) for older, newer in pairwise(records)]
    return {
        "locale": locale,
        "text": TEXTS[locale],
        "labels": labels,
        "facts": build_facts(ticket),
        "verification": verification,
        "altered_labels": [TEXTS[locale]["fields"][name] for name in verification.altered_fields],
        "revisions": list(zip(records, [[], *changes], strict=False)),
        "signed_at": formatter.format_instant(records[-1].signed_at) if records else "",
        "time_zone_name": get_timezone_name(
            ZoneInfo(labels.time_zone), locale=get_regional_locale(locale)
        ),
        "format_instant": formatter.format_instant,
        "format_value": formatter.format_value,
    }


def render_verification_page(
    ticket: Ticket, labels: RecordLabels, verification: Verification, locale: Locale
) -> str:
    values = build_template_values(ticket, labels, verification, locale)
    return render_template("tickets/verification.html", **values)


def render_not_found_page(locale: Locale) -> str:
    return render_template("tickets/not_found.html", locale=locale, text=TEXTS[locale])


def render_ticket_html(
    ticket: Ticket,
    summary: TicketOut,
    labels: RecordLabels,
    verification: Verification,
    verification_url: str,
    photo: bytes | None,
    locale: Locale,
) -> str:
    qr_code = qrcode.make(verification_url, image_factory=SvgPathImage, border=0).to_string()
    return render_template(
        "tickets/ticket.html",
        **build_template_values(ticket, labels, verification, locale),
        summary=summary,
        verification_url=verification_url,
        qr_code_base64=b64encode(qr_code).decode(),
        photo_base64=b64encode(photo).decode() if photo else None,
    )
