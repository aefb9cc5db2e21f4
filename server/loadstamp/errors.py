import logging
from typing import ClassVar

import psycopg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import JsonValue
from sqlalchemy import exc
from starlette.types import Receive, Scope, Send

from loadstamp.logs import describe_error
from loadstamp.schemas import Schema

logger = logging.getLogger(__name__)

# A lost connection, an exhausted pool or a deadlock: the same request can succeed later.
TRANSIENT_DATABASE_ERRORS = (
    exc.OperationalError,
    exc.InterfaceError,
    exc.TimeoutError,
    psycopg.OperationalError,
)


class ErrorBody(Schema):
    code: str
    message: str
    params: dict[str, JsonValue]


class ApiError(Exception):
    """A refusal. The app translates `code` with `params`; `message` is for developers."""

    status_code: ClassVar[int]

    def __init__(self, code: str, message: str, params: dict[str, JsonValue] | None = None) -> None:
        super().__init__(message)
        self.body = ErrorBody(code=code, message=message, params=params or {})


class UnauthenticatedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitedError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503


def report_database_error(error: Exception) -> UnavailableError:
    """Log one of TRANSIENT_DATABASE_ERRORS, and return the refusal that answers it."""
    logger.warning("A database call failed with %s.", describe_error(error.__cause__ or error))
    return UnavailableError("database_unavailable", "The database is unavailable; retry later.")


async def send_refusal(
    error: ApiError,
    scope: Scope,
    receive: Receive,
    send: Send,
    headers: dict[str, str] | None = None,
) -> None:
    """Answer a request or a WebSocket handshake from a middleware, outside the error handlers."""
    await JSONResponse(error.body.model_dump(), error.status_code, headers)(scope, receive, send)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return JSONResponse(error.body.model_dump(), error.status_code)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # Pydantic's entries repeat the input, which may be a code or a position.
        fields: list[JsonValue] = [
            {"loc": ".".join(map(str, entry["loc"])), "type": entry["type"]}
            for entry in error.errors()
        ]
        invalid_input = InvalidInputError(
            "invalid_input", "The request failed validation; see params.fields.", {"fields": fields}
        )
        return await handle_api_error(request, invalid_input)

    @app.exception_handler(exc.DataError)
    @app.exception_handler(psycopg.DataError)
    async def handle_data_error(request: Request, error: Exception) -> JSONResponse:
        # A phone retries a 500 without limit, and this value would be refused every time.
        logger.error("PostgreSQL refused a value with %s.", describe_error(error))
        refusal = InvalidInputError("invalid_input", "A value is outside its column's range.")
        return await handle_api_error(request, refusal)

    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        return await handle_api_error(request, report_database_error(error))

    for error_type in TRANSIENT_DATABASE_ERRORS:
        app.add_exception_handler(error_type, handle_database_error)
