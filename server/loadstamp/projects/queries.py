from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.authorization import (
    select_colleagues,
    select_visible_assignments,
    select_visible_projects,
    select_visible_tickets,
)
from loadstamp.models.accounts import User
from loadstamp.models.dispatch import Assignment
from loadstamp.models.projects import Project, ProjectMember, Site
from loadstamp.models.tickets import Ticket, TicketState
from loadstamp.models.tracking import INITIAL_STATUS, TruckStatus
from loadstamp.pagination import PageRequest, fetch_page
from loadstamp.projects.activity import (
    IS_ACTIVE_ASSIGNMENT,
    IS_COMPLETED_LOAD,
    count_rows_by,
    is_ticket_of_today,
)
from loadstamp.projects.schemas import ActiveTruckOut, ProjectOut, ProjectSummaryOut, SiteOut
from loadstamp.schemas import Page


async def describe_projects(
    db: AsyncSession, user: User, projects: Sequence[Project]
) -> list[ProjectOut]:
    project_ids = [project.id for project in projects]

    sites: defaultdict[UUID, list[SiteOut]] = defaultdict(list)
    for site in await db.scalars(
        select(Site)
        .where(Site.project_id.in_(project_ids), Site.archived_at.is_(None))
        .order_by(Site.type.desc(), Site.created_at, Site.name)
    ):
        sites[site.project_id].append(SiteOut.model_validate(site))

    member_ids: defaultdict[UUID, list[UUID]] = defaultdict(list)
    colleague_ids = select_colleagues(user).with_only_columns(User.id)
    for member in await db.scalars(
        select(ProjectMember).where(
            ProjectMember.project_id.in_(project_ids), ProjectMember.user_id.in_(colleague_ids)
        )
    ):
        member_ids[member.project_id].append(member.user_id)

    return [
        ProjectOut(
            id=project.id,
            company_id=project.company_id,
            name=project.name,
            job_number=project.job_number,
            start_date=project.start_date,
            end_date=project.end_date,
            time_zone=project.time_zone,
            currency=project.currency,
            status=project.status,
            member_ids=member_ids[project.id],
            sites=sites[project.id],
        )
        for project in projects
    ]


async def describe_project(db: AsyncSession, user: User, project: Project) -> ProjectOut:
    return (await describe_projects(db, user, [project]))[0]


async def list_active_trucks(
    db: AsyncSession, user: User, project_ids: Sequence[UUID]
) -> defaultdict[UUID, list[ActiveTruckOut]]:
    rows = await db.execute(
        select_visible_assignments(user)
        .with_only_columns(
            Assignment.project_id,
            func.coalesce(TruckStatus.status, INITIAL_STATUS).label("status"),
            TruckStatus.updated_at,
            TruckStatus.location_issue,
        )
        .outerjoin(TruckStatus, TruckStatus.assignment_id == Assignment.id)
        .where(Assignment.project_id.in_(project_ids), IS_ACTIVE_ASSIGNMENT)
    )
    trucks: defaultdict[UUID, list[ActiveTruckOut]] = defaultdict(list)
    for row in rows:
        trucks[row.project_id].append(ActiveTruckOut.model_validate(row._asdict()))
    return trucks


async def list_projects(db: AsyncSession, user: User, page: PageRequest) -> Page[ProjectSummaryOut]:
    rows, next_cursor = await fetch_page(
        db, select_visible_projects(user), page, (Project.name, Project.id), descending=False
    )
    projects = [project for (project,) in rows]
    project_ids = [project.id for project in projects]
    tickets = select_visible_tickets(user).where(Ticket.project_id.in_(project_ids))

    trucks = await list_active_trucks(db, user, project_ids)
    load_counts = await count_rows_by(
        db, tickets.where(IS_COMPLETED_LOAD, is_ticket_of_today(projects)), Ticket.project_id
    )
    pending_counts = await count_rows_by(
        db, tickets.where(Ticket.state == TicketState.SUBMITTED), Ticket.project_id
    )
    summaries = [
        ProjectSummaryOut(
            **dict(project),
            active_trucks=trucks[project.id],
            today_load_count=load_counts[project.id],
            pending_ticket_count=pending_counts[project.id],
        )
        for project in await describe_projects(db, user, projects)
    ]
    return Page(items=summaries, next_cursor=next_cursor)
