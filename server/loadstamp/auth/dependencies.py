from collections.abc import Awaitable, Callable
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPBearer

from loadstamp.auth.sessions import authenticate_session
from loadstamp.auth.tokens import decode_session_token, decode_sign_up_token
from loadstamp.authorization import CONTRACTOR_ROLES, require_role
from loadstamp.dependencies import Database, get_context
from loadstamp.errors import UnauthenticatedError
from loadstamp.models.accounts import Role, User
from loadstamp.settings import Settings


class BearerSubject(HTTPBearer):
    """Decodes the bearer token. It is one dependency, because each further one slows every ping."""

    def __init__(self, decode_token: Callable[[Settings, str], object]) -> None:
        super().__init__(scheme_name="HTTPBearer", auto_error=False)
        self._decode_token = decode_token

    async def __call__(self, request: HTTPConnection) -> Any:
        credentials = await super().__call__(request)
        if credentials is None:
            raise UnauthenticatedError("unauthenticated", "The Authorization header is missing.")
        return self._decode_token((await get_context(request)).settings, credentials.credentials)


SessionId = Annotated[UUID, Depends(BearerSubject(decode_session_token))]
# The email of a sign-up token, whose holder has no account yet.
VerifiedEmail = Annotated[str, Depends(BearerSubject(decode_sign_up_token))]


async def get_current_user(db: Database, session_id: SessionId) -> User:
    return await authenticate_session(db, session_id)


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_uploading_user(db: Database, session_id: SessionId) -> User:
    return await authenticate_session(db, session_id, allow_late_upload=True)


# For the operations of a phone's offline queue, which a recently removed driver may still send.
UploadingUser = Annotated[User, Depends(get_uploading_user)]


def create_role_guard(*roles: Role) -> Callable[[User], Awaitable[User]]:
    async def get_user_with_role(user: CurrentUser) -> User:
        require_role(user, *roles)
        return user

    return get_user_with_role


Manager = Annotated[User, Depends(create_role_guard(Role.MANAGER))]
Reviewer = Annotated[User, Depends(create_role_guard(*CONTRACTOR_ROLES))]
Dispatcher = Annotated[User, Depends(create_role_guard(Role.DISPATCHER))]
Administrator = Annotated[User, Depends(create_role_guard(Role.MANAGER, Role.DISPATCHER))]
OfficeUser = Annotated[User, Depends(create_role_guard(*CONTRACTOR_ROLES, Role.DISPATCHER))]
