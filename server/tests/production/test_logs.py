import logging

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from loadstamp.logs import RedactingFormatter

LATITUDE = "41.812345"


def format_record(message, *arguments, error=None):
    exc_info = error and (type(error), error, error.__traceback__)
    record = logging.LogRecord("test", logging.ERROR, __file__, 1, message, arguments, exc_info)
    return RedactingFormatter().format(record)


@pytest.fixture
async def database_error(context):
    async with context.engine.connect() as connection:
        await connection.execute(text("CREATE TEMP TABLE fixes (lat float CHECK (lat < 0))"))
        with pytest.raises(IntegrityError, match=LATITUDE) as raised:
            await connection.execute(text("INSERT INTO fixes VALUES (:lat)"), {"lat": LATITUDE})
    return raised.value


def test_database_error_is_logged_without_its_row(database_error):
    assert LATITUDE not in format_record("Job failed: %s", database_error, error=database_error)


def test_database_error_is_logged_with_its_constraint_and_stack(database_error):
    output = format_record("Request failed.", error=database_error)
    assert "CheckViolation (SQLSTATE 23514, constraint fixes_lat_check)" in output
    assert "in database_error" in output


def test_unretrieved_task_exception_is_logged_without_its_repr():
    message = f"Task exception was never retrieved\nfuture: <Task exception=KeyError({LATITUDE})>"
    assert format_record(message).endswith("Task exception was never retrieved")
