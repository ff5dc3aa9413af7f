import { findById, sortChronologically } from "@/lib/core/collections";
import type { DateFormatter } from "@/lib/core/date-formatter";
import type { DateRange } from "@/lib/core/dates";
import type { BarnRecords } from "@/lib/core/records";
import { getProfileName } from "@/lib/core/selectors";
import { formatCount, joinDetails } from "@/lib/core/text";
import { listScheduleIds, type MutationDescription } from "@/lib/sync/queue";
import { describeScheduleItems, describeWaitlistEntry } from "@/lib/sync/schedule-descriptions";
import type { MutationDraft } from "@/types/mutations";

/** Gives "a lesson" or "3 lessons". */
function formatQuantity(count: number, singular: string, plural?: string): string {
  return count === 1 ? `a ${singular}` : formatCount(count, singular, plural);
}

function describeLimit(horseCount: number | undefined, suffix: string): string {
  if (horseCount === undefined) return "Change a horse limit";
  return `Set a limit of ${formatCount(horseCount, "horse")}${suffix}`;
}

/** Says what `draft` does to `records`, which do not include it yet. */
export function describeMutation(
  records: BarnRecords,
  draft: MutationDraft,
  dateFormatter: DateFormatter,
): MutationDescription {
  const { formatDate, formatDateRange, formatStart } = dateFormatter;
  const formatPeriod = ({ startDate, endDate }: Partial<DateRange> = {}): string | undefined =>
    startDate && endDate && formatDateRange(startDate, endDate);
  const getName = (profileId: string): string => getProfileName(records, profileId);
  const getHorseName = (horseId: string | undefined): string =>
    findById(records.horses, horseId)?.name ?? "a horse";
  const getVenueName = (venueId: string | undefined): string =>
    findById(records.venues, venueId)?.name ?? "a venue";
  const getEventTitle = (barnEventId: string): string =>
    findById(records.barnEvents, barnEventId)?.title ?? "an event";
  const describeTrainerChange = (
    subject: string,
    trainerId: string | null,
  ): MutationDescription => ({
    title: `Change the trainer for ${subject}`,
    subtitle: trainerId ? getName(trainerId) : "No trainer",
  });
  const describePrepayment = (
    title: string,
    edit: { id: string; clientProfileId?: string },
  ): MutationDescription => {
    const stored = findById([...records.packages, ...records.tuitions], edit.id);
    const { clientProfileId } = { ...stored, ...edit };
    return { title, subtitle: clientProfileId && getName(clientProfileId) };
  };
  const ids = new Set(listScheduleIds(draft));
  const storedItemsText = describeScheduleItems(
    records,
    sortChronologically(
      [...records.groupClasses, ...records.bookings].filter(({ id }) => ids.has(id)),
    ),
    dateFormatter,
  );

  const { type, payload } = draft;
  switch (type) {
    case "createBookings": {
      const { bookings } = payload;
      const lessonNoun = bookings[0]?.groupClassId ? "class spot" : "lesson";
      const noun = bookings[0]?.kind === "training" ? "training day" : lessonNoun;
      return {
        title: `Book ${formatQuantity(bookings.length, noun)}`,
        subtitle: describeScheduleItems(records, bookings, dateFormatter),
      };
    }
    case "moveBookings": {
      const { date, start } = payload.moves[0] ?? {};
      return {
        title: `Move ${formatQuantity(payload.moves.length, "booking")}`,
        subtitle: joinDetails(storedItemsText, date && `To ${formatStart({ date, start })}`),
      };
    }
    case "reassignBookings": {
      const quantity = formatQuantity(ids.size, "booking");
      const title = payload.trainerProfileId
        ? `Give ${quantity} to ${getName(payload.trainerProfileId)}`
        : `Move ${quantity} to ${getVenueName(payload.venueId)}`;
      return { title, subtitle: storedItemsText };
    }
    case "updateSeries": {
      const { date, start } = payload;
      return {
        title: `${date || start ? "Move" : "Change"} this and following`,
        subtitle: joinDetails(storedItemsText, date && `To ${formatStart({ date, start })}`),
      };
    }
    case "cancelBookings": {
      const quantity =
        payload.bookingIds.length > 0
          ? formatQuantity(ids.size, "booking")
          : formatQuantity(ids.size, "class", "classes");
      return { title: `Cancel ${quantity}`, subtitle: storedItemsText };
    }
    case "keepScheduleProblems":
      return { title: `Keep ${formatQuantity(ids.size, "booking")}`, subtitle: storedItemsText };
    case "updateBookingNote":
      return {
        title: "Change a booking’s note",
        subtitle: joinDetails(storedItemsText, payload.note && `“${payload.note}”`),
      };
    case "assignBookingHorse":
      return {
        title: payload.horseId
          ? `Pick ${getHorseName(payload.horseId)} for a lesson`
          : "Take the horse off a lesson",
        subtitle: storedItemsText,
      };
    case "setTrainingOutcome":
      return {
        title: `Mark a training day as ${payload.trainingOutcome ?? "not done"}`,
        subtitle: storedItemsText,
      };
    case "setAttendance":
      return {
        title: payload.attendance === "noShow" ? "Mark a no-show" : "Change attendance",
        subtitle: storedItemsText,
      };

    case "createGroupClasses":
      return {
        title: `Add ${formatQuantity(payload.groupClasses.length, "class", "classes")}`,
        subtitle: describeScheduleItems(records, payload.groupClasses, dateFormatter),
      };
    case "updateGroupClasses":
      return {
        title: `Change ${formatQuantity(ids.size, "class", "classes")}`,
        subtitle: storedItemsText,
      };
    case "joinWaitlist":
      return {
        title: "Join a waitlist",
        subtitle: describeWaitlistEntry(records, payload, dateFormatter),
      };
    case "leaveWaitlist": {
      const entry = findById(records.waitlistEntries, payload.waitlistEntryId);
      return {
        title: "Leave a waitlist",
        subtitle: describeWaitlistEntry(records, entry, dateFormatter),
      };
    }

    case "saveHorse":
      return { title: `Save ${payload.name ?? getHorseName(payload.id)}`, subtitle: payload.notes };
    case "deleteHorse":
      return { title: `Delete ${getHorseName(payload.horseId)}` };
    case "assignHorseTrainer":
      return describeTrainerChange(getHorseName(payload.horseId), payload.trainerProfileId);
    case "saveHorseRestPeriod": {
      const period = { ...findById(records.horseRestPeriods, payload.id), ...payload };
      return { title: `Rest ${getHorseName(period.horseId)}`, subtitle: formatPeriod(period) };
    }
    case "deleteHorseRestPeriod": {
      const period = findById(records.horseRestPeriods, payload.horseRestPeriodId);
      return {
        title: `Remove ${getHorseName(period?.horseId)}’s rest days`,
        subtitle: formatPeriod(period),
      };
    }

    case "saveBarnHours":
      return { title: "Change the barn hours" };
    case "saveBookingPolicy":
      return { title: "Change the booking rules" };
    case "saveTrainerDefaults":
      return { title: "Change the trainer defaults" };
    case "saveTrainerHours":
      return { title: "Change lesson hours", subtitle: getName(payload.trainerProfileId) };
    case "saveHoursException": {
      const exception = { ...findById(records.hoursExceptions, payload.id), ...payload };
      const { trainerProfileId, ranges = [] } = exception;
      const absenceTitle = trainerProfileId ? "Add days away" : "Close the barn";
      return {
        title: ranges.length > 0 ? "Set different hours" : absenceTitle,
        subtitle: joinDetails(
          trainerProfileId && getName(trainerProfileId),
          formatPeriod(exception),
        ),
      };
    }
    case "deleteHoursException":
      return {
        title: "Go back to the usual hours",
        subtitle: formatPeriod(findById(records.hoursExceptions, payload.hoursExceptionId)),
      };
    case "saveHorseLimit":
      return {
        title: describeLimit(payload.perDay, " a day"),
        subtitle: getName(payload.trainerProfileId),
      };
    case "saveHorseLimitOverride": {
      const stored = findById(records.horseLimitOverrides, payload.id);
      const { trainerProfileId, date, limit } = { ...stored, ...payload };
      return {
        title: describeLimit(limit, ""),
        subtitle: joinDetails(
          trainerProfileId && getName(trainerProfileId),
          date && formatDate(date, "short"),
        ),
      };
    }
    case "deleteHorseLimitOverride": {
      const date = findById(records.horseLimitOverrides, payload.horseLimitOverrideId)?.date;
      return {
        title: "Go back to the usual horse limit",
        subtitle: date && formatDate(date, "short"),
      };
    }
    case "saveVenue": {
      const { name = "a venue", capacity } = {
        ...findById(records.venues, payload.id),
        ...payload,
      };
      return {
        title: `Save ${name}`,
        subtitle: capacity ? `Room for ${formatCount(capacity, "rider")}` : undefined,
      };
    }
    case "deleteVenue":
      return { title: `Delete ${getVenueName(payload.venueId)}` };
    case "saveVenueBlock": {
      const block = { ...findById(records.venueBlocks, payload.id), ...payload };
      return { title: `Block ${getVenueName(block.venueId)}`, subtitle: formatPeriod(block) };
    }
    case "deleteVenueBlock": {
      const block = findById(records.venueBlocks, payload.venueBlockId);
      return { title: `Unblock ${getVenueName(block?.venueId)}`, subtitle: formatPeriod(block) };
    }

    case "savePackage":
      return describePrepayment("Save a package", payload);
    case "deletePackage":
      return describePrepayment("Delete a package", { id: payload.packageId });
    case "saveTuition":
      return describePrepayment("Save monthly tuition", payload);
    case "deleteTuition":
      return describePrepayment("Delete monthly tuition", { id: payload.tuitionId });
    case "waiveBooking":
      return {
        title: payload.isWaived ? "Waive a booking" : "Count a waived booking again",
        subtitle: storedItemsText,
      };

    case "saveLevel":
      return {
        title: "Save a level",
        subtitle: payload.name ?? findById(records.levels, payload.id)?.name,
      };
    case "deleteLevel":
      return { title: "Delete a level", subtitle: findById(records.levels, payload.levelId)?.name };
    case "assignRiderLevel":
      return {
        title: `Change the level of ${getName(payload.clientProfileId)}`,
        subtitle: findById(records.levels, payload.levelId)?.name ?? "No level",
      };

    case "saveBarnEvent":
      return {
        title: `Save ${payload.title ?? getEventTitle(payload.id)}`,
        subtitle: joinDetails(formatPeriod(payload), payload.note),
      };
    case "deleteBarnEvent":
      return { title: `Delete ${getEventTitle(payload.barnEventId)}` };
    case "saveEventSignUp":
      return {
        title: `${payload.isGoing ? "Sign up for" : "Drop out of"} ${getEventTitle(payload.barnEventId)}`,
        subtitle: getName(payload.profileId),
      };

    case "saveBarn":
      return { title: "Change the barn’s listing", subtitle: payload.name };
    case "saveProfile":
      return { title: "Change a profile", subtitle: payload.displayName };
    case "saveContactDetails":
      return { title: "Change contact details", subtitle: getName(payload.profileId) };
    case "assignClientTrainer":
      return describeTrainerChange(getName(payload.clientProfileId), payload.trainerProfileId);
  }
}
