from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from loadstamp.auth.dependencies import Dispatcher, Manager, OfficeUser
from loadstamp.authorization import get_visible, select_visible_fleet_links
from loadstamp.dependencies import Context, Database
from loadstamp.fleets import links, rates, trucks
from loadstamp.fleets.link_detail import describe_link_detail
from loadstamp.fleets.link_queries import describe_link, list_links
from loadstamp.fleets.schemas import (
    FleetInviteCreate,
    FleetLinkCreate,
    FleetLinkDetailOut,
    FleetLinkOut,
    FleetProjectsUpdate,
    RateCreate,
    RateOut,
    TruckCreate,
    TruckOut,
    TruckUpdate,
)
from loadstamp.pagination import Paging
from loadstamp.schemas import Page

router = APIRouter(tags=["fleets"])

FleetFilter = Annotated[UUID | None, Query(alias="fleetCompanyId")]


@router.post("/fleet-links", status_code=201)
async def create_fleet_link(
    context: Context, db: Database, manager: Manager, body: FleetLinkCreate
) -> FleetLinkOut:
    return await describe_link(db, manager, await links.create_link(context, db, manager, body))


@router.get("/fleet-links")
async def list_fleet_links(
    db: Database,
    user: OfficeUser,
    page: Paging,
    project_id: Annotated[UUID | None, Query(alias="projectId")] = None,
) -> Page[FleetLinkOut]:
    return await list_links(db, user, project_id, page)


@router.get("/fleet-links/{link_id}")
async def get_fleet_link(db: Database, user: OfficeUser, link_id: UUID) -> FleetLinkDetailOut:
    link = await get_visible(db, select_visible_fleet_links(user), link_id)
    return await describe_link_detail(db, user, link)


@router.put("/fleet-links/{link_id}/projects")
async def change_fleet_projects(
    context: Context, db: Database, manager: Manager, link_id: UUID, body: FleetProjectsUpdate
) -> FleetLinkOut:
    link = await links.lock_link(db, manager, link_id)
    await links.change_projects(context, db, manager, link, body.project_ids)
    return await describe_link(db, manager, link)


@router.post("/fleet-links/{link_id}/invite")
async def invite_fleet_again(
    context: Context, db: Database, manager: Manager, link_id: UUID, body: FleetInviteCreate
) -> FleetLinkOut:
    link = await links.lock_link(db, manager, link_id)
    await links.invite_dispatcher(context, db, manager, link, body.dispatcher_email)
    return await describe_link(db, manager, link)


@router.post("/fleet-links/{link_id}/remove")
async def remove_fleet_link(
    context: Context, db: Database, manager: Manager, link_id: UUID
) -> FleetLinkOut:
    link = await links.lock_link(db, manager, link_id)
    await links.remove_link(context, db, link)
    return await describe_link(db, manager, link)


@router.post("/trucks", status_code=201)
async def create_truck(db: Database, dispatcher: Dispatcher, body: TruckCreate) -> TruckOut:
    return TruckOut.model_validate(await trucks.create_truck(db, dispatcher, body))


@router.get("/trucks")
async def list_trucks(
    db: Database, user: OfficeUser, page: Paging, fleet_company_id: FleetFilter = None
) -> Page[TruckOut]:
    return await trucks.list_trucks(db, user, fleet_company_id, page)


@router.put("/trucks/{truck_id}")
async def update_truck(
    db: Database, dispatcher: Dispatcher, truck_id: UUID, body: TruckUpdate
) -> TruckOut:
    truck = await trucks.lock_truck(db, dispatcher, truck_id)
    return TruckOut.model_validate(await trucks.update_truck(db, truck, body))


@router.post("/trucks/{truck_id}/archive")
async def archive_truck(
    context: Context, db: Database, dispatcher: Dispatcher, truck_id: UUID
) -> TruckOut:
    truck = await trucks.lock_truck(db, dispatcher, truck_id)
    await trucks.archive_truck(context, db, truck)
    return TruckOut.model_validate(truck)


@router.post("/rates", status_code=201)
async def create_rate(
    context: Context, db: Database, manager: Manager, body: RateCreate
) -> RateOut:
    return RateOut.model_validate(await rates.create_rate(context, db, manager, body))


@router.get("/rates")
async def list_rates(
    db: Database,
    user: OfficeUser,
    page: Paging,
    project_id: Annotated[UUID, Query(alias="projectId")],
    fleet_company_id: FleetFilter = None,
) -> Page[RateOut]:
    return await rates.list_rates(db, user, project_id, fleet_company_id, page)
