"""A ticket's own GPS track, copied from its assignment's pings."""

from collections.abc import Sequence
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.models.tickets import Ticket, TicketTrack
from loadstamp.models.tracking import Ping
from loadstamp.tracking.positions import is_position

MAX_ACCURACY_M = 100
# One stationary ping interval before the arrival and after the end.
TRACK_MARGIN = timedelta(minutes=1)


class TrackPoint(NamedTuple):
    unix_time: float
    lat: float
    lng: float
    accuracy_m: float | None
    mocked: bool


def is_usable_fix(lat: float | None, lng: float | None, accuracy_m: float | None) -> bool:
    return is_position(lat, lng) and (accuracy_m or 0) <= MAX_ACCURACY_M


def filter_usable_points(track: Sequence[TrackPoint]) -> list[TrackPoint]:
    return [point for point in track if is_usable_fix(point.lat, point.lng, point.accuracy_m)]


async def fetch_stored_points(db: AsyncSession, ticket_id: UUID) -> list[TrackPoint]:
    rows = await db.scalar(select(TicketTrack.points).where(TicketTrack.ticket_id == ticket_id))
    return [TrackPoint(*row) for row in rows or []]


async def merge_pings(
    db: AsyncSession, ticket: Ticket, stored_points: Sequence[TrackPoint]
) -> list[TrackPoint]:
    """Return `stored_points` and the assignment's pings within the ticket's times, in order."""
    query = select(Ping.recorded_at, Ping.lat, Ping.lng, Ping.accuracy_m, Ping.mocked).where(
        Ping.assignment_id == ticket.assignment_id,
        Ping.recorded_at >= ticket.arrived_load_at - TRACK_MARGIN,
    )
    if ticket.ended_at is not None:
        query = query.where(Ping.recorded_at <= ticket.ended_at + TRACK_MARGIN)
    pings = [
        TrackPoint(recorded_at.timestamp(), lat, lng, accuracy_m, mocked)
        for recorded_at, lat, lng, accuracy_m, mocked in await db.execute(query)
    ]
    points_by_time = {point.unix_time: point for point in (*pings, *stored_points)}
    return sorted(points_by_time.values())


async def fetch_track(db: AsyncSession, ticket: Ticket) -> list[TrackPoint]:
    """Return the stored track, or the pings so far while the ticket is open."""
    if ticket.ended_at is None:
        return await merge_pings(db, ticket, [])
    return await fetch_stored_points(db, ticket.id)


async def extend_track(db: AsyncSession, ticket: Ticket) -> list[TrackPoint]:
    """Add newly arrived pings to the stored track of a submitted ticket, and return the track."""
    stored_points = await fetch_stored_points(db, ticket.id)
    track = await merge_pings(db, ticket, stored_points)
    if len(track) > len(stored_points):
        statement = insert(TicketTrack).values(ticket_id=ticket.id, points=track)
        await db.execute(
            statement.on_conflict_do_update(
                index_elements=[TicketTrack.ticket_id], set_={"points": statement.excluded.points}
            )
        )
    return track
