from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.push import RecordingPushGateway
from loadstamp.clock import get_now
from loadstamp.gateways.push import Subject
from loadstamp.models.notifications import DeviceToken, Notification, SubjectType
from loadstamp.notifications.gateway import StoredPushGateway
from loadstamp.notifications.inbox import NOTIFICATION_TTL
from loadstamp.notifications.jobs import delete_old_notifications

SUBJECT = Subject(SubjectType.BROADCAST, uuid4())


@pytest.fixture
def gateway(context):
    return StoredPushGateway(context.open_session, context.publisher)


async def send(gateway, *users, title="Route 9"):
    await gateway.send([user.id for user in users], title, "Gate", subject=SUBJECT, urgent=True)


async def list_undelivered(client):
    return (await client.get("/notifications")).json()["items"]


async def expire_notifications(factory):
    for notification in await factory.list_rows(select(Notification)):
        created_at = get_now() - NOTIFICATION_TTL - timedelta(seconds=1)
        await factory.update_row(notification, created_at=created_at)


async def test_socket_and_launch_deliver_the_same_notification(
    gateway, job, sign_in, connect_socket
):
    socket = await connect_socket(job.driver)
    await send(gateway, job.driver)
    event = await socket.wait_for_event("notification:new")
    assert (event["title"], event["subjectId"], event["urgent"]) == (
        "Route 9",
        str(SUBJECT.id),
        True,
    )
    assert await list_undelivered(await sign_in(job.driver)) == [event]


async def test_other_user_receives_nothing(gateway, job, sign_in, connect_socket):
    socket = await connect_socket(job.dispatcher)
    await send(gateway, job.driver)
    assert await socket.collect_events() == []
    assert await list_undelivered(await sign_in(job.dispatcher)) == []


async def test_acknowledgement_ends_delivery_to_that_user_alone(
    gateway, job, other_hauler, sign_in
):
    await send(gateway, job.driver, other_hauler.driver)
    driver = await sign_in(job.driver)
    (notification,) = await list_undelivered(driver)
    await driver.post("/notifications/acknowledge", json={"notificationIds": [notification["id"]]})
    assert await list_undelivered(driver) == []
    assert await list_undelivered(await sign_in(other_hauler.driver)) == [notification]


async def test_expired_notification_is_not_delivered(factory, gateway, job, sign_in):
    await send(gateway, job.driver)
    await expire_notifications(factory)
    assert await list_undelivered(await sign_in(job.driver)) == []


async def test_job_deletes_only_expired_notifications(context, factory, gateway, job):
    await send(gateway, job.driver, title="Old")
    await expire_notifications(factory)
    await send(gateway, job.driver, title="New")
    await delete_old_notifications(context)
    assert await factory.list_rows(select(Notification.title)) == ["New"]


async def test_token_of_a_shared_phone_moves_to_its_latest_user(factory, gateway, job):
    await gateway.register(job.driver.id, "token")
    await gateway.register(job.dispatcher.id, "token")
    assert await factory.list_rows(select(DeviceToken.user_id)) == [job.dispatcher.id]


async def test_route_registers_the_device_token(context, job, sign_in):
    await (await sign_in(job.driver)).post("/device-tokens", json={"deviceToken": "fcm:APA91b"})
    assert context.push.device_tokens["fcm:APA91b"] == job.driver.id


async def test_dev_gateway_records_and_delivers(gateway, job, sign_in):
    dev_gateway = RecordingPushGateway(gateway)
    await send(dev_gateway, job.driver)
    assert len(dev_gateway.sent_pushes) == 1
    assert len(await list_undelivered(await sign_in(job.driver))) == 1
