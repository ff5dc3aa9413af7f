"""The bookings of Maple Stables: its timetable, repeated for the weeks around today."""

from dev.server.seed import maple_data as data
from dev.server.seed.maple_stables import SeededBarn, get_date
from dev.server.seed.seed_client import Json, generate_id

WEEK_OFFSETS = range(-2, 5)


def add_schedule(barn: SeededBarn) -> None:
    add_missed_lessons(barn, add_lessons(barn, data.LESSONS))
    add_training_days(barn)
    for group_class in data.GROUP_CLASSES:
        add_group_class(barn, group_class)
    rest_period = {
        "id": generate_id(),
        "horseId": barn.ids["Pepper"],
        "startDate": get_date(0),
        "endDate": get_date(3),
        "reason": "Sore left fore",
    }
    barn.owner.push_mutations("saveHorseRestPeriod", rest_period)
    days_away = {
        "id": generate_id(),
        "trainerProfileId": barn.ids[data.SARAH],
        "startDate": get_date(36),
        "endDate": get_date(38),
        "ranges": [],
    }
    barn.owner.push_mutations("saveHoursException", days_away)


def repeat_weekly(day: int, fields: Json) -> list[Json]:
    series = {"seriesId": generate_id(), "repeatWeeks": 1}
    return [
        {"id": generate_id(), "date": get_date(day + 7 * week), **series, **fields}
        for week in WEEK_OFFSETS
    ]


def build_slot_fields(barn: SeededBarn, entry: data.Lesson | data.GroupClass) -> Json:
    return {
        "start": entry.start,
        "end": entry.end,
        "trainerProfileId": barn.ids[entry.trainer],
        "categoryId": barn.ids[entry.category],
        "venueId": barn.ids[entry.venue],
        "offSiteText": None,
    }


def build_rider_fields(barn: SeededBarn, rider: str, horse: str | None) -> Json:
    return {
        "kind": "lesson",
        "clientProfileId": barn.ids[rider],
        "horseId": horse and barn.ids[horse],
    }


def add_lessons(barn: SeededBarn, timetable: list[data.Lesson]) -> list[Json]:
    lessons = [
        occurrence
        for lesson in timetable
        for occurrence in repeat_weekly(
            lesson.day,
            build_slot_fields(barn, lesson) | build_rider_fields(barn, lesson.rider, lesson.horse),
        )
    ]
    barn.owner.push_mutations("createBookings", {"bookings": lessons})
    return lessons


def add_missed_lessons(barn: SeededBarn, lessons: list[Json]) -> None:
    def list_lesson_ids(day: int) -> list[str]:
        date = get_date(day)
        return [lesson["id"] for lesson in lessons if lesson["date"] == date]

    barn.owner.push_mutations(
        "cancelBookings", {"bookingIds": list_lesson_ids(-4), "reason": "Arena frozen"}
    )
    barn.owner.push_mutations(
        "setAttendance", {"bookingId": list_lesson_ids(-6)[-1], "attendance": "noShow"}
    )


def add_training_days(barn: SeededBarn) -> None:
    for horse, (trainer, days) in data.TRAINING_DAYS.items():
        fields = {
            "kind": "training",
            "seriesId": generate_id(),
            "horseId": barn.ids[horse],
            "clientProfileId": barn.ids[data.HORSE_OWNERS[horse]],
            "trainerProfileId": barn.ids[trainer],
            "venueId": barn.ids[data.OUTDOOR],
        }
        bookings = [booking for day in days for booking in repeat_weekly(day, fields)]
        barn.owner.push_mutations("createBookings", {"bookings": bookings})


def add_group_class(barn: SeededBarn, group_class: data.GroupClass) -> list[Json]:
    """Return the seats of every occurrence."""
    slot_fields = build_slot_fields(barn, group_class)
    occurrences = repeat_weekly(
        group_class.day,
        {**slot_fields, "title": group_class.title, "capacity": group_class.capacity},
    )
    class_ids_by_date = {occurrence["date"]: occurrence["id"] for occurrence in occurrences}
    seats = [
        {**seat, "groupClassId": class_ids_by_date[seat["date"]]}
        for rider, horse in group_class.horses_by_rider.items()
        for seat in repeat_weekly(
            group_class.day, slot_fields | build_rider_fields(barn, rider, horse)
        )
    ]
    barn.owner.push_mutations("createGroupClasses", {"groupClasses": occurrences, "seats": seats})
    if len(group_class.horses_by_rider) == group_class.capacity:
        entry = {
            "id": generate_id(),
            "groupClassId": class_ids_by_date[get_date(group_class.day)],
            "clientProfileId": barn.ids["Emma Ward"],
        }
        barn.owner.push_mutations("joinWaitlist", entry)
    return seats
