"""The fixed dates of the test suite, in the test barn's time zone, America/New_York."""

from datetime import UTC, date, datetime, timedelta

# 08:00 on MONDAY.
START_INSTANT = datetime(2027, 1, 11, 13, 0, tzinfo=UTC)
ONE_HOUR_AGO = (START_INSTANT - timedelta(hours=1)).isoformat()
PAID_UNTIL = START_INSTANT + timedelta(days=90)

MONDAY = "2027-01-11"
TUESDAY = "2027-01-12"
WEDNESDAY = "2027-01-13"
FRIDAY = "2027-01-15"

TODAY = date.fromisoformat(MONDAY)
TOMORROW = TODAY + timedelta(days=1)
YESTERDAY = TODAY - timedelta(days=1)
