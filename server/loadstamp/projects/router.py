from uuid import UUID

from fastapi import APIRouter

from loadstamp.auth.dependencies import CurrentUser, Manager, OfficeUser, Reviewer
from loadstamp.authorization import get_visible, select_visible_projects
from loadstamp.dependencies import Context, Database
from loadstamp.pagination import Paging
from loadstamp.projects import queries, service
from loadstamp.projects.dashboard import build_dashboard
from loadstamp.projects.schemas import (
    DashboardOut,
    ProjectCreate,
    ProjectOut,
    ProjectSummaryOut,
    ProjectUpdate,
)
from loadstamp.schemas import Page

router = APIRouter(prefix="/projects", tags=["projects"])


@router.post("", status_code=201)
async def create_project(db: Database, manager: Manager, body: ProjectCreate) -> ProjectOut:
    project = await service.create_project(db, manager, body)
    return await queries.describe_project(db, manager, project)


@router.get("")
async def list_projects(db: Database, user: OfficeUser, page: Paging) -> Page[ProjectSummaryOut]:
    return await queries.list_projects(db, user, page)


@router.get("/{project_id}")
async def get_project(db: Database, user: CurrentUser, project_id: UUID) -> ProjectOut:
    project = await get_visible(db, select_visible_projects(user), project_id)
    return await queries.describe_project(db, user, project)


@router.put("/{project_id}")
async def update_project(
    db: Database, manager: Manager, project_id: UUID, body: ProjectUpdate
) -> ProjectOut:
    project = await service.lock_project(db, manager, project_id)
    await service.save_project(db, project, body)
    return await queries.describe_project(db, manager, project)


@router.post("/{project_id}/close")
async def close_project(
    context: Context, db: Database, manager: Manager, project_id: UUID
) -> ProjectOut:
    project = await service.lock_project(db, manager, project_id)
    await service.close_project(context, db, project)
    return await queries.describe_project(db, manager, project)


@router.post("/{project_id}/reopen")
async def reopen_project(db: Database, manager: Manager, project_id: UUID) -> ProjectOut:
    project = await service.lock_project(db, manager, project_id)
    await service.reopen_project(db, project)
    return await queries.describe_project(db, manager, project)


@router.get("/{project_id}/dashboard")
async def get_dashboard(
    context: Context, db: Database, user: Reviewer, project_id: UUID
) -> DashboardOut:
    project = await get_visible(db, select_visible_projects(user), project_id)
    await db.close()
    return await build_dashboard(context, user, project)
