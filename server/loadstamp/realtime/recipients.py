"""Selects of the rows `(session id, key)`, for `Publisher.fetch_recipients`."""

from collections.abc import Collection
from typing import Protocol
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.orm import aliased

from loadstamp.authorization import is_dispatcher_of, is_reviewer_of, select_recipient_session_ids
from loadstamp.models.accounts import User
from loadstamp.models.projects import Project

RecipientSelect = Select[UUID, UUID]


class DriverWork(Protocol):
    """An assignment, a ticket, or a row with these of their columns."""

    @property
    def project_id(self) -> UUID: ...
    @property
    def fleet_company_id(self) -> UUID: ...
    @property
    def driver_id(self) -> UUID: ...


def select_reviewers_by_project(project_ids: Collection[UUID]) -> RecipientSelect:
    project = aliased(Project)
    return (
        select_recipient_session_ids(is_reviewer_of(project.id))
        .join(project, project.company_id == User.company_id)
        .where(project.id.in_(project_ids))
        .add_columns(project.id)
    )


def select_dispatchers_by_fleet(fleet_company_ids: Collection[UUID]) -> RecipientSelect:
    audience = is_dispatcher_of(fleet_company_ids)
    return select_recipient_session_ids(audience).add_columns(User.company_id)


def select_sessions_by_user(user_ids: Collection[UUID]) -> RecipientSelect:
    return select_recipient_session_ids(User.id.in_(user_ids)).add_columns(User.id)


def select_work_parties(work: Collection[DriverWork]) -> list[RecipientSelect]:
    """Return the selects of the reviewers, the dispatchers and the drivers of `work`."""
    return [
        select_reviewers_by_project({item.project_id for item in work}),
        select_dispatchers_by_fleet({item.fleet_company_id for item in work}),
        select_sessions_by_user({item.driver_id for item in work}),
    ]
