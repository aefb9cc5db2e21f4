"""Finds the tickets that may record the same load as a given ticket."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, Select, and_, false, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from loadstamp.database import is_in_parameter
from loadstamp.models.projects import Project
from loadstamp.models.tickets import Ticket
from loadstamp.tickets.flags import ConflictCode

# Bounds the index scan for overlaps. A shift ends after 16 hours.
OVERLAP_LOOKBACK = timedelta(days=1)
# A scale's numbers wrap around eventually.
SCALE_TICKET_PERIOD = timedelta(days=90)
MAX_CONFLICT_COUNT = 20


# The ticket whose conflicts are sought. `Ticket` stands for the other ones.
Subject = aliased(Ticket, name="subject")


class OtherTicket(NamedTuple):
    id: UUID
    number: int
    project_id: UUID
    fleet_company_id: UUID
    flags: list[dict[str, Any]]


@dataclass(frozen=True)
class Conflict:
    code: ConflictCode
    other_ticket: OtherTicket


def is_overlapping(subject: Ticket | type[Ticket]) -> ColumnElement[bool]:
    """Match the other submitted tickets that had the same truck or driver loaded at once."""
    if subject.ended_at is None:
        return false()
    has_same_driver = and_(
        Ticket.driver_id == subject.driver_id,
        Ticket.work_date.between(
            subject.work_date - OVERLAP_LOOKBACK, subject.work_date + OVERLAP_LOOKBACK
        ),
    )
    return and_(
        Ticket.id != subject.id,
        or_(Ticket.truck_id == subject.truck_id, has_same_driver),
        Ticket.loaded_at > subject.loaded_at - OVERLAP_LOOKBACK,
        Ticket.loaded_at < subject.ended_at,
        Ticket.ended_at > subject.loaded_at,
    )


def select_contractor_id(ticket: type[Ticket]) -> ScalarSelect[UUID]:
    query = select(Project.company_id).where(Project.id == ticket.project_id)
    return query.correlate_except(Project).scalar_subquery()


# Within the ticket's fleet or contractor, so that a flag reveals no stranger's work.
HAS_SAME_PHOTO = and_(
    Ticket.photo_sha256 == Subject.photo_sha256,
    or_(
        Ticket.fleet_company_id == Subject.fleet_company_id,
        select_contractor_id(Ticket) == select_contractor_id(Subject),
    ),
)
# Two scales may print one number, so the load site, or the fleet and quantity, must match.
HAS_SAME_SCALE_TICKET = and_(
    Ticket.scale_ticket_key == Subject.scale_ticket_key,
    Ticket.work_date.between(
        Subject.work_date - SCALE_TICKET_PERIOD, Subject.work_date + SCALE_TICKET_PERIOD
    ),
    or_(
        Ticket.load_site_id == Subject.load_site_id,
        and_(
            Ticket.fleet_company_id == Subject.fleet_company_id, Ticket.quantity == Subject.quantity
        ),
    ),
)
CONDITIONS: dict[ConflictCode, ColumnElement[bool]] = {
    "overlapping_ticket": is_overlapping(Subject),
    "duplicate_photo": HAS_SAME_PHOTO,
    "duplicate_scale_ticket": HAS_SAME_SCALE_TICKET,
}


@cache
def select_conflicts() -> Select[*tuple[Any, ...]]:
    """Takes the parameter `ticket_ids`."""
    other = (
        select(
            *(getattr(Ticket, name) for name in OtherTicket._fields),
            Ticket.created_at,
            *(condition.label(code) for code, condition in CONDITIONS.items()),
        )
        .where(Ticket.id != Subject.id, or_(*CONDITIONS.values()))
        .order_by(Ticket.created_at)
        .limit(MAX_CONFLICT_COUNT)
        .correlate(Subject)
        .lateral()
    )
    return (
        select(Subject.id.label("subject_id"), other)
        .join_from(Subject, other, true())
        .where(is_in_parameter(Subject.id, "ticket_ids"))
        .order_by(other.c.created_at)
    )


async def fetch_conflicts(
    db: AsyncSession, tickets: Collection[Ticket]
) -> dict[UUID, list[Conflict]]:
    """Return the conflicts of each of `tickets` with the earliest MAX_CONFLICT_COUNT others."""
    conflicts: dict[UUID, list[Conflict]] = {ticket.id: [] for ticket in tickets}
    ticket_ids = [
        ticket.id
        for ticket in tickets
        if ticket.ended_at or ticket.photo_sha256 or ticket.scale_ticket_key
    ]
    if ticket_ids:
        for row in (await db.execute(select_conflicts(), {"ticket_ids": ticket_ids})).mappings():
            other_ticket = OtherTicket(*(row[name] for name in OtherTicket._fields))
            codes = (code for code in CONDITIONS if row[code])
            conflicts[row["subject_id"]] += (Conflict(code, other_ticket) for code in codes)
    return conflicts


async def list_conflicting_ids(db: AsyncSession, ticket: Ticket) -> set[UUID]:
    conflicts = await fetch_conflicts(db, [ticket])
    return {conflict.other_ticket.id for conflict in conflicts[ticket.id]}
