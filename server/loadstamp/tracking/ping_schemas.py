from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from loadstamp.models.dispatch import EndReason
from loadstamp.models.tracking import LocationIssue
from loadstamp.notifications.schemas import NotificationOut
from loadstamp.schemas import Latitude, Longitude, Schema, Timestamp

MAX_PINGS_PER_UPLOAD = 1000


class PingCreate(Schema):
    recorded_at: Timestamp
    lat: Latitude
    lng: Longitude
    accuracy_m: float | None = None
    mocked: bool = False


class PingUpload(Schema):
    assignment_id: UUID
    pings: Annotated[list[PingCreate], Field(max_length=MAX_PINGS_PER_UPLOAD)]
    location_issue: Annotated[
        LocationIssue | None,
        Field(description="The phone's present issue. An upload without one clears it."),
    ] = None


class PingUploadOut(Schema):
    assignment_ended: bool
    ended_at: datetime | None
    end_reason: EndReason | None
    notifications: list[NotificationOut]
