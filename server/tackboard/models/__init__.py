"""Every table; importing this package registers them all with `Base.metadata`."""

from typing import get_args

from tackboard.models.auth import Account, AuthSession, SignInCode
from tackboard.models.availability import (
    BarnHours,
    BookingPolicy,
    HorseLimit,
    HorseLimitOverride,
    HoursException,
    TrainerDefaults,
    TrainerHours,
    Venue,
    VenueBlock,
)
from tackboard.models.barns import Barn, Category
from tackboard.models.bookings import Booking
from tackboard.models.busy_times import MirroredBusyTime
from tackboard.models.contacts import ContactDetails
from tackboard.models.delegates import Delegate, Invitation
from tackboard.models.events import BarnEvent, EventSignUp
from tackboard.models.group_classes import GroupClass, WaitlistEntry
from tackboard.models.horses import Horse, HorseRestPeriod
from tackboard.models.levels import Level, RiderLevel
from tackboard.models.notifications import AccountNotice, Notification, PendingEmail
from tackboard.models.packages import Package, Tuition
from tackboard.models.profiles import Assignment, Profile
from tackboard.models.series import Series
from tackboard.models.sync import ProcessedMutation

__all__ = [
    "Account",
    "AccountNotice",
    "Assignment",
    "AuthSession",
    "Barn",
    "BarnEvent",
    "BarnHours",
    "Booking",
    "BookingPolicy",
    "Category",
    "ContactDetails",
    "Delegate",
    "EventSignUp",
    "GroupClass",
    "Horse",
    "HorseLimit",
    "HorseLimitOverride",
    "HorseRestPeriod",
    "HoursException",
    "Invitation",
    "Level",
    "MirroredBusyTime",
    "Notification",
    "Package",
    "PendingEmail",
    "ProcessedMutation",
    "Profile",
    "RiderLevel",
    "Series",
    "SignInCode",
    "TrainerDefaults",
    "TrainerHours",
    "Tuition",
    "Venue",
    "VenueBlock",
    "WaitlistEntry",
]

# The rows that reach phones through a pull.
SyncedRow = (
    Assignment
    | BarnEvent
    | BarnHours
    | Booking
    | BookingPolicy
    | ContactDetails
    | EventSignUp
    | GroupClass
    | Horse
    | HorseLimit
    | HorseLimitOverride
    | HorseRestPeriod
    | HoursException
    | Level
    | MirroredBusyTime
    | Notification
    | Package
    | Profile
    | RiderLevel
    | Series
    | TrainerDefaults
    | TrainerHours
    | Tuition
    | Venue
    | VenueBlock
    | WaitlistEntry
)
SYNCED_MODELS: tuple[type[SyncedRow], ...] = get_args(SyncedRow)
