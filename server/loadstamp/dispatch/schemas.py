import datetime as dt
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, PlainSerializer, model_validator

from loadstamp.models.dispatch import AssignmentState, EndReason, FleetAnswer, RequestState
from loadstamp.models.fleets import RateBasis, TruckType
from loadstamp.schemas import CalendarDate, FixedDecimal, Note, OptionalNote, Schema

MAX_TRUCK_COUNT = 50
MAX_FLEET_COUNT = 100


def check_naive_time(value: dt.time) -> dt.time:
    if value.tzinfo is not None:
        raise ValueError("time must have no UTC offset, because it is in the project's time zone")
    return value


def format_clock_time(value: dt.time) -> str:
    return value.isoformat("minutes")


# Serialized as "06:30".
ClockTime = Annotated[
    dt.time,
    AfterValidator(check_naive_time),
    PlainSerializer(format_clock_time, return_type=str, when_used="json"),
]


class RequestView(StrEnum):
    # Still needs trucks.
    INCOMING = auto()
    # Has trucks whose work is not over.
    SCHEDULED = auto()
    # Incoming or scheduled.
    UPCOMING = auto()
    PAST = auto()


class BookingWarning(StrEnum):
    TRUCK_DOUBLE_BOOKED = auto()
    DRIVER_DOUBLE_BOOKED = auto()


class TruckRequestCreate(Schema):
    id: UUID = Field(default_factory=uuid4)
    project_id: UUID
    truck_type: TruckType
    quantity: Annotated[int, Field(ge=1, le=MAX_TRUCK_COUNT)]
    date: CalendarDate
    start_time: ClockTime
    load_site_id: UUID
    dump_site_id: UUID
    notes: OptionalNote = ""
    fleet_ids: Annotated[set[UUID], Field(min_length=1, max_length=MAX_FLEET_COUNT)]


class RequestDecline(Schema):
    reason: Note


class Pairing(Schema):
    """A truck and its driver. `id` becomes the id of their assignment."""

    id: UUID = Field(default_factory=uuid4)
    truck_id: UUID
    driver_id: UUID


class AssignmentCreate(Pairing):
    request_id: UUID


class AssignmentBatchCreate(Schema):
    assignments: Annotated[list[Pairing], Field(min_length=1, max_length=MAX_TRUCK_COUNT)]

    @model_validator(mode="after")
    def check_unique_ids(self) -> Self:
        ids = {pairing.id for pairing in self.assignments}
        truck_ids = {pairing.truck_id for pairing in self.assignments}
        if min(len(ids), len(truck_ids)) < len(self.assignments):
            raise ValueError("assignments must not repeat an id or a truckId")
        return self


class AssignmentOut(Schema):
    id: UUID
    request_id: UUID
    project_id: UUID
    fleet_company_id: UUID
    truck_id: UUID
    truck_number: str
    truck_type: TruckType
    driver_id: UUID
    driver_name: str | None
    date: dt.date
    state: AssignmentState
    started_at: dt.datetime | None
    ended_at: dt.datetime | None
    end_reason: EndReason | None
    # Empty for a contractor, who must not learn of a fleet's other work.
    warnings: list[BookingWarning]


class RequestRateOut(Schema):
    basis: RateBasis
    amount_cents: int
    currency: str


class RequestFleetOut(Schema):
    fleet_company_id: UUID
    name: str
    answer: FleetAnswer
    decline_reason: str | None
    assigned_count: int
    rate: RequestRateOut | None


class TruckRequestOut(Schema):
    id: UUID
    project_id: UUID
    project_name: str
    is_project_closed: bool
    contractor_name: str
    time_zone: str
    truck_type: TruckType
    quantity: int
    date: dt.date
    start_time: ClockTime
    load_site_id: UUID
    load_site_name: str
    dump_site_id: UUID
    dump_site_name: str
    notes: str
    state: RequestState
    # Counts the trucks of every fleet.
    assigned_count: int
    # For a dispatcher, `fleet_ids` and `fleets` hold their own fleet alone.
    fleet_ids: list[UUID]
    fleets: list[RequestFleetOut]


class TruckRequestDetailOut(TruckRequestOut):
    assignments: list[AssignmentOut]


class RequestCountsOut(Schema):
    incoming: int
    scheduled: int
    upcoming: int


class BookingOut(Schema):
    """An assignment that has not ended, on the date of the request that is being filled."""

    assignment_id: UUID
    request_id: UUID
    truck_id: UUID
    driver_id: UUID
    project_name: str
    start_time: ClockTime


class CandidateTruckOut(Schema):
    id: UUID
    number: str
    type: TruckType
    capacity_tons: FixedDecimal
    last_driver_id: UUID | None


class CandidateDriverOut(Schema):
    id: UUID
    name: str


class CandidatesOut(Schema):
    trucks: list[CandidateTruckOut]
    drivers: list[CandidateDriverOut]
    bookings: list[BookingOut]


class RequestChangedEvent(Schema):
    request_id: UUID
    project_id: UUID
    state: RequestState
