"""The inviting company's side of an invite."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.authorization import get_visible, select_colleagues
from loadstamp.clock import get_now
from loadstamp.context import AppContext
from loadstamp.errors import ConflictError, ForbiddenError, RateLimitedError, UnavailableError
from loadstamp.gateways.mail import MailError
from loadstamp.models.accounts import Company, Invite, Role, User
from loadstamp.models.fleets import FleetLink, FleetLinkStatus
from loadstamp.users.invite_codes import generate_invite_code
from loadstamp.users.invite_messages import compose_invite_mail
from loadstamp.users.schemas import CreatedInviteOut, InviteCreate, InviteOut
from loadstamp.users.service import lock_company

INVITE_LIFETIME = timedelta(days=14)
MAX_INVITES_PER_COMPANY_PER_DAY = 1000
MAX_RESEND_COUNT = 10
INVITABLE_ROLES = {
    Role.MANAGER: (Role.MANAGER, Role.SUPERINTENDENT),
    Role.DISPATCHER: (Role.DISPATCHER, Role.DRIVER),
}


def is_open_invite() -> ColumnElement[bool]:
    """Match the invites that are neither redeemed nor revoked. They may have expired."""
    return and_(Invite.redeemed_at.is_(None), Invite.revoked_at.is_(None))


def select_company_invites(user: User) -> Select[Invite]:
    return select(Invite).where(Invite.company_id == user.company_id)


def select_open_member_invites(user: User) -> Select[Invite]:
    return select_company_invites(user).where(is_open_invite(), Invite.fleet_link_id.is_(None))


def describe_invite(invite: Invite) -> InviteOut:
    return InviteOut(
        id=invite.id,
        email=invite.email,
        role=invite.role,
        invite_code=invite.code,
        expires_at=invite.expires_at,
    )


async def create_invite(
    db: AsyncSession, company_id: UUID, email: str, role: Role, fleet_link_id: UUID | None = None
) -> Invite:
    """Insert an invite, without a commit or a mail."""
    now = get_now()
    recent_count = await db.scalar(
        select(func.count()).where(
            Invite.company_id == company_id, Invite.created_at > now - timedelta(days=1)
        )
    )
    if (recent_count or 0) >= MAX_INVITES_PER_COMPANY_PER_DAY:
        message = f"The limit of {MAX_INVITES_PER_COMPANY_PER_DAY} invites a day is reached."
        raise RateLimitedError("too_many_invites", message)
    invite = Invite(
        company_id=company_id,
        fleet_link_id=fleet_link_id,
        email=email,
        role=role,
        code=generate_invite_code(),
        expires_at=now + INVITE_LIFETIME,
    )
    db.add(invite)
    await db.flush()
    return invite


async def send_invite_mail(context: AppContext, invite: Invite, inviter: User) -> bool:
    """Call it after the commit. Returns False if the mail failed; the code can still be shared."""
    async with context.open_session() as db:
        company = await db.get_one(Company, invite.company_id)
    mail = compose_invite_mail(invite, inviter, company.name, context.settings.public_url)
    try:
        await context.mailer.send(mail)
    except MailError:
        return False
    return True


def renew_invite(invite: Invite) -> None:
    if invite.resend_count >= MAX_RESEND_COUNT:
        message = f"Invite {invite.id} was already resent {MAX_RESEND_COUNT} times."
        raise ConflictError("invite_resend_limit", message)
    invite.resend_count += 1
    invite.expires_at = get_now() + INVITE_LIFETIME


async def invite_member(
    context: AppContext, db: AsyncSession, inviter: User, body: InviteCreate
) -> CreatedInviteOut:
    """An open invite to the same email is renewed with `body.role`, so a retry makes one row."""
    if body.role not in INVITABLE_ROLES[inviter.role]:
        raise ForbiddenError("forbidden", f"Role {inviter.role} cannot invite role {body.role}.")
    await lock_company(db, inviter.company_id)
    if await db.scalar(select_colleagues(inviter).where(User.email == body.email)):
        raise ConflictError("already_member", "email belongs to a member of the company.")

    invite = await db.scalar(
        select_open_member_invites(inviter).where(Invite.email == body.email).with_for_update()
    )
    if invite is None:
        invite = await create_invite(db, inviter.company_id, body.email, body.role)
    else:
        renew_invite(invite)
        invite.role = body.role
    await db.commit()
    is_mail_sent = await send_invite_mail(context, invite, inviter)
    return CreatedInviteOut(**dict(describe_invite(invite)), is_mail_sent=is_mail_sent)


async def lock_unredeemed_invite(db: AsyncSession, user: User, invite_id: UUID) -> Invite:
    invite = await get_visible(db, select_company_invites(user), invite_id, lock=True)
    if invite.redeemed_at is not None:
        raise ConflictError("invite_used", f"Invite {invite_id} is already redeemed.")
    return invite


async def resend_invite(
    context: AppContext, db: AsyncSession, inviter: User, invite_id: UUID
) -> Invite:
    invite = await lock_unredeemed_invite(db, inviter, invite_id)
    if invite.revoked_at is not None:
        raise ConflictError("invite_revoked", f"Invite {invite_id} is revoked.")
    renew_invite(invite)
    await db.commit()
    if not await send_invite_mail(context, invite, inviter):
        raise UnavailableError("mail_failed", f"The mail of invite {invite_id} was not sent.")
    return invite


async def revoke_open_invites(db: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Revoke the matching invites and remove the fleet links that await them. Does not commit."""
    fleet_link_ids = await db.scalars(
        update(Invite)
        .where(condition, is_open_invite())
        .values(revoked_at=get_now())
        .returning(Invite.fleet_link_id)
    )
    await db.execute(
        update(FleetLink)
        .where(FleetLink.id.in_(fleet_link_ids.all()), FleetLink.status == FleetLinkStatus.INVITED)
        .values(status=FleetLinkStatus.REMOVED)
    )


async def revoke_invite(db: AsyncSession, user: User, invite_id: UUID) -> Invite:
    invite = await lock_unredeemed_invite(db, user, invite_id)
    await revoke_open_invites(db, Invite.id == invite_id)
    await db.commit()
    return invite
