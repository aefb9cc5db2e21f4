"""Turns approved tickets into invoice lines. Every function here is pure."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple
from uuid import UUID

from loadstamp.models.fleets import RateBasis
from loadstamp.models.tickets import Unit

SECONDS_PER_HOUR = 3600
SECOND = timedelta(seconds=1)
HUNDREDTH = Decimal("0.01")


class Price(NamedTuple):
    basis: RateBasis
    unit_cents: int


class Interval(NamedTuple):
    started_at: datetime
    ended_at: datetime

    @property
    def seconds(self) -> int:
        return (self.ended_at - self.started_at) // SECOND


class ApprovedTicket(NamedTuple):
    id: UUID
    number: int
    truck_id: UUID
    truck_number: str
    work_date: date
    material: str
    quantity: Decimal
    unit: Unit
    billable_tons: Decimal | None
    started_at: datetime
    ended_at: datetime
    requested_start_at: datetime

    @property
    def interval(self) -> Interval:
        return Interval(self.started_at, self.ended_at)

    @property
    def tons(self) -> Decimal | None:
        return self.quantity if self.unit == Unit.TONS else self.billable_tons


class PendingDeduction(NamedTuple):
    id: UUID
    reason: str
    # The part of the deduction that no live invoice contains.
    seconds: int


class BilledWork(NamedTuple):
    """What the live invoices contain of one truck-day."""

    price: Price
    span: Interval
    amount_cents: int
    deducted_seconds: int


@dataclass
class TruckDay:
    """The approved tickets of one truck on one work date, in line order."""

    tickets: list[ApprovedTicket]
    price: Price
    billed: BilledWork | None = None
    deductions: list[PendingDeduction] = field(default_factory=list)


@dataclass(kw_only=True)
class PricedLine:
    """The values of an `InvoiceLine`."""

    truck_id: UUID
    truck_number: str
    work_date: date
    description: str
    basis: RateBasis
    qty: Decimal
    seconds: int | None = None
    unit_cents: int
    amount_cents: int
    ticket_id: UUID | None = None
    ticket_number: int | None = None
    quantity: Decimal | None = None
    unit: Unit | None = None
    started_at: datetime | None = None
    ended_at: datetime | None = None
    deduction_id: UUID | None = None


class RunningTotal:
    """Makes each line the difference of two rounded totals, so that lines sum to the total."""

    def __init__(self, billed_cents: int = 0) -> None:
        self._rounded_cents = billed_cents

    def advance_to(self, exact_cents: Decimal) -> int:
        """Set the total to `exact_cents`, and return the change of its rounded value."""
        previous_cents = self._rounded_cents
        self._rounded_cents = int(exact_cents.to_integral_value(ROUND_HALF_UP))
        return self._rounded_cents - previous_cents


def round_to_hundredths(value: Decimal) -> Decimal:
    return value.quantize(HUNDREDTH, ROUND_HALF_UP)


def get_span(intervals: Iterable[Interval]) -> Interval:
    starts, ends = zip(*intervals, strict=True)
    return Interval(min(starts), max(ends))


def choose_price(current_price: Price | None, billed: BilledWork | None) -> Price | None:
    """Keep the billed price of a truck-day if it or `current_price` is hourly.

    An hourly amount covers the whole span, so a second price would pay some loads twice.
    """
    if billed is None:
        return current_price
    bases = {billed.price.basis, current_price.basis if current_price else None}
    return billed.price if RateBasis.PER_HOUR in bases else current_price


def create_ticket_line(
    ticket: ApprovedTicket,
    price: Price,
    qty: Decimal,
    amount_cents: int,
    seconds: int | None = None,
) -> PricedLine:
    return PricedLine(
        truck_id=ticket.truck_id,
        truck_number=ticket.truck_number,
        work_date=ticket.work_date,
        description=ticket.material,
        basis=price.basis,
        qty=qty,
        seconds=seconds,
        unit_cents=price.unit_cents,
        amount_cents=amount_cents,
        ticket_id=ticket.id,
        ticket_number=ticket.number,
        quantity=ticket.quantity,
        unit=ticket.unit,
        started_at=ticket.started_at,
        ended_at=ticket.ended_at,
    )


def convert_to_hours(seconds: int) -> Decimal:
    return round_to_hundredths(Decimal(seconds) / SECONDS_PER_HOUR)


def price_hourly_day(day: TruckDay) -> Iterator[PricedLine]:
    """Yield a line for the time that each ticket adds to the span, then one per deduction."""
    span = day.billed.span if day.billed else None
    billed_seconds = day.billed.span.seconds - day.billed.deducted_seconds if day.billed else 0
    total = RunningTotal(day.billed.amount_cents if day.billed else 0)
    payable_seconds = billed_seconds

    def add_seconds(seconds: int) -> int:
        nonlocal payable_seconds
        payable_seconds += seconds
        return total.advance_to(Decimal(payable_seconds * day.price.unit_cents) / SECONDS_PER_HOUR)

    for ticket in day.tickets:
        previous_seconds = span.seconds if span else 0
        span = get_span([span, ticket.interval]) if span else ticket.interval
        seconds = span.seconds - previous_seconds
        hours = convert_to_hours(seconds)
        yield create_ticket_line(ticket, day.price, hours, add_seconds(seconds), seconds)

    first_ticket = day.tickets[0]
    for deduction in day.deductions:
        # A dispute can shorten the span after a deduction. The excess waits for later tickets.
        seconds = -min(deduction.seconds, payable_seconds - billed_seconds)
        if seconds:
            yield PricedLine(
                truck_id=first_ticket.truck_id,
                truck_number=first_ticket.truck_number,
                work_date=first_ticket.work_date,
                description=deduction.reason,
                basis=day.price.basis,
                qty=convert_to_hours(seconds),
                seconds=seconds,
                unit_cents=day.price.unit_cents,
                amount_cents=add_seconds(seconds),
                deduction_id=deduction.id,
            )


def price_truck_days(days: Iterable[TruckDay]) -> list[PricedLine]:
    """Return the lines of one invoice. Under a per-ton price, a ticket without tons has none."""
    lines: list[PricedLine] = []
    total = RunningTotal()
    exact_cents = Decimal(0)
    for day in days:
        if day.price.basis == RateBasis.PER_HOUR:
            lines.extend(price_hourly_day(day))
            continue
        for ticket in day.tickets:
            qty = Decimal(1) if day.price.basis == RateBasis.PER_LOAD else ticket.tons
            if qty is not None:
                exact_cents += qty * day.price.unit_cents
                amount_cents = total.advance_to(exact_cents)
                lines.append(create_ticket_line(ticket, day.price, qty, amount_cents))
    return lines
