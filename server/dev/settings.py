import logging
import os
import sys
from base64 import b64encode
from pathlib import Path

from loadstamp.settings import Settings

DEV_SECRET_KEY = "loadstamp-dev-secret-key-for-local-use-only"
DEV_SIGNING_KEY = b64encode(b"loadstamp-dev-signing-key-000000").decode()


def get_dev_port() -> int:
    return int(os.environ.get("PORT", "8000"))


def configure_dev_logging() -> None:
    logging.basicConfig(level=logging.WARNING, format="%(message)s", stream=sys.stdout)
    logging.getLogger("dev").setLevel(logging.INFO)


def create_dev_settings(database_url: str, public_url: str, data_directory: Path) -> Settings:
    """Create settings with fixed keys, which must never protect real data."""
    return Settings(
        database_url=database_url,
        public_url=public_url,
        photo_directory=data_directory / "photos",
        invoice_directory=data_directory / "invoices",
        secret_key=DEV_SECRET_KEY,
        signing_keys={"dev": DEV_SIGNING_KEY},
        signing_key_id="dev",
    )
