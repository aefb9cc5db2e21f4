from collections.abc import AsyncIterator
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Header
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.clock import get_now
from loadstamp.context import AppContext
from loadstamp.schemas import Timestamp


async def get_context(request: HTTPConnection) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_database_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.open_session() as db:
        yield db


Database = Annotated[AsyncSession, Depends(open_database_session)]


async def get_clock_offset(
    device_time: Annotated[Timestamp | None, Header()] = None,
) -> timedelta | None:
    """Return how far the phone's clock is ahead of the server's, from `Device-Time`."""
    return None if device_time is None else device_time - get_now()


ClockOffset = Annotated[timedelta | None, Depends(get_clock_offset)]
