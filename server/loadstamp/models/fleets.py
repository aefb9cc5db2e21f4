from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from loadstamp.models.base import Base, Entity


class FleetLinkStatus(StrEnum):
    INVITED = auto()
    ACTIVE = auto()
    REMOVED = auto()


class RateBasis(StrEnum):
    PER_LOAD = auto()
    PER_TON = auto()
    PER_HOUR = auto()


class TruckType(StrEnum):
    TANDEM = auto()
    TRIAXLE = auto()
    SEMI_END = auto()
    SIDE_DUMP = auto()


class FleetLink(Entity):
    __tablename__ = "fleet_links"
    __table_args__ = (UniqueConstraint("contractor_id", "fleet_company_id"),)

    contractor_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    fleet_company_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id"), index=True)
    # The name that the contractor typed in the invite.
    company_name: Mapped[str]
    status: Mapped[FleetLinkStatus] = mapped_column(default=FleetLinkStatus.INVITED)


class FleetLinkProject(Base):
    __tablename__ = "fleet_link_projects"

    fleet_link_id: Mapped[UUID] = mapped_column(ForeignKey("fleet_links.id"), primary_key=True)
    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id"), primary_key=True, index=True
    )


class Rate(Entity):
    """Append-only. Among rates with one `effective_date`, the latest `created_at` applies."""

    __tablename__ = "rates"
    __table_args__ = (Index(None, "project_id", "fleet_company_id", "effective_date"),)

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"))
    fleet_company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    basis: Mapped[RateBasis]
    amount_cents: Mapped[int]
    currency: Mapped[str]
    effective_date: Mapped[date]


class Truck(Entity):
    __tablename__ = "trucks"
    __table_args__ = (
        Index(
            "uq_trucks_current_number",
            "fleet_company_id",
            text("lower(number)"),
            unique=True,
            postgresql_where=text("archived_at IS NULL"),
        ),
    )

    fleet_company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    number: Mapped[str]
    plate: Mapped[str]
    type: Mapped[TruckType]
    capacity_tons: Mapped[Decimal]
    archived_at: Mapped[datetime | None]


class TruckVersion(Entity):
    """The values that a truck had until an edit at `valid_until`."""

    __tablename__ = "truck_versions"

    truck_id: Mapped[UUID] = mapped_column(ForeignKey("trucks.id"), index=True)
    number: Mapped[str]
    capacity_tons: Mapped[Decimal]
    valid_until: Mapped[datetime]
