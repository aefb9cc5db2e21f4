"""Which assignments fill a request, and the request state that follows from them."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.models.dispatch import (
    Assignment,
    FleetAnswer,
    RequestFleet,
    RequestState,
    TruckRequest,
)
from loadstamp.tracking.shifts import FINAL_END_REASONS


def is_filling() -> ColumnElement[bool]:
    """Match the assignments that count toward their request. A finished shift still counts."""
    return or_(Assignment.end_reason.is_(None), Assignment.end_reason.not_in(FINAL_END_REASONS))


def compute_request_state(assigned_count: int, quantity: int) -> RequestState:
    if assigned_count == 0:
        return RequestState.OPEN
    return RequestState.FILLED if assigned_count >= quantity else RequestState.PARTIALLY_FILLED


async def count_assigned_trucks(db: AsyncSession, request_ids: Collection[UUID]) -> dict[UUID, int]:
    """Return the truck count by request id. A truck with two drivers in turn counts once."""
    rows = await db.execute(
        select(Assignment.request_id, func.count(Assignment.truck_id.distinct()))
        .where(Assignment.request_id.in_(request_ids), is_filling())
        .group_by(Assignment.request_id)
    )
    return dict.fromkeys(request_ids, 0) | {request_id: count for request_id, count in rows}


async def update_request_states(db: AsyncSession, requests: Sequence[TruckRequest]) -> None:
    """Recompute the states and fleet answers of `requests`, which the caller has locked."""
    live_requests = [request for request in requests if request.state != RequestState.CANCELLED]
    assigned_counts = await count_assigned_trucks(db, [request.id for request in live_requests])
    for request in live_requests:
        request.state = compute_request_state(assigned_counts[request.id], request.quantity)

    has_truck = exists().where(
        Assignment.request_id == RequestFleet.request_id,
        Assignment.fleet_company_id == RequestFleet.fleet_company_id,
        is_filling(),
    )
    answers = update(RequestFleet).where(RequestFleet.request_id.in_(assigned_counts))
    await db.execute(
        answers.where(has_truck).values(answer=FleetAnswer.ACCEPTED, decline_reason=None)
    )
    await db.execute(
        answers.where(~has_truck, RequestFleet.answer == FleetAnswer.ACCEPTED).values(
            answer=FleetAnswer.PENDING
        )
    )
