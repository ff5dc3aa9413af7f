import pytest

from tackboard import models
from tackboard.barns import categories
from tackboard.barns import service as barn_service
from tackboard.horses import limits as horse_limits
from tackboard.memberships import sign_up
from tackboard.transactions import record_limits
from tackboard.transactions.record_limits import MAX_COUNTS_PER_BARN
from tests.support import payloads
from tests.support.accounts import build_auth_headers, sign_in
from tests.support.delegates import add_delegate, transfer_profile
from tests.support.factories import create_barn
from tests.support.listings import build_listing, save_listing
from tests.support.memberships import add_applicant, create_listed_barn, post_decision
from tests.support.profile_client import build_mutation, generate_id
from tests.support.records import apply_mutation, create_horse, get_outcome
from tests.support.responses import get_error

# One for each barn or member, or for each member and class or event.
UNIQUE_MODELS = {
    models.Assignment,
    models.BarnHours,
    models.BookingPolicy,
    models.ContactDetails,
    models.EventSignUp,
    models.HorseLimit,
    models.RiderLevel,
    models.TrainerDefaults,
    models.TrainerHours,
    models.WaitlistEntry,
}
DERIVED_MODELS = {models.MirroredBusyTime, models.Notification}
MODELS_LIMITED_PER_MEMBER = {
    models.Booking,
    models.GroupClass,
    models.Horse,
    models.HorseRestPeriod,
    models.Series,
}


def post_rider(barn):
    body = {"id": generate_id(), "displayName": "Ava Hill"}
    return barn.owner.request("POST", "/memberships/riders", json=body)


def post_application(barn, path):
    target = {"joinCode": barn.join_code} if path == "/join" else {"barnId": barn.id}
    body = {"id": generate_id(), "role": "client", "displayName": "Ava Hill"} | target
    return barn.api.post(path, json=body, headers=build_auth_headers(sign_in(barn.api)["token"]))


def test_every_synced_model_has_a_limit():
    bounded_models = UNIQUE_MODELS | DERIVED_MODELS | MODELS_LIMITED_PER_MEMBER

    assert set(models.SYNCED_MODELS) - bounded_models == set(MAX_COUNTS_PER_BARN)


@pytest.mark.parametrize(
    ("model", "mutation_type", "build_payload"),
    [
        (models.BarnEvent, "saveBarnEvent", lambda _: payloads.build_event()),
        (models.HorseLimitOverride, "saveHorseLimitOverride", payloads.build_horse_limit_override),
        (models.HoursException, "saveHoursException", payloads.build_hours_exception),
        (models.Level, "saveLevel", lambda _: {"id": generate_id(), "name": "Novice", "rank": 1}),
        (models.Package, "savePackage", payloads.build_package),
        (models.Tuition, "saveTuition", payloads.build_tuition),
        (models.VenueBlock, "saveVenueBlock", payloads.build_venue_block),
    ],
)
def test_record_past_the_limit_is_refused_and_the_stored_one_stays_editable(
    barn, monkeypatch, model, mutation_type, build_payload
):
    monkeypatch.setitem(MAX_COUNTS_PER_BARN, model, 1)
    stored_payload = apply_mutation(barn.owner, mutation_type, build_payload(barn))

    results = [
        barn.owner.push_mutation(mutation_type, payload)
        for payload in (build_payload(barn), stored_payload)
    ]

    assert list(map(get_outcome, results)) == ["limit_reached", "applied"]


def test_records_of_other_barns_do_not_count(api, barn, monkeypatch):
    monkeypatch.setitem(MAX_COUNTS_PER_BARN, models.Venue, 2)
    create_barn(api)

    result = barn.owner.push_mutation("saveVenue", payloads.build_venue(barn))

    assert get_outcome(result) == "applied"


def test_deleted_record_does_not_count(barn, monkeypatch):
    monkeypatch.setitem(MAX_COUNTS_PER_BARN, models.Venue, 1)
    apply_mutation(barn.owner, "deleteVenue", {"venueId": barn.venue_id})

    result = barn.owner.push_mutation("saveVenue", payloads.build_venue(barn))

    assert get_outcome(result) == "applied"


