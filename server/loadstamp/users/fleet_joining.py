"""Activates the fleet link of a redeemed fleet invite."""

from uuid import UUID

from sqlalchemy import delete, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.context import AppContext
from loadstamp.errors import ConflictError
from loadstamp.gateways.push import Subject
from loadstamp.models.accounts import Company, CompanyKind, Invite, Locale, Role, User
from loadstamp.models.fleets import FleetLink, FleetLinkProject, FleetLinkStatus
from loadstamp.models.notifications import SubjectType
from loadstamp.notifications.sending import NotificationText, notify_users

FLEET_JOINED_TEXTS = {
    Locale.EN: ("{fleet} accepted your invite", "You can now set its rates and request trucks."),
    Locale.ES: ("{fleet} aceptó tu invitación", "Ya puedes fijar sus tarifas y pedirle camiones."),
}


async def copy_projects(db: AsyncSession, source: FleetLink, target: FleetLink) -> None:
    """An active `target` keeps its own projects; a removed or invited one does not."""
    if target.status != FleetLinkStatus.ACTIVE:
        await db.execute(
            delete(FleetLinkProject).where(FleetLinkProject.fleet_link_id == target.id)
        )
    projects = select(literal(target.id), FleetLinkProject.project_id).where(
        FleetLinkProject.fleet_link_id == source.id
    )
    await db.execute(
        insert(FleetLinkProject)
        .from_select(["fleet_link_id", "project_id"], projects)
        .on_conflict_do_nothing()
    )


async def replace_fleet_link(db: AsyncSession, invited: FleetLink, target: FleetLink) -> None:
    """Move an invite's terms to `target`. A link with another fleet's history is kept."""
    await copy_projects(db, invited, target)
    if invited.fleet_company_id is not None:
        invited.status = FleetLinkStatus.REMOVED
        return
    await db.execute(delete(FleetLinkProject).where(FleetLinkProject.fleet_link_id == invited.id))
    await db.execute(
        update(Invite).where(Invite.fleet_link_id == invited.id).values(fleet_link_id=target.id)
    )
    await db.delete(invited)


async def resolve_fleet_link(db: AsyncSession, invited: FleetLink, fleet_id: UUID) -> FleetLink:
    """Return the one link between the contractor of `invited` and the fleet `fleet_id`."""
    link = await db.scalar(
        select(FleetLink)
        .filter_by(contractor_id=invited.contractor_id, fleet_company_id=fleet_id)
        .with_for_update()
    )
    if link is not None:
        return link
    link = invited
    if invited.fleet_company_id is not None:
        link = FleetLink(contractor_id=invited.contractor_id, company_name=invited.company_name)
        db.add(link)
    link.fleet_company_id = fleet_id
    await db.flush()
    return link


async def activate_fleet_link(db: AsyncSession, invite: Invite, fleet_id: UUID | None) -> FleetLink:
    """Link the fleet company `fleet_id`, or a new one if that is None. Does not commit.

    A new user never joins an existing fleet this way, because a contractor chose the email.
    """
    invited = await db.get_one(FleetLink, invite.fleet_link_id, with_for_update=True)
    if invited.status != FleetLinkStatus.INVITED:
        raise ConflictError("invite_revoked", f"The invite's fleet link is {invited.status}.")
    if fleet_id is None:
        fleet = Company(name=invited.company_name, kind=CompanyKind.FLEET)
        db.add(fleet)
        await db.flush()
        fleet_id = fleet.id
    link = await resolve_fleet_link(db, invited, fleet_id)
    if link is not invited:
        await replace_fleet_link(db, invited, link)
    link.status = FleetLinkStatus.ACTIVE
    return link


async def announce_fleet_link(context: AppContext, link: FleetLink) -> None:
    def compose_text(locale: Locale) -> NotificationText:
        title, body = FLEET_JOINED_TEXTS[locale]
        return NotificationText(title.format(fleet=link.company_name), body)

    managers = (User.company_id == link.contractor_id) & (User.role == Role.MANAGER)
    await notify_users(context, managers, Subject(SubjectType.FLEET_LINK, link.id), compose_text)
