import asyncio
import logging
from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

import socketio
from sqlalchemy import ColumnElement, literal, union_all
from sqlalchemy.ext.asyncio import AsyncEngine

from loadstamp.authorization import select_recipient_session_ids
from loadstamp.models.accounts import AuthSession
from loadstamp.realtime.packets import JsonPacket
from loadstamp.realtime.recipients import RecipientSelect
from loadstamp.realtime.redis_manager import BatchingRedisManager
from loadstamp.schemas import Schema

logger = logging.getLogger(__name__)

Payload = Schema | Sequence[Schema]


def get_room_name(session_id: UUID, project_id: UUID | None = None) -> str:
    return f"{session_id}" if project_id is None else f"{session_id}/{project_id}"


class Publisher:
    """Owns the Socket.IO server. Every event leaves through `emit_to_sessions`."""

    def __init__(self, engine: AsyncEngine, redis_url: str | None) -> None:
        self._engine = engine
        self._emit_tasks: set[asyncio.Task[None]] = set()
        self._redis_manager = BatchingRedisManager(redis_url) if redis_url else None
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            serializer=JsonPacket,
            transports=["websocket"],
            # The handshake carries a bearer token and no cookie, so any origin is safe.
            cors_allowed_origins="*",
            client_manager=self._redis_manager,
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

        With `project_id`, only sockets that joined that project receive it.
        """
        query = select_recipient_session_ids(audience).add_columns(AuthSession.user_id)
        [sessions_by_user] = await self.fetch_recipients(query)
        session_ids = set().union(*sessions_by_user.values())
        self.emit_to_sessions(event, payload, session_ids, project_id)

    async def fetch_recipients(self, *queries: RecipientSelect) -> list[dict[UUID, set[UUID]]]:
        """Return the session ids of each query by key, with an empty set for any other key.

        A failure is logged and not raised, because the change is stored and clients refetch.
        """
        recipients: list[dict[UUID, set[UUID]]] = [defaultdict(set) for _ in queries]
        parts = (query.add_columns(literal(index)) for index, query in enumerate(queries))
        try:
            async with self._engine.connect() as connection:
                for session_id, key, index in await connection.execute(union_all(*parts)):
                    recipients[index][key].add(session_id)
        except Exception as error:
            logger.warning("Selecting recipients failed: %s.", type(error).__name__)
        return recipients

    def emit_to_sessions(
        self, event: str, payload: Payload, session_ids: Collection[UUID], project_id: UUID | None
    ) -> None:
        """Emit `payload` in the background.

        `session_ids` must come from `select_recipient_session_ids`, and must not be cached.
        """
        # Socket.IO treats an empty room list as a broadcast to every socket.
        if not session_ids:
            return
        rooms = [get_room_name(session_id, project_id) for session_id in session_ids]
        task = asyncio.create_task(self._emit_to_rooms(event, payload, rooms))
        self._emit_tasks.add(task)
        task.add_done_callback(self._emit_tasks.discard)

    async def _emit_to_rooms(self, event: str, payload: Payload, rooms: list[str]) -> None:
        try:
            await self.server.emit(event, payload, to=rooms)
        except Exception as error:
            logger.warning("Emitting %s failed: %s.", event, type(error).__name__)

    async def close(self) -> None:
        await asyncio.gather(*self._emit_tasks)
        if self._redis_manager is not None:
            await self._redis_manager.close()
        await self.server.shutdown()
