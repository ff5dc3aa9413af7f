"""Last-write-wins for each unit of fields."""

from datetime import timedelta

import pytest

from tests.support import payloads
from tests.support.dates import FRIDAY, START_INSTANT, TOMORROW, TUESDAY, WEDNESDAY
from tests.support.profile_client import generate_id
from tests.support.records import (
    apply_mutation,
    contains_fields,
    create_horse,
    get_outcome,
    pull_record,
    pull_values,
)
from tests.support.rows import store_horse, store_lesson
from tests.support.scheduling import create_group_class

AFTERNOON = {"start": "14:00", "end": "15:00"}


@pytest.fixture
def horse(barn):
    return {"id": create_horse(barn, ownerProfileId=barn.owner.id, maxLessonsPerDay=3)["id"]}


@pytest.fixture
def push_out_of_order(barn, clock):
    """Return a function that pushes the owner's edit, then the trainer's earlier, offline one."""

    def push_edits(*, owner_edit, trainer_edit):
        clock.shift(timedelta(hours=1))
        apply_mutation(barn.owner, *owner_edit)
        return barn.trainer.push_mutation(*trainer_edit, updatedAt=START_INSTANT.isoformat())

    return push_edits


def list_open_weekdays(barn):
    [weekly] = pull_values(barn.owner, "trainerHours", "weekly")
    return [time_range["weekday"] for time_range in weekly]


def test_later_rename_keeps_a_note(barn, clock, horse):
    apply_mutation(barn.trainer, "saveHorse", horse | {"notes": "Allergic to penicillin"})
    clock.shift(60)

    apply_mutation(barn.owner, "saveHorse", horse | {"name": "Cookie"})

    record = pull_record(barn.owner, "horses", horse["id"])
    assert (record["name"], record["notes"]) == ("Cookie", "Allergic to penicillin")


def test_earlier_edit_of_another_field_is_applied(barn, horse, push_out_of_order):
    result = push_out_of_order(
        owner_edit=("saveHorse", horse | {"name": "Cookie"}),
        trainer_edit=("saveHorse", horse | {"notes": "Shy"}),
    )

    record = pull_record(barn.owner, "horses", horse["id"])
    assert (result["status"], record["name"], record["notes"]) == ("applied", "Cookie", "Shy")


def test_added_spot_keeps_the_new_time_of_a_class(barn, push_out_of_order):
    key = {"id": create_group_class(barn, capacity=3)["id"]}

    push_out_of_order(
        owner_edit=("updateGroupClasses", {"groupClasses": [key | AFTERNOON]}),
        trainer_edit=("updateGroupClasses", {"groupClasses": [key | {"capacity": 4}]}),
    )

    record = pull_record(barn.owner, "groupClasses", key["id"])
    assert contains_fields(record, AFTERNOON | {"capacity": 4})


def test_new_lesson_length_keeps_a_day_off(barn):
    key = {"trainerProfileId": barn.trainer.id}
    apply_mutation(barn.trainer, "saveTrainerHours", key | {"weekdays": [6], "weekly": []})

    apply_mutation(barn.owner, "saveTrainerHours", key | {"slotMinutes": 45})

    assert list_open_weekdays(barn) == [1, 2, 3, 4, 5]
    assert pull_values(barn.owner, "trainerHours", "slotMinutes") == [45]


def test_each_weekday_is_merged_by_itself(barn, push_out_of_order):
    key = {"trainerProfileId": barn.trainer.id}

    result = push_out_of_order(
        owner_edit=("saveTrainerHours", key | {"weekdays": [1], "weekly": payloads.MONDAY_MORNING}),
        trainer_edit=("saveTrainerHours", key | {"weekdays": [1, 6], "weekly": []}),
    )

    assert list_open_weekdays(barn) == [1, 2, 3, 4, 5]
    assert [unit["weekday"] for unit in result["supersededFields"]] == [1]


def test_twelve_moves_are_applied_after_a_later_note(barn, push_out_of_order):
    ids = [store_lesson(barn, date=TOMORROW + timedelta(weeks=index)) for index in range(12)]
    moves = [{"bookingId": booking_id} | AFTERNOON for booking_id in ids]

    result = push_out_of_order(
        owner_edit=("updateBookingNote", {"bookingId": ids[3], "note": "Poles"}),
        trainer_edit=("moveBookings", {"moves": moves}),
    )

    assert result["status"] == "applied"
    assert pull_values(barn.owner, "bookings", "start") == ["14:00"] * 12


def test_later_move_of_one_lesson_supersedes_only_its_part_of_a_batch(barn, push_out_of_order):
    ids = [store_lesson(barn, date=TOMORROW + timedelta(weeks=index)) for index in range(2)]
    moves = [{"bookingId": booking_id} | AFTERNOON for booking_id in ids]

    push_out_of_order(
        owner_edit=("moveBookings", {"moves": [{"bookingId": ids[0], "date": FRIDAY}]}),
        trainer_edit=("moveBookings", {"moves": moves}),
    )

    starts = [pull_record(barn.owner, "bookings", booking_id)["start"] for booking_id in ids]
    assert starts == ["10:00", "14:00"]


def test_no_show_is_applied_after_a_later_choice_of_horse(barn, push_out_of_order):
    lesson_id, horse_id = store_lesson(barn), store_horse(barn, barn.owner)

    push_out_of_order(
        owner_edit=("assignBookingHorse", {"bookingIds": [lesson_id], "horseId": horse_id}),
        trainer_edit=("setAttendance", {"bookingId": lesson_id, "attendance": "noShow"}),
    )

    record = pull_record(barn.owner, "bookings", lesson_id)
    assert (record["horseId"], record["attendance"]) == (horse_id, "noShow")


