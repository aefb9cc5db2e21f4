"""Socket events and notifications about requests. Call these functions after the commit."""

from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select

from loadstamp.authorization import is_reviewer_of
from loadstamp.context import AppContext
from loadstamp.dispatch.schemas import RequestChangedEvent
from loadstamp.dispatch.texts import DispatchMessage, compose_request_text
from loadstamp.gateways.push import Subject
from loadstamp.models.accounts import Role, User
from loadstamp.models.dispatch import FleetAnswer, RequestFleet, TruckRequest
from loadstamp.models.fleets import FleetLink, FleetLinkProject, FleetLinkStatus
from loadstamp.models.notifications import SubjectType
from loadstamp.models.projects import Project
from loadstamp.notifications.sending import notify_users


def select_project_fleet_ids(project_id: UUID) -> Select[UUID | None]:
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


async def publish_request_change(context: AppContext, request: TruckRequest) -> None:
    """Emit `request:changed` to the reviewers' project rooms and the dispatchers' own rooms."""
    project_id = request.project_id
    event = RequestChangedEvent(request_id=request.id, project_id=project_id, state=request.state)
    publish = partial(context.publisher.publish_event, "request:changed", event)
    await publish(is_reviewer_of(project_id), project_id=project_id)
    await publish(is_requested_dispatcher(request))


async def notify_about_request(
    context: AppContext,
    audience: ColumnElement[bool],
    message: DispatchMessage,
    request: TruckRequest,
    project: Project,
    *,
    subject: Subject | None = None,
    name: str = "",
    reason: str = "",
) -> None:
    """Push `message`. A tap opens `subject`, which defaults to `request`."""
    await notify_users(
        context,
        audience,
        subject or Subject(SubjectType.REQUEST, request.id),
        partial(compose_request_text, message, request, project.name, name=name, reason=reason),
    )
