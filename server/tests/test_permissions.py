import json
from datetime import datetime
from pathlib import Path

import pytest

from tackboard.core.errors import ApiError
from tackboard.models import Barn, Booking, Profile
from tackboard.permissions import (
    can_edit_horse,
    can_manage_barn,
    can_manage_profile,
    can_manage_schedule,
    can_see_booking,
    check_write_access,
    is_client,
    is_staff,
    is_staff_for_booking,
    is_trainer,
)

CONTRACT_PATH = Path(__file__).parents[2] / "contract" / "permission-cases.json"
CONTRACT = json.loads(CONTRACT_PATH.read_text())
BARN = Barn(owner_profile_id=CONTRACT["barn"]["ownerProfileId"])

PERMISSIONS = {
    "isTrainer": lambda actor, _: is_trainer(actor),
    "isClient": lambda actor, _: is_client(actor),
    "isStaff": lambda actor, _: is_staff(actor),
    "canManageBarn": lambda actor, _: can_manage_barn(actor),
    "canManageProfile": lambda actor, case: can_manage_profile(actor, case["profileId"]),
    "canManageSchedule": lambda actor, case: can_manage_schedule(actor, case["profileId"]),
    "isStaffForBooking": lambda actor, case: is_staff_for_booking(actor, build_booking(case)),
    "canSeeBooking": lambda actor, case: can_see_booking(actor, build_booking(case)),
    "canEditHorse": lambda actor, case: can_edit_horse(actor, BARN, case["profileId"]),
}


def build_booking(case):
    return Booking(
        trainer_profile_id=case["booking"]["trainerProfileId"],
        client_profile_id=case["booking"]["clientProfileId"],
    )


def parse_instant(text):
    return datetime.fromisoformat(text) if text else None


def find_write_error_code(barn, profile):
    try:
        check_write_access(barn=barn, profile=profile, now=parse_instant(CONTRACT["now"]))
    except ApiError as error:
        return error.body.code
    return None


@pytest.mark.parametrize(
    "case", CONTRACT["permissionCases"], ids=lambda case: f"{case['permission']}: {case['name']}"
)
def test_permission_matches_contract(case):
    has_permission = PERMISSIONS[case["permission"]]
    profiles = [Profile(**fields) for fields in CONTRACT["profiles"]]

    permitted_ids = [actor.id for actor in profiles if has_permission(actor, case)]

    assert permitted_ids == case["expectedProfileIds"]


@pytest.mark.parametrize("case", CONTRACT["writeAccessCases"], ids=lambda case: case["name"])
def test_check_write_access_matches_contract(case):
    barn = Barn(trial_ends_at=parse_instant(case.get("barnAccessEndsAt")))
    profile = Profile(
        state=case["state"], trial_ends_at=parse_instant(case.get("profileAccessEndsAt"))
    )

    assert find_write_error_code(barn, profile) == case["expectedCode"]
