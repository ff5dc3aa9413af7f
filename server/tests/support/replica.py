"""A profile's local copy of its barn, kept as the app keeps it."""

from datetime import timedelta

from tackboard.core.clock import convert_to_barn_time, get_current_instant

METADATA_FIELDS = ("revision", "isSnapshot", "serverTime", "removedIds", "storedIds")
# The app reads these collections only within `LOADED_PERIOD` before the date in UTC.
LAST_DATE_FIELDS = {
    "groupClasses": "date",
    "horseLimitOverrides": "date",
    "horseRestPeriods": "endDate",
    "hoursExceptions": "endDate",
    "venueBlocks": "endDate",
}
LOADED_PERIOD = timedelta(days=31)


class Replica:
    def __init__(self, profile):
        self.profile = profile
        self.revision = 0
        self.entries_by_id = {}
        self.pull_changes()

    def pull_changes(self):
        response = self.profile.pull_changes(self.revision)
        self.revision = response["revision"]
        if response["isSnapshot"]:
            self.entries_by_id.clear()
            self.backfill_history()
        for record_id in response["removedIds"]:
            self.entries_by_id.pop(record_id, None)
        for collection, value in response.items():
            if value and collection not in METADATA_FIELDS:
                self.store_records(collection, value if isinstance(value, list) else [value])

    def backfill_history(self, **parameters):
        page = self.profile.request("GET", "/bookings", params=parameters).raise_for_status().json()
        self.store_records("bookings", page["items"])
        if page["nextCursor"]:
            self.backfill_history(cursor=page["nextCursor"])

    def store_records(self, collection, records):
        self.entries_by_id |= {record["id"]: (collection, record) for record in records}

    def list_records(self, collection, **fields):
        """Return the records of `collection` that have `fields`, in order of id."""
        return [
            record
            for _, (record_collection, record) in sorted(self.entries_by_id.items())
            if record_collection == collection and fields.items() <= record.items()
        ]

    def get_barn_time(self):
        [barn] = self.list_records("barn")
        return convert_to_barn_time(get_current_instant(), barn["timeZone"])

    def get_records_by_id(self):
        """Omit the records that a snapshot leaves out, although no pull removes them."""
        today = str(self.get_barn_time().date)
        return {
            record["id"]: record
            for collection, record in self.entries_by_id.values()
            if not is_expired(*self.get_dated_entry(collection, record), today)
        }

    def get_dated_entry(self, collection, record):
        """A waitlist entry expires with its class."""
        if collection == "waitlistEntries":
            return self.entries_by_id[record["groupClassId"]]
        return collection, record


def is_expired(collection, record, today):
    if field := LAST_DATE_FIELDS.get(collection):
        return record[field] < str(get_current_instant().date() - LOADED_PERIOD)
    if collection == "profiles":
        return record["state"] == "rejected"
    return collection == "busyBookings" and record["date"] < today
