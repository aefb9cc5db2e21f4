"""The layout that sign-in mails, invite mails and the invite page share."""

from dataclasses import dataclass

from loadstamp.gateways.mail import Mail
from loadstamp.models.accounts import Locale
from loadstamp.templating import render_template


@dataclass(frozen=True)
class Link:
    label: str
    url: str


@dataclass(frozen=True)
class CodeMessage:
    heading: str
    introduction: str
    code: str
    note: str
    link: Link | None = None


def render_code_message(message: CodeMessage, locale: Locale) -> str:
    return render_template("accounts/code_message.html", message=message, locale=locale)


def compose_code_mail(recipient: str, subject: str, message: CodeMessage, locale: Locale) -> Mail:
    link = f"{message.link.label}: {message.link.url}" if message.link else None
    paragraphs = [message.heading, message.introduction, message.code, link, message.note]
    return Mail(
        recipient=recipient,
        subject=subject,
        text="\n\n".join(filter(None, paragraphs)),
        html=render_code_message(message, locale),
    )
