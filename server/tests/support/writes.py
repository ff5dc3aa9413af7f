"""Valid arguments for every write: each mutation type, and each route that is not a GET.

A write is named by its mutation type, or by its method and path.
"""

import json
from copy import deepcopy
from functools import reduce
from operator import getitem

from tests.support import payloads
from tests.support.accounts import EMAIL, request_code
from tests.support.contacts import DETAILS
from tests.support.dates import FRIDAY, MONDAY, PAID_UNTIL
from tests.support.delegates import add_delegate, create_invitation
from tests.support.factories import build_lesson
from tests.support.listings import build_listing
from tests.support.memberships import add_applicant, create_listed_barn
from tests.support.photos import encode_image, put_photo
from tests.support.profile_client import build_mutation, generate_id
from tests.support.records import get_outcome
from tests.support.scheduling import build_group_class, build_move, build_seat, build_training_day


def prepare_barn_writes(barn):
    """Store one record of each kind, and return the arguments of each write to the barn.

    Every record that has a trainer or a client has `barn.trainer` or `barn.client`.
    """
    saves = build_saves(barn)
    horse_id = saves["saveHorse"]["id"]
    level_id = saves["saveLevel"]["id"]
    lesson = build_lesson(barn, seriesId=generate_id(), date=MONDAY)
    training_day = build_training_day(barn, horse_id, date=MONDAY)
    group_class = build_group_class(barn, date=MONDAY, capacity=1)
    empty_class = build_group_class(barn, date=FRIDAY)
    seat = build_seat(group_class, barn.add_client())
    entry = {
        "id": generate_id(),
        "groupClassId": group_class["id"],
        "clientProfileId": barn.client.id,
        "horseId": horse_id,
    }
    creations = {
        "saveBarn": build_listing(newCategoryNames=["Polo"]),
        "createBookings": {"bookings": [lesson, training_day]},
        "createGroupClasses": {"groupClasses": [group_class, empty_class], "seats": [seat]},
        "joinWaitlist": entry,
    }
    mutations = [build_mutation(*item) for item in (saves | creations).items()]
    results = barn.owner.push_mutations(*mutations)
    assert {result["status"] for result in results} == {"applied"}, results

    [category_id] = barn.owner.pull_changes()["barn"]["categoryIds"]
    details = {"date": FRIDAY, "categoryId": category_id, "offSiteText": "North field"}
    new_lesson = build_lesson(barn, **details, horseId=horse_id, note="Bring boots")
    new_class = build_group_class(barn, **details, start="13:00", end="14:00", minLevelId=level_id)
    trainer = {"trainerProfileId": barn.trainer.id}
    applicant = {"profile_id": add_applicant(barn).id}
    profile = {"displayName": "Ava Hill", "offersLessons": True, "offersTraining": True}
    rider = trainer | {"id": generate_id(), "displayName": "Ava Hill", "phone": "555-0142"}
    return saves | {
        "saveBarn": build_listing(
            categoryIds=[category_id], description="Two arenas", locale="Ohio", websiteUrl="a.com"
        ),
        "saveProfile": profile | {"id": barn.client.id},
        "assignClientTrainer": trainer | {"clientProfileId": barn.client.id},
        "assignHorseTrainer": trainer | {"horseId": horse_id},
        "deleteBarnEvent": {"barnEventId": saves["saveBarnEvent"]["id"]},
        "deleteHorse": {"horseId": horse_id},
        "deleteHorseRestPeriod": {"horseRestPeriodId": saves["saveHorseRestPeriod"]["id"]},
        "deleteHorseLimitOverride": {"horseLimitOverrideId": saves["saveHorseLimitOverride"]["id"]},
        "deleteHoursException": {"hoursExceptionId": saves["saveHoursException"]["id"]},
        "deleteLevel": {"levelId": level_id},
        "deletePackage": {"packageId": saves["savePackage"]["id"]},
        "deleteTuition": {"tuitionId": saves["saveTuition"]["id"]},
        "deleteVenue": {"venueId": barn.venue_id},
        "deleteVenueBlock": {"venueBlockId": saves["saveVenueBlock"]["id"]},
        "createBookings": {"bookings": [new_lesson]},
        "moveBookings": {"moves": [build_move(lesson, date=FRIDAY)]},
        "updateSeries": trainer
        | {
            "id": lesson["seriesId"],
            "occurrenceId": lesson["id"],
            "date": FRIDAY,
            "venueId": barn.venue_id,
            "horseId": horse_id,
            "note": "Bring boots",
        },
        "reassignBookings": trainer
        | {"bookingIds": [lesson["id"]], "groupClassIds": [group_class["id"]]}
        | {"venueId": saves["saveVenue"]["id"], "reason": "Rain"},
        "cancelBookings": {"bookingIds": [lesson["id"]], "reason": "Snow"},
        "updateBookingNote": {"bookingId": lesson["id"], "note": "Bring boots"},
        "assignBookingHorse": {"bookingIds": [lesson["id"]], "horseId": horse_id},
        "keepScheduleProblems": {"code": "trainer_away", "bookingIds": [lesson["id"]]},
        "waiveBooking": {"bookingId": lesson["id"], "isWaived": True},
        "setAttendance": {"bookingId": lesson["id"], "attendance": "noShow"},
        "setTrainingOutcome": {"bookingId": training_day["id"], "trainingOutcome": "ridden"},
        "createGroupClasses": {
            "groupClasses": [new_class],
            "seats": [build_seat(new_class, barn.client, horseId=horse_id)],
        },
        "updateGroupClasses": {"groupClasses": [empty_class | details | {"minLevelId": level_id}]},
        "joinWaitlist": entry | {"id": generate_id(), "groupClassId": empty_class["id"]},
        "leaveWaitlist": {"waitlistEntryId": entry["id"]},
        "POST /sync": {"mutations": []},
        "POST /bookings": {"bookings": [new_lesson]},
        "POST /join-code": {},
        "POST /memberships/riders": rider,
        "POST /memberships/riders/batch": {"riders": [rider]},
        "POST /memberships/owner-trainer": profile | {"id": generate_id()},
        "POST /memberships/{profile_id}/approve": applicant | trainer,
        "POST /memberships/{profile_id}/reject": applicant,
        "POST /memberships/{profile_id}/withdraw": {"profile_id": barn.client.id},
        "POST /memberships/{profile_id}/leave": {"profile_id": barn.client.id},
        "POST /memberships/{profile_id}/remove": {
            "profile_id": barn.add_trainer().id,
            "replacementTrainerProfileId": barn.trainer.id,
        },
        "POST /memberships/{profile_id}/link": applicant | {"linkedFromProfileId": barn.client.id},
        "PUT /horses/{horse_id}/photo": {"horse_id": horse_id},
        "DELETE /horses/{horse_id}/photo": {"horse_id": horse_id},
        "DELETE /barns/{barn_id}": {"barn_id": barn.id},
        "PUT /barn/cover-photo": {},
        "DELETE /barn/cover-photo": {},
    }