def test_deleted_records_count_toward_ten_times_the_limit(barn, monkeypatch):
    monkeypatch.setattr(horse_limits, "MAX_MEMBER_HORSE_COUNT", 1)
    for _ in range(10):
        apply_mutation(barn.client, "deleteHorse", {"horseId": create_horse(barn)["id"]})

    result = barn.client.push_mutation("saveHorse", payloads.build_horse(barn))

    assert get_outcome(result) == "limit_reached"


def test_member_past_the_limit_is_refused(barn, monkeypatch):
    monkeypatch.setitem(MAX_COUNTS_PER_BARN, models.Profile, 3)

    assert get_error(post_rider(barn)) == (409, "limit_reached")


def test_removed_member_does_not_count(barn, monkeypatch):
    monkeypatch.setitem(MAX_COUNTS_PER_BARN, models.Profile, 3)

    post_decision(barn.owner, "remove", barn.client).raise_for_status()

    assert post_rider(barn).status_code == 201


def test_client_has_at_most_100_horses(barn):
    mutations = [build_mutation("saveHorse", payloads.build_horse(barn)) for _ in range(101)]
    create_horse(barn, ownerProfileId=barn.owner.id)

    results = barn.client.push_mutations(*mutations)

    assert list(map(get_outcome, results)) == ["applied"] * 100 + ["limit_reached"]
    assert results[-1]["reason"] == "too_many_horses"


def test_rest_periods_are_counted_over_all_horses_of_an_owner(barn, monkeypatch):
    monkeypatch.setattr(horse_limits, "MAX_MEMBER_REST_PERIOD_COUNT", 1)
    periods = [payloads.build_rest_period(create_horse(barn)) for _ in range(2)]

    results = [barn.client.push_mutation("saveHorseRestPeriod", period) for period in periods]

    assert list(map(get_outcome, results)) == ["applied", "limit_reached"]


def test_account_creates_at_most_20_barns(api):
    headers = build_auth_headers(sign_in(api)["token"])

    responses = [
        api.post("/barns", json=build_listing(id=generate_id()), headers=headers) for _ in range(21)
    ]

    assert [response.status_code for response in responses] == [201] * 20 + [409]
    assert responses[-1].json()["reason"] == "too_many_barns"


def test_barn_is_not_transferred_to_an_account_at_its_limit(barn, monkeypatch):
    monkeypatch.setattr(barn_service, "MAX_OWNED_BARN_COUNT", 0)

    response = transfer_profile(barn.owner, add_delegate(barn.owner))

    assert get_error(response) == (409, "limit_reached")


def test_category_past_the_limit_is_refused(barn, monkeypatch):
    monkeypatch.setattr(categories, "MAX_AVAILABLE_CATEGORY_COUNT", 1)

    results = [save_listing(barn, newCategoryNames=[name]) for name in ("Dressage", "Jousting")]

    assert list(map(get_outcome, results)) == ["applied", "limit_reached"]


@pytest.mark.parametrize(("path", "expected_status_code"), [("/memberships", 409), ("/join", 201)])
def test_applicant_limit_does_not_bind_a_join_code(api, monkeypatch, path, expected_status_code):
    monkeypatch.setattr(sign_up, "MAX_APPLICANT_COUNT", 1)
    barn = create_listed_barn(api)
    add_applicant(barn)

    assert post_application(barn, path).status_code == expected_status_code


@pytest.mark.parametrize("path", ["/memberships", "/join"])
def test_closed_requests_count_toward_no_limit(api, monkeypatch, path):
    monkeypatch.setattr(record_limits, "STORED_ROW_FACTOR", 1)
    monkeypatch.setattr(sign_up, "MAX_APPLICANT_COUNT", 1)
    monkeypatch.setitem(MAX_COUNTS_PER_BARN, models.Profile, 4)
    barn = create_listed_barn(api)
    applicant = add_applicant(barn)
    post_decision(applicant, "withdraw", applicant).raise_for_status()

    assert post_application(barn, path).status_code == 201
