from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from loadstamp.clock import get_now
from loadstamp.models.base import Base


class SubjectType(StrEnum):
    """What a notification opens when it is tapped."""

    BROADCAST = auto()
    REQUEST = auto()
    ASSIGNMENT = auto()
    TICKET = auto()
    INVOICE = auto()
    FLEET_LINK = auto()


class Notification(Base):
    """One recipient's copy of a notification. The copies of one send share their `id`."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(
            "ix_notifications_undelivered",
            "user_id",
            "created_at",
            postgresql_where=text("delivered_at IS NULL"),
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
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
