from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from loadstamp.load_totals import LoadTotalsOut
from loadstamp.models.fleets import TruckType
from loadstamp.models.projects import ProjectStatus, SiteType
from loadstamp.models.tracking import HaulStatus, LocationIssue
from loadstamp.schemas import CalendarDate, Latitude, Longitude, Name, Schema

MAX_SITE_COUNT = 50
MAX_MEMBER_COUNT = 200
TIME_ZONES = available_timezones() - {"localtime", "Factory"}


def check_time_zone(name: str) -> str:
    if name not in TIME_ZONES:
        raise ValueError("timeZone must be an IANA time zone name")
    return name


TimeZone = Annotated[str, AfterValidator(check_time_zone)]
# Amounts are stored in cents, so every currency here has two decimal places.
Currency = Literal["USD", "CAD", "MXN", "EUR", "GBP", "AUD", "NZD"]


class SiteUpdate(Schema):
    """A site to save. An `id` that the project does not have adds a site."""

    id: UUID = Field(default_factory=uuid4)
    name: Name
    type: SiteType
    lat: Latitude
    lng: Longitude
    radius_m: Annotated[int, Field(ge=25, le=2000)]


class ProjectUpdate(Schema):
    """Replaces the project's values. Omitted `currency` and `memberIds` stay unchanged."""

    name: Name
    job_number: Name
    start_date: CalendarDate
    end_date: CalendarDate | None = None
    time_zone: TimeZone
    currency: Currency | None = None
    sites: Annotated[list[SiteUpdate], Field(min_length=1, max_length=MAX_SITE_COUNT)]
    member_ids: Annotated[list[UUID], Field(max_length=MAX_MEMBER_COUNT)] | None = None


class ProjectCreate(ProjectUpdate):
    id: UUID = Field(default_factory=uuid4)


class SiteOut(Schema):
    id: UUID
    project_id: UUID
    name: str
    type: SiteType
    lat: float
    lng: float
    radius_m: int


class ProjectOut(Schema):
    id: UUID
    company_id: UUID
    name: str
    job_number: str
    start_date: date
    end_date: date | None
    time_zone: str
    currency: str
    status: ProjectStatus
    # Empty for a fleet's users.
    member_ids: list[UUID]
    sites: list[SiteOut]


class ActiveTruckOut(Schema):
    status: HaulStatus
    updated_at: datetime | None
    location_issue: LocationIssue | None


class ProjectSummaryOut(ProjectOut):
    """A project with counts of the work that the user may see."""

    active_trucks: list[ActiveTruckOut]
    today_load_count: int
    pending_ticket_count: int


class HourlyLoadsOut(LoadTotalsOut):
    starts_at: datetime


class FleetActivityOut(LoadTotalsOut):
    """One fleet's work today."""

    fleet_link_id: UUID
    fleet_company_id: UUID
    name: str
    active_truck_count: int


class ReviewCountsOut(Schema):
    verified_count: int
    flagged_count: int
    disputed_count: int


class OpenRequestOut(Schema):
    id: UUID
    date: date
    truck_type: TruckType
    quantity: int
    assigned_count: int


class SetupProgressOut(Schema):
    has_invited_fleet: bool
    has_active_fleet: bool
    has_fleet_without_rate: bool
    has_request: bool


class DashboardOut(Schema):
    project: ProjectOut
    date: date
    totals: LoadTotalsOut
    average_cycle_seconds: float | None
    # Only the hours in which a load was dumped, in time order.
    hours: list[HourlyLoadsOut]
    review: ReviewCountsOut
    # The requests that still need trucks, the earliest first.
    open_requests: list[OpenRequestOut]
    fleets: list[FleetActivityOut]
    setup: SetupProgressOut
