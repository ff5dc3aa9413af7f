from uuid import UUID, uuid4

import pytest

from tackboard.transactions.barn_jobs import update_each_barn
from tests.support.factories import create_barn

FAILING_BARN_NAME = "Oak Farm"


def set_locale(write):
    if write.barn.name == FAILING_BARN_NAME:
        raise RuntimeError
    write.barn.locale = "Hudson Valley"


def test_failure_in_one_barn_does_not_stop_the_next(api, barn, collaborators):
    barn_ids = [UUID(create_barn(api, FAILING_BARN_NAME).id), UUID(barn.id)]

    with pytest.RaisesGroup(RuntimeError):
        update_each_barn(collaborators, barn_ids, set_locale)

    assert barn.owner.pull_changes()["barn"]["locale"] == "Hudson Valley"


def test_deleted_barn_is_skipped(barn, collaborators):
    update_each_barn(collaborators, [uuid4(), UUID(barn.id)], set_locale)

    assert barn.owner.pull_changes()["barn"]["locale"] == "Hudson Valley"
