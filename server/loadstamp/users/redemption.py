"""The recipient's side of an invite. An invite works only for the email that it names."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.authorization import select_colleagues
from loadstamp.clock import get_now
from loadstamp.context import AppContext
from loadstamp.errors import ConflictError, ForbiddenError, NotFoundError
from loadstamp.models.accounts import Company, Invite, Role, User
from loadstamp.models.fleets import FleetLink
from loadstamp.users.fleet_joining import activate_fleet_link, announce_fleet_link
from loadstamp.users.invites import is_open_invite
from loadstamp.users.schemas import ReceivedInviteOut
from loadstamp.users.service import lock_company


async def describe_received_invites(
    db: AsyncSession, *conditions: ColumnElement[bool]
) -> list[ReceivedInviteOut]:
    rows = await db.execute(
        select(Invite, Company.name, FleetLink.company_name)
        .join(Company, Company.id == Invite.company_id)
        .outerjoin(FleetLink, FleetLink.id == Invite.fleet_link_id)
        .where(*conditions)
        .order_by(Invite.created_at.desc())
    )
    return [
        ReceivedInviteOut(
            invite_code=invite.code,
            company_name=company_name,
            fleet_name=fleet_name,
            role=invite.role,
            is_redeemed=invite.redeemed_at is not None,
        )
        for invite, company_name, fleet_name in rows
    ]


async def list_redeemable_invites(
    db: AsyncSession, *conditions: ColumnElement[bool]
) -> list[ReceivedInviteOut]:
    return await describe_received_invites(
        db, *conditions, is_open_invite(), Invite.expires_at > get_now()
    )


async def list_recipient_emails(db: AsyncSession, user: User) -> list[str | None]:
    """A dispatcher may also answer a fleet invite that went to another member of the fleet."""
    if user.role != Role.DISPATCHER:
        return [user.email]
    return list(await db.scalars(select_colleagues(user).with_only_columns(User.email)))


async def lock_received_invite(
    db: AsyncSession, code: str, emails: Collection[str | None]
) -> Invite:
    invite = await db.scalar(select(Invite).where(Invite.code == code).with_for_update())
    if invite is None:
        raise NotFoundError("invite_not_found", "No invite has this inviteCode.")
    if invite.email not in emails:
        raise ForbiddenError("invite_email_mismatch", "The invite names another email.")
    if invite.revoked_at is not None:
        raise ConflictError("invite_revoked", "The invite is revoked.")
    if invite.redeemed_at is None and invite.expires_at <= get_now():
        raise ConflictError("invite_expired", f"The invite expired at {invite.expires_at}.")
    return invite


def mark_redeemed(invite: Invite) -> None:
    if invite.redeemed_at is not None:
        raise ConflictError("invite_used", "The invite is already redeemed.")
    invite.redeemed_at = get_now()


async def describe_received_invite(db: AsyncSession, invite: Invite) -> ReceivedInviteOut:
    return (await describe_received_invites(db, Invite.id == invite.id))[0]


async def preview_invite(db: AsyncSession, user: User, code: str) -> ReceivedInviteOut:
    invite = await lock_received_invite(db, code, await list_recipient_emails(db, user))
    return await describe_received_invite(db, invite)


async def redeem_fleet_invite(
    context: AppContext, db: AsyncSession, dispatcher: User, code: str
) -> ReceivedInviteOut:
    """Link the fleet of `dispatcher` to a further contractor."""
    await lock_company(db, dispatcher.company_id)
    invite = await lock_received_invite(db, code, await list_recipient_emails(db, dispatcher))
    if invite.fleet_link_id is None:
        raise ConflictError("invite_not_for_fleet", "The invite is for a new company member.")
    mark_redeemed(invite)
    link = await activate_fleet_link(db, invite, dispatcher.company_id)
    await db.commit()
    await announce_fleet_link(context, link)
    return await describe_received_invite(db, invite)
