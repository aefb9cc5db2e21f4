import asyncio
from datetime import datetime, timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import event, select, update

from loadstamp.clock import get_now
from loadstamp.models.accounts import AuthSession
from loadstamp.models.notifications import Notification, SubjectType
from loadstamp.models.tracking import Ping
from loadstamp.tracking.jobs import delete_old_pings
from loadstamp.tracking.ping_schemas import MAX_PINGS_PER_UPLOAD
from tests.tracking.driving import build_ping, build_upload, get_past_time, post_end, post_pings


@pytest.fixture
def list_stored_lats(factory):
    return lambda: factory.list_rows(select(Ping.lat).order_by(Ping.recorded_at))


async def test_ping_moves_the_marker(job, phone, list_statuses):
    recorded_at = get_now()
    await post_pings(phone, job.assignment, build_ping(recorded_at, lat=41.83))
    [status] = await list_statuses()
    assert (status["lat"], datetime.fromisoformat(status["updatedAt"])) == (41.83, recorded_at)


async def test_socket_ping_is_stored_before_its_acknowledgement(
    job, connect_socket, list_stored_lats
):
    driver_socket = await connect_socket(job.driver)
    reply = await driver_socket.call("ping", build_upload(job.assignment, build_ping(lat=41.83)))
    assert (reply["data"]["assignmentEnded"], await list_stored_lats()) == (False, [41.83])


async def test_resent_ping_is_stored_once(job, phone, list_stored_lats):
    ping = build_ping()
    await post_pings(phone, job.assignment, ping, ping)
    await post_pings(phone, job.assignment, ping)
    assert len(await list_stored_lats()) == 1


async def test_older_ping_is_stored_without_moving_the_marker(
    job, phone, list_statuses, list_stored_lats
):
    await post_pings(phone, job.assignment, build_ping(lat=41.83))
    await post_pings(phone, job.assignment, build_ping(get_past_time(minutes=4), lat=41.81))
    [status] = await list_statuses()
    assert (status["lat"], await list_stored_lats()) == (41.83, [41.81, 41.83])


async def test_future_ping_does_not_move_the_marker(job, phone, list_statuses):
    await post_pings(phone, job.assignment, build_ping(lat=41.83))
    await post_pings(phone, job.assignment, build_ping(get_now() + timedelta(hours=1), lat=45))
    assert (await list_statuses())[0]["lat"] == 41.83


@pytest.mark.parametrize("lead", [timedelta(minutes=1), timedelta(hours=1)])
async def test_future_ping_does_not_block_the_next(job, phone, list_statuses, lead):
    await post_pings(phone, job.assignment, build_ping(get_now() + lead, lat=45))
    await post_pings(phone, job.assignment, build_ping(lat=41.83))
    assert (await list_statuses())[0]["lat"] == 41.83


async def test_fix_at_zero_zero_leaves_the_marker(job, phone, list_statuses, list_stored_lats):
    pings = [build_ping(get_past_time(seconds=5), lat=41.83), build_ping(lat=0, lng=0)]
    await post_pings(phone, job.assignment, *pings)
    [status] = await list_statuses()
    assert (status["lat"], await list_stored_lats()) == (41.83, [41.83])


async def test_stationary_truck_keeps_a_fresh_position(job, phone, list_statuses):
    for minutes in range(12, -1, -1):
        recorded_at = get_past_time(minutes=minutes)
        await post_pings(phone, job.assignment, build_ping(recorded_at))
    assert datetime.fromisoformat((await list_statuses())[0]["updatedAt"]) == recorded_at


async def test_only_pings_inside_the_shift_are_stored(job, phone, list_stored_lats):
    await post_end(phone, job.assignment, get_past_time(minutes=30))
    pings = [build_ping(get_past_time(hours=hours), lat=40 + hours) for hours in (3, 1, 0)]
    await post_pings(phone, job.assignment, *pings)
    assert await list_stored_lats() == [41]


async def test_reply_says_that_the_dispatcher_ended_the_assignment(job, phone, sign_in):
    await post_end(await sign_in(job.dispatcher), job.assignment, get_now())
    reply = (await post_pings(phone, job.assignment, build_ping())).json()
    assert (reply["assignmentEnded"], reply["endReason"]) == (True, "dispatcher")


