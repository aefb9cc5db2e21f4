from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from loadstamp.settings import Settings

# Shorter than a phone's request timeout, so that it receives the 503.
CONNECTION_TIMEOUT_S = 5


def create_database_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        settings.database_url,
        pool_size=settings.database_pool_size,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECTION_TIMEOUT_S,
            # Datetimes load in UTC, so that subtracting two is exact across a clock change.
            # JIT compilation of a scoped query takes far longer than running it.
            "options": "-c timezone=UTC -c jit=off",
        },
    )
