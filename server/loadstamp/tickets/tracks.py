"""A ticket's own GPS track, copied from its assignment's pings."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import JSON, Select, func, select, text
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.database import is_in_parameter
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


@cache
def select_track_sources() -> Select[UUID, list[Any], list[Any]]:
    """Select each ticket's stored points, and the pings within its times in the same form.

    Takes the parameter `ticket_ids`.
    """
    unix_time = func.extract("epoch", Ping.recorded_at)
    point = func.json_build_array(unix_time, Ping.lat, Ping.lng, Ping.accuracy_m, Ping.mocked)
    pings = select(func.json_agg(point, type_=JSON)).where(
        Ping.assignment_id == Ticket.assignment_id,
        Ping.recorded_at >= Ticket.arrived_load_at - TRACK_MARGIN,
        Ping.recorded_at <= func.coalesce(Ticket.ended_at + TRACK_MARGIN, text("'infinity'")),
    )
    return (
        select(Ticket.id, TicketTrack.points, pings.scalar_subquery())
        .outerjoin_from(Ticket, TicketTrack)
        .where(is_in_parameter(Ticket.id, "ticket_ids"))
    )


@cache
def upsert_track() -> Insert:
    statement = insert(TicketTrack)
    return statement.on_conflict_do_update(
        index_elements=[TicketTrack.ticket_id], set_={"points": statement.excluded.points}
    )


def merge_points(*sources: list[Any] | None) -> list[TrackPoint]:
    """Return the points of `sources` in order. For one time, the last source's point stands."""
    points = (TrackPoint(*values) for source in sources for values in source or [])
    return sorted({point.unix_time: point for point in points}.values())


async def fetch_track(db: AsyncSession, ticket: Ticket) -> list[TrackPoint]:
    """Return the stored track, or the pings so far while the ticket is open."""
    rows = await db.execute(select_track_sources(), {"ticket_ids": [ticket.id]})
    _, stored_points, pings = rows.one()
    return merge_points(pings if ticket.ended_at is None else stored_points)


async def extend_tracks(
    db: AsyncSession, tickets: Collection[Ticket]
) -> dict[UUID, list[TrackPoint]]:
    """Add newly arrived pings to the stored tracks of `tickets`, and return them by ticket id.

    An open ticket has no track yet, and one whose positions were erased has none any more.
    """
    ticket_ids = [each.id for each in tickets if each.ended_at and each.location_salt is not None]
    if not ticket_ids:
        return {}
    tracks, changed_rows = {}, []
    for ticket_id, stored_points, pings in await db.execute(
        select_track_sources(), {"ticket_ids": ticket_ids}
    ):
        track = tracks[ticket_id] = merge_points(pings, stored_points)
        if len(track) > len(stored_points or []):
            changed_rows.append({"ticket_id": ticket_id, "points": track})
    if changed_rows:
        await db.execute(upsert_track(), changed_rows)
    return tracks
