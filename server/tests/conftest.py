import asyncio
import socket

import pytest
import uvicorn
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy import Engine, event, text

from dev.databases import open_temporary_database
from dev.mailer import LoggingMailer
from dev.push import RecordingPushGateway
from dev.settings import create_dev_settings
from loadstamp.app import add_socket_server, create_app
from loadstamp.auth.sessions import create_session_token
from loadstamp.context import Gateways
from loadstamp.models.base import Base
from loadstamp.notifications.gateway import StoredPushGateway
from tests.factories import Factory
from tests.sockets import RecordingSocket

PUBLIC_URL = "https://loadstamp.example.com"


@pytest.fixture(scope="session")
def database_url():
    with open_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
async def app(database_url, tmp_path_factory):
    settings = create_dev_settings(database_url, PUBLIC_URL, tmp_path_factory.mktemp("data"))
    app = create_app(settings, Gateways(LoggingMailer(), lambda *_: RecordingPushGateway()))
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def context(app):
    """The app's context, with empty tables, no sent mail and no sent push."""
    context = app.state.context
    deletions = [f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)]
    async with context.engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {'; '.join(deletions)}; END $$"))
    context.mailer.sent_mails.clear()
    context.push.sent_pushes.clear()
    return context


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture
async def job(factory):
    return await factory.create_job()


@pytest.fixture
async def manager(job, sign_in):
    return await sign_in(job.manager)


@pytest.fixture
async def dispatcher(job, sign_in):
    return await sign_in(job.dispatcher)


@pytest.fixture
async def other_hauler(factory, job):
    """A second fleet on the project of `job`."""
    return await factory.create_hauler(job.project, job.load_site, job.dump_site)


@pytest.fixture
def client(app, context):
    """An HTTP client without a token."""
    return AsyncClient(transport=ASGITransport(app), base_url=PUBLIC_URL)


@pytest.fixture
def create_token(context):
    async def create_token(user):
        async with context.open_session() as db:
            token = await create_session_token(db, context.settings, user)
            await db.commit()
        return token

    return create_token


@pytest.fixture
def sign_in(app, create_token):
    """Return a function that creates an HTTP client with a new session of a user."""

    async def sign_in(user):
        headers = {"Authorization": f"Bearer {await create_token(user)}"}
        return AsyncClient(transport=ASGITransport(app), base_url=PUBLIC_URL, headers=headers)

    return sign_in


@pytest.fixture(scope="session")
async def server_url(app):
    """Serve the app on a free loopback port."""
    listener = socket.create_server(("127.0.0.1", 0))
    config = uvicorn.Config(add_socket_server(app), lifespan="off", log_level="warning")
    server = uvicorn.Server(config)
    serving = asyncio.create_task(server.serve([listener]))
    yield f"http://127.0.0.1:{listener.getsockname()[1]}"
    server.should_exit = True
    await serving


@pytest.fixture
async def connect_socket(server_url, create_token):
    """Return a function that connects a user's socket and joins the given projects."""
    sockets = []

    async def connect_socket(user, *projects):
        recording_socket = RecordingSocket()
        sockets.append(recording_socket)
        await recording_socket.connect(server_url, await create_token(user))
        for project in projects:
            await recording_socket.join_project(project)
        return recording_socket

    yield connect_socket
    for recording_socket in sockets:
        await recording_socket.client.disconnect()


@pytest.fixture
def count_queries(context, monkeypatch):
    """Return a function that posts, with the production push gateway, and counts the queries."""
    gateway = StoredPushGateway(context.open_session, context.publisher)
    monkeypatch.setattr(context.push, "send_batch", gateway.send_batch)
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    async def count_queries(client, path, body=None):
        statements.clear()
        (await client.post(path, json=body)).raise_for_status()
        return len(statements)

    event.listen(Engine, "before_cursor_execute", record_statement)
    yield count_queries
    event.remove(Engine, "before_cursor_execute", record_statement)
