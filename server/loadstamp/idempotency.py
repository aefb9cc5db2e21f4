from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.authorization import EntityT, get_visible
from loadstamp.errors import NotFoundError
from loadstamp.locks import acquire_advisory_lock


async def find_earlier_save(
    db: AsyncSession, visible: Select[EntityT], client_id: UUID
) -> EntityT | None:
    """Return the row that an earlier request created with `client_id`, or None.

    Requests with one `client_id` are serialized until the transaction ends. Raises ForbiddenError
    when the row is outside the scoped select `visible`.
    """
    await acquire_advisory_lock(db, str(client_id))
    try:
        return await get_visible(db, visible, client_id, lock=True)
    except NotFoundError:
        return None
