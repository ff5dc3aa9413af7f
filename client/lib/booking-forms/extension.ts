// Continuing a series past its last date. The drafts have placeholder ids until they are saved.
import type { BookingContext } from "@/lib/booking-forms/form";
import { getSlotMinutes } from "@/lib/booking-forms/lesson";
import { listTrainerChoices } from "@/lib/booking-forms/trainers";
import { getBookingWindow } from "@/lib/booking-rules/rules";
import { findById, groupByKey, sortChronologically } from "@/lib/collections";
import {
  clampDate,
  type DateRange,
  countDaysBetween,
  countMinutesBetween,
  shiftDate,
} from "@/lib/dates";
import type { BarnRecords } from "@/lib/records";
import { listMembers } from "@/lib/selectors";
import {
  DEFAULT_REPEAT_WEEK_COUNT,
  listClassesAfterSeat,
  listRepeatDates,
  type Occurrence,
} from "@/lib/series";
import type {
  BookingRecord,
  GroupClassRecord,
  NewBooking,
  NewGroupClass,
} from "@/services/api/types.generated";

/** The number of final repeats from which the regular days and times are read. */
const PATTERN_CYCLE_COUNT = 3;
/** A lesson moved by up to this many days still stands for the date that it left. */
const MAX_MOVE_DAY_COUNT = 3;

export interface Series<T extends Occurrence> {
  /** The final occurrence, which may be cancelled. */
  last: T;
  /** The latest occurrence on each regular day; only training has several. */
  templates: T[];
}

export function findSeries<T extends Occurrence>(
  candidates: T[],
  seriesId: string,
): Series<T> | undefined {
  const occurrences = sortChronologically(
    candidates.filter((candidate) => candidate.seriesId === seriesId),
  );
  const last = occurrences.at(-1);
  if (!last) return undefined;
  const cycleDays = 7 * (last.repeatWeeks ?? 1);
  const countDaysToEnd = ({ date }: T): number => countDaysBetween(date, last.date);
  const groups = [
    ...groupByKey(
      occurrences.filter(
        (occurrence) => countDaysToEnd(occurrence) < PATTERN_CYCLE_COUNT * cycleDays,
      ),
      (occurrence) =>
        `${countDaysToEnd(occurrence) % cycleDays} ${occurrence.start} ${occurrence.trainerProfileId}`,
    ).values(),
  ];
  // After two full cycles, a day, time and trainer that occur only once come from a single move.
  const recurringGroups = groups.filter((group) => group.length > 1);
  const hasTwoCycles = occurrences.some(
    (occurrence) => countDaysToEnd(occurrence) >= 2 * cycleDays - 1,
  );
  const regularGroups = hasTwoCycles && recurringGroups.length > 0 ? recurringGroups : groups;
  const templates = sortChronologically(regularGroups.flatMap((group) => group.slice(-1)));
  return { last, templates: isTrainingDay(last) ? templates : templates.slice(-1) };
}

function isTrainingDay({ start }: Occurrence): boolean {
  return start === null;
}

function listNextOccurrences<T extends Occurrence>(
  { last, templates }: Series<T>,
  untilDate: string,
): T[] {
  const coveredUntil = shiftDate(last.date, isTrainingDay(last) ? 0 : MAX_MOVE_DAY_COUNT);
  const repeat = { repeatWeeks: last.repeatWeeks ?? 1, untilDate };
  return sortChronologically(
    templates.flatMap((template) =>
      listRepeatDates(template.date, repeat)
        .filter((date) => date > coveredUntil)
        .map((date) => ({ ...template, id: date, date })),
    ),
  );
}

/** The fields that a new booking and a new class both take from an existing record. */
function copySharedFields(
  source: Occurrence | NewGroupClass,
): Omit<NewGroupClass, "title" | "capacity" | "start" | "end"> {
  const { id, date, trainerProfileId, categoryId, venueId, offSiteText, seriesId, repeatWeeks } =
    source;
  return { id, date, trainerProfileId, categoryId, venueId, offSiteText, seriesId, repeatWeeks };
}

