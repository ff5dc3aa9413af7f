from concurrent.futures import ThreadPoolExecutor
from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from tackboard.core.photo_storage import get_photo_path
from tackboard.models import HorseRestPeriod
from tackboard.models.base import Base
from tackboard.models.subscriptions import TRIAL_DURATION
from tests.support.accounts import EMAIL, request_code, sign_in
from tests.support.dates import TOMORROW, YESTERDAY
from tests.support.factories import build_lesson, create_barn
from tests.support.memberships import (
    add_applicant,
    add_profile_to_account,
    create_listed_barn,
    post_decision,
)
from tests.support.records import get_revision, pull_record, pull_values
from tests.support.responses import get_error
from tests.support.rows import (
    store_class,
    store_horse,
    store_lesson,
    store_row,
    store_waitlist_entry,
)

PRIVATE_TEXT = "Zebulon"


def delete_account(member):
    return member.request("DELETE", "/account").raise_for_status()


def list_tables_containing(engine, text):
    with engine.connect() as connection:
        return sorted(
            name
            for name, table in Base.metadata.tables.items()
            if text in str([tuple(row) for row in connection.execute(select(table))])
        )


def store_photo_file(upload_directory):
    photo_id = uuid4()
    get_photo_path(upload_directory, photo_id).write_bytes(b"photo")
    return str(photo_id)


def test_phones_of_a_deleted_account_get_410(barn):
    delete_account(barn.client)

    assert get_error(barn.client.request("GET", "/sync")) == (410, "account_deleted")


def test_email_is_erased(api, barn, engine):
    client = barn.add_client(email=EMAIL)
    request_code(api)

    delete_account(client)

    assert list_tables_containing(engine, EMAIL) == []


def test_email_can_start_a_new_account(api, barn):
    client = barn.add_client(email=EMAIL)

    delete_account(client)

    assert sign_in(api)["accountId"] != client.account_id


@pytest.mark.parametrize("role", ["client", "trainer"])
def test_names_notes_and_reasons_are_erased_from_every_table(barn, engine, role):
    member, lesson = getattr(barn, role), build_lesson(barn, note=PRIVATE_TEXT)
    profile = pull_record(member, "profiles", member.id)
    member.push_mutation("createBookings", {"bookings": [lesson]})
    member.push_mutation("cancelBookings", {"bookingIds": [lesson["id"]], "reason": PRIVATE_TEXT})
    member.push_mutation("saveProfile", profile | {"displayName": PRIVATE_TEXT})
    assert list_tables_containing(engine, PRIVATE_TEXT) == ["bookings", "notifications", "profiles"]

    delete_account(member)

    assert list_tables_containing(engine, PRIVATE_TEXT) == []
    assert list_tables_containing(engine, profile["displayName"]) == []


def test_horse_notes_and_off_site_addresses_are_erased(barn, engine):
    dates = {"start_date": TOMORROW, "end_date": TOMORROW}
    horse_id = store_horse(barn, barn.client, notes=PRIVATE_TEXT)
    store_horse(barn, barn.client, notes=PRIVATE_TEXT, is_deleted=True)
    store_row(barn, HorseRestPeriod, horse_id=horse_id, reason=PRIVATE_TEXT, **dates)
    store_lesson(barn, date=YESTERDAY, off_site_text=PRIVATE_TEXT)

    delete_account(barn.client)

    assert list_tables_containing(engine, PRIVATE_TEXT) == []


def test_horse_names_are_erased_from_every_table(barn, engine):
    horse_id = store_horse(barn, barn.client, PRIVATE_TEXT)
    store_lesson(barn, date=YESTERDAY, horse_id=horse_id, horse_name=PRIVATE_TEXT)
    training_day = build_lesson(barn, kind="training", start=None, end=None, horseId=horse_id)
    barn.owner.push_mutation("createBookings", {"bookings": [training_day]})
    assert list_tables_containing(engine, PRIVATE_TEXT) == ["bookings", "horses", "notifications"]

    delete_account(barn.client)

    assert list_tables_containing(engine, PRIVATE_TEXT) == []


@pytest.mark.parametrize("column", ["note", "trainer_note"])
@pytest.mark.parametrize(
    ("creator", "author", "expected_tables"),
    [("owner", "trainer", []), ("trainer", "owner", ["bookings"])],
)
def test_note_is_erased_with_its_author_not_the_bookings_creator(
    barn, engine, column, creator, author, expected_tables
):
    note = {column: PRIVATE_TEXT, f"{column}_author_id": getattr(barn, author).id}
    store_lesson(barn, created_by=getattr(barn, creator).id, **note)

    delete_account(barn.trainer)

    assert list_tables_containing(engine, PRIVATE_TEXT) == expected_tables


def test_reason_for_a_cancelled_class_is_erased(barn, engine):
    store_class(barn, state="cancelled", cancellation_reason=PRIVATE_TEXT)

    delete_account(barn.trainer)

    assert list_tables_containing(engine, PRIVATE_TEXT) == []


def test_name_of_a_replaced_trainer_is_erased_from_notifications(barn, engine):
    store_lesson(barn)
    replacement = barn.add_trainer()
    post_decision(barn.owner, "remove", barn.trainer, replacementTrainerProfileId=replacement.id)

    delete_account(barn.trainer)

    assert list_tables_containing(engine, "Sarah Cole") == []


