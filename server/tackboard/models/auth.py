from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tackboard.models.base import Base

SIGN_IN_CODE_LIFETIME = timedelta(minutes=10)


class Account(Base):
    """A sign-in identity; a deleted one stays, without its email, so that its phones get 410."""

    __tablename__ = "accounts"

    email: Mapped[str | None] = mapped_column(unique=True)
    email_notifications_enabled: Mapped[bool] = mapped_column(default=True)
    # False for an account that two trainers share, whose lessons must not block each other.
    busy_time_mirroring_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]
    is_deleted: Mapped[bool] = mapped_column(default=False)
    # The date format and clock of the account's emails; None until a phone reports them.
    language_tag: Mapped[str | None]
    uses_24_hour_clock: Mapped[bool | None]

    @property
    def notification_address(self) -> str | None:
        return self.email if self.email_notifications_enabled else None


class AuthSession(Base):
    """What a token names; deleting the row revokes the token."""

    __tablename__ = "auth_sessions"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), index=True)
    created_at: Mapped[datetime]


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
