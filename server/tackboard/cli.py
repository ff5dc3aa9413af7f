"""The `tackboard` command."""

import json

import click

from tackboard.app import build_api
from tackboard.database import create_database_engine
from tackboard.migrations.runner import upgrade_database
from tackboard.settings import DatabaseSettings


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
