"""Changes the evidence of a few loads, so that the server's own checks raise each flag."""

from collections.abc import Sequence
from datetime import timedelta
from decimal import Decimal
from itertools import cycle, pairwise

from dev.sample.loads import Load
from dev.sample.photos import draw_load_slip
from loadstamp.models.dispatch import Shift
from loadstamp.models.tickets import NotDumpedReason, Unit

LOADS_PER_ANOMALY = 29


def dump_off_site(load: Load, _previous: Load) -> None:
    load.ticket.dump_lat, load.ticket.dump_lng = load.cycle.route.get_point(0.75)


def remove_load_position(load: Load, _previous: Load) -> None:
    load.ticket.load_lat = load.ticket.load_lng = load.ticket.load_accuracy_m = None


def truncate_track(load: Load, _previous: Load) -> None:
    load.track = [
        point for point in load.track if point.unix_time < load.cycle.departed_at.timestamp()
    ]


def mock_location(load: Load, _previous: Load) -> None:
    load.ticket.is_location_mocked = True


def skew_clock(load: Load, _previous: Load) -> None:
    load.ticket.load_clock_offset_s = load.ticket.dump_clock_offset_s = 540.0


def shorten_haul(load: Load, _previous: Load) -> None:
    load.ticket.loaded_at = load.ticket.created_at = load.cycle.arrived_dump_at - timedelta(
        seconds=45
    )


def reuse_photo(load: Load, previous: Load) -> None:
    load.photo = previous.photo = draw_load_slip(previous.ticket)


def reuse_scale_ticket(load: Load, previous: Load) -> None:
    number = previous.ticket.scale_ticket_number or str(previous.ticket.id.int % 1_000_000)
    load.ticket.scale_ticket_number = previous.ticket.scale_ticket_number = number


def inflate_volume(load: Load, _previous: Load) -> None:
    load.ticket.quantity, load.ticket.unit = Decimal("41.00"), Unit.CUBIC_YARDS


def complete_late(load: Load, _previous: Load) -> None:
    load.ticket.is_completed_late = True


def reject_load(load: Load, _previous: Load) -> None:
    ticket = load.ticket
    ticket.closed_at, ticket.not_dumped_reason = ticket.dumped_at, NotDumpedReason.REJECTED
    ticket.arrived_dump_at = ticket.dumped_at = ticket.dump_received_at = None
    ticket.dump_lat = ticket.dump_lng = ticket.dump_accuracy_m = None


def pause_shift(load: Load, _previous: Load) -> None:
    shift = load.shift
    earlier_shift = Shift(
        assignment_id=shift.assignment_id,
        started_at=shift.started_at,
        ended_at=load.cycle.arrived_load_at,
    )
    load.earlier_shifts.append(earlier_shift)
    shift.started_at = load.cycle.dumped_at


def enter_previous_load_again(load: Load, previous: Load) -> None:
    """Make `load` an office entry that overlaps the driver's own ticket."""
    remove_load_position(load, previous)
    ticket = load.ticket
    ticket.is_office_entry, ticket.scale_ticket_number, load.track = True, None, []
    ticket.dump_lat = ticket.dump_lng = ticket.dump_accuracy_m = None
    ticket.load_clock_offset_s = ticket.dump_clock_offset_s = None
    for name in ("arrived_load_at", "loaded_at", "arrived_dump_at", "dumped_at"):
        setattr(ticket, name, getattr(previous.ticket, name) + timedelta(minutes=1))


ANOMALIES = (
    dump_off_site,
    reuse_photo,
    truncate_track,
    enter_previous_load_again,
    reject_load,
    complete_late,
    reuse_scale_ticket,
    remove_load_position,
    skew_clock,
    pause_shift,
    mock_location,
    shorten_haul,
    inflate_volume,
)


def inject_anomalies(loads: Sequence[Load]) -> set[Load]:
    """Return the loads that may now be flagged. `loads` is ordered by date, truck and time."""
    pairs = [(load, previous) for previous, load in pairwise(loads) if load.shift is previous.shift]
    chosen_pairs = pairs[-LOADS_PER_ANOMALY // 2 :: -LOADS_PER_ANOMALY]
    for pair, inject_anomaly in zip(chosen_pairs, cycle(ANOMALIES)):
        inject_anomaly(*pair)
    return {load for pair in chosen_pairs for load in pair}
