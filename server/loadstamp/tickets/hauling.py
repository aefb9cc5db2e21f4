"""The driver's operations. Each may arrive late, repeatedly, or in parallel with its repeat."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.authorization import get_visible, select_driven_assignments
from loadstamp.clock import get_now
from loadstamp.context import AppContext
from loadstamp.errors import ConflictError
from loadstamp.models.accounts import User
from loadstamp.models.dispatch import Assignment
from loadstamp.models.tickets import NotDumpedReason, Ticket, TicketAction, TicketState
from loadstamp.models.tracking import HaulStatus
from loadstamp.settings import Settings
from loadstamp.tickets.bodies import DumpCreate, NotDumpedCreate, TicketCreate
from loadstamp.tickets.conflicts import list_conflicting_ids
from loadstamp.tickets.evidence import refresh_flags
from loadstamp.tickets.history import add_event, has_event, list_field_changes
from loadstamp.tickets.lifecycle import (
    commit_tickets,
    fill_load,
    find_repeated_ticket,
    insert_ticket,
    revise_ticket,
    set_not_dumped,
    submit_ticket,
)
from loadstamp.tickets.records import build_facts, format_fact
from loadstamp.tickets.rules import validate_time_order
from loadstamp.tickets.versions import set_dump_site
from loadstamp.tracking.statuses import publish_truck_status, record_status


def select_driven_tickets(driver: User) -> Select[Ticket]:
    return select(Ticket).where(Ticket.driver_id == driver.id)


def convert_to_seconds(offset: timedelta | None) -> float | None:
    return None if offset is None else offset.total_seconds()


async def supersede_open_ticket(
    db: AsyncSession, settings: Settings, driver: User, body: TicketCreate
) -> list[Ticket]:
    """Submit the driver's open ticket if `body` names it, else refuse. Return what changed."""
    query = select_driven_tickets(driver).where(Ticket.state == TicketState.OPEN)
    ticket = await db.scalar(query.with_for_update(key_share=True))
    if ticket is None:
        return []
    if ticket.id != body.previous_ticket_id:
        raise ConflictError(
            "open_ticket_exists",
            f"Ticket {ticket.id} is open, and previousTicketId does not name it.",
            {"ticketId": str(ticket.id), "number": ticket.number},
        )
    set_not_dumped(ticket, NotDumpedReason.SUPERSEDED, max(ticket.loaded_at, body.arrived_load_at))
    await submit_ticket(db, settings, ticket, TicketAction.SUPERSEDED, driver)
    return [ticket]


async def file_load(
    context: AppContext,
    db: AsyncSession,
    driver: User,
    body: TicketCreate,
    clock_offset: timedelta | None,
) -> None:
    assignment = await get_visible(db, select_driven_assignments(driver), body.assignment_id)
    if stored_ticket := await find_repeated_ticket(db, body.id, assignment):
        return await commit_tickets(context, db, [stored_ticket])

    ticket = Ticket(
        id=body.id,
        arrived_load_at=body.arrived_load_at,
        load_lat=body.load_lat,
        load_lng=body.load_lng,
        load_accuracy_m=body.accuracy_m,
        is_location_mocked=body.mocked,
        load_clock_offset_s=convert_to_seconds(clock_offset),
    )
    await fill_load(db, ticket, assignment, body)
    superseded_tickets = await supersede_open_ticket(db, context.settings, driver, body)
    await insert_ticket(db, ticket)
    await refresh_flags(db, [ticket])
    add_event(db, ticket, TicketAction.LOADED, driver)
    await record_status(
        db, assignment, HaulStatus.LOADED, body.loaded_at, lat=body.load_lat, lng=body.load_lng
    )
    await commit_tickets(context, db, [ticket, *superseded_tickets])
    await publish_truck_status(context, assignment)


