from sqlalchemy import delete

from loadstamp.clock import get_now
from loadstamp.context import AppContext
from loadstamp.models.notifications import Notification
from loadstamp.notifications.inbox import NOTIFICATION_TTL


async def delete_old_notifications(context: AppContext) -> None:
    expiry = get_now() - NOTIFICATION_TTL
    async with context.open_session() as db:
        await db.execute(delete(Notification).where(Notification.created_at <= expiry))
        await db.commit()
