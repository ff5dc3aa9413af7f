from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint, false, select, union_all
from sqlalchemy.orm import Mapped, mapped_column

from tackboard.models.auth import Account
from tackboard.models.base import Base
from tackboard.models.profiles import Profile


class Delegate(Base):
    """An account that acts as another account's profile; a revoked one stays, to get 410."""

    __tablename__ = "delegates"
    __table_args__ = (UniqueConstraint("profile_id", "account_id"),)

    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    granted_at: Mapped[datetime]
    is_revoked: Mapped[bool]


class Invitation(Base):
    """A single-use code that makes an account a delegate."""

    __tablename__ = "invitations"

    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    code_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    # Kept so that this account can retry after a lost response.
    accepted_by_account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE")
    )


# Filtered outside the union, because PostgreSQL uses no index to join a branch that has a WHERE.
ALL_GRANTS = union_all(
    select(Delegate.profile_id, Delegate.account_id, Delegate.is_revoked),
    select(Profile.id, Profile.account_id, false()),
).subquery()
# Each pair of a profile and an account that may act as it: its holder, or a delegate.
PROFILE_ACCESS = select(ALL_GRANTS).where(~ALL_GRANTS.c.is_revoked).subquery("profile_access")
# The pairs whose account has a `notification_address`.
EMAIL_READERS_QUERY = (
    select(PROFILE_ACCESS.c.profile_id, PROFILE_ACCESS.c.account_id)
    .join_from(PROFILE_ACCESS, Account, Account.id == PROFILE_ACCESS.c.account_id)
    .where(Account.email.is_not(None), Account.email_notifications_enabled)
)
