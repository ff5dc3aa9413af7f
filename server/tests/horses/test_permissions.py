import pytest

from tests.support.actors import resolve_actor
from tests.support.payloads import build_rest_period
from tests.support.profile_client import generate_id
from tests.support.records import apply_mutation, create_horse, get_outcome

MUTATION_BUILDERS = {
    "create horse": lambda horse, _period: ("saveHorse", horse | {"id": generate_id()}),
    "edit horse": lambda horse, _period: ("saveHorse", horse | {"name": "Cookie"}),
    "delete horse": lambda horse, _period: ("deleteHorse", {"horseId": horse["id"]}),
    "create rest period": lambda horse, _period: ("saveHorseRestPeriod", build_rest_period(horse)),
    "edit rest period": lambda _horse, period: ("saveHorseRestPeriod", period | {"reason": ""}),
    "delete rest period": lambda _horse, period: (
        "deleteHorseRestPeriod",
        {"horseRestPeriodId": period["id"]},
    ),
}


@pytest.mark.parametrize("action", MUTATION_BUILDERS)
@pytest.mark.parametrize(
    ("actor_name", "horse_owner_name", "expected"),
    [
        ("owner", "owner", "applied"),
        ("owner", "client", "applied"),
        ("trainer", "owner", "applied"),
        ("trainer", "trainer", "applied"),
        ("trainer", "other_trainer", "forbidden"),
        ("trainer", "client", "forbidden"),
        ("client", "client", "applied"),
        ("client", "other_client", "forbidden"),
        ("client", "owner", "forbidden"),
    ],
)
def test_permission_follows_the_horses_owner(barn, actor_name, horse_owner_name, expected, action):
    horse = create_horse(barn, ownerProfileId=resolve_actor(barn, horse_owner_name).id)
    rest_period = apply_mutation(barn.owner, "saveHorseRestPeriod", build_rest_period(horse))
    mutation_type, payload = MUTATION_BUILDERS[action](horse, rest_period)

    result = resolve_actor(barn, actor_name).push_mutation(mutation_type, payload)

    assert get_outcome(result) == expected


@pytest.mark.parametrize(
    ("actor_name", "previous_owner_name", "new_owner_name"),
    [
        ("client", "other_client", "client"),
        ("client", "client", "other_client"),
        ("client", "owner", "client"),
        ("trainer", "owner", "trainer"),
        ("trainer", "client", "owner"),
    ],
)
def test_only_the_barn_changes_an_owner(barn, actor_name, previous_owner_name, new_owner_name):
    horse = create_horse(barn, ownerProfileId=resolve_actor(barn, previous_owner_name).id)
    payload = horse | {"ownerProfileId": resolve_actor(barn, new_owner_name).id}

    result = resolve_actor(barn, actor_name).push_mutation("saveHorse", payload)

    assert get_outcome(result) == "forbidden"


def test_client_cannot_overwrite_another_horses_rest_period_by_id(barn):
    lesson_horse = create_horse(barn, ownerProfileId=barn.owner.id)
    rest_period = apply_mutation(barn.owner, "saveHorseRestPeriod", build_rest_period(lesson_horse))
    payload = build_rest_period(create_horse(barn), id=rest_period["id"])

    assert get_outcome(barn.client.push_mutation("saveHorseRestPeriod", payload)) == "forbidden"
