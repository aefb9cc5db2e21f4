"""The format of a signed record, and its verification. No I/O."""

import json
from base64 import b64decode
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import UTC, datetime
from decimal import Decimal
from hashlib import sha256
from typing import Literal

from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from pydantic.alias_generators import to_camel

from loadstamp.models.tickets import Ticket, TicketAction, TicketRevision, TicketState
from loadstamp.schemas import Schema, format_decimal
from loadstamp.settings import Settings
from loadstamp.tickets.schemas import SignatureStatus

Facts = dict[str, str | None]

SIGNED_COLUMNS = (
    "id",
    "number",
    "project_id",
    "fleet_company_id",
    "truck_id",
    "truck_number",
    "driver_id",
    "work_date",
    "load_site_id",
    "load_site_name",
    "dump_site_id",
    "dump_site_name",
    "material",
    "quantity",
    "unit",
    "scale_ticket_number",
    "arrived_load_at",
    "loaded_at",
    "arrived_dump_at",
    "dumped_at",
    "closed_at",
    "not_dumped_reason",
    "photo_sha256",
)
LOCATION_FACTS = ("loadLocationHash", "dumpLocationHash")


class RecordLabels(Schema):
    """Names at the first signing. Their owners may edit them, so they are not compared."""

    project_name: str
    job_number: str
    time_zone: str
    contractor_name: str
    fleet_name: str


class SignedRecord(Schema):
    format: Literal[1] = 1
    revision: int
    previous_sha256: str | None
    action: TicketAction
    signed_at: datetime
    labels: RecordLabels
    facts: Facts


@dataclass(frozen=True)
class Verification:
    status: SignatureStatus
    # Empty unless every signature is authentic.
    records: Sequence[SignedRecord] = ()
    altered_fields: list[str] = field(default_factory=list)

    @property
    def is_corrected(self) -> bool:
        return any(record.action == TicketAction.CORRECTED for record in self.records)


def compute_sha256(text: str) -> str:
    return sha256(text.encode()).hexdigest()


def format_fact(value: object) -> str | None:
    if isinstance(value, datetime):
        return value.astimezone(UTC).isoformat()
    if isinstance(value, Decimal):
        return format_decimal(value)
    return None if value is None else str(value)


def compute_location_hash(salt: str | None, lat: float | None, lng: float | None) -> str | None:
    if lat is None and lng is None:
        return None
    degrees = [None if value is None else f"{value:.7f}" for value in (lat, lng)]
    return compute_sha256(json.dumps([salt, *degrees]))


def build_facts(ticket: Ticket) -> Facts:
    salt = ticket.location_salt
    return {
        **{to_camel(column): format_fact(getattr(ticket, column)) for column in SIGNED_COLUMNS},
        "loadLocationHash": compute_location_hash(salt, ticket.load_lat, ticket.load_lng),
        "dumpLocationHash": compute_location_hash(salt, ticket.dump_lat, ticket.dump_lng),
    }


def list_changed_fields(before: Facts, after: Facts) -> list[str]:
    """Return the fields of `before` that have another value in `after`."""
    return [name for name, value in before.items() if after[name] != value]


def load_signing_key(settings: Settings, key_id: str) -> Ed25519PrivateKey:
    secret = settings.signing_keys[key_id].get_secret_value()
    return Ed25519PrivateKey.from_private_bytes(b64decode(secret))


def sign_record(settings: Settings, ticket: Ticket, record: SignedRecord) -> TicketRevision:
    text = record.model_dump_json()
    return TicketRevision(
        ticket_id=ticket.id,
        revision=record.revision,
        record=text,
        signature=load_signing_key(settings, settings.signing_key_id).sign(text.encode()),
        key_id=settings.signing_key_id,
    )


def has_valid_signature(settings: Settings, revision: TicketRevision) -> bool:
    public_key = load_signing_key(settings, revision.key_id).public_key()
    try:
        public_key.verify(revision.signature, revision.record.encode())
    except InvalidSignature:
        return False
    return True


def verify_revisions(
    settings: Settings,
    ticket: Ticket,
    revisions: Sequence[TicketRevision],
    photo_file_sha256: str | None,
) -> Verification:
    """Check the chain of `revisions`, oldest first, and compare the last with `ticket`."""
    if not revisions and ticket.state == TicketState.OPEN:
        return Verification(SignatureStatus.PENDING)
    if not revisions or any(row.key_id not in settings.signing_keys for row in revisions):
        return Verification(SignatureStatus.UNVERIFIABLE)
    if not all(has_valid_signature(settings, revision) for revision in revisions):
        return Verification(SignatureStatus.ALTERED)

    records = [SignedRecord.model_validate_json(revision.record) for revision in revisions]
    expected_hashes = [None, *(compute_sha256(revision.record) for revision in revisions[:-1])]
    if [record.previous_sha256 for record in records] != expected_hashes:
        return Verification(SignatureStatus.ALTERED)

    signed_facts, facts = records[-1].facts, build_facts(ticket)
    if photo_file_sha256 not in (None, signed_facts["photoSha256"]):
        facts["photoSha256"] = photo_file_sha256
    is_erased = ticket.location_salt is None and not any(facts[name] for name in LOCATION_FACTS)
    altered_fields = [
        name
        for name in list_changed_fields(signed_facts, facts)
        if not (is_erased and name in LOCATION_FACTS)
    ]
    status = SignatureStatus.ALTERED if altered_fields else SignatureStatus.VALID
    return Verification(status, records, altered_fields)
