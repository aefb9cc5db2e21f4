from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from loadstamp.models.fleets import RateBasis
from loadstamp.models.invoices import InvoiceState
from loadstamp.models.tickets import Unit
from loadstamp.schemas import CalendarDate, FixedDecimal, Name, Note, Quantity, Schema

MAX_INVOICE_TICKET_COUNT = 10_000

TicketIds = Annotated[list[UUID], Field(max_length=MAX_INVOICE_TICKET_COUNT)]


class InvoiceScope(Schema):
    project_id: UUID
    fleet_company_id: UUID
    period_start: CalendarDate
    period_end: CalendarDate


class InvoiceIssue(Schema):
    """The preview that the manager confirmed."""

    expected_total_cents: int
    expected_ticket_ids: TicketIds


class InvoiceCreate(InvoiceScope):
    id: UUID = Field(default_factory=uuid4)
    # Issues the invoice in the same transaction, so that a refusal leaves no draft.
    issue: InvoiceIssue | None = None


class InvoiceVoid(Schema):
    reason: Note


class InvoiceLineOut(Schema):
    ticket_id: UUID | None
    ticket_number: int | None
    truck_number: str
    work_date: date
    description: str
    quantity: FixedDecimal | None
    unit: Unit | None
    basis: RateBasis
    qty: FixedDecimal
    seconds: int | None
    unit_cents: int
    amount_cents: int


class InvoiceHeaderOut(InvoiceScope):
    project_name: str
    job_number: str
    time_zone: str
    currency: str
    contractor_name: str
    fleet_name: str
    total_cents: int
    ticket_count: int


class InvoiceOut(InvoiceHeaderOut):
    id: UUID
    number: str | None
    state: InvoiceState
    issued_at: datetime | None
    paid_at: datetime | None
    voided_at: datetime | None
    void_reason: str | None


class InvoiceDetailOut(InvoiceOut):
    lines: list[InvoiceLineOut]


class InvoiceTotalOut(Schema):
    state: InvoiceState
    currency: str
    invoice_count: int
    total_cents: int


class InvoicePdfStatusOut(Schema):
    is_ready: bool


class ExclusionReason(StrEnum):
    TO_REVIEW = auto()
    DISPUTED = auto()
    NOT_COMPLETED = auto()
    NO_RATE = auto()
    NO_TONS = auto()


class TicketGroupOut(Schema):
    ticket_count: int
    first_work_date: date


class ExclusionOut(TicketGroupOut):
    reason: ExclusionReason


class VolumeTicketOut(Schema):
    """An approved ticket in cubic yards under a per-ton rate."""

    id: UUID
    number: int
    truck_number: str
    work_date: date
    material: str
    quantity: FixedDecimal
    billable_tons: FixedDecimal | None


class IntervalOut(Schema):
    started_at: datetime
    ended_at: datetime


class PendingDeductionOut(Schema):
    id: UUID
    reason: str
    seconds: int


class HourlyDayOut(IntervalOut):
    truck_id: UUID
    truck_number: str
    work_date: date
    requested_start_at: datetime
    unbilled_seconds: int
    early_minutes: int
    deductible_minutes: int
    gaps: list[IntervalOut]
    deductions: list[PendingDeductionOut]


class InvoicePreviewOut(InvoiceHeaderOut):
    # The saved draft of this project, fleet and period.
    draft_id: UUID | None
    fleet_link_id: UUID
    lines: list[InvoiceLineOut]
    exclusions: list[ExclusionOut]
    earlier_unbilled: TicketGroupOut | None
    volume_tickets: list[VolumeTicketOut]
    hourly_days: list[HourlyDayOut]


class UnbilledFleetOut(Schema):
    """A fleet that can be invoiced on a project, with its approved tickets."""

    fleet_company_id: UUID
    fleet_name: str
    ticket_count: int
    first_work_date: date | None
    last_work_date: date | None


class BillableTonsUpdate(Schema):
    ticket_ids: Annotated[TicketIds, Field(min_length=1)]
    tons: Quantity | None = None
    tons_per_yard: Quantity | None = None

    @model_validator(mode="after")
    def check_one_value(self) -> Self:
        if (self.tons is None) == (self.tons_per_yard is None):
            raise ValueError("exactly one of tons and tonsPerYard is required")
        return self


class HourlyDeductionCreate(Schema):
    id: UUID = Field(default_factory=uuid4)
    project_id: UUID
    fleet_company_id: UUID
    truck_id: UUID
    work_date: CalendarDate
    minutes: Annotated[int, Field(gt=0)]
    reason: Name


class HourlyDeductionOut(Schema):
    id: UUID
    minutes: int
    reason: str
