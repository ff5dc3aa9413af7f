"""Configuration read from environment variables."""

import re
from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

PLACEHOLDER_SECRET_PATTERN = re.compile(
    r"change.?(me|this)|replace|placeholder|example|insecure|development|your.*secret",
    re.IGNORECASE,
)
MIN_DISTINCT_SECRET_CHARACTERS = 8


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    """The subset of the settings that migrations need."""

    database_url: str


class MailSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_from: str


class Settings(DatabaseSettings, MailSettings):
    redis_url: str
    jwt_secret: SecretStr = Field(min_length=32)
    upload_directory: Path


class ProductionSettings(Settings):
    """The settings of the deployed API, where a guessable secret would allow forged tokens."""

    @field_validator("jwt_secret")
    @classmethod
    def reject_placeholder_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        is_repetitive = len(set(value)) < MIN_DISTINCT_SECRET_CHARACTERS
        if is_repetitive or PLACEHOLDER_SECRET_PATTERN.search(value):
            raise ValueError("JWT_SECRET is a placeholder; generate one: openssl rand -hex 32")
        return secret
