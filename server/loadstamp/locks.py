from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

ACQUIRE_LOCK = select(
    func.pg_advisory_xact_lock(func.hashtextextended(bindparam("key", type_=Text), 0))
)


async def acquire_advisory_lock(db: AsyncSession, key: str) -> None:
    """Serialize the transactions that name `key`, for checks that have no row to lock."""
    await db.execute(ACQUIRE_LOCK, {"key": key})
