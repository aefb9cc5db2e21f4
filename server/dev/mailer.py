import logging

from loadstamp.gateways.mail import Mail

logger = logging.getLogger(__name__)


class LoggingMailer:
    """Keeps each mail in memory and logs its subject instead of sending it."""

    def __init__(self) -> None:
        self.sent_mails: list[Mail] = []

    async def send(self, mail: Mail) -> None:
        self.sent_mails.append(mail)
        logger.info("Mail to %s: %s", mail.recipient, mail.subject)
