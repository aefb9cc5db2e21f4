"""What each sample truck does at any time. The seed and the simulator both follow it."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from functools import cache
from itertools import accumulate, count
from random import Random
from uuid import UUID

from dev.sample.catalog import CAPACITY_TONS, Hauler, derive_id
from dev.streets import Point, Route, find_street_path
from loadstamp.models.tickets import Unit
from loadstamp.models.tracking import HaulStatus

EPOCH = datetime(2020, 1, 1, tzinfo=UTC)
# A block has a fixed duration, so that the cycle at any time is found without its predecessors.
CYCLES_PER_BLOCK = 6
MEAN_SPEED_MPS = 6.0
MIN_WAIT_S = 180
MEAN_WAIT_S = 420
TARPING_S = 120
MEAN_DUMP_S = 240
PARKING_OFFSET_DEGREES = 0.0012
TONS_PER_CUBIC_YARD = 1.35
ACCURACY_M = 6.0


@dataclass(frozen=True)
class Cycle:
    """One load, from the arrival at the load site to the next arrival there."""

    hauler: Hauler
    route: Route
    ticket_id: UUID
    quantity: Decimal
    scale_ticket_number: str | None
    arrived_load_at: datetime
    loaded_at: datetime
    departed_at: datetime
    arrived_dump_at: datetime
    dumped_at: datetime
    returned_at: datetime

    def get_position(self, at: datetime) -> Point:
        if at <= self.dumped_at:
            progress = (at - self.departed_at) / (self.arrived_dump_at - self.departed_at)
        else:
            progress = (self.returned_at - at) / (self.returned_at - self.dumped_at)
        return self.route.get_point(progress)

    def list_positions(self, start: datetime, end: datetime) -> list[tuple[datetime, Point]]:
        """Return a position every 30 s from `start`, and one at `end`."""
        offsets_s = range(0, int((end - start).total_seconds()), 30)
        times = [*(start + timedelta(seconds=offset_s) for offset_s in offsets_s), end]
        return [(at, self.get_position(at)) for at in times]

    def list_status_changes(self) -> list[tuple[datetime, HaulStatus]]:
        return [
            (self.arrived_load_at, HaulStatus.ON_SITE),
            (self.loaded_at, HaulStatus.LOADED),
            (self.departed_at, HaulStatus.EN_ROUTE),
            (self.arrived_dump_at, HaulStatus.DUMPING),
            (self.dumped_at, HaulStatus.EN_ROUTE),
        ]


@cache
def plan_route(hauler: Hauler) -> Route:
    """Return the route between the truck's own spots at its two sites."""
    random = Random(hauler.truck_number)
    ends = hauler.crew.load_site.point, hauler.crew.dump_site.point
    load_spot, dump_spot = (
        Point(*(round(value + random.uniform(-1, 1) * PARKING_OFFSET_DEGREES, 6) for value in end))
        for end in ends
    )
    return Route([load_spot, *find_street_path(*ends), dump_spot])


def draw_quantity(hauler: Hauler, random: Random) -> Decimal:
    tons = CAPACITY_TONS[hauler.crew.truck_type] * random.uniform(0.9, 1.01)
    if hauler.crew.unit == Unit.CUBIC_YARDS:
        return Decimal(f"{round(tons / TONS_PER_CUBIC_YARD)}.00")
    return Decimal(f"{tons:.2f}")


def draw_durations_s(mean_s: float, spread: float, random: Random) -> list[float]:
    """Return a duration for each cycle of a block. Their mean is exactly `mean_s`."""
    weights = [random.lognormvariate(0, spread) for _ in range(CYCLES_PER_BLOCK)]
    return [mean_s * CYCLES_PER_BLOCK * weight / sum(weights) for weight in weights]


def plan_block(hauler: Hauler, block_index: int, start: datetime, drive_s: int) -> Iterator[Cycle]:
    random = Random(f"{hauler.truck_number}/{block_index}")
    stage_durations_s = zip(
        [MIN_WAIT_S + wait_s for wait_s in draw_durations_s(MEAN_WAIT_S - MIN_WAIT_S, 0.8, random)],
        [TARPING_S] * CYCLES_PER_BLOCK,
        draw_durations_s(drive_s, 0.1, random),
        draw_durations_s(MEAN_DUMP_S, 0.25, random),
        draw_durations_s(drive_s, 0.1, random),
        strict=True,
    )
    elapsed_s = 0.0
    for cycle_index, durations_s in enumerate(stage_durations_s):
        offsets_s = list(accumulate(durations_s, initial=elapsed_s))
        elapsed_s = offsets_s[-1]
        is_weighed = hauler.crew.unit == Unit.TONS
        yield Cycle(
            hauler,
            plan_route(hauler),
            derive_id("ticket", hauler.truck_number, block_index, cycle_index),
            draw_quantity(hauler, random),
            f"{hauler.truck_number}-{block_index * CYCLES_PER_BLOCK + cycle_index}"
            if is_weighed
            else None,
            *(start + timedelta(seconds=round(offset_s)) for offset_s in offsets_s),
        )


def iterate_cycles(hauler: Hauler, since: datetime) -> Iterator[Cycle]:
    """Yield the cycle that is under way at `since`, and every later one."""
    drive_s = round(plan_route(hauler).length_m / MEAN_SPEED_MPS)
    block_s = CYCLES_PER_BLOCK * (MEAN_WAIT_S + TARPING_S + MEAN_DUMP_S + 2 * drive_s)
    block_duration = timedelta(seconds=block_s)
    origin = EPOCH + timedelta(seconds=Random(hauler.truck_number).randrange(block_s))
    for block_index in count((since - origin) // block_duration):
        cycles = plan_block(hauler, block_index, origin + block_index * block_duration, drive_s)
        yield from (cycle for cycle in cycles if cycle.returned_at > since)


def find_cycle(hauler: Hauler, at: datetime) -> Cycle:
    return next(iterate_cycles(hauler, at))
