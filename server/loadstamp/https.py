from starlette.types import ASGIApp, Message, Receive, Scope, Send

from loadstamp.errors import ForbiddenError, send_refusal

HSTS_HEADER = (b"strict-transport-security", b"max-age=63072000; includeSubDomains")
# A load balancer probes each process directly, and the reply holds no data.
PLAINTEXT_PATH = "/health"


class HttpsMiddleware:
    """Adds HSTS, and refuses plaintext: a redirect would hide a client that leaks its token."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            return await self.app(scope, receive, send)
        if scope["scheme"] in ("http", "ws") and scope["path"] != PLAINTEXT_PATH:
            error = ForbiddenError("https_required", "The request must use HTTPS.")
            return await send_refusal(error, scope, receive, send)

        async def send_with_hsts(message: Message) -> None:
            if message["type"] == "http.response.start":
                message["headers"] = [*message["headers"], HSTS_HEADER]
            await send(message)

        await self.app(scope, receive, send_with_hsts)
