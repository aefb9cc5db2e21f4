from datetime import timedelta
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest

from loadstamp.clock import get_now
from loadstamp.models.accounts import Locale, Role
from loadstamp.models.dispatch import AssignmentState, EndReason


@pytest.fixture
def send(job, manager):
    async def send(**values):
        body = {"projectId": str(job.project.id), "text": "Use the north gate", "urgent": False}
        return (await manager.post("/broadcasts", json=body | values)).json()

    return send


@pytest.fixture
def list_broadcasts(sign_in):
    async def list_broadcasts(user):
        return (await (await sign_in(user)).get("/broadcasts")).json()["items"]

    return list_broadcasts


@pytest.fixture
def mark_read(sign_in):
    async def mark_read(user, broadcast):
        client = await sign_in(user)
        await client.post("/broadcasts/read", json={"broadcastIds": [broadcast["id"]]})

    return mark_read


async def test_urgent_broadcast_is_pushed_to_each_driver_in_their_language(
    context, factory, job, other_hauler, send
):
    await factory.update_row(other_hauler.driver, locale=Locale.ES)
    await send(urgent=True)
    assert {push.title: (push.user_ids, push.urgent) for push in context.push.sent_pushes} == {
        "Urgent: Route 9 Widening": ([job.driver.id], True),
        "Urgente: Route 9 Widening": ([other_hauler.driver.id], True),
    }


@pytest.mark.parametrize(
    ("day_offset", "end_reason", "is_recipient"),
    [
        (1, None, True),
        (0, EndReason.DRIVER, True),
        (0, EndReason.REPLACED, False),
        (1, EndReason.CANCELLED, False),
        (-1, None, False),
    ],
)
async def test_recipients_have_a_current_or_upcoming_assignment(
    factory, job, send, list_broadcasts, day_offset, end_reason, is_recipient
):
    driver = await factory.create_user(job.fleet, Role.DRIVER)
    work_date = job.request.date + timedelta(days=day_offset)
    sites = (job.load_site, job.dump_site)
    await factory.create_assignment(
        await factory.create_request(job.project, *sites, [job.fleet], date=work_date),
        job.truck,
        driver,
        state=AssignmentState.ENDED if end_reason else AssignmentState.ASSIGNED,
        end_reason=end_reason,
    )
    await send()
    assert bool(await list_broadcasts(driver)) == is_recipient


async def test_driver_on_last_nights_shift_is_a_recipient(factory, job, send):
    await factory.update_row(job.assignment, date=job.request.date - timedelta(days=1))
    assert (await send())["recipientCount"] == 1


async def test_audience_counts_each_current_driver_once(factory, job, other_hauler, manager):
    await factory.create_assignment(job.request, job.truck, job.driver)
    await factory.update_row(other_hauler.driver, removed_at=get_now())
    reply = await manager.get(f"/projects/{job.project.id}/broadcast-audience")
    assert reply.json() == {"recipientCount": 1}


async def test_retried_send_makes_one_broadcast(context, job, send, list_broadcasts):
    broadcast_id = str(uuid4())
    assert await send(id=broadcast_id) == await send(id=broadcast_id)
    assert (len(await list_broadcasts(job.driver)), len(context.push.sent_pushes)) == (1, 1)


async def test_id_of_another_contractors_broadcast_reveals_nothing(factory, sign_in, send):
    broadcast = await send()
    other_job = await factory.create_job()
    body = {"id": broadcast["id"], "projectId": str(other_job.project.id), "text": "Hello"}
    reply = await (await sign_in(other_job.manager)).post("/broadcasts", json=body)
    assert reply.status_code == 403


async def test_text_is_limited_to_1000_characters(send):
    assert (await send(text="ñ" * 1000))["text"] == "ñ" * 1000
    assert (await send(text="ñ" * 1001))["code"] == "invalid_input"


async def test_failed_push_keeps_the_broadcast(context, job, send, list_broadcasts, monkeypatch):
    monkeypatch.setattr(context.push, "send", AsyncMock(side_effect=ConnectionError))
    broadcast = await send()
    assert [item["id"] for item in await list_broadcasts(job.driver)] == [broadcast["id"]]


async def test_history_shows_who_has_read(job, other_hauler, send, mark_read, list_broadcasts):
    await mark_read(job.driver, await send())
    (broadcast,) = await list_broadcasts(job.manager)
    assert (broadcast["readBy"], broadcast["recipientCount"]) == ([str(job.driver.id)], 2)


async def test_driver_learns_nothing_of_other_recipients(
    job, other_hauler, send, mark_read, list_broadcasts
):
    await mark_read(other_hauler.driver, await send())
    (broadcast,) = await list_broadcasts(job.driver)
    assert (broadcast["readBy"], broadcast["recipientCount"]) == ([], 1)


async def test_recipients_who_have_not_read_come_first(job, other_hauler, manager, send, mark_read):
    broadcast = await send()
    await mark_read(job.driver, broadcast)
    recipients = (await manager.get(f"/broadcasts/{broadcast['id']}/recipients")).json()["items"]
    assert [(row["name"], row["readAt"] is None) for row in recipients] == [
        (other_hauler.driver.name, True),
        (job.driver.name, False),
    ]


async def test_read_by_a_non_recipient_is_ignored(job, send, mark_read, list_broadcasts):
    await mark_read(job.dispatcher, await send())
    assert (await list_broadcasts(job.manager))[0]["readBy"] == []


async def test_new_broadcast_reaches_the_drivers_socket(job, send, connect_socket):
    socket = await connect_socket(job.driver)
    broadcast = await send()
    assert (await socket.wait_for_event("broadcast:new"))["broadcastId"] == broadcast["id"]


async def test_repeated_read_reaches_the_reviewers_socket_once(
    job, send, mark_read, connect_socket
):
    socket = await connect_socket(job.manager, job.project)
    broadcast = await send()
    for _ in range(2):
        await mark_read(job.driver, broadcast)
    await socket.collect_events()
    assert socket.get_payloads("broadcast:read") == [{"projectId": str(job.project.id)}]
