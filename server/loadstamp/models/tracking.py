from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from loadstamp.models.base import Base, Entity


class HaulStatus(StrEnum):
    ON_SITE = auto()
    LOADED = auto()
    EN_ROUTE = auto()
    DUMPING = auto()


# The status of a truck from the start of a shift until its first status event.
INITIAL_STATUS = HaulStatus.EN_ROUTE


class StatusSource(StrEnum):
    MANUAL = auto()
    GEOFENCE = auto()


class LocationIssue(StrEnum):
    DENIED = auto()
    BACKGROUND_DENIED = auto()
    APPROXIMATE = auto()
    TURNED_OFF = auto()


class Ping(Base):
    __tablename__ = "pings"
    # Serves the retention job at almost no cost to inserts.
    __table_args__ = (Index(None, "recorded_at", postgresql_using="brin"),)

    assignment_id: Mapped[UUID] = mapped_column(ForeignKey("assignments.id"), primary_key=True)
    recorded_at: Mapped[datetime] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float | None]
    mocked: Mapped[bool] = mapped_column(default=False)


class TruckStatus(Base):
    """The latest status and position of an assignment's truck."""

    __tablename__ = "truck_statuses"

    assignment_id: Mapped[UUID] = mapped_column(ForeignKey("assignments.id"), primary_key=True)
    status: Mapped[HaulStatus]
    status_since: Mapped[datetime]
    # `lat`, `lng` and `updated_at` describe the latest position, and are NULL before the first.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    updated_at: Mapped[datetime | None]
    location_issue: Mapped[LocationIssue | None]


class StatusEvent(Entity):
    __tablename__ = "status_events"
    __table_args__ = (Index(None, "assignment_id", "at"),)

    assignment_id: Mapped[UUID] = mapped_column(ForeignKey("assignments.id"))
    status: Mapped[HaulStatus]
    at: Mapped[datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    source: Mapped[StatusSource]
