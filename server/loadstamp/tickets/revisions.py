"""Stores and reads a ticket's chain of signed records."""

from collections.abc import Sequence

from pydantic import ValidationError
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from loadstamp.clock import get_now
from loadstamp.models.accounts import Company
from loadstamp.models.projects import Project
from loadstamp.models.tickets import Ticket, TicketAction, TicketRevision
from loadstamp.settings import Settings
from loadstamp.tickets.photo_storage import compute_photo_sha256
from loadstamp.tickets.records import (
    Facts,
    RecordLabels,
    SignedRecord,
    Verification,
    build_facts,
    compute_sha256,
    list_changed_fields,
    sign_record,
    verify_revisions,
)

Fleet = aliased(Company, name="fleet")

LABELS = (
    select(
        Project.name.label("project_name"),
        Project.job_number,
        Project.time_zone,
        Company.name.label("contractor_name"),
        Fleet.name.label("fleet_name"),
    )
    .join(Company, Company.id == Project.company_id)
    .join(Fleet, Fleet.id == bindparam("fleet_company_id"))
    .where(Project.id == bindparam("project_id"))
    # The caller may be changing the ticket, which would otherwise be written twice.
    .execution_options(autoflush=False)
)


async def fetch_labels(db: AsyncSession, ticket: Ticket) -> RecordLabels:
    parameters = {"project_id": ticket.project_id, "fleet_company_id": ticket.fleet_company_id}
    [labels] = RecordLabels.validate_rows(await db.execute(LABELS, parameters))
    return labels


async def list_revisions(db: AsyncSession, ticket: Ticket) -> Sequence[TicketRevision]:
    query = select(TicketRevision).where(TicketRevision.ticket_id == ticket.id)
    return (await db.scalars(query.order_by(TicketRevision.revision))).all()


async def sign_submission(
    db: AsyncSession, settings: Settings, ticket: Ticket, action: TicketAction
) -> None:
    record = SignedRecord(
        revision=1,
        previous_sha256=None,
        action=action,
        signed_at=get_now(),
        labels=await fetch_labels(db, ticket),
        facts=build_facts(ticket),
    )
    db.add(sign_record(settings, ticket, record))


async def sign_revision(
    db: AsyncSession, settings: Settings, ticket: Ticket, action: TicketAction, before: Facts
) -> None:
    """Sign the previous record with the facts that changed since `before`.

    The other facts come from that record and not from the row, so that a value that was altered
    in the database is never signed. A missing or unreadable record is not replaced.
    """
    revisions = await list_revisions(db, ticket)
    if not revisions:
        return
    try:
        previous_record = SignedRecord.model_validate_json(revisions[-1].record)
    except ValidationError:
        return
    facts = build_facts(ticket)
    record = SignedRecord(
        revision=revisions[-1].revision + 1,
        previous_sha256=compute_sha256(revisions[-1].record),
        action=action,
        signed_at=get_now(),
        labels=previous_record.labels,
        facts=previous_record.facts
        | {name: facts[name] for name in list_changed_fields(before, facts)},
    )
    db.add(sign_record(settings, ticket, record))


async def verify_ticket(db: AsyncSession, settings: Settings, ticket: Ticket) -> Verification:
    revisions = await list_revisions(db, ticket)
    return verify_revisions(
        settings, ticket, revisions, await compute_photo_sha256(settings, ticket)
    )
