"""Random payloads of every mutation type, built from one phone's possibly stale replica."""

from datetime import timedelta

from tests.model.field_history import extract_key, list_edits
from tests.support.listings import build_listing
from tests.support.profile_client import generate_id
from tests.support.scheduling import build_move, get_placement

# No payload exceeds or lowers these, so the limits hold whatever the order of the edits.
VENUE_CAPACITY = 2
MAX_TRAINING_DAYS = 1
MAX_HORSE_LESSONS = 2

# Few and overlapping, so that conflicts are frequent.
TIME_RANGES = [("09:00", "10:00"), ("09:30", "10:30"), ("10:30", "11:30"), ("15:00", "16:00")]
TIME_ZONES = ["America/New_York", "Pacific/Auckland", "Pacific/Honolulu"]
OMISSION_PROBABILITY = 0.3


class NoCandidateError(Exception):
    """The replica has no record that the payload could name."""


class PayloadGenerator:
    def __init__(self, random, replica):
        self.random = random
        self.replica = replica

    def choose_record(self, collection, **fields):
        records = self.replica.list_records(collection, **fields)
        if not records:
            raise NoCandidateError
        return self.random.choice(records)

    def choose_id(self, collection, **fields):
        return self.choose_record(collection, **fields)["id"]

    def choose_optional_id(self, collection):
        return self.random.choice([{"id": None}, *self.replica.list_records(collection)])["id"]

    def choose_profile_id(self, role):
        """Prefer the actor or their assigned trainer, so that most payloads are permitted."""
        actor_id = self.replica.profile.id
        if self.random.random() < 0.9:
            if self.replica.list_records("profiles", id=actor_id, role=role):
                return actor_id
            for assignment in self.replica.list_records("assignments", clientProfileId=actor_id):
                return assignment["trainerProfileId"]
        return self.choose_id("profiles", role=role)

    def choose_date(self):
        today = self.replica.get_barn_time().date
        return str(today + timedelta(self.random.choice([-1, 0, 1, 1, 2, 3])))

    def build_text(self):
        return f"Text {self.random.randrange(10**9)}"

    def build_identity(self, collection):
        return {"id": self.choose_optional_id(collection) or generate_id()}

    def build_trainer(self):
        return {"trainerProfileId": self.choose_profile_id("trainer")}

    def build_times(self):
        start, end = self.random.choice(TIME_RANGES)
        return {"start": start, "end": end}

    def build_period(self, collection):
        day = self.choose_date()
        return self.build_identity(collection) | {"startDate": day, "endDate": day}

    def build_weekly(self):
        end = self.random.choice(["12:00", "17:00", "24:00"])
        weekdays = self.random.sample(range(7), self.random.choice([1, 3, 7]))
        weekly = [{"weekday": day, "start": "09:00", "end": end} for day in weekdays]
        return {"weekly": weekly, "weekdays": weekdays}

    def build_placement(self):
        location = {"venueId": self.choose_optional_id("venues"), "offSiteText": None}
        return self.build_trainer() | self.build_times() | location | {"date": self.choose_date()}

    def build_rider(self):
        return {
            "id": generate_id(),
            "clientProfileId": self.choose_profile_id("client"),
            "horseId": self.choose_optional_id("horses"),
        }

    def build_lesson(self):
        return self.build_rider() | self.build_placement() | {"kind": "lesson"}

    def build_training_day(self):
        horse = {"horseId": self.choose_id("horses")}
        return self.build_lesson() | horse | {"kind": "training", "start": None, "end": None}

    def build_seat(self, group_class=None):
        group_class = group_class or self.choose_record("groupClasses")
        seat = {"kind": "lesson", "groupClassId": group_class["id"]}
        return self.build_rider() | get_placement(group_class) | seat

    def build_bookings(self):
        builders = [self.build_lesson, self.build_lesson, self.build_training_day, self.build_seat]
        first_booking, second_booking = (build() for build in self.random.sample(builders, 2))
        return {"bookings": [first_booking | {"seriesId": generate_id()}, second_booking]}

    def build_series_update(self):
        series_id = self.choose_id("series")
        occurrence_id = self.choose_id("bookings", seriesId=series_id)
        changes = {"date": self.choose_date(), "note": self.build_text()}
        return {"id": series_id, "occurrenceId": occurrence_id} | changes

    def build_moves(self):
        booking = self.choose_record("bookings", state="booked", groupClassId=None)
        changes = self.build_placement() if booking["start"] else {"date": self.choose_date()}
        return {"moves": [build_move(booking, **changes)]}

    def build_class(self, class_id):
        details = {"title": self.build_text(), "capacity": self.random.randint(1, 2)}
        return self.build_placement() | details | {"id": class_id, "categoryId": None}

    def build_class_with_seats(self):
        group_class = self.build_class(generate_id())
        seats = [self.build_seat(group_class) for _ in range(2)]
        return {"groupClasses": [group_class], "seats": seats}

    def build_cancellation(self):
        if self.random.random() < 0.2:
            return {"bookingIds": [], "groupClassIds": [self.choose_id("groupClasses")]}
        return {"bookingIds": [self.choose_id("bookings", state="booked")], "groupClassIds": []}

    def build_reassignment(self):
        changes = [self.build_trainer(), {"venueId": self.choose_id("venues")}]
        return self.build_cancellation() | self.random.choice(changes)

    def build_event(self):
        return self.build_period("barnEvents") | {
            "title": self.build_text(),
            "audience": self.random.choice(["staff", "everyone", "everyone"]),
            "horseIds": [horse["id"] for horse in self.replica.list_records("horses")],
            "hasSignUp": True,
            "shouldNotify": self.random.choice([True, False]),
        }

    def build_horse(self):
        owner_id = self.random.choice([self.replica.profile.id, self.choose_id("profiles")])
        details = {"name": self.build_text(), "maxLessonsPerDay": MAX_HORSE_LESSONS}
        return self.build_identity("horses") | details | {"ownerProfileId": owner_id}

    def build_prepayment(self, collection):
        details = {"clientProfileId": self.choose_profile_id("client"), "kind": "lesson"}
        return self.build_period(collection) | details | {"note": self.build_text()}

    def omit_fields(self, mutation_type, payload):
        """Remove some fields from each edit of a stored record, as if they were unchanged."""
        if not mutation_type.startswith(("save", "move", "updateGroupClasses")):
            return
        for edit in list_edits(mutation_type, payload):
            if "id" not in edit or edit["id"] in self.replica.entries_by_id:
                for field in sorted(edit.keys() - extract_key(edit) - {"weekly"}):
                    if self.random.random() < OMISSION_PROBABILITY:
                        del edit[field]

    def get_builders_by_type(self):
        return self.get_schedule_builders() | self.get_record_builders()

    def get_schedule_builders(self):
        return {
            "createBookings": self.build_bookings,
            "moveBookings": self.build_moves,
            "updateSeries": self.build_series_update,
            "reassignBookings": self.build_reassignment,
            "cancelBookings": self.build_cancellation,
            "updateBookingNote": lambda: {
                "bookingId": self.choose_id("bookings"),
                "note": self.build_text(),
            },
            "assignBookingHorse": lambda: {
                "bookingIds": [self.choose_id("bookings", kind="lesson", state="booked")],
                "horseId": self.choose_optional_id("horses"),
            },
            "keepScheduleProblems": lambda: self.build_cancellation() | {"code": "barn_closed"},
            "setAttendance": lambda: {
                "bookingId": self.choose_id("bookings"),
                "attendance": self.random.choice(["present", "noShow"]),
            },
            "setTrainingOutcome": lambda: {
                "bookingId": self.choose_id("bookings"),
                "trainingOutcome": self.random.choice(["ridden", "skipped", None]),
            },
            "waiveBooking": lambda: {
                "bookingId": self.choose_id("bookings"),
                "isWaived": self.random.choice([True, False]),
            },
            "createGroupClasses": self.build_class_with_seats,
            "updateGroupClasses": lambda: {
                "groupClasses": [self.build_class(self.choose_id("groupClasses", state="booked"))]
            },
            "joinWaitlist": lambda: (
                self.build_rider() | {"groupClassId": self.choose_id("groupClasses")}
            ),
            "leaveWaitlist": lambda: {"waitlistEntryId": self.choose_id("waitlistEntries")},
        }

    def get_record_builders(self):
        return {
            "saveBarn": lambda: build_listing(
                name=self.build_text(), timeZone=self.random.choice(TIME_ZONES)
            ),
            "saveProfile": lambda: (
                {"id": self.choose_id("profiles"), "displayName": self.build_text()}
            ),
            "assignClientTrainer": lambda: (
                self.build_trainer() | {"clientProfileId": self.choose_profile_id("client")}
            ),
            "saveContactDetails": lambda: {
                "profileId": self.choose_profile_id(self.random.choice(["client", "trainer"])),
                "phone": str(self.random.randrange(10**9, 10**10)),
                "safetyNote": self.build_text(),
            },
            "saveHorse": self.build_horse,
            "deleteHorse": lambda: {"horseId": self.choose_id("horses")},
            "assignHorseTrainer": lambda: (
                self.build_trainer() | {"horseId": self.choose_id("horses")}
            ),
            "saveHorseRestPeriod": lambda: (
                self.build_period("horseRestPeriods") | {"horseId": self.choose_id("horses")}
            ),
            "deleteHorseRestPeriod": lambda: {
                "horseRestPeriodId": self.choose_id("horseRestPeriods")
            },
            "savePackage": lambda: (
                self.build_prepayment("packages") | {"bookingCount": self.random.randint(1, 10)}
            ),
            "deletePackage": lambda: {"packageId": self.choose_id("packages")},
            "saveTuition": lambda: self.build_prepayment("tuitions"),
            "deleteTuition": lambda: {"tuitionId": self.choose_id("tuitions")},
            "saveLevel": lambda: (
                self.build_identity("levels")
                | {"name": self.build_text(), "rank": self.random.randint(1, 3)}
            ),
            "deleteLevel": lambda: {"levelId": self.choose_id("levels")},
            "assignRiderLevel": lambda: {
                "clientProfileId": self.choose_profile_id("client"),
                "levelId": self.choose_optional_id("levels"),
            },
            "saveBookingPolicy": lambda: {
                "minNoticeHours": self.random.choice([None, 2]),
                "maxUpcomingLessons": self.random.choice([None, 5]),
            },
            "saveBarnEvent": self.build_event,
            "deleteBarnEvent": lambda: {"barnEventId": self.choose_id("barnEvents")},
            "saveEventSignUp": lambda: {
                "barnEventId": self.choose_id("barnEvents"),
                "profileId": self.choose_profile_id("client"),
                "isGoing": self.random.choice([True, False]),
            },
            "saveBarnHours": self.build_weekly,
            "saveTrainerDefaults": lambda: (
                self.build_weekly() | {"slotMinutes": 60, "horsesPerDay": MAX_TRAINING_DAYS}
            ),
            "saveTrainerHours": lambda: (
                self.build_trainer() | self.build_weekly() | {"slotMinutes": 60}
            ),
            "saveHoursException": lambda: (
                self.build_period("hoursExceptions") | self.build_trainer() | {"ranges": []}
            ),
            "deleteHoursException": lambda: {"hoursExceptionId": self.choose_id("hoursExceptions")},
            "saveHorseLimit": lambda: (
                self.build_trainer() | {"perDay": self.random.randint(0, MAX_TRAINING_DAYS)}
            ),
            "saveHorseLimitOverride": lambda: (
                self.build_identity("horseLimitOverrides")
                | self.build_trainer()
                | {"date": self.choose_date(), "limit": 0}
            ),
            "deleteHorseLimitOverride": lambda: {
                "horseLimitOverrideId": self.choose_id("horseLimitOverrides")
            },
            "saveVenue": lambda: (
                self.build_identity("venues")
                | {"name": self.build_text(), "capacity": VENUE_CAPACITY}
            ),
            "deleteVenue": lambda: {"venueId": self.choose_id("venues")},
            "saveVenueBlock": lambda: (
                self.build_period("venueBlocks")
                | self.build_times()
                | {"venueId": self.choose_id("venues")}
            ),
            "deleteVenueBlock": lambda: {"venueBlockId": self.choose_id("venueBlocks")},
        }
