"""Who may read which rows, and which sessions may receive which events."""

from collections.abc import Collection
from datetime import datetime, timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Select,
    SQLColumnExpression,
    and_,
    bindparam,
    exists,
    false,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.clock import get_now
from loadstamp.errors import ForbiddenError, NotFoundError
from loadstamp.models.accounts import AuthSession, Role, User
from loadstamp.models.base import Entity
from loadstamp.models.broadcasts import Broadcast, BroadcastRecipient
from loadstamp.models.dispatch import Assignment, RequestFleet, TruckRequest
from loadstamp.models.fleets import FleetLink, FleetLinkProject, FleetLinkStatus, Rate, Truck
from loadstamp.models.invoices import Invoice, InvoiceState
from loadstamp.models.projects import Project, ProjectMember
from loadstamp.models.tickets import Ticket

EntityT = TypeVar("EntityT", bound=Entity)

CONTRACTOR_ROLES = (Role.MANAGER, Role.SUPERINTENDENT)
SESSION_IDLE_TIMEOUT = timedelta(days=90)


def require_role(user: User, *roles: Role) -> None:
    if user.role not in roles:
        raise ForbiddenError("forbidden", f"Role {user.role} is not one of: {', '.join(roles)}.")


async def get_visible(
    db: AsyncSession, visible: Select[EntityT], entity_id: UUID, *, lock: bool = False
) -> EntityT:
    """Return the row of the scoped select `visible` with `entity_id`, optionally locked.

    Raises ForbiddenError for a row outside the scope, and NotFoundError for an unknown id.
    """
    model: type[EntityT] = visible.column_descriptions[0]["entity"]
    query = visible.where(model.id == entity_id)
    if lock:
        query = query.with_for_update(of=model, key_share=True)
    entity = await db.scalar(query.execution_options(populate_existing=lock))
    if entity is not None:
        return entity
    if await db.scalar(select(exists().where(model.id == entity_id))):
        raise ForbiddenError("forbidden", f"{model.__name__} {entity_id} is not accessible.")
    raise NotFoundError("not_found", f"{model.__name__} {entity_id} does not exist.")


def select_linked_project_ids(fleet_company_id: UUID) -> Select[UUID]:
    return (
        select(FleetLinkProject.project_id)
        .join(FleetLink)
        .where(
            FleetLink.fleet_company_id == fleet_company_id,
            FleetLink.status == FleetLinkStatus.ACTIVE,
        )
    )


def select_visible_project_ids(user: User) -> Select[UUID]:
    match user.role:
        case Role.MANAGER:
            query = select(Project.id).where(Project.company_id == user.company_id)
        case Role.SUPERINTENDENT:
            query = select(ProjectMember.project_id).where(ProjectMember.user_id == user.id)
        case Role.DISPATCHER:
            query = select_linked_project_ids(user.company_id)
        case Role.DRIVER:
            query = select(Assignment.project_id).where(Assignment.driver_id == user.id)
    return query.correlate(None)


def build_work_scope(
    user: User,
    project_id: SQLColumnExpression[UUID],
    fleet_company_id: SQLColumnExpression[UUID],
    driver_id: SQLColumnExpression[UUID] | None = None,
) -> ColumnElement[bool]:
    """Contractors see work on their projects, dispatchers their fleet's, drivers their own."""
    if user.role in CONTRACTOR_ROLES:
        return project_id.in_(select_visible_project_ids(user))
    if user.role == Role.DISPATCHER:
        return fleet_company_id == user.company_id
    return false() if driver_id is None else driver_id == user.id


def select_visible_projects(user: User) -> Select[Project]:
    return select(Project).where(Project.id.in_(select_visible_project_ids(user)))


def select_visible_tickets(user: User) -> Select[Ticket]:
    scope = build_work_scope(user, Ticket.project_id, Ticket.fleet_company_id, Ticket.driver_id)
    return select(Ticket).where(scope)


def select_visible_assignments(user: User) -> Select[Assignment]:
    scope = build_work_scope(
        user, Assignment.project_id, Assignment.fleet_company_id, Assignment.driver_id
    )
    return select(Assignment).where(scope)


def select_driven_assignments(user: User) -> Select[Assignment]:
    """Select the assignments on which `user` may file work, whatever their state."""
    return select(Assignment).where(Assignment.driver_id == user.id)


def select_visible_rates(user: User) -> Select[Rate]:
    return select(Rate).where(build_work_scope(user, Rate.project_id, Rate.fleet_company_id))


