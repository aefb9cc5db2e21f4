"""Pure checks of a ticket against its clock, truck, shift and other tickets."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from loadstamp.geometry import compute_distance_m
from loadstamp.models.dispatch import SHIFT_TIMEOUT, Shift
from loadstamp.models.tickets import Ticket, Unit
from loadstamp.tickets.conflicts import Conflict
from loadstamp.tickets.flags import (
    ClockSkewFlag,
    ConflictCode,
    ConflictFlag,
    Flag,
    HaulStage,
    ImplausibleSpeedFlag,
    ImplausibleVolumeFlag,
    LateCompletionFlag,
    NoLocationFlag,
    NotDumpedFlag,
    OfficeEntryFlag,
    OffSiteFlag,
    OutsideShiftFlag,
    PassedCheck,
    flag_list_adapter,
)
from loadstamp.tickets.location_checks import LOCATION_FLAG_CODES, compute_location_flags
from loadstamp.tickets.rules import MAX_CLOCK_SKEW, compute_max_quantity
from loadstamp.tickets.schemas import TicketGeofence
from loadstamp.tickets.tracks import TrackPoint

MAX_SPEED_KPH = 130
KPH_PER_MPS = 3.6


@dataclass(frozen=True)
class Evidence:
    load_site: TicketGeofence
    dump_site: TicketGeofence
    capacity_tons: Decimal
    track: Sequence[TrackPoint]
    shifts: Sequence[Shift]
    conflicts: Sequence[Conflict]


def check_clock(ticket: Ticket) -> ClockSkewFlag | None:
    offsets_s = [ticket.load_clock_offset_s or 0, ticket.dump_clock_offset_s or 0]
    # A time later than its own receipt shows a fast clock, also without a Device-Time header.
    for device_time, received_at in (
        (ticket.loaded_at, ticket.created_at),
        (ticket.dumped_at, ticket.dump_received_at),
    ):
        if device_time and received_at and device_time > received_at:
            offsets_s.append((device_time - received_at).total_seconds())
    offset_s = max(offsets_s, key=abs)
    if abs(offset_s) <= MAX_CLOCK_SKEW.total_seconds():
        return None
    return ClockSkewFlag(offset_seconds=round(offset_s))


def check_speed(
    ticket: Ticket, load_site: TicketGeofence, dump_site: TicketGeofence
) -> ImplausibleSpeedFlag | None:
    """Compare the haul time with the straight line between the two geofences' edges."""
    if ticket.arrived_dump_at is None:
        return None
    center_distance_m = compute_distance_m(
        load_site.lat, load_site.lng, dump_site.lat, dump_site.lng
    )
    distance_m = center_distance_m - load_site.radius_m - dump_site.radius_m
    haul_s = max((ticket.arrived_dump_at - ticket.loaded_at).total_seconds(), 1)
    speed_kph = distance_m / haul_s * KPH_PER_MPS
    if speed_kph <= MAX_SPEED_KPH:
        return None
    return ImplausibleSpeedFlag(
        distance_m=round(distance_m), haul_seconds=round(haul_s), speed_kph=round(speed_kph)
    )


def check_volume(ticket: Ticket, capacity_tons: Decimal) -> ImplausibleVolumeFlag | None:
    max_cubic_yards = compute_max_quantity(capacity_tons)
    if ticket.unit != Unit.CUBIC_YARDS or ticket.quantity <= max_cubic_yards:
        return None
    return ImplausibleVolumeFlag(max_cubic_yards=max_cubic_yards)


def check_shift(ticket: Ticket, shifts: Sequence[Shift]) -> OutsideShiftFlag | None:
    for shift in shifts:
        ended_at = shift.ended_at or shift.started_at + SHIFT_TIMEOUT
        # A dispatcher's end is on another clock than the phone's.
        if shift.started_at - MAX_CLOCK_SKEW <= ticket.loaded_at <= ended_at + MAX_CLOCK_SKEW:
            return None
    return OutsideShiftFlag()


def check_conflicts(ticket: Ticket, conflicts: Sequence[Conflict]) -> list[ConflictFlag]:
    """Raise one flag per code. It names only a ticket that both companies may see."""
    numbers_by_code: dict[ConflictCode, int | None] = {}
    for conflict in conflicts:
        other = conflict.other_ticket
        is_shared = (
            other.project_id == ticket.project_id
            and other.fleet_company_id == ticket.fleet_company_id
        )
        if numbers_by_code.get(conflict.code) is None:
            numbers_by_code[conflict.code] = other.number if is_shared else None
    return [
        ConflictFlag(code=code, other_ticket_number=number)
        for code, number in numbers_by_code.items()
    ]


def check_dumped(ticket: Ticket) -> NotDumpedFlag | None:
    reason = ticket.not_dumped_reason
    return None if reason is None else NotDumpedFlag(reason=reason)


def check_late_completion(ticket: Ticket) -> LateCompletionFlag | None:
    return LateCompletionFlag() if ticket.is_completed_late else None


def compute_device_flags(ticket: Ticket, evidence: Evidence) -> list[Flag | None]:
    if ticket.location_salt is None:
        # The positions are erased, so the earlier findings stand.
        stored_flags = flag_list_adapter.validate_python(ticket.flags)
        location_flags = [flag for flag in stored_flags if flag.code in LOCATION_FLAG_CODES]
    else:
        location_flags = compute_location_flags(
            ticket, evidence.load_site, evidence.dump_site, evidence.track
        )
    return [
        check_dumped(ticket),
        *location_flags,
        check_late_completion(ticket),
        check_clock(ticket),
        check_shift(ticket, evidence.shifts),
    ]


def compute_flags(ticket: Ticket, evidence: Evidence) -> list[Flag]:
    """Return the ticket's flags. A list row shows the first."""
    flags: list[Flag | None] = [
        *check_conflicts(ticket, evidence.conflicts),
        *(
            [OfficeEntryFlag()]
            if ticket.is_office_entry
            else compute_device_flags(ticket, evidence)
        ),
        check_speed(ticket, evidence.load_site, evidence.dump_site),
        check_volume(ticket, evidence.capacity_tons),
    ]
    return [flag for flag in flags if flag is not None]


def list_passed_checks(ticket: Ticket, flags: Sequence[Flag]) -> list[PassedCheck]:
    """Return the checks that had evidence to run on, and raised none of `flags`."""
    codes = {flag.code for flag in flags}
    failed_stages = {flag.stage for flag in flags if isinstance(flag, OffSiteFlag | NoLocationFlag)}
    has_gps = not codes & {"office_entry", "mock_location"}
    is_submitted = ticket.ended_at is not None
    results = {
        PassedCheck.LOADED_ON_SITE: has_gps and HaulStage.LOAD not in failed_stages,
        PassedCheck.DUMPED_ON_SITE: (
            has_gps and ticket.dumped_at is not None and HaulStage.DUMP not in failed_stages
        ),
        PassedCheck.GPS_TRACK: has_gps and is_submitted and "no_gps_track" not in codes,
        PassedCheck.DEVICE_CLOCK: (
            ticket.load_clock_offset_s is not None and "clock_skew" not in codes
        ),
        PassedCheck.NO_DUPLICATES: (
            is_submitted and not any(isinstance(flag, ConflictFlag) for flag in flags)
        ),
    }
    return [check for check, has_passed in results.items() if has_passed]
