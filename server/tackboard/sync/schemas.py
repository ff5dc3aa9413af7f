from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, WrapValidator

from tackboard.availability import schemas as availability
from tackboard.availability.mutations import AvailabilityMutation
from tackboard.barns.mutations import SaveBarnMutation
from tackboard.barns.schemas import BarnCard, BarnRecord, CategoryRecord
from tackboard.bookings.mutations import BookingMutation
from tackboard.bookings.schemas import (
    BookingRecord,
    BusyBookingRecord,
    HorseBusyBookingRecord,
)
from tackboard.contacts.mutations import SaveContactDetailsMutation
from tackboard.contacts.schemas import ContactDetailsRecord, EmailReachabilityRecord
from tackboard.core.conflicts import BookingConflict
from tackboard.core.errors import ErrorCode, OptionalRefusalReason
from tackboard.core.schemas import RequestModel, ResponseModel
from tackboard.events.mutations import EventMutation
from tackboard.events.schemas import BarnEventRecord, EventSignUpRecord
from tackboard.group_classes.mutations import GroupClassMutation
from tackboard.group_classes.schemas import GroupClassRecord, WaitlistEntryRecord
from tackboard.horses.mutations import HorseMutation
from tackboard.horses.schemas import HorseRecord, HorseRestPeriodRecord
from tackboard.levels.mutations import LevelMutation
from tackboard.levels.schemas import LevelRecord, RiderLevelRecord
from tackboard.notifications.schemas import NotificationRecord
from tackboard.packages.mutations import PackageMutation
from tackboard.packages.schemas import PackageRecord, TuitionRecord
from tackboard.profiles.mutations import ProfileMutation
from tackboard.profiles.schemas import AssignmentRecord, ProfileRecord, ProfileSummary
from tackboard.series.mutations import UpdateSeriesMutation
from tackboard.series.schemas import SeriesRecord
from tackboard.transactions.base_mutation import omit_type_from_error_paths

Mutation = Annotated[
    AvailabilityMutation
    | BookingMutation
    | EventMutation
    | GroupClassMutation
    | HorseMutation
    | LevelMutation
    | PackageMutation
    | ProfileMutation
    | SaveBarnMutation
    | SaveContactDetailsMutation
    | UpdateSeriesMutation,
    Field(discriminator="type"),
    WrapValidator(omit_type_from_error_paths),
]


class PushRequest(RequestModel):
    mutations: list[Mutation] = Field(max_length=200)


class SupersededFields(ResponseModel):
    """Fields of a record that kept a later value than the mutation's, and who wrote it."""

    record_id: UUID
    fields: list[str]
    weekday: int | None = Field(description="Set if `fields` is `weekly`.")
    changed_by: UUID | None


class MutationResult(ResponseModel):
    id: UUID
    status: Literal["applied", "superseded", "conflict", "rejected"]
    code: ErrorCode | None = None
    reason: OptionalRefusalReason = None
    conflicts: list[BookingConflict] = []
    superseded_fields: list[SupersededFields] | None = Field(
        default=None,
        exclude_if=lambda value: value is None,
        description="Present if a later edit superseded the mutation, whose other fields are "
        "stored. Empty if that edit has the same values.",
    )


class PushResponse(ResponseModel):
    revision: int
    results: list[MutationResult]


class SocketCredentials(RequestModel):
    """The first message on `WS /sync/updates`; a token in the URL would reach access logs."""

    token: str = Field(max_length=1000)
    profile_id: UUID


class PullResponse(ResponseModel):
    """The changes after a revision; a single record that did not change is null."""

    revision: int
    is_snapshot: bool
    server_time: AwareDatetime
    barn: BarnRecord | BarnCard | None = None
    barn_hours: availability.BarnHoursRecord | None = None
    booking_policy: availability.BookingPolicyRecord | None = None
    trainer_defaults: availability.TrainerDefaultsRecord | None = None
    profiles: list[ProfileRecord | ProfileSummary] = []
    assignments: list[AssignmentRecord] = []
    contact_details: list[ContactDetailsRecord] = []
    email_reachability: list[EmailReachabilityRecord] = []
    levels: list[LevelRecord] = []
    rider_levels: list[RiderLevelRecord] = []
    categories: list[CategoryRecord] = []
    trainer_hours: list[availability.TrainerHoursRecord] = []
    hours_exceptions: list[availability.HoursExceptionRecord] = []
    horse_limits: list[availability.HorseLimitRecord] = []
    horse_limit_overrides: list[availability.HorseLimitOverrideRecord] = []
    venues: list[availability.VenueRecord] = []
    venue_blocks: list[availability.VenueBlockRecord] = []
    horses: list[HorseRecord] = []
    horse_rest_periods: list[HorseRestPeriodRecord] = []
    bookings: list[BookingRecord] = []
    busy_bookings: list[HorseBusyBookingRecord | BusyBookingRecord] = []
    group_classes: list[GroupClassRecord] = []
    series: list[SeriesRecord] = []
    waitlist_entries: list[WaitlistEntryRecord] = []
    packages: list[PackageRecord] = []
    tuitions: list[TuitionRecord] = []
    barn_events: list[BarnEventRecord] = []
    event_sign_ups: list[EventSignUpRecord] = []
    notifications: list[NotificationRecord] = []
    removed_ids: list[UUID] = []
    stored_ids: list[UUID] | None = Field(
        default=None,
        exclude_if=lambda value: value is None,
        description="For a removed profile: its mutations and bookings that were stored after "
        "`since`.",
    )
