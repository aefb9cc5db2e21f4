from collections.abc import Sequence
from typing import get_args

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.models.accounts import User
from loadstamp.models.tickets import Ticket, TicketAction, TicketEvent
from loadstamp.tickets.records import Facts
from loadstamp.tickets.schemas import ChangedField, TicketEventOut, TicketFieldChange


def list_field_changes(before: Facts, after: Facts) -> list[TicketFieldChange]:
    """Return the differences that people read, which leaves out ids and hashes."""
    return [
        TicketFieldChange(field=name, before=before[name], after=after[name])
        for name in get_args(ChangedField)
        if before[name] != after[name]
    ]


def add_event(
    db: AsyncSession,
    ticket: Ticket,
    action: TicketAction,
    actor: User,
    *,
    note: str | None = None,
    changes: Sequence[TicketFieldChange] = (),
) -> None:
    """Append to the history of a locked or newly flushed ticket, and increment its version."""
    ticket.version += 1
    db.add(
        TicketEvent(
            ticket_id=ticket.id,
            version=ticket.version,
            action=action,
            actor_id=actor.id,
            note=note,
            changes=[change.model_dump() for change in changes],
        )
    )


async def has_event(db: AsyncSession, ticket: Ticket, *actions: TicketAction) -> bool:
    query = exists().where(TicketEvent.ticket_id == ticket.id, TicketEvent.action.in_(actions))
    return bool(await db.scalar(select(query)))


async def list_history(db: AsyncSession, ticket: Ticket) -> list[TicketEventOut]:
    rows = await db.execute(
        select(
            TicketEvent.id,
            TicketEvent.action,
            TicketEvent.created_at.label("at"),
            TicketEvent.note,
            TicketEvent.changes,
            User.name.label("actor_name"),
            User.role.label("actor_role"),
        )
        .join(User)
        .where(TicketEvent.ticket_id == ticket.id)
        .order_by(TicketEvent.version)
    )
    return TicketEventOut.validate_rows(rows)
