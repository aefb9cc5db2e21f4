"""Runs the dev API on a temporary database that outlives the API's process.

Each line on standard input kills the process with SIGKILL, starts another, and is answered with a
line on standard output. The end of the input stops the API and drops the database.
"""

import sys
from multiprocessing import Process
from pathlib import Path
from tempfile import TemporaryDirectory

import uvicorn

from dev.databases import exit_without_postgresql, open_temporary_database
from dev.main import create_dev_app
from dev.settings import create_dev_settings, get_dev_port
from loadstamp.app import add_socket_server


def serve_api(database_url: str, data_directory: Path) -> None:
    port = get_dev_port()
    settings = create_dev_settings(database_url, f"http://localhost:{port}", data_directory)
    app = add_socket_server(create_dev_app(settings))
    uvicorn.run(app, host="127.0.0.1", port=port, log_level="warning")


def supervise_api(database_url: str, data_directory: Path) -> None:
    while True:
        process = Process(target=serve_api, args=(database_url, data_directory))
        process.start()
        try:
            line = sys.stdin.readline()
        finally:
            process.kill()
            process.join()
        if not line:
            return
        sys.stdout.write("killed\n")
        sys.stdout.flush()


if __name__ == "__main__":
    with exit_without_postgresql(), open_temporary_database() as url, TemporaryDirectory() as path:
        supervise_api(url, Path(path))
