"""The rules that refuse a ticket's values, whoever enters them."""

from datetime import datetime, timedelta
from decimal import ROUND_DOWN, Decimal
from itertools import pairwise

from loadstamp.clock import get_now
from loadstamp.errors import InvalidInputError
from loadstamp.models.tickets import Ticket, Unit

MAX_CAPACITY_FACTOR = Decimal("1.5")
MAX_CLOCK_SKEW = timedelta(minutes=2)


def compute_max_quantity(capacity_tons: Decimal) -> Decimal:
    return (capacity_tons * MAX_CAPACITY_FACTOR).quantize(Decimal("0.01"), ROUND_DOWN)


def validate_capacity(ticket: Ticket, capacity_tons: Decimal) -> None:
    max_tons = compute_max_quantity(capacity_tons)
    if ticket.unit == Unit.TONS and ticket.quantity > max_tons:
        raise InvalidInputError(
            "over_capacity",
            f"quantity {ticket.quantity} exceeds {MAX_CAPACITY_FACTOR} × capacity {capacity_tons}.",
            {"capacityTons": f"{capacity_tons:.2f}", "maxTons": f"{max_tons:.2f}"},
        )


def validate_time_order(ticket: Ticket) -> None:
    if ticket.dumped_at is not None and ticket.dumped_at <= ticket.loaded_at:
        raise InvalidInputError("dump_before_load", "dumpedAt must be later than loadedAt.")
    times = (ticket.arrived_load_at, ticket.loaded_at, ticket.arrived_dump_at, ticket.ended_at)
    if any(later < earlier for earlier, later in pairwise(filter(None, times))):
        raise InvalidInputError(
            "times_out_of_order",
            "Expected arrivedLoadAt <= loadedAt <= arrivedDumpAt <= dumpedAt or closedAt.",
        )


def validate_not_future(*times: datetime | None) -> None:
    """Refuse a time that an office user typed. A phone's times are stored and flagged instead."""
    latest_time = get_now() + MAX_CLOCK_SKEW
    for time in filter(None, times):
        if time > latest_time:
            raise InvalidInputError("time_in_future", f"{time.isoformat()} is in the future.")
