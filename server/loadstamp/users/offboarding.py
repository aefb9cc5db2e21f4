"""The two ways in which a user leaves a company: removal, and a deletion request."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.auth.sessions import revoke_sessions
from loadstamp.authorization import get_visible, select_colleagues
from loadstamp.clock import get_now
from loadstamp.context import AppContext
from loadstamp.dispatch.withdrawal import announce_withdrawal, withdraw_assignments
from loadstamp.errors import ConflictError, ForbiddenError
from loadstamp.models.accounts import AuthSession, Role, User
from loadstamp.models.dispatch import Assignment
from loadstamp.models.notifications import DeviceToken
from loadstamp.models.projects import ProjectMember
from loadstamp.users.service import lock_company

ADMINISTRATOR_ROLES = (Role.MANAGER, Role.DISPATCHER)


async def detach_user(db: AsyncSession, user_id: UUID) -> list[Assignment]:
    """Take the user off projects, pushes and assignments. Returns the cancelled assignments."""
    await db.execute(delete(ProjectMember).where(ProjectMember.user_id == user_id))
    await db.execute(delete(DeviceToken).where(DeviceToken.user_id == user_id))
    return await withdraw_assignments(db, Assignment.driver_id == user_id, include_active=True)


async def remove_member(context: AppContext, db: AsyncSession, actor: User, user_id: UUID) -> None:
    """The member's sessions are not revoked, because they may still upload queued work."""
    await lock_company(db, actor.company_id)
    company_users = select(User).where(User.company_id == actor.company_id)
    member = await get_visible(db, company_users, user_id, lock=True)
    if member.removed_at is not None:
        return
    other_administrators = select_colleagues(actor).where(
        User.role.in_(ADMINISTRATOR_ROLES), User.id != member.id
    )
    if not await db.scalar(select(other_administrators.exists())):
        raise ConflictError("last_administrator", f"User {user_id} is the last {member.role}.")
    member.removed_at = get_now()
    assignments = await detach_user(db, member.id)
    await db.commit()
    await announce_withdrawal(context, assignments)


async def promote_successor(db: AsyncSession, user: User, successor_id: UUID) -> None:
    if user.role not in ADMINISTRATOR_ROLES:
        raise ForbiddenError("forbidden", f"Role {user.role} cannot name a successor.")
    successor = await db.scalar(
        select_colleagues(user).where(User.id == successor_id, User.id != user.id)
    )
    if successor is None:
        raise ConflictError("successor_unavailable", f"User {successor_id} is not a colleague.")
    successor.role = user.role
    await db.execute(delete(ProjectMember).where(ProjectMember.user_id == successor_id))


async def flag_for_deletion(db: AsyncSession, auth_id: str) -> None:
    """Flag every row of a person, former memberships included, and revoke their sessions."""
    user_ids = await db.scalars(
        update(User)
        .where(User.auth_id == auth_id, User.deletion_requested_at.is_(None))
        .values(deletion_requested_at=get_now())
        .returning(User.id)
    )
    await revoke_sessions(db, AuthSession.user_id.in_(user_ids.all()))


async def request_deletion(
    context: AppContext, db: AsyncSession, user: User, successor_id: UUID | None
) -> None:
    await lock_company(db, user.company_id)
    if successor_id is not None:
        await promote_successor(db, user, successor_id)
    await flag_for_deletion(db, user.auth_id)
    assignments = await detach_user(db, user.id)
    await db.commit()
    await announce_withdrawal(context, assignments)
