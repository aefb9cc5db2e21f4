"""Assigns, replaces and unassigns a fleet's trucks and drivers."""

from collections.abc import Mapping, Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.authorization import (
    get_visible,
    select_colleagues,
    select_visible_assignments,
    select_visible_trucks,
)
from loadstamp.context import AppContext
from loadstamp.dispatch.announcements import publish_request_changes
from loadstamp.dispatch.fill import count_assigned_trucks, update_request_states
from loadstamp.dispatch.requests import (
    lock_request,
    require_active_project,
    require_uncancelled_request,
)
from loadstamp.dispatch.schemas import Pairing
from loadstamp.dispatch.texts import DispatchMessage, compose_request_text
from loadstamp.dispatch.withdrawal import announce_withdrawal, withdraw_assignments
from loadstamp.errors import ConflictError, ForbiddenError, InvalidInputError
from loadstamp.gateways.push import Subject
from loadstamp.models.accounts import User
from loadstamp.models.dispatch import (
    Assignment,
    AssignmentState,
    EndReason,
    RequestState,
    TruckRequest,
)
from loadstamp.models.fleets import Truck
from loadstamp.models.notifications import SubjectType
from loadstamp.models.projects import Project
from loadstamp.notifications.sending import Notice, send_notices
from loadstamp.tracking.shifts import FINAL_END_REASONS, end_assignments, publish_assignment_changes


def create_overfill_error(request: TruckRequest, assigned_count: int) -> ConflictError:
    remaining_count = request.quantity - assigned_count
    message = f"TruckRequest {request.id} has {assigned_count} of {request.quantity} trucks."
    if remaining_count:
        return ConflictError("request_overfilled", message, {"count": remaining_count})
    return ConflictError("request_filled", message)


async def fetch_truck_numbers(
    db: AsyncSession, dispatcher: User, pairings: Sequence[Pairing]
) -> dict[UUID, str]:
    """Return the truck numbers by id, once each truck and driver is known to be available."""
    truck_ids = {pairing.truck_id for pairing in pairings}
    driver_ids = {pairing.driver_id for pairing in pairings}
    trucks = await db.scalars(
        select_visible_trucks(dispatcher).where(
            Truck.id.in_(truck_ids), Truck.archived_at.is_(None)
        )
    )
    truck_numbers = {truck.id: truck.number for truck in trucks}
    if len(truck_numbers) < len(truck_ids):
        raise ForbiddenError("truck_unavailable", "truckId is not a current truck of the fleet.")
    drivers = await db.scalars(select_colleagues(dispatcher).where(User.id.in_(driver_ids)))
    if len(drivers.all()) < len(driver_ids):
        raise ForbiddenError("driver_unavailable", "driverId is not a current member of the fleet.")
    return truck_numbers


async def add_assignments(
    db: AsyncSession, dispatcher: User, request: TruckRequest, pairings: Sequence[Pairing]
) -> list[Assignment]:
    """Insert assignments on the locked `request`, unless they would exceed its quantity."""
    require_uncancelled_request(request)
    if await db.scalar(select(Assignment.id).where(Assignment.id.in_(p.id for p in pairings))):
        raise InvalidInputError("invalid_input", "id belongs to another assignment.")
    previous_count = (await count_assigned_trucks(db, [request.id]))[request.id]
    assignments = [
        Assignment(
            **pairing.model_dump(by_alias=False, include=set(Pairing.model_fields)),
            request_id=request.id,
            project_id=request.project_id,
            fleet_company_id=dispatcher.company_id,
            date=request.date,
        )
        for pairing in pairings
    ]
    db.add_all(assignments)
    if (await count_assigned_trucks(db, [request.id]))[request.id] > request.quantity:
        raise create_overfill_error(request, previous_count)
    await update_request_states(db, [request])
    return assignments


async def find_stored_ids(
    db: AsyncSession, dispatcher: User, request: TruckRequest, pairings: Sequence[Pairing]
) -> dict[UUID, UUID]:
    """Map the id of each pairing that `request` already has to its assignment's id."""
    query = select_visible_assignments(dispatcher).where(
        Assignment.request_id == request.id,
        or_(Assignment.id.in_(p.id for p in pairings), Assignment.state != AssignmentState.ENDED),
    )
    return {
        pairing.id: stored.id
        for stored in await db.scalars(query)
        for pairing in pairings
        if stored.id == pairing.id
        or (stored.truck_id, stored.driver_id) == (pairing.truck_id, pairing.driver_id)
    }


