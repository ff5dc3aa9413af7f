"""Every write, by every role and its delegate in every state, and with another barn's ids."""

from dataclasses import replace
from functools import partial

import pytest
from sqlalchemy.orm import sessionmaker

from dev.server.collaborators import AcceptingSubscriptionVerifier
from tackboard.models import Barn, Profile
from tests.support.actors import resolve_actor
from tests.support.dates import START_INSTANT
from tests.support.delegates import add_delegate
from tests.support.factories import create_barn
from tests.support.openapi import get_operations_by_route, list_mutation_types
from tests.support.replica import Replica
from tests.support.rows import update_row
from tests.support.writes import (
    get_write_outcome,
    list_leaves,
    prepare_account_writes,
    prepare_barn_writes,
    replace_leaf,
    send_write,
)

# "trainer" and "client" are those of the record that a write names.
MEMBERS = ("owner", "trainer", "client", "other_trainer", "other_client")
BARN_WRITES_BY_ALLOWED_ACTORS = {
    ("owner",): [
        "assignClientTrainer",
        "assignHorseTrainer",
        "deleteLevel",
        "deletePackage",
        "deleteTuition",
        "deleteVenue",
        "deleteVenueBlock",
        "saveBarn",
        "saveBarnHours",
        "saveBookingPolicy",
        "saveLevel",
        "savePackage",
        "saveTrainerDefaults",
        "saveTuition",
        "saveVenue",
        "saveVenueBlock",
        "DELETE /barn/cover-photo",
        "POST /join-code",
        "POST /memberships/owner-trainer",
        "POST /memberships/riders",
        "POST /memberships/riders/batch",
        "POST /memberships/{profile_id}/approve",
        "POST /memberships/{profile_id}/link",
        "POST /memberships/{profile_id}/reject",
        "POST /memberships/{profile_id}/remove",
        "PUT /barn/cover-photo",
    ],
    ("owner", "trainer"): [
        "createGroupClasses",
        "deleteHorseLimitOverride",
        "deleteHoursException",
        "saveHorseLimit",
        "saveHorseLimitOverride",
        "saveHoursException",
        "saveTrainerHours",
        "keepScheduleProblems",
        "reassignBookings",
        "setAttendance",
        "setTrainingOutcome",
        "updateGroupClasses",
        "waiveBooking",
    ],
    ("owner", "trainer", "other_trainer"): ["deleteBarnEvent", "saveBarnEvent", "assignRiderLevel"],
    ("owner", "client"): [
        "deleteHorse",
        "deleteHorseRestPeriod",
        "saveContactDetails",
        "saveHorse",
        "saveHorseRestPeriod",
        "saveProfile",
        "DELETE /horses/{horse_id}/photo",
        "PUT /horses/{horse_id}/photo",
    ],
    ("owner", "trainer", "client"): [
        "assignBookingHorse",
        "cancelBookings",
        "createBookings",
        "joinWaitlist",
        "leaveWaitlist",
        "moveBookings",
        "updateBookingNote",
        "updateSeries",
        "POST /bookings",
    ],
    ("owner", "trainer", "other_trainer", "client"): ["saveEventSignUp"],
    MEMBERS: ["POST /sync"],
}
# Neither role nor state affects these. No holder's account has an email.
ACCOUNT_WRITE_OUTCOMES = {
    "DELETE /account": "applied",
    "PATCH /account": "applied",
    "PUT /account/locale": "applied",
    "POST /account/email": "applied",
    "POST /auth/anonymous": "applied",
    "POST /auth/code": "applied",
    "POST /auth/refresh": "applied",
    "POST /auth/sign-out": "applied",
    "POST /auth/verify": "applied",
    "POST /barns": "email_required",
    "POST /invitations/accept": "email_required",
    "POST /join": "applied",
    "POST /memberships": "applied",
}
WITHDRAWAL = "POST /memberships/{profile_id}/withdraw"
RENEWAL = "PUT /profiles/{profile_id}/subscription"
LEAVING = "POST /memberships/{profile_id}/leave"
BARN_DELETION = "DELETE /barns/{barn_id}"
INVITATION = "POST /profiles/{profile_id}/invitations"
INVITATION_DELETION = "DELETE /profiles/{profile_id}/invitations"
REVOCATION = "DELETE /profiles/{profile_id}/delegates/{account_id}"
TRANSFER = "POST /profiles/{profile_id}/transfer"
HOLDER_WRITES = (
    BARN_DELETION,
    INVITATION,
    INVITATION_DELETION,
    LEAVING,
    REVOCATION,
    TRANSFER,
    WITHDRAWAL,
)
REFUSALS_BY_STATE = {
    "pending": "forbidden",
    "rejected": "forbidden",
    "removed": "forbidden",
    "expired member": "member_expired",
    "expired barn": "barn_expired",
}
ACTOR_STATES = [
    *((actor_name, "active") for actor_name in MEMBERS),
    ("owner", "expired barn"),
    *(
        (actor_name, state)
        for actor_name in ("trainer", "client")
        for state in ("trialFaceToFace", *REFUSALS_BY_STATE)
    ),
]
# A seat takes its trainer and venue from its class, whose id cannot change without the seat's.
IGNORED_ID_PATHS = [
    ("seats", 0, "trainerProfileId"),
    ("seats", 0, "venueId"),
    ("groupClasses", 0, "id"),
]


