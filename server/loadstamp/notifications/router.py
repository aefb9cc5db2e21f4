from fastapi import APIRouter

from loadstamp.auth.dependencies import CurrentUser
from loadstamp.dependencies import Context, Database
from loadstamp.models.notifications import Notification
from loadstamp.notifications.inbox import mark_delivered, select_undelivered_notifications
from loadstamp.notifications.schemas import (
    DeviceTokenCreate,
    NotificationAcknowledgement,
    NotificationOut,
)
from loadstamp.pagination import Paging, fetch_page
from loadstamp.schemas import Page

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_undelivered_notifications(
    db: Database, user: CurrentUser, page: Paging
) -> Page[NotificationOut]:
    query = select_undelivered_notifications([user.id])
    rows, next_cursor = await fetch_page(
        db, query, page, (Notification.created_at, Notification.id)
    )
    items = [NotificationOut.model_validate(notification) for (notification,) in rows]
    return Page(items=items, next_cursor=next_cursor)


@router.post("/notifications/acknowledge", status_code=204)
async def acknowledge_notifications(
    db: Database, user: CurrentUser, body: NotificationAcknowledgement
) -> None:
    await mark_delivered(db, user, body.notification_ids)


@router.post("/device-tokens", status_code=204)
async def register_device_token(
    context: Context, db: Database, user: CurrentUser, body: DeviceTokenCreate
) -> None:
    # The gateway opens its own connection, so the request's is released first.
    await db.commit()
    await context.push.register(user.id, body.device_token)
