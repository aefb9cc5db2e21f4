import secrets
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    ForeignKey,
    Index,
    UniqueConstraint,
    func,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, validates

from loadstamp.models.base import Base, Entity

IS_FLAGGED = "flags <> '[]'::jsonb"


class TicketState(StrEnum):
    OPEN = auto()
    SUBMITTED = auto()
    APPROVED = auto()
    DISPUTED = auto()
    INVOICED = auto()


class Unit(StrEnum):
    TONS = "t"
    CUBIC_YARDS = "yd3"


class NotDumpedReason(StrEnum):
    REJECTED = auto()
    BREAKDOWN = auto()
    CANCELLED = auto()
    # The driver filed the next load while this ticket was open.
    SUPERSEDED = auto()
    # A reviewer closed the open ticket.
    STRANDED = auto()


class TicketAction(StrEnum):
    LOADED = auto()
    DUMPED = auto()
    NOT_DUMPED = auto()
    SUPERSEDED = auto()
    PHOTO_ADDED = auto()
    ENTERED = auto()
    CLOSED = auto()
    CORRECTED = auto()
    APPROVED = auto()
    DISPUTED = auto()
    REPLIED = auto()
    # A driver's report that arrived after the outcome was set. Only the history holds its values.
    LATE_DUMP_NOTED = auto()
    LATE_NOT_DUMPED_NOTED = auto()


def normalize_scale_ticket_number(number: str | None) -> str | None:
    """Return `number` in upper case, without punctuation, spaces or leading zeros."""
    return "".join(filter(str.isalnum, number or "")).upper().lstrip("0") or None


def generate_token() -> str:
    return secrets.token_urlsafe(16)


class Ticket(Entity):
    """One load. `id` comes from the phone and `created_at` is the server's receipt time."""

    __tablename__ = "tickets"
    __table_args__ = (
        UniqueConstraint("project_id", "number"),
        CheckConstraint("quantity > 0", name="positive_quantity"),
        CheckConstraint("dumped_at > loaded_at", name="dump_after_load"),
        Index(
            "uq_tickets_open_driver",
            "driver_id",
            unique=True,
            postgresql_where=text("state = 'open'"),
        ),
        Index(None, "work_date", "loaded_at"),
        Index(
            None, "project_id", "work_date", "loaded_at", postgresql_include=["quantity", "unit"]
        ),
        Index(None, "fleet_company_id", "work_date", "loaded_at"),
        Index(None, "driver_id", "work_date", "loaded_at"),
        Index(None, "truck_id", "loaded_at"),
        Index(
            None,
            "project_id",
            "state",
            "work_date",
            "loaded_at",
            postgresql_include=["fleet_company_id"],
        ),
        # Its keys repeat, so it is small enough to count a whole project's tickets.
        Index(None, "project_id", "state"),
        Index(None, "fleet_company_id", "state"),
        Index(
            "ix_tickets_flagged",
            "project_id",
            "work_date",
            "loaded_at",
            postgresql_where=text(IS_FLAGGED),
        ),
    )

    number: Mapped[int]
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"))
    assignment_id: Mapped[UUID] = mapped_column(ForeignKey("assignments.id"), index=True)
    fleet_company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    truck_id: Mapped[UUID] = mapped_column(ForeignKey("trucks.id"))
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    load_site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    dump_site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    # The assignment's date.
    work_date: Mapped[date]
    state: Mapped[TicketState] = mapped_column(default=TicketState.OPEN)
    # Increments with each history event, so that a review can name the version that it saw.
    version: Mapped[int] = mapped_column(server_default="0", default=0)

    # Values in force when the load was hauled. Later edits of the truck or sites leave them.
    truck_number: Mapped[str]
    load_site_name: Mapped[str]
    dump_site_name: Mapped[str]

    material: Mapped[str]
    quantity: Mapped[Decimal]
    unit: Mapped[Unit]
    scale_ticket_number: Mapped[str | None]
    # The normalized `scale_ticket_number`, for search and duplicate detection.
    scale_ticket_key: Mapped[str | None] = mapped_column(index=True)
    # The weight that a manager entered to bill a cubic-yard load under a per-ton rate.
    billable_tons: Mapped[Decimal | None]

    arrived_load_at: Mapped[datetime]
    loaded_at: Mapped[datetime]
    arrived_dump_at: Mapped[datetime | None]
    dumped_at: Mapped[datetime | None]
    # Set instead of `dumped_at` when the ticket was submitted without a dump.
    closed_at: Mapped[datetime | None]
    not_dumped_reason: Mapped[NotDumpedReason | None]
    dump_received_at: Mapped[datetime | None]
    # How far the phone's clock was ahead of the server's at each upload.
    load_clock_offset_s: Mapped[float | None]
    dump_clock_offset_s: Mapped[float | None]
    is_completed_late: Mapped[bool] = mapped_column(server_default="false", default=False)
    is_office_entry: Mapped[bool] = mapped_column(server_default="false", default=False)

    load_lat: Mapped[float | None]
    load_lng: Mapped[float | None]
    dump_lat: Mapped[float | None]
    dump_lng: Mapped[float | None]
    load_accuracy_m: Mapped[float | None]
    dump_accuracy_m: Mapped[float | None]
    is_location_mocked: Mapped[bool] = mapped_column(server_default="false", default=False)
    # Salts the signed hash of the coordinates. NULL once they are erased.
    location_salt: Mapped[str | None] = mapped_column(default=generate_token)

    # Relative to the photo directory. Erasure clears the path and keeps the hash.
    photo_path: Mapped[str | None]
    photo_sha256: Mapped[str | None] = mapped_column(index=True)

    # A submitted ticket with no flags is verified.
    flags: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    dispute_note: Mapped[str | None]
    dispute_reply: Mapped[str | None]
    # The path segment of the public verification page.
    verification_token: Mapped[str] = mapped_column(unique=True, default=generate_token)

    @validates("scale_ticket_number")
    def set_scale_ticket_key(self, _: str, number: str | None) -> str | None:
        self.scale_ticket_key = normalize_scale_ticket_number(number)
        return number or None

    @hybrid_property
    def ended_at(self) -> datetime | None:
        return self.dumped_at or self.closed_at

    @ended_at.inplace.expression
    @classmethod
    def _build_ended_at(cls) -> ColumnElement[datetime | None]:
        return func.coalesce(cls.dumped_at, cls.closed_at)


class TicketTrack(Base):
    """A ticket's copy of its pings, which outlives the retention of raw pings."""

    __tablename__ = "ticket_tracks"

    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("tickets.id"), primary_key=True)
    # Rows of [Unix time, lat, lng, accuracy in meters, mocked], in time order.
    points: Mapped[list[Any]] = mapped_column(JSONB)


class TicketRevision(Base):
    """One signed version of a ticket. Append-only."""

    __tablename__ = "ticket_revisions"

    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("tickets.id"), primary_key=True)
    revision: Mapped[int] = mapped_column(primary_key=True)
    # The exact JSON text that `signature` covers.
    record: Mapped[str]
    signature: Mapped[bytes]
    key_id: Mapped[str]


class TicketEvent(Entity):
    """One entry of a ticket's history. Append-only."""

    __tablename__ = "ticket_events"
    __table_args__ = (UniqueConstraint("ticket_id", "version"),)

    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("tickets.id"))
    # The ticket's version after this event.
    version: Mapped[int]
    action: Mapped[TicketAction]
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    note: Mapped[str | None]
    changes: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
