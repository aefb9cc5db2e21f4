from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from loadstamp.models.base import Base, Entity


class ProjectStatus(StrEnum):
    ACTIVE = auto()
    CLOSED = auto()


class SiteType(StrEnum):
    LOAD = auto()
    DUMP = auto()


class Project(Entity):
    __tablename__ = "projects"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    name: Mapped[str]
    job_number: Mapped[str]
    start_date: Mapped[date]
    end_date: Mapped[date | None]
    time_zone: Mapped[str]
    currency: Mapped[str] = mapped_column(default="USD")
    status: Mapped[ProjectStatus] = mapped_column(default=ProjectStatus.ACTIVE)
    last_ticket_number: Mapped[int] = mapped_column(default=0)


class ProjectMember(Base):
    """A superintendent's access to a project."""

    __tablename__ = "project_members"

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)


class Site(Entity):
    __tablename__ = "sites"
    __table_args__ = (CheckConstraint("radius_m BETWEEN 25 AND 2000", name="radius_range"),)

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"), index=True)
    name: Mapped[str]
    type: Mapped[SiteType]
    lat: Mapped[float]
    lng: Mapped[float]
    radius_m: Mapped[int]
    archived_at: Mapped[datetime | None]


class SiteVersion(Entity):
    """The values that a site had until an edit at `valid_until`."""

    __tablename__ = "site_versions"

    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"), index=True)
    name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    radius_m: Mapped[int]
    valid_until: Mapped[datetime]
