"""Socket events and notifications about requests. Call these functions after the commit."""

from collections.abc import Sequence
from functools import cache, partial
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, select

from loadstamp.authorization import select_recipient_session_ids
from loadstamp.context import AppContext
from loadstamp.database import is_in_parameter
from loadstamp.dispatch.schemas import RequestChangedEvent
from loadstamp.dispatch.texts import DispatchMessage, compose_request_text
from loadstamp.gateways.push import Subject
from loadstamp.models.accounts import Role, User
from loadstamp.models.dispatch import FleetAnswer, RequestFleet, TruckRequest
from loadstamp.models.fleets import FleetLink, FleetLinkProject, FleetLinkStatus
from loadstamp.models.notifications import SubjectType
from loadstamp.models.projects import Project
from loadstamp.notifications.sending import notify_users
from loadstamp.realtime.recipients import RecipientSelect, select_reviewers_by_project


def select_project_fleet_ids(project_id: UUID | SQLColumnExpression[UUID]) -> Select[UUID | None]:
    return (
        select(FleetLink.fleet_company_id)
        .join(FleetLinkProject)
        .where(
            FleetLinkProject.project_id == project_id, FleetLink.status == FleetLinkStatus.ACTIVE
        )
    )


def is_requested_dispatcher(
    request: TruckRequest, *, include_declined: bool = True
) -> ColumnElement[bool]:
    """Match the dispatchers of the fleets that received `request` and are still on its project."""
    fleet_ids = select(RequestFleet.fleet_company_id).where(
        RequestFleet.request_id == request.id,
        RequestFleet.fleet_company_id.in_(select_project_fleet_ids(request.project_id)),
    )
    if not include_declined:
        fleet_ids = fleet_ids.where(RequestFleet.answer != FleetAnswer.DECLINED)
    return and_(User.role == Role.DISPATCHER, User.company_id.in_(fleet_ids))


@cache
def select_dispatchers_by_request() -> RecipientSelect:
    """Takes the parameter `request_ids`."""
    return (
        select_recipient_session_ids(User.role == Role.DISPATCHER)
        .join(RequestFleet, RequestFleet.fleet_company_id == User.company_id)
        .join(TruckRequest, TruckRequest.id == RequestFleet.request_id)
        .where(
            is_in_parameter(TruckRequest.id, "request_ids"),
            User.company_id.in_(select_project_fleet_ids(TruckRequest.project_id)),
        )
        .add_columns(TruckRequest.id)
    )


async def publish_request_changes(context: AppContext, requests: Sequence[TruckRequest]) -> None:
    """Emit `request:changed` to the reviewers' project rooms and the dispatchers' own rooms."""
    reviewers, dispatchers = await context.publisher.fetch_recipients(
        select_reviewers_by_project(),
        select_dispatchers_by_request(),
        project_ids={request.project_id for request in requests},
        request_ids={request.id for request in requests},
    )
    for request in requests:
        event = RequestChangedEvent(
            request_id=request.id, project_id=request.project_id, state=request.state
        )
        emit = partial(context.publisher.emit_to_sessions, "request:changed", event)
        emit(reviewers[request.project_id], request.project_id)
        emit(dispatchers[request.id], None)


async def notify_about_request(
    context: AppContext,
    audience: ColumnElement[bool],
    message: DispatchMessage,
    request: TruckRequest,
    project: Project,
    *,
    name: str = "",
    reason: str = "",
) -> None:
    await notify_users(
        context,
        audience,
        Subject(SubjectType.REQUEST, request.id),
        partial(compose_request_text, message, request, project.name, name=name, reason=reason),
    )
