"""Each check has a case that raises its flag and a near miss."""

from dataclasses import replace
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from uuid import uuid4

import pytest

from loadstamp.models.dispatch import Shift
from loadstamp.models.tickets import NotDumpedReason, Ticket, Unit
from loadstamp.tickets.checks import Evidence, compute_flags, list_passed_checks
from loadstamp.tickets.schemas import TicketGeofence
from loadstamp.tickets.tracks import TrackPoint
from tests.tickets.hauls import DUMP_LAT, LNG, LOAD_LAT, METERS_PER_DEGREE

LOADED_AT = datetime(2026, 3, 9, 15, tzinfo=UTC)


def get_time(minutes):
    return LOADED_AT + timedelta(minutes=minutes)


def get_lat_outside_dump_site(distance_m):
    return DUMP_LAT - (150 + distance_m) / METERS_PER_DEGREE


def create_track(minutes=range(26), end_lat=DUMP_LAT, accuracy_m=10, mocked=False):
    return [
        TrackPoint(
            get_time(minute).timestamp(),
            LOAD_LAT + (end_lat - LOAD_LAT) * min(minute / 20, 1),
            LNG,
            accuracy_m,
            mocked,
        )
        for minute in minutes
    ]


def create_ticket(**values):
    defaults = {
        "quantity": Decimal(18),
        "unit": Unit.TONS,
        "created_at": LOADED_AT,
        "loaded_at": LOADED_AT,
        "arrived_dump_at": get_time(20),
        "dumped_at": get_time(25),
        "load_lat": LOAD_LAT,
        "load_lng": LNG,
        "dump_lat": DUMP_LAT,
        "dump_lng": LNG,
        "load_clock_offset_s": 0,
        "location_salt": "salt",
    }
    return Ticket(**defaults | values)


EVIDENCE = Evidence(
    load_site=TicketGeofence(id=uuid4(), name="Ridge Quarry", lat=LOAD_LAT, lng=LNG, radius_m=150),
    dump_site=TicketGeofence(id=uuid4(), name="North Fill", lat=DUMP_LAT, lng=LNG, radius_m=150),
    capacity_tons=Decimal(18),
    track=create_track(),
    shifts=[Shift(started_at=get_time(-60))],
    conflicts=[],
)
OFF_SITE = {"code": "off_site", "stage": "dump", "siteName": "North Fill"}
NO_DUMP = {"arrived_dump_at": None, "dumped_at": None, "dump_lat": None, "dump_lng": None}

RAISING_CASES = {
    "point outside the site": (
        {"dump_lat": get_lat_outside_dump_site(419.5)},
        {},
        OFF_SITE | {"distanceM": 420, "source": "point"},
    ),
    "track that misses the site": (
        {},
        {"track": create_track(end_lat=get_lat_outside_dump_site(104.5))},
        OFF_SITE | {"distanceM": 105, "source": "track"},
    ),
    "no fix": ({"load_lat": None, "load_lng": None}, {}, {"code": "no_location", "stage": "load"}),
    "fix at 0,0": ({"dump_lat": 0, "dump_lng": 0}, {}, {"code": "no_location", "stage": "dump"}),
    "coarse fix": ({"load_accuracy_m": 101}, {}, {"code": "no_location", "stage": "load"}),
    "no pings": ({}, {"track": []}, {"code": "no_gps_track", "coveragePercent": 0}),
    "coarse pings": (
        {},
        {"track": create_track(accuracy_m=900)},
        {"code": "no_gps_track", "coveragePercent": 0},
    ),
    "track that ends early": (
        {},
        {"track": create_track(range(18))},
        {"code": "no_gps_track", "coveragePercent": 68},
    ),
    "mocked fix": ({"is_location_mocked": True}, {}, {"code": "mock_location"}),
    "mocked pings": ({}, {"track": create_track(mocked=True)}, {"code": "mock_location"}),
    "slow clock": (
        {"dump_clock_offset_s": -121},
        {},
        {"code": "clock_skew", "offsetSeconds": -121},
    ),
    "load dated after its receipt": (
        {"created_at": get_time(-3)},
        {},
        {"code": "clock_skew", "offsetSeconds": 180},
    ),
    "fast haul": (
        {"arrived_dump_at": get_time(2.4)},
        {},
        {"code": "implausible_speed", "distanceM": 5260, "haulSeconds": 144, "speedKph": 131},
    ),
    "large volume": (
        {"unit": Unit.CUBIC_YARDS, "quantity": Decimal("27.01")},
        {},
        {"code": "implausible_volume", "maxCubicYards": "27.00"},
    ),
    "late completion": ({"is_completed_late": True}, {}, {"code": "late_completion"}),
    "no dump": (
        NO_DUMP | {"closed_at": get_time(25), "not_dumped_reason": NotDumpedReason.BREAKDOWN},
        {},
        {"code": "not_dumped", "reason": "breakdown"},
    ),
    "load after the shift": (
        {},
        {"shifts": [Shift(started_at=get_time(-60), ended_at=get_time(-3))]},
        {"code": "outside_shift"},
    ),
    "load without a shift": ({}, {"shifts": []}, {"code": "outside_shift"}),
    "office entry": (
        {"is_office_entry": True, "load_lat": None},
        {"track": [], "shifts": []},
        {"code": "office_entry"},
    ),
}

