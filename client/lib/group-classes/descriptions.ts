import { hasEnded } from "@/lib/agenda";
import type { BarnTime } from "@/lib/barn-time";
import type { BookingContext } from "@/lib/booking-forms/form";
import type { RuleContext } from "@/lib/booking-rules/rules";
import { listEntries } from "@/lib/booking-rules/schedule";
import { findById, sortChronologically } from "@/lib/collections";
import { CANCELLED_STATUS, UNSENT_STATUS } from "@/lib/format/bookings";
import { formatDate } from "@/lib/format/dates";
import type { StatusLabel } from "@/lib/format/labels";
import { formatCount } from "@/lib/format/text";
import { hasClassStarted } from "@/lib/group-classes/roster";
import { findRestPeriod, needsHorse } from "@/lib/lesson-horses";
import type { BookingRecord, GroupClassRecord } from "@/services/api/types.generated";

const ORDINAL_SUFFIXES = ["th", "st", "nd", "rd"];

interface SeatHorseDescription {
  chip: StatusLabel;
  detail: string;
}

export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${ORDINAL_SUFFIXES[isTeen ? 0 : value % 10] ?? "th"}`;
}

export function formatClassCount(count: number): string {
  return formatCount(count, "class", "classes");
}

/** Gives "every Tuesday" or "every other Tuesday". */
export function describeClassRepeat({ date, repeatWeeks }: GroupClassRecord): string {
  return `${repeatWeeks === 2 ? "every other" : "every"} ${formatDate(date, "longWeekday")}`;
}

export function getClassStatus(
  groupClass: GroupClassRecord,
  isUnsent: boolean,
  now: BarnTime,
): StatusLabel {
  if (isUnsent) return UNSENT_STATUS;
  if (groupClass.conflictCode) return { label: "Not booked", tone: "danger" };
  if (groupClass.state === "cancelled") return CANCELLED_STATUS;
  if (hasEnded(groupClass, now)) return { label: "Completed", tone: "neutral" };
  if (hasClassStarted(groupClass, now)) return { label: "In progress", tone: "primary" };
  return { label: "Class", tone: "class" };
}

export function describeSeatHorse(
  context: BookingContext,
  seat: BookingRecord,
): SeatHorseDescription {
  const { records, now } = context;
  const horse = findById(records.horses, seat.horseId);
  const isUrgent = needsHorse(records, seat) && !hasEnded(seat, now);
  const prompt: StatusLabel = { label: "Pick a horse", tone: isUrgent ? "warning" : "neutral" };

  if (!horse)
    return {
      chip: prompt,
      detail: seat.horseName ? `${seat.horseName} has left the barn` : "No horse yet",
    };
  if (findRestPeriod(records, seat)) return { chip: prompt, detail: `${horse.name} is resting` };
  return {
    chip: { label: horse.name, tone: "primary" },
    detail:
      horse.ownerProfileId === seat.clientProfileId
        ? "Own horse"
        : describeRideOrder(context, seat),
  };
}

/** Gives "2nd of 3 rides today", counting the lessons that the seat's horse has on its date. */
function describeRideOrder({ schedule, now }: RuleContext, seat: BookingRecord): string {
  const dayName = seat.date === now.date ? "today" : "that day";
  const rides = sortChronologically(
    listEntries(schedule, seat.date).filter(
      ({ kind, horseId }) => kind !== "training" && horseId === seat.horseId,
    ),
  );
  if (rides.length === 1) return `Only ride ${dayName}`;
  const position = rides.findIndex(({ id }) => id === seat.id) + 1;
  return `${formatOrdinal(position)} of ${rides.length} rides ${dayName}`;
}