async def test_phone_without_fixes_reports_why(job, phone, list_statuses):
    await post_pings(phone, job.assignment, build_ping(lat=41.83))
    await post_pings(phone, job.assignment, locationIssue="turned_off")
    [status] = await list_statuses()
    assert (status["locationIssue"], status["lat"]) == ("turned_off", 41.83)


async def test_upload_without_an_issue_clears_it(job, phone, list_statuses):
    await post_pings(phone, job.assignment, locationIssue="denied")
    await post_pings(phone, job.assignment, build_ping())
    assert (await list_statuses())[0]["locationIssue"] is None


@pytest.mark.parametrize(
    ("ping_count", "status_code"), [(MAX_PINGS_PER_UPLOAD, 200), (MAX_PINGS_PER_UPLOAD + 1, 422)]
)
async def test_upload_size_is_limited(job, phone, ping_count, status_code):
    pings = [build_ping(get_past_time(seconds=index)) for index in range(ping_count)]
    assert (await post_pings(phone, job.assignment, *pings)).status_code == status_code


async def test_refused_uploads_do_not_fail_the_others(job, other_hauler, phone, list_stored_lats):
    responses = await asyncio.gather(
        post_pings(phone, other_hauler.assignment, build_ping(lat=10)),
        post_pings(phone, job.assignment, build_ping(lat=91)),
        post_pings(phone, job.assignment, build_ping(lat=41.83)),
    )
    assert [response.status_code for response in responses] == [403, 422, 200]
    assert await list_stored_lats() == [41.83]


async def test_concurrent_uploads_share_a_statement(context, job, phone, list_stored_lats):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    engine = context.realtime_engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement)
    pings = [build_ping(get_past_time(milliseconds=index * 100)) for index in range(40)]
    await asyncio.gather(*(post_pings(phone, job.assignment, ping) for ping in pings))
    event.remove(engine, "before_cursor_execute", record_statement)
    assert len(await list_stored_lats()) == 40
    assert sum("INSERT INTO pings" in statement for statement in statements) < 10


async def test_revoked_session_cannot_ping_on_its_open_socket(context, job, connect_socket):
    driver_socket = await connect_socket(job.driver)
    async with context.engine.begin() as connection:
        await connection.execute(update(AuthSession).values(revoked_at=get_now()))
    reply = await driver_socket.call("ping", build_upload(job.assignment, build_ping()))
    assert reply["status"] == 401


@pytest.mark.parametrize(("days", "status_code"), [(6, 200), (8, 401)])
async def test_removed_driver_uploads_for_seven_days(factory, job, phone, days, status_code):
    await factory.update_row(job.driver, removed_at=get_past_time(days=days))
    assert (await post_pings(phone, job.assignment, build_ping())).status_code == status_code


async def test_ping_keeps_the_session_in_use(factory, job, phone):
    with time_machine.travel(get_now() + timedelta(hours=2)):
        await post_pings(phone, job.assignment, build_ping())
    [last_used_at] = await factory.list_rows(select(AuthSession.last_used_at))
    assert last_used_at > get_now()


async def test_pings_are_kept_for_ninety_days(context, factory, job, list_stored_lats):
    for days in (91, 89):
        values = {"recorded_at": get_past_time(days=days), "lat": days, "lng": 0}
        await factory.insert_row(Ping, assignment_id=job.assignment.id, **values)
    await delete_old_pings(context)
    assert await list_stored_lats() == [89]


async def create_notification(factory, user, **values):
    subject = {"subject_type": SubjectType.BROADCAST, "subject_id": uuid4()}
    defaults = {"user_id": user.id, "title": "Gate 2 is closed", "body": "", "urgent": True}
    await factory.insert_row(Notification, defaults | subject, **values)


async def test_reply_carries_the_drivers_undelivered_notifications(
    factory, job, other_hauler, phone
):
    await create_notification(factory, job.driver, title="Undelivered")
    await create_notification(factory, job.driver, delivered_at=get_now())
    await create_notification(factory, other_hauler.driver)
    reply = (await post_pings(phone, job.assignment, build_ping())).json()
    assert [notification["title"] for notification in reply["notifications"]] == ["Undelivered"]


async def test_removed_driver_reads_no_notification(factory, job, phone):
    await create_notification(factory, job.driver)
    await factory.update_row(job.driver, removed_at=get_now())
    assert (await post_pings(phone, job.assignment, build_ping())).json()["notifications"] == []
