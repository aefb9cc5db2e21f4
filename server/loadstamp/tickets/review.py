"""Approval and dispute. Each decision locks the ticket, so concurrent reviewers get one result."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    Uuid,
    any_,
    func,
    insert,
    literal,
    select,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.authorization import get_visible, select_visible_tickets
from loadstamp.clock import get_now
from loadstamp.context import AppContext
from loadstamp.errors import ConflictError
from loadstamp.locks import acquire_advisory_lock
from loadstamp.models.accounts import User
from loadstamp.models.tickets import Ticket, TicketAction, TicketEvent, TicketState
from loadstamp.tickets.bodies import ApprovalCreate, DisputeCreate, ReviewFields
from loadstamp.tickets.conflicts import is_overlapping
from loadstamp.tickets.events import publish_ticket_change
from loadstamp.tickets.filters import is_ready_for_bulk_approval
from loadstamp.tickets.history import add_event
from loadstamp.tickets.notifications import notify_dispute, notify_dispute_reply
from loadstamp.tickets.schemas import BulkApprovalOut


async def lock_ticket(db: AsyncSession, user: User, ticket_id: UUID) -> Ticket:
    return await get_visible(db, select_visible_tickets(user), ticket_id, lock=True)


def select_last_changed_by(
    reviewer: User, action: TicketAction, note: str | None = None
) -> Select[Ticket]:
    """Select the tickets whose latest event is this `action` of `reviewer`, with `note`."""
    return (
        select(Ticket)
        .join(TicketEvent)
        .where(
            TicketEvent.version == Ticket.version,
            TicketEvent.actor_id == reviewer.id,
            TicketEvent.action == action,
            TicketEvent.note == note,
        )
    )


async def is_repeated_review(
    db: AsyncSession,
    reviewer: User,
    ticket: Ticket,
    body: ReviewFields,
    action: TicketAction,
    note: str | None = None,
) -> bool:
    """Return whether a request with `expectedVersion` retries the ticket's latest event."""
    if body.expected_version is None or ticket.state == TicketState.INVOICED:
        return False
    query = select_last_changed_by(reviewer, action, note).where(Ticket.id == ticket.id)
    return bool(await db.scalar(select(query.exists())))


def require_reviewable(ticket: Ticket, body: ReviewFields, *states: TicketState) -> None:
    """Refuse a ticket that is not in one of `states`, or lacks the expected version."""
    if ticket.state not in states or body.expected_version not in (None, ticket.version):
        raise ConflictError(
            "ticket_changed",
            f"Ticket {ticket.id} is {ticket.state} at version {ticket.version}; expected "
            f"{' or '.join(states)}, with expectedVersion {body.expected_version}.",
            {"state": ticket.state},
        )


async def has_accepted_overlap(db: AsyncSession, user: User, ticket: Ticket) -> bool:
    """Return whether `user` can see an approved or invoiced ticket that overlaps `ticket`."""
    accepted_overlaps = select_visible_tickets(user).where(
        is_overlapping(ticket), Ticket.state.in_([TicketState.APPROVED, TicketState.INVOICED])
    )
    return bool(await db.scalar(select(accepted_overlaps.exists())))


async def apply_approval(
    context: AppContext, db: AsyncSession, reviewer: User, ticket_id: UUID, body: ApprovalCreate
) -> None:
    # Of two overlapping tickets that are approved at once, the second must see the first.
    await acquire_advisory_lock(db, f"approvals:{reviewer.company_id}")
    ticket = await lock_ticket(db, reviewer, ticket_id)
    if await is_repeated_review(db, reviewer, ticket, body, TicketAction.APPROVED):
        return await db.commit()
    require_reviewable(ticket, body, TicketState.SUBMITTED, TicketState.DISPUTED)
    if not body.confirm_overlap and await has_accepted_overlap(db, reviewer, ticket):
        message = f"Ticket {ticket.id} overlaps an approved ticket, and confirmOverlap is false."
        raise ConflictError("overlap_unconfirmed", message)
    ticket.state = TicketState.APPROVED
    ticket.dispute_note = ticket.dispute_reply = None
    add_event(db, ticket, TicketAction.APPROVED, reviewer)
    await db.commit()
    await publish_ticket_change(context, [ticket])


