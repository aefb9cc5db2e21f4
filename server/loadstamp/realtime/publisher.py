import asyncio
import logging
from collections import defaultdict
from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

import socketio
from sqlalchemy import ColumnElement, Executable, Row
from sqlalchemy.ext.asyncio import AsyncEngine

from loadstamp.authorization import select_recipient_session_ids
from loadstamp.realtime.packets import JsonPacket
from loadstamp.realtime.recipients import (
    DriverWork,
    FleetWork,
    RecipientSelect,
    combine_selects,
    select_dispatchers_by_fleet,
    select_reviewers_by_project,
    select_sessions_by_user,
)
from loadstamp.realtime.redis_manager import BatchingRedisManager
from loadstamp.schemas import Schema

logger = logging.getLogger(__name__)

Payload = Schema | Sequence[Schema]
SessionsByKey = dict[UUID, set[UUID]]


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
        rows = await self._fetch_rows(select_recipient_session_ids(audience), {})
        self.emit_to_sessions(event, payload, [session_id for (session_id,) in rows], project_id)

    async def fetch_recipients(
        self, *queries: RecipientSelect, **parameters: Collection[UUID]
    ) -> list[SessionsByKey]:
        """Return the session ids of each query by key, with an empty set for any other key."""
        recipients: list[SessionsByKey] = [defaultdict(set) for _ in queries]
        id_lists = {name: list(ids) for name, ids in parameters.items()}
        for session_id, key, index in await self._fetch_rows(combine_selects(*queries), id_lists):
            recipients[index][key].add(session_id)
        return recipients

    async def fetch_watchers(self, work: Collection[FleetWork]) -> list[SessionsByKey]:
        """Return the reviewers of `work` by project, and its dispatchers by fleet."""
        return await self.fetch_recipients(
            select_reviewers_by_project(),
            select_dispatchers_by_fleet(),
            project_ids={item.project_id for item in work},
            fleet_company_ids={item.fleet_company_id for item in work},
        )

    async def fetch_work_parties(self, work: Collection[DriverWork]) -> list[SessionsByKey]:
        """Return the same as `fetch_watchers`, and the sessions of the drivers by user."""
        return await self.fetch_recipients(
            select_reviewers_by_project(),
            select_dispatchers_by_fleet(),
            select_sessions_by_user(),
            project_ids={item.project_id for item in work},
            fleet_company_ids={item.fleet_company_id for item in work},
            user_ids={item.driver_id for item in work},
        )

    async def _fetch_rows(
        self, query: Executable, parameters: dict[str, list[UUID]]
    ) -> Sequence[Row[*tuple[Any, ...]]]:
        """A failure is logged and not raised, because the change is stored and clients refetch."""
        try:
            async with self._engine.connect() as connection:
                return (await connection.execute(query, parameters)).all()
        except Exception as error:
            logger.warning("Selecting recipients failed: %s.", type(error).__name__)
            return []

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
