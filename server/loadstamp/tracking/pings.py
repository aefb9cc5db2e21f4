from uuid import UUID

from loadstamp.auth.sessions import authenticate_session
from loadstamp.authorization import get_visible, select_driven_assignments
from loadstamp.context import AppContext
from loadstamp.errors import ForbiddenError
from loadstamp.realtime.handlers import add_event_handler
from loadstamp.tickets.evidence import recheck_tickets
from loadstamp.tracking.ping_schemas import PingUpload, PingUploadOut
from loadstamp.tracking.ping_writer import StoredUpload


async def authorize_and_store(
    context: AppContext, session_id: UUID, upload: PingUpload
) -> StoredUpload:
    """Apply the full session rules, which either raise the exact refusal or admit `upload`."""
    async with context.open_session() as db:
        user = await authenticate_session(db, session_id, allow_late_upload=True)
        await get_visible(db, select_driven_assignments(user), upload.assignment_id)
    stored = await context.ping_writer.store_upload(session_id, upload, is_authorized=True)
    if stored is None:
        raise ForbiddenError("forbidden", f"Assignment {upload.assignment_id} is not accessible.")
    return stored


async def receive_pings(context: AppContext, session_id: UUID, upload: PingUpload) -> PingUploadOut:
    """Store an upload from either transport."""
    stored = await context.ping_writer.store_upload(session_id, upload)
    if stored is None:
        stored = await authorize_and_store(context, session_id, upload)
    if stored.needs_ticket_recheck:
        # Outside the shared commit, so that only this phone waits; and before the reply, so that
        # the phone's retry repeats a recheck that failed.
        times = [ping.recorded_at for ping in upload.pings]
        await recheck_tickets(context, [upload.assignment_id], min(times), max(times))
    return stored.reply


def add_ping_handler(context: AppContext) -> None:
    async def handle_ping(_socket_id: str, session_id: UUID, upload: PingUpload) -> PingUploadOut:
        return await receive_pings(context, session_id, upload)

    add_event_handler(context, "ping", PingUpload, handle_ping)
