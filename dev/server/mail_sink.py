"""An SMTP server that prints each message and keeps it for `GET /dev/emails`."""

import mailbox
import os
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import Message
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox

from tackboard.core.mail import Email
from tackboard.core.settings import MailSettings


class PrintingMailbox(Mailbox):
    def handle_message(self, message: Message) -> None:
        super().handle_message(message)
        email = parse_email(message)
        print(f"\nEmail to {email.recipient}: {email.subject}\n{email.body}", flush=True)


@contextmanager
def run_mail_sink(settings: MailSettings) -> Iterator[None]:
    handler = PrintingMailbox(Path(os.environ["MAIL_DIRECTORY"]))
    controller = Controller(handler, hostname="127.0.0.1", port=settings.smtp_port)
    controller.start()
    try:
        yield
    finally:
        controller.stop()


def list_received_emails(recipient: str) -> list[Email]:
    """Return the emails sent to `recipient`, newest first."""
    messages = mailbox.Maildir(os.environ["MAIL_DIRECTORY"])
    newest_first = sorted(messages, key=lambda message: message.get_date(), reverse=True)
    return [email for email in map(parse_email, newest_first) if email.recipient == recipient]


def parse_email(message: Message) -> Email:
    decoded = message_from_bytes(message.as_bytes(), policy=policy.default)
    return Email(
        recipient=str(decoded["To"]), subject=str(decoded["Subject"]), body=decoded.get_content()
    )
