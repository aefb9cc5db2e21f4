"""Assembles and serves the production API."""

import gc

import uvicorn
from fastapi import FastAPI
from starlette.types import ASGIApp

from loadstamp.app import MAX_BODY_BYTES, add_socket_server, create_app
from loadstamp.gateways.production import create_production_gateways
from loadstamp.https import HttpsMiddleware
from loadstamp.logs import FailureLogMiddleware, configure_logging
from loadstamp.production_settings import ProductionSettings
from loadstamp.rate_limit import RateLimitMiddleware

# Longer than a proxy's idle timeout, so that it never reuses a connection that is closing.
KEEP_ALIVE_TIMEOUT_S = 130
SHUTDOWN_TIMEOUT_S = 15
# Young collections are rare, for ping ingest. A full one follows every few of them, because a
# closed socket leaves about 20 KB in reference cycles of the oldest generation.
GC_THRESHOLDS = (20_000, 1, 1)


def create_production_app(settings: ProductionSettings) -> FastAPI:
    app = create_app(settings, create_production_gateways())
    app.state.context.pdf_renderer.start_process()
    return app


def add_production_middleware(app: FastAPI, settings: ProductionSettings) -> ASGIApp:
    limited_app = RateLimitMiddleware(
        add_socket_server(app),
        session_limit=settings.requests_per_session_per_minute,
        address_limit=settings.requests_per_address_per_minute,
    )
    return FailureLogMiddleware(HttpsMiddleware(limited_app))


def serve_app(app: ASGIApp, settings: ProductionSettings) -> None:
    # A full collection over the imported modules would stall ping ingest.
    gc.freeze()
    gc.set_threshold(*GC_THRESHOLDS)
    uvicorn.run(
        app,
        host=settings.host,
        port=settings.port,
        ssl_certfile=settings.tls_certificate_file,
        ssl_keyfile=settings.tls_key_file,
        proxy_headers=bool(settings.trusted_proxies),
        forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
        ws_max_size=MAX_BODY_BYTES,
        # Compression costs about 40 KB of memory for each socket.
        ws_per_message_deflate=False,
        # Socket.IO has a heartbeat of its own.
        ws_ping_interval=None,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_S,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_S,
        server_header=False,
        # Paths hold verification tokens and invite codes.
        access_log=False,
        log_config=None,
    )


def serve_production_api() -> None:
    configure_logging()
    settings = ProductionSettings()
    serve_app(add_production_middleware(create_production_app(settings), settings), settings)
