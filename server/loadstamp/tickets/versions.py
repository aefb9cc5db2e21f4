"""Looks up the values that a site or truck had when a load was hauled."""

from collections.abc import Collection
from datetime import datetime
from decimal import Decimal
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Row, Select, SQLColumnExpression, bindparam, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from loadstamp.database import is_in_parameter
from loadstamp.errors import InvalidInputError
from loadstamp.models.fleets import Truck, TruckVersion
from loadstamp.models.projects import Site, SiteType, SiteVersion
from loadstamp.models.tickets import Ticket
from loadstamp.tickets.schemas import TicketGeofence


class HaulVersions(NamedTuple):
    load_site: TicketGeofence
    dump_site: TicketGeofence
    capacity_tons: Decimal


def select_truck_at(
    truck_id: SQLColumnExpression[UUID], at: SQLColumnExpression[datetime]
) -> Select[str, Decimal]:
    is_later = (TruckVersion.truck_id == Truck.id) & (TruckVersion.valid_until > at)
    return (
        select(
            func.coalesce(TruckVersion.number, Truck.number).label("number"),
            func.coalesce(TruckVersion.capacity_tons, Truck.capacity_tons).label("capacity_tons"),
        )
        .outerjoin_from(Truck, TruckVersion, is_later)
        .where(Truck.id == truck_id)
        .order_by(TruckVersion.valid_until)
        .limit(1)
    )


def select_geofence_at(
    site_id: SQLColumnExpression[UUID], at: SQLColumnExpression[datetime]
) -> Select[*tuple[Any, ...]]:
    """Select the fields of `TicketGeofence`."""
    is_later = (SiteVersion.site_id == Site.id) & (SiteVersion.valid_until > at)
    return (
        select(
            Site.id,
            func.coalesce(SiteVersion.name, Site.name).label("name"),
            func.coalesce(SiteVersion.lat, Site.lat).label("lat"),
            func.coalesce(SiteVersion.lng, Site.lng).label("lng"),
            func.coalesce(SiteVersion.radius_m, Site.radius_m).label("radius_m"),
        )
        .outerjoin_from(Site, SiteVersion, is_later)
        .where(Site.id == site_id)
        .order_by(SiteVersion.valid_until)
        .limit(1)
    )


@cache
def select_haul_versions() -> Select[*tuple[Any, ...]]:
    """Takes the parameter `ticket_ids`."""
    dump_time = func.coalesce(Ticket.ended_at, Ticket.loaded_at)
    load_site = select_geofence_at(Ticket.load_site_id, Ticket.loaded_at).lateral()
    dump_site = select_geofence_at(Ticket.dump_site_id, dump_time).lateral()
    truck = select_truck_at(Ticket.truck_id, Ticket.loaded_at).lateral()
    return (
        select(
            Ticket.id,
            Bundle("load_site", *load_site.columns),
            Bundle("dump_site", *dump_site.columns),
            truck.c.capacity_tons,
        )
        .join_from(Ticket, load_site, true())
        .join_from(Ticket, dump_site, true())
        .join_from(Ticket, truck, true())
        .where(is_in_parameter(Ticket.id, "ticket_ids"))
    )


TRUCK_AT = select_truck_at(bindparam("truck_id"), bindparam("at"))
PROJECT_GEOFENCE_AT = (
    select_geofence_at(bindparam("site_id"), bindparam("at"))
    .where(Site.project_id == bindparam("project_id"), Site.type == bindparam("site_type"))
    # The caller is changing a ticket, which would otherwise be written twice.
    .execution_options(autoflush=False)
)


async def fetch_haul_versions(
    db: AsyncSession, tickets: Collection[Ticket]
) -> dict[UUID, HaulVersions]:
    """Return the sites and the capacity of each of the stored `tickets`, by ticket id."""
    rows = await db.execute(select_haul_versions(), {"ticket_ids": [each.id for each in tickets]})
    return {
        ticket_id: HaulVersions(
            TicketGeofence.model_validate(load_site._asdict()),
            TicketGeofence.model_validate(dump_site._asdict()),
            capacity_tons,
        )
        for ticket_id, load_site, dump_site, capacity_tons in rows
    }


async def get_truck_at(db: AsyncSession, truck_id: UUID, at: datetime) -> Row[str, Decimal]:
    """Return the truck's `number` and `capacity_tons`."""
    return (await db.execute(TRUCK_AT, {"truck_id": truck_id, "at": at})).one()


async def get_office_capacity(db: AsyncSession, ticket: Ticket) -> Decimal:
    """Return the capacity that bounds an office user's quantity.

    The truck's present capacity counts too, since the earlier one may have been a typing error.
    """
    truck = await db.get_one(Truck, ticket.truck_id)
    _, earlier_capacity_tons = await get_truck_at(db, ticket.truck_id, ticket.loaded_at)
    return max(truck.capacity_tons, earlier_capacity_tons)


async def get_site_name_at(
    db: AsyncSession, project_id: UUID, site_type: SiteType, site_id: UUID, at: datetime
) -> str:
    """Raises InvalidInputError unless `site_id` is a site of `site_type` on the project."""
    parameters = {"project_id": project_id, "site_type": site_type, "site_id": site_id, "at": at}
    geofence = (await db.execute(PROJECT_GEOFENCE_AT, parameters)).one_or_none()
    if geofence is None:
        message = f"Site {site_id} is not a {site_type} site of project {project_id}."
        raise InvalidInputError("invalid_site", message)
    return str(geofence.name)


async def set_load_site(db: AsyncSession, ticket: Ticket, site_id: UUID) -> None:
    ticket.load_site_name = await get_site_name_at(
        db, ticket.project_id, SiteType.LOAD, site_id, ticket.loaded_at
    )
    ticket.load_site_id = site_id


async def set_dump_site(db: AsyncSession, ticket: Ticket, site_id: UUID) -> None:
    ticket.dump_site_name = await get_site_name_at(
        db, ticket.project_id, SiteType.DUMP, site_id, ticket.ended_at or ticket.loaded_at
    )
    ticket.dump_site_id = site_id
