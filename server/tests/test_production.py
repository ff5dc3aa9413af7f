"""The production collaborators while PostgreSQL or Redis is unavailable."""

import pytest

from tackboard.errors import ApiError
from tackboard.notifications.jobs import send_notification_emails
from tackboard.production import build_collaborators
from tests.support.accounts import EMAIL
from tests.support.listings import save_listing
from tests.support.notifications import notify_profile
from tests.support.responses import get_error


def build_url(scheme, bound_socket):
    host, port = bound_socket.getsockname()
    return f"{scheme}://{host}:{port}/0"


@pytest.fixture
def install_collaborators(api, settings):
    """Return a function that gives `api` the production collaborators, with changed settings."""

    def install_with_overrides(**overrides):
        api.app.state.collaborators = build_collaborators(settings.model_copy(update=overrides))
        return api.app.state.collaborators

    yield install_with_overrides
    api.app.state.collaborators.write_sessions().get_bind().dispose()


@pytest.fixture(params=["refusing", "unresponsive"])
def collaborators_without_redis(request, install_collaborators, unused_socket):
    if request.param == "unresponsive":
        unused_socket.listen()
    return install_collaborators(redis_url=build_url("redis", unused_socket))


@pytest.mark.parametrize("path", ["/health", "/barns", "/sync"])
def test_request_without_a_database_gets_503(barn, install_collaborators, unused_socket, path):
    install_collaborators(database_url=build_url("postgresql", unused_socket))

    assert get_error(barn.owner.request("GET", path)) == (503, "service_unavailable")


def test_unresponsive_database_times_out_with_503(api, install_collaborators, unused_socket):
    unused_socket.listen()
    install_collaborators(database_url=build_url("postgresql", unused_socket))

    assert get_error(api.get("/health")) == (503, "service_unavailable")


@pytest.mark.usefixtures("collaborators_without_redis")
def test_health_is_ok_without_redis(api):
    assert api.get("/health").json() == {"status": "ok"}


@pytest.mark.usefixtures("collaborators_without_redis")
def test_code_request_without_redis_gets_503(api):
    response = api.post("/auth/code", json={"email": EMAIL})

    assert get_error(response) == (503, "service_unavailable")


def test_sign_in_email_cannot_be_enqueued_without_redis(collaborators_without_redis):
    with pytest.raises(ApiError) as error:
        collaborators_without_redis.job_queue.enqueue_sign_in_email(email=EMAIL, code="123456")

    assert error.value.body.code == "service_unavailable"


def test_write_succeeds_without_redis(barn, collaborators_without_redis):
    assert save_listing(barn)["status"] == "applied"


def test_email_created_without_redis_is_sent_later(barn, collaborators_without_redis, smtp_server):
    notify_profile(barn, barn.add_profile("client", "Leo Grant", email=EMAIL))

    send_notification_emails(collaborators_without_redis, smtp_server.settings)

    assert smtp_server.recipients == [EMAIL]
