import { findById } from "@/lib/core/collections";
import type { DateFormatter } from "@/lib/core/date-formatter";
import type { DateRange } from "@/lib/core/dates";
import type { BarnRecords } from "@/lib/core/records";
import { getProfileName } from "@/lib/core/selectors";
import { formatCount, joinDetails } from "@/lib/core/text";
import type { MutationDescription } from "@/lib/sync/queue";
import { describeScheduleMutation } from "@/lib/sync/schedule-descriptions";
import type { MutationDraft } from "@/types/mutations";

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
  const { formatDate, formatDateRange } = dateFormatter;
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

  const { type, payload } = draft;
  switch (type) {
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

    default:
      return describeScheduleMutation(records, draft, dateFormatter);
  }
}
