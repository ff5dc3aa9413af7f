"""The six-digit codes that prove ownership of an email address."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from limits import RateLimitItemPerDay, RateLimitItemPerHour
from limits.strategies import RateLimiter
from passlib.hash import pbkdf2_sha256
from sqlalchemy import select
from sqlalchemy.orm import Session

from tackboard.auth.schemas import EmailVerification
from tackboard.core.clock import get_current_instant
from tackboard.core.collaborators import Collaborators
from tackboard.core.errors import ApiError
from tackboard.core.rate_limits import check_rate_limit, count_attempt
from tackboard.models import SignInCode
from tackboard.models.auth import SIGN_IN_CODE_LIFETIME
from tackboard.transactions.transaction import Transaction, open_transaction

MAX_FAILED_ATTEMPTS = 5

HOURLY_CODES_PER_ADDRESS = RateLimitItemPerHour(200, namespace="codes-per-address")
HOURLY_CODES_PER_EMAIL = RateLimitItemPerHour(5, namespace="codes-per-email")
DAILY_CODES_PER_EMAIL = RateLimitItemPerDay(20, namespace="codes-per-email")


def count_code_request(rate_limiter: RateLimiter, *, email: str, client_address: str) -> None:
    count_attempt(rate_limiter, HOURLY_CODES_PER_ADDRESS, client_address)
    # Checked first, so that a request that one limit refuses counts against neither.
    check_rate_limit(rate_limiter, DAILY_CODES_PER_EMAIL, email)
    count_attempt(rate_limiter, HOURLY_CODES_PER_EMAIL, email)
    count_attempt(rate_limiter, DAILY_CODES_PER_EMAIL, email)


def create_sign_in_code(session: Session, email: str) -> str:
    """Store a new code's hash; earlier codes stay valid, because mail can arrive out of order."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    expires_at = get_current_instant() + SIGN_IN_CODE_LIFETIME
    session.add(SignInCode(email=email, code_hash=pbkdf2_sha256.hash(code), expires_at=expires_at))
    return code


@contextmanager
def open_verified_transaction(
    collaborators: Collaborators, verification: EmailVerification
) -> Iterator[Transaction]:
    """Open a transaction that redeems the code, so that a rollback leaves the code usable."""
    with open_transaction(collaborators) as transaction:
        if redeem_sign_in_code(transaction.session, verification):
            yield transaction
            return
    # Raised after the commit, because a rollback would undo the count of failed attempts.
    raise ApiError("invalid_sign_in_code", "code is wrong, expired or already used")


def redeem_sign_in_code(session: Session, verification: EmailVerification) -> bool:
    """Delete the email's valid codes if one matches; otherwise count a failure against each."""
    # Locked, so that concurrent guesses are counted one after another.
    valid_codes = session.scalars(
        select(SignInCode)
        .where(
            SignInCode.email == verification.email,
            SignInCode.expires_at > get_current_instant(),
            SignInCode.failed_attempt_count < MAX_FAILED_ATTEMPTS,
        )
        .order_by(SignInCode.id)
        .with_for_update()
    ).all()
    is_match = any(pbkdf2_sha256.verify(verification.code, row.code_hash) for row in valid_codes)
    for row in valid_codes:
        if is_match:
            session.delete(row)
        else:
            row.failed_attempt_count += 1
    return is_match
