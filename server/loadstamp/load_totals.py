"""The count and quantities of a set of tickets. Tons and cubic yards are never added."""

from sqlalchemy import func

from loadstamp.models.tickets import Ticket, Unit
from loadstamp.schemas import FixedDecimal, Schema


class LoadTotalsOut(Schema):
    load_count: int
    tons: FixedDecimal
    cubic_yards: FixedDecimal


# Labelled as the fields of LoadTotalsOut.
LOAD_TOTAL_COLUMNS = (
    func.count().label("load_count"),
    func.coalesce(func.sum(Ticket.quantity).filter(Ticket.unit == Unit.TONS), 0).label("tons"),
    func.coalesce(func.sum(Ticket.quantity).filter(Ticket.unit == Unit.CUBIC_YARDS), 0).label(
        "cubic_yards"
    ),
)
