"""Seeded simulations of honest and padded loads. Run with `-s` to print the figures.

The checks see 1,000 honest loads. The API sees SIMULATED_LOAD_COUNT of them, 50 by default.
"""

import os
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from random import Random
from uuid import uuid4

import pytest

from loadstamp.clock import get_now
from loadstamp.models.accounts import Role
from loadstamp.models.dispatch import Shift
from loadstamp.tickets.checks import compute_flags
from tests.tickets.hauls import DUMP_LAT, LOAD_LAT, create_image, get_body, get_flag_codes
from tests.tickets.simulated_hauls import simulate_haul, simulate_shift
from tests.tickets.test_checks import EVIDENCE, create_ticket

SEED = 2417
LOADS_PER_SHIFT = 10
API_LOAD_COUNT = int(os.environ.get("SIMULATED_LOAD_COUNT", "50"))
PADDED_LOADS_PER_METHOD = API_LOAD_COUNT // 50
MIN_VERIFIED_SHARE = 0.95
NO_FIX = (None,) * 5


def simulate_honest_shifts(started_at, load_count):
    random = Random(SEED)
    shift_count = load_count // LOADS_PER_SHIFT
    return [simulate_shift(random, started_at, LOADS_PER_SHIFT) for _ in range(shift_count)]


def passes_checks(haul):
    """Run the checks on the whole evidence of `haul`, without a server."""
    _, load_lat, load_lng, load_accuracy_m, _ = haul.load_fix or NO_FIX
    _, dump_lat, dump_lng, dump_accuracy_m, _ = haul.dump_fix or NO_FIX
    ticket = create_ticket(
        created_at=haul.dumped_at,
        loaded_at=haul.loaded_at,
        arrived_dump_at=haul.arrived_dump_at,
        dumped_at=haul.dumped_at,
        load_lat=load_lat,
        load_lng=load_lng,
        load_accuracy_m=load_accuracy_m,
        dump_lat=dump_lat,
        dump_lng=dump_lng,
        dump_accuracy_m=dump_accuracy_m,
        load_clock_offset_s=haul.clock_offset_s,
    )
    shifts = [Shift(started_at=haul.arrived_load_at)]
    return not compute_flags(ticket, replace(EVIDENCE, track=haul.pings, shifts=shifts))


def build_fix_fields(stage, fix):
    _, lat, lng, accuracy_m, _ = fix or NO_FIX
    return {f"{stage}Lat": lat, f"{stage}Lng": lng, "accuracyM": accuracy_m}


def build_pings_body(phone, points):
    pings = [
        point._asdict() | {"recordedAt": datetime.fromtimestamp(point.unix_time, UTC).isoformat()}
        for point in points
    ]
    return {"assignmentId": str(phone.assignment.id), "pings": pings}


async def upload_haul(phone, haul):
    ticket = {"id": str(uuid4())}
    load = phone.build_load(
        **ticket,
        **build_fix_fields("load", haul.load_fix),
        arrivedLoadAt=haul.arrived_load_at.isoformat(),
        loadedAt=haul.loaded_at.isoformat(),
        scaleTicketNumber=haul.scale_ticket_number,
    )
    dump = build_fix_fields("dump", haul.dump_fix) | {
        "arrivedDumpAt": haul.arrived_dump_at.isoformat(),
        "dumpedAt": haul.dumped_at.isoformat(),
    }
    middle_index = len(haul.pings) // 2
    requests = {
        "load": ("/tickets", load),
        "dump": (f"/tickets/{ticket['id']}/dump", dump),
        "early_pings": ("/pings", build_pings_body(phone, haul.pings[:middle_index])),
        "late_pings": ("/pings", build_pings_body(phone, haul.pings[middle_index:])),
    }
    for name in haul.upload_order:
        get_body(await phone.post(*requests[name], timedelta(seconds=haul.clock_offset_s)))
    if haul.photo:
        get_body(await phone.post_photo(ticket, haul.photo))
    return ticket


@pytest.fixture
def started_at():
    return get_now() - timedelta(hours=12)


@pytest.fixture
def start_shift(factory, job, create_phone, started_at):
    """Return a function that puts a new driver and truck on shift, and returns their phone."""

    async def start_shift():
        driver = await factory.create_user(job.fleet, Role.DRIVER)
        truck = await factory.create_truck(job.fleet)
        assignment = await factory.create_assignment(job.request, truck, driver, started_at)
        return await create_phone(driver, assignment)

    return start_shift


def test_checks_verify_most_of_a_thousand_honest_loads(started_at):
    hauls = [haul for shift in simulate_honest_shifts(started_at, 1000) for haul in shift]

    verified_count = sum(map(passes_checks, hauls))

    print(f"Simulated, checks alone: {verified_count} of {len(hauls)} honest loads verified")
    assert verified_count >= MIN_VERIFIED_SHARE * len(hauls)


async def test_late_and_repeated_uploads_cost_no_verification(start_shift, manager, started_at):
    expected_count = 0
    for hauls in simulate_honest_shifts(started_at, API_LOAD_COUNT):
        phone = await start_shift()
        for haul in hauls:
            await upload_haul(phone, haul)
            expected_count += passes_checks(haul)

    counts = await manager.get_json("/tickets/counts")

    print(f"Simulated, API: {counts['verified']} of {API_LOAD_COUNT} honest loads verified")
    assert (counts["submitted"], counts["verified"]) == (API_LOAD_COUNT, expected_count)


def stay_on_site(random, original, padded):
    return simulate_haul(random, padded.arrived_load_at, dump_lat=LOAD_LAT)


def stay_on_site_with_forged_dump_fix(random, original, padded):
    haul = stay_on_site(random, original, padded)
    return replace(haul, dump_fix=haul.pings[-1]._replace(lat=DUMP_LAT, accuracy_m=5))


def reuse_photo(random, original, padded):
    return replace(padded, photo=original.photo)


def reuse_scale_ticket(random, original, padded):
    return replace(padded, scale_ticket_number=f"0{original.scale_ticket_number}")


def mock_location(random, original, padded):
    return replace(padded, pings=[ping._replace(mocked=True) for ping in padded.pings])


def change_clock(random, original, padded):
    return replace(padded, clock_offset_s=random.choice([-1, 1]) * random.uniform(300, 7200))


def haul_two_loads_at_once(random, original, padded):
    return replace(original, photo=None, scale_ticket_number=None)


@pytest.mark.parametrize(
    ("pad_load", "expected_code"),
    [
        (stay_on_site, "off_site"),
        (stay_on_site_with_forged_dump_fix, "off_site"),
        (reuse_photo, "duplicate_photo"),
        (reuse_scale_ticket, "duplicate_scale_ticket"),
        (mock_location, "mock_location"),
        (change_clock, "clock_skew"),
        (haul_two_loads_at_once, "overlapping_ticket"),
    ],
)
async def test_padded_load_is_never_verified(
    start_shift, manager, started_at, pad_load, expected_code
):
    random = Random(f"{SEED} {pad_load.__name__}")
    for index in range(PADDED_LOADS_PER_METHOD):
        phone = await start_shift()
        original, second = simulate_shift(random, started_at, 2)
        original.scale_ticket_number = str(1000 + index)
        original.photo = create_image(size=(40, 20 + index))
        await upload_haul(phone, original)

        ticket = await upload_haul(phone, pad_load(random, original, second))

        assert expected_code in get_flag_codes(await manager.get_detail(ticket))
