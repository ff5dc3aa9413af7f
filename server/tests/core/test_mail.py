from dataclasses import replace
from traceback import format_exception

import pytest
from pydantic import SecretStr

from tackboard.core.mail import Email, MailError, MailRejectedError, send_email

SAMPLE_EMAIL = Email(recipient="emma@example.com", subject="Lesson booked", body="Zoë, 10:00 🐴")


def test_email_arrives_with_its_sender_recipient_and_text(smtp_server):
    send_email(smtp_server.settings, SAMPLE_EMAIL)

    [message] = smtp_server.messages
    assert message["From"] == "Tackboard <no-reply@example.com>"
    assert message["To"] == SAMPLE_EMAIL.recipient
    assert (message.get_content_type(), message.get_content()) == ("text/plain", SAMPLE_EMAIL.body)


@pytest.mark.parametrize(
    "subject",
    ["Écurie d’Été 🐴", "=?utf-8?q?Hi=0D=0ABcc:_leo@example.com?=", " ".join(["Maple"] * 200)],
    ids=["non-ASCII", "encoded word", "long"],
)
def test_subject_arrives_as_typed(smtp_server, subject):
    send_email(smtp_server.settings, replace(SAMPLE_EMAIL, subject=subject))

    assert smtp_server.messages[0]["Subject"] == subject


@pytest.mark.parametrize("line_break", ["\r\n", "\n", "\r", "\u2028", "\x85"])
def test_line_break_in_a_subject_adds_no_header(smtp_server, line_break):
    subject = f"Hi{line_break}Reply-To: leo@example.com"

    send_email(smtp_server.settings, replace(SAMPLE_EMAIL, subject=subject))

    [message] = smtp_server.messages
    assert (message["Subject"], message["Reply-To"]) == ("Hi Reply-To: leo@example.com", None)


def test_configured_credentials_are_used_to_log_in(smtp_server):
    smtp_server.settings.smtp_username = "tackboard"
    smtp_server.settings.smtp_password = SecretStr("password")

    send_email(smtp_server.settings, SAMPLE_EMAIL)

    assert smtp_server.logins == [("tackboard", "password")]


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_encrypted_modes_never_fall_back_to_plain_text(smtp_server, security):
    smtp_server.settings.smtp_security = security

    with pytest.raises(MailError):
        send_email(smtp_server.settings, SAMPLE_EMAIL)

    assert smtp_server.messages == []


@pytest.mark.parametrize("refusal_codes", ["recipient_refusal_codes", "data_refusal_codes"])
def test_traceback_of_a_refusal_has_no_email_address(smtp_server, refusal_codes):
    getattr(smtp_server, refusal_codes).append(550)

    with pytest.raises(MailRejectedError, match="550") as error:
        send_email(smtp_server.settings, SAMPLE_EMAIL)

    assert SAMPLE_EMAIL.recipient not in "".join(format_exception(error.value))
