"""Stores sample loads as the ticket routes would, but in bulk."""

from collections.abc import Sequence
from datetime import UTC, datetime, time, timedelta
from hashlib import sha256
from typing import Any

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample.anomalies import inject_anomalies
from dev.sample.catalog import CONTRACTOR, DISPATCHERS, MANAGER, TIME_ZONE, Person
from dev.sample.loads import Load
from dev.sample.photos import draw_load_slip
from dev.sample.requests import combine_project_time
from dev.sample.timetable import ACCURACY_M
from loadstamp.clock import get_today
from loadstamp.files import write_durably
from loadstamp.models.projects import Project
from loadstamp.models.tickets import (
    TicketAction,
    TicketEvent,
    TicketRevision,
    TicketState,
    TicketTrack,
)
from loadstamp.models.tracking import Ping
from loadstamp.settings import Settings
from loadstamp.tickets.evidence import refresh_flags
from loadstamp.tickets.records import RecordLabels, SignedRecord, build_facts, sign_record

PHOTO_COUNT = 8
# The manager reviews a day's tickets two mornings later, and flagged ones later still.
REVIEW_DELAY = timedelta(days=2)
FLAGGED_REVIEW_DELAY = timedelta(days=6)
DISPUTE_NOTES = {
    "duplicate_scale_ticket": "Two loads carry this slip number. Please send both slips.",
    "implausible_volume": "This truck cannot hold that much. Was it 14 yards?",
    "mock_location": "The phone's location was not real. Who saw this load?",
    "not_dumped": "The inspector turned this load away.",
}
OFFICE_ENTRY_REASON = "The driver's phone was dead."


def get_submission_action(load: Load) -> TicketAction:
    if load.ticket.is_office_entry:
        return TicketAction.ENTERED
    return TicketAction.DUMPED if load.ticket.dumped_at else TicketAction.NOT_DUMPED


def store_photo(settings: Settings, load: Load) -> None:
    if load.photo is not None:
        load.ticket.photo_path = f"{load.ticket.work_date}/{load.ticket.id}.jpg"
        load.ticket.photo_sha256 = sha256(load.photo).hexdigest()
        write_durably(settings.photo_directory / load.ticket.photo_path, load.photo)


def sign_load(settings: Settings, load: Load) -> TicketRevision:
    crew = load.cycle.hauler.crew
    record = SignedRecord(
        revision=1,
        previous_sha256=None,
        action=get_submission_action(load),
        signed_at=load.cycle.dumped_at,
        labels=RecordLabels(
            project_name=crew.project.name,
            job_number=crew.project.job_number,
            time_zone=TIME_ZONE,
            contractor_name=CONTRACTOR,
            fleet_name=crew.fleet,
        ),
        facts=build_facts(load.ticket),
    )
    return sign_record(settings, load.ticket, record)


def review_load(load: Load) -> list[dict[str, Any]]:
    """Set the ticket's state for its age, and return the rows of its history."""
    ticket, hauler = load.ticket, load.cycle.hauler
    action, submitted_at = get_submission_action(load), load.cycle.dumped_at
    events: list[tuple[TicketAction, Person, datetime, str | None]]
    if ticket.is_office_entry:
        events = [(action, DISPATCHERS[hauler.crew.fleet], submitted_at, OFFICE_ENTRY_REASON)]
    else:
        events = [
            (TicketAction.LOADED, hauler.driver, ticket.loaded_at, None),
            (action, hauler.driver, submitted_at, None),
        ]
    review_date = ticket.work_date + (FLAGGED_REVIEW_DELAY if ticket.flags else REVIEW_DELAY)
    if review_date < get_today(TIME_ZONE):
        note = ticket.dispute_note = (
            DISPUTE_NOTES.get(ticket.flags[0]["code"]) if ticket.flags else None
        )
        ticket.state = TicketState.DISPUTED if note else TicketState.APPROVED
        action = TicketAction.DISPUTED if note else TicketAction.APPROVED
        events.append((action, MANAGER, combine_project_time(review_date, time(7, 40)), note))
    ticket.version = len(events)
    return [
        {
            "ticket_id": ticket.id,
            "version": version,
            "action": action,
            "actor_id": actor.id,
            "created_at": at,
            "note": note,
        }
        for version, (action, actor, at, note) in enumerate(events, 1)
    ]


def list_ping_rows(load: Load) -> list[dict[str, Any]]:
    cycle = load.cycle
    positions = [
        *((datetime.fromtimestamp(point.unix_time, UTC), point[1:3]) for point in load.track),
        *cycle.list_positions(cycle.dumped_at, cycle.returned_at)[1:-1],
    ]
    row = {"assignment_id": load.ticket.assignment_id, "accuracy_m": ACCURACY_M}
    return [row | {"recorded_at": at, "lat": lat, "lng": lng} for at, (lat, lng) in positions]


async def number_tickets(db: AsyncSession, loads: Sequence[Load]) -> None:
    query = select(Project).where(Project.id.in_({load.ticket.project_id for load in loads}))
    locked_projects = await db.scalars(query.with_for_update(key_share=True))
    projects = {project.id: project for project in locked_projects}
    for load in sorted(loads, key=lambda load: load.ticket.created_at):
        project = projects[load.ticket.project_id]
        load.ticket.number = project.last_ticket_number = project.last_ticket_number + 1


async def insert_tickets(db: AsyncSession, settings: Settings, loads: Sequence[Load]) -> None:
    """Only the loads with an anomaly go through the checks, since the others raise no flag."""
    for load in sorted(loads, key=lambda load: load.ticket.loaded_at)[-PHOTO_COUNT:]:
        load.photo = draw_load_slip(load.ticket)
    suspect_loads = inject_anomalies(loads)
    await number_tickets(db, loads)
    for load in loads:
        store_photo(settings, load)
        db.add_all([load.ticket, *load.earlier_shifts])
    await db.flush()

    tracks = [{"ticket_id": load.ticket.id, "points": load.track} for load in loads]
    await db.execute(insert(TicketTrack), tracks)
    await refresh_flags(db, [load.ticket for load in suspect_loads])
    db.add_all(sign_load(settings, load) for load in loads)
    events = [row for load in loads for row in review_load(load)]
    await db.execute(insert(TicketEvent).execution_options(render_nulls=True), events)

    # Raw pings serve only the trail on the live map.
    today = get_today(TIME_ZONE)
    pings = [
        row for load in loads if load.ticket.work_date == today for row in list_ping_rows(load)
    ]
    if pings:
        await db.execute(insert(Ping), pings)
