"""Looks up the values that a site or truck had when a load was hauled."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.errors import InvalidInputError
from loadstamp.models.fleets import Truck, TruckVersion
from loadstamp.models.projects import Site, SiteType, SiteVersion
from loadstamp.models.tickets import Ticket
from loadstamp.tickets.schemas import TicketGeofence


async def get_truck_at(db: AsyncSession, truck_id: UUID, at: datetime) -> Truck | TruckVersion:
    truck, version = (
        await db.execute(
            select(Truck, TruckVersion)
            .outerjoin(
                TruckVersion, (TruckVersion.truck_id == Truck.id) & (TruckVersion.valid_until > at)
            )
            .where(Truck.id == truck_id)
            .order_by(TruckVersion.valid_until)
            .limit(1)
        )
    ).one()
    return version or truck


async def get_office_capacity(db: AsyncSession, ticket: Ticket) -> Decimal:
    """Return the capacity that bounds an office user's quantity.

    The truck's present capacity counts too, since the earlier one may have been a typing error.
    """
    truck = await db.get_one(Truck, ticket.truck_id)
    earlier_truck = await get_truck_at(db, ticket.truck_id, ticket.loaded_at)
    return max(truck.capacity_tons, earlier_truck.capacity_tons)


async def get_geofence_at(
    db: AsyncSession, project_id: UUID, site_type: SiteType, site_id: UUID, at: datetime
) -> TicketGeofence:
    """Raises InvalidInputError unless `site_id` is a site of `site_type` on the project."""
    row = (
        await db.execute(
            select(Site, SiteVersion)
            .outerjoin(
                SiteVersion, (SiteVersion.site_id == Site.id) & (SiteVersion.valid_until > at)
            )
            .where(Site.id == site_id, Site.project_id == project_id, Site.type == site_type)
            .order_by(SiteVersion.valid_until)
            .limit(1)
        )
    ).one_or_none()
    if row is None:
        message = f"Site {site_id} is not a {site_type} site of project {project_id}."
        raise InvalidInputError("invalid_site", message)
    site, version = row
    return TicketGeofence.model_validate(version or site).model_copy(update={"id": site_id})


async def get_load_geofence(db: AsyncSession, ticket: Ticket, site_id: UUID) -> TicketGeofence:
    return await get_geofence_at(db, ticket.project_id, SiteType.LOAD, site_id, ticket.loaded_at)


async def get_dump_geofence(db: AsyncSession, ticket: Ticket, site_id: UUID) -> TicketGeofence:
    at = ticket.ended_at or ticket.loaded_at
    return await get_geofence_at(db, ticket.project_id, SiteType.DUMP, site_id, at)


async def set_load_site(db: AsyncSession, ticket: Ticket, site_id: UUID) -> None:
    ticket.load_site_name = (await get_load_geofence(db, ticket, site_id)).name
    ticket.load_site_id = site_id


async def set_dump_site(db: AsyncSession, ticket: Ticket, site_id: UUID) -> None:
    ticket.dump_site_name = (await get_dump_geofence(db, ticket, site_id)).name
    ticket.dump_site_id = site_id
