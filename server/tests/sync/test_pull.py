def test_first_pull_is_a_snapshot(barn):
    assert barn.client.pull_changes(since=0)["isSnapshot"] is True


def test_pull_at_the_current_revision_returns_no_records(barn):
    revision = barn.client.pull_changes()["revision"]

    changes = barn.client.pull_changes(since=revision)

    assert {key for key, value in changes.items() if value} == {"revision", "serverTime"}


def test_incremental_pull_returns_only_changed_rows(barn):
    revision = barn.owner.pull_changes()["revision"]
    new_client = barn.add_client()

    changes = barn.owner.pull_changes(since=revision)

    assert [profile["id"] for profile in changes["profiles"]] == [new_client.id]