def test_names_of_all_linked_profiles_are_erased(barn, engine):
    new_client = barn.add_profile("client", "Emma W.")
    for old_client in (barn.client, barn.add_client("Emma")):
        post_decision(barn.owner, "link", new_client, linkedFromProfileId=old_client.id)

    delete_account(new_client)

    assert list_tables_containing(engine, "Emma") == []


@pytest.mark.parametrize(
    "create_profile",
    [
        pytest.param(lambda barn: barn.add_client("Emma"), id="client with the same first name"),
        pytest.param(lambda barn: barn.add_trainer("Em"), id="trainer whose name is a prefix"),
        pytest.param(lambda barn: add_applicant(barn, "trainer", "Emma Ward"), id="applicant"),
    ],
)
def test_text_of_other_members_is_kept(barn, create_profile):
    barn.client.push_mutation("createBookings", {"bookings": [build_lesson(barn, note="Canter")]})

    delete_account(create_profile(barn))

    assert pull_values(barn.trainer, "bookings", "note") == ["Canter"]
    assert pull_values(barn.trainer, "notifications", "type") == ["bookingCreated"]


def test_erased_notification_is_removed_from_other_phones(barn):
    add_profile_to_account(barn, barn.client, "Max Ward")
    snapshot = barn.owner.pull_changes()

    delete_account(barn.client)

    changes = barn.owner.pull_changes(snapshot["revision"])
    assert snapshot["notifications"][0]["id"] in changes["removedIds"]


def test_past_bookings_stay_under_former_member(barn):
    store_lesson(barn, date=YESTERDAY)

    delete_account(barn.client)

    assert pull_values(barn.trainer, "bookings", "state", since=1) == ["booked"]
    assert pull_record(barn.trainer, "profiles", barn.client.id)["displayName"] == "Former member"


def test_future_bookings_are_cancelled_with_a_notification(barn):
    store_lesson(barn)

    delete_account(barn.client)

    assert pull_values(barn.trainer, "bookings", "state") == ["cancelled"]
    [body] = pull_values(barn.trainer, "notifications", "body")
    assert body.startswith("Former member cancelled a lesson")


def test_freed_seat_skips_another_profile_of_the_account(barn):
    class_id, waiting_client = store_class(barn), barn.add_client()
    store_lesson(barn, group_class_id=class_id)
    store_waitlist_entry(barn, class_id, add_profile_to_account(barn, barn.client, "Max Ward"))
    store_waitlist_entry(barn, class_id, waiting_client, position=2)

    delete_account(barn.client)

    client_ids = pull_values(barn.owner, "bookings", "clientProfileId")
    assert set(client_ids) == {barn.client.id, waiting_client.id}


def test_deleted_applicant_stays_invisible_to_members(barn):
    applicant = add_applicant(barn)
    revision = get_revision(barn)

    delete_account(applicant)

    assert pull_record(barn.owner, "profiles", applicant.id, revision)["state"] == "rejected"
    assert pull_record(barn.trainer, "profiles", applicant.id, revision) is None


def test_only_the_members_own_photos_are_deleted(barn, tmp_path):
    store_horse(barn, barn.client, photo_id=store_photo_file(tmp_path))
    kept_photo_id = store_photo_file(tmp_path)
    store_horse(barn, barn.owner, photo_id=kept_photo_id)

    delete_account(barn.client)

    assert [path.stem for path in tmp_path.iterdir()] == [kept_photo_id]


def test_deletion_by_the_owner_deletes_every_row_of_the_barn(barn, engine):
    class_id = store_class(barn, venue_id=barn.venue_id)
    store_lesson(barn, group_class_id=class_id, horse_id=store_horse(barn, barn.client))
    store_waitlist_entry(barn, class_id, add_profile_to_account(barn, barn.owner, "Max Ward"))

    delete_account(barn.owner)

    assert list_tables_containing(engine, barn.id) == []
    assert get_error(barn.client.request("GET", "/sync")) == (410, "profile_deleted")


def test_deletion_by_the_owner_deletes_the_photos_of_the_barn(api, tmp_path):
    barn = create_barn(api, cover_photo_id=UUID(store_photo_file(tmp_path)))
    store_horse(barn, barn.client, photo_id=store_photo_file(tmp_path))

    delete_account(barn.owner)

    assert list(tmp_path.iterdir()) == []


def test_deletion_covers_every_barn_of_the_account(api, barn, engine):
    add_profile_to_account(create_barn(api), barn.owner, PRIVATE_TEXT)
    add_profile_to_account(create_listed_barn(api), barn.owner, PRIVATE_TEXT)

    delete_account(barn.owner)

    assert list_tables_containing(engine, PRIVATE_TEXT) == []


def test_owners_who_ride_at_each_others_barns_can_delete_simultaneously(api, barn):
    other_barn = create_barn(api)
    add_profile_to_account(other_barn, barn.owner, "Ann Lee")
    add_profile_to_account(barn, other_barn.owner, "Ben Ross")

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(delete_account, [barn.owner, other_barn.owner]))

    assert [response.status_code for response in responses] == [204, 204]


@pytest.mark.parametrize("state", ["pending", "rejected", "removed", "expired", "active"])
def test_deletion_works_in_every_state_in_an_expired_barn(barn, clock, state):
    client = barn.add_client(state=state)
    clock.shift(TRIAL_DURATION)

    assert delete_account(client).status_code == 204
