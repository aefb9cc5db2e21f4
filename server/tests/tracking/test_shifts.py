import asyncio
from datetime import UTC, date, datetime
from itertools import pairwise
from random import Random

import pytest
import time_machine
from sqlalchemy import select

from loadstamp.models.accounts import Role
from loadstamp.models.dispatch import Assignment, EndReason, Shift
from loadstamp.tracking.jobs import end_expired_shifts
from loadstamp.tracking.shifts import end_assignments
from tests.tracking.driving import post_end, post_start, post_status

WORK_DATE = date(2026, 9, 7)


def get_time(hour, day=7):
    """The project is five hours behind UTC, so its work date runs from 05:00 to 05:00."""
    return datetime(2026, 9, day, hour, tzinfo=UTC)


@pytest.fixture(autouse=True)
def evening_of_work_date():
    with time_machine.travel(get_time(23)):
        yield


@pytest.fixture
def create_driver(factory, job, sign_in):
    """Return a function that creates an unstarted assignment and its driver's client."""

    async def create_driver(truck=None):
        driver = await factory.create_user(job.fleet, Role.DRIVER)
        truck = truck or await factory.create_truck(job.fleet)
        assignment = await factory.create_assignment(job.request, truck, driver, date=WORK_DATE)
        return await sign_in(driver), assignment

    return create_driver


@pytest.fixture
async def truck(factory, job):
    return await factory.create_truck(job.fleet)


@pytest.fixture
async def driver(create_driver, truck):
    return await create_driver(truck)


@pytest.fixture
def describe_work(factory):
    """Return a function that gives an assignment's state and the hours of its shifts."""

    async def describe_work(assignment):
        query = select(Shift).where(Shift.assignment_id == assignment.id).order_by(Shift.started_at)
        hours = [
            (shift.started_at.hour, shift.ended_at and shift.ended_at.hour)
            for shift in await factory.list_rows(query)
        ]
        return (await factory.get_row(Assignment, assignment.id)).state, hours

    return describe_work


@pytest.mark.parametrize(
    ("operations", "expected"),
    [
        ("start 12", ("active", [(12, None)])),
        ("start 12, start 12", ("active", [(12, None)])),
        ("start 12, end 15", ("ended", [(12, 15)])),
        ("start 12, end 15, end 15", ("ended", [(12, 15)])),
        ("start 12, end 15, start 12", ("ended", [(12, 15)])),
        ("end 15, start 12", ("ended", [(12, 15)])),
        ("start 12, end 15, start 17", ("active", [(12, 15), (17, None)])),
        ("start 12, end 15, start 17, end 15", ("active", [(12, 15), (17, None)])),
        ("start 12, start 17, end 15", ("active", [(12, 15), (17, None)])),
        ("start 17, start 12, end 15", ("active", [(12, 15), (17, None)])),
        ("start 12, end 15, end 19, start 17", ("ended", [(12, 15), (17, 19)])),
        ("start 12, end 19, end 15, start 17", ("ended", [(12, 15), (17, 19)])),
    ],
)
async def test_repeated_and_reordered_operations(driver, describe_work, operations, expected):
    for operation in operations.split(", "):
        name, hour = operation.split()
        post_operation = post_start if name == "start" else post_end
        assert (await post_operation(*driver, get_time(int(hour)))).status_code == 200
    assert await describe_work(driver[1]) == expected


async def test_later_start_on_the_truck_ends_the_earlier(
    driver, create_driver, truck, describe_work
):
    await post_start(*driver, get_time(12))
    await post_start(*await create_driver(truck), get_time(15))
    assert await describe_work(driver[1]) == ("ended", [(12, 15)])


async def test_later_start_of_the_driver_ends_the_earlier(
    factory, job, phone, truck, describe_work
):
    second_assignment = await factory.create_assignment(job.request, truck, job.driver)
    await post_start(phone, second_assignment, get_time(23))
    assert await describe_work(job.assignment) == ("ended", [(21, 23)])


async def test_late_start_leaves_the_next_driver_active(
    driver, create_driver, truck, describe_work
):
    next_driver = await create_driver(truck)
    await post_start(*next_driver, get_time(15))
    await post_start(*driver, get_time(12))
    assert await describe_work(driver[1]) == ("ended", [(12, 15)])
    assert await describe_work(next_driver[1]) == ("active", [(15, None)])


async def test_future_start_does_not_block_the_truck(driver, create_driver, truck):
    await post_start(*driver, get_time(12, day=9))
    response = await post_start(*await create_driver(truck), get_time(22))
    assert response.json()["state"] == "active"


