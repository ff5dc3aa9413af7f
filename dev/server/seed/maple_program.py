"""The riders without the app, lesson horses and classes that make Maple Stables a busy barn."""

from dev.server.seed import maple_program_data as data
from dev.server.seed.maple_levels import add_levels
from dev.server.seed.maple_schedule import add_group_class, add_lessons
from dev.server.seed.maple_stables import SeededBarn, get_date
from dev.server.seed.seed_client import generate_id


def add_lesson_program(barn: SeededBarn) -> None:
    add_riders(barn)
    add_lesson_horses(barn)
    add_levels(barn)
    add_lessons(barn, data.LESSONS)
    today = get_date(0)
    for group_class in data.GROUP_CLASSES:
        seats = add_group_class(barn, group_class)
        # The horses of the classes after today are left for "Suggest horses".
        future_seat_ids = [seat["id"] for seat in seats if seat["date"] > today]
        barn.owner.push_mutations(
            "assignBookingHorse", {"bookingIds": future_seat_ids, "horseId": None}
        )


def add_riders(barn: SeededBarn) -> None:
    trainers_by_rider = {lesson.rider: lesson.trainer for lesson in data.LESSONS} | {
        rider: group_class.trainer
        for group_class in data.GROUP_CLASSES
        for rider in group_class.horses_by_rider
    }
    barn.ids.update({rider: generate_id() for rider in trainers_by_rider})
    riders = [
        {"id": barn.ids[rider], "displayName": rider, "trainerProfileId": barn.ids[trainer]}
        for rider, trainer in trainers_by_rider.items()
    ]
    barn.owner.send_request("POST", "/memberships/riders/batch", {"riders": riders})


def add_lesson_horses(barn: SeededBarn) -> None:
    barn.ids.update({horse.name: generate_id() for horse in data.LESSON_HORSES})
    horses = [
        {
            "id": barn.ids[horse.name],
            "ownerProfileId": barn.owner.id,
            "name": horse.name,
            "notes": horse.notes,
            "maxLessonsPerDay": horse.max_lessons_per_day,
        }
        for horse in data.LESSON_HORSES
    ]
    barn.owner.push_mutations("saveHorse", *horses)
