import hmac
from datetime import timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from loadstamp.clock import get_now
from loadstamp.errors import UnauthenticatedError
from loadstamp.settings import Settings

ALGORITHM = "HS256"
SESSION_AUDIENCE = "session"
SIGN_UP_AUDIENCE = "sign-up"
SIGN_UP_TOKEN_LIFETIME = timedelta(hours=1)
DECODED_TOKEN_CACHE_SIZE = 10_000


def compute_keyed_hash(settings: Settings, value: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, value.encode(), "sha256").hexdigest()


def load_token_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def encode_session_token(settings: Settings, session_id: UUID) -> str:
    claims = {"aud": SESSION_AUDIENCE, "sub": str(session_id)}
    return jwt.encode(claims, load_token_key(settings.secret_key), ALGORITHM)


def encode_sign_up_token(settings: Settings, email: str) -> str:
    claims = {"aud": SIGN_UP_AUDIENCE, "sub": email, "exp": get_now() + SIGN_UP_TOKEN_LIFETIME}
    return jwt.encode(claims, load_token_key(settings.secret_key), ALGORITHM)


def decode_subject(secret_key: SecretStr, token: str, audience: str) -> str:
    try:
        claims = jwt.decode(token, load_token_key(secret_key), [ALGORITHM], audience=audience)
    except jwt.InvalidTokenError as error:
        message = f"The bearer token is not a valid {audience} token."
        raise UnauthenticatedError("unauthenticated", message) from error
    return str(claims["sub"])


# A session token has no expiry claim, and callers check its session row on every request.
@lru_cache(maxsize=DECODED_TOKEN_CACHE_SIZE)
def decode_session_id(secret_key: SecretStr, token: str) -> UUID:
    return UUID(decode_subject(secret_key, token, SESSION_AUDIENCE))


def decode_session_token(settings: Settings, token: str) -> UUID:
    """Return the id of the session that `token` names."""
    return decode_session_id(settings.secret_key, token)


def decode_sign_up_token(settings: Settings, token: str) -> str:
    """Return the verified email that `token` names."""
    return decode_subject(settings.secret_key, token, SIGN_UP_AUDIENCE)
