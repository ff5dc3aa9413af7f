import { hasEnded } from "@/lib/agenda";
import type { BarnTime } from "@/lib/barn-time";
import type { BookingContext } from "@/lib/booking-forms/form";
import type { RuleContext } from "@/lib/booking-rules/rules";
import { findById } from "@/lib/collections";
import { CANCELLED_STATUS, UNSENT_STATUS } from "@/lib/format/bookings";
import { formatDate } from "@/lib/format/dates";
import type { StatusLabel } from "@/lib/format/labels";
import { formatOrdinal } from "@/lib/format/text";
import { hasClassStarted } from "@/lib/group-classes/roster";
import { findRestPeriod, needsHorse } from "@/lib/horses/missing-horses";
import { listRides } from "@/lib/horses/workload";
import type { BookingRecord, GroupClassRecord, HorseRecord } from "@/services/api/types.generated";

interface SeatHorseDescription {
  chip: StatusLabel;
  detail: string;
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
      detail: seat.horseName ? `${seat.horseName} is no longer at the barn` : "No horse yet",
    };
  if (findRestPeriod(records, seat)) return { chip: prompt, detail: `${horse.name} is resting` };
  return {
    chip: { label: horse.name, tone: "primary" },
    detail:
      horse.ownerProfileId === seat.clientProfileId
        ? "Own horse"
        : describeRideOrder(context, seat, horse),
  };
}

/** Gives "Clover’s 2nd ride today". It has no "of 3", which elsewhere is the daily maximum. */
function describeRideOrder(
  { schedule, now }: RuleContext,
  seat: BookingRecord,
  horse: HorseRecord,
): string {
  const rides = listRides(schedule, horse.id, seat.date);
  const position = rides.findIndex(({ id }) => id === seat.id) + 1;
  const ordinal = rides.length === 1 ? "only" : formatOrdinal(position);
  return `${horse.name}’s ${ordinal} ride ${seat.date === now.date ? "today" : "that day"}`;
}
