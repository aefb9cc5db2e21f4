from collections.abc import Awaitable, Callable
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from loadstamp.auth.sessions import authenticate_session
from loadstamp.auth.tokens import decode_session_token, decode_sign_up_token
from loadstamp.authorization import CONTRACTOR_ROLES, require_role
from loadstamp.dependencies import Context, Database
from loadstamp.errors import UnauthenticatedError
from loadstamp.models.accounts import Role, User

bearer_scheme = HTTPBearer(auto_error=False)


async def get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise UnauthenticatedError("unauthenticated", "The Authorization header is missing.")
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


async def get_session_id(context: Context, token: BearerToken) -> UUID:
    return decode_session_token(context.settings, token)


SessionId = Annotated[UUID, Depends(get_session_id)]


async def get_verified_email(context: Context, token: BearerToken) -> str:
    return decode_sign_up_token(context.settings, token)


# The email of a sign-up token, whose holder has no account yet.
VerifiedEmail = Annotated[str, Depends(get_verified_email)]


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
