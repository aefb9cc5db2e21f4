"""The replies and events of the ticket routes."""

import datetime as dt
from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from pydantic import Field

from loadstamp.load_totals import LoadTotalsOut
from loadstamp.models.accounts import Role
from loadstamp.models.invoices import InvoiceState
from loadstamp.models.tickets import NotDumpedReason, TicketAction, TicketState, Unit
from loadstamp.schemas import FixedDecimal, Schema
from loadstamp.tickets.flags import Flag, PassedCheck


class TicketColumns(Schema):
    id: UUID
    number: int
    version: int
    state: TicketState
    project_id: UUID
    assignment_id: UUID
    fleet_company_id: UUID
    truck_id: UUID
    truck_number: str
    driver_id: UUID
    work_date: dt.date
    material: str
    quantity: FixedDecimal
    unit: Unit
    scale_ticket_number: str | None
    billable_tons: FixedDecimal | None
    load_site_id: UUID
    load_site_name: str
    dump_site_id: UUID
    dump_site_name: str
    arrived_load_at: dt.datetime
    loaded_at: dt.datetime
    arrived_dump_at: dt.datetime | None
    dumped_at: dt.datetime | None
    closed_at: dt.datetime | None
    not_dumped_reason: NotDumpedReason | None
    load_lat: float | None
    load_lng: float | None
    dump_lat: float | None
    dump_lng: float | None
    flags: list[Flag]
    dispute_note: str | None
    dispute_reply: str | None


class TicketOut(TicketColumns):
    project_name: str
    job_number: str
    time_zone: str
    fleet_name: str
    driver_name: str | None = Field(description="Null once the driver is anonymized.")
    photo_url: str | None = Field(description="A path on this server. It needs the bearer token.")
    is_verified: bool


class TicketGeofence(Schema):
    """A site as it was when the load was hauled."""

    id: UUID
    name: str
    lat: float
    lng: float
    radius_m: int


class TicketTrackPoint(Schema):
    recorded_at: dt.datetime
    lat: float
    lng: float


class SignatureStatus(StrEnum):
    # The ticket is open, and is signed on submission.
    PENDING = auto()
    VALID = auto()
    ALTERED = auto()
    # The signed record or its key is missing.
    UNVERIFIABLE = auto()


class TicketSignatureOut(Schema):
    status: SignatureStatus
    signed_at: dt.datetime | None = Field(default=None, description="Of the latest revision.")
    revision_count: int = 0
    is_corrected: bool = False
    altered_fields: list[str] = Field(default=[], description="Signed fields that now differ.")


ChangedField = Literal[
    "material",
    "quantity",
    "unit",
    "scaleTicketNumber",
    "loadSiteName",
    "dumpSiteName",
    "arrivedLoadAt",
    "loadedAt",
    "arrivedDumpAt",
    "dumpedAt",
    "closedAt",
    "notDumpedReason",
]


class TicketFieldChange(Schema):
    """Values are text: ISO 8601 for a time, two decimal places for a quantity."""

    field: ChangedField
    before: str | None
    after: str | None


class TicketEventOut(Schema):
    id: UUID
    action: TicketAction
    at: dt.datetime = Field(description="The server's receipt time.")
    actor_name: str | None
    actor_role: Role
    note: str | None
    changes: list[TicketFieldChange]


class TicketInvoiceOut(Schema):
    id: UUID
    number: str
    state: InvoiceState


class TicketDetailOut(TicketOut):
    contractor_name: str
    load_site: TicketGeofence
    dump_site: TicketGeofence
    capacity_tons: FixedDecimal
    track: list[TicketTrackPoint]
    wait_seconds: int | None
    haul_seconds: int | None
    dump_seconds: int | None
    received_at: dt.datetime
    dump_received_at: dt.datetime | None
    passed_checks: list[PassedCheck]
    signature: TicketSignatureOut
    verification_url: str
    history: list[TicketEventOut] = Field(description="Oldest first.")
    overlapping_tickets: list[TicketOut]
    requires_overlap_confirmation: bool
    invoice: TicketInvoiceOut | None = Field(description="Null unless the caller may read it.")


class TicketCountsOut(Schema):
    open: int = 0
    submitted: int = 0
    approved: int = 0
    disputed: int = 0
    invoiced: int = 0
    verified: int = Field(description="Submitted tickets without flags.")


class TicketDayTotalsOut(LoadTotalsOut):
    work_date: dt.date


class VerifiedTicketsOut(LoadTotalsOut):
    ticket_ids: list[UUID]


class BulkApprovalOut(Schema):
    approved_count: int
    skipped_count: int


class TicketFleetOption(Schema):
    id: UUID
    name: str


class TicketTruckOption(Schema):
    id: UUID
    number: str
    fleet_company_id: UUID


class TicketFilterOptionsOut(Schema):
    fleets: list[TicketFleetOption]
    trucks: list[TicketTruckOption]


class TicketAssignmentOut(Schema):
    """An assignment that an office entry may name."""

    id: UUID
    date: dt.date
    project_id: UUID
    project_name: str
    time_zone: str
    fleet_name: str
    truck_number: str
    capacity_tons: FixedDecimal
    driver_name: str | None
    load_site_name: str
    dump_site_name: str


class TicketChangedEvent(Schema):
    project_id: UUID
    # None when several tickets changed together.
    ticket_id: UUID | None
