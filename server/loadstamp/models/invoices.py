from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from loadstamp.models.base import Entity


class InvoiceState(StrEnum):
    DRAFT = auto()
    ISSUED = auto()
    PAID = auto()
    VOID = auto()


class Invoice(Entity):
    __tablename__ = "invoices"

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"), index=True)
    fleet_company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    period_start: Mapped[date]
    period_end: Mapped[date]
    # NULL while the invoice is a draft.
    number: Mapped[str | None]
    state: Mapped[InvoiceState] = mapped_column(default=InvoiceState.DRAFT)
    total_cents: Mapped[int] = mapped_column(BigInteger)
    issued_at: Mapped[datetime | None]
