import type { RuleContext } from "@/lib/booking-rules/rules";
import { listRides } from "@/lib/booking-rules/schedule";
import { hasEnded } from "@/lib/bookings/agenda";
import { formatClassCount } from "@/lib/bookings/descriptions";
import type { BookingContext } from "@/lib/bookings/forms/form";
import { describePatternDays } from "@/lib/bookings/series/series-descriptions";
import { getPatternDate } from "@/lib/bookings/series/series-pattern";
import { findById } from "@/lib/core/collections";
import { getWeekday } from "@/lib/core/dates";
import type { StatusLabel } from "@/lib/core/labels";
import type { BarnRecords } from "@/lib/core/records";
import { formatOrdinal } from "@/lib/core/text";
import { findRestPeriod, needsHorse } from "@/lib/horses/missing-horses";
import { dateFormatter } from "@/services/locale";
import type { BookingRecord, GroupClassRecord, HorseRecord } from "@/types/api.generated";

interface SeatHorseDescription {
  chip: StatusLabel;
  detail: string;
}

/** Gives "every Tuesday" or "every other Tuesday", or undefined outside a series. */
export function describeClassRepeat(
  records: BarnRecords,
  groupClass: GroupClassRecord,
): string | undefined {
  const series = findById(records.series, groupClass.seriesId);
  if (!series) return undefined;
  const weekday = getWeekday(getPatternDate(groupClass));
  // The weekday may have changed from a later class on.
  const isCurrent = series.nextDates.some((date) => getWeekday(date) === weekday);
  return `${isCurrent ? "every" : "later classes every"} ${describePatternDays(series, dateFormatter)}`;
}

export function describeSeatHorse(
  context: BookingContext,
  seat: BookingRecord,
): SeatHorseDescription {
  const { records, schedule, now } = context;
  const horse = findById(schedule.horses, seat.horseId);
  const isUrgent = (seat.horseId !== null || needsHorse(records, seat)) && !hasEnded(seat, now);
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

export function describeClassScope(classCount: number): string {
  return classCount > 1 ? formatClassCount(classCount) : "this class";
}
