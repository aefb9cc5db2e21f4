import asyncio
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.context import AppContext
from loadstamp.models.tickets import Ticket, TicketState, TicketTrack


async def erase_uninvoiced_photos(
    context: AppContext, db: AsyncSession, condition: ColumnElement[bool]
) -> None:
    """Erase the photos of the tickets that match `condition` and are not invoiced.

    Does not commit. Files are deleted first, so that a failed commit leaves the rows for the next
    run and no file behind.
    """
    has_unneeded_photo = (
        condition & (Ticket.state != TicketState.INVOICED) & Ticket.photo_path.is_not(None)
    )
    for photo_path in await db.scalars(select(Ticket.photo_path).where(has_unneeded_photo)):
        path = context.settings.photo_directory / str(photo_path)
        await asyncio.to_thread(path.unlink, missing_ok=True)
    await db.execute(update(Ticket).where(has_unneeded_photo).values(photo_path=None))


async def erase_driver_evidence(context: AppContext, db: AsyncSession, user_id: UUID) -> None:
    """Erase the positions on a driver's tickets, and the photos of those that are not invoiced.

    The tickets keep their flags and still verify. Does not commit.
    """
    is_own = Ticket.driver_id == user_id
    await erase_uninvoiced_photos(context, db, is_own)
    await db.execute(
        update(Ticket)
        .where(is_own)
        .values(
            location_salt=None,
            load_lat=None,
            load_lng=None,
            load_accuracy_m=None,
            dump_lat=None,
            dump_lng=None,
            dump_accuracy_m=None,
        )
    )
    ticket_ids = select(Ticket.id).where(is_own)
    await db.execute(delete(TicketTrack).where(TicketTrack.ticket_id.in_(ticket_ids)))
