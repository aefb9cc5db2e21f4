from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from fastapi.responses import HTMLResponse

from loadstamp.auth.dependencies import Administrator, CurrentUser, Dispatcher
from loadstamp.dependencies import Context, Database
from loadstamp.models.accounts import Invite, Locale
from loadstamp.pagination import Paging, fetch_page
from loadstamp.schemas import Page
from loadstamp.users import invites, redemption
from loadstamp.users.invite_codes import normalize_invite_code
from loadstamp.users.invite_messages import render_invite_page
from loadstamp.users.schemas import (
    CreatedInviteOut,
    InviteCodeBody,
    InviteCreate,
    InviteOut,
    ReceivedInviteOut,
)

router = APIRouter()


@router.post("/invites", status_code=201)
async def create_invite(
    context: Context, db: Database, user: Administrator, body: InviteCreate
) -> CreatedInviteOut:
    return await invites.invite_member(context, db, user, body)


@router.get("/invites")
async def list_invites(db: Database, user: Administrator, page: Paging) -> Page[InviteOut]:
    """List the company's unanswered member invites, expired ones included."""
    query = invites.select_open_member_invites(user)
    rows, next_cursor = await fetch_page(db, query, page, [Invite.created_at, Invite.id])
    return Page(items=[invites.describe_invite(row[0]) for row in rows], next_cursor=next_cursor)


@router.post("/invites/{invite_id}/resend")
async def resend_invite(
    context: Context, db: Database, user: Administrator, invite_id: UUID
) -> InviteOut:
    return invites.describe_invite(await invites.resend_invite(context, db, user, invite_id))


@router.post("/invites/{invite_id}/revoke")
async def revoke_invite(db: Database, user: Administrator, invite_id: UUID) -> InviteOut:
    return invites.describe_invite(await invites.revoke_invite(db, user, invite_id))


@router.get("/invites/received")
async def list_received_invites(db: Database, user: Dispatcher) -> Page[ReceivedInviteOut]:
    """List the fleet invites that the caller can redeem."""
    emails = await redemption.list_recipient_emails(db, user)
    items = await redemption.list_redeemable_invites(
        db, Invite.email.in_(emails), Invite.fleet_link_id.is_not(None)
    )
    return Page(items=items)


@router.post("/invites/preview")
async def preview_invite(
    db: Database, user: CurrentUser, body: InviteCodeBody
) -> ReceivedInviteOut:
    return await redemption.preview_invite(db, user, body.invite_code)


@router.post("/invites/redeem")
async def redeem_invite(
    context: Context, db: Database, user: Dispatcher, body: InviteCodeBody
) -> ReceivedInviteOut:
    return await redemption.redeem_fleet_invite(context, db, user, body.invite_code)


@router.get("/join/{invite_code}", include_in_schema=False)
async def show_invite_page(
    invite_code: Annotated[str, Path(pattern=r"^[A-Za-z0-9]{4}-?[A-Za-z0-9]{4}$")],
    locale: Locale = Locale.EN,
) -> HTMLResponse:
    """Link to the app, whose own URL scheme mail clients do not open. It reads no invite."""
    return HTMLResponse(render_invite_page(normalize_invite_code(invite_code), locale))
