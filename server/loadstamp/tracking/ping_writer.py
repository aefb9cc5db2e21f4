import asyncio
from collections import defaultdict
from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from loadstamp.auth.sessions import LAST_USED_RESOLUTION
from loadstamp.clock import get_now
from loadstamp.models.dispatch import SHIFT_TIMEOUT
from loadstamp.models.notifications import Notification
from loadstamp.models.tracking import INITIAL_STATUS
from loadstamp.notifications.inbox import select_undelivered_notifications
from loadstamp.notifications.schemas import NotificationOut
from loadstamp.tracking.ping_schemas import PingUpload, PingUploadOut
from loadstamp.tracking.position_publisher import PositionPublisher
from loadstamp.tracking.positions import MAX_CLOCK_LEAD, is_position

STORE_PINGS = text(Path(__file__).with_name("store_pings.sql").read_text())
# A ping that is older than this on arrival may belong to a ticket that was already checked.
LATE_PING_AGE = timedelta(seconds=10)
MAX_NOTIFICATIONS_PER_REPLY = 20
# A commit costs far more than a ping, so the next one waits for this interval or a full batch.
COMMIT_INTERVAL_S = 0.1
FULL_BATCH_SIZE = 32


@dataclass(frozen=True, slots=True)
class StoredUpload:
    reply: PingUploadOut
    needs_ticket_recheck: bool


@dataclass(frozen=True, slots=True)
class PendingUpload:
    session_id: UUID
    upload: PingUpload
    is_authorized: bool
    result: asyncio.Future[StoredUpload | None]


def build_statement_parameters(batch: list[PendingUpload]) -> dict[str, Any]:
    now = get_now()
    late_before = now - LATE_PING_AGE
    uploads = [
        {
            "upload_index": index,
            "session_id": pending.session_id,
            "assignment_id": pending.upload.assignment_id,
            "location_issue": pending.upload.location_issue,
            "is_authorized": pending.is_authorized,
            "is_late": any(ping.recorded_at < late_before for ping in pending.upload.pings),
            "pings": [ping for ping in pending.upload.pings if is_position(ping.lat, ping.lng)],
        }
        for index, pending in enumerate(batch)
    ]
    return {
        "uploads": to_json(uploads).decode(),
        "now": now,
        "earliest_session_use": now - LAST_USED_RESOLUTION,
        "latest_credible_time": now + MAX_CLOCK_LEAD,
        "shift_timeout": SHIFT_TIMEOUT,
        "initial_status": INITIAL_STATUS.value,
    }


async def get_notifications_by_user(
    connection: AsyncConnection, user_ids: set[UUID]
) -> dict[UUID, list[NotificationOut]]:
    notifications_by_user: defaultdict[UUID, list[NotificationOut]] = defaultdict(list)
    if user_ids:
        query = select_undelivered_notifications(user_ids).order_by(Notification.created_at)
        for row in await connection.execute(query):
            notifications = notifications_by_user[row.user_id]
            if len(notifications) < MAX_NOTIFICATIONS_PER_REPLY:
                notifications.append(NotificationOut.model_validate(row))
    return notifications_by_user


class PingWriter:
    """Commits together all the uploads that arrived since the previous commit."""

    def __init__(self, engine: AsyncEngine, position_publisher: PositionPublisher) -> None:
        self._engine = engine
        self._position_publisher = position_publisher
        self._pending_uploads: list[PendingUpload] = []
        self._is_batch_full = asyncio.Event()
        self._task: asyncio.Task[None] | None = None

    async def store_upload(
        self, session_id: UUID, upload: PingUpload, *, is_authorized: bool = False
    ) -> StoredUpload | None:
        """Return once `upload` is committed.

        Returns None, and stores nothing, unless the session belongs to the assignment's driver and
        is either plainly valid (recently used, of a current member) or marked `is_authorized`.
        """
        result: asyncio.Future[StoredUpload | None] = asyncio.Future()
        self._pending_uploads.append(PendingUpload(session_id, upload, is_authorized, result))
        if len(self._pending_uploads) >= FULL_BATCH_SIZE:
            self._is_batch_full.set()
        if self._task is None or self._task.done():
            self._task = asyncio.create_task(self._write_pending_uploads())
        return await result

    async def close(self) -> None:
        if self._task is not None:
            await self._task
        await self._position_publisher.close()

    async def _write_pending_uploads(self) -> None:
        while self._pending_uploads:
            batch, self._pending_uploads = self._pending_uploads, []
            self._is_batch_full.clear()
            next_commit_at = asyncio.get_running_loop().time() + COMMIT_INTERVAL_S
            try:
                stored_by_index = await self._write_batch(batch)
            except Exception as error:
                for pending in batch:
                    if not pending.result.cancelled():
                        pending.result.set_exception(error)
            else:
                for index, pending in enumerate(batch):
                    if not pending.result.cancelled():
                        pending.result.set_result(stored_by_index.get(index))
            with suppress(TimeoutError):
                async with asyncio.timeout_at(next_commit_at):
                    await self._is_batch_full.wait()

    async def _write_batch(self, batch: list[PendingUpload]) -> dict[int, StoredUpload]:
        async with self._engine.connect() as connection:
            rows = (await connection.execute(STORE_PINGS, build_statement_parameters(batch))).all()
            notifications_by_user = await get_notifications_by_user(
                connection, {row.notified_user_id for row in rows} - {None}
            )
        self._position_publisher.schedule_positions(
            batch[row.upload_index].upload.assignment_id for row in rows if row.has_changed
        )
        return {
            row.upload_index: StoredUpload(
                PingUploadOut(
                    assignment_ended=row.has_ended,
                    ended_at=row.ended_at,
                    end_reason=row.end_reason,
                    notifications=notifications_by_user.get(row.notified_user_id, []),
                ),
                row.needs_ticket_recheck,
            )
            for row in rows
        }
