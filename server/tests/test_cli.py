from datetime import timedelta

import pytest
from sqlalchemy import update

from tackboard.models import Barn
from tackboard.subscriptions.jobs import store_due_state_changes
from tests.support.factories import create_barn
from tests.support.memberships import add_applicant, create_listed_barn
from tests.support.profile_client import generate_id
from tests.support.records import pull_record, pull_values

PAST_DATE = "2027-01-01"
FUTURE_DATE = "2027-06-01"


def test_subscribed_barn_is_listed_once_its_trial_is_ended(barn, run_command):
    run_command(f"set-subscription --profile-id {barn.owner.id} --expires-at {FUTURE_DATE}")

    run_command(f"set-trial-end --profile-id {barn.owner.id} --ends-at {PAST_DATE}")

    assert barn.owner.pull_changes()["barn"]["listed"] is True


def test_command_prints_the_new_state(barn, run_command):
    result = run_command(f"set-trial-end --profile-id {barn.owner.id} --ends-at {PAST_DATE}")

    assert result.output == (
        f"Barn Maple Stables (profile {barn.owner.id}) is expired; "
        "access ends: 2027-01-01 00:00:00+00:00\n"
    )


def test_operator_can_shorten_a_subscription(api, run_command):
    barn = create_listed_barn(api)

    run_command(f"set-subscription --profile-id {barn.owner.id} --expires-at {PAST_DATE}")

    assert barn.owner.pull_changes()["barn"]["state"] == "expired"


@pytest.mark.parametrize(
    ("state", "ends_at", "expected_state"),
    [("trialFaceToFace", PAST_DATE, "expired"), ("expired", FUTURE_DATE, "trialFaceToFace")],
)
def test_trial_end_sets_the_state_of_a_member(barn, run_command, state, ends_at, expected_state):
    client = barn.add_client(state=state, face_to_face=True)

    run_command(f"set-trial-end --profile-id {client.id} --ends-at {ends_at}")

    assert pull_record(client, "profiles", client.id)["state"] == expected_state


def test_extended_trial_gets_another_reminder(barn, collaborators, run_command):
    for ends_at in ("2027-01-12", "2027-01-13"):
        run_command(f"set-trial-end --profile-id {barn.client.id} --ends-at {ends_at}")
        store_due_state_changes(collaborators)

    assert pull_values(barn.client, "notifications", "type") == ["trialEnding"] * 2


@pytest.mark.parametrize(
    "ends_at",
    ["2027-06-01", "2027-06-01T00:00", "2027-06-01T00:00:00.000Z", "2027-05-31T20:00-04:00"],
)
def test_time_is_utc_unless_it_has_an_offset(barn, run_command, ends_at):
    run_command(f"set-trial-end --profile-id {barn.owner.id} --ends-at {ends_at}")

    assert barn.owner.pull_changes()["barn"]["trialEndsAt"] == "2027-06-01T00:00:00Z"


@pytest.mark.parametrize("ends_at", ["tomorrow", "9999-12-31"])
def test_invalid_time_is_a_usage_error(barn, run_command, ends_at):
    result = run_command(f"set-trial-end --profile-id {barn.owner.id} --ends-at {ends_at}")

    assert result.exit_code == 2
    assert "Invalid value for '--ends-at'" in result.output


def test_unknown_profile_is_reported_in_one_line(run_command):
    profile_id = generate_id()

    result = run_command(f"set-subscription --profile-id {profile_id} --expires-at {FUTURE_DATE}")

    assert (result.exit_code, result.output) == (1, f"Error: Profile {profile_id} does not exist\n")


def test_missing_setting_is_reported_by_its_variable(run_command):
    result = run_command("find-profiles emma", env={"SMTP_HOST": None})

    assert (result.exit_code, result.output) == (1, "Error: SMTP_HOST: Field required\n")


def test_unreachable_database_is_reported_without_a_traceback(run_command, unused_socket):
    host, port = unused_socket.getsockname()

    result = run_command("migrate", env={"DATABASE_URL": f"postgresql://{host}:{port}/tackboard"})

    assert result.output.startswith("Error: the database is unavailable: ")


def test_trial_end_is_refused_for_a_profile_without_a_trial(barn, run_command):
    applicant = add_applicant(barn)

    result = run_command(f"set-trial-end --profile-id {applicant.id} --ends-at {FUTURE_DATE}")

    assert (result.exit_code, result.output) == (1, f"Error: profile {applicant.id} has no trial\n")


@pytest.mark.parametrize("lost_revision_count", [0, 1, 1_000_000])
def test_reset_sync_makes_every_phone_take_a_snapshot(api, run_command, lost_revision_count):
    clients = [create_barn(api).client for _ in range(2)]
    since = clients[0].pull_changes()["revision"] + lost_revision_count

    run_command("reset-sync")

    responses = [client.pull_changes(since) for client in clients]
    assert all(response["isSnapshot"] and response["revision"] > since for response in responses)


def test_reset_sync_works_when_one_backup_is_restored_twice(barn, clock, engine, run_command):
    backup_revision = barn.client.pull_changes()["revision"]
    run_command("reset-sync")
    since = barn.client.pull_changes()["revision"]
    clock.shift(timedelta(minutes=5))
    with engine.begin() as connection:
        connection.execute(update(Barn).values(revision=backup_revision))

    run_command("reset-sync")

    assert barn.client.pull_changes(since)["isSnapshot"] is True


def test_pulls_are_incremental_again_after_the_snapshot(barn, run_command):
    run_command("reset-sync")
    revision = barn.owner.pull_changes()["revision"]

    client = barn.add_client()

    assert pull_values(barn.owner, "profiles", "id", since=revision) == [client.id]
