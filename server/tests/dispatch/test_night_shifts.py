"""A request that starts at 20:00 in Chicago, seen at 01:00 on the next date."""

from datetime import UTC, date, datetime, time, timedelta

import pytest
import time_machine

from loadstamp.clock import get_now
from loadstamp.models.accounts import Role

AFTER_MIDNIGHT = datetime(2026, 9, 8, 6, tzinfo=UTC)
WORK_DATE = date(2026, 9, 7)


@pytest.fixture(autouse=True)
def traveller():
    with time_machine.travel(AFTER_MIDNIGHT) as traveller:
        yield traveller


@pytest.fixture
async def night_request(create_request):
    created_at = get_now() - timedelta(days=2)
    return await create_request(date=WORK_DATE, start_time=time(20), created_at=created_at)


@pytest.fixture
async def relief_driver(factory, job):
    return await factory.create_user(job.fleet, Role.DRIVER)


@pytest.fixture
async def successor(factory, job, dispatcher, night_request, relief_driver):
    """The assignment of a driver who replaces the first one, and has not started yet."""
    truck = await factory.create_truck(job.fleet)
    first_driver = await factory.create_user(job.fleet, Role.DRIVER)
    started_at = get_now() - timedelta(hours=5)
    first = await factory.create_assignment(night_request, truck, first_driver, started_at)
    body = {"truckId": str(truck.id), "driverId": str(relief_driver.id)}
    return (await dispatcher.post(f"/assignments/{first.id}/replace", json=body)).json()


async def list_request_ids(client, view):
    page = (await client.get("/truck-requests", params={"view": view})).json()
    return [item["id"] for item in page["items"]]


async def test_unfilled_request_stays_incoming(dispatcher, night_request):
    assert str(night_request.id) in await list_request_ids(dispatcher, "incoming")


async def test_request_is_past_once_its_shift_could_not_still_run(
    dispatcher, night_request, traveller
):
    traveller.shift(timedelta(hours=11, minutes=1))

    assert str(night_request.id) in await list_request_ids(dispatcher, "past")


async def test_request_stays_scheduled_during_a_handover(dispatcher, successor):
    assert successor["requestId"] in await list_request_ids(dispatcher, "scheduled")


async def test_relief_driver_gets_the_assignment_on_its_work_date(
    sign_in, relief_driver, successor
):
    work = (await (await sign_in(relief_driver)).get("/driver/work")).json()

    assert [(item["id"], item["date"]) for item in work["assignments"]] == [
        (successor["id"], "2026-09-07")
    ]


@pytest.mark.usefixtures("successor")
async def test_relief_driver_receives_a_broadcast(context, job, manager, relief_driver):
    await manager.post("/broadcasts", json={"projectId": str(job.project.id), "text": "North gate"})

    assert relief_driver.id in context.push.sent_pushes[-1].user_ids


async def test_relief_driver_hears_of_a_cancellation(context, manager, relief_driver, successor):
    context.push.sent_pushes.clear()

    await manager.post(f"/truck-requests/{successor['requestId']}/cancel")

    assert any(relief_driver.id in push.user_ids for push in context.push.sent_pushes)
