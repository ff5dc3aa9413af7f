import pytest
from pydantic import ValidationError

from tackboard.core.settings import ProductionSettings

RANDOM_SECRET = "7c1f0b9e52a84d36b0e7f4a1c9d2568e"
ENVIRONMENT = {
    "DATABASE_URL": "postgresql://localhost/tackboard",
    "REDIS_URL": "redis://localhost",
    "JWT_SECRET": RANDOM_SECRET,
    "SMTP_HOST": "localhost",
    "SMTP_SECURITY": "",
    "MAIL_FROM": "no-reply@example.com",
    "UPLOAD_DIRECTORY": "uploads",
}


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_random_secret_is_accepted():
    assert ProductionSettings().jwt_secret.get_secret_value() == RANDOM_SECRET


def test_smtp_security_defaults_to_starttls():
    assert ProductionSettings().smtp_security == "starttls"


@pytest.mark.parametrize(
    "secret",
    [
        "",
        RANDOM_SECRET[:31],
        "x" * 64,
        "secret" * 6,
        "CHANGE_ME_to_a_long_random_string_of_text",
        "your-256-bit-secret-goes-here-0123456789",
        "insecure-development-secret-0123456789",
    ],
)
def test_missing_short_or_placeholder_secret_is_refused(monkeypatch, secret):
    monkeypatch.setenv("JWT_SECRET", secret)

    with pytest.raises(ValidationError, match="jwt_secret"):
        ProductionSettings()


def test_error_does_not_show_the_secret(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", RANDOM_SECRET[:16])

    with pytest.raises(ValidationError) as error:
        ProductionSettings()

    assert RANDOM_SECRET[:16] not in str(error.value)
