import asyncio
import json
from datetime import timedelta

import pytest
import socketio

from loadstamp.realtime.redis_manager import MAX_MESSAGE_AGE_S, BatchingRedisManager


@pytest.fixture
def channel(monkeypatch):
    """Return the list of texts that stands in for the Redis channel."""
    texts = []

    async def publish(_manager, data):
        texts.append(json.dumps(data))

    async def listen(_manager):
        for text in texts:
            yield text

    monkeypatch.setattr(socketio.AsyncRedisManager, "_publish", publish)
    monkeypatch.setattr(socketio.AsyncRedisManager, "_listen", listen)
    return texts


@pytest.fixture
def redis_manager(channel):
    return socketio.AsyncServer(client_manager=BatchingRedisManager("redis://unused")).manager


async def publish_events(redis_manager, *events):
    await asyncio.gather(*(redis_manager.emit(event, {}, room="room") for event in events))
    await redis_manager.close()


async def receive_events(redis_manager):
    return [message["event"] async for message in redis_manager._listen()]


async def test_concurrent_events_share_one_publish_and_keep_their_order(redis_manager, channel):
    await publish_events(redis_manager, "first", "second", "third")
    assert len(channel) == 1
    assert await receive_events(redis_manager) == ["first", "second", "third"]


async def test_event_that_redis_delivers_late_is_dropped(redis_manager, time_machine):
    time_machine.move_to(0)
    await publish_events(redis_manager, "late")
    time_machine.shift(timedelta(seconds=MAX_MESSAGE_AGE_S + 1))
    await publish_events(redis_manager, "current")
    assert await receive_events(redis_manager) == ["current"]
