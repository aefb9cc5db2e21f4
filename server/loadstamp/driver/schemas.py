import datetime as dt
from uuid import UUID

from loadstamp.models.fleets import TruckType
from loadstamp.models.projects import SiteType
from loadstamp.models.tickets import TicketState, Unit
from loadstamp.models.tracking import HaulStatus
from loadstamp.schemas import FixedDecimal, Schema


class DriverSiteOut(Schema):
    id: UUID
    name: str
    type: SiteType
    lat: float
    lng: float
    radius_m: int


class DriverProjectOut(Schema):
    id: UUID
    name: str
    job_number: str
    time_zone: str


class DriverTruckOut(Schema):
    id: UUID
    number: str
    type: TruckType
    capacity_tons: FixedDecimal


class DriverAssignmentOut(Schema):
    id: UUID
    date: dt.date
    start_time: dt.time
    notes: str
    project: DriverProjectOut
    truck: DriverTruckOut
    # Every site of the project, because a truck may be redirected.
    sites: list[DriverSiteOut]
    load_site_id: UUID
    dump_site_id: UUID
    # True under a per-ton rate, where a prefilled quantity would be a prefilled price.
    requires_quantity_entry: bool
    # True once the assignment was replaced, cancelled or otherwise cannot start again.
    is_withdrawn: bool
    ended_at: dt.datetime | None


class DriverShiftOut(Schema):
    assignment_id: UUID
    started_at: dt.datetime
    status: HaulStatus
    status_since: dt.datetime


class DriverTicketOut(Schema):
    id: UUID
    number: int
    state: TicketState
    assignment_id: UUID
    project_id: UUID
    time_zone: str
    work_date: dt.date
    material: str
    quantity: FixedDecimal
    unit: Unit
    loaded_at: dt.datetime
    dumped_at: dt.datetime | None
    closed_at: dt.datetime | None
    load_site_name: str
    dump_site_name: str


class DriverWorkOut(Schema):
    """Everything that a phone caches to work a shift offline."""

    assignments: list[DriverAssignmentOut]
    shift: DriverShiftOut | None
    # The latest tickets, newest first, and always the open one.
    tickets: list[DriverTicketOut]
