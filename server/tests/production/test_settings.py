import secrets
from base64 import b64encode

import pytest
from pydantic import ValidationError
from redis.asyncio import ConnectionPool

from dev.settings import DEV_SECRET_KEY, DEV_SIGNING_KEY
from loadstamp.production_settings import ProductionSettings

VALID_SETTINGS = {
    "database_url": "postgresql://localhost/loadstamp",
    "redis_url": "redis://localhost",
    "public_url": "https://loadstamp.example.com",
    "photo_directory": "photos",
    "invoice_directory": "invoices",
    "secret_key": secrets.token_hex(32),
    "signing_keys": {"1": b64encode(secrets.token_bytes(32)).decode()},
    "signing_key_id": "1",
    "trusted_proxies": ["127.0.0.1"],
}


def create_settings(**overrides):
    return ProductionSettings(**VALID_SETTINGS | overrides)


@pytest.mark.parametrize("name", ["secret_key", "signing_keys", "redis_url"])
def test_missing_setting_is_refused(name, monkeypatch):
    monkeypatch.delenv(name.upper(), raising=False)
    with pytest.raises(ValidationError, match=name):
        ProductionSettings(**{key: value for key, value in VALID_SETTINGS.items() if key != name})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("secret_key", "0123456789abcdef"),
        ("secret_key", "x" * 64),
        ("secret_key", "CHANGE-ME-to-a-long-random-value-0123456789"),
        ("secret_key", DEV_SECRET_KEY),
        ("signing_keys", {"1": DEV_SIGNING_KEY}),
        ("signing_keys", {"1": b64encode(bytes(range(16))).decode()}),
        ("signing_key_id", "2"),
        ("public_url", "http://loadstamp.example.com"),
        ("database_url", "postgresql://db.example.com/loadstamp"),
        ("database_url", "postgresql://db.example.com/loadstamp?sslmode=require"),
        ("database_url", "postgresql:///loadstamp?host=db.example.com"),
        ("database_url", "postgresql://localhost,db.example.com/loadstamp"),
        ("redis_url", "redis://cache.example.com"),
        ("trusted_proxies", ["0.0.0.0/0"]),
        ("trusted_proxies", []),
    ],
)
def test_unsafe_value_is_refused_by_name(name, value):
    with pytest.raises(ValidationError, match=name.upper()):
        create_settings(**{name: value})


@pytest.mark.parametrize(
    "database_url",
    [
        "postgresql://db.example.com/loadstamp?sslmode=verify-full",
        "postgresql://[::1]/loadstamp",
        "postgresql:///loadstamp?host=/var/run/postgresql",
    ],
)
def test_local_or_verified_database_is_accepted(database_url):
    assert create_settings(database_url=database_url).database_url == database_url


def test_redis_connection_verifies_the_host_name():
    settings = create_settings(redis_url="rediss://cache.example.com?ssl_cert_reqs=none")
    options = ConnectionPool.from_url(settings.redis_url).connection_kwargs
    assert (options["ssl_cert_reqs"], options["ssl_check_hostname"]) == ("required", True)


def test_refusal_does_not_repeat_a_password():
    with pytest.raises(ValidationError) as refusal:
        create_settings(database_url="postgresql://app:hunter2@db.example.com/loadstamp")
    assert "hunter2" not in str(refusal.value)
