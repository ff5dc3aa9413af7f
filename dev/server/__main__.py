"""Runs the development API with its mail sink, worker and scheduler."""

import os
import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import click
import psycopg
import redis
import uvicorn

from dev.server.databases import (
    DATABASE_URL,
    REDIS_URL,
    build_database_url,
    create_database_if_missing,
    create_temporary_database,
)
from dev.server.environment import DEFAULT_DATA_DIRECTORY, set_default_environment
from dev.server.mail_sink import run_mail_sink
from tackboard.core.database import create_database_engine
from tackboard.core.settings import Settings
from tackboard.migrations.runner import upgrade_database

APP_FACTORIES = {
    "persistent": "dev.server.api:create_postgres_app",
    "temporary": "dev.server.api:create_postgres_app",
    "in-memory": "dev.server.in_memory:create_in_memory_app",
}


@click.command()
@click.option("--storage", type=click.Choice(list(APP_FACTORIES)), default="persistent")
@click.option("--host", default="0.0.0.0", help="The default lets a phone on the network connect.")
@click.option("--port", default=8000)
def main(storage: str, host: str, port: int) -> None:
    # Unwind the exit stack, so that no child process or temporary database leaks.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with ExitStack() as stack:
        is_persistent = storage == "persistent"
        data_directory = (
            DEFAULT_DATA_DIRECTORY
            if is_persistent
            else Path(stack.enter_context(TemporaryDirectory()))
        )
        set_default_environment(data_directory)
        stack.enter_context(run_mail_sink(Settings()))
        if storage != "in-memory":
            check_services()
            if is_persistent:
                create_database_if_missing(DATABASE_URL)
            else:
                os.environ["DATABASE_URL"] = stack.enter_context(create_temporary_database())
            upgrade_database(create_database_engine(os.environ["DATABASE_URL"]))
            stack.enter_context(
                run_celery("worker", "--pool=solo", "--without-mingle", "--without-gossip")
            )
            stack.enter_context(run_celery("beat", f"--schedule={data_directory / 'schedule'}"))
        click.echo(f"Starting the API on port {port} with {storage} storage.")
        uvicorn.run(
            APP_FACTORIES[storage],
            factory=True,
            host=host,
            port=port,
            log_level="warning",
            reload=is_persistent,
            reload_dirs=["server/tackboard", "dev/server"] if is_persistent else None,
        )


def check_services() -> None:
    try:
        psycopg.connect(build_database_url("postgres")).close()
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Cannot reach PostgreSQL; start it or set DATABASE_URL ({reason}).")
    try:
        redis.Redis.from_url(REDIS_URL).ping()
    except redis.RedisError as error:
        sys.exit(f"Cannot reach Redis; start it or set REDIS_URL ({error}).")


@contextmanager
def run_celery(*arguments: str) -> Iterator[None]:
    command = [sys.executable, "-m", "celery", "--quiet", "--app=dev.server.worker", *arguments]
    with subprocess.Popen(command) as process:
        try:
            yield
        finally:
            process.terminate()


if __name__ == "__main__":
    main()
