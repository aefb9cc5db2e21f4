"""Reads requests as one user may see them."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    and_,
    func,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from loadstamp.authorization import (
    build_work_scope,
    get_visible,
    select_visible_assignments,
    select_visible_rates,
    select_visible_requests,
)
from loadstamp.clock import get_now
from loadstamp.dispatch.assignment_queries import describe_assignments
from loadstamp.dispatch.fill import count_assigned_trucks, is_filling
from loadstamp.dispatch.schemas import (
    RequestCountsOut,
    RequestFleetOut,
    RequestRateOut,
    RequestView,
    TruckRequestDetailOut,
    TruckRequestOut,
)
from loadstamp.dispatch.validity import (
    build_project_date,
    get_earliest_current_date,
    is_current_request,
)
from loadstamp.fleets.rate_lookup import find_rate
from loadstamp.models.accounts import Company, Role, User
from loadstamp.models.dispatch import (
    Assignment,
    AssignmentState,
    FleetAnswer,
    RequestFleet,
    RequestState,
    TruckRequest,
)
from loadstamp.models.fleets import Rate
from loadstamp.models.projects import Project, ProjectStatus, Site
from loadstamp.pagination import PageRequest, fetch_page
from loadstamp.schemas import Page

# How long a request for an earlier date, which records finished work, waits for an answer.
BACKDATED_REQUEST_TIMEOUT = timedelta(days=7)


def has_answer(user: User, answer: FleetAnswer) -> ColumnElement[bool]:
    """Match the requests with `answer` from a dispatcher's own fleet, or else from any fleet."""
    request_ids = select(RequestFleet.request_id).where(RequestFleet.answer == answer)
    if user.role == Role.DISPATCHER:
        request_ids = request_ids.where(RequestFleet.fleet_company_id == user.company_id)
    return TruckRequest.id.in_(request_ids)


def build_view_filter(user: User, view: RequestView) -> ColumnElement[bool]:
    """Match the requests of `view`, in a select that joins `Project`."""
    now = get_now()
    earliest_date = get_earliest_current_date()
    is_upcoming = is_current_request()
    is_backdated = and_(
        TruckRequest.created_at > now - BACKDATED_REQUEST_TIMEOUT,
        TruckRequest.date < build_project_date(TruckRequest.created_at),
    )
    is_unanswered = has_answer(user, FleetAnswer.PENDING)
    is_incoming = and_(
        TruckRequest.state.in_([RequestState.OPEN, RequestState.PARTIALLY_FILLED]),
        Project.status == ProjectStatus.ACTIVE,
        or_(is_upcoming, and_(is_backdated, is_unanswered)),
    )
    if user.role == Role.DISPATCHER:
        is_incoming &= ~has_answer(user, FleetAnswer.DECLINED)

    request_ids = select_visible_assignments(user).with_only_columns(Assignment.request_id)
    is_scheduled = or_(
        TruckRequest.id.in_(request_ids.where(Assignment.state == AssignmentState.ACTIVE)),
        and_(
            is_upcoming,
            TruckRequest.state != RequestState.CANCELLED,
            TruckRequest.id.in_(request_ids.where(Assignment.date >= earliest_date, is_filling())),
        ),
    )
    return {
        RequestView.INCOMING: is_incoming,
        RequestView.SCHEDULED: is_scheduled,
        RequestView.UPCOMING: is_incoming | is_scheduled,
        RequestView.PAST: ~(is_incoming | is_scheduled),
    }[view]


def select_requests(user: User, project_id: UUID | None) -> Select[TruckRequest]:
    query = select_visible_requests(user).join(Project)
    return query if project_id is None else query.where(TruckRequest.project_id == project_id)


async def count_requests(db: AsyncSession, user: User, project_id: UUID | None) -> RequestCountsOut:
    counts = (
        func.count().filter(build_view_filter(user, RequestView(view))).label(view)
        for view in RequestCountsOut.model_fields
    )
    query = select_requests(user, project_id).with_only_columns(*counts)
    return RequestCountsOut.model_validate((await db.execute(query)).one())