NEAR_MISSES = {
    "point at the site's edge": ({"dump_lat": get_lat_outside_dump_site(-1)}, {}),
    "point outside by less than its accuracy": (
        {"dump_lat": get_lat_outside_dump_site(19), "dump_accuracy_m": 20},
        {},
    ),
    "track that passes near the site": (
        {},
        {"track": create_track(end_lat=get_lat_outside_dump_site(95))},
    ),
    "fix at the accuracy limit": ({"load_accuracy_m": 100}, {}),
    "track with a 7-minute gap": ({}, {"track": create_track([*range(6), *range(12, 26)])}),
    "pings 3 minutes apart": ({}, {"track": create_track(range(0, 26, 3))}),
    "unmocked fix": ({"is_location_mocked": False}, {}),
    "clock off by 2 minutes": ({"load_clock_offset_s": 120}, {}),
    "upload a day late": ({"created_at": get_time(24 * 60)}, {}),
    "haul at highway speed": ({"arrived_dump_at": get_time(2.5)}, {}),
    "volume at the limit": ({"unit": Unit.CUBIC_YARDS, "quantity": Decimal(27)}, {}),
    "timely dump that uploads late": ({"dump_received_at": get_time(600)}, {}),
    "open ticket without pings": (NO_DUMP, {"track": []}),
    "shift that ends during the haul": (
        {},
        {"shifts": [Shift(started_at=get_time(-60), ended_at=get_time(1))]},
    ),
    "driver's own entry": ({"is_office_entry": False}, {}),
}


@pytest.mark.parametrize("case", RAISING_CASES)
def test_case_raises_only_its_flag(case):
    ticket_values, evidence_values, expected_flag = RAISING_CASES[case]

    flags = compute_flags(create_ticket(**ticket_values), replace(EVIDENCE, **evidence_values))

    assert [flag.model_dump(mode="json") for flag in flags] == [expected_flag]


@pytest.mark.parametrize("case", NEAR_MISSES)
def test_near_miss_raises_no_flag(case):
    ticket_values, evidence_values = NEAR_MISSES[case]

    assert compute_flags(create_ticket(**ticket_values), replace(EVIDENCE, **evidence_values)) == []


def test_failed_and_unmeasured_checks_are_not_listed_as_passed():
    ticket = create_ticket(dump_lat=LOAD_LAT, load_clock_offset_s=None)

    passed_checks = list_passed_checks(ticket, compute_flags(ticket, EVIDENCE))

    assert passed_checks == ["loaded_on_site", "gps_track", "no_duplicates"]