@pytest.fixture
def connection(engine):
    with engine.connect() as connection:
        connection.begin()
        yield connection


@pytest.fixture
def collaborators(collaborators, connection):
    """Run every transaction as a savepoint of `connection`, so that a write can be undone."""
    sessions = sessionmaker(connection, join_transaction_mode="create_savepoint")
    return replace(
        collaborators,
        write_sessions=sessions,
        read_sessions=sessions,
        subscription_verifier=AcceptingSubscriptionVerifier(),
    )


def attempt_write(connection, actor, name, arguments):
    savepoint = connection.begin_nested()
    outcome = get_write_outcome(send_write(actor, name, arguments))
    savepoint.rollback()
    return outcome


def set_state(barn, actor, state):
    if state == "expired barn":
        update_row(barn, Barn, barn.id, trial_ends_at=START_INSTANT)
    elif state == "expired member":
        update_row(barn, Profile, actor.id, trial_ends_at=START_INSTANT)
    else:
        update_row(barn, Profile, actor.id, state=state)


def build_holder_outcomes(actor_name, state):
    outcomes = {
        name: REFUSALS_BY_STATE.get(state, "applied" if actor_name in actor_names else "forbidden")
        for actor_names, names in BARN_WRITES_BY_ALLOWED_ACTORS.items()
        for name in names
    }
    outcomes[BARN_DELETION] = "applied" if actor_name == "owner" else "forbidden"
    for name, outcome in build_own_profile_outcomes(state).items():
        outcomes[name] = outcome if actor_name == "client" else "forbidden"
    return outcomes | ACCOUNT_WRITE_OUTCOMES


def build_own_profile_outcomes(state):
    """The writes that name the client's profile, none of which expiry refuses."""
    is_applicant = state in ("pending", "rejected")
    member_outcome = "forbidden" if is_applicant or state == "removed" else "applied"
    return {
        RENEWAL: "applied",
        WITHDRAWAL: "applied" if is_applicant else "invalid_state",
        LEAVING: "invalid_state" if is_applicant else "applied",
        INVITATION: member_outcome,
        INVITATION_DELETION: "applied",
        REVOCATION: "applied",
        TRANSFER: member_outcome,
    }


def build_delegate_outcomes(actor_name, state):
    return (
        build_holder_outcomes(actor_name, state)
        | dict.fromkeys(HOLDER_WRITES, "forbidden")
        | {"POST /memberships/owner-trainer": REFUSALS_BY_STATE.get(state, "forbidden")}
        # A delegate's account has an email.
        | {
            "POST /account/email": "invalid_state",
            "POST /barns": "applied",
            "POST /invitations/accept": "applied",
        }
    )


def test_table_has_every_write_route_and_mutation_type():
    routes = [route for route in get_operations_by_route() if not route.startswith("GET ")]

    assert build_holder_outcomes("owner", "active").keys() == {*routes, *list_mutation_types()}


@pytest.mark.parametrize(("actor_name", "state"), ACTOR_STATES)
def test_outcome_of_every_write_follows_role_and_state(barn, connection, actor_name, state):
    writes = prepare_barn_writes(barn) | prepare_account_writes(barn)
    actor = resolve_actor(barn, actor_name)
    set_state(barn, actor, state)

    outcomes = {name: attempt_write(connection, actor, name, writes[name]) for name in writes}

    assert outcomes == build_holder_outcomes(actor_name, state)


@pytest.mark.parametrize(("actor_name", "state"), ACTOR_STATES)
def test_delegate_has_every_outcome_of_the_holder_except_holder_writes(
    barn, connection, actor_name, state
):
    writes = prepare_barn_writes(barn) | prepare_account_writes(barn)
    delegate = add_delegate(resolve_actor(barn, actor_name))
    set_state(barn, delegate, state)

    outcomes = {name: attempt_write(connection, delegate, name, writes[name]) for name in writes}

    assert outcomes == build_delegate_outcomes(actor_name, state)


@pytest.mark.parametrize("actor_name", ["owner", "trainer", "client"])
def test_any_one_id_of_another_barn_is_refused(api, barn, connection, actor_name):
    writes = prepare_barn_writes(barn)
    other_barn = create_barn(api, "Cedar Farm")
    other_writes = prepare_barn_writes(other_barn)
    other_ids = Replica(other_barn.owner).get_records_by_id()
    attempt = partial(attempt_write, connection, resolve_actor(barn, actor_name))

    outcomes = {}
    for (name, *path), value in list_leaves(other_writes):
        # The id of a new record is replaced too, by one that the other barn uses.
        other_id = other_barn.venue_id if path[-1] == "id" and value not in other_ids else value
        if other_id in other_ids and tuple(path) not in IGNORED_ID_PATHS:
            outcomes[name, *path] = attempt(name, replace_leaf(writes[name], path, other_id))

    refusals = {"not_found", "id_in_use", "forbidden"}
    assert {case: outcome for case, outcome in outcomes.items() if outcome not in refusals} == {}
    assert set(outcomes.values()) == refusals
