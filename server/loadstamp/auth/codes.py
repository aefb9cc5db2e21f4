"""One-time sign-in codes. Only the latest code of an email is valid."""

import hmac
import secrets
from datetime import timedelta
from math import ceil

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from loadstamp.auth.tokens import compute_keyed_hash
from loadstamp.clock import get_now
from loadstamp.errors import RateLimitedError, UnauthenticatedError
from loadstamp.locks import acquire_advisory_lock
from loadstamp.models.accounts import SignInCode
from loadstamp.settings import Settings

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
SHORT_LIMIT_WINDOW = timedelta(minutes=10)
LONG_LIMIT_WINDOW = timedelta(days=1)


def hash_code(settings: Settings, email: str, code: str) -> str:
    return compute_keyed_hash(settings, f"code:{email}:{code}")


async def check_request_limit(
    db: AsyncSession, condition: ColumnElement[bool], limit: int, window: timedelta
) -> None:
    now = get_now()
    oldest_counted_at = await db.scalar(
        select(SignInCode.created_at)
        .where(condition, SignInCode.created_at > now - window)
        .order_by(SignInCode.created_at.desc())
        .offset(limit - 1)
        .limit(1)
    )
    if oldest_counted_at is not None:
        raise RateLimitedError(
            "too_many_codes",
            f"The limit of {limit} code requests in {window} is reached.",
            {"retryAfterS": ceil((oldest_counted_at + window - now).total_seconds())},
        )


async def issue_code(db: AsyncSession, settings: Settings, email: str, client_address: str) -> str:
    """Store the hash of a new code for `email`, and return the code. Does not commit."""
    auth_id = compute_keyed_hash(settings, email)
    address_hash = compute_keyed_hash(settings, f"address:{client_address}")
    await acquire_advisory_lock(db, address_hash)
    await acquire_advisory_lock(db, auth_id)

    has_email = SignInCode.auth_id == auth_id
    has_address = SignInCode.client_address_hash == address_hash
    for condition, limit, window in (
        (has_email, settings.code_requests_per_email_per_day, LONG_LIMIT_WINDOW),
        (has_email, settings.code_requests_per_email_per_10_minutes, SHORT_LIMIT_WINDOW),
        (has_address, settings.code_requests_per_address_per_10_minutes, SHORT_LIMIT_WINDOW),
    ):
        await check_request_limit(db, condition, limit, window)

    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    db.add(
        SignInCode(
            auth_id=auth_id,
            client_address_hash=address_hash,
            code_hash=hash_code(settings, email, code),
            expires_at=get_now() + CODE_LIFETIME,
        )
    )
    return code


async def consume_code(db: AsyncSession, settings: Settings, email: str, code: str) -> None:
    """Mark `code` as used, without a commit. A failed attempt is committed, then raised."""
    stored_code = await db.scalar(
        select(SignInCode)
        .where(SignInCode.auth_id == compute_keyed_hash(settings, email))
        .order_by(SignInCode.created_at.desc())
        .limit(1)
        .with_for_update()
    )
    now = get_now()
    if stored_code is None or stored_code.used_at is not None or stored_code.expires_at <= now:
        raise UnauthenticatedError("code_expired", "The email has no unused, unexpired code.")

    if stored_code.failed_attempt_count < MAX_ATTEMPT_COUNT:
        if hmac.compare_digest(stored_code.code_hash, hash_code(settings, email, code)):
            stored_code.used_at = now
            return
        stored_code.failed_attempt_count += 1
        await db.commit()

    remaining_count = MAX_ATTEMPT_COUNT - stored_code.failed_attempt_count
    if remaining_count == 0:
        raise UnauthenticatedError("code_locked", f"The code failed {MAX_ATTEMPT_COUNT} attempts.")
    raise UnauthenticatedError(
        "code_incorrect", "The code does not match.", {"remainingAttemptCount": remaining_count}
    )
