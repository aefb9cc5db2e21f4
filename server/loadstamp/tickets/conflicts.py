"""Finds the tickets that may record the same load as a given ticket."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.models.projects import Project
from loadstamp.models.tickets import Ticket
from loadstamp.tickets.flags import ConflictCode

# Bounds the index scan for overlaps. A shift ends after 16 hours.
OVERLAP_LOOKBACK = timedelta(days=1)
# A scale's numbers wrap around eventually.
SCALE_TICKET_PERIOD = timedelta(days=90)
MAX_CONFLICT_COUNT = 20


@dataclass(frozen=True)
class Conflict:
    code: ConflictCode
    other_ticket: Ticket


def is_overlapping(ticket: Ticket) -> ColumnElement[bool]:
    """Match the other submitted tickets that had the same truck or driver loaded at once."""
    if ticket.ended_at is None:
        return false()
    has_same_driver = and_(
        Ticket.driver_id == ticket.driver_id,
        Ticket.work_date.between(
            ticket.work_date - OVERLAP_LOOKBACK, ticket.work_date + OVERLAP_LOOKBACK
        ),
    )
    return and_(
        Ticket.id != ticket.id,
        or_(Ticket.truck_id == ticket.truck_id, has_same_driver),
        Ticket.loaded_at > ticket.loaded_at - OVERLAP_LOOKBACK,
        Ticket.loaded_at < ticket.ended_at,
        func.coalesce(Ticket.dumped_at, Ticket.closed_at) > ticket.loaded_at,
    )


def has_same_photo(ticket: Ticket) -> ColumnElement[bool]:
    """Match within the ticket's fleet or contractor, so that a flag reveals no stranger's work."""
    if ticket.photo_sha256 is None:
        return false()
    contractor_id = (
        select(Project.company_id).where(Project.id == ticket.project_id).correlate(None)
    )
    project_ids = select(Project.id).where(Project.company_id == contractor_id.scalar_subquery())
    return and_(
        Ticket.photo_sha256 == ticket.photo_sha256,
        or_(Ticket.fleet_company_id == ticket.fleet_company_id, Ticket.project_id.in_(project_ids)),
    )


def has_same_scale_ticket(ticket: Ticket) -> ColumnElement[bool]:
    """Two scales may print one number, so the load site, or the fleet and quantity, must match."""
    if ticket.scale_ticket_key is None:
        return false()
    return and_(
        Ticket.scale_ticket_key == ticket.scale_ticket_key,
        Ticket.work_date.between(
            ticket.work_date - SCALE_TICKET_PERIOD, ticket.work_date + SCALE_TICKET_PERIOD
        ),
        or_(
            Ticket.load_site_id == ticket.load_site_id,
            and_(
                Ticket.fleet_company_id == ticket.fleet_company_id,
                Ticket.quantity == ticket.quantity,
            ),
        ),
    )


async def list_conflicts(db: AsyncSession, ticket: Ticket) -> list[Conflict]:
    """Return the conflicts with the earliest MAX_CONFLICT_COUNT other tickets."""
    conditions: dict[ConflictCode, ColumnElement[bool]] = {
        "overlapping_ticket": is_overlapping(ticket),
        "duplicate_photo": has_same_photo(ticket),
        "duplicate_scale_ticket": has_same_scale_ticket(ticket),
    }
    rows = await db.execute(
        select(Ticket, *(condition.label(code) for code, condition in conditions.items()))
        .where(Ticket.id != ticket.id, or_(*conditions.values()))
        .order_by(Ticket.created_at)
        .limit(MAX_CONFLICT_COUNT)
    )
    return [
        Conflict(code, other_ticket)
        for other_ticket, *matches in rows
        for code, is_match in zip(conditions, matches, strict=True)
        if is_match
    ]


async def list_conflicting_ids(db: AsyncSession, ticket: Ticket) -> set[UUID]:
    return {conflict.other_ticket.id for conflict in await list_conflicts(db, ticket)}
