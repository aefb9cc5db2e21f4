from datetime import UTC, datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.authorization import select_visible_invoices, select_visible_tickets
from loadstamp.models.accounts import User
from loadstamp.models.invoices import InvoiceLine
from loadstamp.models.tickets import Ticket, TicketState
from loadstamp.settings import Settings
from loadstamp.tickets.arrivals import KNOWN_DUMP_ARRIVAL, KNOWN_LOAD_ARRIVAL
from loadstamp.tickets.checks import list_passed_checks
from loadstamp.tickets.conflicts import is_overlapping
from loadstamp.tickets.history import list_history
from loadstamp.tickets.links import get_verification_url
from loadstamp.tickets.reading import fetch_ticket, fetch_tickets
from loadstamp.tickets.records import Verification
from loadstamp.tickets.review import has_accepted_overlap
from loadstamp.tickets.revisions import fetch_labels, verify_ticket
from loadstamp.tickets.schemas import (
    TicketDetailOut,
    TicketInvoiceOut,
    TicketSignatureOut,
    TicketTrackPoint,
)
from loadstamp.tickets.tracks import fetch_track, filter_usable_points
from loadstamp.tickets.versions import fetch_haul_versions


def compute_duration_s(start: datetime | None, end: datetime | None) -> int | None:
    return None if start is None or end is None else round((end - start).total_seconds())


def build_signature_out(verification: Verification) -> TicketSignatureOut:
    records = verification.records
    return TicketSignatureOut(
        status=verification.status,
        signed_at=records[-1].signed_at if records else None,
        revision_count=len(records),
        is_corrected=verification.is_corrected,
        altered_fields=verification.altered_fields,
    )


async def find_invoice(db: AsyncSession, user: User, ticket: Ticket) -> TicketInvoiceOut | None:
    if ticket.state != TicketState.INVOICED:
        return None
    invoice = await db.scalar(
        select_visible_invoices(user)
        .join(InvoiceLine)
        .where(InvoiceLine.ticket_id == ticket.id, InvoiceLine.is_live)
    )
    return None if invoice is None else TicketInvoiceOut.model_validate(invoice)


async def fetch_ticket_detail(
    db: AsyncSession, settings: Settings, user: User, ticket: Ticket
) -> TicketDetailOut:
    summary = await fetch_ticket(db, ticket.id)
    track = [
        TicketTrackPoint(
            recorded_at=datetime.fromtimestamp(point.unix_time, UTC), lat=point.lat, lng=point.lng
        )
        for point in filter_usable_points(await fetch_track(db, ticket))
    ]
    arrivals = select(KNOWN_LOAD_ARRIVAL, KNOWN_DUMP_ARRIVAL).where(Ticket.id == ticket.id)
    arrived_load_at, arrived_dump_at = (await db.execute(arrivals)).one()
    versions = await fetch_haul_versions(db, [ticket])
    overlapping = select_visible_tickets(user).where(is_overlapping(ticket))
    return TicketDetailOut(
        **dict(summary),
        **versions[ticket.id]._asdict(),
        contractor_name=(await fetch_labels(db, ticket)).contractor_name,
        track=track,
        wait_seconds=compute_duration_s(arrived_load_at, ticket.loaded_at),
        haul_seconds=compute_duration_s(ticket.loaded_at, arrived_dump_at),
        dump_seconds=compute_duration_s(arrived_dump_at, ticket.dumped_at),
        received_at=ticket.created_at,
        dump_received_at=ticket.dump_received_at,
        passed_checks=list_passed_checks(ticket, summary.flags),
        signature=build_signature_out(await verify_ticket(db, settings, ticket)),
        verification_url=get_verification_url(settings, ticket.verification_token),
        history=await list_history(db, ticket),
        overlapping_tickets=await fetch_tickets(db, overlapping.order_by(Ticket.loaded_at)),
        requires_overlap_confirmation=await has_accepted_overlap(db, user, ticket),
        invoice=await find_invoice(db, user, ticket),
    )
