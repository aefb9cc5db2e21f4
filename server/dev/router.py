import re

from fastapi import APIRouter

from dev.mailer import LoggingMailer
from loadstamp.errors import NotFoundError

SIGN_IN_CODE_PATTERN = re.compile(r"\b\d{6}\b")


def create_dev_router(mailer: LoggingMailer) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/sign-in-code")
    async def get_sign_in_code(email: str) -> dict[str, str]:
        for mail in reversed(mailer.sent_mails):
            match = SIGN_IN_CODE_PATTERN.search(mail.subject)
            if match and mail.recipient == email.strip().lower():
                return {"code": match.group()}
        raise NotFoundError("not_found", f"No sign-in code was mailed to {email}.")

    return router
