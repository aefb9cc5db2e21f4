from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from loadstamp.models.base import Base, Entity


class SubjectType(StrEnum):
    """What a notification opens when it is tapped."""

    BROADCAST = auto()
    REQUEST = auto()
    ASSIGNMENT = auto()
    TICKET = auto()
    INVOICE = auto()
    FLEET_LINK = auto()


class Notification(Entity):
    __tablename__ = "notifications"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    title: Mapped[str]
    body: Mapped[str]
    urgent: Mapped[bool]
    subject_type: Mapped[SubjectType]
    subject_id: Mapped[UUID]
    # NULL until a phone acknowledges that it displayed the notification.
    delivered_at: Mapped[datetime | None]


class DeviceToken(Base):
    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
