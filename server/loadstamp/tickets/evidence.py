"""Gathers a ticket's evidence and stores its flags, again whenever more evidence arrives."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.context import AppContext
from loadstamp.models.dispatch import Shift
from loadstamp.models.tickets import Ticket
from loadstamp.tickets.checks import Evidence, compute_flags
from loadstamp.tickets.conflicts import list_conflicts
from loadstamp.tickets.events import publish_ticket_change
from loadstamp.tickets.flags import flag_list_adapter
from loadstamp.tickets.tracks import TRACK_MARGIN, extend_track
from loadstamp.tickets.versions import get_dump_geofence, get_load_geofence, get_truck_at


async def refresh_flags(db: AsyncSession, ticket: Ticket) -> None:
    """Extend the track and recompute the flags of a new or locked ticket. Does not commit."""
    keeps_track = ticket.ended_at is not None and ticket.location_salt is not None
    shifts = await db.scalars(select(Shift).where(Shift.assignment_id == ticket.assignment_id))
    evidence = Evidence(
        load_site=await get_load_geofence(db, ticket, ticket.load_site_id),
        dump_site=await get_dump_geofence(db, ticket, ticket.dump_site_id),
        capacity_tons=(await get_truck_at(db, ticket.truck_id, ticket.loaded_at)).capacity_tons,
        track=await extend_track(db, ticket) if keeps_track else [],
        shifts=shifts.all(),
        conflicts=await list_conflicts(db, ticket),
    )
    ticket.flags = flag_list_adapter.dump_python(compute_flags(ticket, evidence), mode="json")


async def recheck_by_ids(db: AsyncSession, ticket_ids: Collection[UUID]) -> list[Ticket]:
    """Recompute flags, and return the tickets whose flags changed.

    Each ticket has its own transaction, so that two rechecks cannot deadlock.
    """
    changed_tickets = []
    for ticket_id in ticket_ids:
        ticket = await db.get_one(
            Ticket, ticket_id, with_for_update={"key_share": True}, populate_existing=True
        )
        previous_flags = ticket.flags
        await refresh_flags(db, ticket)
        await db.commit()
        if ticket.flags != previous_flags:
            changed_tickets.append(ticket)
    return changed_tickets


async def list_unflagged_conflict_ids(db: AsyncSession, ticket: Ticket) -> set[UUID]:
    """Return the ids of the tickets on either side of a conflict that lack its flag."""
    return {
        side.id
        for conflict in await list_conflicts(db, ticket)
        for side in (ticket, conflict.other_ticket)
        if all(flag["code"] != conflict.code for flag in side.flags)
    }


async def recheck_tickets(
    context: AppContext, assignment_id: UUID, first_at: datetime, last_at: datetime
) -> None:
    """Recheck the tickets that ran between two times. Call it after committing pings or shifts."""
    async with context.open_session() as db:
        # Open tickets match too: a concurrent dump may be submitting one without this evidence.
        ticket_ids = await db.scalars(
            select(Ticket.id).where(
                Ticket.assignment_id == assignment_id,
                Ticket.arrived_load_at <= last_at + TRACK_MARGIN,
                func.coalesce(Ticket.dumped_at, Ticket.closed_at, last_at)
                >= first_at - TRACK_MARGIN,
            )
        )
        changed_tickets = await recheck_by_ids(db, ticket_ids.all())
    await publish_ticket_change(context, changed_tickets)
