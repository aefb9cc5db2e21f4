from collections.abc import AsyncIterator
from uuid import UUID

from fastapi import APIRouter, Depends, UploadFile

from loadstamp.auth.dependencies import UploadingUser
from loadstamp.dependencies import ClockOffset, Context, Database
from loadstamp.tickets.bodies import DumpCreate, NotDumpedCreate, TicketCreate
from loadstamp.tickets.hauling import file_dump, file_load, file_not_dumped
from loadstamp.tickets.photos import MAX_PHOTO_MEGABYTES, MEGABYTE, attach_photo
from loadstamp.tickets.reading import fetch_ticket
from loadstamp.tickets.schemas import TicketOut

# Leaves room for the multipart framing.
MAX_PHOTO_BODY_BYTES = (MAX_PHOTO_MEGABYTES + 1) * MEGABYTE

router = APIRouter(prefix="/tickets")


async def hold_write_slot(context: Context) -> AsyncIterator[None]:
    async with context.ticket_write_slots:
        yield


WRITE_SLOT = Depends(hold_write_slot, scope="function")


@router.post("", status_code=201, dependencies=[WRITE_SLOT])
async def create_ticket(
    context: Context, db: Database, driver: UploadingUser, body: TicketCreate, offset: ClockOffset
) -> TicketOut:
    await file_load(context, db, driver, body, offset)
    return await fetch_ticket(db, body.id)


@router.post("/{ticket_id}/dump", dependencies=[WRITE_SLOT])
async def complete_dump(
    context: Context,
    db: Database,
    driver: UploadingUser,
    ticket_id: UUID,
    body: DumpCreate,
    offset: ClockOffset,
) -> TicketOut:
    await file_dump(context, db, driver, ticket_id, body, offset)
    return await fetch_ticket(db, ticket_id)


@router.post("/{ticket_id}/not-dumped", dependencies=[WRITE_SLOT])
async def report_not_dumped(
    context: Context,
    db: Database,
    driver: UploadingUser,
    ticket_id: UUID,
    body: NotDumpedCreate,
    offset: ClockOffset,
) -> TicketOut:
    await file_not_dumped(context, db, driver, ticket_id, body, offset)
    return await fetch_ticket(db, ticket_id)


@router.post("/{ticket_id}/photo", max_body_size=MAX_PHOTO_BODY_BYTES)
async def upload_ticket_photo(
    context: Context, db: Database, driver: UploadingUser, ticket_id: UUID, photo: UploadFile
) -> TicketOut:
    await attach_photo(context, db, driver, ticket_id, photo)
    return await fetch_ticket(db, ticket_id)
