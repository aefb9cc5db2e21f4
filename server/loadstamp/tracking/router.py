from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from fastapi import APIRouter, Request

from loadstamp.auth.dependencies import (
    CurrentUser,
    Dispatcher,
    OfficeUser,
    SessionId,
    UploadingUser,
)
from loadstamp.authorization import (
    build_work_scope,
    get_visible,
    require_role,
    select_driven_assignments,
    select_visible_assignments,
    select_visible_projects,
)
from loadstamp.clock import get_now
from loadstamp.context import AppContext
from loadstamp.dependencies import Context, Database, get_context
from loadstamp.models.accounts import Role
from loadstamp.models.dispatch import Assignment, EndReason
from loadstamp.schemas import Page
from loadstamp.tickets.evidence import recheck_tickets
from loadstamp.tracking.ping_schemas import PingUpload, PingUploadOut
from loadstamp.tracking.pings import receive_pings
from loadstamp.tracking.queries import list_trail_points, list_truck_statuses, select_truck_statuses
from loadstamp.tracking.schemas import (
    AssignmentStateOut,
    ShiftEnd,
    ShiftStart,
    StatusEventCreate,
    StatusEventOut,
    TrailOut,
    TruckStatusOut,
)
from loadstamp.tracking.shifts import end_shift, publish_assignment_changes, start_shift
from loadstamp.tracking.statuses import publish_truck_status, record_status

router = APIRouter(tags=["tracking"])


async def recheck_tickets_since(
    context: AppContext, assignments: Sequence[Assignment], since: datetime
) -> None:
    """A late start or end changes which of the filed tickets lie inside a shift."""
    await recheck_tickets(context, [each.id for each in assignments], since, get_now())


@router.post("/pings")
async def upload_pings(request: Request, session_id: SessionId, body: PingUpload) -> PingUploadOut:
    # `Context` would be one more dependency to resolve for each ping.
    return await receive_pings(await get_context(request), session_id, body)


@router.post("/status-events", status_code=201)
async def create_status_event(
    context: Context, db: Database, user: UploadingUser, body: StatusEventCreate
) -> StatusEventOut:
    assignment = await get_visible(db, select_driven_assignments(user), body.assignment_id)
    await record_status(
        db,
        assignment,
        body.status,
        body.at,
        lat=body.lat,
        lng=body.lng,
        source=body.source,
        event_id=body.id,
    )
    await db.commit()
    await publish_truck_status(context, assignment)
    return StatusEventOut.model_validate(body)


@router.post("/assignments/{assignment_id}/start")
async def start_assignment(
    context: Context, db: Database, user: UploadingUser, assignment_id: UUID, body: ShiftStart
) -> AssignmentStateOut:
    """A start that cannot reopen the assignment is not refused: the reply's state is `ended`."""
    assignment = await get_visible(db, select_driven_assignments(user), assignment_id)
    changed_assignments = await start_shift(db, assignment, body.started_at)
    await db.commit()
    await publish_assignment_changes(context, changed_assignments)
    await publish_truck_status(context, assignment)
    await recheck_tickets_since(context, changed_assignments or [assignment], body.started_at)
    return AssignmentStateOut.model_validate(assignment)


@router.post("/assignments/{assignment_id}/end")
async def end_assignment(
    context: Context, db: Database, user: UploadingUser, assignment_id: UUID, body: ShiftEnd
) -> AssignmentStateOut:
    """For the assignment's driver and for the dispatchers of its fleet."""
    require_role(user, Role.DRIVER, Role.DISPATCHER)
    # A removed dispatcher may upload only their own driving.
    select_endable = select_driven_assignments if user.removed_at else select_visible_assignments
    assignment = await get_visible(db, select_endable(user), assignment_id, lock=True)
    if assignment.driver_id == user.id:
        await end_shift(db, assignment, body.ended_at, EndReason.DRIVER)
    else:
        await end_shift(db, assignment, min(body.ended_at, get_now()), EndReason.DISPATCHER)
    await db.commit()
    await publish_assignment_changes(context, [assignment])
    await recheck_tickets_since(context, [assignment], body.ended_at)
    return AssignmentStateOut.model_validate(assignment)


@router.get("/projects/{project_id}/truck-statuses")
async def list_project_truck_statuses(
    db: Database, user: CurrentUser, project_id: UUID
) -> Page[TruckStatusOut]:
    """Return every visible truck that is on shift, in one page."""
    await get_visible(db, select_visible_projects(user), project_id)
    scope = build_work_scope(
        user, Assignment.project_id, Assignment.fleet_company_id, Assignment.driver_id
    )
    query = select_truck_statuses().where(Assignment.project_id == project_id, scope)
    return Page(items=await list_truck_statuses(db, query))


@router.get("/truck-statuses")
async def list_fleet_truck_statuses(db: Database, user: Dispatcher) -> Page[TruckStatusOut]:
    """Return every truck of the dispatcher's fleet that is on shift, in one page."""
    query = select_truck_statuses().where(Assignment.fleet_company_id == user.company_id)
    return Page(items=await list_truck_statuses(db, query))


@router.get("/assignments/{assignment_id}/trail")
async def get_trail(db: Database, user: OfficeUser, assignment_id: UUID) -> TrailOut:
    await get_visible(db, select_visible_assignments(user), assignment_id)
    return TrailOut(points=await list_trail_points(db, assignment_id))
