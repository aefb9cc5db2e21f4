"""A reviewer's changes to a ticket's facts."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.clock import get_now
from loadstamp.context import AppContext
from loadstamp.errors import InvalidInputError
from loadstamp.models.accounts import User
from loadstamp.models.dispatch import SHIFT_TIMEOUT, Shift
from loadstamp.models.tickets import NotDumpedReason, Ticket, TicketAction, TicketState
from loadstamp.tickets.bodies import ClosureCreate, CorrectionCreate
from loadstamp.tickets.conflicts import list_conflicting_ids
from loadstamp.tickets.lifecycle import (
    commit_tickets,
    revise_ticket,
    set_not_dumped,
    submit_ticket,
)
from loadstamp.tickets.records import build_facts, list_changed_fields
from loadstamp.tickets.review import is_repeated_review, lock_ticket, require_reviewable
from loadstamp.tickets.rules import validate_capacity, validate_not_future, validate_time_order
from loadstamp.tickets.versions import get_office_capacity, set_dump_site, set_load_site

CORRECTABLE_STATES = (TicketState.SUBMITTED, TicketState.APPROVED, TicketState.DISPUTED)
LOAD_FIELDS = ("material", "quantity", "unit", "scale_ticket_number")
TIME_FIELDS = ("arrived_load_at", "loaded_at", "arrived_dump_at", "dumped_at", "closed_at")


def set_corrected_values(ticket: Ticket, body: CorrectionCreate) -> None:
    for name in (*LOAD_FIELDS, *TIME_FIELDS):
        value = getattr(body, name)
        if value is not None and value != getattr(ticket, name):
            if name in TIME_FIELDS:
                validate_not_future(value)
            setattr(ticket, name, value)
    if ticket.dumped_at is None:
        ticket.arrived_dump_at = None
    else:
        ticket.arrived_dump_at = ticket.arrived_dump_at or ticket.dumped_at
        ticket.closed_at = ticket.not_dumped_reason = None
    validate_time_order(ticket)


async def apply_correction(
    context: AppContext, db: AsyncSession, reviewer: User, ticket_id: UUID, body: CorrectionCreate
) -> None:
    ticket = await lock_ticket(db, reviewer, ticket_id)
    # A retry is still compared with the ticket, because the form may have changed since.
    is_retry = await is_repeated_review(
        db, reviewer, ticket, body, TicketAction.CORRECTED, body.reason
    )
    if not is_retry:
        require_reviewable(ticket, body, *CORRECTABLE_STATES)
    before = build_facts(ticket)
    former_conflict_ids = await list_conflicting_ids(db, ticket)
    set_corrected_values(ticket, body)
    if body.load_site_id and body.load_site_id != ticket.load_site_id:
        await set_load_site(db, ticket, body.load_site_id)
    if body.dump_site_id and body.dump_site_id != ticket.dump_site_id:
        await set_dump_site(db, ticket, body.dump_site_id)

    changed_fields = list_changed_fields(before, build_facts(ticket))
    if is_retry and not changed_fields:
        return await commit_tickets(context, db, [ticket])
    if not changed_fields:
        raise InvalidInputError("no_changes", f"The body changes no field of ticket {ticket.id}.")
    if "quantity" in changed_fields or "unit" in changed_fields:
        validate_capacity(ticket, await get_office_capacity(db, ticket))
        # It was the weight of the former quantity.
        ticket.billable_tons = None
    await revise_ticket(
        db, context.settings, ticket, before, TicketAction.CORRECTED, reviewer, body.reason
    )
    await commit_tickets(context, db, [ticket], former_conflict_ids)


async def infer_closing_time(db: AsyncSession, ticket: Ticket) -> datetime:
    """Return the earliest of the shift's end, the truck's next arrival for a load, and now."""
    shift_end = select(func.min(Shift.ended_at)).where(
        Shift.assignment_id == ticket.assignment_id, Shift.ended_at >= ticket.loaded_at
    )
    next_arrival = select(func.min(Ticket.arrived_load_at)).where(
        Ticket.truck_id == ticket.truck_id, Ticket.loaded_at > ticket.loaded_at
    )
    latest_time = min(get_now(), ticket.loaded_at + SHIFT_TIMEOUT)
    earliest_time = func.least(
        shift_end.scalar_subquery(), next_arrival.scalar_subquery(), latest_time
    )
    closed_at: datetime = (await db.scalars(select(earliest_time))).one()
    return max(closed_at, ticket.loaded_at)


async def apply_closure(
    context: AppContext, db: AsyncSession, reviewer: User, ticket_id: UUID, body: ClosureCreate
) -> None:
    ticket = await lock_ticket(db, reviewer, ticket_id)
    if await is_repeated_review(db, reviewer, ticket, body, TicketAction.CLOSED, body.reason):
        return await commit_tickets(context, db, [ticket])
    require_reviewable(ticket, body, TicketState.OPEN)
    validate_not_future(body.closed_at)
    closed_at = body.closed_at or await infer_closing_time(db, ticket)
    set_not_dumped(ticket, NotDumpedReason.STRANDED, closed_at)
    await submit_ticket(db, context.settings, ticket, TicketAction.CLOSED, reviewer, body.reason)
    await commit_tickets(context, db, [ticket])
