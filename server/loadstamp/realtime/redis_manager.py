import asyncio
import logging
import time
from collections.abc import AsyncIterator
from typing import Any

import socketio

logger = logging.getLogger(__name__)

# Also the most by which the clocks of two hosts may differ.
MAX_MESSAGE_AGE_S = 5
PUBLISH_TIMEOUT_S = 2


class BatchingRedisManager(socketio.AsyncRedisManager):  # type: ignore[misc]
    """Publishes together, on one connection, the messages that arrived during the last publish.

    It drops what a stalled Redis delivers late, because a recipient may have lost access since.
    """

    def __init__(self, redis_url: str) -> None:
        super().__init__(redis_url)
        self._pending_messages: list[dict[str, Any]] = []
        self._task: asyncio.Task[None] | None = None
        self._delivery_tasks: set[asyncio.Task[None]] = set()

    async def close(self) -> None:
        await asyncio.gather(*self._delivery_tasks)
        if self._task is not None:
            await self._task

    async def _handle_emit(self, message: dict[str, Any]) -> None:
        """Deliver in the background: awaiting each message makes a busy process fall behind."""
        task = asyncio.create_task(super()._handle_emit(message))
        self._delivery_tasks.add(task)
        task.add_done_callback(self._delivery_tasks.discard)

    async def _publish(self, data: dict[str, Any]) -> None:
        self._pending_messages.append(data)
        if self._task is None or self._task.done():
            self._task = asyncio.create_task(self._publish_pending_messages())

    async def _publish_pending_messages(self) -> None:
        while self._pending_messages:
            messages, self._pending_messages = self._pending_messages, []
            try:
                async with asyncio.timeout(PUBLISH_TIMEOUT_S):
                    await super()._publish({"sent_at": time.time(), "messages": messages})
            except TimeoutError:
                logger.warning("Publishing %d messages to Redis timed out.", len(messages))

    async def _listen(self) -> AsyncIterator[dict[str, Any]]:
        async for text in super()._listen():
            batch = self.json.loads(text)
            age_s = time.time() - batch["sent_at"]
            if age_s > MAX_MESSAGE_AGE_S:
                logger.warning("Dropped Redis messages that were sent %d s ago.", age_s)
                continue
            for message in batch["messages"]:
                yield message
