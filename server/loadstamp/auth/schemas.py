from typing import Annotated, Self

from pydantic import BeforeValidator, StringConstraints, model_validator

from loadstamp.auth.codes import CODE_LENGTH
from loadstamp.models.accounts import Locale
from loadstamp.schemas import Email, Name, Schema
from loadstamp.users.schemas import InviteCode, ReceivedInviteOut, UserOut


def remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


class CodeRequest(Schema):
    email: Email
    # The language of the mail.
    locale: Locale = Locale.EN


class CodeRequestOut(Schema):
    expires_in_s: int


class CodeVerification(Schema):
    email: Email
    code: Annotated[
        str,
        StringConstraints(pattern=rf"^[0-9]{{{CODE_LENGTH}}}$"),
        BeforeValidator(remove_whitespace),
    ]


class VerificationOut(Schema):
    """When `user` is null, `token` is a sign-up token and `invites` await the email."""

    token: str
    user: UserOut | None = None
    invites: list[ReceivedInviteOut] = []  # noqa: RUF012
    # True when the email belonged to a member who was removed, and whose data is still stored.
    is_former_member: bool = False


class SignUpRequest(Schema):
    name: Name
    company_name: Name | None = None
    invite_code: InviteCode | None = None
    locale: Locale = Locale.EN

    @model_validator(mode="after")
    def check_company_choice(self) -> Self:
        if (self.company_name is None) == (self.invite_code is None):
            raise ValueError("exactly one of companyName and inviteCode is required")
        return self


class SessionOut(Schema):
    token: str
    user: UserOut