async def test_concurrent_starts_leave_the_latest_active(create_driver, truck, describe_work):
    drivers = [await create_driver(truck) for _ in range(3)]
    await asyncio.gather(
        *(post_start(*driver, get_time(12 + index)) for index, driver in enumerate(drivers))
    )
    assert [await describe_work(assignment) for _, assignment in drivers] == [
        ("ended", [(12, 13)]),
        ("ended", [(13, 14)]),
        ("active", [(14, None)]),
    ]


async def test_offline_restart_keeps_the_dispatchers_end(job, sign_in, driver, describe_work):
    await post_start(*driver, get_time(12))
    await post_end(await sign_in(job.dispatcher), driver[1], get_time(19))
    await post_end(*driver, get_time(15))
    await post_start(*driver, get_time(17))
    await post_end(*driver, get_time(22))
    assert await describe_work(driver[1]) == ("ended", [(12, 15), (17, 19)])


async def test_end_before_the_only_start_still_ends_it(driver):
    await post_start(*driver, get_time(12))
    assert (await post_end(*driver, get_time(11))).json()["state"] == "ended"


@pytest.mark.parametrize(("restart_hour", "state"), [(6, "active"), (16, "ended")])
async def test_only_a_night_shift_restarts_on_the_next_date(driver, restart_hour, state):
    await post_start(*driver, get_time(22))
    await post_end(*driver, get_time(23))
    with time_machine.travel(get_time(restart_hour, day=8)):
        response = await post_start(*driver, get_time(restart_hour, day=8))
    assert response.json()["state"] == state


async def replace_assignment(context, assignment):
    async with context.open_session() as db:
        await end_assignments(db, Assignment.id == assignment.id, EndReason.REPLACED)
        await db.commit()


async def test_replaced_assignment_does_not_restart(context, driver, describe_work):
    await post_start(*driver, get_time(12))
    await post_end(*driver, get_time(15))
    await replace_assignment(context, driver[1])
    await post_start(*driver, get_time(17))
    assert await describe_work(driver[1]) == ("ended", [(12, 15)])


async def test_offline_work_before_a_replacement_is_kept(context, driver, describe_work):
    await replace_assignment(context, driver[1])
    await post_start(*driver, get_time(12))
    assert await describe_work(driver[1]) == ("ended", [(12, 23)])


@pytest.mark.parametrize(
    ("start_hour", "expected"), [(6, ("ended", [(6, 22)])), (8, ("active", [(8, None)]))]
)
async def test_shift_times_out_after_sixteen_hours(
    context, driver, describe_work, start_hour, expected
):
    await post_start(*driver, get_time(start_hour))
    await end_expired_shifts(context)
    assert await describe_work(driver[1]) == expected


async def test_late_end_corrects_a_timeout(context, driver):
    await post_start(*driver, get_time(6))
    await end_expired_shifts(context)
    reply = (await post_end(*driver, get_time(17))).json()
    assert (reply["endedAt"], reply["endReason"]) == ("2026-09-07T17:00:00Z", "driver")


async def test_restart_resets_the_status(job, phone, list_statuses):
    await post_status(phone, job.assignment, "on_site", get_time(22))
    await post_end(phone, job.assignment, get_time(22))
    await post_start(phone, job.assignment, get_time(23))
    assert (await list_statuses())[0]["status"] == "en_route"


async def test_driver_cannot_start_anothers_assignment(driver, phone):
    assert (await post_start(phone, driver[1], get_time(12))).status_code == 403


async def test_only_the_fleet_ends_its_shift(job, other_hauler, sign_in):
    for user in (job.manager, other_hauler.dispatcher):
        assert (
            await post_end(await sign_in(user), job.assignment, get_time(23))
        ).status_code == 403


async def test_driver_hears_that_the_dispatcher_ended_the_shift(job, sign_in, connect_socket):
    driver_socket = await connect_socket(job.driver)
    await post_end(await sign_in(job.dispatcher), job.assignment, get_time(23))
    assert (await driver_socket.wait_for_event("assignment:changed"))["state"] == "ended"


@pytest.mark.parametrize("seed", range(5))
async def test_shifts_on_a_truck_never_overlap_in_any_order(
    create_driver, truck, describe_work, seed
):
    random = Random(seed)
    drivers = [await create_driver(truck) for _ in range(2)]
    operations = [
        (random.choice([post_start, post_end]), random.choice(drivers), get_time(hour))
        for hour in range(8, 23)
    ]
    for post_operation, driver, at in random.choices(operations, k=20):
        (await post_operation(*driver, at)).raise_for_status()

    work = [await describe_work(assignment) for _, assignment in drivers]
    intervals = sorted((start, end or 24) for _, hours in work for start, end in hours)
    assert all(earlier[1] <= later[0] for earlier, later in pairwise(intervals))
    for state, hours in work:
        assert (state == "active") == any(end is None for _, end in hours)
