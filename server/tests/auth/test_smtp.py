import ssl
from contextlib import ExitStack
from dataclasses import replace

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from dev.cluster import Mailbox, find_free_port
from loadstamp.gateways.mail import Mail, MailError
from loadstamp.gateways.smtp import SmtpMailer, SmtpSettings

HOST = "127.0.0.1"
MAIL = Mail("drew@example.com", "Tu código", "Código 123456", "<p>Código 123456</p>")


def create_server_context(authority, host=HOST):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(host).configure_cert(context)
    return context


@pytest.fixture
def authority():
    return trustme.CA()


@pytest.fixture
def mailbox():
    return Mailbox()


@pytest.fixture
def create_mailer(authority, mailbox, tmp_path):
    """Return a function that starts an SMTP server, and a mailer that trusts `authority`."""
    ca_file = tmp_path / "ca.pem"
    authority.cert_pem.write_to_path(ca_file)

    def create_mailer(server_options, **settings):
        port = find_free_port()
        controller = Controller(mailbox, hostname=HOST, port=port, **server_options)
        controller.start()
        stack.callback(controller.stop)
        return SmtpMailer(
            SmtpSettings(
                host=HOST, port=port, sender="app@example.com", ca_file=ca_file, **settings
            )
        )

    with ExitStack() as stack:
        yield create_mailer


@pytest.mark.parametrize(
    ("security", "server_option"), [("starttls", "tls_context"), ("tls", "ssl_context")]
)
async def test_text_and_html_arrive(create_mailer, authority, mailbox, security, server_option):
    mailer = create_mailer({server_option: create_server_context(authority)}, security=security)

    await mailer.send(MAIL)

    [message] = mailbox.mails
    assert (message["To"], message["Subject"]) == (MAIL.recipient, MAIL.subject)
    assert [part.get_content().strip() for part in message.iter_parts()] == [MAIL.text, MAIL.html]


async def test_the_credentials_are_sent(create_mailer, authority):
    credentials = []

    def record_credentials(_server, _session, _envelope, _mechanism, login):
        credentials.append(tuple(login))
        return AuthResult(success=True)

    options = {"tls_context": create_server_context(authority), "authenticator": record_credentials}

    await create_mailer(options, username="app", password="example").send(MAIL)

    assert credentials == [(b"app", b"example")]


@pytest.mark.parametrize(
    "create_options",
    [
        pytest.param(lambda _: {}, id="no TLS"),
        pytest.param(
            lambda _: {"tls_context": create_server_context(trustme.CA())}, id="untrusted"
        ),
        pytest.param(
            lambda authority: {"tls_context": create_server_context(authority, "mail.example.com")},
            id="another host's certificate",
        ),
    ],
)
async def test_an_unverified_server_gets_nothing(create_mailer, authority, mailbox, create_options):
    with pytest.raises(MailError):
        await create_mailer(create_options(authority)).send(MAIL)

    assert mailbox.mails == []


async def test_a_line_break_in_the_subject_adds_no_header(create_mailer, authority, mailbox):
    mailer = create_mailer({"tls_context": create_server_context(authority)})

    await mailer.send(replace(MAIL, subject="Join Example\r\nBcc: other@example.com"))

    assert mailbox.mails[0]["Subject"] == "Join Example Bcc: other@example.com"
