from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from loadstamp.settings import Settings


def create_database_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        settings.database_url,
        pool_size=settings.database_pool_size,
        pool_pre_ping=True,
        hide_parameters=True,
        # Datetimes load in UTC, so that subtracting two of them is exact across a clock change.
        connect_args={"options": "-c timezone=UTC"},
    )
