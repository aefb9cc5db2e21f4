from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.auth.tokens import encode_session_token
from loadstamp.authorization import is_live_session
from loadstamp.clock import get_now
from loadstamp.errors import ForbiddenError, UnauthenticatedError
from loadstamp.models.accounts import AuthSession, User
from loadstamp.settings import Settings

LATE_UPLOAD_PERIOD = timedelta(days=7)
LAST_USED_RESOLUTION = timedelta(hours=1)

LIVE_SESSION_USER = (
    select(User, AuthSession.last_used_at)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("session_id"), is_live_session())
)


async def create_session_token(db: AsyncSession, settings: Settings, user: User) -> str:
    session = AuthSession(user_id=user.id)
    db.add(session)
    await db.flush()
    return encode_session_token(settings, session.id)


async def revoke_sessions(db: AsyncSession, condition: ColumnElement[bool]) -> None:
    await db.execute(
        update(AuthSession)
        .where(condition, AuthSession.revoked_at.is_(None))
        .values(revoked_at=get_now())
    )


def refuse_deleted_user(user: User) -> None:
    if user.deletion_requested_at is not None:
        raise ForbiddenError("account_deleted", "The user requested data deletion.")


async def authenticate_session(
    db: AsyncSession, session_id: UUID, *, allow_late_upload: bool = False
) -> User:
    """Return the session's user.

    With `allow_late_upload`, a user removed within LATE_UPLOAD_PERIOD is also accepted.
    """
    row = (await db.execute(LIVE_SESSION_USER, {"session_id": session_id})).one_or_none()
    if row is None:
        raise UnauthenticatedError("unauthenticated", "The session is revoked or expired.")
    user, last_used_at = row
    now = get_now()
    refuse_deleted_user(user)
    if user.removed_at is not None and not (
        allow_late_upload and now - user.removed_at < LATE_UPLOAD_PERIOD
    ):
        raise UnauthenticatedError("account_removed", "The user was removed from the company.")
    if now - last_used_at > LAST_USED_RESOLUTION:
        session_update = update(AuthSession).where(AuthSession.id == session_id)
        await db.execute(session_update.values(last_used_at=now))
        await db.commit()
    return user
