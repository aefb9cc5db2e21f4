from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.auth.codes import consume_code, issue_code
from loadstamp.auth.schemas import (
    CodeRequest,
    CodeVerification,
    SessionOut,
    SignUpRequest,
    VerificationOut,
)
from loadstamp.auth.sessions import create_session_token, refuse_deleted_user
from loadstamp.auth.sign_in_mail import compose_sign_in_mail
from loadstamp.auth.tokens import compute_keyed_hash, encode_sign_up_token
from loadstamp.context import AppContext
from loadstamp.errors import ConflictError, UnavailableError
from loadstamp.gateways.mail import MailError
from loadstamp.locks import acquire_advisory_lock
from loadstamp.models.accounts import Company, CompanyKind, Invite, Role, User
from loadstamp.models.fleets import FleetLink
from loadstamp.settings import Settings
from loadstamp.users import redemption
from loadstamp.users.fleet_joining import activate_fleet_link, announce_fleet_link
from loadstamp.users.offboarding import flag_for_deletion
from loadstamp.users.service import describe_user


async def send_code(
    context: AppContext, db: AsyncSession, body: CodeRequest, client_address: str
) -> None:
    """Reads no user, so neither the reply nor its timing reveals whether an account exists."""
    code = await issue_code(db, context.settings, body.email, client_address)
    await db.commit()
    try:
        await context.mailer.send(compose_sign_in_mail(body.email, code, body.locale))
    except MailError as error:
        raise UnavailableError("mail_failed", "The mail with the code was not sent.") from error


async def list_memberships(db: AsyncSession, auth_id: str) -> Sequence[User]:
    """Return a person's current and former rows. Raises if the person requested deletion."""
    users = (await db.scalars(select(User).where(User.auth_id == auth_id))).all()
    for user in users:
        refuse_deleted_user(user)
    return users


def find_current_user(memberships: Sequence[User]) -> User | None:
    return next((user for user in memberships if user.removed_at is None), None)


async def verify_code(
    db: AsyncSession, settings: Settings, body: CodeVerification
) -> VerificationOut:
    await consume_code(db, settings, body.email, body.code)
    memberships = await list_memberships(db, compute_keyed_hash(settings, body.email))
    user = find_current_user(memberships)
    if user is None:
        reply = VerificationOut(
            token=encode_sign_up_token(settings, body.email),
            invites=await redemption.list_redeemable_invites(db, Invite.email == body.email),
            is_former_member=bool(memberships),
        )
    else:
        token = await create_session_token(db, settings, user)
        reply = VerificationOut(token=token, user=await describe_user(db, user))
    await db.commit()
    return reply


async def create_contractor(db: AsyncSession, user: User, company_name: str | None) -> None:
    company = Company(name=company_name, kind=CompanyKind.CONTRACTOR)
    db.add(company)
    await db.flush()
    user.company_id, user.role = company.id, Role.MANAGER


async def join_by_invite(db: AsyncSession, user: User, invite_code: str) -> FleetLink | None:
    """Set the company and role of `user`. Returns the link that a fleet invite activated."""
    invite = await redemption.lock_received_invite(db, invite_code, [user.email])
    redemption.mark_redeemed(invite)
    link = await activate_fleet_link(db, invite, None) if invite.fleet_link_id else None
    user.company_id = (link and link.fleet_company_id) or invite.company_id
    user.role = invite.role
    return link


async def lock_new_auth_id(db: AsyncSession, settings: Settings, email: str) -> str:
    """Return the auth id of `email`, which has no current account until the transaction ends."""
    auth_id = compute_keyed_hash(settings, email)
    await acquire_advisory_lock(db, auth_id)
    if find_current_user(await list_memberships(db, auth_id)) is not None:
        raise ConflictError("account_exists", "The token's email already has an account.")
    return auth_id


async def sign_up(
    context: AppContext, db: AsyncSession, email: str, body: SignUpRequest
) -> SessionOut:
    auth_id = await lock_new_auth_id(db, context.settings, email)
    user = User(auth_id=auth_id, name=body.name, email=email, locale=body.locale)
    fleet_link = None
    if body.invite_code is None:
        await create_contractor(db, user, body.company_name)
    else:
        fleet_link = await join_by_invite(db, user, body.invite_code)
    db.add(user)
    await db.flush()
    token = await create_session_token(db, context.settings, user)
    reply = SessionOut(token=token, user=await describe_user(db, user))
    await db.commit()
    if fleet_link is not None:
        await announce_fleet_link(context, fleet_link)
    return reply


async def request_former_member_deletion(db: AsyncSession, settings: Settings, email: str) -> None:
    await flag_for_deletion(db, await lock_new_auth_id(db, settings, email))
    await db.commit()
