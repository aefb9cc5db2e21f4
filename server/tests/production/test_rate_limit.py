import weakref
from datetime import UTC, datetime

import pytest
import time_machine
from httpx2 import ASGITransport, AsyncClient
from starlette.responses import Response

from loadstamp.rate_limit import RateLimitMiddleware


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(datetime(2026, 6, 1, 12, 0, 15, tzinfo=UTC), tick=False) as clock:
        yield clock


@pytest.fixture
def send_request():
    app = RateLimitMiddleware(Response(), session_limit=2, address_limit=4)
    client = AsyncClient(transport=ASGITransport(app), base_url="https://loadstamp.example.com")
    return lambda token: client.get("/", headers={"Authorization": f"Bearer {token}"})


async def get_statuses(send_request, tokens):
    return [(await send_request(token)).status_code for token in tokens]


async def test_session_over_its_limit_does_not_block_another(send_request):
    assert await get_statuses(send_request, "aaab") == [200, 200, 429, 200]


async def test_address_limit_covers_invented_tokens(send_request):
    assert await get_statuses(send_request, "abcde") == [200, 200, 200, 200, 429]


async def test_refusal_says_when_to_retry(send_request):
    await get_statuses(send_request, "aa")
    response = await send_request("a")
    assert (response.json()["code"], response.headers["Retry-After"]) == ("rate_limited", "45")


async def test_refused_request_succeeds_in_the_next_window(send_request, clock):
    await get_statuses(send_request, "aaa")
    clock.shift(45)
    assert await get_statuses(send_request, "a") == [200]


async def test_socket_message_over_the_limit_is_delayed_and_not_dropped(monkeypatch):
    events = []

    async def record_delay(delay_s):
        events.append(delay_s)

    async def receive_message():
        return "message"

    async def read_three_messages(scope, receive, send):
        for _ in range(3):
            events.append(await receive())

    monkeypatch.setattr("loadstamp.rate_limit.sleep", record_delay)
    app = RateLimitMiddleware(read_three_messages, session_limit=2, address_limit=4)
    await app(
        {"type": "websocket", "client": ("127.0.0.1", 1), "headers": []}, receive_message, None
    )
    assert events == ["message", "message", 45, "message"]


async def test_closed_socket_is_not_kept_in_memory():
    async def receive_message():
        return "message"

    async def read_message(scope, receive, send):
        await receive()

    app = RateLimitMiddleware(read_message, session_limit=2, address_limit=4)
    scope = {"type": "websocket", "client": ("127.0.0.1", 1), "headers": []}
    await app(scope, receive_message, None)
    reference = weakref.ref(receive_message)
    del receive_message

    assert reference() is None
