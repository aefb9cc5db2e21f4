from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Uuid, any_, bindparam
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from loadstamp.settings import Settings

# Shorter than a phone's request timeout, so that it receives the 503.
CONNECTION_TIMEOUT_S = 5
# Beyond DATABASE_POOL_SIZE. They stay open, because a burst would otherwise reconnect constantly.
BURST_CONNECTION_COUNT = 10


def create_database_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        settings.database_url,
        pool_size=settings.database_pool_size + BURST_CONNECTION_COUNT,
        max_overflow=0,
        # The most recently used connection has the warmest caches.
        pool_use_lifo=True,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECTION_TIMEOUT_S,
            # Datetimes load in UTC, so that subtracting two is exact across a clock change.
            # JIT compilation of a scoped query takes far longer than running it.
            "options": "-c timezone=UTC -c jit=off",
        },
    )


def is_in_parameter(column: SQLColumnExpression[UUID], name: str) -> ColumnElement[bool]:
    """Match the ids of the list parameter `name`, in a statement that is built once."""
    return column == any_(bindparam(name, type_=ARRAY(Uuid)))
