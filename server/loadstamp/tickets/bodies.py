"""The request bodies of the ticket routes."""

from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from loadstamp.models.tickets import Unit
from loadstamp.schemas import (
    WITHOUT_NUL,
    Latitude,
    Longitude,
    Name,
    Note,
    Quantity,
    Schema,
    Timestamp,
)

MAX_BULK_APPROVAL_SIZE = 10_000

Accuracy = Annotated[float, Field(ge=0)]
ScaleTicketNumber = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=40, pattern=WITHOUT_NUL)
]


class LoadFields(Schema):
    assignment_id: UUID
    material: Name
    quantity: Quantity
    unit: Unit
    loaded_at: Timestamp
    scale_ticket_number: ScaleTicketNumber | None = None
    load_site_id: UUID | None = None


class TicketCreate(LoadFields):
    id: UUID
    arrived_load_at: Timestamp
    load_lat: Latitude | None = None
    load_lng: Longitude | None = None
    accuracy_m: Accuracy | None = None
    mocked: bool = False
    previous_ticket_id: UUID | None = Field(
        default=None, description="The driver's open ticket, to be submitted as not dumped."
    )


class DumpCreate(Schema):
    arrived_dump_at: Timestamp
    dumped_at: Timestamp
    dump_lat: Latitude | None = None
    dump_lng: Longitude | None = None
    dump_site_id: UUID | None = None
    accuracy_m: Accuracy | None = None
    mocked: bool = False
    completed_late: bool = Field(
        default=False, description="The driver confirmed the dump after leaving the site."
    )


class NotDumpedCreate(Schema):
    reason: Literal["rejected", "breakdown", "cancelled"]
    closed_at: Timestamp


class OfficeEntryCreate(LoadFields):
    id: UUID = Field(default_factory=uuid4)
    reason: Note
    dumped_at: Timestamp
    arrived_load_at: Timestamp | None = None
    arrived_dump_at: Timestamp | None = None
    dump_site_id: UUID | None = None


class ReviewFields(Schema):
    expected_version: int | None = Field(
        default=None, description="The `version` of the ticket that the reviewer saw."
    )


class ApprovalCreate(ReviewFields):
    confirm_overlap: bool = False


class DisputeCreate(ReviewFields):
    note: Note


class DisputeReplyCreate(Schema):
    note: Note


class ClosureCreate(ReviewFields):
    reason: Note
    closed_at: Timestamp | None = None


class CorrectionCreate(ReviewFields):
    """An omitted or null field keeps its value. An empty `scaleTicketNumber` clears it."""

    reason: Note
    material: Name | None = None
    quantity: Quantity | None = None
    unit: Unit | None = None
    scale_ticket_number: ScaleTicketNumber | None = None
    load_site_id: UUID | None = None
    dump_site_id: UUID | None = None
    arrived_load_at: Timestamp | None = None
    loaded_at: Timestamp | None = None
    arrived_dump_at: Timestamp | None = None
    dumped_at: Timestamp | None = None
    closed_at: Timestamp | None = None


class BulkApprovalCreate(Schema):
    ticket_ids: list[UUID] = Field(min_length=1, max_length=MAX_BULK_APPROVAL_SIZE)
