"""The dev API: the production app with a logging mailer, a recording push gateway and /dev."""

import argparse
import os
import signal
import sys
from collections.abc import AsyncIterator
from contextlib import ExitStack, asynccontextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import uvicorn
from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.databases import (
    exit_without_postgresql,
    get_dev_database_url,
    open_temporary_database,
    prepare_database,
)
from dev.mailer import LoggingMailer
from dev.push import create_dev_push_gateway
from dev.router import create_dev_router
from dev.sample.seed import seed_database
from dev.settings import configure_dev_logging, create_dev_settings, get_dev_port
from dev.timer import run_periodic_jobs
from loadstamp.app import add_socket_server, create_app
from loadstamp.context import Gateways
from loadstamp.operation_id import OPERATION_ID_HEADER
from loadstamp.settings import Settings

DATA_DIRECTORY = Path(__file__).parent.parent / ".data"


def create_dev_app(settings: Settings, *, should_seed: bool = False) -> FastAPI:
    @asynccontextmanager
    async def manage_dev_lifespan(app: FastAPI) -> AsyncIterator[None]:
        if should_seed:
            await seed_database(app.state.context)
        async with run_periodic_jobs(app.state.context):
            yield

    mailer = LoggingMailer()
    app = create_app(settings, Gateways(mailer, create_dev_push_gateway))
    app.include_router(create_dev_router(mailer))
    app.include_router(APIRouter(lifespan=manage_dev_lifespan))
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[OPERATION_ID_HEADER],
    )
    return app


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument(
        "--temporary", action="store_true", help="use a new database, and drop it on exit"
    )
    parser.add_argument("--seed", action="store_true", help="add the sample data that is missing")
    return parser.parse_args()


def run_dev_server() -> None:
    arguments = parse_arguments()
    port = get_dev_port()
    configure_dev_logging()
    # Unwinds the stack on SIGTERM, so that a temporary database is dropped.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())

    with ExitStack() as stack:
        with exit_without_postgresql():
            if arguments.temporary:
                database_url = stack.enter_context(open_temporary_database())
                data_directory = Path(stack.enter_context(TemporaryDirectory()))
            else:
                database_url, data_directory = get_dev_database_url(), DATA_DIRECTORY
                prepare_database(database_url)
        public_url = os.environ.get("PUBLIC_URL", f"http://localhost:{port}")
        settings = create_dev_settings(database_url, public_url, data_directory)
        # End-to-end tests sign every user in from the loopback address.
        settings.code_requests_per_address_per_10_minutes = 100_000
        app = create_dev_app(settings, should_seed=arguments.seed)
        uvicorn.run(add_socket_server(app), host=arguments.host, port=port, log_level="warning")


if __name__ == "__main__":
    run_dev_server()
