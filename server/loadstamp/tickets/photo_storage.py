import asyncio
from hashlib import sha256
from pathlib import Path

from loadstamp.models.tickets import Ticket
from loadstamp.settings import Settings


async def find_photo_file(settings: Settings, ticket: Ticket) -> Path | None:
    if ticket.photo_path is None:
        return None
    path = settings.photo_directory / ticket.photo_path
    return path if await asyncio.to_thread(path.is_file) else None


async def compute_photo_sha256(settings: Settings, ticket: Ticket) -> str | None:
    """Return the hash of the stored file, or None without one."""
    path = await find_photo_file(settings, ticket)
    return None if path is None else sha256(await asyncio.to_thread(path.read_bytes)).hexdigest()
