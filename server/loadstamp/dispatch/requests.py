"""Creates, cancels and declines truck requests."""

from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.authorization import (
    get_visible,
    is_reviewer_of,
    select_visible_projects,
    select_visible_requests,
)
from loadstamp.clock import get_today
from loadstamp.context import AppContext
from loadstamp.dispatch.announcements import (
    is_requested_dispatcher,
    notify_about_request,
    publish_request_changes,
    select_project_fleet_ids,
)
from loadstamp.dispatch.schemas import TruckRequestCreate
from loadstamp.dispatch.texts import DispatchMessage
from loadstamp.dispatch.withdrawal import announce_withdrawal, withdraw_assignments
from loadstamp.errors import ConflictError, InvalidInputError
from loadstamp.models.accounts import Company, User
from loadstamp.models.dispatch import (
    Assignment,
    AssignmentState,
    EndReason,
    FleetAnswer,
    RequestFleet,
    RequestState,
    TruckRequest,
)
from loadstamp.models.projects import Project, ProjectStatus, Site, SiteType
from loadstamp.tracking.shifts import end_assignments


def require_active_project(project: Project) -> None:
    if project.status == ProjectStatus.CLOSED:
        raise ConflictError("project_closed", f"Project {project.id} is closed.")


def require_uncancelled_request(request: TruckRequest) -> None:
    if request.state == RequestState.CANCELLED:
        raise ConflictError("request_cancelled", f"TruckRequest {request.id} is cancelled.")


async def lock_request(db: AsyncSession, user: User, request_id: UUID) -> TruckRequest:
    """Lock a request until the commit. Every change of its answers or trucks holds this lock."""
    return await get_visible(db, select_visible_requests(user), request_id, lock=True)


async def check_sites_and_fleets(db: AsyncSession, body: TruckRequestCreate) -> None:
    sites = await db.execute(
        select(Site.id, Site.type).where(
            Site.project_id == body.project_id, Site.archived_at.is_(None)
        )
    )
    site_types = {site_id: site_type for site_id, site_type in sites}
    chosen_types = (site_types.get(body.load_site_id), site_types.get(body.dump_site_id))
    if chosen_types != (SiteType.LOAD, SiteType.DUMP):
        raise InvalidInputError(
            "request_site_unavailable",
            "loadSiteId and dumpSiteId must be a current load site and dump site of the project.",
        )
    if not body.fleet_ids.issubset(await db.scalars(select_project_fleet_ids(body.project_id))):
        raise InvalidInputError(
            "request_fleet_unavailable",
            "Each of fleetIds must be the company id of an active fleet on the project.",
        )


async def send_request(
    context: AppContext, db: AsyncSession, user: User, body: TruckRequestCreate
) -> None:
    """Store a request and notify its fleets. A repeated `body.id` changes nothing."""
    project = await get_visible(db, select_visible_projects(user), body.project_id)
    require_active_project(project)
    await check_sites_and_fleets(db, body)
    request = await db.scalar(
        insert(TruckRequest)
        .values(body.model_dump(by_alias=False, exclude={"fleet_ids"}))
        .on_conflict_do_nothing()
        .returning(TruckRequest)
    )
    if request is None:
        return
    db.add_all(
        RequestFleet(request_id=request.id, fleet_company_id=fleet_id)
        for fleet_id in body.fleet_ids
    )
    await db.commit()

    await publish_request_changes(context, [request])
    await notify_about_request(
        context, is_requested_dispatcher(request), DispatchMessage.REQUEST_CREATED, request, project
    )


async def cancel_request(
    context: AppContext, db: AsyncSession, user: User, request_id: UUID
) -> None:
    """Cancel a request and its unstarted assignments. Running shifts may finish."""
    request = await lock_request(db, user, request_id)
    if request.state == RequestState.CANCELLED:
        return
    project = await db.get_one(Project, request.project_id)
    request.state = RequestState.CANCELLED
    is_on_request = Assignment.request_id == request.id
    withdrawn = await withdraw_assignments(db, is_on_request, include_active=False)
    if request.date >= get_today(project.time_zone):
        # A paused shift could otherwise start again on its work date.
        is_paused = is_on_request & (Assignment.state == AssignmentState.ENDED)
        withdrawn += await end_assignments(db, is_paused, EndReason.CANCELLED)
    active_driver_ids = await db.scalars(
        select(Assignment.driver_id).where(
            is_on_request, Assignment.state == AssignmentState.ACTIVE
        )
    )
    await db.commit()

    await announce_withdrawal(context, withdrawn)
    await publish_request_changes(context, [request])
    audience = or_(
        is_requested_dispatcher(request, include_declined=False),
        User.id.in_(active_driver_ids.all()),
    )
    await notify_about_request(
        context, audience, DispatchMessage.REQUEST_CANCELLED, request, project
    )


async def decline_request(
    context: AppContext, db: AsyncSession, dispatcher: User, request_id: UUID, reason: str
) -> None:
    request = await lock_request(db, dispatcher, request_id)
    require_uncancelled_request(request)
    recipient = await db.get_one(RequestFleet, (request.id, dispatcher.company_id))
    if recipient.answer == FleetAnswer.ACCEPTED:
        raise ConflictError(
            "request_has_trucks", f"The fleet has trucks assigned to TruckRequest {request.id}."
        )
    if recipient.decline_reason == reason:
        return
    recipient.answer, recipient.decline_reason = FleetAnswer.DECLINED, reason
    project = await db.get_one(Project, request.project_id)
    fleet = await db.get_one(Company, dispatcher.company_id)
    await db.commit()

    await publish_request_changes(context, [request])
    await notify_about_request(
        context,
        is_reviewer_of(project.id),
        DispatchMessage.REQUEST_DECLINED,
        request,
        project,
        name=fleet.name,
        reason=reason,
    )
