"""The production collaborators while PostgreSQL, Redis or SMTP is unavailable."""

import pytest
from starlette.status import WS_1013_TRY_AGAIN_LATER

from tackboard.core.errors import ApiError
from tackboard.core.mail import MailError
from tackboard.notifications.jobs import send_notification_emails
from tests.support.accounts import EMAIL
from tests.support.factories import build_lesson
from tests.support.records import get_revision
from tests.support.responses import get_error
from tests.support.scheduling import post_bookings
from tests.support.sockets import open_socket, receive_close


def build_url(scheme, bound_socket):
    host, port = bound_socket.getsockname()
    return f"{scheme}://{host}:{port}/0"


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
def test_barn_search_works_without_redis(api):
    assert api.get("/barns").status_code == 200


@pytest.mark.usefixtures("collaborators_without_redis")
def test_code_request_without_redis_gets_503(api):
    response = api.post("/auth/code", json={"email": EMAIL})

    assert get_error(response) == (503, "service_unavailable")


def test_sign_in_email_cannot_be_enqueued_without_redis(collaborators_without_redis):
    with pytest.raises(ApiError) as error:
        collaborators_without_redis.job_queue.enqueue_sign_in_email(email=EMAIL, code="123456")

    assert error.value.body.code == "service_unavailable"


def test_booking_succeeds_without_redis_and_its_email_follows(
    barn, collaborators_without_redis, smtp_server
):
    client = barn.add_profile("client", "Leo Grant", email=EMAIL)

    response = post_bookings(barn.owner, build_lesson(barn, clientProfileId=client.id))
    send_notification_emails(collaborators_without_redis, smtp_server.settings)

    assert (response.status_code, smtp_server.recipients) == (201, [EMAIL])


def test_socket_sends_the_current_revision_and_closes_without_redis(
    barn, install_collaborators, unused_socket
):
    install_collaborators(redis_url=build_url("redis", unused_socket))

    with open_socket(barn.client) as socket:
        assert socket.receive_json() == {"revision": get_revision(barn)}
        assert receive_close(socket) == (WS_1013_TRY_AGAIN_LATER, "")


def test_booking_succeeds_without_smtp_and_its_email_follows(
    barn, collaborators, smtp_server, unused_socket
):
    closed_port = unused_socket.getsockname()[1]
    outage_settings = smtp_server.settings.model_copy(update={"smtp_port": closed_port})
    client = barn.add_client(email=EMAIL)

    response = post_bookings(barn.owner, build_lesson(barn, clientProfileId=client.id))
    with pytest.raises(MailError):
        send_notification_emails(collaborators, outage_settings)
    send_notification_emails(collaborators, smtp_server.settings)

    assert (response.status_code, smtp_server.recipients) == (201, [EMAIL])
