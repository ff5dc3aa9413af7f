"""The development values of the settings; an environment variable overrides each."""

import os
from pathlib import Path

from dev.server.databases import DATABASE_URL, REDIS_URL

DEFAULT_DATA_DIRECTORY = Path(__file__).parents[1] / ".data"


def set_default_environment(data_directory: Path) -> None:
    defaults = {
        "DATABASE_URL": DATABASE_URL,
        "REDIS_URL": REDIS_URL,
        # The production entry refuses this value.
        "JWT_SECRET": "insecure-secret-for-development-only",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": "8025",
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "Tackboard <hello@example.com>",
        "UPLOAD_DIRECTORY": str(data_directory / "uploads"),
        "MAIL_DIRECTORY": str(data_directory / "mail"),
    }
    data_directory.mkdir(exist_ok=True)
    for name, value in defaults.items():
        os.environ.setdefault(name, value)
