from datetime import timedelta

from sqlalchemy import select

from tackboard.auth.jobs import delete_expired_sign_in_codes, send_sign_in_email
from tackboard.models import SignInCode
from tests.support.accounts import EMAIL, request_code


def test_sign_in_email_states_the_code_and_its_lifetime(smtp_server):
    send_sign_in_email(smtp_server.settings, email=EMAIL, code="012345")

    [message] = smtp_server.messages
    assert message["Subject"] == "012345 is your Tackboard sign-in code"
    assert "012345" in message.get_content()
    assert "expires in 10 minutes" in message.get_content()


def test_only_expired_codes_are_deleted(api, clock, collaborators):
    request_code(api, "leo@example.com")
    clock.shift(timedelta(minutes=10))
    request_code(api, EMAIL)

    delete_expired_sign_in_codes(collaborators)

    with collaborators.read_sessions() as session:
        assert session.scalars(select(SignInCode.email)).all() == [EMAIL]