def has_id_in(ticket_ids: Sequence[UUID]) -> ColumnElement[bool]:
    return Ticket.id == any_(literal(ticket_ids, ARRAY(Uuid)))


async def apply_bulk_approval(
    context: AppContext, db: AsyncSession, reviewer: User, ticket_ids: Sequence[UUID]
) -> BulkApprovalOut:
    """Approve those of `ticket_ids` that are still submitted and verified, in one statement.

    The count includes those that `reviewer` had approved, so that a retry gets the same reply.
    """
    locked = (
        select_visible_tickets(reviewer)
        .with_only_columns(Ticket.id)
        .where(has_id_in(ticket_ids), is_ready_for_bulk_approval)
        .order_by(Ticket.id)
        .with_for_update(of=Ticket, key_share=True)
        .cte("locked")
    )
    approved = (
        update(Ticket)
        .where(Ticket.id == locked.c.id)
        .values(state=TicketState.APPROVED, version=Ticket.version + 1)
        .returning(
            Ticket.id, Ticket.version, Ticket.project_id, Ticket.fleet_company_id, Ticket.driver_id
        )
        .cte("approved")
    )
    event_values = {
        "id": func.gen_random_uuid(),
        "created_at": literal(get_now()),
        "ticket_id": approved.c.id,
        "version": approved.c.version,
        "action": literal(TicketAction.APPROVED.value),
        "actor_id": literal(reviewer.id),
        "changes": func.jsonb_build_array(),
    }
    events = insert(TicketEvent).from_select(list(event_values), select(*event_values.values()))
    rows = (await db.execute(select(approved).add_cte(events.cte("events")))).all()
    other_ids = list(set(ticket_ids) - {row.id for row in rows})
    own_approvals = select_last_changed_by(reviewer, TicketAction.APPROVED).where(
        has_id_in(other_ids)
    )
    repeats = await db.scalars(own_approvals.with_only_columns(func.count(Ticket.id)))
    count = len(rows) + repeats.one()
    await db.commit()
    await publish_ticket_change(context, rows)
    return BulkApprovalOut(approved_count=count, skipped_count=len(set(ticket_ids)) - count)


async def apply_dispute(
    context: AppContext, db: AsyncSession, reviewer: User, ticket_id: UUID, body: DisputeCreate
) -> None:
    ticket = await lock_ticket(db, reviewer, ticket_id)
    if await is_repeated_review(db, reviewer, ticket, body, TicketAction.DISPUTED, body.note):
        return await db.commit()
    require_reviewable(ticket, body, TicketState.SUBMITTED, TicketState.APPROVED)
    ticket.state = TicketState.DISPUTED
    ticket.dispute_note = body.note
    add_event(db, ticket, TicketAction.DISPUTED, reviewer, note=body.note)
    await db.commit()
    await publish_ticket_change(context, [ticket])
    await notify_dispute(context, ticket, body.note)


async def apply_dispute_reply(
    context: AppContext, db: AsyncSession, user: User, ticket_id: UUID, note: str
) -> None:
    """Store the fleet's reply. A repeat of the latest reply changes nothing."""
    ticket = await lock_ticket(db, user, ticket_id)
    require_reviewable(ticket, ReviewFields(), TicketState.DISPUTED)
    if ticket.dispute_reply == note:
        return await db.commit()
    ticket.dispute_reply = note
    add_event(db, ticket, TicketAction.REPLIED, user, note=note)
    await db.commit()
    await publish_ticket_change(context, [ticket])
    await notify_dispute_reply(context, ticket, note)
