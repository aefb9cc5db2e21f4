from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

from loadstamp.models.accounts import CompanyKind, Locale, Role
from loadstamp.schemas import WITHOUT_NUL, Email, Name, Schema
from loadstamp.users.invite_codes import normalize_invite_code

InviteCode = Annotated[
    str,
    StringConstraints(min_length=1, max_length=40, pattern=WITHOUT_NUL),
    AfterValidator(normalize_invite_code),
]


class CompanyOut(Schema):
    id: UUID
    name: str
    kind: CompanyKind


class MemberOut(Schema):
    id: UUID
    name: str
    email: str
    role: Role


class UserOut(MemberOut):
    company_id: UUID
    company: CompanyOut
    locale: Locale
    # True for a driver, and for a dispatcher who has been assigned as one.
    can_drive: bool


class UserUpdate(Schema):
    name: Name | None = None
    locale: Locale | None = None


class DeletionRequestCreate(Schema):
    successor_id: UUID | None = None


class InviteCreate(Schema):
    email: Email
    role: Role


class InviteOut(Schema):
    id: UUID
    email: str
    role: Role
    invite_code: str
    expires_at: datetime


class CreatedInviteOut(InviteOut):
    is_mail_sent: bool


class InviteCodeBody(Schema):
    invite_code: InviteCode


class ReceivedInviteOut(Schema):
    """An invite as its recipient sees it."""

    invite_code: str
    # The inviting company.
    company_name: str
    # For a fleet invite, the name that the contractor gave the fleet.
    fleet_name: str | None
    role: Role
    is_redeemed: bool
