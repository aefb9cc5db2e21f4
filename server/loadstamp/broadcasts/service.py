from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.authorization import get_visible, is_reviewer_of, select_visible_projects
from loadstamp.broadcasts.queries import select_audience_ids
from loadstamp.broadcasts.schemas import BroadcastCreate, BroadcastEvent, BroadcastReadEvent
from loadstamp.clock import get_now
from loadstamp.context import AppContext
from loadstamp.gateways.push import Subject
from loadstamp.models.accounts import Locale, User
from loadstamp.models.broadcasts import Broadcast, BroadcastRecipient
from loadstamp.models.notifications import SubjectType
from loadstamp.notifications.sending import NotificationText, notify_users

URGENT_TITLES = {Locale.EN: "Urgent: {project}", Locale.ES: "Urgente: {project}"}


async def send_broadcast(
    context: AppContext, db: AsyncSession, sender: User, body: BroadcastCreate
) -> None:
    """Store a broadcast and push it to the project's drivers. A repeated `body.id` does nothing."""
    project = await get_visible(db, select_visible_projects(sender), body.project_id)
    inserted_id = await db.scalar(
        insert(Broadcast)
        .values(**body.model_dump(by_alias=False), sender_id=sender.id)
        .on_conflict_do_nothing()
        .returning(Broadcast.id)
    )
    if inserted_id is None:
        return
    recipient_ids = (await db.scalars(select_audience_ids(project))).all()
    db.add_all(
        BroadcastRecipient(broadcast_id=body.id, user_id=user_id) for user_id in recipient_ids
    )
    await db.commit()

    def compose_text(locale: Locale) -> NotificationText:
        title = URGENT_TITLES[locale].format(project=project.name) if body.urgent else project.name
        return NotificationText(title, body.text)

    is_recipient = User.id.in_(recipient_ids)
    event = BroadcastEvent(broadcast_id=body.id, project_id=project.id)
    publish_event = context.publisher.publish_event
    await publish_event("broadcast:new", event, is_recipient)
    await publish_event("broadcast:new", event, is_reviewer_of(project.id), project_id=project.id)
    subject = Subject(SubjectType.BROADCAST, body.id)
    await notify_users(context, is_recipient, subject, compose_text, urgent=body.urgent)


async def mark_read(
    context: AppContext, db: AsyncSession, user: User, broadcast_ids: Collection[UUID]
) -> None:
    """Record the first read of each broadcast that `user` received, and ignore the other ids."""
    read_ids = await db.scalars(
        update(BroadcastRecipient)
        .where(
            BroadcastRecipient.user_id == user.id,
            BroadcastRecipient.broadcast_id.in_(broadcast_ids),
            BroadcastRecipient.read_at.is_(None),
        )
        .values(read_at=get_now())
        .returning(BroadcastRecipient.broadcast_id)
    )
    project_ids = await db.scalars(
        select(Broadcast.project_id).where(Broadcast.id.in_(read_ids.all())).distinct()
    )
    await db.commit()
    for project_id in project_ids:
        event = BroadcastReadEvent(project_id=project_id)
        await context.publisher.publish_event(
            "broadcast:read", event, is_reviewer_of(project_id), project_id=project_id
        )
