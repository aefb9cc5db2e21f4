"""Generates what a phone records and uploads during seeded, simulated hauls."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from math import cos, pi, radians, sin, sqrt

from loadstamp.tickets.tracks import TrackPoint
from tests.tickets.hauls import DUMP_LAT, LNG, LOAD_LAT, METERS_PER_DEGREE

SITE_RADIUS_M = 150
ROAD_LENGTH_M = 7_000
BAD_FIX_PROBABILITY = 0.01
LOST_PING_PROBABILITY = 0.05
GPS_OUTAGE_PROBABILITY = 0.1
MEAN_GPS_OUTAGE_S = 90
NO_TAP_FIX_PROBABILITY = 0.005
CLOCK_OFFSET_DEVIATION_S = 20
# Each order in which a queue may upload, with its weight. Only the first is an online phone.
UPLOAD_ORDERS = {
    ("load", "early_pings", "late_pings", "dump"): 6,
    ("load", "early_pings", "dump", "late_pings"): 1,
    ("load", "dump", "early_pings", "late_pings"): 2,
    ("load", "dump", "late_pings", "load", "dump", "early_pings"): 1,
}


@dataclass
class SimulatedHaul:
    arrived_load_at: datetime
    loaded_at: datetime
    arrived_dump_at: datetime
    dumped_at: datetime
    load_fix: TrackPoint | None
    dump_fix: TrackPoint | None
    pings: list[TrackPoint]
    clock_offset_s: float
    upload_order: tuple[str, ...]
    scale_ticket_number: str | None = None
    photo: bytes | None = None


def move_position(position, distance_m, bearing):
    lat, lng = position
    degrees = distance_m / METERS_PER_DEGREE
    return lat + degrees * cos(bearing), lng + degrees * sin(bearing) / cos(radians(lat))


def choose_position_in_site(random, site_lat):
    distance_m = SITE_RADIUS_M * sqrt(random.random())
    return move_position((site_lat, LNG), distance_m, random.uniform(0, 2 * pi))


def simulate_fix(random, time, position):
    """The reported accuracy is the radius that holds 68% of the errors, as on Android."""
    is_bad = random.random() < BAD_FIX_PROBABILITY
    accuracy_m = random.uniform(30, 300) if is_bad else random.lognormvariate(2.1, 0.5)
    error_m = accuracy_m / 1.51 * random.weibullvariate(sqrt(2), 2)
    lat, lng = move_position(position, error_m, random.uniform(0, 2 * pi))
    return TrackPoint(time.timestamp(), lat, lng, accuracy_m, mocked=False)


def simulate_tap_fix(random, time, position):
    has_fix = random.random() >= NO_TAP_FIX_PROBABILITY
    return simulate_fix(random, time, position) if has_fix else None


def simulate_pings(random, start, end, origin, destination):
    interval = timedelta(seconds=60 if origin == destination else 15)
    pings = []
    for index in range((end - start) // interval + 1):
        fraction = index * interval / (end - start)
        position = [a + (b - a) * fraction for a, b in zip(origin, destination, strict=True)]
        if random.random() >= LOST_PING_PROBABILITY:
            pings.append(simulate_fix(random, start + index * interval, position))
    return pings


def simulate_haul(random, arrived_load_at, dump_lat=DUMP_LAT):
    loaded_at = arrived_load_at + timedelta(minutes=random.uniform(3, 20))
    arrived_dump_at = loaded_at + timedelta(seconds=ROAD_LENGTH_M / random.uniform(7, 22))
    dumped_at = arrived_dump_at + timedelta(minutes=random.uniform(1, 8))
    origin = choose_position_in_site(random, LOAD_LAT)
    destination = choose_position_in_site(random, dump_lat)
    pings = [
        *simulate_pings(random, arrived_load_at, loaded_at, origin, origin),
        *simulate_pings(random, loaded_at, arrived_dump_at, origin, destination),
        *simulate_pings(random, arrived_dump_at, dumped_at, destination, destination),
    ]
    if random.random() < GPS_OUTAGE_PROBABILITY:
        outage_start = random.choice(pings).unix_time
        outage_end = outage_start + random.expovariate(1 / MEAN_GPS_OUTAGE_S)
        pings = [ping for ping in pings if not outage_start < ping.unix_time < outage_end]
    return SimulatedHaul(
        arrived_load_at,
        loaded_at,
        arrived_dump_at,
        dumped_at,
        load_fix=simulate_tap_fix(random, loaded_at, origin),
        dump_fix=simulate_tap_fix(random, dumped_at, destination),
        pings=pings,
        clock_offset_s=random.gauss(0, CLOCK_OFFSET_DEVIATION_S),
        upload_order=random.choices(list(UPLOAD_ORDERS), list(UPLOAD_ORDERS.values()))[0],
    )


def simulate_shift(random, started_at, load_count):
    hauls = [simulate_haul(random, started_at)]
    while len(hauls) < load_count:
        return_time = timedelta(minutes=random.uniform(6, 15))
        hauls.append(simulate_haul(random, hauls[-1].dumped_at + return_time))
    return hauls
