from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def acquire_advisory_lock(db: AsyncSession, key: str) -> None:
    """Serialize the transactions that name `key`, for checks that have no row to lock."""
    await db.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
