from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    """Settings that every entry point supplies, read from environment variables."""

    database_url: str
    database_pool_size: int = 10
    # Without Redis, events reach only the sockets of the publishing process.
    redis_url: str | None = None
    # The address at which phones and QR code scanners reach this server.
    public_url: str
    photo_directory: Path
    invoice_directory: Path

    # Signs session tokens and keys the hashes of emails and sign-in codes.
    secret_key: SecretStr
    # Base64 Ed25519 private keys by key id. `signing_key_id` signs; every key verifies.
    signing_keys: dict[str, SecretStr]
    signing_key_id: str

    code_requests_per_email_per_10_minutes: int = 5
    code_requests_per_email_per_day: int = 20
    code_requests_per_address_per_10_minutes: int = 60
