import pytest

from tests.support.actors import resolve_actor
from tests.support.factories import create_barn
from tests.support.memberships import create_listed_barn
from tests.support.photos import COVER_PHOTO_PATH, build_horse_photo_path, upload_photo
from tests.support.profile_client import generate_id
from tests.support.records import create_horse
from tests.support.responses import get_error
from tests.support.rows import set_profile_state


@pytest.fixture
def horse_photo_url(barn):
    return f"/photos/{upload_photo(barn.client, build_horse_photo_path(create_horse(barn)))}"


def create_cover_photo_url(barn):
    return f"/photos/{upload_photo(barn.owner, COVER_PHOTO_PATH)}"


@pytest.mark.parametrize(
    ("viewer_name", "expected_status"),
    [
        ("owner", 200),
        ("other_trainer", 200),
        ("client", 200),
        ("other_client", 404),
        ("pending", 404),
        ("rejected", 404),
        ("removed", 404),
        ("other_barn_owner", 404),
    ],
)
def test_horse_photo_is_served_to_those_who_see_the_horse(
    barn, horse_photo_url, viewer_name, expected_status
):
    response = resolve_actor(barn, viewer_name).request("GET", horse_photo_url)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("viewer_name", "expected_status"),
    [
        ("owner", 200),
        ("client", 200),
        ("pending", 200),
        ("rejected", 404),
        ("removed", 404),
        ("other_barn_owner", 404),
    ],
)
def test_unlisted_cover_is_served_to_members_and_applicants(barn, viewer_name, expected_status):
    response = resolve_actor(barn, viewer_name).request("GET", create_cover_photo_url(barn))

    assert response.status_code == expected_status


def test_cover_of_a_listed_barn_needs_no_token(api):
    assert api.get(create_cover_photo_url(create_listed_barn(api))).status_code == 200


def test_cover_of_a_trial_barn_needs_a_token(api, barn):
    assert get_error(api.get(create_cover_photo_url(barn))) == (404, "not_found")


def test_horse_photo_of_a_listed_barn_needs_a_token(api):
    barn = create_listed_barn(api)
    photo_id = upload_photo(barn.client, build_horse_photo_path(create_horse(barn)))

    assert get_error(api.get(f"/photos/{photo_id}")) == (404, "not_found")


def test_removed_member_loses_their_own_horses_photo(barn, horse_photo_url):
    set_profile_state(barn, barn.client, "removed")

    assert get_error(barn.client.request("GET", horse_photo_url)) == (404, "not_found")


@pytest.mark.parametrize(
    ("barn_factory", "viewer_name", "is_sent"),
    [
        (create_barn, "pending", True),
        (create_barn, "removed", False),
        (create_listed_barn, "removed", True),
    ],
)
def test_barn_card_names_only_a_cover_that_is_served(api, barn_factory, viewer_name, is_sent):
    barn = barn_factory(api)
    photo_id = upload_photo(barn.owner, COVER_PHOTO_PATH)

    card = resolve_actor(barn, viewer_name).pull_changes()["barn"]

    assert card["coverPhotoId"] == (photo_id if is_sent else None)


def test_revoked_token_returns_401(barn, horse_photo_url):
    barn.client.request("POST", "/auth/sign-out").raise_for_status()

    assert get_error(barn.client.request("GET", horse_photo_url)) == (401, "invalid_token")


def test_photo_is_a_jpeg_that_shared_caches_must_not_store(barn, horse_photo_url):
    headers = barn.client.request("GET", horse_photo_url).headers

    assert headers["Content-Type"] == "image/jpeg"
    assert headers["Cache-Control"].startswith("private")


def test_unknown_photo_returns_404(barn):
    assert get_error(barn.owner.request("GET", f"/photos/{generate_id()}")) == (404, "not_found")


def test_missing_file_returns_404(barn, collaborators, horse_photo_url):
    [file_path] = collaborators.upload_directory.iterdir()
    file_path.unlink()

    assert get_error(barn.owner.request("GET", horse_photo_url)) == (404, "not_found")
