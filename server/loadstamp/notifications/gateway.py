from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert

from loadstamp.clock import get_now
from loadstamp.context import SessionFactory
from loadstamp.gateways.push import Subject
from loadstamp.models.accounts import User
from loadstamp.models.notifications import DeviceToken, Notification
from loadstamp.notifications.schemas import NotificationOut
from loadstamp.realtime.publisher import Publisher


class StoredPushGateway:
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

    async def send(
        self,
        user_ids: Sequence[UUID],
        title: str,
        body: str,
        *,
        subject: Subject,
        urgent: bool = False,
    ) -> None:
        notification = NotificationOut(
            id=uuid4(),
            title=title,
            body=body,
            urgent=urgent,
            subject_type=subject.type,
            subject_id=subject.id,
            created_at=get_now(),
        )
        values = notification.model_dump(by_alias=False)
        async with self._open_session() as db:
            db.add_all(Notification(user_id=user_id, **values) for user_id in user_ids)
            await db.commit()
        await self._publisher.publish_event("notification:new", notification, User.id.in_(user_ids))
