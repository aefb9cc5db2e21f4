"""Truck requests and assignments, with ids that follow from their crew and date."""

from datetime import date, datetime, time, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample import catalog
from dev.sample.catalog import TIME_ZONE, Crew, Hauler, derive_id
from loadstamp.clock import get_now
from loadstamp.dispatch.fill import update_request_states
from loadstamp.models.dispatch import (
    Assignment,
    FleetAnswer,
    RequestFleet,
    RequestState,
    TruckRequest,
)

DAY_START = time(6, 30)


def combine_project_time(work_date: date, wall_time: time) -> datetime:
    return datetime.combine(work_date, wall_time, ZoneInfo(TIME_ZONE))


def derive_assignment_id(hauler: Hauler, work_date: date) -> UUID:
    return derive_id("assignment", hauler.truck_number, work_date)


def build_request(
    kind: str, crew: Crew, work_date: date, quantity: int, notes: str, start_time: time = DAY_START
) -> TruckRequest:
    return TruckRequest(
        id=derive_id(kind, crew.project.name, crew.fleet, work_date),
        created_at=min(get_now(), combine_project_time(work_date - timedelta(days=1), time(13))),
        project_id=crew.project.id,
        truck_type=crew.truck_type,
        quantity=quantity,
        date=work_date,
        start_time=start_time,
        load_site_id=crew.load_site.id,
        dump_site_id=crew.dump_site.id,
        notes=notes,
    )


def build_recipient(request: TruckRequest, fleet: str) -> RequestFleet:
    return RequestFleet(request_id=request.id, fleet_company_id=derive_id(fleet))


def build_assignment(assignment_id: UUID, request: TruckRequest, hauler: Hauler) -> Assignment:
    return Assignment(
        id=assignment_id,
        created_at=request.created_at,
        request_id=request.id,
        project_id=request.project_id,
        fleet_company_id=derive_id(hauler.crew.fleet),
        truck_id=hauler.truck_id,
        driver_id=hauler.driver.id,
        date=request.date,
    )


async def insert_upcoming_requests(db: AsyncSession, today: date) -> None:
    """Add an open, a partly filled and a cancelled request for tomorrow, once."""
    tomorrow = today + timedelta(days=1)
    open_request = build_request(
        "open", catalog.STONE_CREW, tomorrow, 3, "Extra stone for the culvert backfill."
    )
    if await db.get(TruckRequest, open_request.id):
        return
    partial_request = build_request(
        "partial", catalog.SAND_CREW, tomorrow, 3, "Enter by the south gate.", time(7)
    )
    cancelled_request = build_request(
        "cancelled", catalog.BASE_CREW, tomorrow, 2, "Night paving, if the lane closes.", time(19)
    )
    cancelled_request.state = RequestState.CANCELLED
    requests = [open_request, partial_request, cancelled_request]
    db.add_all(requests)
    await db.flush()

    refusal = build_recipient(open_request, catalog.BLUE_LINE)
    refusal.answer, refusal.decline_reason = FleetAnswer.DECLINED, "We run tandems only."
    db.add(refusal)
    db.add(build_recipient(open_request, catalog.ORTIZ))
    db.add(build_recipient(partial_request, catalog.ORTIZ))
    db.add(build_recipient(cancelled_request, catalog.PRAIRIE))
    db.add(build_assignment(uuid4(), partial_request, catalog.SPARE_HAULERS[0]))
    await update_request_states(db, requests)
