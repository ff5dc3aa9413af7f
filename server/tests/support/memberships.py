"""Applicants, membership decisions, and the stored rows that those decisions affect."""

from datetime import date, timedelta
from uuid import UUID

from tackboard.bookings.models import Booking
from tackboard.group_classes.models import GroupClass, WaitlistEntry
from tests.support.accounts import build_auth_headers
from tests.support.dates import START_INSTANT, TUESDAY
from tests.support.factories import create_barn
from tests.support.profile_client import ProfileClient, generate_id
from tests.support.scheduling import store_row

TOMORROW = date.fromisoformat(TUESDAY)
TODAY = TOMORROW - timedelta(days=1)
YESTERDAY = TODAY - timedelta(days=1)
PAID_UNTIL = START_INSTANT + timedelta(days=90)


def create_listed_barn(api, name="Maple Stables", state="active"):
    return create_barn(
        api, name, state=state, trial_ends_at=START_INSTANT, subscription_expires_at=PAID_UNTIL
    )


def add_applicant(barn, role="client", display_name="Nina Park"):
    return barn.add_profile(role, display_name, state="pending", trial_ends_at=None)


def add_profile_to_account(barn, member, display_name):
    """Add a client profile to the account of `member`."""
    body = {
        "id": generate_id(),
        "joinCode": barn.join_code,
        "role": "client",
        "displayName": display_name,
    }
    barn.api.post("/join", json=body, headers=build_auth_headers(member.token)).raise_for_status()
    return ProfileClient(
        barn.api, token=member.token, account_id=member.account_id, profile_id=body["id"]
    )


def post_decision(actor, decision, subject, **body):
    return actor.request("POST", f"/memberships/{subject.id}/{decision}", json=body or None)


def pull_record(viewer, collection, record_id, since=0):
    records = viewer.pull_changes(since)[collection]
    return next((record for record in records if record["id"] == record_id), None)


def pull_values(viewer, collection, field, since=0):
    return [record[field] for record in viewer.pull_changes(since)[collection]]


def create_row(barn, model, **columns):
    """Store a row and return its id; ids are passed as strings, as the API returns them."""
    ids = {name: UUID(value) for name, value in columns.items() if name.endswith(("_id", "_by"))}
    return store_row(barn, model(**columns | ids))


def build_schedule_columns(barn):
    return {
        "state": "booked",
        "trainer_profile_id": barn.trainer.id,
        "created_by": barn.owner.id,
        "date": TOMORROW,
        "start": "10:00",
        "end": "11:00",
    }


def store_lesson(barn, **columns):
    defaults = {"kind": "lesson", "client_profile_id": barn.client.id}
    return create_row(barn, Booking, **build_schedule_columns(barn) | defaults | columns)


def store_training_day(barn, **columns):
    return store_lesson(barn, kind="training", start=None, end=None, **columns)


def store_class(barn, **columns):
    defaults = {"title": "Pony club", "capacity": 1}
    return create_row(barn, GroupClass, **build_schedule_columns(barn) | defaults | columns)


def store_waitlist_entry(barn, class_id, client, position=1):
    return create_row(
        barn, WaitlistEntry, group_class_id=class_id, client_profile_id=client.id, position=position
    )
