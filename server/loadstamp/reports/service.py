"""Computes a project's report in one query."""

from typing import Any

from sqlalchemy import Integer, Select, case, cast, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.models.accounts import Company
from loadstamp.models.fleets import Truck
from loadstamp.models.tickets import Ticket, Unit
from loadstamp.reports.schemas import (
    FleetFiguresOut,
    HaulFiguresOut,
    HourWaitOut,
    MaterialTotalsOut,
    ReportOut,
    TruckFiguresOut,
)
from loadstamp.reports.timings import ReportScope, build_timed_tickets

SECONDS_PER_HOUR = 3600


def select_figures(scope: ReportScope) -> Select[*tuple[Any, ...]]:
    """Select one row overall, and one per fleet, truck, material and hour.

    No grouped column is ever NULL in a ticket, so the NULL columns identify a row's grouping set.
    """
    is_dumped = Ticket.dumped_at.is_not(None)
    local_arrival = func.timezone(scope.project.time_zone, Ticket.arrived_load_at)
    tickets = build_timed_tickets(
        scope,
        Ticket.fleet_company_id,
        Ticket.truck_id,
        Ticket.material,
        Ticket.dumped_at,
        cast(func.date_part("hour", local_arrival), Integer).label("hour"),
        case((is_dumped & (Ticket.unit == Unit.TONS), Ticket.quantity)).label("tons"),
        case((is_dumped & (Ticket.unit == Unit.CUBIC_YARDS), Ticket.quantity)).label("yards"),
    ).c
    load_count = func.count(tickets.dumped_at)
    ticket_productive_s = tickets.haul_s + tickets.dump_s + tickets.return_s
    productive_s = func.sum(ticket_productive_s)
    cycle_s = func.sum(tickets.cycle_s).filter(ticket_productive_s.is_not(None))
    span_s = func.sum(tickets.span_s)
    figures = (
        select(
            tickets.fleet_company_id,
            tickets.truck_id,
            tickets.material,
            tickets.hour,
            func.count().label("ticket_count"),
            load_count.label("load_count"),
            func.coalesce(func.sum(tickets.tons), 0).label("tons"),
            func.coalesce(func.sum(tickets.yards), 0).label("cubic_yards"),
            func.sum(tickets.wait_s).label("total_wait_seconds"),
            func.avg(tickets.wait_s).label("average_wait_seconds"),
            func.avg(tickets.haul_s).label("average_haul_seconds"),
            func.avg(tickets.dump_s).label("average_dump_seconds"),
            func.avg(tickets.return_s).label("average_return_seconds"),
            func.avg(tickets.cycle_s).label("average_cycle_seconds"),
            (100 * productive_s / func.nullif(cycle_s, 0)).label("efficiency_percent"),
            (load_count * SECONDS_PER_HOUR / func.nullif(span_s, 0)).label("loads_per_truck_hour"),
        )
        .group_by(
            func.grouping_sets(
                tuple_(),
                tuple_(tickets.fleet_company_id),
                tuple_(tickets.fleet_company_id, tickets.truck_id),
                tuple_(tickets.material),
                tuple_(tickets.hour),
            )
        )
        .subquery()
    )
    return (
        select(figures, Company.name.label("fleet_name"), Truck.number.label("truck_number"))
        .outerjoin(Company, Company.id == figures.c.fleet_company_id)
        .outerjoin(Truck, Truck.id == figures.c.truck_id)
        .order_by(figures.c.load_count.desc(), Company.name, Truck.number, figures.c.material)
    )


def merge_spellings(materials: list[MaterialTotalsOut]) -> list[MaterialTotalsOut]:
    """Merge the materials that differ only in case, under the first spelling."""
    totals_by_key: dict[str, MaterialTotalsOut] = {}
    for item in materials:
        totals = totals_by_key.setdefault(item.material.casefold(), item)
        if totals is not item:
            totals.load_count += item.load_count
            totals.tons += item.tons
            totals.cubic_yards += item.cubic_yards
    return sorted(totals_by_key.values(), key=lambda totals: -totals.load_count)


async def build_report(db: AsyncSession, scope: ReportScope) -> ReportOut:
    rows = (await db.execute(select_figures(scope))).all()
    overall = next(
        row for row in rows if (row.fleet_company_id, row.material, row.hour) == (None, None, None)
    )
    rows = [row for row in rows if row.load_count]
    hours = [
        HourWaitOut.model_validate(row)
        for row in rows
        if row.hour is not None and row.total_wait_seconds is not None
    ]
    return ReportOut(
        overall=HaulFiguresOut.model_validate(overall),
        ticket_count=overall.ticket_count,
        fleets=[
            FleetFiguresOut.model_validate(row)
            for row in rows
            if row.fleet_company_id and not row.truck_id
        ],
        trucks=TruckFiguresOut.validate_rows(row for row in rows if row.truck_id),
        materials=merge_spellings(
            [MaterialTotalsOut.model_validate(row) for row in rows if row.material]
        ),
        hours=sorted(hours, key=lambda wait: wait.hour),
    )
