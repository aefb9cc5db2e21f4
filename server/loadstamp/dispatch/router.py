from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.auth.dependencies import Dispatcher, OfficeUser, Reviewer
from loadstamp.authorization import get_visible, select_visible_projects
from loadstamp.dependencies import Context, Database
from loadstamp.dispatch.assignment_queries import describe_assignments, fetch_candidates
from loadstamp.dispatch.assignments import assign_trucks, replace_pairing, unassign_truck
from loadstamp.dispatch.request_queries import (
    count_requests,
    fetch_request_detail,
    fetch_request_page,
)
from loadstamp.dispatch.requests import cancel_request, decline_request, send_request
from loadstamp.dispatch.schemas import (
    AssignmentBatchCreate,
    AssignmentCreate,
    AssignmentOut,
    CandidatesOut,
    Pairing,
    RequestCountsOut,
    RequestDecline,
    RequestView,
    TruckRequestCreate,
    TruckRequestDetailOut,
    TruckRequestOut,
)
from loadstamp.models.accounts import User
from loadstamp.models.dispatch import Assignment
from loadstamp.pagination import Paging
from loadstamp.schemas import Page

router = APIRouter(tags=["dispatch"])


async def get_project_filter(
    db: Database,
    user: OfficeUser,
    project_id: Annotated[UUID | None, Query(alias="projectId")] = None,
) -> UUID | None:
    """Return the optional `projectId`, and refuse a project that the user may not see."""
    if project_id is not None:
        await get_visible(db, select_visible_projects(user), project_id)
    return project_id


ProjectFilter = Annotated[UUID | None, Depends(get_project_filter)]


async def describe_assignment(db: AsyncSession, user: User, assignment_id: UUID) -> AssignmentOut:
    (assignment,) = await describe_assignments(db, user, Assignment.id == assignment_id)
    return assignment


@router.post("/truck-requests", status_code=201)
async def create_truck_request(
    context: Context, db: Database, user: Reviewer, body: TruckRequestCreate
) -> TruckRequestDetailOut:
    await send_request(context, db, user, body)
    return await fetch_request_detail(db, user, body.id)


@router.get("/truck-requests")
async def list_truck_requests(
    db: Database,
    user: OfficeUser,
    project_id: ProjectFilter,
    page: Paging,
    view: RequestView | None = None,
) -> Page[TruckRequestOut]:
    return await fetch_request_page(db, user, project_id, view, page)


@router.get("/truck-requests/counts")
async def count_truck_requests(
    db: Database, user: OfficeUser, project_id: ProjectFilter
) -> RequestCountsOut:
    return await count_requests(db, user, project_id)


@router.get("/truck-requests/{request_id}")
async def get_truck_request(
    db: Database, user: OfficeUser, request_id: UUID
) -> TruckRequestDetailOut:
    return await fetch_request_detail(db, user, request_id)


@router.post("/truck-requests/{request_id}/cancel")
async def cancel_truck_request(
    context: Context, db: Database, user: Reviewer, request_id: UUID
) -> TruckRequestDetailOut:
    await cancel_request(context, db, user, request_id)
    return await fetch_request_detail(db, user, request_id)


@router.post("/truck-requests/{request_id}/decline")
async def decline_truck_request(
    context: Context, db: Database, user: Dispatcher, request_id: UUID, body: RequestDecline
) -> TruckRequestDetailOut:
    await decline_request(context, db, user, request_id, body.reason)
    return await fetch_request_detail(db, user, request_id)


@router.get("/truck-requests/{request_id}/candidates")
async def get_assignment_candidates(
    db: Database, user: Dispatcher, request_id: UUID
) -> CandidatesOut:
    return await fetch_candidates(db, user, request_id)


@router.post("/truck-requests/{request_id}/assignments", status_code=201)
async def create_assignment_batch(
    context: Context, db: Database, user: Dispatcher, request_id: UUID, body: AssignmentBatchCreate
) -> TruckRequestDetailOut:
    await assign_trucks(context, db, user, request_id, body.assignments)
    return await fetch_request_detail(db, user, request_id)


@router.post("/assignments", status_code=201)
async def create_assignment(
    context: Context, db: Database, user: Dispatcher, body: AssignmentCreate
) -> AssignmentOut:
    (assignment_id,) = await assign_trucks(context, db, user, body.request_id, [body])
    return await describe_assignment(db, user, assignment_id)


@router.post("/assignments/{assignment_id}/replace", status_code=201)
async def replace_assignment(
    context: Context, db: Database, user: Dispatcher, assignment_id: UUID, body: Pairing
) -> AssignmentOut:
    successor_id = await replace_pairing(context, db, user, assignment_id, body)
    return await describe_assignment(db, user, successor_id)


@router.post("/assignments/{assignment_id}/cancel")
async def cancel_assignment(
    context: Context, db: Database, user: Dispatcher, assignment_id: UUID
) -> AssignmentOut:
    await unassign_truck(context, db, user, assignment_id)
    return await describe_assignment(db, user, assignment_id)
