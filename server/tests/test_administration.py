"""The operator's commands that find and change several profiles, barns and accounts."""

from datetime import UTC, datetime
from operator import attrgetter

import pytest

from tests.support.accounts import EMAIL
from tests.support.factories import create_barn
from tests.support.memberships import add_applicant, create_listed_barn
from tests.support.photos import COVER_PHOTO_PATH, upload_photo
from tests.support.profile_client import generate_id
from tests.support.records import get_revision, pull_record
from tests.support.responses import get_error

EXPIRY = "2027-06-01T00:00:00Z"
GRANT_COMMAND = f"set-subscription --expires-at {EXPIRY}"


def get_expiry(barn, member):
    return pull_record(barn.owner, "profiles", member.id)["subscriptionExpiresAt"]


@pytest.mark.parametrize("query", ["zoe", '"  O\'NEIL  Zoë "', "maple zoe", EMAIL.upper()])
def test_profile_is_found_by_name_barn_or_email(barn, run_command, query):
    client = barn.add_client("Zoë O’Neil", email=EMAIL)

    _header, *rows = run_command(f"find-profiles {query}").output.splitlines()

    assert [row.split("\t")[:6] for row in rows] == [
        [client.id, "Zoë O’Neil", "client", "Maple Stables", EMAIL, "active"]
    ]


@pytest.mark.parametrize("query", ["{barn.client.id}", "{barn.id} emma"])
def test_profile_is_found_by_its_id_or_its_barns(barn, run_command, query):
    _header, *rows = run_command(f"find-profiles {query.format(barn=barn)}").output.splitlines()

    assert [row.split("\t")[0] for row in rows] == [barn.client.id]


def test_search_without_a_match_fails(barn, run_command):
    result = run_command("find-profiles %")

    assert (result.exit_code, result.output) == (1, "Error: no profile matches '%'\n")


def test_repeated_profile_id_grants_each(barn, run_command):
    run_command(f"{GRANT_COMMAND} --profile-id {barn.client.id} --profile-id {barn.trainer.id}")

    assert [get_expiry(barn, member) for member in (barn.client, barn.trainer)] == [EXPIRY] * 2


def test_one_unknown_profile_id_grants_none(barn, run_command):
    run_command(f"{GRANT_COMMAND} --profile-id {barn.client.id} --profile-id {generate_id()}")

    assert get_expiry(barn, barn.client) is None


def test_include_members_grants_only_the_members_of_that_barn(api, barn, run_command):
    applicant, other_barn = add_applicant(barn), create_barn(api)

    run_command(f"{GRANT_COMMAND} --profile-id {barn.owner.id} --include-members")

    assert [get_expiry(barn, member) for member in (barn.client, barn.trainer)] == [EXPIRY] * 2
    assert [get_expiry(barn, applicant), get_expiry(other_barn, other_barn.client)] == [None] * 2


def test_include_members_keeps_a_longer_subscription(barn, run_command):
    client = barn.add_client(subscription_expires_at=datetime(2028, 1, 1, tzinfo=UTC))

    run_command(f"{GRANT_COMMAND} --profile-id {barn.owner.id} --include-members")

    assert get_expiry(barn, client) == "2028-01-01T00:00:00Z"


@pytest.mark.parametrize("command", [f"{GRANT_COMMAND} --include-members", "unlist-barn"])
def test_command_for_a_barn_refuses_a_member_profile(barn, run_command, command):
    result = run_command(f"{command} --profile-id {barn.client.id}")

    assert result.output == f"Error: profile {barn.client.id} is not a barn profile\n"


@pytest.mark.parametrize(
    "get_id", [attrgetter("owner.id"), attrgetter("id")], ids=["profile", "barn"]
)
def test_barn_is_unlisted_by_its_profiles_id_or_its_own(api, run_command, get_id):
    barn = create_listed_barn(api)

    run_command(f"unlist-barn --profile-id {get_id(barn)}")

    assert api.get("/barns").json()["items"] == []


def test_cover_of_an_unlisted_barn_is_not_public(api, run_command):
    barn = create_listed_barn(api)
    photo_id = upload_photo(barn.owner, COVER_PHOTO_PATH)

    run_command(f"unlist-barn --profile-id {barn.owner.id}")

    assert api.get(f"/photos/{photo_id}").status_code == 404


def test_unlisting_arrives_in_the_next_pull(api, run_command):
    barn = create_listed_barn(api)
    revision = get_revision(barn)

    run_command(f"unlist-barn --profile-id {barn.owner.id}")

    assert barn.owner.pull_changes(revision)["barn"]["listed"] is False


def test_unlisting_can_be_undone(api, run_command):
    barn = create_listed_barn(api)
    run_command(f"unlist-barn --profile-id {barn.owner.id}")

    run_command(f"unlist-barn --profile-id {barn.owner.id} --undo")

    assert [item["id"] for item in api.get("/barns").json()["items"]] == [barn.id]


@pytest.mark.parametrize("option", ["--email EMMA@example.com", "--profile-id {profile_id}"])
def test_account_is_deleted_by_email_or_profile(barn, run_command, option):
    client = barn.add_client(email=EMAIL)

    run_command(f"delete-account --yes {option.format(profile_id=client.id)}")

    assert get_error(client.request("GET", "/sync")) == (410, "account_deleted")
    assert pull_record(barn.owner, "profiles", client.id)["displayName"] == "Former member"


def test_deletion_prompt_names_an_owned_barn(barn, run_command):
    result = run_command(f"delete-account --profile-id {barn.owner.id}", input="n\n")

    assert "the whole barn Maple Stables" in result.output


def test_declined_deletion_keeps_the_account(barn, run_command):
    run_command(f"delete-account --profile-id {barn.owner.id}", input="n\n")

    assert barn.owner.request("GET", "/sync").status_code == 200


@pytest.mark.parametrize(
    ("options", "expected_error"),
    [
        ("", "exactly one"),
        (f"--email {EMAIL} --email leo@example.com", "exactly one"),
        (f"--email {EMAIL}", f"{EMAIL} has no account"),
    ],
)
def test_deletion_needs_one_existing_account(run_command, options, expected_error):
    assert expected_error in run_command(f"delete-account --yes {options}").output
