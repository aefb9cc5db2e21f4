from datetime import date, datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from loadstamp.models.dispatch import AssignmentState, EndReason
from loadstamp.models.tracking import HaulStatus, LocationIssue, StatusSource
from loadstamp.schemas import Latitude, Longitude, Schema, Timestamp


class ShiftStart(Schema):
    started_at: Timestamp


class ShiftEnd(Schema):
    ended_at: Timestamp


class AssignmentStateOut(Schema):
    """The reply to a shift start or end, and the payload of `assignment:changed`."""

    id: UUID
    request_id: UUID
    project_id: UUID
    truck_id: UUID
    driver_id: UUID
    date: date
    state: AssignmentState
    ended_at: datetime | None
    end_reason: EndReason | None


class StatusEventCreate(Schema):
    id: UUID = Field(default_factory=uuid4)
    assignment_id: UUID
    status: HaulStatus
    at: Timestamp
    lat: Latitude | None = None
    lng: Longitude | None = None
    source: StatusSource


class StatusEventOut(Schema):
    id: UUID
    assignment_id: UUID
    status: HaulStatus
    at: datetime
    source: StatusSource


class TruckStatusOut(Schema):
    assignment_id: UUID
    project_id: UUID
    truck_id: UUID
    truck_number: str
    fleet_company_id: UUID
    fleet_name: str
    driver_name: str | None
    work_date: date
    status: HaulStatus
    status_since: datetime
    lat: float | None
    lng: float | None
    updated_at: Annotated[datetime | None, Field(description="The time of the latest position.")]
    location_issue: LocationIssue | None


class TrailPointOut(Schema):
    recorded_at: datetime
    lat: float
    lng: float


class TrailOut(Schema):
    points: list[TrailPointOut]
