import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from loadstamp.models.base import Base, Entity
from loadstamp.models.fleets import TruckType

# The server and the phone each end a shift this long after its start.
SHIFT_TIMEOUT = dt.timedelta(hours=16)


class RequestState(StrEnum):
    OPEN = auto()
    PARTIALLY_FILLED = auto()
    FILLED = auto()
    CANCELLED = auto()


class FleetAnswer(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()


class AssignmentState(StrEnum):
    ASSIGNED = auto()
    ACTIVE = auto()
    ENDED = auto()


class EndReason(StrEnum):
    DRIVER = auto()
    DISPATCHER = auto()
    TIMEOUT = auto()
    # A later shift started for the same driver or truck.
    SUPERSEDED = auto()
    # An assignment that ended for one of the following reasons cannot start again.
    REPLACED = auto()
    CANCELLED = auto()


class TruckRequest(Entity):
    __tablename__ = "truck_requests"
    __table_args__ = (
        CheckConstraint("quantity BETWEEN 1 AND 50", name="quantity_range"),
        Index(None, "project_id", "date"),
    )

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"))
    truck_type: Mapped[TruckType]
    quantity: Mapped[int]
    date: Mapped[dt.date]
    # Wall-clock time in the project's time zone.
    start_time: Mapped[dt.time]
    load_site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    dump_site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    notes: Mapped[str] = mapped_column(default="")
    state: Mapped[RequestState] = mapped_column(default=RequestState.OPEN)


class RequestFleet(Base):
    """A fleet that received a request, and its answer."""

    __tablename__ = "request_fleets"

    request_id: Mapped[UUID] = mapped_column(ForeignKey("truck_requests.id"), primary_key=True)
    fleet_company_id: Mapped[UUID] = mapped_column(
        ForeignKey("companies.id"), primary_key=True, index=True
    )
    answer: Mapped[FleetAnswer] = mapped_column(default=FleetAnswer.PENDING)
    decline_reason: Mapped[str | None]


class Assignment(Entity):
    __tablename__ = "assignments"
    __table_args__ = (
        Index(None, "project_id", "date"),
        Index(None, "driver_id", "date"),
        Index(None, "truck_id", "date"),
        Index(
            "uq_assignments_active_driver",
            "driver_id",
            unique=True,
            postgresql_where=text("state = 'active'"),
        ),
        Index(
            "uq_assignments_active_truck",
            "truck_id",
            unique=True,
            postgresql_where=text("state = 'active'"),
        ),
    )

    request_id: Mapped[UUID] = mapped_column(ForeignKey("truck_requests.id"), index=True)
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"))
    fleet_company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    truck_id: Mapped[UUID] = mapped_column(ForeignKey("trucks.id"))
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The work date: a night shift belongs to the date on which it was scheduled to start.
    date: Mapped[dt.date]
    state: Mapped[AssignmentState] = mapped_column(default=AssignmentState.ASSIGNED)
    ended_at: Mapped[dt.datetime | None]
    end_reason: Mapped[EndReason | None]


class Shift(Entity):
    """One interval of work on an assignment. A restart after a pause adds a row."""

    __tablename__ = "shifts"
    __table_args__ = (
        UniqueConstraint("assignment_id", "started_at"),
        Index(
            "uq_shifts_open_assignment",
            "assignment_id",
            unique=True,
            postgresql_where=text("ended_at IS NULL"),
        ),
    )

    assignment_id: Mapped[UUID] = mapped_column(ForeignKey("assignments.id"))
    started_at: Mapped[dt.datetime]
    ended_at: Mapped[dt.datetime | None]
