"""Rate limits in process memory, so that they cost no round trip and survive a Redis outage."""

import time
from asyncio import sleep
from collections import Counter
from collections.abc import Hashable

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from loadstamp.errors import RateLimitedError, send_refusal

WINDOW_S = 60


def get_remaining_window_s() -> int:
    return WINDOW_S - int(time.time()) % WINDOW_S


class WindowCounter:
    """Counts the requests of each key in the current window."""

    def __init__(self, limit: int) -> None:
        self._limit = limit
        self._window_index = 0
        self._counts: Counter[Hashable] = Counter()

    def admit_request(self, key: Hashable) -> bool:
        window_index = int(time.time()) // WINDOW_S
        if window_index != self._window_index:
            self._window_index = window_index
            self._counts.clear()
        self._counts[key] += 1
        return self._counts[key] <= self._limit


class RateLimitMiddleware:
    """Answers 429, which a phone's queue retries, and pauses reading from a socket that floods."""

    def __init__(self, app: ASGIApp, session_limit: int, address_limit: int) -> None:
        self.app = app
        self._sessions = WindowCounter(session_limit)
        self._addresses = WindowCounter(address_limit)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            return await self.app(scope, receive, send)
        if not self._admit_connection(scope):
            retry_after_s = get_remaining_window_s()
            error = RateLimitedError("rate_limited", f"Retry in {retry_after_s} s.")
            headers = {"Retry-After": str(retry_after_s)}
            return await send_refusal(error, scope, receive, send, headers)
        is_socket = scope["type"] == "websocket"
        await self.app(scope, self._throttle_socket(receive) if is_socket else receive, send)

    def _admit_connection(self, scope: Scope) -> bool:
        # The token is not verified yet, so the address limit also covers invented tokens.
        address, _port = scope["client"]
        authorization = Headers(scope=scope).get("authorization")
        return self._addresses.admit_request(address) and (
            authorization is None or self._sessions.admit_request(hash(authorization))
        )

    def _throttle_socket(self, receive: Receive) -> Receive:
        # The counter holds its keys until the next window, so the key must not refer to the socket.
        socket_key = object()

        async def receive_within_limit() -> Message:
            message = await receive()
            if not self._sessions.admit_request(socket_key):
                await sleep(get_remaining_window_s())
            return message

        return receive_within_limit
