"""The durations of each ticket, as SQL. The report and the CSV export share them."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import Any, TypeVar

from sqlalchemy import (
    ColumnElement,
    Double,
    FunctionFilter,
    Label,
    Over,
    Select,
    SQLColumnExpression,
    Subquery,
    case,
    func,
)
from sqlalchemy.sql.functions import Function

from loadstamp.authorization import select_visible_tickets
from loadstamp.models.accounts import User
from loadstamp.models.projects import Project
from loadstamp.models.tickets import Ticket
from loadstamp.tickets.arrivals import KNOWN_DUMP_ARRIVAL, KNOWN_LOAD_ARRIVAL

ValueT = TypeVar("ValueT")
Instant = SQLColumnExpression[datetime] | SQLColumnExpression[datetime | None]


@dataclass(frozen=True)
class ReportScope:
    user: User
    project: Project
    start_date: date
    end_date: date


def get_seconds_between(start: Instant, end: Instant) -> ColumnElement[float]:
    return func.date_part("epoch", end - start, type_=Double)


def apply_truck_day_window(function: Function[ValueT] | FunctionFilter[ValueT]) -> Over[ValueT]:
    return function.over(
        partition_by=(Ticket.work_date, Ticket.truck_id),
        order_by=(Ticket.loaded_at, Ticket.number),
        rows=(None, 0),
    )


def select_scope_tickets(scope: ReportScope) -> Select[Ticket]:
    return select_visible_tickets(scope.user).where(
        Ticket.project_id == scope.project.id,
        Ticket.work_date.between(scope.start_date, scope.end_date),
    )


def build_timed_tickets(scope: ReportScope, *columns: SQLColumnExpression[Any]) -> Subquery:
    """Select `columns` of the scope's tickets with their durations in seconds.

    A ticket without a dump has no durations, but its load still ends the previous cycle.
    """
    is_dumped = Ticket.dumped_at.is_not(None)
    next_arrived_at = apply_truck_day_window(func.lead(KNOWN_LOAD_ARRIVAL))
    next_loaded_at = apply_truck_day_window(func.lead(Ticket.loaded_at))
    first_arrived_at = apply_truck_day_window(func.min(Ticket.arrived_load_at).filter(is_dumped))
    last_dumped_at = apply_truck_day_window(func.max(Ticket.dumped_at))

    def label_duration(
        name: str, start: Instant, end: Instant, condition: ColumnElement[bool] = is_dumped
    ) -> Label[float]:
        return case((condition, get_seconds_between(start, end))).label(name)

    # Overlapping tickets would give a negative return time.
    has_return = next_arrived_at >= Ticket.dumped_at
    return (
        select_scope_tickets(scope)
        .with_only_columns(
            *columns,
            label_duration("wait_s", KNOWN_LOAD_ARRIVAL, Ticket.loaded_at),
            label_duration("haul_s", Ticket.loaded_at, KNOWN_DUMP_ARRIVAL),
            label_duration("dump_s", KNOWN_DUMP_ARRIVAL, Ticket.dumped_at),
            label_duration("return_s", Ticket.dumped_at, next_arrived_at, has_return),
            label_duration("cycle_s", Ticket.loaded_at, next_loaded_at),
            # Set on the last ticket of a truck-day only.
            label_duration("span_s", first_arrived_at, last_dumped_at, next_loaded_at.is_(None)),
        )
        .subquery()
    )
