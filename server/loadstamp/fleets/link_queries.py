from collections import Counter, defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.authorization import (
    get_visible,
    select_visible_assignments,
    select_visible_fleet_links,
    select_visible_projects,
    select_visible_rates,
    select_visible_tickets,
)
from loadstamp.clock import get_today
from loadstamp.fleets.rate_lookup import find_rate
from loadstamp.fleets.schemas import FleetInviteOut, FleetLinkOut, FleetProjectOut, RateOut
from loadstamp.models.accounts import Company, Invite, Role, User
from loadstamp.models.dispatch import Assignment
from loadstamp.models.fleets import FleetLink, FleetLinkProject, Rate
from loadstamp.models.projects import Project
from loadstamp.models.tickets import Ticket
from loadstamp.pagination import PageRequest, fetch_page
from loadstamp.projects.activity import (
    IS_ACTIVE_ASSIGNMENT,
    IS_COMPLETED_LOAD,
    count_rows_by,
    is_listed_link,
    is_ticket_of_today,
)
from loadstamp.schemas import Page
from loadstamp.users.invites import is_open_invite


def is_link_of_project(project: Project) -> ColumnElement[bool]:
    """Match the links that list `project`, and those whose fleet has had work on it."""
    has_worked = exists().where(
        Assignment.project_id == project.id,
        Assignment.fleet_company_id == FleetLink.fleet_company_id,
    )
    return (FleetLink.contractor_id == project.company_id) & or_(
        is_listed_link(project.id), has_worked
    )


def describe_fleet_project(
    link: FleetLink, project: Project, rates: Sequence[Rate]
) -> FleetProjectOut:
    today = get_today(project.time_zone)
    fleet_id = link.fleet_company_id
    rate = find_rate(rates, project.id, fleet_id, today) if fleet_id else None
    return FleetProjectOut(
        id=project.id,
        name=project.name,
        status=project.status,
        time_zone=project.time_zone,
        currency=project.currency,
        rate=RateOut.model_validate(rate) if rate else None,
    )


async def list_link_projects(
    db: AsyncSession, user: User, links: Sequence[FleetLink]
) -> defaultdict[UUID, list[FleetProjectOut]]:
    links_by_id = {link.id: link for link in links}
    fleet_ids = [link.fleet_company_id for link in links]
    rates: defaultdict[UUID, list[Rate]] = defaultdict(list)
    visible_rates = select_visible_rates(user).where(Rate.fleet_company_id.in_(fleet_ids))
    for rate in await db.scalars(visible_rates):
        rates[rate.project_id].append(rate)

    projects: defaultdict[UUID, list[FleetProjectOut]] = defaultdict(list)
    for project, link_id in await db.execute(
        select_visible_projects(user)
        .add_columns(FleetLinkProject.fleet_link_id)
        .join(FleetLinkProject)
        .where(FleetLinkProject.fleet_link_id.in_(links_by_id))
        .order_by(Project.status, Project.name)
    ):
        link = links_by_id[link_id]
        projects[link_id].append(describe_fleet_project(link, project, rates[project.id]))
    return projects


async def get_open_invites(
    db: AsyncSession, user: User, links: Sequence[FleetLink]
) -> dict[UUID | None, Invite]:
    """Return the latest open invite by link id, or nothing unless `user` is a manager."""
    if user.role != Role.MANAGER:
        return {}
    invites = await db.scalars(
        select(Invite)
        .where(Invite.fleet_link_id.in_([link.id for link in links]), is_open_invite())
        .order_by(Invite.created_at)
    )
    return {invite.fleet_link_id: invite for invite in invites}


async def count_work_by_link(
    db: AsyncSession, work: Select[Any], model: type[Assignment | Ticket]
) -> Counter[UUID]:
    """Count the `model` rows of `work` by the link between their contractor and their fleet."""
    is_link_of_work = (FleetLink.contractor_id == Project.company_id) & (
        FleetLink.fleet_company_id == model.fleet_company_id
    )
    linked_work = work.join_from(model, Project, Project.id == model.project_id).join(
        FleetLink, is_link_of_work
    )
    return await count_rows_by(db, linked_work, FleetLink.id)


async def describe_links(
    db: AsyncSession, user: User, links: Sequence[FleetLink], project: Project | None = None
) -> list[FleetLinkOut]:
    """Describe `links`. With `project`, the counts cover that project alone."""
    company_ids = [id_ for link in links for id_ in (link.contractor_id, link.fleet_company_id)]
    companies = await db.scalars(select(Company).where(Company.id.in_(company_ids)))
    names: dict[UUID | None, str] = {company.id: company.name for company in companies}
    projects = await list_link_projects(db, user, links)
    invites = await get_open_invites(db, user, links)

    counted_projects = (
        [project] if project else list(await db.scalars(select_visible_projects(user)))
    )
    assignments = select_visible_assignments(user).where(
        IS_ACTIVE_ASSIGNMENT,
        Assignment.project_id.in_([counted.id for counted in counted_projects]),
    )
    loads = select_visible_tickets(user).where(
        IS_COMPLETED_LOAD,
        is_ticket_of_today(counted_projects),
        Ticket.fleet_company_id.in_({link.fleet_company_id for link in links}),
    )
    truck_counts = await count_work_by_link(db, assignments, Assignment)
    load_counts = await count_work_by_link(db, loads, Ticket)

    def describe_one_link(link: FleetLink) -> FleetLinkOut:
        invite = invites.get(link.id)
        return FleetLinkOut(
            id=link.id,
            contractor_id=link.contractor_id,
            contractor_name=names[link.contractor_id],
            fleet_company_id=link.fleet_company_id,
            company_name=names.get(link.fleet_company_id, link.company_name),
            status=link.status,
            invite_code=invite.code if invite else None,
            invite=FleetInviteOut.model_validate(invite) if invite else None,
            project_ids=[link_project.id for link_project in projects[link.id]],
            projects=projects[link.id],
            active_truck_count=truck_counts[link.id],
            today_load_count=load_counts[link.id],
        )

    return [describe_one_link(link) for link in links]


async def describe_link(db: AsyncSession, user: User, link: FleetLink) -> FleetLinkOut:
    return (await describe_links(db, user, [link]))[0]


async def list_links(
    db: AsyncSession, user: User, project_id: UUID | None, page: PageRequest
) -> Page[FleetLinkOut]:
    query = select_visible_fleet_links(user)
    project = None
    if project_id is not None:
        project = await get_visible(db, select_visible_projects(user), project_id)
        query = query.where(is_link_of_project(project))
    sort_key = (FleetLink.company_name, FleetLink.id)
    rows, next_cursor = await fetch_page(db, query, page, sort_key, descending=False)
    links = await describe_links(db, user, [link for (link,) in rows], project)
    return Page(items=links, next_cursor=next_cursor)
