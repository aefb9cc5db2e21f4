import os
from base64 import b64decode
from ipaddress import ip_address
from typing import Self
from urllib.parse import parse_qsl, urlencode, urlsplit

from psycopg.conninfo import conninfo_to_dict
from pydantic import Field, FilePath, IPvAnyNetwork, SecretStr, field_validator, model_validator
from pydantic_settings import SettingsConfigDict

from loadstamp.settings import Settings

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_SECRET_BYTES = 12
SIGNING_KEY_BYTES = 32
PLACEHOLDER_MARKERS = (b"change", b"example", b"placeholder", b"secret", b"password", b"loadstamp")


def is_placeholder(secret: bytes) -> bool:
    has_marker = any(marker in secret.lower() for marker in PLACEHOLDER_MARKERS)
    return has_marker or len(set(secret)) < MIN_DISTINCT_SECRET_BYTES


def is_local_host(host: str) -> bool:
    """Return whether `host` is a loopback address or a Unix socket."""
    if host in ("", "localhost") or host.startswith("/"):
        return True
    try:
        return ip_address(host).is_loopback
    except ValueError:
        return False


class ProductionSettings(Settings):
    """The settings of the API processes and the worker. An unsafe value stops the start."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    redis_url: str

    host: str = "127.0.0.1"
    port: int = 8000
    # TLS ends either at a proxy in one of these networks, or in this process.
    trusted_proxies: list[IPvAnyNetwork] = Field(default_factory=list)
    tls_certificate_file: FilePath | None = None
    tls_key_file: FilePath | None = None

    # Each process counts on its own.
    requests_per_session_per_minute: int = Field(default=600, gt=0)
    requests_per_address_per_minute: int = Field(default=12_000, gt=0)

    @field_validator("secret_key")
    @classmethod
    def check_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        secret = secret_key.get_secret_value().encode()
        if len(secret) < MIN_SECRET_LENGTH or is_placeholder(secret):
            raise ValueError("SECRET_KEY must be random; create it with `openssl rand -hex 32`.")
        return secret_key

    @field_validator("signing_keys")
    @classmethod
    def check_signing_keys(cls, signing_keys: dict[str, SecretStr]) -> dict[str, SecretStr]:
        for key_id, encoded_key in signing_keys.items():
            key = b64decode(encoded_key.get_secret_value())
            if len(key) != SIGNING_KEY_BYTES or is_placeholder(key):
                raise ValueError(
                    f"SIGNING_KEYS[{key_id!r}] must be {SIGNING_KEY_BYTES} random bytes; "
                    f"create it with `openssl rand -base64 {SIGNING_KEY_BYTES}`."
                )
        return signing_keys

    @field_validator("public_url")
    @classmethod
    def check_public_url(cls, public_url: str) -> str:
        if not public_url.startswith("https://"):
            raise ValueError(f"PUBLIC_URL must start with https://, got {public_url!r}.")
        return public_url.rstrip("/")

    @field_validator("database_url")
    @classmethod
    def require_database_tls(cls, database_url: str) -> str:
        if not database_url.startswith("postgresql://"):
            raise ValueError("DATABASE_URL must start with postgresql://.")
        options = conninfo_to_dict(database_url)
        hosts = str(options.get("hostaddr") or options.get("host") or os.environ.get("PGHOST", ""))
        is_local = all(map(is_local_host, hosts.split(",")))
        if not is_local and options.get("sslmode") != "verify-full":
            raise ValueError(f"DATABASE_URL needs sslmode=verify-full for the host {hosts!r}.")
        return database_url

    @field_validator("redis_url")
    @classmethod
    def require_redis_tls(cls, redis_url: str) -> str:
        url = urlsplit(redis_url)
        if url.scheme == "rediss":
            # By default, redis-py accepts a certificate that was issued to another host.
            verification = {"ssl_cert_reqs": "required", "ssl_check_hostname": "true"}
            return url._replace(query=urlencode(dict(parse_qsl(url.query)) | verification)).geturl()
        if url.scheme != "redis" or not is_local_host(url.hostname or ""):
            raise ValueError("REDIS_URL must start with rediss://, or with redis:// on loopback.")
        return redis_url

    @field_validator("trusted_proxies")
    @classmethod
    def check_trusted_proxies(cls, networks: list[IPvAnyNetwork]) -> list[IPvAnyNetwork]:
        if any(network.prefixlen == 0 for network in networks):
            raise ValueError("TRUSTED_PROXIES must not include every address.")
        return networks

    @model_validator(mode="after")
    def check_signing_key_id(self) -> Self:
        if self.signing_key_id not in self.signing_keys:
            raise ValueError(f"SIGNING_KEY_ID {self.signing_key_id!r} is not in SIGNING_KEYS.")
        return self

    @model_validator(mode="after")
    def require_tls_termination(self) -> Self:
        if not self.trusted_proxies and not (self.tls_certificate_file and self.tls_key_file):
            raise ValueError("Set TRUSTED_PROXIES, or TLS_CERTIFICATE_FILE and TLS_KEY_FILE.")
        return self
