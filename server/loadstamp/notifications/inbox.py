from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.clock import get_now
from loadstamp.models.accounts import User
from loadstamp.models.notifications import Notification

# An older notification is no longer delivered. Its subject still shows in the app.
NOTIFICATION_TTL = timedelta(days=3)


def select_undelivered_notifications(user_ids: Collection[UUID]) -> Select[Notification]:
    """Select the unexpired notifications of `user_ids` that no phone has acknowledged."""
    return select(Notification).where(
        Notification.user_id.in_(user_ids),
        Notification.delivered_at.is_(None),
        Notification.created_at > get_now() - NOTIFICATION_TTL,
    )


async def mark_delivered(db: AsyncSession, user: User, notification_ids: Collection[UUID]) -> None:
    await db.execute(
        update(Notification)
        .where(
            Notification.user_id == user.id,
            Notification.id.in_(notification_ids),
            Notification.delivered_at.is_(None),
        )
        .values(delivered_at=get_now())
    )
    await db.commit()
