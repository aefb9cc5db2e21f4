from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

OPERATION_ID_HEADER = "Operation-Id"


class OperationIdMiddleware:
    """Echoes `Operation-Id`, so that a phone can tell our reply from a Wi-Fi portal's."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_http = scope["type"] == "http"
        operation_id = Headers(scope=scope).get(OPERATION_ID_HEADER) if is_http else None
        if operation_id is None:
            return await self.app(scope, receive, send)

        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)[OPERATION_ID_HEADER] = operation_id
            await send(message)

        await self.app(scope, receive, send_with_header)
