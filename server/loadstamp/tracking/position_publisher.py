import asyncio
import logging
from collections import defaultdict
from collections.abc import Collection, Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import Uuid, any_, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine
from sqlalchemy.orm import aliased

from loadstamp.authorization import is_dispatcher_of, is_reviewer_of, select_recipient_session_ids
from loadstamp.models.accounts import User
from loadstamp.models.dispatch import Assignment
from loadstamp.models.projects import Project
from loadstamp.realtime.publisher import Publisher
from loadstamp.tracking.queries import list_truck_statuses, select_truck_statuses

logger = logging.getLogger(__name__)

POSITIONS_EVENT = "truck:positions"
PUBLISH_INTERVAL_S = 0.25


async def group_session_ids(connection: AsyncConnection, query: Any) -> dict[UUID, list[UUID]]:
    """Group the rows `(session_id, key)` of `query` by key."""
    session_ids_by_key: defaultdict[UUID, list[UUID]] = defaultdict(list)
    for session_id, key in await connection.execute(query):
        session_ids_by_key[key].append(session_id)
    return session_ids_by_key


async def get_reviewer_sessions_by_project(
    connection: AsyncConnection, project_ids: Collection[UUID]
) -> dict[UUID, list[UUID]]:
    project = aliased(Project)
    query = (
        select_recipient_session_ids(is_reviewer_of(project.id))
        .join(project, project.company_id == User.company_id)
        .where(project.id.in_(project_ids))
        .add_columns(project.id)
    )
    return await group_session_ids(connection, query)


async def get_dispatcher_sessions_by_fleet(
    connection: AsyncConnection, fleet_company_ids: Collection[UUID]
) -> dict[UUID, list[UUID]]:
    query = select_recipient_session_ids(is_dispatcher_of(fleet_company_ids))
    return await group_session_ids(connection, query.add_columns(User.company_id))


class PositionPublisher:
    """Emits the trucks that pinged as one list per project, with three queries an interval."""

    def __init__(self, engine: AsyncEngine, publisher: Publisher) -> None:
        self._engine = engine
        self._publisher = publisher
        self._pending_assignment_ids: set[UUID] = set()
        self._task: asyncio.Task[None] | None = None

    def schedule_positions(self, assignment_ids: Iterable[UUID]) -> None:
        self._pending_assignment_ids.update(assignment_ids)
        if self._pending_assignment_ids and (self._task is None or self._task.done()):
            self._task = asyncio.create_task(self._publish_pending_positions())

    async def close(self) -> None:
        if self._task is not None:
            await self._task

    async def _publish_pending_positions(self) -> None:
        while self._pending_assignment_ids:
            assignment_ids = list(self._pending_assignment_ids)
            self._pending_assignment_ids.clear()
            try:
                await self._publish_positions(assignment_ids)
            except Exception as error:
                logger.warning("Publishing positions failed: %s.", type(error).__name__)
            await asyncio.sleep(PUBLISH_INTERVAL_S)

    async def _publish_positions(self, assignment_ids: list[UUID]) -> None:
        is_pending = Assignment.id == any_(literal(assignment_ids, ARRAY(Uuid)))
        async with self._engine.connect() as connection:
            statuses = await list_truck_statuses(
                connection, select_truck_statuses().where(is_pending)
            )
            reviewer_sessions = await get_reviewer_sessions_by_project(
                connection, {status.project_id for status in statuses}
            )
            dispatcher_sessions = await get_dispatcher_sessions_by_fleet(
                connection, {status.fleet_company_id for status in statuses}
            )

        items_by_project: defaultdict[UUID, list[Any]] = defaultdict(list)
        items_by_project_and_fleet: defaultdict[tuple[UUID, UUID], list[Any]] = defaultdict(list)
        for status in statuses:
            item = status.model_dump(mode="json")
            items_by_project[status.project_id].append(item)
            items_by_project_and_fleet[status.project_id, status.fleet_company_id].append(item)

        for project_id, items in items_by_project.items():
            session_ids = reviewer_sessions.get(project_id, [])
            self._publisher.emit_to_sessions(POSITIONS_EVENT, items, session_ids, project_id)
        for (project_id, fleet_company_id), items in items_by_project_and_fleet.items():
            session_ids = dispatcher_sessions.get(fleet_company_id, [])
            self._publisher.emit_to_sessions(POSITIONS_EVENT, items, session_ids, project_id)
