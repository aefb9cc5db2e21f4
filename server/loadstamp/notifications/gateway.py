from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert

from loadstamp.clock import get_now
from loadstamp.context import SessionFactory
from loadstamp.gateways.push import Push, PushGateway
from loadstamp.models.notifications import DeviceToken, Notification
from loadstamp.notifications.schemas import NotificationOut
from loadstamp.realtime.publisher import Publisher
from loadstamp.realtime.recipients import select_sessions_by_user


def build_notification(push: Push) -> NotificationOut:
    return NotificationOut(
        id=uuid4(),
        title=push.title,
        body=push.body,
        urgent=push.urgent,
        subject_type=push.subject.type,
        subject_id=push.subject.id,
        created_at=get_now(),
    )


class StoredPushGateway(PushGateway):
    """Stores each notification and emits it on the socket.

    Until a phone acknowledges it, ping replies and `GET /notifications` carry it too.
    """

    def __init__(self, open_session: SessionFactory, publisher: Publisher) -> None:
        self._open_session = open_session
        self._publisher = publisher

    async def register(self, user_id: UUID, device_token: str) -> None:
        """Store `device_token`. On a shared phone it moves to the user who signed in last."""
        async with self._open_session() as db:
            await db.execute(
                insert(DeviceToken)
                .values(token=device_token, user_id=user_id)
                .on_conflict_do_update(index_elements=["token"], set_={"user_id": user_id})
            )
            await db.commit()

    async def send_batch(self, pushes: Sequence[Push]) -> None:
        deliveries = [(build_notification(push), push.user_ids) for push in pushes]
        async with self._open_session() as db:
            for notification, user_ids in deliveries:
                values = notification.model_dump(by_alias=False)
                db.add_all(Notification(user_id=user_id, **values) for user_id in user_ids)
            await db.commit()

        [sessions_by_user] = await self._publisher.fetch_recipients(
            select_sessions_by_user(),
            user_ids={user_id for push in pushes for user_id in push.user_ids},
        )
        for notification, user_ids in deliveries:
            session_ids = set().union(*(sessions_by_user[user_id] for user_id in user_ids))
            self._publisher.emit_to_sessions("notification:new", notification, session_ids, None)
