from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from loadstamp.models.base import Entity


class TicketState(StrEnum):
    OPEN = auto()
    SUBMITTED = auto()
    APPROVED = auto()
    DISPUTED = auto()
    INVOICED = auto()


class Unit(StrEnum):
    TONS = "t"
    CUBIC_YARDS = "yd3"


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
        Index(None, "project_id", "work_date", "loaded_at"),
        Index(None, "fleet_company_id", "work_date", "loaded_at"),
        Index(None, "driver_id", "work_date", "loaded_at"),
        Index(None, "truck_id", "loaded_at"),
        Index(None, "project_id", "state"),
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

    # Values in force when the load was hauled. Later edits of the truck or sites leave them.
    truck_number: Mapped[str]
    load_site_name: Mapped[str]
    dump_site_name: Mapped[str]

    material: Mapped[str]
    quantity: Mapped[Decimal]
    unit: Mapped[Unit]
    scale_ticket_number: Mapped[str | None]
    # The weight that a manager entered to bill a cubic-yard load under a per-ton rate.
    billable_tons: Mapped[Decimal | None]

    arrived_load_at: Mapped[datetime]
    loaded_at: Mapped[datetime]
    arrived_dump_at: Mapped[datetime | None]
    dumped_at: Mapped[datetime | None]
    # Set instead of `dumped_at` when the ticket was submitted without a dump.
    closed_at: Mapped[datetime | None]

    load_lat: Mapped[float | None]
    load_lng: Mapped[float | None]
    dump_lat: Mapped[float | None]
    dump_lng: Mapped[float | None]

    # A submitted ticket with no flags is verified.
    flags: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    dispute_note: Mapped[str | None]
    # The path segment of the public verification page.
    verification_token: Mapped[str] = mapped_column(unique=True)
