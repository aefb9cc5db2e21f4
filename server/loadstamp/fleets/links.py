from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.authorization import (
    get_visible,
    select_visible_fleet_links,
    select_visible_project_ids,
)
from loadstamp.context import AppContext
from loadstamp.dispatch.withdrawal import announce_withdrawal, withdraw_assignments
from loadstamp.errors import ConflictError, ForbiddenError
from loadstamp.fleets.schemas import FleetLinkCreate
from loadstamp.idempotency import find_earlier_save
from loadstamp.models.accounts import Invite, Role, User
from loadstamp.models.dispatch import Assignment
from loadstamp.models.fleets import FleetLink, FleetLinkProject, FleetLinkStatus
from loadstamp.models.projects import Project
from loadstamp.users.invites import create_invite, revoke_open_invites, send_invite_mail


async def lock_link(db: AsyncSession, manager: User, link_id: UUID) -> FleetLink:
    return await get_visible(db, select_visible_fleet_links(manager), link_id, lock=True)


async def save_projects(
    db: AsyncSession, manager: User, link: FleetLink, project_ids: Collection[UUID]
) -> None:
    if not set(project_ids) <= set(await db.scalars(select_visible_project_ids(manager))):
        raise ForbiddenError("forbidden", "projectIds holds a project that is not accessible.")
    await db.execute(delete(FleetLinkProject).where(FleetLinkProject.fleet_link_id == link.id))
    db.add_all(
        FleetLinkProject(fleet_link_id=link.id, project_id=project_id)
        for project_id in set(project_ids)
    )


async def withdraw_fleet(
    db: AsyncSession, link: FleetLink, kept_project_ids: Collection[UUID]
) -> Sequence[Assignment]:
    """End the fleet's assignments on the contractor's projects, except `kept_project_ids`."""
    project_ids = select(Project.id).where(
        Project.company_id == link.contractor_id, Project.id.not_in(kept_project_ids)
    )
    is_withdrawn = (Assignment.fleet_company_id == link.fleet_company_id) & (
        Assignment.project_id.in_(project_ids.correlate(None))
    )
    return await withdraw_assignments(db, is_withdrawn, include_active=True)


async def invite_dispatcher(
    context: AppContext, db: AsyncSession, manager: User, link: FleetLink, email: str
) -> None:
    """Replace the open invite of `link` with one for `email`, commit, and mail it."""
    if link.status == FleetLinkStatus.ACTIVE:
        raise ConflictError("fleet_already_joined", f"Fleet link {link.id} is already active.")
    await revoke_open_invites(db, Invite.fleet_link_id == link.id)
    link.status = FleetLinkStatus.INVITED
    invite = await create_invite(db, manager.company_id, email, Role.DISPATCHER, link.id)
    await db.commit()
    await send_invite_mail(context, invite, manager)


async def create_link(
    context: AppContext, db: AsyncSession, manager: User, body: FleetLinkCreate
) -> FleetLink:
    if stored_link := await find_earlier_save(db, select_visible_fleet_links(manager), body.id):
        return stored_link
    link = FleetLink(id=body.id, contractor_id=manager.company_id, company_name=body.company_name)
    db.add(link)
    await db.flush()
    await save_projects(db, manager, link, body.project_ids)
    await invite_dispatcher(context, db, manager, link, body.dispatcher_email)
    return link


async def change_projects(
    context: AppContext,
    db: AsyncSession,
    manager: User,
    link: FleetLink,
    project_ids: Collection[UUID],
) -> None:
    await save_projects(db, manager, link, project_ids)
    assignments = await withdraw_fleet(db, link, kept_project_ids=project_ids)
    await db.commit()
    await announce_withdrawal(context, assignments)


async def remove_link(context: AppContext, db: AsyncSession, link: FleetLink) -> None:
    """End the fleet's access. Its project list stays, for unbilled work and a later invite."""
    link.status = FleetLinkStatus.REMOVED
    await revoke_open_invites(db, Invite.fleet_link_id == link.id)
    assignments = await withdraw_fleet(db, link, kept_project_ids=())
    await db.commit()
    await announce_withdrawal(context, assignments)
