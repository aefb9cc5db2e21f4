"""Production logging, which keeps sign-in codes, tokens and positions out of the output."""

import logging
import traceback

from psycopg import Error as PsycopgError
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger(__name__)

# At INFO these log request paths and packets. Without a level, Socket.IO adds its own handler.
VERBOSE_LOGGERS = ("uvicorn", "socketio", "socketio.server", "engineio.server")


def describe_error(error: BaseException) -> str:
    """Name `error` without its message, which can repeat input (as PostgreSQL's DETAIL does)."""
    name = type(error).__qualname__
    if isinstance(error, PsycopgError) and error.sqlstate:
        return f"{name} (SQLSTATE {error.sqlstate}, constraint {error.diag.constraint_name})"
    return name


def format_error_chain(error: BaseException) -> str:
    frames = "".join(traceback.format_tb(error.__traceback__))
    causes = list(error.exceptions) if isinstance(error, BaseExceptionGroup) else []
    if error.__cause__ is not None:
        causes.append(error.__cause__)
    descriptions = [f"{describe_error(error)}\n{frames}", *map(format_error_chain, causes)]
    return "Caused by ".join(descriptions)


class RedactingFormatter(logging.Formatter):
    """Prints the type and the stack of an exception, and never its message."""

    def format(self, record: logging.LogRecord) -> str:
        arguments = record.args
        if isinstance(arguments, tuple):
            arguments = tuple(
                describe_error(value) if isinstance(value, BaseException) else value
                for value in arguments
            )
        message = str(record.msg) % arguments if arguments else str(record.msg)
        # The further lines of an asyncio message hold the exception's repr.
        first_line = message.partition("\n")[0]
        text = f"{self.formatTime(record)} {record.levelname} {record.name}: {first_line}"
        error = record.exc_info[1] if record.exc_info else None
        return text if error is None else f"{text}\n{format_error_chain(error)}"


class FailureLogMiddleware:
    """Logs each refused request by its route's name, because a path can hold a token."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start" and message["status"] >= 400:
                operation = scope["route"].name if "route" in scope else "(no route)"
                logger.info("%s %s answered %d.", scope["method"], operation, message["status"])
            await send(message)

        await self.app(scope, receive, send_and_log if scope["type"] == "http" else send)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    for name in ("loadstamp", "arq"):
        logging.getLogger(name).setLevel(logging.INFO)
    for name in VERBOSE_LOGGERS:
        logging.getLogger(name).setLevel(logging.WARNING)
