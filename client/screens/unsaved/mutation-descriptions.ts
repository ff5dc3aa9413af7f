import { findById } from "@/lib/core/collections";
import type { DateRange } from "@/lib/core/dates";
import { describeRefusal } from "@/lib/core/error-messages";
import type { BarnRecords } from "@/lib/core/records";
import { getProfileName } from "@/lib/core/selectors";
import { formatCount, joinDetails } from "@/lib/core/text";
import { type FailedMutation, listScheduleIds } from "@/lib/sync/queue";
import { formatDate, formatDateRange, formatStart } from "@/services/locale";
import type { NewBooking } from "@/types/api.generated";
import type { MutationDraft } from "@/types/mutations";

interface MutationDescription {
  title: string;
  subtitle?: string;
}

/** Gives "a lesson" or "3 lessons". */
function formatQuantity(count: number, singular: string, plural?: string): string {
  return count === 1 ? `a ${singular}` : formatCount(count, singular, plural);
}

function formatFirstStart(
  items: Partial<Pick<NewBooking, "date" | "start">>[],
): string | undefined {
  const { date, start } = items[0] ?? {};
  if (!date) return undefined;
  return items.length === 1 ? formatStart({ date, start }) : `From ${formatStart({ date, start })}`;
}

function formatPeriod({ startDate, endDate }: Partial<DateRange>): string | undefined {
  return startDate && endDate && formatDateRange(startDate, endDate);
}

function describeLimit(horseCount: number | undefined, suffix: string): string {
  if (horseCount === undefined) return "Change a horse limit";
  return `Set a limit of ${formatCount(horseCount, "horse")}${suffix}`;
}

/** Says what `draft` was meant to do. The records that it names may no longer exist. */
export function describeMutation(records: BarnRecords, draft: MutationDraft): MutationDescription {
  const getName = (profileId: string): string => getProfileName(records, profileId);
  const getHorseName = (horseId: string | undefined): string =>
    findById(records.horses, horseId)?.name ?? "a horse";
  const getVenueName = (venueId: string | undefined): string =>
    findById(records.venues, venueId)?.name ?? "a venue";
  const describeTrainerChange = (
    subject: string,
    trainerId: string | null,
  ): MutationDescription => ({
    title: `Change the trainer for ${subject}`,
    subtitle: trainerId ? getName(trainerId) : "No trainer",
  });
  const storedStart = formatFirstStart(
    listScheduleIds(draft).flatMap(
      (id) => findById(records.bookings, id) ?? findById(records.groupClasses, id) ?? [],
    ),
  );

  const { type, payload } = draft;
  switch (type) {
    case "createBookings": {
      const { bookings } = payload;
      const lessonNoun = bookings[0]?.groupClassId ? "class spot" : "lesson";
      const noun = bookings[0]?.kind === "training" ? "training day" : lessonNoun;
      return {
        title: `Book ${formatQuantity(bookings.length, noun)}`,
        subtitle: formatFirstStart(bookings),
      };
    }
    case "moveBookings": {
      const [firstMove] = payload.moves;
      const { date, start } = { ...findById(records.bookings, firstMove?.bookingId), ...firstMove };
      return {
        title: `Move ${formatQuantity(payload.moves.length, "booking")}`,
        subtitle: date && `To ${formatStart({ date, start })}`,
      };
    }
    case "cancelBookings": {
      const itemCount = listScheduleIds(draft).length;
      const quantity =
        payload.bookingIds.length > 0
          ? formatQuantity(itemCount, "booking")
          : formatQuantity(itemCount, "class", "classes");
      return { title: `Cancel ${quantity}`, subtitle: storedStart };
    }
    case "updateBookingNote":
      return {
        title: "Change a booking’s note",
        subtitle: joinDetails(storedStart, payload.note && `“${payload.note}”`),
      };
    case "assignBookingHorse":
      return {
        title: payload.horseId
          ? `Pick ${getHorseName(payload.horseId)} for a lesson`
          : "Take the horse off a lesson",
        subtitle: storedStart,
      };
    case "setAttendance":
      return {
        title: payload.attendance === "noShow" ? "Mark a no-show" : "Change attendance",
        subtitle: storedStart,
      };

    case "createGroupClasses":
    case "updateGroupClasses": {
      const groupClasses = payload.groupClasses.map((edit) => ({
        ...findById(records.groupClasses, edit.id),
        ...edit,
      }));
      const verb = type === "createGroupClasses" ? "Add" : "Change";
      return {
        title: `${verb} ${formatQuantity(groupClasses.length, "class", "classes")}`,
        subtitle: joinDetails(groupClasses[0]?.title, formatFirstStart(groupClasses)),
      };
    }
    case "joinWaitlist": {
      const groupClass = findById(records.groupClasses, payload.groupClassId);
      return {
        title: "Join a waitlist",
        subtitle: groupClass && joinDetails(groupClass.title, formatStart(groupClass)),
      };
    }
    case "leaveWaitlist":
      return { title: "Leave a waitlist" };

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
    case "deleteHorseRestPeriod":
      return { title: "Remove a horse’s rest days" };

    case "saveBarnHours":
      return { title: "Change the barn hours" };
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
      return { title: "Go back to the usual hours" };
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
    case "deleteHorseLimitOverride":
      return { title: "Go back to the usual horse limit" };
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
    case "deleteVenueBlock":
      return { title: "Unblock a venue" };

    case "saveBarn":
      return { title: "Change the barn’s listing", subtitle: payload.name };
    case "saveProfile":
      return { title: "Change a profile", subtitle: payload.displayName };
    case "assignClientTrainer":
      return describeTrainerChange(getName(payload.clientProfileId), payload.trainerProfileId);
  }
}

export function describeFailure({ mutation, outcome }: FailedMutation): string {
  const { status, code, conflicts } = outcome;
  if (status === "superseded") return "A newer change from another phone was kept instead.";
  // The form offers only what is permitted, so the permission changed while this was queued.
  if (mutation.type === "createBookings" && code === "forbidden") {
    return "The trainer, horse or lesson length has changed. Please book again.";
  }
  const itemCount = listScheduleIds(mutation).length;
  if (status === "conflict" && itemCount > 1) {
    return conflicts.length < itemCount
      ? `${conflicts.length} couldn’t be booked. The rest went through.`
      : "None of them could be booked.";
  }
  return describeRefusal({ code: code ?? "booking_conflict", conflicts });
}
