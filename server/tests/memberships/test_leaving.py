"""Leaving a barn, and deleting one."""

from tests.support.delegates import add_delegate
from tests.support.factories import build_lesson, create_barn
from tests.support.memberships import add_profile_to_account, post_decision
from tests.support.records import apply_mutation, pull_values
from tests.support.responses import get_error
from tests.support.rows import store_lesson


def test_leaving_cancels_upcoming_bookings(barn):
    store_lesson(barn)

    post_decision(barn.client, "leave", barn.client).raise_for_status()

    assert pull_values(barn.trainer, "bookings", "state") == ["cancelled"]


def test_leaving_notifies_the_trainer_of_a_cancelled_booking(barn):
    store_lesson(barn)

    post_decision(barn.client, "leave", barn.client).raise_for_status()

    assert pull_values(barn.trainer, "notifications", "type") == ["bookingCancelled"]


def test_leaving_twice_notifies_the_barn_once(barn):
    for _ in range(2):
        post_decision(barn.client, "leave", barn.client).raise_for_status()

    assert pull_values(barn.owner, "notifications", "type") == ["memberLeft"]


def test_account_deletion_notifies_the_barn_without_a_name(barn):
    barn.trainer.request("DELETE", "/account").raise_for_status()

    [body] = pull_values(barn.owner, "notifications", "body")
    assert body.startswith("A trainer deleted their account and left Maple Stables.")


def test_raw_sync_response_of_a_trainer_who_left_names_no_client(barn):
    apply_mutation(barn.client, "createBookings", {"bookings": [build_lesson(barn)]})

    post_decision(barn.trainer, "leave", barn.trainer).raise_for_status()

    text = barn.trainer.request("GET", "/sync").raise_for_status().text
    assert "Emma" not in text
    assert barn.client.id not in text


def test_barn_profile_cannot_leave(barn):
    assert get_error(post_decision(barn.owner, "leave", barn.owner)) == (403, "forbidden")


def test_deleting_a_barn_keeps_the_owners_other_profiles(api, barn):
    other_profile = add_profile_to_account(create_barn(api, "Cedar Farm"), barn.owner, "Ann Maple")

    barn.owner.request("DELETE", f"/barns/{barn.id}").raise_for_status()

    [account_profile] = barn.owner.request("GET", "/profiles").json()
    assert account_profile["profile"]["id"] == other_profile.id


def test_pull_from_a_deleted_barn_returns_410(barn):
    barn.owner.request("DELETE", f"/barns/{barn.id}").raise_for_status()

    assert get_error(barn.client.request("GET", "/sync")) == (410, "profile_deleted")


def test_deleting_a_barn_notifies_its_members_and_every_delegate(barn):
    readers = [barn.client, add_delegate(barn.client), add_delegate(barn.owner, "ann@example.com")]

    barn.owner.request("DELETE", f"/barns/{barn.id}").raise_for_status()

    notice_counts = [len(reader.request("GET", "/account/notices").json()) for reader in readers]
    assert notice_counts == [1, 1, 1]


def test_deleting_another_barn_returns_404(api, barn):
    response = barn.owner.request("DELETE", f"/barns/{create_barn(api, 'Cedar Farm').id}")

    assert get_error(response) == (404, "not_found")
