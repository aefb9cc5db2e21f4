import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncEngine

from loadstamp.realtime.publisher import Publisher
from loadstamp.tracking.queries import fetch_truck_statuses
from loadstamp.tracking.schemas import TruckStatusOut

logger = logging.getLogger(__name__)

POSITIONS_EVENT = "truck:positions"
PUBLISH_INTERVAL_S = 0.25


class PositionPublisher:
    """Emits the trucks that pinged as one list per project, with two queries an interval."""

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
        statuses = await fetch_truck_statuses(self._engine, assignment_ids)
        reviewers, dispatchers = await self._publisher.fetch_watchers(statuses)

        items_by_project: defaultdict[UUID, list[TruckStatusOut]] = defaultdict(list)
        items_by_project_and_fleet: defaultdict[tuple[UUID, UUID], list[TruckStatusOut]] = (
            defaultdict(list)
        )
        for status in statuses:
            items_by_project[status.project_id].append(status)
            items_by_project_and_fleet[status.project_id, status.fleet_company_id].append(status)

        for project_id, items in items_by_project.items():
            session_ids = reviewers[project_id]
            self._publisher.emit_to_sessions(POSITIONS_EVENT, items, session_ids, project_id)
        for (project_id, fleet_company_id), items in items_by_project_and_fleet.items():
            session_ids = dispatchers[fleet_company_id]
            self._publisher.emit_to_sessions(POSITIONS_EVENT, items, session_ids, project_id)
