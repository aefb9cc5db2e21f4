"""Streams one CSV row per ticket. PostgreSQL formats the cells, which keeps large exports fast."""

import asyncio
import csv
from collections.abc import AsyncIterator, Iterable, Sequence
from io import StringIO
from typing import Any

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, Text, case, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.models.accounts import Company, Locale, User
from loadstamp.models.tickets import Ticket, Unit
from loadstamp.reports.timings import ReportScope, build_timed_tickets
from loadstamp.tickets.texts import TEXTS

CHUNK_ROW_COUNT = 1000
# Without it, spreadsheets read UTF-8 as a legacy encoding.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")


def escape_formula(text: SQLColumnExpression[Any]) -> ColumnElement[str]:
    """Prefix an apostrophe to text that a spreadsheet would evaluate."""
    return case((func.left(text, 1).in_(FORMULA_PREFIXES), func.concat("'", text)), else_=text)


def format_minutes(seconds: ColumnElement[float]) -> ColumnElement[str]:
    return func.to_char(seconds / 60.0, "FM9999999990.0")


def select_rows(scope: ReportScope) -> tuple[list[str], Select[*tuple[Any, ...]]]:
    """Return the header row and the select of the other rows."""
    locale, time_zone = scope.user.locale, scope.project.time_zone
    timed_tickets = build_timed_tickets(scope, *Ticket.__table__.columns)
    # Sorted before its cells are formatted, so that PostgreSQL formats each chunk on demand.
    ticket = (
        select(timed_tickets, Company.name.label("fleet_name"), User.name.label("driver_name"))
        .join_from(timed_tickets, Company, Company.id == timed_tickets.c.fleet_company_id)
        .join(User, User.id == timed_tickets.c.driver_id)
        .order_by(timed_tickets.c.number)
        .subquery()
        .c
    )

    def format_instant(instant: ColumnElement[Any]) -> ColumnElement[str]:
        return func.to_char(func.timezone(time_zone, instant), "YYYY-MM-DD HH24:MI:SS")

    # Each entry is the English header, the Spanish header and the cell.
    columns: list[tuple[str, str, ColumnElement[Any]]] = [
        ("Ticket", "Boleta", ticket.number),
        ("Work date", "Día de trabajo", ticket.work_date),
        ("Fleet", "Flota", escape_formula(ticket.fleet_name)),
        ("Truck", "Camión", escape_formula(ticket.truck_number)),
        ("Driver", "Conductor", escape_formula(ticket.driver_name)),
        ("Material", "Material", escape_formula(ticket.material)),
        ("Tons", "Toneladas", case((ticket.unit == Unit.TONS, ticket.quantity))),
        ("Cubic yards", "Yardas cúbicas", case((ticket.unit == Unit.CUBIC_YARDS, ticket.quantity))),
        ("Scale ticket", "Boleta de báscula", escape_formula(ticket.scale_ticket_number)),
        ("Load site", "Sitio de carga", escape_formula(ticket.load_site_name)),
        ("Dump site", "Sitio de descarga", escape_formula(ticket.dump_site_name)),
        ("Arrived to load", "Llegada a cargar", format_instant(ticket.arrived_load_at)),
        ("Loaded", "Carga", format_instant(ticket.loaded_at)),
        ("Arrived to dump", "Llegada a descargar", format_instant(ticket.arrived_dump_at)),
        ("Dumped", "Descarga", format_instant(ticket.dumped_at)),
        ("Wait (min)", "Espera (min)", format_minutes(ticket.wait_s)),
        ("Haul (min)", "Acarreo (min)", format_minutes(ticket.haul_s)),
        ("Dump (min)", "Descarga (min)", format_minutes(ticket.dump_s)),
        ("Return (min)", "Regreso (min)", format_minutes(ticket.return_s)),
        ("Cycle (min)", "Ciclo (min)", format_minutes(ticket.cycle_s)),
        ("State", "Estado", case(TEXTS[locale]["states"], value=ticket.state)),
        ("Flags", "Avisos", func.jsonb_array_length(ticket.flags)),
    ]
    headers = [english if locale == Locale.EN else spanish for english, spanish, _ in columns]
    return headers, select(*(cast(cell, Text) for _, _, cell in columns)).order_by(ticket.number)


def format_csv_rows(rows: Iterable[Sequence[object]]) -> str:
    output = StringIO()
    csv.writer(output).writerows(rows)
    return output.getvalue()


async def stream_csv(db: AsyncSession, scope: ReportScope) -> AsyncIterator[str]:
    headers, query = select_rows(scope)
    connection = await db.connection()
    result = await connection.stream(query.execution_options(yield_per=CHUNK_ROW_COUNT))
    yield BYTE_ORDER_MARK + format_csv_rows([headers])
    rows = await result.fetchmany()
    while rows:
        # PostgreSQL prepares the next chunk while this one is written.
        rows, text = await asyncio.gather(
            result.fetchmany(), asyncio.to_thread(format_csv_rows, rows)
        )
        yield text
