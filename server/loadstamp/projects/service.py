from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.authorization import get_visible, select_visible_projects
from loadstamp.context import AppContext
from loadstamp.dispatch.withdrawal import announce_withdrawal, withdraw_assignments
from loadstamp.errors import ConflictError, InvalidInputError
from loadstamp.idempotency import find_earlier_save
from loadstamp.models.accounts import Role, User
from loadstamp.models.dispatch import Assignment
from loadstamp.models.fleets import Rate
from loadstamp.models.projects import Project, ProjectMember, ProjectStatus
from loadstamp.projects.schemas import ProjectCreate, ProjectUpdate
from loadstamp.projects.sites import save_sites


async def lock_project(db: AsyncSession, user: User, project_id: UUID) -> Project:
    return await get_visible(db, select_visible_projects(user), project_id, lock=True)


async def save_members(db: AsyncSession, project: Project, member_ids: Collection[UUID]) -> None:
    """Replace the project's members. A removed user is accepted, since a form may be stale."""
    superintendent_ids = await db.scalars(
        select(User.id).where(
            User.company_id == project.company_id, User.role == Role.SUPERINTENDENT
        )
    )
    if not set(member_ids) <= set(superintendent_ids):
        message = "memberIds must hold only superintendents of the company."
        raise InvalidInputError("not_superintendent", message)
    await db.execute(delete(ProjectMember).where(ProjectMember.project_id == project.id))
    db.add_all(ProjectMember(project_id=project.id, user_id=user_id) for user_id in set(member_ids))


async def change_currency(db: AsyncSession, project: Project, currency: str) -> None:
    if await db.scalar(select(exists().where(Rate.project_id == project.id))):
        message = f"Project {project.id} has rates in {project.currency}."
        raise ConflictError("currency_fixed", message, {"currency": project.currency})
    project.currency = currency


async def save_project(db: AsyncSession, project: Project, body: ProjectUpdate) -> Project:
    if body.end_date is not None and body.end_date < body.start_date:
        message = f"endDate {body.end_date} is before startDate {body.start_date}."
        raise InvalidInputError("project_dates_reversed", message)
    project.name = body.name
    project.job_number = body.job_number
    project.start_date = body.start_date
    project.end_date = body.end_date
    project.time_zone = body.time_zone
    db.add(project)
    await db.flush()

    if body.currency is not None and body.currency != project.currency:
        await change_currency(db, project, body.currency)
    await save_sites(db, project, body.sites)
    if body.member_ids is not None:
        await save_members(db, project, body.member_ids)
    await db.commit()
    return project


async def create_project(db: AsyncSession, manager: User, body: ProjectCreate) -> Project:
    """Create a project. A repeated `body.id` updates it, since the form may have changed."""
    project = await find_earlier_save(db, select_visible_projects(manager), body.id)
    project = project or Project(id=body.id, company_id=manager.company_id)
    return await save_project(db, project, body)


async def close_project(context: AppContext, db: AsyncSession, project: Project) -> None:
    """Close `project`, which ends its shifts and cancels its upcoming assignments."""
    project.status = ProjectStatus.CLOSED
    assignments = await withdraw_assignments(
        db, Assignment.project_id == project.id, include_active=True
    )
    await db.commit()
    await announce_withdrawal(context, assignments)


async def reopen_project(db: AsyncSession, project: Project) -> None:
    project.status = ProjectStatus.ACTIVE
    await db.commit()
