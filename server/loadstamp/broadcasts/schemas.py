from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from loadstamp.pagination import MAX_PAGE_SIZE
from loadstamp.schemas import Note, Schema


class BroadcastCreate(Schema):
    id: UUID = Field(default_factory=uuid4)
    project_id: UUID
    text: Note
    urgent: bool = False


class BroadcastOut(Schema):
    id: UUID
    project_id: UUID
    project_name: str
    time_zone: str
    sender_id: UUID
    sender_name: str | None
    text: str
    urgent: bool
    sent_at: datetime
    # For a recipient, `read_by` and `recipient_count` cover that recipient alone.
    read_by: list[UUID]
    recipient_count: int


class BroadcastRecipientOut(Schema):
    user_id: UUID
    name: str | None
    fleet_name: str
    read_at: datetime | None


class BroadcastAudienceOut(Schema):
    recipient_count: int


class BroadcastReadsCreate(Schema):
    broadcast_ids: Annotated[list[UUID], Field(max_length=MAX_PAGE_SIZE)]


class BroadcastEvent(Schema):
    broadcast_id: UUID
    project_id: UUID


class BroadcastReadEvent(Schema):
    project_id: UUID
