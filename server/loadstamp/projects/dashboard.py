import asyncio
from collections.abc import Awaitable, Callable
from datetime import datetime, time, timedelta
from decimal import Decimal
from typing import NamedTuple, TypeVar
from zoneinfo import ZoneInfo

from sqlalchemy import Select, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.authorization import select_visible_assignments, select_visible_tickets
from loadstamp.clock import get_today
from loadstamp.context import AppContext
from loadstamp.dispatch.fill import count_assigned_trucks
from loadstamp.dispatch.request_queries import build_view_filter, select_requests
from loadstamp.dispatch.schemas import RequestView
from loadstamp.load_totals import LOAD_TOTAL_COLUMNS, LoadTotalsOut
from loadstamp.models.accounts import Company, User
from loadstamp.models.dispatch import Assignment, TruckRequest
from loadstamp.models.fleets import FleetLink, FleetLinkStatus, Rate
from loadstamp.models.projects import Project
from loadstamp.models.tickets import Ticket, TicketState
from loadstamp.projects.activity import (
    IS_ACTIVE_ASSIGNMENT,
    IS_COMPLETED_LOAD,
    count_rows_by,
    is_listed_link,
    is_ticket_of_today,
)
from loadstamp.projects.queries import describe_project
from loadstamp.projects.schemas import (
    DashboardOut,
    FleetActivityOut,
    HourlyLoadsOut,
    OpenRequestOut,
    ProjectOut,
    ReviewCountsOut,
    SetupProgressOut,
)
from loadstamp.reports.timings import apply_truck_day_window

PartT = TypeVar("PartT")


class Outline(NamedTuple):
    """The parts of the dashboard that read no ticket."""

    project: ProjectOut
    open_requests: list[OpenRequestOut]
    setup: SetupProgressOut


async def list_hours(
    db: AsyncSession, project: Project, loads: Select[Ticket]
) -> list[HourlyLoadsOut]:
    # Bins start at local midnight, because some zones are offset from UTC by half an hour.
    midnight = datetime.combine(get_today(project.time_zone), time(), ZoneInfo(project.time_zone))
    starts_at = func.date_bin(timedelta(hours=1), Ticket.dumped_at, midnight).label("starts_at")
    rows = await db.execute(
        loads.with_only_columns(starts_at, *LOAD_TOTAL_COLUMNS)
        .group_by(starts_at)
        .order_by(starts_at)
    )
    return HourlyLoadsOut.validate_rows(rows)


async def get_average_cycle_seconds(db: AsyncSession, tickets: Select[Ticket]) -> float | None:
    next_loaded_at = apply_truck_day_window(func.lead(Ticket.loaded_at))
    cycles = tickets.with_only_columns(
        (next_loaded_at - Ticket.loaded_at).label("duration"),
        IS_COMPLETED_LOAD.label("is_completed"),
    ).subquery()
    average: timedelta | None = await db.scalar(
        select(func.avg(cycles.c.duration)).where(cycles.c.is_completed)
    )
    return None if average is None else average.total_seconds()


async def count_reviews(db: AsyncSession, tickets: Select[Ticket]) -> ReviewCountsOut:
    is_submitted = Ticket.state == TicketState.SUBMITTED
    counts = await db.execute(
        tickets.with_only_columns(
            func.count().filter(is_submitted, Ticket.flags == []).label("verified_count"),
            func.count().filter(is_submitted, Ticket.flags != []).label("flagged_count"),
            func.count().filter(~is_submitted).label("disputed_count"),
        ).where(Ticket.state.in_((TicketState.SUBMITTED, TicketState.DISPUTED)))
    )
    return ReviewCountsOut.model_validate(counts.one())


async def list_open_requests(
    db: AsyncSession, user: User, project: Project
) -> list[OpenRequestOut]:
    rows = await db.scalars(
        select_requests(user, project.id)
        .where(build_view_filter(user, RequestView.INCOMING))
        .order_by(TruckRequest.date, TruckRequest.start_time)
    )
    requests = rows.all()
    assigned_counts = await count_assigned_trucks(db, [request.id for request in requests])
    return [
        OpenRequestOut(
            id=request.id,
            date=request.date,
            truck_type=request.truck_type,
            quantity=request.quantity,
            assigned_count=assigned_counts[request.id],
        )
        for request in requests
    ]


