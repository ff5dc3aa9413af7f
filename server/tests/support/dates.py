"""The fixed dates of the test suite, in the test barn's time zone, America/New_York."""

from datetime import UTC, datetime

# 08:00 on MONDAY.
START_INSTANT = datetime(2027, 1, 11, 13, 0, tzinfo=UTC)

MONDAY = "2027-01-11"
TUESDAY = "2027-01-12"
WEDNESDAY = "2027-01-13"
FRIDAY = "2027-01-15"
