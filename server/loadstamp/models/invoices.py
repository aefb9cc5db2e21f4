from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from loadstamp.models.accounts import Locale
from loadstamp.models.base import Base, Entity
from loadstamp.models.fleets import RateBasis
from loadstamp.models.tickets import Unit


class InvoiceState(StrEnum):
    DRAFT = auto()
    ISSUED = auto()
    PAID = auto()
    VOID = auto()


class Invoice(Entity):
    __tablename__ = "invoices"
    __table_args__ = (
        UniqueConstraint("contractor_id", "sequence_number"),
        Index(
            "uq_invoices_draft_period",
            "project_id",
            "fleet_company_id",
            "period_start",
            "period_end",
            unique=True,
            postgresql_where=text("state = 'draft'"),
        ),
    )

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"), index=True)
    fleet_company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    period_start: Mapped[date]
    period_end: Mapped[date]
    state: Mapped[InvoiceState] = mapped_column(default=InvoiceState.DRAFT)
    # A draft has no stored lines, and holds the totals of its last save.
    total_cents: Mapped[int] = mapped_column(BigInteger)
    ticket_count: Mapped[int] = mapped_column(default=0)
    # The language of the PDF.
    locale: Mapped[Locale] = mapped_column(default=Locale.EN)

    # NULL while the invoice is a draft.
    contractor_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id"))
    sequence_number: Mapped[int | None]
    number: Mapped[str | None]
    issued_at: Mapped[datetime | None]
    issued_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    paid_at: Mapped[datetime | None]
    voided_at: Mapped[datetime | None]
    void_reason: Mapped[str | None]


class HourlyDeduction(Entity):
    """Minutes that a manager removed from the hours of one truck-day."""

    __tablename__ = "hourly_deductions"
    __table_args__ = (
        CheckConstraint("minutes > 0", name="positive_minutes"),
        Index(None, "project_id", "fleet_company_id", "work_date"),
    )

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"))
    fleet_company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    truck_id: Mapped[UUID] = mapped_column(ForeignKey("trucks.id"))
    work_date: Mapped[date]
    minutes: Mapped[int]
    reason: Mapped[str]


class InvoiceLine(Base):
    """A ticket or a deduction as it was issued. Only `is_live` changes afterwards."""

    __tablename__ = "invoice_lines"
    __table_args__ = (
        Index(
            "uq_invoice_lines_live_ticket",
            "ticket_id",
            unique=True,
            postgresql_where=text("is_live"),
        ),
    )

    invoice_id: Mapped[UUID] = mapped_column(ForeignKey("invoices.id"), primary_key=True)
    line_index: Mapped[int] = mapped_column(primary_key=True)
    # False once the invoice is void.
    is_live: Mapped[bool] = mapped_column(default=True)

    truck_id: Mapped[UUID]
    truck_number: Mapped[str]
    work_date: Mapped[date]
    # The ticket's material, or the deduction's reason.
    description: Mapped[str]
    basis: Mapped[RateBasis]
    # Loads, tons or hours. Hours are rounded for display and priced from `seconds`.
    qty: Mapped[Decimal]
    seconds: Mapped[int | None]
    unit_cents: Mapped[int]
    amount_cents: Mapped[int] = mapped_column(BigInteger)

    # NULL on a deduction's line.
    ticket_id: Mapped[UUID | None] = mapped_column(ForeignKey("tickets.id"))
    ticket_number: Mapped[int | None]
    quantity: Mapped[Decimal | None]
    unit: Mapped[Unit | None]
    started_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]

    # Not a foreign key: the line of a void invoice outlives its deduction.
    deduction_id: Mapped[UUID | None]
