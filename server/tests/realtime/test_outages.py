import asyncio
import socket
from unittest.mock import AsyncMock

import psycopg
import pytest
import socketio

from loadstamp.authorization import is_reviewer_of
from loadstamp.health import Health
from loadstamp.realtime.publisher import Publisher
from tests.sockets import EVENT_TIMEOUT_S, RecordingSocket
from tests.tracking.driving import build_ping, build_upload


@pytest.fixture
def failing_call():
    return AsyncMock(side_effect=psycopg.OperationalError("connection refused"))


async def test_publishing_does_not_wait_for_a_frozen_redis(context, job, sign_in, monkeypatch):
    monkeypatch.setattr("loadstamp.realtime.redis_manager.PUBLISH_TIMEOUT_S", 10 * EVENT_TIMEOUT_S)
    await sign_in(job.manager)
    # The kernel accepts connections to this socket, and nothing ever answers them.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        redis_url = f"redis://127.0.0.1:{listener.getsockname()[1]}"
        publisher = Publisher(context.realtime_engine, redis_url)
        audience = is_reviewer_of(job.project.id)
        publishing = asyncio.create_task(publisher.publish_event("probe", Health(), audience))
        _, pending = await asyncio.wait([publishing], timeout=EVENT_TIMEOUT_S)
    await publisher.close()
    assert not pending


async def test_handshake_refusal_names_a_database_outage(
    job, server_url, create_token, monkeypatch, failing_call
):
    monkeypatch.setattr("loadstamp.realtime.handlers.authenticate_session", failing_call)
    recording_socket = RecordingSocket()
    refusals = []
    recording_socket.client.on("connect_error", refusals.append)
    with pytest.raises(socketio.exceptions.ConnectionError):
        await recording_socket.connect(server_url, await create_token(job.manager))
    assert refusals == [{"message": "database_unavailable"}]


async def test_pings_are_refused_during_a_database_outage_and_stored_after_it(
    job, connect_socket, monkeypatch, failing_call
):
    driver_socket = await connect_socket(job.driver)
    upload = build_upload(job.assignment, build_ping())
    with monkeypatch.context() as outage:
        outage.setattr("psycopg.AsyncCursor.execute", failing_call)
        assert (await driver_socket.call("ping", upload))["status"] == 503
    assert "data" in await driver_socket.call("ping", upload)
