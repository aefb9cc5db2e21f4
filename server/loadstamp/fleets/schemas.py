from datetime import date, datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from loadstamp.load_totals import LoadTotalsOut
from loadstamp.models.fleets import FleetLinkStatus, RateBasis, TruckType
from loadstamp.models.projects import ProjectStatus
from loadstamp.schemas import WITHOUT_NUL, CalendarDate, Email, FixedDecimal, Name, Quantity, Schema

MAX_CAPACITY_TONS = 400
MAX_RATE_CENTS = 10_000_000
MAX_LINKED_PROJECT_COUNT = 1000

TruckLabel = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=20, pattern=WITHOUT_NUL)
]


class TruckUpdate(Schema):
    number: TruckLabel
    plate: TruckLabel
    type: TruckType
    capacity_tons: Annotated[Quantity, Field(le=MAX_CAPACITY_TONS)]


class TruckCreate(TruckUpdate):
    id: UUID = Field(default_factory=uuid4)


class TruckOut(Schema):
    id: UUID
    fleet_company_id: UUID
    number: str
    plate: str
    type: TruckType
    capacity_tons: FixedDecimal


class RateCreate(Schema):
    """Without `effectiveDate`, a first rate covers all earlier work; a later one starts today."""

    id: UUID = Field(default_factory=uuid4)
    project_id: UUID
    fleet_company_id: UUID
    basis: RateBasis
    amount_cents: Annotated[int, Field(gt=0, le=MAX_RATE_CENTS)]
    currency: str | None = None
    effective_date: CalendarDate | None = None


class RateOut(Schema):
    id: UUID
    project_id: UUID
    fleet_company_id: UUID
    basis: RateBasis
    amount_cents: int
    currency: str
    effective_date: date
    created_at: datetime


class FleetProjectsUpdate(Schema):
    project_ids: Annotated[list[UUID], Field(max_length=MAX_LINKED_PROJECT_COUNT)]


class FleetInviteCreate(Schema):
    dispatcher_email: Email


class FleetLinkCreate(FleetProjectsUpdate, FleetInviteCreate):
    id: UUID = Field(default_factory=uuid4)
    company_name: Name


class FleetInviteOut(Schema):
    id: UUID
    email: str
    expires_at: datetime


class FleetProjectOut(Schema):
    id: UUID
    name: str
    status: ProjectStatus
    time_zone: str
    currency: str
    # The rate in force today.
    rate: RateOut | None


class FleetLinkOut(Schema):
    id: UUID
    contractor_id: UUID
    contractor_name: str
    fleet_company_id: UUID | None
    company_name: str
    status: FleetLinkStatus
    # The invite that is neither redeemed nor revoked. Only managers receive it.
    invite_code: str | None
    invite: FleetInviteOut | None
    # Limited to the projects that the user may see, as are the counts.
    project_ids: list[UUID]
    projects: list[FleetProjectOut]
    active_truck_count: int
    today_load_count: int


class FleetAssignmentOut(Schema):
    id: UUID
    project_id: UUID
    project_name: str
    truck_id: UUID
    truck_number: str
    driver_name: str | None


class FleetContactOut(Schema):
    name: str
    email: str


class FleetLinkDetailOut(FleetLinkOut):
    # Here `projects` also holds those that the fleet has left with unbilled tickets.
    dispatchers: list[FleetContactOut]
    # The trucks that were assigned to the contractor's projects.
    trucks: list[TruckOut]
    active_assignments: list[FleetAssignmentOut]
    totals: LoadTotalsOut
