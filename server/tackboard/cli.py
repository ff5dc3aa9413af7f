"""The `tackboard` command."""

import json
from contextlib import AbstractContextManager
from datetime import UTC, datetime
from typing import TypeVar
from uuid import UUID

import click
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from tackboard.administration import (
    describe_account,
    describe_subscriber,
    find_profiles,
    format_profile_row,
    lock_named_account,
    require_barn,
)
from tackboard.app import build_api
from tackboard.core.database import create_database_engine
from tackboard.core.errors import ApiError
from tackboard.core.schemas import check_date_bounds
from tackboard.core.settings import DatabaseSettings, EnvironmentSettings, Settings
from tackboard.memberships import account_deletion
from tackboard.migrations.runner import upgrade_database
from tackboard.models import Barn, Profile
from tackboard.production import build_collaborators
from tackboard.subscriptions import service as subscriptions
from tackboard.sync.reset import advance_all_revisions
from tackboard.transactions.transaction import Transaction, open_transaction

INSTANT_FORMAT = "an ISO 8601 date or time, such as 2027-03-01 or 2027-03-01T17:00-05:00"
INSTANT_HELP = f"As {INSTANT_FORMAT}; UTC by default."

SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)

profile_ids_option = click.option(
    "--profile-id",
    "profile_ids",
    type=click.UUID,
    required=True,
    multiple=True,
    help="An id from find-profiles, or a barn's id from a reported listing. Can be repeated.",
)


class ReportingGroup(click.Group):
    """Reports a refusal or an unreachable database without a traceback."""

    def invoke(self, ctx: click.Context) -> object:
        try:
            return super().invoke(ctx)
        except ApiError as error:
            raise click.ClickException(str(error)) from error
        except OperationalError as error:
            raise click.ClickException(f"the database is unavailable: {error.orig}") from error


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise click.ClickException("; ".join(problems)) from error


def parse_instant(text: str) -> datetime:
    try:
        instant = datetime.fromisoformat(text)
    except ValueError as error:
        raise ValueError(f"expected {INSTANT_FORMAT}, got {text!r}") from error
    check_date_bounds(instant.date())
    return instant.astimezone(UTC) if instant.tzinfo else instant.replace(tzinfo=UTC)


def open_command_transaction() -> AbstractContextManager[Transaction]:
    return open_transaction(build_collaborators(load_settings(Settings)))


@click.group(cls=ReportingGroup)
def main() -> None:
    """Operate a Tackboard server."""


@main.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    upgrade_database(create_database_engine(load_settings(DatabaseSettings).database_url))


@main.command("print-openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI document."""
    click.echo(json.dumps(build_api().openapi(), indent=2))


@main.command("find-profiles")
@click.argument("query", nargs=-1, required=True)
def print_profiles(query: tuple[str, ...]) -> None:
    """List the profiles whose name, barn, email or id has every word of QUERY, in tab columns."""
    query_text = " ".join(query)
    with open_command_transaction() as transaction:
        lines = [format_profile_row(*row) for row in find_profiles(transaction.session, query_text)]
    if not lines:
        raise click.ClickException(f"no profile matches {query_text!r}")
    click.echo("profile id\tname\trole\tbarn\temail\tstate\taccess ends")
    click.echo("\n".join(lines))


@main.command("set-subscription")
@profile_ids_option
@click.option("--expires-at", type=parse_instant, metavar="TIME", required=True, help=INSTANT_HELP)
@click.option("--include-members", is_flag=True, help="Also extend those of the barn's members.")
def set_subscription(
    profile_ids: tuple[UUID, ...], expires_at: datetime, include_members: bool
) -> None:
    """Grant, extend or end subscriptions."""
    subscribers: list[Barn | Profile] = []
    with open_command_transaction() as transaction:
        for profile_id in profile_ids:
            write, subscriber = subscriptions.lock_subscriber(transaction, profile_id)
            subscriptions.set_subscription_end(write, subscriber, expires_at)
            subscribers.append(subscriber)
            if include_members:
                require_barn(subscriber)
                subscribers += subscriptions.extend_member_subscriptions(write, expires_at)
        lines = [describe_subscriber(subscriber) for subscriber in subscribers]
    click.echo("\n".join(lines))


@main.command("set-trial-end")
@profile_ids_option
@click.option("--ends-at", type=parse_instant, metavar="TIME", required=True, help=INSTANT_HELP)
def set_trial_end(profile_ids: tuple[UUID, ...], ends_at: datetime) -> None:
    """Extend or end trials."""
    lines = []
    with open_command_transaction() as transaction:
        for profile_id in profile_ids:
            write, subscriber = subscriptions.lock_subscriber(transaction, profile_id)
            subscriptions.set_trial_end(write, subscriber, ends_at)
            lines.append(describe_subscriber(subscriber))
    click.echo("\n".join(lines))


@main.command("unlist-barn")
@profile_ids_option
@click.option("--undo", is_flag=True, help="Let the barn be listed again.")
def unlist_barn(profile_ids: tuple[UUID, ...], undo: bool) -> None:
    """Keep barns out of the public list; their members and join codes keep working."""
    lines = []
    with open_command_transaction() as transaction:
        for profile_id in profile_ids:
            write, subscriber = subscriptions.lock_subscriber(transaction, profile_id)
            require_barn(subscriber)
            write.barn.is_unlisted = not undo
            listing_state = "listed" if write.barn.listed else "not listed"
            lines.append(f"{describe_subscriber(subscriber)}; {listing_state}")
    click.echo("\n".join(lines))


@main.command("delete-account")
@click.option("--email", "emails", multiple=True, help="The account's email.")
@click.option(
    "--profile-id",
    "profile_ids",
    type=click.UUID,
    multiple=True,
    help="A profile that the account holds.",
)
@click.option("--yes", "is_confirmed", is_flag=True, help="Do not ask for confirmation.")
def delete_account(
    emails: tuple[str, ...], profile_ids: tuple[UUID, ...], is_confirmed: bool
) -> None:
    """Delete one account and the barns that it owns, as its holder can in the app."""
    # Collected as lists, because click would silently keep the last of a repeated option.
    if len(emails + profile_ids) != 1:
        raise click.UsageError("pass exactly one --email or --profile-id")
    [identifier] = emails + profile_ids
    with open_command_transaction() as transaction:
        description = describe_account(
            transaction.session, lock_named_account(transaction.session, identifier)
        )
    # No lock is held while the operator decides.
    if not is_confirmed:
        click.confirm(f"Permanently delete {description}?", abort=True)
    with open_command_transaction() as transaction:
        account_deletion.delete_account(
            transaction, lock_named_account(transaction.session, identifier)
        )
    click.echo(f"Deleted {description}.")


@main.command("reset-sync")
def reset_sync() -> None:
    """Make every phone take a snapshot; run it after restoring a backup."""
    barn_count = advance_all_revisions(build_collaborators(load_settings(Settings)))
    click.echo(f"Advanced the revision of {barn_count} barn(s).")
