"""Pure checks of a ticket against its GPS evidence."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from itertools import pairwise
from math import ceil

from loadstamp.geometry import compute_distance_m
from loadstamp.models.tickets import Ticket
from loadstamp.tickets.flags import (
    Flag,
    HaulStage,
    MockLocationFlag,
    NoGpsTrackFlag,
    NoLocationFlag,
    OffSiteFlag,
)
from loadstamp.tickets.schemas import TicketGeofence
from loadstamp.tickets.tracks import TrackPoint, filter_usable_points, is_usable_fix

LOCATION_FLAG_CODES = ("off_site", "no_location", "no_gps_track", "mock_location")
# Three stationary ping intervals.
MAX_TRACK_GAP_S = 180
MIN_TRACK_COVERAGE_PERCENT = 70
# A truck can cross a small site between two pings.
TRACK_TOLERANCE_M = 100


@dataclass(frozen=True)
class SiteVisit:
    """Where the phone was when the driver confirmed a load or a dump at `site`."""

    stage: HaulStage
    site: TicketGeofence
    lat: float | None
    lng: float | None
    accuracy_m: float | None


def compute_distance_outside_m(site: TicketGeofence, lat: float, lng: float) -> float:
    return compute_distance_m(site.lat, site.lng, lat, lng) - site.radius_m


def check_location_present(visit: SiteVisit) -> NoLocationFlag | None:
    is_usable = is_usable_fix(visit.lat, visit.lng, visit.accuracy_m)
    return None if is_usable else NoLocationFlag(stage=visit.stage)


def check_point_on_site(visit: SiteVisit) -> OffSiteFlag | None:
    if visit.lat is None or visit.lng is None or check_location_present(visit):
        return None
    distance_m = compute_distance_outside_m(visit.site, visit.lat, visit.lng)
    if distance_m <= (visit.accuracy_m or 0):
        return None
    return OffSiteFlag(
        stage=visit.stage, site_name=visit.site.name, distance_m=ceil(distance_m), source="point"
    )


def check_track_on_site(visit: SiteVisit, track: Sequence[TrackPoint]) -> OffSiteFlag | None:
    distances_m = (compute_distance_outside_m(visit.site, point.lat, point.lng) for point in track)
    distance_m = min(distances_m, default=0)
    if distance_m <= TRACK_TOLERANCE_M:
        return None
    return OffSiteFlag(
        stage=visit.stage, site_name=visit.site.name, distance_m=ceil(distance_m), source="track"
    )


def compute_coverage_percent(track: Sequence[TrackPoint], start: datetime, end: datetime) -> int:
    """Return the share of `start` to `end` that lies in no gap longer than MAX_TRACK_GAP_S."""
    if not track:
        return 0
    start_time, end_time = start.timestamp(), end.timestamp()
    inner_times = [point.unix_time for point in track if start_time < point.unix_time < end_time]
    gaps_s = [later - earlier for earlier, later in pairwise([start_time, *inner_times, end_time])]
    uncovered_s = sum(gap_s for gap_s in gaps_s if gap_s > MAX_TRACK_GAP_S)
    return round(100 * (1 - uncovered_s / (end_time - start_time))) if uncovered_s else 100


def check_track_coverage(ticket: Ticket, track: Sequence[TrackPoint]) -> NoGpsTrackFlag | None:
    if ticket.ended_at is None:
        return None
    coverage_percent = compute_coverage_percent(track, ticket.loaded_at, ticket.ended_at)
    if coverage_percent >= MIN_TRACK_COVERAGE_PERCENT:
        return None
    return NoGpsTrackFlag(coverage_percent=coverage_percent)


def check_mock_location(ticket: Ticket, track: Sequence[TrackPoint]) -> MockLocationFlag | None:
    is_mocked = ticket.is_location_mocked or any(point.mocked for point in track)
    return MockLocationFlag() if is_mocked else None


def compute_location_flags(
    ticket: Ticket,
    load_site: TicketGeofence,
    dump_site: TicketGeofence,
    track: Sequence[TrackPoint],
) -> list[Flag]:
    visits = [
        SiteVisit(
            HaulStage.LOAD, load_site, ticket.load_lat, ticket.load_lng, ticket.load_accuracy_m
        )
    ]
    if ticket.dumped_at is not None:
        visits.append(
            SiteVisit(
                HaulStage.DUMP, dump_site, ticket.dump_lat, ticket.dump_lng, ticket.dump_accuracy_m
            )
        )
    usable_track = filter_usable_points(track)
    coverage_flag = check_track_coverage(ticket, usable_track)
    # An incomplete track cannot show that the truck missed a site.
    complete_track = [] if coverage_flag else usable_track
    flags: list[Flag | None] = [
        check_mock_location(ticket, track),
        *(
            check_point_on_site(visit) or check_track_on_site(visit, complete_track)
            for visit in visits
        ),
        *map(check_location_present, visits),
        coverage_flag,
    ]
    return [flag for flag in flags if flag is not None]
