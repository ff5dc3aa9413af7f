import pytest

from tests.support.dates import FRIDAY, TUESDAY
from tests.support.factories import build_lesson
from tests.support.records import list_notification_bodies
from tests.support.scheduling import list_weekly_dates, post_bookings

TUESDAYS = list_weekly_dates(TUESDAY, 8)


@pytest.mark.parametrize(
    ("dates", "expected_phrase"),
    [
        (TUESDAYS[:3], "on Tue, Jan 12; Tue, Jan 19 and Tue, Jan 26 at 10:00 AM"),
        (TUESDAYS, "every Tuesday at 10:00 AM, from Tue, Jan 12 through Tue, Mar 2"),
        (TUESDAYS[::2], "every other Tuesday at 10:00 AM, from Tue, Jan 12 through Tue, Feb 23"),
        (
            TUESDAYS[:2] + TUESDAYS[3:],
            "every Tuesday at 10:00 AM, from Tue, Jan 12 through Tue, Mar 2, except Tue, Jan 26",
        ),
        (
            TUESDAYS[:4] + list_weekly_dates(FRIDAY, 4),
            "every Tuesday and Friday at 10:00 AM, from Tue, Jan 12 through Fri, Feb 5",
        ),
        (
            [FRIDAY, *TUESDAYS[1:4]],
            "on Fri, Jan 15; Tue, Jan 19; Tue, Jan 26 and Tue, Feb 2 at 10:00 AM",
        ),
    ],
)
def test_message_names_several_dates_or_gives_their_pattern(barn, dates, expected_phrase):
    post_bookings(barn.client, *(build_lesson(barn, date=day) for day in dates))

    assert list_notification_bodies(barn.trainer) == [
        f"Emma Ward booked {len(dates)} lessons {expected_phrase}."
    ]