def build_saves(barn):
    level = {"id": generate_id(), "name": "Novice", "rank": 1}
    horse = payloads.build_horse(barn, minLevelId=level["id"])
    event = payloads.build_event(horseIds=[horse["id"]], hasSignUp=True, note="Bring them in")
    weekly = [{"weekday": weekday, "start": "09:00", "end": "17:00"} for weekday in (1, 5)]
    return {
        "saveBarnHours": payloads.build_barn_hours(barn, weekly=weekly, cancellationNoticeHours=1),
        "saveTrainerDefaults": payloads.build_trainer_defaults(barn),
        "saveTrainerHours": payloads.build_trainer_hours(barn, weekly=weekly, slotMinutes=60),
        "saveHoursException": payloads.build_hours_exception(barn),
        "saveHorseLimit": payloads.build_horse_limit(barn),
        "saveHorseLimitOverride": payloads.build_horse_limit_override(barn),
        "saveVenue": payloads.build_venue(barn),
        "saveVenueBlock": payloads.build_venue_block(barn),
        "savePackage": payloads.build_package(barn),
        "saveTuition": payloads.build_tuition(barn),
        "saveContactDetails": DETAILS | {"profileId": barn.client.id},
        "saveBookingPolicy": {"maxDaysAhead": 60, "maxUpcomingLessons": 20},
        "saveLevel": level,
        "assignRiderLevel": {"clientProfileId": barn.client.id, "levelId": level["id"]},
        "saveHorse": horse,
        "saveHorseRestPeriod": payloads.build_rest_period(horse),
        "saveBarnEvent": event,
        "saveEventSignUp": {
            "barnEventId": event["id"],
            "profileId": barn.client.id,
            "isGoing": True,
        },
    }


