// The text of the mutations that change bookings, classes and waitlists.
import { describeDates } from "@/lib/bookings/series/series-descriptions";
import { findById, sortChronologically } from "@/lib/core/collections";
import type { DateFormatter } from "@/lib/core/date-formatter";
import type { BarnRecords } from "@/lib/core/records";
import { getProfileName } from "@/lib/core/selectors";
import { formatCount, formatShortList, joinDetails } from "@/lib/core/text";
import { listScheduleIds, type MutationDescription } from "@/lib/sync/queue";
import type { NewBooking, NewGroupClass, WaitlistEntryRecord } from "@/types/api.generated";
import type { MutationDraft } from "@/types/mutations";

type ScheduleItem = NewBooking | NewGroupClass;
type ScheduleMutationType =
  | "assignBookingHorse"
  | "cancelBookings"
  | "createBookings"
  | "createGroupClasses"
  | "joinWaitlist"
  | "keepScheduleProblems"
  | "leaveWaitlist"
  | "moveBookings"
  | "reassignBookings"
  | "setAttendance"
  | "setTrainingOutcome"
  | "updateBookingNote"
  | "updateGroupClasses"
  | "updateSeries"
  | "waiveBooking";

export function describeScheduleMutation(
  records: BarnRecords,
  draft: Extract<MutationDraft, { type: ScheduleMutationType }>,
  dateFormatter: DateFormatter,
): MutationDescription {
  const { formatStart } = dateFormatter;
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
        ? `Give ${quantity} to ${getProfileName(records, payload.trainerProfileId)}`
        : `Move ${quantity} to ${findById(records.venues, payload.venueId)?.name ?? "a venue"}`;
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
          ? `Pick ${findById(records.horses, payload.horseId)?.name ?? "a horse"} for a lesson`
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
    case "waiveBooking":
      return {
        title: payload.isWaived ? "Waive a booking" : "Count a waived booking again",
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
  }
}

/** Gives "a lesson" or "3 lessons". */
function formatQuantity(count: number, singular: string, plural?: string): string {
  return count === 1 ? `a ${singular}` : formatCount(count, singular, plural);
}

/** Gives "Emma Ward with Sarah Cole · Tue, Jan 12 at 10:00 AM". */
export function describeScheduleItems(
  records: BarnRecords,
  items: ScheduleItem[],
  dateFormatter: DateFormatter,
): string | undefined {
  const [firstItem] = items;
  if (!firstItem) return undefined;
  const subjects = formatNames(items.map((item) => getSubjectName(records, item)));
  const trainers = formatNames(items.map((item) => getProfileName(records, item.trainerProfileId)));
  const participants = `${subjects} with ${trainers}`;
  const { date, start } = firstItem;
  if (items.every((item) => item.date === date))
    return joinDetails(participants, dateFormatter.formatStart(firstItem));
  const dates = items.map((item) => item.date);
  const hasOneStart = items.every((item) => item.start === start);
  return joinDetails(
    participants,
    describeDates(dates, dateFormatter),
    start && hasOneStart ? dateFormatter.formatTime(start) : undefined,
  );
}

function describeWaitlistEntry(
  records: BarnRecords,
  entry: Pick<WaitlistEntryRecord, "groupClassId" | "clientProfileId"> | undefined,
  dateFormatter: DateFormatter,
): string | undefined {
  const groupClass = findById(records.groupClasses, entry?.groupClassId);
  if (!entry || !groupClass) return undefined;
  return describeScheduleItems(
    records,
    [{ ...groupClass, ...entry, kind: "lesson" }],
    dateFormatter,
  );
}

function getSubjectName(records: BarnRecords, item: ScheduleItem): string {
  if (!("kind" in item)) return item.title;
  const riderName = getProfileName(records, item.clientProfileId);
  if (item.kind === "training") {
    return `${riderName}’s ${findById(records.horses, item.horseId)?.name ?? "horse"}`;
  }
  const groupClass = findById(records.groupClasses, item.groupClassId);
  return groupClass ? `${riderName} in ${groupClass.title}` : riderName;
}

function formatNames(names: string[]): string {
  return formatShortList([...new Set(names)]);
}
