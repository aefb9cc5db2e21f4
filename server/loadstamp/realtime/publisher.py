import asyncio
import logging
from typing import Any
from uuid import UUID

import socketio
from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncEngine

from loadstamp.authorization import select_recipient_session_ids
from loadstamp.schemas import Schema

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_S = 1.0


def get_room_name(session_id: UUID, project_id: UUID | None = None) -> str:
    return f"{session_id}" if project_id is None else f"{session_id}/{project_id}"


def serialize_payload(payload: Schema | list[Schema]) -> Any:
    if isinstance(payload, list):
        return [item.model_dump(mode="json") for item in payload]
    return payload.model_dump(mode="json")


class Publisher:
    """Owns the Socket.IO server. Every event leaves through `publish_event`."""

    def __init__(self, engine: AsyncEngine, redis_url: str | None) -> None:
        self._engine = engine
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
        payload: Schema | list[Schema],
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
            rooms = [get_room_name(session_id, project_id) for session_id in session_ids]
            # Socket.IO treats an empty room list as a broadcast to every socket.
            if not rooms:
                return
            async with asyncio.timeout(PUBLISH_TIMEOUT_S):
                await self.server.emit(event, serialize_payload(payload), to=rooms)
        except Exception as error:
            logger.warning("Publishing %s failed with %s.", event, type(error).__name__)

    async def close(self) -> None:
        await self.server.shutdown()
