from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from fastapi import FastAPI
from starlette.formparsers import MultiPartParser
from starlette.types import ASGIApp

from loadstamp.auth.router import router as auth_router
from loadstamp.broadcasts.router import router as broadcasts_router
from loadstamp.context import Gateways, closing_context, create_context
from loadstamp.dispatch.router import router as dispatch_router
from loadstamp.driver.router import router as driver_router
from loadstamp.errors import ErrorBody, add_error_handlers
from loadstamp.fleets.router import router as fleets_router
from loadstamp.health import router as health_router
from loadstamp.invoices.router import router as invoices_router
from loadstamp.notifications.router import router as notifications_router
from loadstamp.operation_id import OperationIdMiddleware
from loadstamp.projects.router import router as projects_router
from loadstamp.realtime.handlers import add_room_handlers
from loadstamp.reports.router import router as reports_router
from loadstamp.settings import Settings
from loadstamp.tickets.router import router as tickets_router
from loadstamp.tracking.pings import add_ping_handler
from loadstamp.tracking.router import router as tracking_router
from loadstamp.users.router import router as users_router

MAX_BODY_BYTES = 1024 * 1024
# A larger upload goes to a temporary file, so that a burst of photos does not fill memory.
MultiPartParser.spool_max_size = 32 * 1024

# Routes are matched in this order, so the most frequent requests come first.
ROUTERS = (
    tracking_router,
    tickets_router,
    health_router,
    auth_router,
    users_router,
    projects_router,
    fleets_router,
    dispatch_router,
    driver_router,
    invoices_router,
    reports_router,
    broadcasts_router,
    notifications_router,
)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with closing_context(app.state.context):
        yield


def create_api() -> FastAPI:
    """Create the HTTP routes without resources, which is enough to export the OpenAPI file."""
    app = FastAPI(
        title="Loadstamp",
        version="1.0.1",
        lifespan=manage_lifespan,
        max_body_size=MAX_BODY_BYTES,
        responses={"4XX": {"model": ErrorBody}},
        generate_unique_id_function=lambda route: route.name,
        openapi_url=None,
    )
    add_error_handlers(app)
    app.add_middleware(OperationIdMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    app = create_api()
    context = app.state.context = create_context(settings, gateways)
    add_room_handlers(context)
    add_ping_handler(context)
    return app


def add_socket_server(app: FastAPI) -> ASGIApp:
    """Serve Socket.IO in front of `app`, so that an open socket holds none of its stack."""
    socket_app: ASGIApp = socketio.ASGIApp(app.state.context.publisher.server, app)
    return socket_app
