"""Reads broadcasts as one user may see them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.authorization import (
    CONTRACTOR_ROLES,
    get_visible,
    is_current_member,
    select_visible_broadcasts,
    select_visible_projects,
)
from loadstamp.broadcasts.schemas import BroadcastOut, BroadcastRecipientOut
from loadstamp.dispatch.fill import is_filling
from loadstamp.dispatch.validity import get_earliest_current_date, is_current_request
from loadstamp.models.accounts import Company, User
from loadstamp.models.broadcasts import Broadcast, BroadcastRecipient
from loadstamp.models.dispatch import Assignment, AssignmentState, TruckRequest
from loadstamp.models.projects import Project
from loadstamp.pagination import PageRequest, fetch_page
from loadstamp.schemas import Page


def select_audience_ids(project: Project) -> Select[UUID]:
    """Select the drivers who are on shift on `project`, or assigned to a current request.

    A driver who ended today's shift is included, because a pause may end with a broadcast.
    """
    is_current = or_(
        Assignment.state == AssignmentState.ACTIVE,
        and_(Assignment.date >= get_earliest_current_date(), is_current_request(), is_filling()),
    )
    driver_ids = (
        select(Assignment.driver_id)
        .join_from(Assignment, TruckRequest)
        .join_from(TruckRequest, Project)
        .where(Assignment.project_id == project.id, is_current)
    )
    return select(User.id).where(User.id.in_(driver_ids), is_current_member())


async def count_audience(db: AsyncSession, user: User, project_id: UUID) -> int:
    project = await get_visible(db, select_visible_projects(user), project_id)
    query = select_audience_ids(project).with_only_columns(func.count(User.id))
    return (await db.execute(query)).scalar_one()


async def describe_broadcasts(
    db: AsyncSession, user: User, broadcast_ids: Sequence[UUID]
) -> list[BroadcastOut]:
    recipients = select(BroadcastRecipient.user_id).where(
        BroadcastRecipient.broadcast_id == Broadcast.id
    )
    if user.role not in CONTRACTOR_ROLES:
        recipients = recipients.where(BroadcastRecipient.user_id == user.id)
    readers = recipients.where(BroadcastRecipient.read_at.is_not(None))
    rows = await db.execute(
        select(
            *Broadcast.__table__.columns,
            Broadcast.created_at.label("sent_at"),
            Project.name.label("project_name"),
            Project.time_zone,
            User.name.label("sender_name"),
            func.array(readers.scalar_subquery()).label("read_by"),
            recipients.with_only_columns(func.count()).label("recipient_count"),
        )
        .join_from(Broadcast, Project)
        .join_from(Broadcast, User)
        .where(Broadcast.id.in_(broadcast_ids))
        .order_by(Broadcast.created_at.desc(), Broadcast.id.desc())
    )
    return BroadcastOut.validate_rows(rows)


async def fetch_broadcast(db: AsyncSession, user: User, broadcast_id: UUID) -> BroadcastOut:
    await get_visible(db, select_visible_broadcasts(user), broadcast_id)
    (broadcast,) = await describe_broadcasts(db, user, [broadcast_id])
    return broadcast


async def fetch_broadcast_page(
    db: AsyncSession, user: User, project_id: UUID | None, page: PageRequest
) -> Page[BroadcastOut]:
    query = select_visible_broadcasts(user).with_only_columns(Broadcast.id)
    if project_id is not None:
        await get_visible(db, select_visible_projects(user), project_id)
        query = query.where(Broadcast.project_id == project_id)
    rows, next_cursor = await fetch_page(db, query, page, (Broadcast.created_at, Broadcast.id))
    items = await describe_broadcasts(db, user, [broadcast_id for (broadcast_id,) in rows])
    return Page(items=items, next_cursor=next_cursor)


async def fetch_recipients(
    db: AsyncSession, user: User, broadcast_id: UUID
) -> list[BroadcastRecipientOut]:
    """Return the recipients by name, with those who have not read the broadcast first."""
    await get_visible(db, select_visible_broadcasts(user), broadcast_id)
    rows = await db.execute(
        select(
            BroadcastRecipient.user_id,
            BroadcastRecipient.read_at,
            User.name,
            Company.name.label("fleet_name"),
        )
        .join_from(BroadcastRecipient, User)
        .join_from(User, Company)
        .where(BroadcastRecipient.broadcast_id == broadcast_id)
        .order_by(BroadcastRecipient.read_at.is_not(None), User.name)
    )
    return BroadcastRecipientOut.validate_rows(rows)
