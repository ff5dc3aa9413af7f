// Records of the test barn. Ids are readable words: "owner", "sarah", "emma", "arena", "jumping".
import { type BarnRecords, buildEmptyRecords } from "@/lib/core/records";
import { addMissingRecords } from "@/lib/sync/optimistic/list-edits";
import { storeSeries } from "@/lib/sync/optimistic/series-changes";
import { generateId } from "@/services/ids";
import { getInstantInDays, TUESDAY } from "@/testing/dates";
import type {
  BarnRecord,
  BookingRecord,
  GroupClassRecord,
  HorseRecord,
  ProfileRecord,
  PullResponse,
  VenueRecord,
} from "@/types/api.generated";

/** The fields that every synced record has. */
export function buildMetadata() {
  return { id: generateId(), barnId: "maple", updatedAt: getInstantInDays(-1) };
}

function buildTrial() {
  const trialEndsAt = getInstantInDays(12);
  return {
    trialEndsAt,
    accessEndsAt: trialEndsAt,
    subscriptionActive: false,
    subscriptionExpiresAt: null,
    subscriptionPlan: null,
  };
}

export function buildBarn(overrides: Partial<BarnRecord> = {}): BarnRecord {
  return {
    ...buildTrial(),
    id: "maple",
    updatedAt: getInstantInDays(-1),
    ownerProfileId: "owner",
    name: "Maple Stables",
    description: "",
    websiteUrl: null,
    locale: "Hudson Valley, NY",
    timeZone: "America/New_York",
    categoryIds: ["jumping"],
    categoryNames: ["Jumping"],
    coverPhotoId: null,
    listed: false,
    state: "trial",
    joinCode: "K7M4QX",
    usesPackages: false,
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<ProfileRecord> = {}): ProfileRecord {
  const isTrainer = overrides.role === "trainer";
  return {
    ...buildMetadata(),
    ...buildTrial(),
    accountId: "account",
    role: "client",
    displayName: "Leo Grant",
    offersLessons: isTrainer,
    offersTraining: isTrainer,
    state: "active",
    faceToFace: false,
    coveredByBarn: false,
    linkedFromProfileId: null,
    ...overrides,
  };
}

export function buildVenue(overrides: Partial<VenueRecord> = {}): VenueRecord {
  return {
    ...buildMetadata(),
    name: "Main arena",
    capacity: 6,
    offSite: false,
    isDeleted: false,
    ...overrides,
  };
}

export function buildHorse(overrides: Partial<HorseRecord> = {}): HorseRecord {
  return {
    ...buildMetadata(),
    ownerProfileId: "emma",
    name: "Juniper",
    notes: "",
    assignedTrainerId: null,
    maxLessonsPerDay: null,
    minLevelId: null,
    photoId: null,
    ...overrides,
  };
}

function buildScheduledFields() {
  return {
    ...buildMetadata(),
    state: "booked",
    trainerProfileId: "sarah",
    categoryId: "jumping",
    venueId: "arena",
    offSiteText: null,
    date: TUESDAY,
    start: "10:00",
    end: "11:00",
    seriesId: null,
    repeatWeeks: null,
    originalDate: null,
    cancellationReason: null,
    conflictCode: null,
    createdAt: getInstantInDays(-1),
  } as const;
}

/** Emma's lesson with Sarah on TUESDAY from 10:00 to 11:00. */
export function buildBooking(overrides: Partial<BookingRecord> = {}): BookingRecord {
  return {
    ...buildScheduledFields(),
    kind: "lesson",
    clientProfileId: "emma",
    createdBy: "emma",
    note: "",
    noteAuthorId: null,
    trainerNote: "",
    trainerNoteAuthorId: null,
    attendance: null,
    trainingOutcome: null,
    horseId: null,
    horseName: null,
    groupClassId: null,
    groupClassTitle: null,
    cancelledAt: null,
    cancelledBy: null,
    isLateCancellation: false,
    cancellationCause: null,
    horseProblemCode: null,
    keptProblemCodes: [],
    isWaived: false,
    replacesBookingId: null,
    ...overrides,
  };
}

export function buildGroupClass(overrides: Partial<GroupClassRecord> = {}): GroupClassRecord {
  return {
    ...buildScheduledFields(),
    title: "Pony club",
    capacity: 4,
    audience: "trainerClients",
    minLevelId: null,
    keptProblemCodes: [],
    ...overrides,
  };
}

export function buildWeekly(weekdays: number[], start: string, end: string) {
  return weekdays.map((weekday) => ({ weekday, start, end }));
}

/** A new barn's defaults with its owner, the trainer Sarah Cole and her client Emma Ward. */
export function buildRecords(overrides: Partial<BarnRecords> = {}): BarnRecords {
  const weekly = buildWeekly([1, 2, 3, 4, 5, 6], "09:00", "17:00");
  const addedProfiles = overrides.profiles ?? [];
  const standardProfiles = [
    buildProfile({
      id: "owner",
      role: "barn",
      displayName: "Maple Stables",
      trialEndsAt: null,
      accessEndsAt: null,
    }),
    buildProfile({ id: "sarah", role: "trainer", displayName: "Sarah Cole" }),
    buildProfile({ id: "emma", displayName: "Emma Ward" }),
  ];
  const records: BarnRecords = {
    ...buildEmptyRecords(buildBarn()),
    barnHours: {
      ...buildMetadata(),
      weekly: buildWeekly([0, 1, 2, 3, 4, 5, 6], "07:00", "20:00"),
      cancellationNoticeHours: 0,
    },
    trainerDefaults: { ...buildMetadata(), weekly, slotMinutes: 60, horsesPerDay: 4 },
    assignments: [{ ...buildMetadata(), clientProfileId: "emma", trainerProfileId: "sarah" }],
    categories: [{ id: "jumping", barnId: null, name: "Jumping" }],
    trainerHours: [{ ...buildMetadata(), trainerProfileId: "sarah", weekly, slotMinutes: 60 }],
    horseLimits: [{ ...buildMetadata(), trainerProfileId: "sarah", perDay: 4 }],
    venues: [buildVenue({ id: "arena" })],
    ...overrides,
    // Unlike the other lists, `profiles` adds to the standard ones, replacing those with the same id.
    profiles: addMissingRecords(addedProfiles, standardProfiles),
  };
  if (overrides.series) return records;
  // By default, each `seriesId` has the fixed-term series that its occurrences would create.
  const context = { records, metadata: buildMetadata(), profileId: "owner" };
  return {
    ...records,
    series: storeSeries(context, [...records.groupClasses, ...records.bookings], []),
  };
}

export function buildPullResponse(overrides: Partial<PullResponse> = {}): PullResponse {
  return {
    ...buildEmptyRecords(buildBarn()),
    barn: null,
    revision: 1,
    isSnapshot: false,
    serverTime: new Date().toISOString(),
    removedIds: [],
    ...overrides,
  };
}

export function buildTokenResponse(accountId: string) {
  return { accountId, token: `token-of-${accountId}` };
}
