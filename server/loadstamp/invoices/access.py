"""Resolves and locks what a manager's billing request names."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.authorization import get_visible, select_visible_fleet_links, select_visible_projects
from loadstamp.date_range import check_date_range
from loadstamp.errors import ForbiddenError
from loadstamp.invoices.schemas import InvoiceScope
from loadstamp.models.accounts import Company, User
from loadstamp.models.fleets import FleetLink
from loadstamp.models.projects import Project


@dataclass(frozen=True)
class ResolvedScope:
    project: Project
    fleet_link_id: UUID


async def resolve_scope(db: AsyncSession, manager: User, scope: InvoiceScope) -> ResolvedScope:
    """Check `scope` for `manager`. A removed fleet is accepted: its loads are still owed."""
    project = await get_visible(db, select_visible_projects(manager), scope.project_id)
    check_date_range(scope.period_start, scope.period_end)
    fleet_link = await db.scalar(
        select_visible_fleet_links(manager).where(
            FleetLink.fleet_company_id == scope.fleet_company_id
        )
    )
    if fleet_link is None:
        raise ForbiddenError("forbidden", f"Fleet {scope.fleet_company_id} is not accessible.")
    return ResolvedScope(project, fleet_link.id)


async def lock_contractor(db: AsyncSession, manager: User) -> Company:
    """Serialize the billing writes of the manager's company. Take this lock before any other."""
    query = select(Company).where(Company.id == manager.company_id).with_for_update(key_share=True)
    return (await db.scalars(query.execution_options(populate_existing=True))).one()
