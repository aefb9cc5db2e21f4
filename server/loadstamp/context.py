import asyncio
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
from loadstamp.tickets.photo_encoding import PhotoEncoder
from loadstamp.tracking.ping_writer import PingWriter
from loadstamp.tracking.position_publisher import PositionPublisher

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
    # Autocommit, with a pool of its own: slow requests cannot starve pings and events, and a
    # request that holds a connection never waits for a second one from the same pool.
    realtime_engine: AsyncEngine
    open_session: SessionFactory
    # Admits the drivers' ticket writes in order. Each takes a connection several times, so a burst
    # that queued at the pool instead would make each wait several times, and other requests too.
    ticket_write_slots: asyncio.Semaphore
    publisher: Publisher
    ping_writer: PingWriter
    mailer: Mailer
    push: PushGateway
    pdf_renderer: PdfRenderer
    photo_encoder: PhotoEncoder


def create_context(settings: Settings, gateways: Gateways) -> AppContext:
    """Create the resources. None of them connects before its first use."""
    engine = create_database_engine(settings)
    open_session = async_sessionmaker(engine, expire_on_commit=False)
    realtime_engine = create_database_engine(settings).execution_options(
        isolation_level="AUTOCOMMIT"
    )
    publisher = Publisher(realtime_engine, settings.redis_url)
    return AppContext(
        settings=settings,
        engine=engine,
        realtime_engine=realtime_engine,
        open_session=open_session,
        ticket_write_slots=asyncio.Semaphore(settings.database_pool_size),
        publisher=publisher,
        ping_writer=PingWriter(realtime_engine, PositionPublisher(realtime_engine, publisher)),
        mailer=gateways.mailer,
        push=gateways.create_push_gateway(open_session, publisher),
        pdf_renderer=PdfRenderer(),
        photo_encoder=PhotoEncoder(),
    )


@asynccontextmanager
async def closing_context(context: AppContext) -> AsyncIterator[AppContext]:
    try:
        yield context
    finally:
        context.pdf_renderer.close()
        context.photo_encoder.close()
        await context.ping_writer.close()
        await context.publisher.close()
        await context.realtime_engine.dispose()
        await context.engine.dispose()
