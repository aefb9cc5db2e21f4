import asyncio
from hashlib import sha256
from uuid import UUID

from fastapi import UploadFile
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.authorization import get_visible
from loadstamp.context import AppContext
from loadstamp.errors import ConflictError, InvalidInputError
from loadstamp.files import write_durably
from loadstamp.models.accounts import User
from loadstamp.models.tickets import TicketAction
from loadstamp.tickets.hauling import select_driven_tickets
from loadstamp.tickets.lifecycle import commit_tickets, revise_ticket
from loadstamp.tickets.photo_encoding import InvalidPhotoError
from loadstamp.tickets.records import build_facts

MEGABYTE = 1024 * 1024
MAX_PHOTO_MEGABYTES = 10


async def attach_photo(
    context: AppContext, db: AsyncSession, driver: User, ticket_id: UUID, upload: UploadFile
) -> None:
    """Attach the ticket's one photo, in any state. A repeat of the same image changes nothing."""
    await get_visible(db, select_driven_tickets(driver), ticket_id)
    if (upload.size or 0) > MAX_PHOTO_MEGABYTES * MEGABYTE:
        message = f"photo has {upload.size} bytes, more than {MAX_PHOTO_MEGABYTES} MB."
        raise InvalidInputError("photo_too_large", message, {"maxMegabytes": MAX_PHOTO_MEGABYTES})
    # Returns the connection to the pool while the image decodes.
    await db.commit()
    try:
        content = await context.photo_encoder.encode_upload(upload)
    except InvalidPhotoError as error:
        raise InvalidInputError("invalid_photo", str(error)) from error
    photo_sha256 = sha256(content).hexdigest()

    ticket = await get_visible(db, select_driven_tickets(driver), ticket_id, lock=True)
    if ticket.photo_sha256 is None:
        before = build_facts(ticket)
        ticket.photo_sha256 = photo_sha256
        ticket.photo_path = f"{ticket.work_date}/{ticket.id}.jpg"
        # The file is on disk before the commit that refers to it.
        path = context.settings.photo_directory / ticket.photo_path
        await asyncio.to_thread(write_durably, path, content)
        await revise_ticket(db, context.settings, ticket, before, TicketAction.PHOTO_ADDED, driver)
    elif ticket.photo_sha256 != photo_sha256:
        raise ConflictError("photo_exists", f"Ticket {ticket.id} already has another photo.")
    await commit_tickets(context, db, [ticket])