async def set_dump(
    db: AsyncSession, ticket: Ticket, body: DumpCreate, clock_offset: timedelta | None
) -> None:
    ticket.arrived_dump_at = body.arrived_dump_at
    ticket.dumped_at = body.dumped_at
    ticket.closed_at = ticket.not_dumped_reason = None
    validate_time_order(ticket)
    ticket.dump_lat = body.dump_lat
    ticket.dump_lng = body.dump_lng
    ticket.dump_accuracy_m = body.accuracy_m
    ticket.is_location_mocked |= body.mocked
    ticket.is_completed_late = body.completed_late
    ticket.dump_clock_offset_s = convert_to_seconds(clock_offset)
    await set_dump_site(db, ticket, body.dump_site_id or ticket.dump_site_id)


def record_late_report(
    db: AsyncSession, ticket: Ticket, action: TicketAction, driver: User, **values: object
) -> None:
    """Keep the reported `values`, by fact name, in the history and leave the ticket's own."""
    facts = build_facts(ticket)
    reported_facts = facts | {name: format_fact(value) for name, value in values.items()}
    add_event(db, ticket, action, driver, changes=list_field_changes(facts, reported_facts))


async def file_dump(
    context: AppContext,
    db: AsyncSession,
    driver: User,
    ticket_id: UUID,
    body: DumpCreate,
    clock_offset: timedelta | None,
) -> None:
    ticket = await get_visible(db, select_driven_tickets(driver), ticket_id, lock=True)
    if ticket.dump_received_at is not None:
        return await commit_tickets(context, db, [ticket])

    ticket.dump_received_at = get_now()
    former_conflict_ids: set[UUID] = set()
    if ticket.state == TicketState.OPEN:
        await set_dump(db, ticket, body, clock_offset)
        await submit_ticket(db, context.settings, ticket, TicketAction.DUMPED, driver)
    elif ticket.dumped_at is None:
        before = build_facts(ticket)
        former_conflict_ids = await list_conflicting_ids(db, ticket)
        await set_dump(db, ticket, body, clock_offset)
        await revise_ticket(db, context.settings, ticket, before, TicketAction.DUMPED, driver)
    else:
        times = {"arrivedDumpAt": body.arrived_dump_at, "dumpedAt": body.dumped_at}
        record_late_report(db, ticket, TicketAction.LATE_DUMP_NOTED, driver, **times)

    assignment = await db.get_one(Assignment, ticket.assignment_id)
    await record_status(
        db, assignment, HaulStatus.EN_ROUTE, body.dumped_at, lat=body.dump_lat, lng=body.dump_lng
    )
    await commit_tickets(context, db, [ticket], former_conflict_ids)
    await publish_truck_status(context, assignment)


async def file_not_dumped(
    context: AppContext,
    db: AsyncSession,
    driver: User,
    ticket_id: UUID,
    body: NotDumpedCreate,
    clock_offset: timedelta | None,
) -> None:
    ticket = await get_visible(db, select_driven_tickets(driver), ticket_id, lock=True)
    if await has_event(db, ticket, TicketAction.NOT_DUMPED, TicketAction.LATE_NOT_DUMPED_NOTED):
        return await commit_tickets(context, db, [ticket])

    if ticket.state == TicketState.OPEN:
        set_not_dumped(ticket, NotDumpedReason(body.reason), body.closed_at)
        ticket.dump_clock_offset_s = convert_to_seconds(clock_offset)
        await submit_ticket(db, context.settings, ticket, TicketAction.NOT_DUMPED, driver)
    else:
        values = {"notDumpedReason": body.reason, "closedAt": body.closed_at}
        record_late_report(db, ticket, TicketAction.LATE_NOT_DUMPED_NOTED, driver, **values)

    assignment = await db.get_one(Assignment, ticket.assignment_id)
    await record_status(db, assignment, HaulStatus.EN_ROUTE, body.closed_at)
    await commit_tickets(context, db, [ticket])
    await publish_truck_status(context, assignment)
