import socket
import sys
from functools import partial
from logging.handlers import BufferingHandler
from uuid import uuid4

import pytest
import time_machine
import trustme
from click.testing import CliRunner
from fastapi.testclient import TestClient
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter
from psycopg import sql
from pydantic import SecretStr
from sqlalchemy import delete, make_url
from sqlalchemy.orm import sessionmaker

from dev.server.databases import REDIS_URL, create_temporary_database, execute_database_command
from tackboard.app import build_api
from tackboard.cli import main
from tackboard.core.billing import RefusingSubscriptionVerifier
from tackboard.core.collaborators import Collaborators
from tackboard.core.database import create_database_engine
from tackboard.core.settings import Settings
from tackboard.migrations.runner import upgrade_database
from tackboard.models import Account, AuthSession, Barn, SignInCode
from tackboard.production import build_collaborators
from tackboard.sync import push
from tackboard.sync.redis_channel import RedisRevisionChannel
from tests.support.dates import START_INSTANT
from tests.support.factories import create_barn
from tests.support.fakes import RecordingJobQueue
from tests.support.scheduling import create_group_class, join_waitlist
from tests.support.smtp import LOOPBACK_HOST, SmtpServer


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        # No test crashes PostgreSQL itself, so commits need not wait for the disk.
        command = sql.SQL("ALTER DATABASE {} SET synchronous_commit = off")
        execute_database_command(command, make_url(url).database)
        yield url


@pytest.fixture(scope="session")
def migrated_engine(database_url):
    engine = create_database_engine(database_url)
    upgrade_database(engine)
    yield engine
    engine.dispose()


@pytest.fixture
def engine(migrated_engine):
    yield migrated_engine
    with migrated_engine.begin() as connection:
        for model in (Barn, AuthSession, Account, SignInCode):
            connection.execute(delete(model))


@pytest.fixture
def clock():
    """Freeze time at `START_INSTANT`; tests advance it with `clock.shift`."""
    with time_machine.travel(START_INSTANT, tick=False) as traveller:
        yield traveller


@pytest.fixture
def collaborators(engine, clock, tmp_path):
    return Collaborators(
        write_sessions=sessionmaker(engine),
        read_sessions=sessionmaker(engine.execution_options(isolation_level="REPEATABLE READ")),
        job_queue=RecordingJobQueue(),
        revision_channel=RedisRevisionChannel(REDIS_URL),
        rate_limiter=MovingWindowRateLimiter(RedisStorage(REDIS_URL, key_prefix=f"test:{uuid4()}")),
        subscription_verifier=RefusingSubscriptionVerifier(),
        jwt_secret=SecretStr(uuid4().hex),
        upload_directory=tmp_path,
    )


@pytest.fixture(scope="session")
def app():
    """Shared, because building the routes takes longer than most tests."""
    return build_api()


@pytest.fixture(autouse=True)
def mutation_error_records():
    """Fail a test in which a mutation raised unexpectedly, since the response is still a 200."""
    handler = BufferingHandler(capacity=sys.maxsize)
    push.logger.addHandler(handler)
    yield handler.buffer
    push.logger.removeHandler(handler)
    assert [record.exc_info for record in handler.buffer] == []


@pytest.fixture
def api(app, collaborators):
    app.state.collaborators = collaborators
    with TestClient(app) as client:
        yield client


@pytest.fixture
def barn(api):
    """A trial barn with an owner, a trainer and an assigned client."""
    return create_barn(api)


@pytest.fixture
def smtp_server():
    server = SmtpServer()
    server.controller.start()
    yield server
    server.controller.stop()


@pytest.fixture
def trusted_authority(monkeypatch):
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield authority


@pytest.fixture(params=["unknown authority", "other host"])
def invalid_certificate(request, trusted_authority):
    if request.param == "unknown authority":
        return trustme.CA().issue_cert(LOOPBACK_HOST)
    return trusted_authority.issue_cert("other.example.com")


@pytest.fixture
def settings(collaborators, database_url, smtp_server):
    """Settings that address the test's own database and SMTP server."""
    return Settings(
        database_url=database_url,
        redis_url=REDIS_URL,
        jwt_secret=collaborators.jwt_secret,
        upload_directory=collaborators.upload_directory,
        **smtp_server.settings.model_dump(),
    )


@pytest.fixture
def unused_socket():
    """A bound loopback socket: it refuses connections, and after `listen()` never answers them."""
    with socket.socket() as bound_socket:
        bound_socket.bind((LOOPBACK_HOST, 0))
        yield bound_socket


@pytest.fixture
def install_collaborators(api, settings):
    """Return a function that gives `api` the production collaborators, with changed settings."""

    def install_with_overrides(**overrides):
        api.app.state.collaborators = build_collaborators(settings.model_copy(update=overrides))
        return api.app.state.collaborators

    yield install_with_overrides
    api.app.state.collaborators.write_sessions().get_bind().dispose()


@pytest.fixture
def environment(collaborators, database_url):
    """The environment variables of a process that shares the test's database and tokens."""
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": REDIS_URL,
        "JWT_SECRET": collaborators.jwt_secret.get_secret_value(),
        "SMTP_HOST": LOOPBACK_HOST,
        "MAIL_FROM": "tackboard@example.com",
        "UPLOAD_DIRECTORY": str(collaborators.upload_directory),
    }


@pytest.fixture
def run_command(environment):
    return partial(CliRunner(env=environment).invoke, main)


@pytest.fixture
def full_class(barn):
    """A class on Tuesday at 16:00, 32 hours from now, whose only seat `barn.client` has."""
    return create_group_class(barn, riders=[barn.client], capacity=1)


@pytest.fixture
def waiting_clients(barn, full_class):
    """Three clients on the waitlist of `full_class`, in order of position."""
    clients = [barn.add_client(name) for name in ("Ava Hill", "Ivy Ross", "Zoe Kim")]
    for client in clients:
        join_waitlist(client, full_class)
    return clients
