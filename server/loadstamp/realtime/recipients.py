"""Selects of the rows `(session id, key)`, for `Publisher.fetch_recipients`.

Each is built once, because building one takes longer than running it.
"""

from functools import cache
from typing import Protocol
from uuid import UUID

from sqlalchemy import CompoundSelect, Select, literal, union_all
from sqlalchemy.orm import aliased

from loadstamp.authorization import is_reviewer_of, select_recipient_session_ids
from loadstamp.database import is_in_parameter
from loadstamp.models.accounts import Role, User
from loadstamp.models.projects import Project

RecipientSelect = Select[UUID, UUID]


class FleetWork(Protocol):
    """An assignment, a ticket, a truck status, or a row with these of their columns."""

    @property
    def project_id(self) -> UUID: ...
    @property
    def fleet_company_id(self) -> UUID: ...


class DriverWork(FleetWork, Protocol):
    @property
    def driver_id(self) -> UUID: ...


@cache
def select_reviewers_by_project() -> RecipientSelect:
    """Takes the parameter `project_ids`."""
    project = aliased(Project)
    return (
        select_recipient_session_ids(is_reviewer_of(project.id))
        .join(project, project.company_id == User.company_id)
        .where(is_in_parameter(project.id, "project_ids"))
        .add_columns(project.id)
    )


@cache
def select_dispatchers_by_fleet() -> RecipientSelect:
    """Takes the parameter `fleet_company_ids`."""
    audience = (User.role == Role.DISPATCHER) & is_in_parameter(
        User.company_id, "fleet_company_ids"
    )
    return select_recipient_session_ids(audience).add_columns(User.company_id)


@cache
def select_sessions_by_user() -> RecipientSelect:
    """Takes the parameter `user_ids`."""
    return select_recipient_session_ids(is_in_parameter(User.id, "user_ids")).add_columns(User.id)


@cache
def combine_selects(*queries: RecipientSelect) -> CompoundSelect[UUID, UUID, int]:
    """Return the union of `queries`, with the index of its select in each row."""
    return union_all(*(query.add_columns(literal(index)) for index, query in enumerate(queries)))
