"""The background jobs that send and expire sign-in codes."""

from datetime import timedelta

from sqlalchemy import delete

from tackboard.core.clock import get_current_instant
from tackboard.core.collaborators import Collaborators
from tackboard.core.mail import Email, send_email
from tackboard.core.settings import MailSettings
from tackboard.models import SignInCode
from tackboard.models.auth import SIGN_IN_CODE_LIFETIME
from tackboard.transactions.transaction import open_transaction


def send_sign_in_email(mail_settings: MailSettings, *, email: str, code: str) -> None:
    lifetime_minutes = SIGN_IN_CODE_LIFETIME // timedelta(minutes=1)
    subject = f"{code} is your Tackboard sign-in code"
    body = (
        f"Your Tackboard sign-in code is:\n\n{code}\n\n"
        f"It works once and expires in {lifetime_minutes} minutes. Don’t share it with anyone.\n"
        "If you didn’t ask for it, you can ignore this email.\n"
    )
    send_email(mail_settings, Email(recipient=email, subject=subject, body=body))


def delete_expired_sign_in_codes(collaborators: Collaborators) -> None:
    is_expired = SignInCode.expires_at <= get_current_instant()
    with open_transaction(collaborators) as transaction:
        transaction.session.execute(delete(SignInCode).where(is_expired))
