"""The background jobs that send and expire sign-in codes."""

from datetime import timedelta

from sqlalchemy import delete

from tackboard.auth.models import SIGN_IN_CODE_LIFETIME, SignInCode
from tackboard.clock import get_current_instant
from tackboard.collaborators import Collaborators
from tackboard.mail import Email, send_email
from tackboard.settings import MailSettings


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
    with collaborators.write_sessions.begin() as session:
        session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_current_instant()))
