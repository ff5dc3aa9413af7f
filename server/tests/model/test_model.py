"""Seeded random histories against the real server; MODEL_SEED_COUNT raises their number."""

import os
from datetime import UTC, datetime, timedelta
from random import Random

import pytest

from tests.model.generator import (
    MAX_HORSE_LESSONS,
    MAX_TRAINING_DAYS,
    VENUE_CAPACITY,
    PayloadGenerator,
)
from tests.model.simulation import Phone, Simulation
from tests.support import payloads
from tests.support.dates import FRIDAY, MONDAY
from tests.support.factories import build_lesson
from tests.support.memberships import add_applicant
from tests.support.openapi import list_mutation_types
from tests.support.profile_client import build_mutation
from tests.support.replica import Replica
from tests.support.scheduling import build_training_day, create_group_class, join_waitlist

SEED_COUNT = int(os.environ.get("MODEL_SEED_COUNT", "4"))
STEP_COUNT = 30
CONCURRENT_EDIT_TYPES = [
    "moveBookings",
    "saveBarn",
    "saveBarnHours",
    "saveHorse",
    "saveTrainerDefaults",
    "saveTrainerHours",
    "updateBookingNote",
    "updateGroupClasses",
]
EARLY_TRIAL_END = datetime(2027, 1, 13, tzinfo=UTC)


@pytest.fixture(params=range(SEED_COUNT))
def random(request, api, monkeypatch):
    """Seed `uuid4` too, because the simulation orders records by id.

    It depends on `api`, whose Redis keys must stay unique to the run.
    """
    monkeypatch.setattr(os, "urandom", Random(f"ids {request.param}").randbytes)
    return Random(request.param)


def populate_barn(barn):
    """Store the first records, and return each phone's profile; some have several phones."""
    trainers = [barn.trainer, barn.add_trainer()]
    clients = [barn.client, barn.add_client(), barn.add_client(trial_ends_at=EARLY_TRIAL_END)]
    horses = [
        payloads.build_horse(barn, ownerProfileId=owner.id, maxLessonsPerDay=MAX_HORSE_LESSONS)
        for owner in (trainers[1], barn.owner, barn.client)
    ]
    limits = [{"trainerProfileId": row.id, "perDay": MAX_TRAINING_DAYS} for row in trainers]
    venue = payloads.build_venue(barn, id=barn.venue_id, capacity=VENUE_CAPACITY)
    defaults = payloads.build_trainer_defaults(barn, horsesPerDay=MAX_TRAINING_DAYS)
    bookings = [build_lesson(barn, date=MONDAY), build_training_day(barn, horses[0]["id"])]
    results = barn.owner.push_mutations(
        build_mutation("saveVenue", venue),
        build_mutation("saveTrainerDefaults", defaults),
        *(build_mutation("saveHorseLimit", limit) for limit in limits),
        *(build_mutation("saveHorse", horse) for horse in horses),
        build_mutation("createBookings", {"bookings": bookings}),
    )
    full_class = create_group_class(barn, riders=[barn.client], capacity=1, date=FRIDAY)
    results.append(join_waitlist(clients[1], full_class))
    assert {result["status"] for result in results} == {"applied"}
    return [*[barn.owner] * 3, *trainers, *clients, add_applicant(barn, "trainer")]


def assert_only_reported_creations_are_missing(simulation):
    stored_ids = simulation.observer.get_records_by_id().keys()
    for _, mutations in simulation.sent_batches:
        for mutation in mutations:
            if mutation["type"].startswith("create"):
                row_ids = {row["id"] for rows in mutation["payload"].values() for row in rows}
                result = simulation.results_by_id.get(mutation["id"])
                is_refused = result is None or result["status"] == "rejected"
                assert row_ids & stored_ids == (set() if is_refused else row_ids)


def test_random_history_converges_without_loss_or_broken_rules(random, barn, clock):
    simulation = Simulation(random, clock, barn, populate_barn(barn))
    clock.shift(timedelta(minutes=5))

    for _ in range(STEP_COUNT):
        simulation.run_step()
    for phone in simulation.phones:
        simulation.push_queue(phone)

    assert_only_reported_creations_are_missing(simulation)
    for phone in simulation.phones:
        phone.replica.pull_changes()
        fresh_replica = Replica(phone.replica.profile)
        assert phone.replica.get_records_by_id() == fresh_replica.get_records_by_id()


def test_concurrent_edits_leave_the_latest_value_in_every_field(random, barn, clock):
    simulation = Simulation(random, clock, barn, populate_barn(barn))
    owner_phones = [Phone(Replica(barn.owner), clock_skew=timedelta()) for _ in range(3)]

    # With one round, an occasional seed has no edit that arrives after a later one of its field.
    for mutation_type in CONCURRENT_EDIT_TYPES * 2:
        simulation.edit_concurrently(owner_phones, mutation_type)

    assert any(result.get("supersededFields") for result in simulation.results_by_id.values())
    simulation.field_history.assert_latest_values()


def test_generator_covers_every_mutation_type():
    builders = PayloadGenerator(Random(), replica=None).get_builders_by_type()

    assert sorted(builders) == list_mutation_types()
