"""Erases the personal data of users who requested it. Their rows stay, for tickets to name."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.clock import get_now
from loadstamp.context import AppContext
from loadstamp.models.accounts import AuthSession, Invite, SignInCode, User
from loadstamp.models.dispatch import Assignment
from loadstamp.models.notifications import DeviceToken, Notification
from loadstamp.models.tickets import Ticket
from loadstamp.models.tracking import Ping, StatusEvent, TruckStatus
from loadstamp.tickets.erasure import erase_driver_evidence, erase_uninvoiced_photos
from loadstamp.users.invites import revoke_open_invites

logger = logging.getLogger(__name__)

# Leaves time to invoice the last loads, and for a failed run, inside the promised 30 days.
ANONYMIZATION_DELAY = timedelta(days=21)


def is_due_for_anonymization() -> ColumnElement[bool]:
    return and_(
        User.deletion_requested_at <= get_now() - ANONYMIZATION_DELAY, User.anonymized_at.is_(None)
    )


async def erase_location_history(db: AsyncSession, user_id: UUID) -> None:
    assignment_ids = select(Assignment.id).where(Assignment.driver_id == user_id)
    await db.execute(delete(Ping).where(Ping.assignment_id.in_(assignment_ids)))
    await db.execute(delete(TruckStatus).where(TruckStatus.assignment_id.in_(assignment_ids)))
    await db.execute(
        update(StatusEvent)
        .where(StatusEvent.assignment_id.in_(assignment_ids))
        .values(lat=None, lng=None)
    )


async def erase_identity(db: AsyncSession, user: User) -> None:
    for model in (AuthSession, DeviceToken, Notification):
        await db.execute(delete(model).where(model.user_id == user.id))
    await db.execute(delete(SignInCode).where(SignInCode.auth_id == user.auth_id))
    await revoke_open_invites(db, Invite.email == user.email)
    await db.execute(delete(Invite).where(Invite.email == user.email))
    user.name = None
    user.email = None
    user.anonymized_at = get_now()


async def anonymize_user(context: AppContext, user_id: UUID) -> None:
    async with context.open_session() as db:
        user = await db.scalar(
            select(User)
            .where(User.id == user_id, is_due_for_anonymization())
            .with_for_update(key_share=True)
        )
        if user is None:
            return
        await erase_location_history(db, user.id)
        await erase_driver_evidence(context, db, user.id)
        await erase_identity(db, user)
        await db.commit()


async def anonymize_deleted_users(context: AppContext) -> None:
    """Each user has a transaction, so a failure delays only that user, until the next run."""
    async with context.open_session() as db:
        user_ids = (await db.scalars(select(User.id).where(is_due_for_anonymization()))).all()
    for user_id in user_ids:
        try:
            await anonymize_user(context, user_id)
        except Exception as error:
            logger.error("Anonymizing user %s failed with %s.", user_id, type(error).__name__)

    # A photo that was kept for an invoice is no longer needed once that invoice is void.
    anonymized_ids = select(User.id).where(User.anonymized_at.is_not(None))
    async with context.open_session() as db:
        await erase_uninvoiced_photos(context, db, Ticket.driver_id.in_(anonymized_ids))
        await db.commit()
