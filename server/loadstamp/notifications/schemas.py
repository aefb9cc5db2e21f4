from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from loadstamp.models.notifications import SubjectType
from loadstamp.pagination import MAX_PAGE_SIZE
from loadstamp.schemas import Schema


class NotificationOut(Schema):
    id: UUID
    title: str
    body: str
    urgent: bool
    subject_type: SubjectType
    subject_id: UUID
    created_at: datetime


class NotificationAcknowledgement(Schema):
    notification_ids: Annotated[list[UUID], Field(max_length=MAX_PAGE_SIZE)]


class DeviceTokenCreate(Schema):
    # APNs and FCM tokens are printable ASCII.
    device_token: Annotated[str, StringConstraints(max_length=2048, pattern=r"^[!-~]+$")]
