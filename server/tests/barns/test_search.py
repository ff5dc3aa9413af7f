from datetime import timedelta

import pytest

from tackboard.barns import search
from tackboard.models.subscriptions import TRIAL_DURATION
from tests.support.dates import PAID_UNTIL, START_INSTANT
from tests.support.factories import create_barn
from tests.support.listings import get_built_in_category_id, save_listing
from tests.support.memberships import create_listed_barn
from tests.support.photos import COVER_PHOTO_PATH, upload_photo
from tests.support.responses import list_invalid_fields


def create_barn_with_listing(api, name, **listing):
    save_listing(create_listed_barn(api), name=name, **listing)


def get_page(api, **parameters):
    return api.get("/barns", params=parameters).raise_for_status().json()


def list_barn_names(api, **parameters):
    return [barn["name"] for barn in get_page(api, **parameters)["items"]]


@pytest.fixture
def listed_barns(api):
    create_barn_with_listing(api, "Maple Stables", locale="Woodstock, Vermont")
    create_barn_with_listing(
        api, "Oak Hill", locale="Ocala, Florida", newCategoryNames=["Polo", "Trail"]
    )


@pytest.fixture
def page_size_of_two(monkeypatch):
    monkeypatch.setattr(search, "PAGE_SIZE", 2)


@pytest.mark.parametrize(
    ("instant", "is_listed"),
    [
        (START_INSTANT + TRIAL_DURATION - timedelta(seconds=1), False),
        (START_INSTANT + TRIAL_DURATION, True),
        (PAID_UNTIL - timedelta(seconds=1), True),
        (PAID_UNTIL, False),
    ],
)
def test_listing_uses_the_current_time_without_the_scheduled_job(api, clock, instant, is_listed):
    barn = create_barn(api, subscription_expires_at=PAID_UNTIL)
    photo_id = upload_photo(barn.owner, COVER_PHOTO_PATH)

    clock.move_to(instant)

    assert ("Maple Stables" in list_barn_names(api)) is is_listed
    assert barn.owner.pull_changes()["barn"]["listed"] is is_listed
    assert api.get(f"/photos/{photo_id}").is_success is is_listed


def test_listed_barn_has_no_private_fields(api):
    create_barn_with_listing(api, "Oak Hill")

    [card] = get_page(api)["items"]

    assert not card.keys() & {"joinCode", "ownerProfileId", "subscriptionExpiresAt"}


@pytest.mark.usefixtures("listed_barns")
@pytest.mark.parametrize(
    ("parameters", "expected_names"),
    [
        ({"q": "", "category": "", "cursor": ""}, ["Maple Stables", "Oak Hill"]),
        ({"q": " MAPLE "}, ["Maple Stables"]),
        ({"q": "flor"}, ["Oak Hill"]),
        ({"q": "dressage"}, ["Maple Stables"]),
        ({"q": "polo"}, ["Oak Hill"]),
        ({"q": "maple, vermont dressage"}, ["Maple Stables"]),
        ({"q": "maple florida"}, []),
        ({"category": "POLO"}, ["Oak Hill"]),
        ({"category": "Pol"}, []),
        ({"category": "Polo", "q": "maple"}, []),
    ],
)
def test_search_matches_name_locale_and_category(api, parameters, expected_names):
    assert list_barn_names(api, **parameters) == expected_names


@pytest.mark.usefixtures("listed_barns")
def test_search_filters_by_category_id(api):
    assert list_barn_names(api, category=get_built_in_category_id(api, "Trail")) == ["Oak Hill"]


@pytest.mark.parametrize("query", ["san jose", "equitation"])
def test_search_ignores_accents_in_locale_and_category(api, query):
    create_barn_with_listing(api, "Oak Hill", locale="San José", newCategoryNames=["Équitation"])

    assert list_barn_names(api, q=query) == ["Oak Hill"]


@pytest.mark.parametrize("character", ["%", "_", "\\", "/"])
def test_pattern_character_is_plain_text(api, character):
    create_barn_with_listing(api, "Oak Hill")
    create_barn_with_listing(api, f"Oak{character}Hill")

    assert list_barn_names(api, q=character) == [f"Oak{character}Hill"]


@pytest.mark.parametrize(("name", "query"), [("Fox’s Run", "fox's"), ("Fox's Run", "fox’s")])
def test_search_matches_either_apostrophe(api, name, query):
    create_barn_with_listing(api, name)

    assert list_barn_names(api, q=query) == [name]


@pytest.mark.usefixtures("page_size_of_two")
def test_pages_return_each_barn_once_in_order_of_name(api):
    for name in ["Oak Hill", "birch Farm", "Aspen Ranch", "birch Farm"]:
        create_barn_with_listing(api, name)

    first_page = get_page(api)
    last_page = get_page(api, cursor=first_page["nextCursor"])

    cards = first_page["items"] + last_page["items"]
    assert [card["name"] for card in cards] == [
        "Aspen Ranch",
        "birch Farm",
        "birch Farm",
        "Oak Hill",
    ]
    assert len({card["id"] for card in cards}) == 4
    assert last_page["nextCursor"] is None


@pytest.mark.usefixtures("page_size_of_two")
def test_cursor_of_the_longest_name_is_accepted(api):
    name = "🐴" * 60
    for _ in range(3):
        create_barn_with_listing(api, name)

    assert list_barn_names(api, cursor=get_page(api)["nextCursor"]) == [name]


@pytest.mark.parametrize(
    ("parameter", "value"),
    [
        ("q", "x" * 121),
        ("q", "\x00"),
        ("category", "\x00"),
        ("cursor", "abc"),
        ("cursor", "e30="),
        ("cursor", "é"),
    ],
)
def test_invalid_parameter_is_a_field_error(api, parameter, value):
    assert list_invalid_fields(api.get("/barns", params={parameter: value})) == [parameter]
