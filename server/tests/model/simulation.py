"""Phones with skewed clocks that change one barn over an unreliable network."""

import json
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import timedelta

from tackboard.core.clock import get_current_instant
from tackboard.subscriptions.jobs import store_due_state_changes
from tests.model.effects import assert_effect
from tests.model.field_history import FieldHistory
from tests.model.generator import NoCandidateError, PayloadGenerator
from tests.model.invariants import assert_booking_rules, assert_privacy
from tests.support.profile_client import build_mutation
from tests.support.replica import Replica
from tests.support.responses import get_error

CLOCK_SKEW_MINUTES = [0, 0, 0, -1, -60, 60, 24 * 60]
SCHEDULE_MUTATION_SHARE = 0.6


@dataclass
class Phone:
    replica: Replica
    clock_skew: timedelta
    queue: list = field(default_factory=list)


class Simulation:
    def __init__(self, random, clock, barn, profiles):
        self.random = random
        self.clock = clock
        self.barn = barn
        self.phones = [
            Phone(Replica(profile), timedelta(minutes=random.choice(CLOCK_SKEW_MINUTES)))
            for profile in profiles
        ]
        # Pulls after every write, so it shows what each one changed.
        self.observer = Replica(barn.owner)
        self.field_history = FieldHistory(self.observer)
        self.sent_batches = []
        self.results_by_id = {}
        self.linked_past_ids = set()
        # In the order of linking, so that replacing them one by one follows a chain.
        self.new_profile_ids_by_old_id = {}

    def run_step(self):
        weights_by_action = {
            self.sync_phone: 10,
            self.lose_response: 4,
            self.stay_offline: 4,
            self.replay_batch: 2,
            self.decide_membership: 1,
        }
        phone = self.random.choice(self.phones)
        self.advance_clock()
        for _ in range(self.random.randint(1, 3)):
            self.enqueue_mutation(phone, self.choose_mutation_type(phone))
        [action] = self.random.choices(list(weights_by_action), weights_by_action.values())
        action(phone)

    def edit_concurrently(self, phones, mutation_type):
        """Queue an edit on each of `phones`, and deliver the edits in another order."""
        for phone in phones:
            self.clock.shift(timedelta(minutes=1))
            self.enqueue_mutation(phone, mutation_type)
        for phone in self.random.sample(phones, len(phones)):
            self.sync_phone(phone)

    def advance_clock(self):
        """Run the scheduled job when the UTC date changes, which is when a trial can end."""
        previous_date = get_current_instant().date()
        self.clock.shift(timedelta(minutes=self.random.choice([0, 1, 1, 30, 600])))
        if get_current_instant().date() != previous_date:
            store_due_state_changes(self.barn.api.app.state.collaborators)
            self.observe_write(may_change_records=True)

    def choose_mutation_type(self, phone):
        generator = PayloadGenerator(self.random, phone.replica)
        builders = generator.get_builders_by_type()
        if self.random.random() < SCHEDULE_MUTATION_SHARE:
            builders = generator.get_schedule_builders()
        return self.random.choice([*builders, "createBookings", "createBookings"])

    def enqueue_mutation(self, phone, mutation_type):
        generator = PayloadGenerator(self.random, phone.replica)
        updated_at = (get_current_instant() + phone.clock_skew).isoformat()
        with suppress(NoCandidateError):
            payload = generator.get_builders_by_type()[mutation_type]()
            generator.omit_fields(mutation_type, payload)
            phone.queue.append(build_mutation(mutation_type, payload, updatedAt=updated_at))

    def sync_phone(self, phone):
        self.push_queue(phone)
        phone.queue = []
        phone.replica.pull_changes()
        assert_privacy(phone.replica)

    def lose_response(self, phone):
        self.push_queue(phone)

    def stay_offline(self, _phone):
        """Leave the queue to grow against an ever older replica."""

    def replay_batch(self, _phone):
        """Deliver a duplicate of any earlier request, after the ones that followed it."""
        if self.sent_batches:
            self.push_batch(*self.random.choice(self.sent_batches))

    def decide_membership(self, _phone):
        role = self.random.choice(["trainer", "client"])
        subject, other = self.random.sample(self.observer.list_records("profiles", role=role), 2)
        decision, body = self.random.choice(
            [
                ("approve", {}),
                ("reject", {}),
                ("remove", {}),
                ("remove", {"replacementTrainerProfileId": other["id"]}),
                ("link", {"linkedFromProfileId": other["id"]}),
                ("link", {"linkedFromProfileId": other["id"]}),
            ]
        )
        path = f"/memberships/{subject['id']}/{decision}"
        response = self.barn.owner.request("POST", path, json=body)
        if decision == "link" and response.is_success:
            self.linked_past_ids |= self.list_started_ids()
            self.new_profile_ids_by_old_id.setdefault(other["id"], subject["id"])
        if response.is_success:
            self.field_history.allow_side_effects("decideMembership")
        self.observe_write(may_change_records=response.is_success)

    def list_started_ids(self):
        now = self.observer.get_barn_time()
        return {
            row["id"]
            for collection in ("bookings", "groupClasses")
            for row in self.observer.list_records(collection)
            if (row["date"], row["start"] or "00:00") <= (str(now.date), now.time)
        }

    def push_queue(self, phone):
        if phone.queue:
            self.sent_batches.append((phone.replica.profile, list(phone.queue)))
            self.push_batch(phone.replica.profile, phone.queue)

    def push_batch(self, profile, mutations):
        response = profile.request("POST", "/sync", json={"mutations": mutations})
        [record] = self.observer.list_records("profiles", id=profile.id)
        if record["state"] not in ("active", "trialFaceToFace"):
            expected_code = "member_expired" if record["state"] == "expired" else "forbidden"
            assert get_error(response) == (403, expected_code)
            return
        results = response.raise_for_status().json()["results"]
        stored_changes = []
        for mutation, result in zip(mutations, results, strict=True):
            is_replay = mutation["id"] in self.results_by_id
            assert self.results_by_id.setdefault(mutation["id"], result) == result
            is_stored = result["status"] in ("applied", "conflict") or "supersededFields" in result
            if is_stored and not is_replay:
                stored_changes.append((self.replace_linked_ids(mutation), result))
        self.observe_write(may_change_records=bool(stored_changes))
        for mutation, result in stored_changes:
            self.field_history.add_mutation(mutation, result)
        self.field_history.assert_latest_values()
        # An earlier change of the batch may have been overwritten by the last one.
        if stored_changes:
            assert_effect(*stored_changes[-1], self.observer.get_records_by_id())

    def replace_linked_ids(self, mutation):
        text = json.dumps(mutation)
        for old_id, new_id in self.new_profile_ids_by_old_id.items():
            text = text.replace(old_id, new_id)
        return json.loads(text)

    def observe_write(self, *, may_change_records):
        previous_entries = dict(self.observer.entries_by_id)
        self.observer.pull_changes()
        assert_booking_rules(self.observer, self.linked_past_ids)
        if not may_change_records:
            assert self.observer.entries_by_id == previous_entries