async def fetch_request_page(
    db: AsyncSession,
    user: User,
    project_id: UUID | None,
    view: RequestView | None,
    page: PageRequest,
) -> Page[TruckRequestOut]:
    """Return the soonest requests first, or the latest first for past or all requests."""
    query = select_requests(user, project_id)
    if view is not None:
        query = query.where(build_view_filter(user, view))
    sort_key = (TruckRequest.date, TruckRequest.start_time, TruckRequest.id)
    rows, next_cursor = await fetch_page(
        db, query, page, sort_key, descending=view in (None, RequestView.PAST)
    )
    items = await describe_requests(db, user, [request for (request,) in rows])
    return Page(items=items, next_cursor=next_cursor)


async def describe_fleets(
    db: AsyncSession, user: User, requests: Sequence[TruckRequest]
) -> dict[UUID, list[RequestFleetOut]]:
    """Return the fleet answers that `user` may see, by request id."""
    rate_query = select_visible_rates(user).where(
        Rate.project_id.in_({request.project_id for request in requests})
    )
    rates = (await db.scalars(rate_query)).all()
    assigned_count = select(func.count(Assignment.truck_id.distinct())).where(
        Assignment.request_id == RequestFleet.request_id,
        Assignment.fleet_company_id == RequestFleet.fleet_company_id,
        is_filling(),
    )
    rows = await db.execute(
        select(RequestFleet, TruckRequest, Company.name, assigned_count.scalar_subquery())
        .join_from(RequestFleet, TruckRequest)
        .join_from(RequestFleet, Company)
        .where(
            TruckRequest.id.in_([request.id for request in requests]),
            build_work_scope(user, TruckRequest.project_id, RequestFleet.fleet_company_id),
        )
        .order_by(Company.name, Company.id)
    )
    fleets: defaultdict[UUID, list[RequestFleetOut]] = defaultdict(list)
    for fleet, request, name, truck_count in rows:
        rate = find_rate(rates, request.project_id, fleet.fleet_company_id, request.date)
        fleets[request.id].append(
            RequestFleetOut(
                fleet_company_id=fleet.fleet_company_id,
                name=name,
                answer=fleet.answer,
                decline_reason=fleet.decline_reason,
                assigned_count=truck_count,
                rate=None if rate is None else RequestRateOut.model_validate(rate),
            )
        )
    return fleets


async def describe_requests(
    db: AsyncSession, user: User, requests: Sequence[TruckRequest]
) -> list[TruckRequestOut]:
    request_ids = [request.id for request in requests]
    fleets = await describe_fleets(db, user, requests)
    assigned_counts = await count_assigned_trucks(db, request_ids)
    load_site, dump_site = aliased(Site), aliased(Site)
    rows = await db.execute(
        select(
            *TruckRequest.__table__.columns,
            Project.name.label("project_name"),
            (Project.status == ProjectStatus.CLOSED).label("is_project_closed"),
            Project.time_zone,
            Company.name.label("contractor_name"),
            load_site.name.label("load_site_name"),
            dump_site.name.label("dump_site_name"),
        )
        .join_from(TruckRequest, Project)
        .join_from(Project, Company)
        .join(load_site, load_site.id == TruckRequest.load_site_id)
        .join(dump_site, dump_site.id == TruckRequest.dump_site_id)
        .where(TruckRequest.id.in_(request_ids))
    )
    columns_by_id = {row.id: row._asdict() for row in rows}
    return [
        TruckRequestOut(
            **columns_by_id[request_id],
            assigned_count=assigned_counts[request_id],
            fleet_ids=[fleet.fleet_company_id for fleet in fleets[request_id]],
            fleets=fleets[request_id],
        )
        for request_id in request_ids
    ]


async def fetch_request_detail(
    db: AsyncSession, user: User, request_id: UUID
) -> TruckRequestDetailOut:
    request = await get_visible(db, select_visible_requests(user), request_id)
    (summary,) = await describe_requests(db, user, [request])
    assignments = await describe_assignments(db, user, Assignment.request_id == request_id)
    return TruckRequestDetailOut(**dict(summary), assignments=assignments)
