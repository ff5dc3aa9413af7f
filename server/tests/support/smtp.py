"""A real SMTP server on loopback, and the settings that address it."""

import asyncio
import socket
from email import message_from_bytes, policy
from threading import Event

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from tackboard.core.settings import MailSettings

LOOPBACK_HOST = "127.0.0.1"
PASSWORD = "password"
WAIT_TIMEOUT_SECONDS = 30


def find_free_port():
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return listener.getsockname()[1]


class SmtpServer:
    """Records what it receives; a test queues refusals in the two lists of reply codes."""

    def __init__(self, **controller_options):
        self.messages = []
        self.recipients = []
        self.logins = []
        self.recipient_refusal_codes = []
        self.data_refusal_codes = []
        self.message_received = Event()
        # Clearing this holds back the reply to a message, so that its sender stays blocked.
        self.reply_allowed = Event()
        self.reply_allowed.set()
        self.settings = MailSettings(
            smtp_host=LOOPBACK_HOST,
            smtp_port=find_free_port(),
            smtp_username=None,
            smtp_password=None,
            smtp_security="none",
            mail_from="Tackboard <no-reply@example.com>",
        )
        self.controller = Controller(
            self,
            hostname=LOOPBACK_HOST,
            port=self.settings.smtp_port,
            authenticator=self.record_login,
            auth_require_tls=False,
            **controller_options,
        )

    def record_login(self, _server, _session, _envelope, _mechanism, credentials):
        self.logins.append((credentials.login.decode(), credentials.password.decode()))
        return AuthResult(success=credentials.password.decode() == PASSWORD, handled=False)

    async def handle_RCPT(self, _server, _session, envelope, address, _options):
        if self.recipient_refusal_codes:
            return f"{self.recipient_refusal_codes.pop(0)} <{address}>: recipient refused"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):
        if self.data_refusal_codes:
            return f"{self.data_refusal_codes.pop(0)} message to {envelope.rcpt_tos} refused"
        self.recipients += envelope.rcpt_tos
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        self.message_received.set()
        await asyncio.to_thread(self.reply_allowed.wait, WAIT_TIMEOUT_SECONDS)
        return "250 OK"

    def wait_for_message(self):
        assert self.message_received.wait(WAIT_TIMEOUT_SECONDS), "no message was received"
        return self.messages[0]