def prepare_account_writes(barn):
    """Return the arguments of each write that an account makes, and not one of its profiles."""
    listed_barn = create_listed_barn(barn.api, "Oak Hill")
    verification = {"email": EMAIL, "code": request_code(barn.api)}
    applicant = {"id": generate_id(), "role": "client", "displayName": "Nina Park"}
    client = {"profile_id": barn.client.id}
    delegate_id = add_delegate(barn.client, "parent@example.com").account_id
    return {
        "POST /auth/anonymous": {},
        "POST /auth/code": {"email": "leo@example.com"},
        "POST /auth/verify": verification,
        "POST /auth/refresh": {},
        "POST /auth/sign-out": {},
        "PATCH /account": {"emailNotificationsEnabled": False},
        "PUT /account/locale": {"languageTag": "en-GB"},
        "POST /account/email": verification,
        "DELETE /account": {},
        "POST /barns": build_listing(id=generate_id()),
        "POST /join": applicant | {"joinCode": listed_barn.join_code},
        "POST /memberships": applicant | {"barnId": listed_barn.id},
        "POST /invitations/accept": {"code": create_invitation(listed_barn.client)},
        "POST /profiles/{profile_id}/invitations": client,
        "DELETE /profiles/{profile_id}/invitations": client,
        "DELETE /profiles/{profile_id}/delegates/{account_id}": client
        | {"account_id": delegate_id},
        "POST /profiles/{profile_id}/transfer": client | {"accountId": delegate_id},
        "PUT /profiles/{profile_id}/subscription": {
            "profile_id": barn.client.id,
            "active": True,
            "expiresAt": PAID_UNTIL.isoformat(),
        },
    }


def send_write(actor, name, arguments):
    """Send `arguments` as the body; those in snake case also fill the path."""
    if " " not in name:
        return send_write(actor, "POST /sync", {"mutations": [build_mutation(name, arguments)]})
    method, path = name.format(**arguments).split()
    if method == "PUT" and path.endswith("photo"):
        return put_photo(actor, path, encode_image())
    # Encoded here, because the HTTP client's own encoder refuses a lone surrogate.
    headers = actor.headers | {"Content-Type": "application/json"}
    return actor.api.request(method, path, headers=headers, content=json.dumps(arguments))


def get_write_outcome(response):
    """Return the error code of a refused request or mutation, or else the mutation's status."""
    body = response.json() if response.content else {}
    if response.is_error:
        return body["code"]
    results = body.get("results") if isinstance(body, dict) else None
    return get_outcome(results[0]) if results else "applied"


def list_leaves(value, path=()):
    """Return the path and the value of each scalar in nested dictionaries and lists."""
    if not isinstance(value, dict | list):
        return [(path, value)]
    children = value.items() if isinstance(value, dict) else enumerate(value)
    return [leaf for key, child in children for leaf in list_leaves(child, (*path, key))]


def replace_leaf(arguments, path, value):
    copy = deepcopy(arguments)
    reduce(getitem, path[:-1], copy)[path[-1]] = value
    return copy
