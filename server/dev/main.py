"""The dev API: the production app with a logging mailer, a recording push gateway and /dev."""

import argparse
import logging
import os
import signal
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.databases import get_dev_database_url, open_temporary_database, prepare_database
from dev.mailer import LoggingMailer
from dev.push import RecordingPushGateway
from dev.router import create_dev_router
from dev.settings import create_dev_settings
from loadstamp.app import create_app
from loadstamp.context import Gateways
from loadstamp.operation_id import OPERATION_ID_HEADER
from loadstamp.settings import Settings

DATA_DIRECTORY = Path(__file__).parent.parent / ".data"


def create_dev_app(settings: Settings) -> FastAPI:
    mailer = LoggingMailer()
    app = create_app(settings, Gateways(mailer, lambda *_: RecordingPushGateway()))
    app.include_router(create_dev_router(mailer))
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
    return parser.parse_args()


def run_dev_server() -> None:
    arguments = parse_arguments()
    port = int(os.environ.get("PORT", "8000"))
    logging.basicConfig(level=logging.WARNING, format="%(message)s", stream=sys.stdout)
    logging.getLogger("dev").setLevel(logging.INFO)
    # Unwinds the stack on SIGTERM, so that a temporary database is dropped.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())

    with ExitStack() as stack:
        try:
            if arguments.temporary:
                database_url = stack.enter_context(open_temporary_database())
                data_directory = Path(stack.enter_context(TemporaryDirectory()))
            else:
                database_url, data_directory = get_dev_database_url(), DATA_DIRECTORY
                prepare_database(database_url)
        except psycopg.OperationalError:
            sys.exit(
                "Cannot connect to PostgreSQL: start it, or set DATABASE_URL to "
                "postgresql://user:password@host:5432/loadstamp_dev."
            )
        public_url = os.environ.get("PUBLIC_URL", f"http://localhost:{port}")
        app = create_dev_app(create_dev_settings(database_url, public_url, data_directory))
        uvicorn.run(app, host=arguments.host, port=port, log_level="warning")


if __name__ == "__main__":
    run_dev_server()
