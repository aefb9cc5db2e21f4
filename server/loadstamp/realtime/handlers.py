from collections.abc import Awaitable, Callable
from typing import Any, TypeVar
from uuid import UUID

from pydantic import ValidationError
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from loadstamp.auth.sessions import authenticate_session
from loadstamp.auth.tokens import decode_session_token
from loadstamp.authorization import get_visible, select_visible_projects
from loadstamp.context import AppContext
from loadstamp.errors import (
    TRANSIENT_DATABASE_ERRORS,
    ApiError,
    InvalidInputError,
    report_database_error,
)
from loadstamp.realtime.publisher import get_room_name
from loadstamp.schemas import Schema

BodyT = TypeVar("BodyT", bound=Schema)


class Handshake(Schema):
    token: str


class RoomRequest(Schema):
    project_id: UUID


def add_event_handler(
    context: AppContext,
    event: str,
    body_type: type[BodyT],
    handle_body: Callable[[str, UUID, BodyT], Awaitable[Schema]],
) -> None:
    """Call `handle_body(socket_id, session_id, body)` for `event`.

    The acknowledgement is `{data}` on success and `{error, status}` on a refusal.
    """
    server = context.publisher.server

    async def handle_event(socket_id: str, data: Any = None) -> dict[str, Any]:
        try:
            session_id = (await server.get_session(socket_id))["session_id"]
            reply = await handle_body(socket_id, session_id, parse_body(body_type, data))
        except ApiError as error:
            return build_refusal(error)
        except TRANSIENT_DATABASE_ERRORS as error:
            return build_refusal(report_database_error(error))
        return {"data": reply}

    server.on(event, handle_event)


def build_refusal(error: ApiError) -> dict[str, Any]:
    return {"error": error.body, "status": error.status_code}


def parse_body(body_type: type[BodyT], data: Any) -> BodyT:
    try:
        return body_type.model_validate(data)
    except ValidationError as error:
        message = f"The payload is not a valid {body_type.__name__}."
        raise InvalidInputError("invalid_input", message) from error


def add_room_handlers(context: AppContext) -> None:
    server = context.publisher.server

    async def accept_connection(socket_id: str, _environ: Any, auth: Any = None) -> None:
        try:
            session_id = decode_session_token(context.settings, parse_body(Handshake, auth).token)
            async with context.open_session() as db:
                await authenticate_session(db, session_id)
        except ApiError as error:
            raise SocketRefusedError(error.body.code) from error
        except TRANSIENT_DATABASE_ERRORS as error:
            # The app tries again after this code, and after no other.
            raise SocketRefusedError(report_database_error(error).body.code) from error
        await server.save_session(socket_id, {"session_id": session_id})
        await server.enter_room(socket_id, get_room_name(session_id))

    async def join_project(socket_id: str, session_id: UUID, body: RoomRequest) -> RoomRequest:
        async with context.open_session() as db:
            user = await authenticate_session(db, session_id)
            await get_visible(db, select_visible_projects(user), body.project_id)
        await server.enter_room(socket_id, get_room_name(session_id, body.project_id))
        return body

    async def leave_project(socket_id: str, session_id: UUID, body: RoomRequest) -> RoomRequest:
        await server.leave_room(socket_id, get_room_name(session_id, body.project_id))
        return body

    server.on("connect", accept_connection)
    add_event_handler(context, "join", RoomRequest, join_project)
    add_event_handler(context, "leave", RoomRequest, leave_project)
