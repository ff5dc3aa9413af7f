import type {
  BarnCard,
  BarnRecord,
  BusyBookingRecord,
  HorseBusyBookingRecord,
  ProfileRecord,
  ProfileSummary,
  PullResponse,
} from "@/types/api.generated";

// The optional fields of these three are the ones that the server sends only to some viewers.
export type Barn = BarnCard & Partial<BarnRecord>;
export type Profile = ProfileSummary & Partial<ProfileRecord>;
export type BusyBooking = BusyBookingRecord & Partial<HorseBusyBookingRecord>;

export type Role = Profile["role"];

export type Access =
  | { status: "trial"; daysLeft: number }
  | { status: "active" | "pending" | "rejected" | "removed" | "member_expired" | "barn_expired" };

type PulledRecords = Omit<
  PullResponse,
  "revision" | "isSnapshot" | "serverTime" | "removedIds" | "storedIds"
>;

/** What one profile knows of its barn. The lists are in no particular order. */
export interface BarnRecords extends PulledRecords {
  barn: Barn;
  profiles: Profile[];
  busyBookings: BusyBooking[];
}

export interface ProfileRecords {
  profile: Profile;
  records: BarnRecords;
}

export function buildEmptyRecords(barn: Barn): BarnRecords {
  return {
    barn,
    barnHours: null,
    bookingPolicy: null,
    trainerDefaults: null,
    profiles: [],
    assignments: [],
    contactDetails: [],
    emailReachability: [],
    levels: [],
    riderLevels: [],
    categories: [],
    trainerHours: [],
    hoursExceptions: [],
    horseLimits: [],
    horseLimitOverrides: [],
    venues: [],
    venueBlocks: [],
    horses: [],
    horseRestPeriods: [],
    bookings: [],
    busyBookings: [],
    groupClasses: [],
    series: [],
    waitlistEntries: [],
    packages: [],
    tuitions: [],
    barnEvents: [],
    eventSignUps: [],
    notifications: [],
  };
}

export function mergePulledChanges(records: BarnRecords, changes: PullResponse): BarnRecords {
  const base = changes.isSnapshot ? buildEmptyRecords(records.barn) : records;

  function mergeList<T extends { id: string }>(
    current: T[],
    changed: T[],
    movedRecords: { id: string }[] = [],
  ): T[] {
    const staleIds = new Set([
      ...changes.removedIds,
      ...[...changed, ...movedRecords].map(({ id }) => id),
    ]);
    const unchanged = current.filter(({ id }) => !staleIds.has(id));
    // An untouched list keeps its identity, so that what is memoized on it stays valid.
    if (changed.length === 0 && unchanged.length === current.length) return current;
    return [...unchanged, ...changed];
  }

  return {
    barn: changes.barn ?? base.barn,
    barnHours: changes.barnHours ?? base.barnHours,
    bookingPolicy: changes.bookingPolicy ?? base.bookingPolicy,
    trainerDefaults: changes.trainerDefaults ?? base.trainerDefaults,
    profiles: mergeList(base.profiles, changes.profiles),
    assignments: mergeList(base.assignments, changes.assignments),
    contactDetails: mergeList(base.contactDetails, changes.contactDetails),
    emailReachability: mergeList(base.emailReachability, changes.emailReachability),
    levels: mergeList(base.levels, changes.levels),
    riderLevels: mergeList(base.riderLevels, changes.riderLevels),
    categories: mergeList(base.categories, changes.categories),
    trainerHours: mergeList(base.trainerHours, changes.trainerHours),
    hoursExceptions: mergeList(base.hoursExceptions, changes.hoursExceptions),
    horseLimits: mergeList(base.horseLimits, changes.horseLimits),
    horseLimitOverrides: mergeList(base.horseLimitOverrides, changes.horseLimitOverrides),
    venues: mergeList(base.venues, changes.venues),
    venueBlocks: mergeList(base.venueBlocks, changes.venueBlocks),
    horses: mergeList(base.horses, changes.horses),
    horseRestPeriods: mergeList(base.horseRestPeriods, changes.horseRestPeriods),
    // A change of trainer moves a booking from one of these two lists to the other.
    bookings: mergeList(base.bookings, changes.bookings, changes.busyBookings),
    busyBookings: mergeList(base.busyBookings, changes.busyBookings, changes.bookings),
    groupClasses: mergeList(base.groupClasses, changes.groupClasses),
    series: mergeList(base.series, changes.series),
    waitlistEntries: mergeList(base.waitlistEntries, changes.waitlistEntries),
    packages: mergeList(base.packages, changes.packages),
    tuitions: mergeList(base.tuitions, changes.tuitions),
    barnEvents: mergeList(base.barnEvents, changes.barnEvents),
    eventSignUps: mergeList(base.eventSignUps, changes.eventSignUps),
    notifications: mergeList(base.notifications, changes.notifications),
  };
}
