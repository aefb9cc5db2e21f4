from typing import ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import JsonValue

from loadstamp.schemas import Schema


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
