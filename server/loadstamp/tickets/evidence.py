"""Gathers a ticket's evidence and stores its flags, again whenever more evidence arrives."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.context import AppContext
from loadstamp.database import is_in_parameter
from loadstamp.models.dispatch import Shift
from loadstamp.models.tickets import Ticket
from loadstamp.tickets.checks import Evidence, compute_flags
from loadstamp.tickets.conflicts import fetch_conflicts
from loadstamp.tickets.events import publish_ticket_change
from loadstamp.tickets.flags import flag_list_adapter
from loadstamp.tickets.tracks import TRACK_MARGIN, extend_tracks
from loadstamp.tickets.versions import fetch_haul_versions

ASSIGNMENT_SHIFTS = select(Shift).where(is_in_parameter(Shift.assignment_id, "assignment_ids"))
# Bulk approval and invoicing lock tickets in this order too, which rules out a deadlock.
LOCKED_TICKETS = (
    select(Ticket)
    .order_by(Ticket.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def refresh_flags(db: AsyncSession, tickets: Collection[Ticket]) -> None:
    """Extend the tracks and recompute the flags of new or locked tickets. Does not commit."""
    assignment_ids = list({ticket.assignment_id for ticket in tickets})
    shifts = (await db.scalars(ASSIGNMENT_SHIFTS, {"assignment_ids": assignment_ids})).all()
    versions = await fetch_haul_versions(db, tickets)
    tracks = await extend_tracks(db, tickets)
    conflicts = await fetch_conflicts(db, tickets)
    for ticket in tickets:
        evidence = Evidence(
            **versions[ticket.id]._asdict(),
            track=tracks.get(ticket.id, []),
            shifts=[shift for shift in shifts if shift.assignment_id == ticket.assignment_id],
            conflicts=conflicts[ticket.id],
        )
        ticket.flags = flag_list_adapter.dump_python(compute_flags(ticket, evidence), mode="json")


async def recheck_matching(db: AsyncSession, condition: ColumnElement[bool]) -> list[Ticket]:
    """Recompute the flags of the matching tickets, commit, and return those that changed."""
    tickets = (await db.scalars(LOCKED_TICKETS.where(condition))).all()
    previous_flags = {ticket.id: ticket.flags for ticket in tickets}
    if tickets:
        await refresh_flags(db, tickets)
    await db.commit()
    return [ticket for ticket in tickets if ticket.flags != previous_flags[ticket.id]]


async def list_unflagged_conflict_ids(db: AsyncSession, tickets: Collection[Ticket]) -> set[UUID]:
    """Return the ids of the tickets on either side of a conflict that lack its flag."""
    conflicts = await fetch_conflicts(db, tickets)
    return {
        side.id
        for ticket in tickets
        for conflict in conflicts[ticket.id]
        for side in (ticket, conflict.other_ticket)
        if all(flag["code"] != conflict.code for flag in side.flags)
    }


async def recheck_tickets(
    context: AppContext, assignment_ids: Collection[UUID], first_at: datetime, last_at: datetime
) -> None:
    """Recheck the tickets that ran between two times. Call it after committing pings or shifts."""
    # Open tickets match too: a concurrent dump may be submitting one without this evidence.
    is_affected = and_(
        Ticket.assignment_id.in_(assignment_ids),
        Ticket.arrived_load_at <= last_at + TRACK_MARGIN,
        func.coalesce(Ticket.ended_at, last_at) >= first_at - TRACK_MARGIN,
    )
    async with context.open_session() as db:
        changed_tickets = await recheck_matching(db, is_affected)
    await publish_ticket_change(context, changed_tickets)
