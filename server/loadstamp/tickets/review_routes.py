from uuid import UUID

from fastapi import APIRouter

from loadstamp.auth.dependencies import Dispatcher, OfficeUser, Reviewer
from loadstamp.dependencies import Context, Database
from loadstamp.tickets.bodies import (
    ApprovalCreate,
    BulkApprovalCreate,
    ClosureCreate,
    CorrectionCreate,
    DisputeCreate,
    DisputeReplyCreate,
    OfficeEntryCreate,
)
from loadstamp.tickets.corrections import apply_closure, apply_correction
from loadstamp.tickets.office_entries import enter_ticket
from loadstamp.tickets.reading import fetch_ticket
from loadstamp.tickets.review import (
    apply_approval,
    apply_bulk_approval,
    apply_dispute,
    apply_dispute_reply,
)
from loadstamp.tickets.schemas import BulkApprovalOut, TicketOut

router = APIRouter(prefix="/tickets")


@router.post("/bulk-approval")
async def approve_verified_tickets(
    context: Context, db: Database, reviewer: Reviewer, body: BulkApprovalCreate
) -> BulkApprovalOut:
    return await apply_bulk_approval(context, db, reviewer, body.ticket_ids)


@router.post("/office-entries", status_code=201)
async def create_office_entry(
    context: Context, db: Database, user: OfficeUser, body: OfficeEntryCreate
) -> TicketOut:
    await enter_ticket(context, db, user, body)
    return await fetch_ticket(db, body.id)


@router.post("/{ticket_id}/approve")
async def approve_ticket(
    context: Context,
    db: Database,
    reviewer: Reviewer,
    ticket_id: UUID,
    body: ApprovalCreate | None = None,
) -> TicketOut:
    await apply_approval(context, db, reviewer, ticket_id, body or ApprovalCreate())
    return await fetch_ticket(db, ticket_id)


@router.post("/{ticket_id}/dispute")
async def dispute_ticket(
    context: Context, db: Database, reviewer: Reviewer, ticket_id: UUID, body: DisputeCreate
) -> TicketOut:
    await apply_dispute(context, db, reviewer, ticket_id, body)
    return await fetch_ticket(db, ticket_id)


@router.post("/{ticket_id}/reply")
async def reply_to_dispute(
    context: Context, db: Database, user: Dispatcher, ticket_id: UUID, body: DisputeReplyCreate
) -> TicketOut:
    await apply_dispute_reply(context, db, user, ticket_id, body.note)
    return await fetch_ticket(db, ticket_id)


@router.post("/{ticket_id}/correct")
async def correct_ticket(
    context: Context, db: Database, reviewer: Reviewer, ticket_id: UUID, body: CorrectionCreate
) -> TicketOut:
    await apply_correction(context, db, reviewer, ticket_id, body)
    return await fetch_ticket(db, ticket_id)


@router.post("/{ticket_id}/close")
async def close_ticket(
    context: Context, db: Database, reviewer: Reviewer, ticket_id: UUID, body: ClosureCreate
) -> TicketOut:
    await apply_closure(context, db, reviewer, ticket_id, body)
    return await fetch_ticket(db, ticket_id)
