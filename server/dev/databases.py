"""Creates and drops the databases of the dev server, the tests and the benchmarks."""

import os
import secrets
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql://localhost/loadstamp_dev"
ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def get_dev_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    maintenance_url = replace_database_name(database_url, "postgres")
    return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database of `database_url` if it is missing, and migrate it."""
    name = str(make_url(database_url).database)
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def open_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the dev database's server; drop it on exit."""
    name = f"loadstamp_temporary_{secrets.token_hex(6)}"
    database_url = replace_database_name(get_dev_database_url(), name)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        with connect_to_maintenance_database(database_url) as connection:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))


@contextmanager
def exit_without_postgresql() -> Iterator[None]:
    try:
        yield
    except psycopg.OperationalError:
        sys.exit(
            "Cannot connect to PostgreSQL: start it, or set DATABASE_URL to "
            "postgresql://user:password@host:5432/loadstamp_dev."
        )


if __name__ == "__main__":
    with exit_without_postgresql():
        prepare_database(get_dev_database_url())
