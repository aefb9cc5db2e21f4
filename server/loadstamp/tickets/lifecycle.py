"""The steps that every write shares: locking, numbering, checking, signing and announcing."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, update
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.context import AppContext
from loadstamp.errors import ConflictError
from loadstamp.locks import acquire_advisory_lock
from loadstamp.models.accounts import User
from loadstamp.models.dispatch import Assignment, TruckRequest
from loadstamp.models.projects import Project
from loadstamp.models.tickets import NotDumpedReason, Ticket, TicketAction, TicketState
from loadstamp.settings import Settings
from loadstamp.tickets.bodies import LoadFields
from loadstamp.tickets.events import publish_ticket_change
from loadstamp.tickets.evidence import list_unflagged_conflict_ids, recheck_matching, refresh_flags
from loadstamp.tickets.history import add_event, list_field_changes
from loadstamp.tickets.records import Facts, build_facts
from loadstamp.tickets.revisions import sign_revision, sign_submission
from loadstamp.tickets.rules import validate_capacity, validate_time_order
from loadstamp.tickets.versions import (
    get_office_capacity,
    get_truck_at,
    set_dump_site,
    set_load_site,
)

TAKE_TICKET_NUMBER = (
    update(Project)
    .where(Project.id == bindparam("project_id"))
    .values(last_ticket_number=Project.last_ticket_number + 1)
    .returning(Project.last_ticket_number)
    .execution_options(synchronize_session=False)
)


async def find_repeated_ticket(
    db: AsyncSession, ticket_id: UUID, assignment: Assignment
) -> Ticket | None:
    """Return the stored ticket of a repeated create. Parallel creates wait for each other."""
    await acquire_advisory_lock(db, f"loads:{assignment.driver_id}")
    ticket = await db.get(Ticket, ticket_id)
    if ticket is not None and ticket.assignment_id != assignment.id:
        raise ConflictError("invalid_input", f"id {ticket_id} belongs to another assignment.")
    return ticket


async def fill_load(
    db: AsyncSession,
    ticket: Ticket,
    assignment: Assignment,
    body: LoadFields,
    dump_site_id: UUID | None = None,
) -> None:
    """Set and validate the values that a driver's load and an office entry share."""
    request = await db.get_one(TruckRequest, assignment.request_id)
    truck = await get_truck_at(db, assignment.truck_id, body.loaded_at)
    ticket.assignment_id = assignment.id
    ticket.project_id = assignment.project_id
    ticket.fleet_company_id = assignment.fleet_company_id
    ticket.truck_id = assignment.truck_id
    ticket.truck_number = truck.number
    ticket.driver_id = assignment.driver_id
    ticket.work_date = assignment.date
    ticket.material = body.material
    ticket.quantity = body.quantity
    ticket.unit = body.unit
    ticket.scale_ticket_number = body.scale_ticket_number
    ticket.loaded_at = body.loaded_at
    capacity_tons = (
        await get_office_capacity(db, ticket) if ticket.is_office_entry else truck.capacity_tons
    )
    validate_capacity(ticket, capacity_tons)
    validate_time_order(ticket)
    await set_load_site(db, ticket, body.load_site_id or request.load_site_id)
    await set_dump_site(db, ticket, dump_site_id or request.dump_site_id)


async def insert_ticket(db: AsyncSession, ticket: Ticket) -> None:
    """Take the project's next number. Its row lock lasts until the commit, so none is skipped."""
    # Waiters get this lock in order. The row lock alone starves some of them in a burst.
    await acquire_advisory_lock(db, f"numbers:{ticket.project_id}")
    numbers = await db.scalars(TAKE_TICKET_NUMBER, {"project_id": ticket.project_id})
    ticket.number = numbers.one()
    db.add(ticket)
    await db.flush()


def set_not_dumped(ticket: Ticket, reason: NotDumpedReason, closed_at: datetime) -> None:
    ticket.closed_at = closed_at
    ticket.not_dumped_reason = reason
    validate_time_order(ticket)


async def submit_ticket(
    db: AsyncSession,
    settings: Settings,
    ticket: Ticket,
    action: TicketAction,
    actor: User,
    note: str | None = None,
) -> None:
    ticket.state = TicketState.SUBMITTED
    await refresh_flags(db, [ticket])
    await sign_submission(db, settings, ticket, action)
    add_event(db, ticket, action, actor, note=note)


async def revise_ticket(
    db: AsyncSession,
    settings: Settings,
    ticket: Ticket,
    before: Facts,
    action: TicketAction,
    actor: User,
    note: str | None = None,
) -> None:
    """Record what changed since `before`. An open ticket has no record to revise yet."""
    await refresh_flags(db, [ticket])
    await sign_revision(db, settings, ticket, action, before)
    changes = list_field_changes(before, build_facts(ticket))
    add_event(db, ticket, action, actor, note=note, changes=changes)


async def commit_tickets(
    context: AppContext,
    db: AsyncSession,
    tickets: Sequence[Ticket],
    former_conflict_ids: Collection[UUID] = (),
) -> None:
    """Commit, bring the flags of conflicting tickets up to date, and publish the changes.

    Conflicts are looked up after the commit, so that the later of two concurrent writes sees the
    earlier. A repeated operation runs this again, which completes an interrupted attempt.
    """
    await db.commit()
    stale_ids = {*former_conflict_ids, *await list_unflagged_conflict_ids(db, tickets)}
    rechecked_tickets = await recheck_matching(db, Ticket.id.in_(stale_ids)) if stale_ids else []
    # Returns the connection to the pool, from which publishing takes its own.
    await db.commit()
    await publish_ticket_change(context, {*tickets, *rechecked_tickets})
