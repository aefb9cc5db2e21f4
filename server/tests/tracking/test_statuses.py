from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import select

from loadstamp.clock import get_now
from loadstamp.models.accounts import Role
from loadstamp.models.tracking import StatusEvent
from tests.tracking.driving import (
    build_ping,
    get_past_time,
    post_end,
    post_pings,
    post_start,
    post_status,
)


def get_truck_numbers(items):
    return sorted(item["truckNumber"] for item in items)


async def test_truck_is_listed_before_its_first_ping(job, list_statuses):
    [status] = await list_statuses()
    assert (status["driverName"], status["updatedAt"]) == (job.driver.name, None)


async def test_buffered_status_joins_the_history_but_not_the_map(
    factory, job, phone, list_statuses
):
    left_at = get_past_time(minutes=1)
    await post_status(phone, job.assignment, "en_route", left_at, lat=41.81, lng=-88)
    await post_status(phone, job.assignment, "on_site", get_past_time(minutes=5), lat=41.8, lng=-88)
    [status] = await list_statuses()
    assert (status["status"], status["lat"]) == ("en_route", 41.81)
    assert datetime.fromisoformat(status["statusSince"]) == left_at
    history = await factory.list_rows(select(StatusEvent.status).order_by(StatusEvent.at))
    assert history == ["on_site", "en_route"]


async def test_resent_status_event_is_stored_once(factory, job, phone):
    event_id = str(uuid4())
    for _ in range(2):
        response = await post_status(phone, job.assignment, "on_site", id=event_id)
    assert (response.status_code, len(await factory.list_rows(select(StatusEvent)))) == (201, 1)


async def test_future_status_does_not_block_the_next(job, phone, list_statuses):
    await post_status(phone, job.assignment, "on_site", get_now() + timedelta(hours=1))
    await post_status(phone, job.assignment, "loaded")
    assert (await list_statuses())[0]["status"] == "loaded"


async def test_status_without_a_position_keeps_the_marker(job, phone, list_statuses):
    await post_status(phone, job.assignment, "on_site", get_past_time(minutes=1), lat=41.8, lng=-88)
    await post_status(phone, job.assignment, "loaded", lat=0, lng=0)
    [status] = await list_statuses()
    assert (status["status"], status["lat"], status["lng"]) == ("loaded", 41.8, -88)


async def test_status_older_than_a_ping_changes_only_the_status(job, phone, list_statuses):
    await post_pings(phone, job.assignment, build_ping(lat=41.9))
    await post_status(phone, job.assignment, "on_site", get_past_time(minutes=1), lat=41.8, lng=-88)
    [status] = await list_statuses()
    assert (status["status"], status["lat"]) == ("on_site", 41.9)


async def test_late_work_leaves_the_next_drivers_status(
    factory, job, phone, sign_in, connect_socket, list_statuses
):
    next_driver = await factory.create_user(job.fleet, Role.DRIVER)
    next_assignment = await factory.create_assignment(job.request, job.truck, next_driver)
    await post_start(await sign_in(next_driver), next_assignment, get_past_time(hours=1))
    expected_statuses = await list_statuses()
    manager_socket = await connect_socket(job.manager, job.project)

    response = await post_status(phone, job.assignment, "loaded", get_past_time(minutes=80))
    await post_pings(phone, job.assignment, build_ping(get_past_time(minutes=80)))

    assert (response.status_code, await list_statuses()) == (201, expected_statuses)
    assert await manager_socket.collect_events() == []


async def test_ended_shift_leaves_the_map(job, phone, list_statuses):
    await post_end(phone, job.assignment, get_now())
    assert await list_statuses() == []


async def test_dispatcher_sees_only_their_trucks(job, other_hauler, sign_in):
    dispatcher = await sign_in(job.dispatcher)
    for path in (f"/projects/{job.project.id}/truck-statuses", "/truck-statuses"):
        items = (await dispatcher.get(path)).json()["items"]
        assert get_truck_numbers(items) == [job.truck.number]


async def test_superintendent_of_another_project_is_denied(factory, job, sign_in):
    client = await sign_in(await factory.create_user(job.contractor, Role.SUPERINTENDENT))
    assert (await client.get(f"/projects/{job.project.id}/truck-statuses")).status_code == 403


async def test_watcher_receives_a_status_change(job, phone, connect_socket):
    manager_socket = await connect_socket(job.manager, job.project)
    await post_status(phone, job.assignment, "on_site", lat=41.8, lng=-88)
    status = await manager_socket.wait_for_event("truck:status")
    assert (status["truckId"], status["status"]) == (str(job.truck.id), "on_site")


async def test_watchers_receive_positions(job, phone, connect_socket, list_statuses):
    users = (job.manager, job.superintendent, job.dispatcher)
    sockets = [await connect_socket(user, job.project) for user in users]
    await post_pings(phone, job.assignment, build_ping())
    for watcher_socket in sockets:
        assert await watcher_socket.wait_for_event("truck:positions") == await list_statuses()


async def test_other_fleet_and_driver_receive_no_positions(
    job, other_hauler, phone, connect_socket
):
    manager_socket = await connect_socket(job.manager, job.project)
    sockets = [
        await connect_socket(user, job.project)
        for user in (other_hauler.dispatcher, other_hauler.driver)
    ]
    await post_pings(phone, job.assignment, build_ping())
    await manager_socket.wait_for_event("truck:positions")
    assert [await other_fleet_socket.collect_events() for other_fleet_socket in sockets] == [[], []]


async def test_trail_holds_the_last_hour_in_time_order(job, phone, sign_in):
    pings = [build_ping(get_past_time(minutes=minutes), lat=minutes) for minutes in (5, 80, 30)]
    await post_pings(phone, job.assignment, *pings)
    response = await (await sign_in(job.manager)).get(f"/assignments/{job.assignment.id}/trail")
    assert [point["lat"] for point in response.json()["points"]] == [30, 5]


async def test_other_fleet_cannot_read_the_trail(job, other_hauler, sign_in):
    client = await sign_in(other_hauler.dispatcher)
    assert (await client.get(f"/assignments/{job.assignment.id}/trail")).status_code == 403
