"""Query parts that the counts of projects, fleets and the dashboard share."""

from collections import Counter
from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, any_, exists, func, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from loadstamp.clock import get_today
from loadstamp.models.dispatch import Assignment, AssignmentState
from loadstamp.models.fleets import FleetLink, FleetLinkProject
from loadstamp.models.projects import Project
from loadstamp.models.tickets import Ticket

IS_COMPLETED_LOAD = Ticket.dumped_at.is_not(None)
IS_ACTIVE_ASSIGNMENT = Assignment.state == AssignmentState.ACTIVE


def is_ticket_of_today(projects: Iterable[Project]) -> ColumnElement[bool]:
    """Match the tickets of each project's current date, and of shifts that are still active."""
    todays_dates = {project.id: get_today(project.time_zone) for project in projects}
    todays_keys = list(todays_dates.items())
    overnight_ids = select(Assignment.id).where(
        Assignment.project_id.in_(todays_dates),
        tuple_(Assignment.project_id, Assignment.date).not_in(todays_keys),
        IS_ACTIVE_ASSIGNMENT,
    )
    # Unlike `IN (subquery)`, `= ANY(array)` lets both sides of the OR use an index.
    return or_(
        tuple_(Ticket.project_id, Ticket.work_date).in_(todays_keys),
        Ticket.assignment_id == any_(func.array(overnight_ids.correlate(None).scalar_subquery())),
    )


def is_listed_link(project_id: UUID) -> ColumnElement[bool]:
    """Match the fleet links, of any status, whose projects include `project_id`."""
    return exists().where(
        FleetLinkProject.fleet_link_id == FleetLink.id, FleetLinkProject.project_id == project_id
    )


async def count_rows_by(
    db: AsyncSession, rows: Select[Any], key: InstrumentedAttribute[UUID]
) -> Counter[UUID]:
    """Return how many of `rows` have each value of the column `key`."""
    counts = await db.execute(rows.with_only_columns(key, func.count()).group_by(key))
    return Counter(dict(counts.all()))
