"""Sending to SMTP servers on loopback that require encryption and a login."""

import ssl
from contextlib import contextmanager

import pytest
from pydantic import SecretStr

from tackboard.core.mail import Email, MailError, send_email
from tests.support.smtp import LOOPBACK_HOST, PASSWORD, SmtpServer

SAMPLE_EMAIL = Email(recipient="emma@example.com", subject="Lesson booked", body="At 10:00")

pytestmark = pytest.mark.parametrize("security", ["starttls", "tls"])


@contextmanager
def run_encrypted_server(security, certificate):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate.configure_cert(context)
    server = (
        SmtpServer(ssl_context=context)
        if security == "tls"
        else SmtpServer(tls_context=context, require_starttls=True)
    )
    server.settings.smtp_security = security
    server.settings.smtp_username = "tackboard"
    server.settings.smtp_password = SecretStr(PASSWORD)
    server.controller.start()
    try:
        yield server
    finally:
        server.controller.stop()


def test_email_is_sent_after_an_encrypted_login(security, trusted_authority):
    with run_encrypted_server(security, trusted_authority.issue_cert(LOOPBACK_HOST)) as server:
        send_email(server.settings, SAMPLE_EMAIL)

    assert server.logins == [("tackboard", PASSWORD)]
    assert server.recipients == [SAMPLE_EMAIL.recipient]


def test_wrong_password_is_an_outage_and_not_a_rejected_email(security, trusted_authority):
    with run_encrypted_server(security, trusted_authority.issue_cert(LOOPBACK_HOST)) as server:
        server.settings.smtp_password = SecretStr("wrong")

        with pytest.raises(MailError, match="535") as error:
            send_email(server.settings, SAMPLE_EMAIL)

    assert (error.type, server.messages) == (MailError, [])


def test_server_with_an_invalid_certificate_gets_no_password(security, invalid_certificate):
    with (
        run_encrypted_server(security, invalid_certificate) as server,
        pytest.raises(MailError, match="CERTIFICATE_VERIFY_FAILED"),
    ):
        send_email(server.settings, SAMPLE_EMAIL)

    assert server.logins == []
