"""SQL conditions for whether a request or an assignment still calls for work."""

from datetime import date, datetime, timedelta

from sqlalchemy import ColumnElement, Date, SQLColumnExpression, and_, cast, func, or_, select

from loadstamp.authorization import is_current_member
from loadstamp.clock import get_now
from loadstamp.models.accounts import User
from loadstamp.models.dispatch import SHIFT_TIMEOUT, Assignment, RequestState, TruckRequest
from loadstamp.models.fleets import FleetLink, FleetLinkProject, FleetLinkStatus, Truck
from loadstamp.models.projects import Project, ProjectStatus


def build_project_date(instant: datetime | SQLColumnExpression[datetime]) -> ColumnElement[date]:
    return cast(func.timezone(Project.time_zone, instant), Date)


def get_earliest_current_date() -> date:
    """Return a lower bound on the date of a current request, in any time zone."""
    return (get_now() - SHIFT_TIMEOUT).date() - timedelta(days=1)


def is_current_request() -> ColumnElement[bool]:
    """Match the requests for today or later, and night shifts that may still be running.

    The select must join `Project`.
    """
    now = get_now()
    starts_at = func.timezone(Project.time_zone, TruckRequest.date.op("+")(TruckRequest.start_time))
    return and_(
        # Skips older rows without converting them.
        TruckRequest.date >= get_earliest_current_date(),
        or_(TruckRequest.date >= build_project_date(now), starts_at > now - SHIFT_TIMEOUT),
    )


def is_assignment_in_force() -> ColumnElement[bool]:
    """Match the assignments whose request, project, fleet link, truck and driver all remain.

    A withdrawal leaves finished assignments as they are, so a restart must check this.
    """
    return (
        select(FleetLinkProject.project_id)
        .join(FleetLink)
        .join(Project, Project.id == FleetLinkProject.project_id)
        .join(TruckRequest, TruckRequest.project_id == Project.id)
        .join(Truck, Truck.fleet_company_id == FleetLink.fleet_company_id)
        .join(User, User.company_id == FleetLink.fleet_company_id)
        .where(
            TruckRequest.id == Assignment.request_id,
            TruckRequest.state != RequestState.CANCELLED,
            Project.status == ProjectStatus.ACTIVE,
            FleetLink.status == FleetLinkStatus.ACTIVE,
            Truck.id == Assignment.truck_id,
            Truck.archived_at.is_(None),
            User.id == Assignment.driver_id,
            is_current_member(),
        )
        .correlate(Assignment)
        .exists()
    )
