"""The rules that hold after any sequence of changes, written without the server's rule code.

Hours, blocks and rest periods are absent, because a barn may keep the bookings that they exclude.
"""

from collections import Counter
from itertools import combinations

from tests.model.generator import MAX_HORSE_LESSONS, MAX_TRAINING_DAYS, VENUE_CAPACITY
from tests.support.scheduling import get_placement


def assert_booking_rules(owner_replica, linked_past_ids):
    """Rows in `linked_past_ids` may overbook a member: a link merges the past unchecked."""
    lessons = owner_replica.list_records("bookings", state="booked", kind="lesson")
    training_days = owner_replica.list_records("bookings", state="booked", kind="training")
    occupants = owner_replica.list_records("groupClasses", state="booked")
    occupants += [lesson for lesson in lessons if lesson["groupClassId"] is None]

    assert_no_overlap(occupants, "trainerProfileId", linked_past_ids)
    assert_no_overlap(lessons, "clientProfileId", linked_past_ids)
    assert_no_overlap(lessons, "horseId", exempt_ids=set())
    assert_daily_limit(lessons, "horseId", MAX_HORSE_LESSONS)
    assert_daily_limit(training_days, "horseId", 1)
    checked_days = [day for day in training_days if day["id"] not in linked_past_ids]
    assert_daily_limit(checked_days, "trainerProfileId", MAX_TRAINING_DAYS)
    assert_venue_capacity(occupants)
    for group_class in owner_replica.list_records("groupClasses"):
        assert_roster(owner_replica, group_class, linked_past_ids)


def has_same_resource(first, second, field):
    return first[field] and (first[field], first["date"]) == (second[field], second["date"])


def assert_no_overlap(rows, field, exempt_ids):
    for first, second in combinations(rows, 2):
        if has_same_resource(first, second, field) and {first["id"], second["id"]} - exempt_ids:
            assert first["end"] <= second["start"] or second["end"] <= first["start"], field


def assert_daily_limit(rows, field, limit):
    row_counts = Counter((row[field], row["date"]) for row in rows if row[field])
    assert max(row_counts.values(), default=0) <= limit, field


def assert_venue_capacity(occupants):
    for row in occupants:
        rider_count = sum(
            other.get("capacity", 1)
            for other in occupants
            if has_same_resource(row, other, "venueId")
            and other["start"] <= row["start"] < other["end"]
        )
        assert rider_count <= VENUE_CAPACITY, row


def assert_roster(owner_replica, group_class, linked_past_ids):
    seats = owner_replica.list_records("bookings", state="booked", groupClassId=group_class["id"])
    waitlist = owner_replica.list_records("waitlistEntries", groupClassId=group_class["id"])
    client_ids = [
        row["clientProfileId"] for row in seats + waitlist if row["id"] not in linked_past_ids
    ]

    assert len(seats) <= group_class["capacity"]
    assert all(get_placement(seat) == get_placement(group_class) for seat in seats)
    assert sorted(entry["position"] for entry in waitlist) == list(range(1, len(waitlist) + 1))
    assert len(set(client_ids)) == len(client_ids)
    assert group_class["state"] == "booked" or not seats + waitlist


def assert_privacy(replica):
    [profile] = replica.list_records("profiles", id=replica.profile.id)
    owner_fields_by_collection = {"notifications": ["profileId"]}
    if profile["role"] != "barn":
        owner_fields_by_collection["bookings"] = ["clientProfileId", "trainerProfileId"]
    if profile["role"] == "client":
        owner_fields_by_collection["horses"] = ["ownerProfileId"]
        owner_fields_by_collection["eventSignUps"] = ["profileId"]
        owner_fields_by_collection["assignments"] = ["clientProfileId"]
        owner_fields_by_collection["riderLevels"] = ["clientProfileId"]
        owner_fields_by_collection["waitlistEntries"] = ["clientProfileId"]
    for collection, fields in owner_fields_by_collection.items():
        for record in replica.list_records(collection):
            assert profile["id"] in [record[field] for field in fields], collection
