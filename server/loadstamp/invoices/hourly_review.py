"""Finds the unbilled time of an hourly truck-day that a manager should check. Pure."""

from loadstamp.invoices.pricing import Interval, TruckDay, get_span
from loadstamp.invoices.schemas import HourlyDayOut, IntervalOut, PendingDeductionOut

MAX_UNREPORTED_GAP_S = 60 * 60


def find_gaps(intervals: list[Interval]) -> list[Interval]:
    """Return the long intervals that lie between `intervals`."""
    gaps = []
    first, *others = sorted(intervals)
    covered_until = first.ended_at
    for interval in others:
        gap = Interval(covered_until, interval.started_at)
        if gap.seconds > MAX_UNREPORTED_GAP_S:
            gaps.append(gap)
        covered_until = max(covered_until, interval.ended_at)
    return gaps


def review_hourly_day(day: TruckDay) -> HourlyDayOut:
    billed_spans = [day.billed.span] if day.billed else []
    intervals = [ticket.interval for ticket in day.tickets] + billed_spans
    span = get_span(intervals)
    unbilled_seconds = span.seconds - sum(billed.seconds for billed in billed_spans)
    pending_seconds = sum(deduction.seconds for deduction in day.deductions)

    requested_start_at = min(ticket.requested_start_at for ticket in day.tickets)
    early_until = min(
        requested_start_at, span.ended_at, *(billed.started_at for billed in billed_spans)
    )
    first_ticket = day.tickets[0]
    return HourlyDayOut(
        truck_id=first_ticket.truck_id,
        truck_number=first_ticket.truck_number,
        work_date=first_ticket.work_date,
        started_at=span.started_at,
        ended_at=span.ended_at,
        requested_start_at=requested_start_at,
        unbilled_seconds=unbilled_seconds,
        early_minutes=max(0, Interval(span.started_at, early_until).seconds // 60),
        deductible_minutes=max(0, (unbilled_seconds - pending_seconds) // 60),
        gaps=[IntervalOut.model_validate(gap) for gap in find_gaps(intervals)],
        deductions=[PendingDeductionOut.model_validate(pending) for pending in day.deductions],
    )
