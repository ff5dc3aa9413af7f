"""Finding and describing what the operator's commands act on, across barns."""

from uuid import UUID

from sqlalchemy import ARRAY, Row, Uuid, any_, literal, select
from sqlalchemy.orm import Session

from tackboard.barns.search import fold_text
from tackboard.core.errors import ApiError
from tackboard.models import Account, Barn, Profile
from tackboard.permissions import can_manage_barn
from tackboard.subscriptions.states import get_subscriber

PROFILES_QUERY = (
    select(Profile, Barn, Account.email)
    .join_from(Profile, Barn)
    .outerjoin(Account, Account.id == Profile.account_id)
)


def find_profiles(session: Session, query: str) -> list[Row[Profile, Barn, str | None]]:
    """Match each word of `query` to the name or id of the profile or its barn, or to the email."""
    words = fold_text(query).split()
    # Compared here, because PostgreSQL removes accents only with an extension.
    texts_query = PROFILES_QUERY.with_only_columns(
        Profile.id, Barn.id, Profile.display_name, Barn.name, Account.email
    )
    profile_ids = []
    for profile_id, barn_id, name, barn_name, email in session.execute(texts_query):
        text = fold_text(f"{name} {barn_name} {email or ''}")
        if all(word in text or word in (str(profile_id), str(barn_id)) for word in words):
            profile_ids.append(profile_id)
    matches_query = PROFILES_QUERY.where(Profile.id == any_(literal(profile_ids, ARRAY(Uuid))))
    return list(session.execute(matches_query.order_by(Barn.name, Barn.id, Profile.display_name)))


def format_profile_row(profile: Profile, barn: Barn, email: str | None) -> str:
    subscriber = get_subscriber(barn, profile)
    values = [str(profile.id), profile.display_name, profile.role, barn.name, email or "-"]
    return "\t".join([*values, subscriber.state, format_access_end(subscriber)])


def format_access_end(subscriber: Barn | Profile) -> str:
    ends_at = subscriber.access_ends_at
    return ends_at.isoformat(" ", "seconds") if ends_at else "-"


def lock_named_account(session: Session, email_or_profile_id: str | UUID) -> Account:
    if isinstance(email_or_profile_id, str):
        condition = Account.email == email_or_profile_id.strip().lower()
    else:
        condition = Account.id.in_(select(Profile.account_id).filter_by(id=email_or_profile_id))
    query = select(Account).where(condition, ~Account.is_deleted).with_for_update(key_share=True)
    if account := session.scalar(query):
        return account
    raise ApiError("not_found", f"{email_or_profile_id} has no account")


def require_barn(subscriber: Barn | Profile) -> None:
    if not isinstance(subscriber, Barn):
        raise ApiError("invalid_state", f"profile {subscriber.id} is not a barn profile")


def describe_subscriber(subscriber: Barn | Profile) -> str:
    subject = (
        f"Barn {subscriber.name} (profile {subscriber.owner_profile_id})"
        if isinstance(subscriber, Barn)
        else f"{subscriber.display_name} (profile {subscriber.id})"
    )
    return f"{subject} is {subscriber.state}; access ends: {format_access_end(subscriber)}"


def describe_account(session: Session, account: Account) -> str:
    rows = session.execute(PROFILES_QUERY.where(Account.id == account.id).order_by(Barn.name))
    profile_phrases = [
        f"the whole barn {barn.name}"
        if can_manage_barn(profile)
        else f"the profile {profile.display_name} at {barn.name}"
        for profile, barn, _ in rows
    ]
    subject = f"the account {account.email}" if account.email else "an account without an email"
    return ", ".join([subject, *profile_phrases])