async def list_fleet_activity(
    db: AsyncSession, user: User, project: Project, loads: Select[Ticket]
) -> list[FleetActivityOut]:
    """List the project's active fleets and any other that hauled today, the busiest first."""
    assignments = select_visible_assignments(user).where(
        Assignment.project_id == project.id, IS_ACTIVE_ASSIGNMENT
    )
    truck_counts = await count_rows_by(db, assignments, Assignment.fleet_company_id)
    totals = {
        row.fleet_company_id: LoadTotalsOut.model_validate(row)
        for row in await db.execute(
            loads.with_only_columns(Ticket.fleet_company_id, *LOAD_TOTAL_COLUMNS).group_by(
                Ticket.fleet_company_id
            )
        )
    }
    is_active_fleet = (FleetLink.status == FleetLinkStatus.ACTIVE) & is_listed_link(project.id)
    fleets = await db.execute(
        select(FleetLink.id, Company)
        .join(Company, Company.id == FleetLink.fleet_company_id)
        .where(FleetLink.contractor_id == project.company_id)
        .where(is_active_fleet | Company.id.in_(totals))
    )
    no_loads = LoadTotalsOut(load_count=0, tons=Decimal(), cubic_yards=Decimal())
    activities = (
        FleetActivityOut(
            **dict(totals.get(fleet.id, no_loads)),
            fleet_link_id=link_id,
            fleet_company_id=fleet.id,
            name=fleet.name,
            active_truck_count=truck_counts[fleet.id],
        )
        for link_id, fleet in fleets
    )
    return sorted(activities, key=lambda activity: (-activity.load_count, activity.name))


async def get_setup_progress(db: AsyncSession, project: Project) -> SetupProgressOut:
    links = select(FleetLink).where(is_listed_link(project.id))
    current_links = links.where(FleetLink.status != FleetLinkStatus.REMOVED)
    active_links = links.where(FleetLink.status == FleetLinkStatus.ACTIVE)
    has_rate = exists().where(
        Rate.project_id == project.id, Rate.fleet_company_id == FleetLink.fleet_company_id
    )
    progress = await db.execute(
        select(
            exists(current_links).label("has_invited_fleet"),
            exists(active_links).label("has_active_fleet"),
            exists(active_links.where(~has_rate)).label("has_fleet_without_rate"),
            exists().where(TruckRequest.project_id == project.id).label("has_request"),
        )
    )
    return SetupProgressOut.model_validate(progress.one())


async def get_outline(db: AsyncSession, user: User, project: Project) -> Outline:
    return Outline(
        project=await describe_project(db, user, project),
        open_requests=await list_open_requests(db, user, project),
        setup=await get_setup_progress(db, project),
    )


async def build_dashboard(context: AppContext, user: User, project: Project) -> DashboardOut:
    """Read the parts concurrently, on a connection each. The caller must hold none."""

    async def read_part(fetch: Callable[[AsyncSession], Awaitable[PartT]]) -> PartT:
        async with context.open_session() as db:
            return await fetch(db)

    tickets = select_visible_tickets(user).where(Ticket.project_id == project.id)
    todays_tickets = tickets.where(is_ticket_of_today([project]))
    todays_loads = todays_tickets.where(IS_COMPLETED_LOAD)
    review, average_cycle_seconds, hours, fleets, outline = await asyncio.gather(
        read_part(lambda db: count_reviews(db, tickets)),
        read_part(lambda db: get_average_cycle_seconds(db, todays_tickets)),
        read_part(lambda db: list_hours(db, project, todays_loads)),
        read_part(lambda db: list_fleet_activity(db, user, project, todays_loads)),
        read_part(lambda db: get_outline(db, user, project)),
    )
    return DashboardOut(
        **outline._asdict(),
        date=get_today(project.time_zone),
        totals=LoadTotalsOut(
            load_count=sum(hour.load_count for hour in hours),
            tons=sum((hour.tons for hour in hours), Decimal()),
            cubic_yards=sum((hour.cubic_yards for hour in hours), Decimal()),
        ),
        average_cycle_seconds=average_cycle_seconds,
        hours=hours,
        review=review,
        fleets=fleets,
    )