/** Drops a deleted horse, and for a client a horse that only staff may assign. */
function copyBooking(records: BarnRecords, booking: BookingRecord): NewBooking {
  const { kind, clientProfileId, start, end } = booking;
  const horseId = findById(records.horses, booking.horseId)?.id ?? null;
  return { ...copySharedFields(booking), kind, clientProfileId, start, end, horseId };
}

/** Repeats `seat` in `groupClasses`; a rider who comes every two weeks skips the weeks between. */
export function listNextSeats(
  records: BarnRecords,
  seat: BookingRecord,
  groupClasses: NewGroupClass[],
): NewBooking[] {
  const { seriesId, repeatWeeks } = seat;
  return groupClasses
    .filter(
      ({ date }) => Math.round(countDaysBetween(seat.date, date) / 7) % (repeatWeeks ?? 1) === 0,
    )
    .map((groupClass) => ({
      ...copyBooking(records, seat),
      ...copySharedFields(groupClass),
      id: `${groupClass.id} ${seat.clientProfileId}`,
      groupClassId: groupClass.id,
      start: groupClass.start,
      end: groupClass.end,
      seriesId,
      repeatWeeks,
    }));
}

export function listNextBookings(
  { records, now }: BookingContext,
  series: Series<BookingRecord>,
  untilDate: string,
): NewBooking[] {
  const { last } = series;
  const bookings = last.groupClassId
    ? listNextSeats(records, last, listClassesAfterSeat(records, last))
    : listNextOccurrences(series, untilDate).map((booking) => copyBooking(records, booking));
  return bookings.filter(({ date }) => now.date <= date && date <= untilDate);
}

export function listNextClasses(
  { now }: BookingContext,
  series: Series<GroupClassRecord>,
  untilDate: string,
): NewGroupClass[] {
  return listNextOccurrences(series, untilDate)
    .filter(({ date }) => date >= now.date)
    .map((groupClass) => {
      const { title, capacity, start, end } = groupClass;
      return { ...copySharedFields(groupClass), title, capacity, start, end };
    });
}

/** Lists the latest seat of each member with a repeating seat in one of the last two classes. */
export function listRegularSeats(
  records: BarnRecords,
  { last }: Series<GroupClassRecord>,
): BookingRecord[] {
  const finalClasses = sortChronologically(
    records.groupClasses.filter(
      ({ seriesId, state }) => seriesId === last.seriesId && state === "booked",
    ),
  ).slice(-2);
  const seats = sortChronologically(
    records.bookings.filter(
      ({ state, seriesId, groupClassId }) =>
        state === "booked" && seriesId !== null && findById(finalClasses, groupClassId),
    ),
  );
  return listMembers(records, "client").flatMap(({ id }) =>
    seats.filter(({ clientProfileId }) => clientProfileId === id).slice(-1),
  );
}

export type ExtensionBlocker =
  "notFound" | "horseDeleted" | "classEnds" | "trainerUnavailable" | "staffOnly";

export function findExtensionBlocker(
  context: BookingContext,
  { last, templates }: Series<BookingRecord>,
): ExtensionBlocker | undefined {
  const { records, schedule, isStaff } = context;
  const hasTrainer = (booking: BookingRecord): boolean =>
    findById(listTrainerChoices(context, booking), booking.trainerProfileId) !== undefined;
  const hasSlotLength = ({ start, end, trainerProfileId }: BookingRecord): boolean =>
    !start ||
    !end ||
    countMinutesBetween(start, end) === getSlotMinutes(schedule, trainerProfileId);

  if (last.kind === "training" && !findById(records.horses, last.horseId)) return "horseDeleted";
  if (!templates.every(hasTrainer)) return "trainerUnavailable";
  if (last.groupClassId)
    return listClassesAfterSeat(records, last).length === 0 ? "classEnds" : undefined;
  return isStaff || templates.every(hasSlotLength) ? undefined : "staffOnly";
}

/** Returns the dates until which `series` can be extended. */
export function getExtensionBounds(
  { last }: Series<Occurrence>,
  context: BookingContext,
): DateRange {
  const { date: today } = context.now;
  return {
    startDate: last.date > today ? last.date : today,
    endDate: getBookingWindow(context).endDate,
  };
}

export function getDefaultUntilDate(bounds: DateRange): string {
  return clampDate(shiftDate(bounds.startDate, 7 * DEFAULT_REPEAT_WEEK_COUNT), bounds);
}
