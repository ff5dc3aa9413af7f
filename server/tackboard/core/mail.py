"""Sending plain-text email through SMTP."""

import asyncio
from dataclasses import dataclass
from email.header import Header
from email.mime.text import MIMEText
from email.utils import format_datetime, formataddr, make_msgid, parseaddr

import aiosmtplib

from tackboard.core.clock import get_current_instant
from tackboard.core.settings import MailSettings

SMTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True, kw_only=True)
class Email:
    recipient: str
    subject: str
    body: str


class MailError(Exception):
    """A failure to send, without the text of the server's reply, which can quote the recipient."""


class MailDeferredError(MailError):
    """The server refused this email for now (4xx), and may accept others."""


class MailRejectedError(MailError):
    """The server refused this email permanently (5xx), and may accept others."""


def send_email(settings: MailSettings, email: Email) -> None:
    password = settings.smtp_password
    delivery = aiosmtplib.send(
        build_message(settings.mail_from, email),
        recipients=[email.recipient],
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=password.get_secret_value() if password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=SMTP_TIMEOUT_SECONDS,
    )
    try:
        asyncio.run(delivery)
    except aiosmtplib.SMTPRecipientsRefused as error:
        raise build_refusal_error(error.recipients[0].code) from None
    except aiosmtplib.SMTPDataError as error:
        raise build_refusal_error(error.code) from None
    except aiosmtplib.SMTPResponseException as error:
        raise MailError(f"{type(error).__name__} with reply code {error.code}") from None
    except (aiosmtplib.SMTPException, OSError) as error:
        raise MailError(f"the SMTP connection failed: {error}") from error


def build_refusal_error(reply_code: int) -> MailError:
    error_class = MailRejectedError if reply_code >= 500 else MailDeferredError
    return error_class(f"the SMTP server refused the email with reply code {reply_code}")


def build_message(mail_from: str, email: Email) -> MIMEText:
    sender_name, sender_address = parseaddr(mail_from)
    subject = " ".join(email.subject.split())
    message = MIMEText(email.body, "plain", "utf-8")
    message["From"] = formataddr((sender_name, sender_address))
    message["To"] = email.recipient
    # `Header` encodes all of its text; `EmailMessage` would decode a "=?...?=" that a user typed.
    message["Subject"] = Header(subject, "utf-8", header_name="Subject").encode()
    message["Date"] = format_datetime(get_current_instant())
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    return message
