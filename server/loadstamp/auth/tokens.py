import hmac
from uuid import UUID

import jwt

from loadstamp.errors import UnauthenticatedError
from loadstamp.settings import Settings

ALGORITHM = "HS256"
SESSION_AUDIENCE = "session"


def compute_keyed_hash(settings: Settings, value: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, value.encode(), "sha256").hexdigest()


def load_token_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)


def encode_session_token(settings: Settings, session_id: UUID) -> str:
    claims = {"aud": SESSION_AUDIENCE, "sub": str(session_id)}
    return jwt.encode(claims, load_token_key(settings), ALGORITHM)


def decode_session_token(settings: Settings, token: str) -> UUID:
    """Return the id of the session that `token` names."""
    try:
        claims = jwt.decode(token, load_token_key(settings), [ALGORITHM], audience=SESSION_AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("unauthenticated", "The bearer token is invalid.") from error
    return UUID(claims["sub"])
