import pytest

from tackboard.notifications.jobs import send_notification_emails
from tackboard.notifications.markup import embed_date, embed_time
from tests.support.accounts import EMAIL
from tests.support.dates import TOMORROW
from tests.support.notifications import notify_profile
from tests.support.records import list_notification_bodies, pull_values
from tests.support.responses import list_invalid_fields

BODY = f"On {embed_date(TOMORROW)} at {embed_time('16:00')}."


def set_locale(member, language_tag, uses_24_hour_clock=None):
    body = {"languageTag": language_tag, "uses24HourClock": uses_24_hour_clock}
    return member.request("PUT", "/account/locale", json=body)


@pytest.mark.parametrize(
    ("language_tag", "uses_24_hour_clock", "expected_text"),
    [
        ("en-US", None, "On Tue, Jan 12 at 4:00 PM."),
        ("en-US", True, "On Tue, Jan 12 at 16:00."),
        ("en-GB", None, "On Tue 12 Jan at 16:00."),
        ("en-GB", False, "On Tue 12 Jan at 4:00 pm."),
        ("de-DE", True, "On Di., 12. Jan. at 16:00."),
        pytest.param("de-BR", None, "On Di., 12. Jan. at 16:00.", id="unknown pair"),
        pytest.param("en-GB-u-mu-celsius", None, "On Tue 12 Jan at 16:00.", id="extension"),
        pytest.param("xx", None, "On Tue, Jan 12 at 4:00 PM.", id="unknown language"),
    ],
)
def test_email_uses_the_locale_of_its_reader(
    barn, collaborators, smtp_server, language_tag, uses_24_hour_clock, expected_text
):
    reader = barn.add_client(email=EMAIL)
    set_locale(reader, language_tag, uses_24_hour_clock).raise_for_status()
    notify_profile(barn, reader, BODY)

    send_notification_emails(collaborators, smtp_server.settings)

    [message] = smtp_server.messages
    assert expected_text in message.get_content()


def test_pulled_body_has_the_default_format(barn):
    notify_profile(barn, barn.client, BODY)

    assert list_notification_bodies(barn.client) == ["On Tue, Jan 12 at 4:00 PM."]


def test_date_in_another_year_names_the_year(barn):
    notify_profile(barn, barn.client, embed_date(TOMORROW.replace(year=2028)))

    assert list_notification_bodies(barn.client) == ["Wed, Jan 12, 2028"]


def test_pulled_parts_leave_the_format_to_the_phone(barn):
    notify_profile(barn, barn.client, BODY)

    [parts] = pull_values(barn.client, "notifications", "bodyParts")

    assert [(part["type"], part["value"]) for part in parts] == [
        ("text", "On "),
        ("date", "2027-01-12"),
        ("text", " at "),
        ("time", "16:00"),
        ("text", "."),
    ]


@pytest.mark.parametrize("language_tag", ["", "en_US", "../en", "e" * 101])
def test_malformed_language_tag_returns_422(barn, language_tag):
    assert list_invalid_fields(set_locale(barn.client, language_tag)) == ["languageTag"]
