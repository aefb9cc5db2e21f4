from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from loadstamp.database import create_database_engine
from loadstamp.gateways.mail import Mailer
from loadstamp.gateways.push import PushGateway
from loadstamp.pdf import PdfRenderer
from loadstamp.realtime.publisher import Publisher
from loadstamp.settings import Settings

SessionFactory = async_sessionmaker[AsyncSession]


@dataclass(frozen=True)
class Gateways:
    """The parts that differ between the production, dev and test entry points."""

    mailer: Mailer
    create_push_gateway: Callable[[SessionFactory, Publisher], PushGateway]


@dataclass(frozen=True)
class AppContext:
    """The resources of one process, shared by routes, socket handlers and jobs."""

    settings: Settings
    engine: AsyncEngine
    open_session: SessionFactory
    publisher: Publisher
    mailer: Mailer
    push: PushGateway
    pdf_renderer: PdfRenderer


def create_context(settings: Settings, gateways: Gateways) -> AppContext:
    """Create the resources. None of them connects before its first use."""
    engine = create_database_engine(settings)
    open_session = async_sessionmaker(engine, expire_on_commit=False)
    publisher = Publisher(engine, settings.redis_url)
    return AppContext(
        settings=settings,
        engine=engine,
        open_session=open_session,
        publisher=publisher,
        mailer=gateways.mailer,
        push=gateways.create_push_gateway(open_session, publisher),
        pdf_renderer=PdfRenderer(),
    )


@asynccontextmanager
async def closing_context(context: AppContext) -> AsyncIterator[AppContext]:
    try:
        yield context
    finally:
        context.pdf_renderer.close()
        await context.publisher.close()
        await context.engine.dispose()
