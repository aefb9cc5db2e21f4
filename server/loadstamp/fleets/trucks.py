from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import Select, exists, func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.authorization import get_visible, select_visible_trucks
from loadstamp.clock import get_now
from loadstamp.context import AppContext
from loadstamp.dispatch.withdrawal import announce_withdrawal, withdraw_assignments
from loadstamp.errors import ConflictError
from loadstamp.fleets.schemas import TruckCreate, TruckOut, TruckUpdate
from loadstamp.idempotency import find_earlier_save
from loadstamp.models.accounts import User
from loadstamp.models.dispatch import Assignment
from loadstamp.models.fleets import Truck, TruckVersion
from loadstamp.pagination import PageRequest, fetch_page
from loadstamp.projects.activity import IS_ACTIVE_ASSIGNMENT
from loadstamp.schemas import Page

# Shorter numbers come first, so that 9 precedes 10.
TRUCK_SORT_KEY = (func.char_length(Truck.number), Truck.number, Truck.id)


def select_current_trucks(user: User) -> Select[Truck]:
    return select_visible_trucks(user).where(Truck.archived_at.is_(None))


async def lock_truck(db: AsyncSession, dispatcher: User, truck_id: UUID) -> Truck:
    return await get_visible(db, select_visible_trucks(dispatcher), truck_id, lock=True)


async def list_trucks(
    db: AsyncSession, user: User, fleet_company_id: UUID | None, page: PageRequest
) -> Page[TruckOut]:
    query = select_current_trucks(user)
    if fleet_company_id is not None:
        query = query.where(Truck.fleet_company_id == fleet_company_id)
    rows, next_cursor = await fetch_page(db, query, page, TRUCK_SORT_KEY, descending=False)
    return Page(
        items=[TruckOut.model_validate(truck) for (truck,) in rows], next_cursor=next_cursor
    )


async def save_truck(db: AsyncSession, truck: Truck, body: TruckUpdate) -> Truck:
    truck.number = body.number
    truck.plate = body.plate
    truck.type = body.type
    truck.capacity_tons = body.capacity_tons
    db.add(truck)
    try:
        await db.commit()
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        message = f"The fleet already has a truck with number {body.number}."
        raise ConflictError("truck_number_taken", message, {"number": body.number}) from error
    return truck


async def update_truck(db: AsyncSession, truck: Truck, body: TruckUpdate) -> Truck:
    """Update `truck`, and keep its earlier values for loads that arrive late."""
    if (truck.number, truck.capacity_tons) != (body.number, body.capacity_tons):
        db.add(
            TruckVersion(
                truck_id=truck.id,
                number=truck.number,
                capacity_tons=truck.capacity_tons,
                valid_until=get_now(),
            )
        )
    return await save_truck(db, truck, body)


async def create_truck(db: AsyncSession, dispatcher: User, body: TruckCreate) -> Truck:
    """Create a truck. A repeated `body.id` updates it, since the form may have changed."""
    if truck := await find_earlier_save(db, select_visible_trucks(dispatcher), body.id):
        return await update_truck(db, truck, body)
    return await save_truck(db, Truck(id=body.id, fleet_company_id=dispatcher.company_id), body)


async def archive_truck(context: AppContext, db: AsyncSession, truck: Truck) -> None:
    """Archive `truck` and cancel its upcoming assignments. A truck on shift is refused."""
    is_assignment_of_truck = Assignment.truck_id == truck.id
    if await db.scalar(select(exists().where(is_assignment_of_truck, IS_ACTIVE_ASSIGNMENT))):
        message = f"Truck {truck.id} has an active assignment."
        raise ConflictError("truck_on_shift", message, {"number": truck.number})
    truck.archived_at = truck.archived_at or get_now()
    assignments = await withdraw_assignments(db, is_assignment_of_truck, include_active=False)
    await db.commit()
    await announce_withdrawal(context, assignments)