def select_visible_invoices(user: User) -> Select[Invoice]:
    scope = build_work_scope(user, Invoice.project_id, Invoice.fleet_company_id)
    if user.role == Role.MANAGER:
        return select(Invoice).where(scope)
    if user.role == Role.DISPATCHER:
        return select(Invoice).where(scope, Invoice.state != InvoiceState.DRAFT)
    return select(Invoice).where(false())


def select_visible_requests(user: User) -> Select[TruckRequest]:
    query = select(TruckRequest).where(
        TruckRequest.project_id.in_(select_visible_project_ids(user))
    )
    if user.role in CONTRACTOR_ROLES:
        return query
    if user.role == Role.DISPATCHER:
        received_ids = select(RequestFleet.request_id).where(
            RequestFleet.fleet_company_id == user.company_id
        )
        return query.where(TruckRequest.id.in_(received_ids.correlate(None)))
    return query.where(false())


def select_visible_fleet_links(user: User) -> Select[FleetLink]:
    match user.role:
        case Role.MANAGER:
            scope = FleetLink.contractor_id == user.company_id
        case Role.SUPERINTENDENT:
            link_ids = select(FleetLinkProject.fleet_link_id).where(
                FleetLinkProject.project_id.in_(select_visible_project_ids(user))
            )
            has_hauled = exists().where(
                Assignment.fleet_company_id == FleetLink.fleet_company_id,
                Assignment.project_id.in_(select_visible_project_ids(user)),
            )
            scope = and_(
                FleetLink.contractor_id == user.company_id,
                or_(FleetLink.id.in_(link_ids.correlate(None)), has_hauled.correlate(FleetLink)),
            )
        case Role.DISPATCHER:
            scope = FleetLink.fleet_company_id == user.company_id
        case Role.DRIVER:
            scope = false()
    return select(FleetLink).where(scope)


def select_visible_trucks(user: User) -> Select[Truck]:
    """A dispatcher sees the whole fleet; others see the trucks of their visible assignments."""
    if user.role == Role.DISPATCHER:
        return select(Truck).where(Truck.fleet_company_id == user.company_id)
    truck_ids = select_visible_assignments(user).with_only_columns(Assignment.truck_id)
    return select(Truck).where(Truck.id.in_(truck_ids.correlate(None)))


def select_visible_broadcasts(user: User) -> Select[Broadcast]:
    if user.role in CONTRACTOR_ROLES:
        return select(Broadcast).where(Broadcast.project_id.in_(select_visible_project_ids(user)))
    received_ids = select(BroadcastRecipient.broadcast_id).where(
        BroadcastRecipient.user_id == user.id
    )
    return select(Broadcast).where(Broadcast.id.in_(received_ids.correlate(None)))


def is_current_member() -> ColumnElement[bool]:
    return and_(User.removed_at.is_(None), User.deletion_requested_at.is_(None))


def select_colleagues(user: User) -> Select[User]:
    """Select the current members of the company of `user`. A driver sees only their own row."""
    scope = User.id == user.id if user.role == Role.DRIVER else User.company_id == user.company_id
    return select(User).where(scope, is_current_member())


def is_reviewer_of(project_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Match the users who are managers of the project's company or its superintendents."""
    company_id = select(Project.company_id).where(Project.id == project_id).scalar_subquery()
    member_ids = select(ProjectMember.user_id).where(ProjectMember.project_id == project_id)
    # With the company outside the OR, PostgreSQL uses its index instead of reading every user.
    return and_(
        User.company_id == company_id, or_(User.role == Role.MANAGER, User.id.in_(member_ids))
    )


def is_dispatcher_of(fleet_company_ids: Collection[UUID]) -> ColumnElement[bool]:
    return and_(User.role == Role.DISPATCHER, User.company_id.in_(fleet_company_ids))


def is_live_session() -> ColumnElement[bool]:
    # Evaluated at each execution, because statements that are built once contain it.
    idle_since: BindParameter[datetime] = bindparam(
        None, callable_=lambda: get_now() - SESSION_IDLE_TIMEOUT
    )
    return and_(AuthSession.revoked_at.is_(None), AuthSession.last_used_at > idle_since)


def select_recipient_session_ids(audience: ColumnElement[bool]) -> Select[UUID]:
    """Select the live sessions of the current members whose `User` row matches `audience`."""
    return select(AuthSession.id).join(User).where(audience, is_live_session(), is_current_member())
