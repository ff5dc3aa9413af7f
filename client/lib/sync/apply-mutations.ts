import { findById } from "@/lib/core/collections";
import type { Barn, BarnRecords } from "@/lib/core/records";
import {
  addMissingRecords,
  removeRecord,
  updateRecords,
  upsertRecord,
} from "@/lib/sync/list-edits";
import {
  cancelBookings,
  createBookings,
  createGroupClasses,
  findHorseName,
  moveBookings,
  type MutationContext,
  updateGroupClasses,
} from "@/lib/sync/schedule-changes";
import type { BarnListing } from "@/types/api.generated";
import type { Mutation, MutationDraft } from "@/types/mutations";

/**
 * Returns `records` as they will be once the server has applied `mutations` for `profileId`.
 * Only the records that a mutation names change; consequences arrive with the next pull.
 */
export function applyMutations(
  records: BarnRecords,
  mutations: Mutation[],
  profileId: string,
): BarnRecords {
  let result = records;
  for (const mutation of mutations) {
    const metadata = { id: mutation.id, barnId: records.barn.id, updatedAt: mutation.updatedAt };
    result = { ...result, ...computeChanges({ records: result, metadata, profileId }, mutation) };
  }
  return result;
}

function computeChanges(
  context: MutationContext,
  { type, payload }: MutationDraft,
): Partial<BarnRecords> {
  const { records, metadata } = context;
  switch (type) {
    case "createBookings":
      return createBookings(context, payload.bookings);
    case "moveBookings":
      return moveBookings(context, payload.moves);
    case "cancelBookings":
      return cancelBookings(context, payload);
    case "updateBookingNote":
    case "setAttendance": {
      const { bookingId, ...changes } = payload;
      return { bookings: updateRecords(records.bookings, ({ id }) => id === bookingId && changes) };
    }
    case "assignBookingHorse": {
      const { bookingIds, horseId } = payload;
      const changes = { horseId, horseName: findHorseName(records, horseId) };
      return {
        bookings: updateRecords(records.bookings, ({ id }) => bookingIds.includes(id) && changes),
      };
    }

    case "createGroupClasses":
      return createGroupClasses(context, payload);
    case "updateGroupClasses":
      return updateGroupClasses(context, payload.groupClasses);
    case "joinWaitlist": {
      // Only the server knows the position; 0 is the placeholder until the next pull.
      const entry = { ...metadata, horseId: null, position: 0, ...payload };
      return { waitlistEntries: addMissingRecords(records.waitlistEntries, [entry]) };
    }
    case "leaveWaitlist":
      return { waitlistEntries: removeRecord(records.waitlistEntries, payload.waitlistEntryId) };

    case "saveHorse": {
      const { assignedTrainerId = null, photoId = null } =
        findById(records.horses, payload.id) ?? {};
      const horse = {
        ...metadata,
        assignedTrainerId,
        photoId,
        notes: "",
        maxLessonsPerDay: null,
        ...payload,
      };
      return { horses: upsertRecord(records.horses, horse, "id") };
    }
    case "deleteHorse":
      return { horses: removeRecord(records.horses, payload.horseId) };
    case "assignHorseTrainer": {
      const changes = { assignedTrainerId: payload.trainerProfileId };
      return {
        horses: updateRecords(records.horses, ({ id }) => id === payload.horseId && changes),
      };
    }
    case "saveHorseRestPeriod": {
      const period = { ...metadata, reason: "", ...payload };
      return { horseRestPeriods: upsertRecord(records.horseRestPeriods, period, "id") };
    }
    case "deleteHorseRestPeriod":
      return {
        horseRestPeriods: removeRecord(records.horseRestPeriods, payload.horseRestPeriodId),
      };

    case "saveBarnHours":
      return { barnHours: { ...metadata, cancellationNoticeHours: 0, ...payload } };
    case "saveTrainerDefaults":
      return { trainerDefaults: { ...metadata, ...payload } };
    case "saveTrainerHours": {
      const hours = { ...metadata, ...payload };
      return { trainerHours: upsertRecord(records.trainerHours, hours, "trainerProfileId") };
    }
    case "saveHoursException":
      return {
        hoursExceptions: upsertRecord(records.hoursExceptions, { ...metadata, ...payload }, "id"),
      };
    case "deleteHoursException":
      return { hoursExceptions: removeRecord(records.hoursExceptions, payload.hoursExceptionId) };
    case "saveHorseLimit": {
      const limit = { ...metadata, ...payload };
      return { horseLimits: upsertRecord(records.horseLimits, limit, "trainerProfileId") };
    }
    case "saveHorseLimitOverride": {
      const others = removeRecord(records.horseLimitOverrides, payload.id);
      const override = { ...metadata, ...payload };
      return { horseLimitOverrides: upsertRecord(others, override, "trainerProfileId", "date") };
    }
    case "deleteHorseLimitOverride":
      return {
        horseLimitOverrides: removeRecord(
          records.horseLimitOverrides,
          payload.horseLimitOverrideId,
        ),
      };
    case "saveVenue": {
      const venue = { ...metadata, offSite: false, isDeleted: false, ...payload };
      return { venues: upsertRecord(records.venues, venue, "id") };
    }
    case "deleteVenue":
      return {
        venues: updateRecords(
          records.venues,
          ({ id }) => id === payload.venueId && { isDeleted: true },
        ),
      };
    case "saveVenueBlock":
      return {
        venueBlocks: upsertRecord(
          records.venueBlocks,
          { ...metadata, reason: "", ...payload },
          "id",
        ),
      };
    case "deleteVenueBlock":
      return { venueBlocks: removeRecord(records.venueBlocks, payload.venueBlockId) };

    case "saveBarn":
      return { barn: applyListing(records, payload) };
    case "saveProfile":
      return {
        profiles: updateRecords(records.profiles, ({ id }) => id === payload.id && payload),
      };
    case "assignClientTrainer": {
      const { clientProfileId, trainerProfileId } = payload;
      const others = records.assignments.filter(
        (other) => other.clientProfileId !== clientProfileId,
      );
      return {
        assignments: trainerProfileId
          ? [...others, { ...metadata, clientProfileId, trainerProfileId }]
          : others,
      };
    }
  }
}

function applyListing(
  records: BarnRecords,
  { categoryIds = [], newCategoryNames = [], ...details }: BarnListing,
): Barn {
  const categoryNames = records.categories
    .filter(({ id }) => categoryIds.includes(id))
    .map(({ name }) => name);
  return {
    ...records.barn,
    ...details,
    categoryIds,
    categoryNames: [...categoryNames, ...newCategoryNames],
  };
}

/** Returns `records` as they would be after `drafts`, for display and comparison only. */
export function previewDrafts(records: BarnRecords, drafts: MutationDraft[]): BarnRecords {
  const mutations = drafts.map((draft, index) => ({
    ...draft,
    id: `draft-${index}`,
    updatedAt: "",
  }));
  return applyMutations(records, mutations, "");
}
