from datetime import timedelta

import pytest

from tackboard.photos import service
from tests.support.actors import resolve_actor
from tests.support.dates import START_INSTANT
from tests.support.photos import (
    COVER_PHOTO_PATH,
    build_horse_photo_path,
    encode_image,
    put_photo,
    upload_photo,
)
from tests.support.records import apply_mutation, create_horse, get_revision
from tests.support.responses import get_error, list_invalid_fields
from tests.support.rows import set_profile_state


@pytest.fixture
def horse(barn):
    return create_horse(barn)


@pytest.fixture(params=["horse", "cover"])
def path(request, horse):
    return build_horse_photo_path(horse) if request.param == "horse" else COVER_PHOTO_PATH


def list_stored_photo_ids(collaborators):
    return [file_path.stem for file_path in collaborators.upload_directory.iterdir()]


def list_referenced_photo_ids(barn):
    changes = barn.client.pull_changes()
    photo_ids = [
        changes["barn"]["coverPhotoId"],
        *(horse["photoId"] for horse in changes["horses"]),
    ]
    return [photo_id for photo_id in photo_ids if photo_id]


def test_horse_photo_arrives_in_the_next_pull(barn, horse):
    revision = get_revision(barn)

    photo_id = upload_photo(barn.client, build_horse_photo_path(horse))

    assert barn.trainer.pull_changes(revision)["horses"][0]["photoId"] == photo_id


def test_cover_photo_arrives_in_the_next_pull(barn):
    revision = get_revision(barn)

    photo_id = upload_photo(barn.owner, COVER_PHOTO_PATH)

    assert barn.client.pull_changes(revision)["barn"]["coverPhotoId"] == photo_id


def test_upload_creates_a_missing_upload_directory(barn, collaborators):
    collaborators.upload_directory.rmdir()

    photo_id = upload_photo(barn.owner, COVER_PHOTO_PATH)

    assert list_stored_photo_ids(collaborators) == [photo_id]


def test_replacement_deletes_the_previous_file(barn, collaborators, path):
    upload_photo(barn.owner, path)

    photo_id = upload_photo(barn.owner, path)

    assert list_stored_photo_ids(collaborators) == list_referenced_photo_ids(barn) == [photo_id]


def test_refused_replacement_keeps_the_previous_photo(barn, collaborators, path):
    photo_id = upload_photo(barn.owner, path)

    put_photo(barn.owner, path, b"not an image")

    assert list_stored_photo_ids(collaborators) == list_referenced_photo_ids(barn) == [photo_id]


def test_deletion_removes_the_reference_and_the_file(barn, collaborators, path):
    upload_photo(barn.owner, path)

    barn.owner.request("DELETE", path).raise_for_status()

    assert list_stored_photo_ids(collaborators) == list_referenced_photo_ids(barn) == []


def test_deletion_without_a_photo_returns_204(barn, path):
    assert barn.owner.request("DELETE", path).status_code == 204


def test_deletion_succeeds_when_the_file_cannot_be_removed(barn, collaborators, caplog):
    photo_id = upload_photo(barn.owner, COVER_PHOTO_PATH)
    [file_path] = collaborators.upload_directory.iterdir()
    file_path.unlink()
    file_path.mkdir()

    assert barn.owner.request("DELETE", COVER_PHOTO_PATH).status_code == 204
    assert f"photo {photo_id} was not deleted" in caplog.text


def test_deleting_a_horse_deletes_its_photo_file(barn, collaborators, horse):
    upload_photo(barn.client, build_horse_photo_path(horse))

    apply_mutation(barn.client, "deleteHorse", {"horseId": horse["id"]})

    assert list_stored_photo_ids(collaborators) == []


def test_upload_does_not_supersede_a_queued_edit(barn, clock, horse):
    clock.shift(60)
    upload_photo(barn.client, build_horse_photo_path(horse))

    result = barn.client.push_mutation("saveHorse", horse, updatedAt=START_INSTANT.isoformat())

    assert result["status"] == "applied"


def test_file_of_10_megabytes_is_accepted(barn, path):
    assert put_photo(barn.owner, path, encode_image().ljust(10_000_000)).status_code == 200


def test_larger_file_returns_413(barn, path):
    response = put_photo(barn.owner, path, encode_image().ljust(10 * 1024 * 1024 + 1))

    assert get_error(response) == (413, "body_too_large")


def test_missing_file_returns_422(barn, path):
    assert list_invalid_fields(barn.owner.request("PUT", path)) == ["file"]


def test_trainer_can_upload_a_lesson_horses_photo(barn):
    path = build_horse_photo_path(create_horse(barn, ownerProfileId=barn.owner.id))

    assert put_photo(barn.trainer, path, encode_image()).status_code == 200


@pytest.mark.parametrize("actor_name", ["trainer", "other_client", "pending", "removed"])
def test_permission_is_checked_before_the_file_is_decoded(barn, path, actor_name):
    response = put_photo(resolve_actor(barn, actor_name), path, b"not an image")

    assert get_error(response) == (403, "forbidden")


def test_expiry_is_checked_before_the_file_is_decoded(barn, clock, path):
    clock.shift(timedelta(days=31))

    assert get_error(put_photo(barn.owner, path, b"not an image")) == (403, "barn_expired")


@pytest.mark.parametrize("actor_name", ["trainer", "other_client"])
def test_deletion_without_permission_returns_403(barn, path, actor_name):
    assert get_error(resolve_actor(barn, actor_name).request("DELETE", path)) == (403, "forbidden")


def test_upload_for_another_barns_horse_returns_404(barn, horse):
    other_owner = resolve_actor(barn, "other_barn_owner")

    response = put_photo(other_owner, build_horse_photo_path(horse), encode_image())

    assert get_error(response) == (404, "not_found")


def test_upload_for_a_deleted_horse_returns_404(barn, horse):
    apply_mutation(barn.client, "deleteHorse", {"horseId": horse["id"]})

    response = put_photo(barn.client, build_horse_photo_path(horse), encode_image())

    assert get_error(response) == (404, "not_found")


def test_removal_during_the_conversion_leaves_no_file(barn, collaborators, horse, monkeypatch):
    def remove_client_during_conversion(upload):
        set_profile_state(barn, barn.client, "removed")
        return upload.read()

    monkeypatch.setattr(service, "convert_to_jpeg", remove_client_during_conversion)

    response = put_photo(barn.client, build_horse_photo_path(horse), encode_image())

    assert get_error(response) == (403, "forbidden")
    assert list_stored_photo_ids(collaborators) == []
