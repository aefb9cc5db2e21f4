import asyncio
import logging
import smtplib
import ssl
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid
from typing import Literal

from pydantic import EmailStr, FilePath, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from loadstamp.clock import get_now
from loadstamp.gateways.mail import Mail, MailError

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_S = 10
SENDER_NAME = "Loadstamp"


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", hide_input_in_errors=True)

    host: str
    port: int = 587
    # "starttls" upgrades the connection (port 587); "tls" encrypts it from the start (port 465).
    security: Literal["starttls", "tls"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")
    sender: EmailStr
    # A PEM file of certificate authorities to trust instead of the system's.
    ca_file: FilePath | None = None


class SmtpMailer:
    """Sends mail over TLS, to a server whose certificate and host name verify."""

    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context(cafile=settings.ca_file)

    async def send(self, mail: Mail) -> None:
        try:
            await asyncio.to_thread(self._send_message, self._build_message(mail))
        except OSError as error:
            # The text of an SMTP error may hold the recipient's address.
            logger.warning("Sending mail failed with %s.", type(error).__name__)
            raise MailError(f"SMTP delivery through {self._settings.host} failed.") from error

    def _build_message(self, mail: Mail) -> EmailMessage:
        sender = Address(SENDER_NAME, addr_spec=self._settings.sender)
        message = EmailMessage()
        message["From"] = sender
        message["To"] = mail.recipient
        # A subject holds names that users typed, and a header must be one line.
        message["Subject"] = " ".join(mail.subject.split())
        message["Date"] = format_datetime(get_now())
        message["Message-ID"] = make_msgid(domain=sender.domain)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.text, cte="quoted-printable")
        message.add_alternative(mail.html, subtype="html", cte="quoted-printable")
        return message

    def _send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        with self._open_connection() as connection:
            if settings.security == "starttls":
                connection.starttls(context=self._tls_context)
            if settings.username:
                connection.login(settings.username, settings.password.get_secret_value())
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.host, self._settings.port
        if self._settings.security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_S, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_S)
