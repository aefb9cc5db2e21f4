import asyncio
import logging
from collections.abc import Collection
from typing import Any
from uuid import UUID

import socketio
from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncEngine

from loadstamp.authorization import select_recipient_session_ids
from loadstamp.schemas import Schema

logger = logging.getLogger(__name__)

EMIT_TIMEOUT_S = 1.0


def get_room_name(session_id: UUID, project_id: UUID | None = None) -> str:
    return f"{session_id}" if project_id is None else f"{session_id}/{project_id}"


class Publisher:
    """Owns the Socket.IO server. Every event leaves through `emit_to_sessions`."""

    def __init__(self, engine: AsyncEngine, redis_url: str | None) -> None:
        self._engine = engine
        self._emit_tasks: set[asyncio.Task[None]] = set()
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            transports=["websocket"],
            # The handshake carries a bearer token and no cookie, so any origin is safe.
            cors_allowed_origins="*",
            client_manager=socketio.AsyncRedisManager(redis_url) if redis_url else None,
        )

    async def publish_event(
        self,
        event: str,
        payload: Schema,
        audience: ColumnElement[bool],
        *,
        project_id: UUID | None = None,
    ) -> None:
        """Emit `event` to the users who match `audience`. Call it after the commit.

        With `project_id`, only sockets that joined that project receive it. A failure is logged
        and not raised, because the change is already stored and clients refetch.
        """
        try:
            async with self._engine.connect() as connection:
                session_ids = await connection.scalars(select_recipient_session_ids(audience))
        except Exception as error:
            logger.warning("Selecting recipients of %s failed: %s.", event, type(error).__name__)
            return
        self.emit_to_sessions(event, payload.model_dump(mode="json"), session_ids.all(), project_id)

    def emit_to_sessions(
        self, event: str, data: Any, session_ids: Collection[UUID], project_id: UUID | None
    ) -> None:
        """Emit the JSON value `data` in the background, so that Redis never delays the caller.

        `session_ids` must come from `select_recipient_session_ids`, and must not be cached.
        """
        # Socket.IO treats an empty room list as a broadcast to every socket.
        if not session_ids:
            return
        rooms = [get_room_name(session_id, project_id) for session_id in session_ids]
        task = asyncio.create_task(self._emit_to_rooms(event, data, rooms))
        self._emit_tasks.add(task)
        task.add_done_callback(self._emit_tasks.discard)

    async def _emit_to_rooms(self, event: str, data: Any, rooms: list[str]) -> None:
        try:
            async with asyncio.timeout(EMIT_TIMEOUT_S):
                await self.server.emit(event, data, to=rooms)
        except Exception as error:
            logger.warning("Emitting %s failed: %s.", event, type(error).__name__)

    async def close(self) -> None:
        await asyncio.gather(*self._emit_tasks)
        await self.server.shutdown()