async def announce_assignments(
    context: AppContext,
    dispatcher: User,
    request: TruckRequest,
    project: Project,
    messages: Mapping[Assignment, DispatchMessage | None],
    truck_numbers: Mapping[UUID, str],
) -> None:
    """Publish the changes, and push each message to its driver unless that is `dispatcher`."""
    await publish_request_changes(context, [request])
    await publish_assignment_changes(context, list(messages))
    notices = [
        Notice(
            [assignment.driver_id],
            Subject(SubjectType.ASSIGNMENT, assignment.id),
            partial(
                compose_request_text,
                message,
                request,
                project.name,
                name=truck_numbers.get(assignment.truck_id, ""),
            ),
        )
        for assignment, message in messages.items()
        if message is not None and assignment.driver_id != dispatcher.id
    ]
    await send_notices(context, notices)


async def assign_trucks(
    context: AppContext,
    db: AsyncSession,
    dispatcher: User,
    request_id: UUID,
    pairings: Sequence[Pairing],
) -> list[UUID]:
    """Assign all of `pairings` or none, and return the ids of their assignments.

    A pairing that the request already has is not added again, so a retry is harmless.
    """
    request = await lock_request(db, dispatcher, request_id)
    stored_ids = await find_stored_ids(db, dispatcher, request, pairings)
    assignment_ids = [stored_ids.get(pairing.id, pairing.id) for pairing in pairings]
    new_pairings = [pairing for pairing in pairings if pairing.id not in stored_ids]
    if not new_pairings:
        return assignment_ids

    project = await db.get_one(Project, request.project_id)
    require_active_project(project)
    truck_numbers = await fetch_truck_numbers(db, dispatcher, new_pairings)
    if request.state == RequestState.FILLED:
        raise create_overfill_error(request, request.quantity)
    assignments = await add_assignments(db, dispatcher, request, new_pairings)
    await db.commit()

    messages = dict.fromkeys(assignments, DispatchMessage.ASSIGNMENT_CREATED)
    await announce_assignments(context, dispatcher, request, project, messages, truck_numbers)
    return assignment_ids


async def lock_assignment(
    db: AsyncSession, dispatcher: User, assignment_id: UUID
) -> tuple[TruckRequest, Assignment]:
    """Lock an assignment's request and then the assignment, as every writer of both does."""
    visible = select_visible_assignments(dispatcher)
    assignment = await get_visible(db, visible, assignment_id)
    request = await lock_request(db, dispatcher, assignment.request_id)
    return request, await get_visible(db, visible, assignment_id, lock=True)


async def replace_pairing(
    context: AppContext, db: AsyncSession, dispatcher: User, assignment_id: UUID, pairing: Pairing
) -> UUID:
    """End an assignment and create its successor, so that earlier tickets keep their truck."""
    request, previous = await lock_assignment(db, dispatcher, assignment_id)
    stored_id = (await find_stored_ids(db, dispatcher, request, [pairing])).get(pairing.id)
    if stored_id in (pairing.id, previous.id):
        return stored_id
    if previous.end_reason in FINAL_END_REASONS:
        raise ConflictError(
            "assignment_withdrawn", f"Assignment {previous.id} was {previous.end_reason}."
        )
    if stored_id is not None:
        raise ConflictError(
            "pairing_already_assigned", f"Assignment {stored_id} has this truckId and driverId."
        )

    project = await db.get_one(Project, request.project_id)
    require_active_project(project)
    truck_numbers = await fetch_truck_numbers(db, dispatcher, [pairing])
    await end_assignments(db, Assignment.id == previous.id, EndReason.REPLACED)
    (successor,) = await add_assignments(db, dispatcher, request, [pairing])
    await db.commit()

    if successor.driver_id == previous.driver_id:
        messages = {previous: None, successor: DispatchMessage.ASSIGNMENT_CHANGED}
    else:
        messages = {
            previous: DispatchMessage.ASSIGNMENT_WITHDRAWN,
            successor: DispatchMessage.ASSIGNMENT_CREATED,
        }
    await announce_assignments(context, dispatcher, request, project, messages, truck_numbers)
    return successor.id


async def unassign_truck(
    context: AppContext, db: AsyncSession, dispatcher: User, assignment_id: UUID
) -> None:
    """Cancel an assignment whose shift has not started, so that its request needs a truck again."""
    _, assignment = await lock_assignment(db, dispatcher, assignment_id)
    if assignment.end_reason in FINAL_END_REASONS:
        return
    if assignment.state != AssignmentState.ASSIGNED:
        raise ConflictError("assignment_started", f"Assignment {assignment.id} has started.")
    withdrawn = await withdraw_assignments(db, Assignment.id == assignment.id, include_active=False)
    await db.commit()
    await announce_withdrawal(context, withdrawn)
