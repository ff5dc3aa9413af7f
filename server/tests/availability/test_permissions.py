import pytest

from tests.support import payloads
from tests.support.actors import resolve_actor
from tests.support.records import apply_mutation, get_outcome

BARN_ONLY_OUTCOMES = [("owner", "applied"), ("trainer", "forbidden"), ("client", "forbidden")]
TRAINER_RECORD_OUTCOMES = [
    ("owner", "applied"),
    ("trainer", "applied"),
    ("other_trainer", "forbidden"),
    ("client", "forbidden"),
]
DATED_TRAINER_SAVES = [
    ("saveHoursException", payloads.build_hours_exception),
    ("saveHorseLimitOverride", payloads.build_horse_limit_override),
]
TRAINER_SAVES = [
    ("saveTrainerHours", payloads.build_trainer_hours),
    ("saveHorseLimit", payloads.build_horse_limit),
    *DATED_TRAINER_SAVES,
]


def build_closed_dates(barn):
    return payloads.build_hours_exception(barn, trainerProfileId=None)


@pytest.mark.parametrize(("actor_name", "expected"), BARN_ONLY_OUTCOMES)
@pytest.mark.parametrize(
    ("mutation_type", "build_payload"),
    [
        ("saveBarnHours", payloads.build_barn_hours),
        ("saveTrainerDefaults", payloads.build_trainer_defaults),
        ("saveHoursException", build_closed_dates),
        ("saveVenue", payloads.build_venue),
        ("saveVenueBlock", payloads.build_venue_block),
    ],
)
def test_only_the_barn_saves_barn_records(barn, mutation_type, build_payload, actor_name, expected):
    result = resolve_actor(barn, actor_name).push_mutation(mutation_type, build_payload(barn))

    assert get_outcome(result) == expected


@pytest.mark.parametrize(("actor_name", "expected"), BARN_ONLY_OUTCOMES)
@pytest.mark.parametrize(
    ("record_type", "id_field", "build_payload"),
    [
        ("HoursException", "hoursExceptionId", build_closed_dates),
        ("Venue", "venueId", payloads.build_venue),
        ("VenueBlock", "venueBlockId", payloads.build_venue_block),
    ],
)
def test_only_the_barn_deletes_barn_records(
    barn, record_type, id_field, build_payload, actor_name, expected
):
    record = apply_mutation(barn.owner, f"save{record_type}", build_payload(barn))
    actor = resolve_actor(barn, actor_name)

    result = actor.push_mutation(f"delete{record_type}", {id_field: record["id"]})

    assert get_outcome(result) == expected


@pytest.mark.parametrize(("actor_name", "expected"), TRAINER_RECORD_OUTCOMES)
@pytest.mark.parametrize(("mutation_type", "build_payload"), TRAINER_SAVES)
def test_only_the_barn_and_the_trainer_save_trainer_records(
    barn, mutation_type, build_payload, actor_name, expected
):
    result = resolve_actor(barn, actor_name).push_mutation(mutation_type, build_payload(barn))

    assert get_outcome(result) == expected


@pytest.mark.parametrize(("actor_name", "expected"), TRAINER_RECORD_OUTCOMES)
@pytest.mark.parametrize(
    ("record_type", "id_field", "build_payload"),
    [
        ("HoursException", "hoursExceptionId", payloads.build_hours_exception),
        ("HorseLimitOverride", "horseLimitOverrideId", payloads.build_horse_limit_override),
    ],
)
def test_only_the_barn_and_the_trainer_delete_trainer_records(
    barn, record_type, id_field, build_payload, actor_name, expected
):
    record = apply_mutation(barn.trainer, f"save{record_type}", build_payload(barn))
    actor = resolve_actor(barn, actor_name)

    result = actor.push_mutation(f"delete{record_type}", {id_field: record["id"]})

    assert get_outcome(result) == expected


@pytest.mark.parametrize(("mutation_type", "build_payload"), TRAINER_SAVES)
def test_client_cannot_save_trainer_records_for_their_own_id(barn, mutation_type, build_payload):
    payload = build_payload(barn, trainerProfileId=barn.client.id)

    assert get_outcome(barn.client.push_mutation(mutation_type, payload)) == "forbidden"


@pytest.mark.parametrize("subject_name", ["client", "pending", "removed", "other_barn_trainer"])
@pytest.mark.parametrize(("mutation_type", "build_payload"), TRAINER_SAVES)
def test_trainer_records_need_a_current_trainer_of_the_barn(
    barn, mutation_type, build_payload, subject_name
):
    payload = build_payload(barn, trainerProfileId=resolve_actor(barn, subject_name).id)

    assert get_outcome(barn.owner.push_mutation(mutation_type, payload)) == "not_found"


@pytest.mark.parametrize(("mutation_type", "build_payload"), DATED_TRAINER_SAVES)
def test_trainer_cannot_overwrite_another_trainers_record_by_id(barn, mutation_type, build_payload):
    record = apply_mutation(barn.trainer, mutation_type, build_payload(barn))
    other_trainer = barn.add_trainer()

    result = other_trainer.push_mutation(
        mutation_type, record | {"trainerProfileId": other_trainer.id}
    )

    assert get_outcome(result) == "forbidden"


def test_trainer_cannot_overwrite_the_barns_closed_dates_by_id(barn):
    closed_dates = apply_mutation(barn.owner, "saveHoursException", build_closed_dates(barn))

    result = barn.trainer.push_mutation(
        "saveHoursException", closed_dates | {"trainerProfileId": barn.trainer.id}
    )

    assert get_outcome(result) == "forbidden"
