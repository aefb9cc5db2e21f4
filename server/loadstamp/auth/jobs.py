from sqlalchemy import delete

from loadstamp.auth.codes import LONG_LIMIT_WINDOW
from loadstamp.clock import get_now
from loadstamp.context import AppContext
from loadstamp.models.accounts import SignInCode


async def delete_expired_codes(context: AppContext) -> None:
    """Delete the codes that no longer count toward a request limit."""
    cutoff = get_now() - LONG_LIMIT_WINDOW
    async with context.open_session() as db:
        await db.execute(delete(SignInCode).where(SignInCode.created_at < cutoff))
        await db.commit()
