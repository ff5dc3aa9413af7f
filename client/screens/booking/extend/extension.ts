// Continuing a series past its last date. The drafts have placeholder ids until they are saved.
import { getBookingWindow } from "@/lib/booking-rules/rules";
import { type BookingContext, listTrainerChoices } from "@/lib/bookings/forms/form";
import { getSlotMinutes } from "@/lib/bookings/forms/lesson";
import {
  DEFAULT_REPEAT_WEEK_COUNT,
  listClassesAfterSeat,
  type Occurrence,
  planBookings,
} from "@/lib/bookings/series";
import { findById, sortChronologically } from "@/lib/core/collections";
import {
  clampDate,
  countDaysBetween,
  countMinutesBetween,
  type DateRange,
  shiftDate,
} from "@/lib/core/dates";
import type { BarnRecords } from "@/lib/core/records";
import { listMembers } from "@/lib/core/selectors";
import { planPermittedSeats, type SeatPlan } from "@/lib/group-classes/seats";
import { listNextOccurrences, type Series } from "@/screens/booking/extend/series-pattern";
import type {
  BookingRecord,
  CreateGroupClassesPayload,
  GroupClassRecord,
  NewBooking,
  NewGroupClass,
} from "@/types/api.generated";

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

export function planNextBookings(
  context: BookingContext,
  series: Series<BookingRecord>,
  untilDate: string,
): SeatPlan {
  const { records, now } = context;
  const { last } = series;
  const isInPeriod = ({ date }: NewBooking): boolean => now.date <= date && date <= untilDate;
  if (last.groupClassId) {
    const seats = listNextSeats(records, last, listClassesAfterSeat(records, last));
    const { trainerProfileId } = series.templates.at(-1) ?? last;
    return planPermittedSeats(seats.filter(isInPeriod), trainerProfileId, context);
  }
  const bookings = listNextOccurrences(series, untilDate).map((booking) =>
    copyBooking(records, booking),
  );
  return { ...planBookings(bookings.filter(isInPeriod), context), horseConflicts: [] };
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

/** Replaces the drafts' placeholder ids, keeping each seat with its class. */
export function buildExtensionPayload(
  groupClasses: NewGroupClass[],
  seats: NewBooking[],
  createId: () => string,
): CreateGroupClassesPayload {
  const drafts = groupClasses.map((draft) => ({ draft, id: createId() }));
  return {
    groupClasses: drafts.map(({ draft, id }) => ({ ...draft, id })),
    seats: drafts.flatMap(({ draft, id }) =>
      seats
        .filter(({ groupClassId }) => groupClassId === draft.id)
        .map((seat) => ({ ...seat, id: createId(), groupClassId: id })),
    ),
  };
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
