import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.support.delegates import (
    DELEGATE_EMAIL,
    accept_invitation,
    add_delegate,
    create_invitation,
    create_invitee,
    get_delegates,
    post_invitation,
    revoke_delegate,
)
from tests.support.memberships import post_decision
from tests.support.responses import get_error

INVALID_CODE = (404, "not_found")


@pytest.fixture
def code(barn):
    return create_invitation(barn.client)


@pytest.fixture
def invitee(barn):
    return create_invitee(barn.client)


def add_four_delegates(holder):
    return [add_delegate(holder, f"parent{index}@example.com") for index in range(4)]


def test_code_has_ten_unambiguous_characters(code):
    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{10}", code)


def test_accepting_returns_the_profile_that_the_account_then_lists(barn, code, invitee):
    account_profile = accept_invitation(invitee, code).json()

    assert account_profile["profile"]["accountId"] == barn.client.account_id
    assert invitee.request("GET", "/profiles").json() == [account_profile]


def test_code_is_accepted_in_lower_case_and_with_separators(code, invitee):
    assert accept_invitation(invitee, f" {code[:5]} – {code[5:]} ".lower()).status_code == 200


@pytest.mark.parametrize(
    ("age", "expected_status"), [(timedelta(days=7, seconds=-1), 200), (timedelta(days=7), 404)]
)
def test_code_expires_after_seven_days(clock, code, invitee, age, expected_status):
    clock.shift(age)

    assert accept_invitation(invitee, code).status_code == expected_status


def test_one_of_several_simultaneous_accounts_gets_the_code(barn, code):
    invitees = [create_invitee(barn.client, f"parent{index}@example.com") for index in range(4)]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda invitee: accept_invitation(invitee, code), invitees)

    assert sorted(response.status_code for response in responses) == [200, 404, 404, 404]


def test_retry_by_the_same_account_succeeds(code, invitee):
    first_response = accept_invitation(invitee, code)

    assert accept_invitation(invitee, code).json() == first_response.json()


def test_revoked_delegate_cannot_reuse_its_code(barn, code, invitee):
    accept_invitation(invitee, code)
    revoke_delegate(barn.client, invitee)

    assert get_error(accept_invitation(invitee, code)) == INVALID_CODE


def test_revoked_delegate_accepts_a_new_code(barn, code):
    delegate = add_delegate(barn.client)
    revoke_delegate(barn.client, delegate)

    assert accept_invitation(delegate, code).status_code == 200


def test_holder_cannot_consume_its_own_code(barn):
    holder = barn.add_client(email="leo@example.com")
    code = create_invitation(holder)

    assert get_error(accept_invitation(holder, code)) == (409, "invalid_state")
    assert accept_invitation(create_invitee(holder), code).status_code == 200


def test_profile_with_four_delegates_gets_no_new_code(barn):
    add_four_delegates(barn.client)

    assert post_invitation(barn.client).json()["reason"] == "delegate_limit_reached"


def test_earlier_code_adds_no_fifth_delegate(barn, code, invitee):
    add_four_delegates(barn.client)

    assert accept_invitation(invitee, code).json()["reason"] == "delegate_limit_reached"


def test_revoked_delegate_does_not_count_against_the_limit(barn, code, invitee):
    revoke_delegate(barn.client, add_four_delegates(barn.client)[0])

    assert accept_invitation(invitee, code).status_code == 200


def test_deleting_invitations_invalidates_their_codes(barn, code, invitee):
    barn.client.request("DELETE", f"/profiles/{barn.client.id}/invitations")

    assert get_error(accept_invitation(invitee, code)) == INVALID_CODE


def test_code_of_a_removed_member_is_invalid(barn, code, invitee):
    post_decision(barn.owner, "remove", barn.client)

    assert get_error(accept_invitation(invitee, code)) == INVALID_CODE


def test_ten_wrong_codes_block_the_right_one(code, invitee):
    for _ in range(10):
        assert get_error(accept_invitation(invitee, "2222222222")) == INVALID_CODE

    assert get_error(accept_invitation(invitee, code)) == (429, "rate_limited")


def test_21st_invitation_of_a_day_is_refused(barn):
    for _ in range(20):
        create_invitation(barn.client)

    assert get_error(post_invitation(barn.client)) == (429, "rate_limited")


def test_holder_lists_the_emails_of_its_delegates(barn):
    add_delegate(barn.client)

    delegates = get_delegates(barn.client).json()["delegates"]

    assert [delegate["email"] for delegate in delegates] == [DELEGATE_EMAIL]


def test_open_invitation_count_omits_used_codes(barn):
    create_invitation(barn.client)
    add_delegate(barn.client)

    assert get_delegates(barn.client).json()["openInvitationCount"] == 1
