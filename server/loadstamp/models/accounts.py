from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from loadstamp.clock import get_now
from loadstamp.models.base import Entity


class CompanyKind(StrEnum):
    CONTRACTOR = auto()
    FLEET = auto()


class Role(StrEnum):
    MANAGER = auto()
    SUPERINTENDENT = auto()
    DISPATCHER = auto()
    DRIVER = auto()


class Locale(StrEnum):
    EN = auto()
    ES = auto()


class Company(Entity):
    __tablename__ = "companies"

    name: Mapped[str]
    kind: Mapped[CompanyKind]
    last_invoice_number: Mapped[int] = mapped_column(default=0)


class User(Entity):
    """One person's membership of one company. A removed person who joins again gets a new row."""

    __tablename__ = "users"
    __table_args__ = (
        Index(
            "uq_users_current_auth_id",
            "auth_id",
            unique=True,
            postgresql_where=text("removed_at IS NULL"),
        ),
    )

    # Keyed hash of the email. It outlives anonymization, so that sign-in stays refused.
    auth_id: Mapped[str] = mapped_column(index=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    # `name` and `email` are NULL after anonymization.
    name: Mapped[str | None]
    email: Mapped[str | None]
    role: Mapped[Role]
    locale: Mapped[Locale] = mapped_column(default=Locale.EN)
    removed_at: Mapped[datetime | None]
    deletion_requested_at: Mapped[datetime | None]
    anonymized_at: Mapped[datetime | None]


class AuthSession(Entity):
    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    last_used_at: Mapped[datetime] = mapped_column(default=get_now)
    revoked_at: Mapped[datetime | None]


class SignInCode(Entity):
    __tablename__ = "sign_in_codes"

    auth_id: Mapped[str] = mapped_column(index=True)
    client_address_hash: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]


class Invite(Entity):
    __tablename__ = "invites"

    # The inviting company. A fleet invite also has `fleet_link_id`.
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    fleet_link_id: Mapped[UUID | None] = mapped_column(ForeignKey("fleet_links.id"), index=True)
    email: Mapped[str] = mapped_column(index=True)
    role: Mapped[Role]
    code: Mapped[str] = mapped_column(unique=True)
    resend_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
    redeemed_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]
