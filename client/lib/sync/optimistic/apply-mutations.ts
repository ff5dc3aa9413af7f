import { getBookingPolicy } from "@/lib/booking-rules/client-limits";
import type { BarnRecords } from "@/lib/core/records";
import {
  applyHoursEdit,
  deleteVenue,
  saveHorseLimitOverride,
  saveHoursException,
  saveVenue,
  saveVenueBlock,
} from "@/lib/sync/optimistic/availability-changes";
import {
  keepScheduleProblems,
  assignBookingHorse,
  setAttendance,
  setTrainingOutcome,
  updateBookingNote,
  moveBookings,
} from "@/lib/sync/optimistic/booking-changes";
import { createBookings } from "@/lib/sync/optimistic/booking-creation";
import { cancelBookings } from "@/lib/sync/optimistic/cancellation";
import { createGroupClasses, updateGroupClasses } from "@/lib/sync/optimistic/class-changes";
import {
  deleteBarnEvent,
  saveBarnEvent,
  saveEventSignUp,
} from "@/lib/sync/optimistic/event-changes";
import { deleteHorse, saveHorse, saveHorseRestPeriod } from "@/lib/sync/optimistic/horse-changes";
import { assignRiderLevel, deleteLevel, saveLevel } from "@/lib/sync/optimistic/level-changes";
import {
  addMissingRecords,
  type MutationContext,
  removeRecord,
  updateRecords,
} from "@/lib/sync/optimistic/list-edits";
import { savePackage, saveTuition, waiveBooking } from "@/lib/sync/optimistic/package-changes";
import { limitToPeriod } from "@/lib/sync/optimistic/periods";
import {
  assignClientTrainer,
  saveBarn,
  saveContactDetails,
  saveProfile,
} from "@/lib/sync/optimistic/profile-changes";
import { reassignBookings } from "@/lib/sync/optimistic/reassignment";
import { updateSeries } from "@/lib/sync/optimistic/series-updates";
import type { Mutation, MutationDraft } from "@/types/mutations";

// Each change to the queue applies all of it again, so the results up to that change are reused.
const resultsByRecords = new WeakMap<BarnRecords, { mutation: Mutation; result: BarnRecords }>();

/**
 * Returns `records` as they will be once the server has applied `mutations` for `profileId`.
 * Only the records that a mutation names change; consequences arrive with the next pull.
 */
export function applyMutations(
  records: BarnRecords,
  mutations: Mutation[],
  profileId: string,
): BarnRecords {
  return mutations.reduce(
    (result, mutation) => applyMutation(result, mutation, profileId),
    records,
  );
}

function applyMutation(records: BarnRecords, mutation: Mutation, profileId: string): BarnRecords {
  const previous = resultsByRecords.get(records);
  if (previous?.mutation === mutation) return previous.result;
  const metadata = { id: mutation.id, barnId: records.barn.id, updatedAt: mutation.updatedAt };
  const result = { ...records, ...computeChanges({ records, metadata, profileId }, mutation) };
  resultsByRecords.set(records, { mutation, result });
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
    case "reassignBookings":
      return reassignBookings(context, limitToPeriod(records, payload));
    case "cancelBookings":
      return cancelBookings(context, limitToPeriod(records, payload));
    case "keepScheduleProblems":
      return keepScheduleProblems(context, payload);
    case "updateBookingNote":
      return updateBookingNote(context, payload);
    case "setAttendance":
      return setAttendance(context, payload);
    case "setTrainingOutcome":
      return setTrainingOutcome(context, payload);
    case "assignBookingHorse":
      return assignBookingHorse(context, payload);

    case "createGroupClasses":
      return createGroupClasses(context, payload);
    case "updateGroupClasses":
      return updateGroupClasses(context, payload.groupClasses);
    case "updateSeries":
      return updateSeries(context, payload);
    case "joinWaitlist": {
      // Only the server knows the position; 0 is the placeholder until the next pull.
      const entry = { ...metadata, horseId: null, position: 0, ...payload };
      return { waitlistEntries: addMissingRecords(records.waitlistEntries, [entry]) };
    }
    case "leaveWaitlist":
      return { waitlistEntries: removeRecord(records.waitlistEntries, payload.waitlistEntryId) };

    case "saveHorse":
      return saveHorse(context, payload);
    case "deleteHorse":
      return deleteHorse(context, payload.horseId);
    case "assignHorseTrainer": {
      const changes = { assignedTrainerId: payload.trainerProfileId };
      return {
        horses: updateRecords(records.horses, ({ id }) => id === payload.horseId && changes),
      };
    }
    case "saveHorseRestPeriod":
      return saveHorseRestPeriod(context, payload);
    case "deleteHorseRestPeriod":
      return {
        horseRestPeriods: removeRecord(records.horseRestPeriods, payload.horseRestPeriodId),
      };

    case "saveBarnHours":
      return { barnHours: records.barnHours && applyHoursEdit(records.barnHours, payload) };
    case "saveBookingPolicy":
      return {
        bookingPolicy: {
          ...(records.bookingPolicy ?? metadata),
          ...getBookingPolicy(records),
          ...payload,
        },
      };
    case "saveTrainerDefaults":
      return {
        trainerDefaults:
          records.trainerDefaults && applyHoursEdit(records.trainerDefaults, payload),
      };
    case "saveTrainerHours":
      return {
        trainerHours: updateRecords(
          records.trainerHours,
          (hours) =>
            hours.trainerProfileId === payload.trainerProfileId && applyHoursEdit(hours, payload),
        ),
      };
    case "saveHoursException":
      return saveHoursException(context, payload);
    case "deleteHoursException":
      return { hoursExceptions: removeRecord(records.hoursExceptions, payload.hoursExceptionId) };
    case "saveHorseLimit":
      return {
        horseLimits: updateRecords(
          records.horseLimits,
          ({ trainerProfileId }) => trainerProfileId === payload.trainerProfileId && payload,
        ),
      };
    case "saveHorseLimitOverride":
      return saveHorseLimitOverride(context, payload);
    case "deleteHorseLimitOverride":
      return {
        horseLimitOverrides: removeRecord(
          records.horseLimitOverrides,
          payload.horseLimitOverrideId,
        ),
      };
    case "saveVenue":
      return saveVenue(context, payload);
    case "deleteVenue":
      return deleteVenue(context, payload.venueId);
    case "saveVenueBlock":
      return saveVenueBlock(context, payload);
    case "deleteVenueBlock":
      return { venueBlocks: removeRecord(records.venueBlocks, payload.venueBlockId) };

    case "savePackage":
      return savePackage(context, payload);
    case "deletePackage":
      return { packages: removeRecord(records.packages, payload.packageId) };
    case "saveTuition":
      return saveTuition(context, payload);
    case "deleteTuition":
      return { tuitions: removeRecord(records.tuitions, payload.tuitionId) };
    case "waiveBooking":
      return waiveBooking(context, payload);

    case "saveLevel":
      return saveLevel(context, payload);
    case "deleteLevel":
      return deleteLevel(context, payload.levelId);
    case "assignRiderLevel":
      return assignRiderLevel(context, payload);

    case "saveBarnEvent":
      return saveBarnEvent(context, payload);
    case "deleteBarnEvent":
      return deleteBarnEvent(context, payload.barnEventId);
    case "saveEventSignUp":
      return saveEventSignUp(context, payload);

    case "saveBarn":
      return saveBarn(context, payload);
    case "saveProfile":
      return saveProfile(context, payload);
    case "saveContactDetails":
      return saveContactDetails(context, payload);
    case "assignClientTrainer":
      return assignClientTrainer(context, payload);
  }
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
