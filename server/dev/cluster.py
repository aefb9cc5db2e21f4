"""Runs the production entries on loopback, for the integration test and the benchmarks."""

import json
import os
import secrets
import socket
import ssl
import subprocess
import sys
import time
from base64 import b64encode
from collections.abc import Iterator, Mapping
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import EmailMessage
from pathlib import Path
from tempfile import TemporaryDirectory

import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

SERVER_DIRECTORY = Path(__file__).parent.parent
LOOPBACK = "127.0.0.1"
STARTUP_TIMEOUT_S = 120
STOP_TIMEOUT_S = 20


class Mailbox:
    """An aiosmtpd handler that keeps each mail."""

    def __init__(self) -> None:
        self.mails: list[EmailMessage] = []

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        self.mails.append(message_from_bytes(content, policy=policy.default))
        return "250 OK"


@dataclass(frozen=True)
class Cluster:
    api_urls: list[str]
    api_processes: list[subprocess.Popen[bytes]]
    worker_process: subprocess.Popen[bytes]
    redis_process: subprocess.Popen[bytes]
    mailbox: Mailbox
    # A client context that trusts the API processes' certificate.
    tls_context: ssl.SSLContext
    # The processes' settings, such as DATABASE_URL and SECRET_KEY.
    environment: dict[str, str]
    # The output of every process.
    log_path: Path


def find_free_port() -> int:
    with socket.create_server((LOOPBACK, 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until_listening(port: int, process: subprocess.Popen[bytes], log_path: Path) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_S
    while process.poll() is None and time.monotonic() < deadline:
        with socket.socket() as probe:
            if probe.connect_ex((LOOPBACK, port)) == 0:
                return
        time.sleep(0.1)
    raise RuntimeError(f"{process.args!r} did not listen on {port}:\n{log_path.read_text()}")


@contextmanager
def run_process(
    command: list[str], environment: Mapping[str, str], log_path: Path
) -> Iterator[subprocess.Popen[bytes]]:
    with log_path.open("ab") as log:
        process = subprocess.Popen(
            command, cwd=SERVER_DIRECTORY, env={**os.environ, **environment}, stdout=log, stderr=log
        )
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(STOP_TIMEOUT_S)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()


@contextmanager
def run_smtp_server(mailbox: Mailbox, certificate: trustme.LeafCert) -> Iterator[int]:
    """Yield the port of a server that requires STARTTLS."""
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate.configure_cert(tls_context)
    port = find_free_port()
    controller = Controller(mailbox, LOOPBACK, port, tls_context=tls_context, require_starttls=True)
    controller.start()
    try:
        yield port
    finally:
        controller.stop()


def create_redis_command(port: int, pem_path: Path, directory: Path) -> list[str]:
    options = {
        "bind": LOOPBACK,
        "port": 0,
        "tls-port": port,
        "tls-cert-file": pem_path,
        "tls-key-file": pem_path,
        "tls-auth-clients": "no",
        "dir": directory,
        "save": "",
    }
    arguments = (part for name, value in options.items() for part in (f"--{name}", str(value)))
    return ["redis-server", *arguments]


@contextmanager
def run_cluster(
    database_url: str,
    *,
    api_process_count: int = 2,
    api_module: str = "loadstamp.main",
    settings: Mapping[str, str] | None = None,
) -> Iterator[Cluster]:
    """Run API processes, the worker, Redis and an SMTP server over TLS, on a migrated database.

    `settings` overrides environment variables. `api_module` may wrap `loadstamp.main`.
    """
    with ExitStack() as stack:
        directory = Path(stack.enter_context(TemporaryDirectory()))
        log_path, ca_path, pem_path = (directory / name for name in ("log", "ca.pem", "leaf.pem"))
        authority = trustme.CA()
        certificate = authority.issue_cert(LOOPBACK)
        authority.cert_pem.write_to_path(ca_path)
        certificate.private_key_and_cert_chain_pem.write_to_path(pem_path)

        redis_port = find_free_port()
        redis_command = create_redis_command(redis_port, pem_path, directory)
        redis_process = stack.enter_context(run_process(redis_command, {}, log_path))
        wait_until_listening(redis_port, redis_process, log_path)

        mailbox = Mailbox()
        environment = {
            "DATABASE_URL": database_url,
            "REDIS_URL": f"rediss://{LOOPBACK}:{redis_port}?ssl_ca_certs={ca_path}",
            "PUBLIC_URL": "https://loadstamp.example.com",
            "PHOTO_DIRECTORY": str(directory / "photos"),
            "INVOICE_DIRECTORY": str(directory / "invoices"),
            "SECRET_KEY": secrets.token_hex(32),
            "SIGNING_KEYS": json.dumps({"1": b64encode(secrets.token_bytes(32)).decode()}),
            "SIGNING_KEY_ID": "1",
            "HOST": LOOPBACK,
            "TLS_CERTIFICATE_FILE": str(pem_path),
            "TLS_KEY_FILE": str(pem_path),
            "SMTP_HOST": LOOPBACK,
            "SMTP_PORT": str(stack.enter_context(run_smtp_server(mailbox, certificate))),
            "SMTP_SENDER": "no-reply@example.com",
            "SMTP_CA_FILE": str(ca_path),
            **(settings or {}),
        }

        def start_module(module: str, **variables: str) -> subprocess.Popen[bytes]:
            command = [sys.executable, "-m", module]
            return stack.enter_context(run_process(command, environment | variables, log_path))

        ports = [find_free_port() for _ in range(api_process_count)]
        api_processes = [start_module(api_module, PORT=str(port)) for port in ports]
        worker_process = start_module("loadstamp.worker")
        for port, process in zip(ports, api_processes, strict=True):
            wait_until_listening(port, process, log_path)

        scheme = "https" if environment["TLS_CERTIFICATE_FILE"] else "http"
        yield Cluster(
            api_urls=[f"{scheme}://{LOOPBACK}:{port}" for port in ports],
            api_processes=api_processes,
            worker_process=worker_process,
            redis_process=redis_process,
            mailbox=mailbox,
            tls_context=ssl.create_default_context(cafile=ca_path),
            environment=environment,
            log_path=log_path,
        )
