"""The `tackboard` command."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from uuid import UUID

import click

from tackboard.app import build_api
from tackboard.core.database import create_database_engine
from tackboard.core.errors import ApiError
from tackboard.core.schemas import check_date_bounds
from tackboard.core.settings import DatabaseSettings, Settings
from tackboard.migrations.runner import upgrade_database
from tackboard.models import Barn, Profile
from tackboard.production import build_collaborators
from tackboard.subscriptions import service as subscriptions
from tackboard.sync.reset import advance_all_revisions
from tackboard.transactions.transaction import open_transaction
from tackboard.transactions.writes import BarnWrite

INSTANT_HELP = "An ISO 8601 date or time, such as 2027-03-01T00:00:00Z; UTC by default."

profile_id_option = click.option(
    "--profile-id",
    type=click.UUID,
    required=True,
    help="A member's profile, or a barn profile to address its barn.",
)


def parse_instant(text: str) -> datetime:
    instant = datetime.fromisoformat(text)
    check_date_bounds(instant.date())
    return instant.astimezone(UTC) if instant.tzinfo else instant.replace(tzinfo=UTC)


@contextmanager
def edit_subscriber(profile_id: UUID) -> Iterator[tuple[BarnWrite, Barn | Profile]]:
    """Yield the barn or member that `profile_id` addresses, and print its state once committed."""
    try:
        with open_transaction(build_collaborators(Settings())) as transaction:
            write, subscriber = subscriptions.lock_subscriber(transaction, profile_id)
            yield write, subscriber
            summary = (
                f"{type(subscriber).__name__} {subscriber.id} is {subscriber.state}; "
                f"access ends: {subscriber.access_ends_at or 'never'}"
            )
    except ApiError as error:
        raise click.ClickException(str(error)) from error
    click.echo(summary)


@click.group()
def main() -> None:
    """Operate a Tackboard server."""


@main.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    upgrade_database(create_database_engine(DatabaseSettings().database_url))


@main.command("print-openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI document."""
    click.echo(json.dumps(build_api().openapi(), indent=2))


@main.command("set-subscription")
@profile_id_option
@click.option("--expires-at", type=parse_instant, metavar="TIME", required=True, help=INSTANT_HELP)
def set_subscription(profile_id: UUID, expires_at: datetime) -> None:
    """Grant, extend or end a subscription."""
    with edit_subscriber(profile_id) as (write, subscriber):
        subscriptions.set_subscription_end(write, subscriber, expires_at)


@main.command("set-trial-end")
@profile_id_option
@click.option("--ends-at", type=parse_instant, metavar="TIME", required=True, help=INSTANT_HELP)
def set_trial_end(profile_id: UUID, ends_at: datetime) -> None:
    """Extend or end a trial."""
    with edit_subscriber(profile_id) as (write, subscriber):
        subscriptions.set_trial_end(write, subscriber, ends_at)


@main.command("reset-sync")
def reset_sync() -> None:
    """Make every phone take a snapshot; run it after restoring a backup."""
    barn_count = advance_all_revisions(build_collaborators(Settings()))
    click.echo(f"Advanced the revision of {barn_count} barn(s).")