def test_no_show_is_superseded_by_a_later_move(barn, push_out_of_order):
    key = {"bookingId": store_lesson(barn)}

    result = push_out_of_order(
        owner_edit=("moveBookings", {"moves": [key | {"date": FRIDAY}]}),
        trainer_edit=("setAttendance", key | {"attendance": "noShow"}),
    )

    assert result["status"] == "superseded"
    assert pull_values(barn.owner, "bookings", "attendance") == [None]


def test_venue_and_off_site_text_are_one_unit(barn, push_out_of_order):
    key = {"bookingId": store_lesson(barn)}

    push_out_of_order(
        owner_edit=("moveBookings", {"moves": [key | {"venueId": barn.venue_id}]}),
        trainer_edit=("moveBookings", {"moves": [key | {"offSiteText": "State park"}]}),
    )

    assert pull_values(barn.owner, "bookings", "offSiteText") == [None]


def test_superseded_mutation_stores_its_other_fields(barn, horse, push_out_of_order):
    result = push_out_of_order(
        owner_edit=("saveHorse", horse | {"name": "Cookie"}),
        trainer_edit=("saveHorse", horse | {"name": "Muffin", "notes": "Shy"}),
    )

    record = pull_record(barn.owner, "horses", horse["id"])
    assert (result["status"], record["name"], record["notes"]) == ("superseded", "Cookie", "Shy")


def test_result_names_the_superseded_fields_that_differ(barn, horse, push_out_of_order):
    result = push_out_of_order(
        owner_edit=("saveHorse", horse | {"maxLessonsPerDay": 1, "notes": "Shy"}),
        trainer_edit=("saveHorse", horse | {"maxLessonsPerDay": 2, "notes": "Shy"}),
    )

    assert result["supersededFields"] == [
        {
            "recordId": horse["id"],
            "fields": ["maxLessonsPerDay"],
            "weekday": None,
            "changedBy": barn.owner.id,
        }
    ]


def test_trainer_must_keep_one_offer_in_the_merged_profile(barn, push_out_of_order):
    result = push_out_of_order(
        owner_edit=("saveProfile", {"id": barn.trainer.id, "offersLessons": False}),
        trainer_edit=("saveProfile", {"id": barn.trainer.id, "offersTraining": False}),
    )

    assert get_outcome(result) == "validation_failed"


def test_booking_rules_are_checked_on_the_merged_class(barn, push_out_of_order):
    key = {"id": create_group_class(barn, capacity=2)["id"]}
    venue = apply_mutation(barn.owner, "saveVenue", payloads.build_venue(barn, capacity=2))

    result = push_out_of_order(
        owner_edit=("updateGroupClasses", {"groupClasses": [key | {"venueId": venue["id"]}]}),
        trainer_edit=("updateGroupClasses", {"groupClasses": [key | {"capacity": 3}]}),
    )

    assert [conflict["code"] for conflict in result["conflicts"]] == ["venue_full"]


@pytest.mark.parametrize("edit", [{"startDate": WEDNESDAY}, {"start": "13:00"}, {"end": "08:00"}])
def test_range_is_validated_with_its_stored_fields(barn, edit):
    block = payloads.build_venue_block(barn, endDate=TUESDAY, start="09:00", end="12:00")
    apply_mutation(barn.owner, "saveVenueBlock", block)

    result = barn.owner.push_mutation("saveVenueBlock", {"id": block["id"]} | edit)

    assert get_outcome(result) == "validation_failed"


@pytest.mark.parametrize(("field", "expected_value"), [("maxLessonsPerDay", None), ("notes", "")])
def test_null_clears_a_field(barn, horse, field, expected_value):
    apply_mutation(barn.owner, "saveHorse", horse | {field: None})

    assert pull_values(barn.owner, "horses", field) == [expected_value]


@pytest.mark.parametrize(
    ("mutation_type", "build_payload", "field"),
    [
        ("saveHorse", payloads.build_horse, "name"),
        ("saveHorse", payloads.build_horse, "ownerProfileId"),
        ("saveVenue", payloads.build_venue, "capacity"),
        ("saveVenueBlock", payloads.build_venue_block, "venueId"),
        ("saveHoursException", payloads.build_hours_exception, "trainerProfileId"),
        ("saveHoursException", payloads.build_hours_exception, "ranges"),
        ("saveHorseLimitOverride", payloads.build_horse_limit_override, "limit"),
    ],
)
def test_creation_without_a_required_field_is_rejected(barn, mutation_type, build_payload, field):
    payload = build_payload(barn, id=generate_id())
    del payload[field]

    assert get_outcome(barn.owner.push_mutation(mutation_type, payload)) == "validation_failed"


@pytest.mark.parametrize(
    ("mutation_type", "build_payload", "edit"),
    [
        ("saveHorse", payloads.build_horse, {"name": "Cookie"}),
        (
            "saveHorseRestPeriod",
            lambda barn: payloads.build_rest_period(create_horse(barn)),
            {"reason": ""},
        ),
        ("saveHoursException", payloads.build_hours_exception, {"endDate": FRIDAY}),
        ("saveHorseLimitOverride", payloads.build_horse_limit_override, {"limit": 9}),
    ],
)
def test_edit_that_omits_the_owner_is_checked_against_the_stored_one(
    barn, mutation_type, build_payload, edit
):
    record = apply_mutation(barn.owner, mutation_type, build_payload(barn))

    result = barn.add_trainer().push_mutation(mutation_type, {"id": record["id"]} | edit)

    assert get_outcome(result) == "forbidden"
