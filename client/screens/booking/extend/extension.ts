// Continuing a series from its pattern and template. The drafts have placeholder ids until saved.
import { type BookingContext, listTrainerChoices } from "@/lib/bookings/forms/form";
import { getSlotMinutes } from "@/lib/bookings/forms/lesson";
import { type BookingLocation, normalizeLocation } from "@/lib/bookings/location";
import type { RepeatPeriod } from "@/lib/bookings/series/repeat";
import { isSeatDue, listClassesAfterSeats, planBookings } from "@/lib/bookings/series/series";
import { getLastPatternDate, listPatternDates } from "@/lib/bookings/series/series-pattern";
import { findById } from "@/lib/core/collections";
import { countMinutesBetween } from "@/lib/core/dates";
import type { BarnRecords } from "@/lib/core/records";
import { listMembers } from "@/lib/core/selectors";
import { buildSeat, planPermittedSeats, planSeats, type SeatPlan } from "@/lib/group-classes/seats";
import type {
  CreateGroupClassesPayload,
  NewBooking,
  NewGroupClass,
  SeriesRecord,
} from "@/types/api.generated";

/** A series of lessons, training days or seats. */
export type BookingSeries = SeriesRecord & { clientProfileId: string };

export function isBookingSeries(series: SeriesRecord): series is BookingSeries {
  return series.clientProfileId !== null;
}

export interface Extension<Series = SeriesRecord> {
  series: Series;
  location: BookingLocation;
  isOpenEnded: boolean;
  period: RepeatPeriod;
}

/** Lists what a new booking and a new class both take from the series, for each new date. */
function listNextOccurrences(
  { series, location, isOpenEnded, period }: Extension,
  today: string,
): Omit<NewGroupClass, "title" | "capacity" | "start" | "end">[] {
  const { id: seriesId, repeatWeeks, trainerProfileId, categoryId } = series;
  const fields = { seriesId, repeatWeeks, isOpenEnded, trainerProfileId, categoryId };
  return listPatternDates(series, period.untilDate)
    .filter((date) => date >= today)
    .map((date) => ({ ...fields, ...normalizeLocation(location), id: date, date }));
}

export function listNextClasses(extension: Extension, today: string): NewGroupClass[] {
  const { title, capacity, audience, minLevelId, start, end } = extension.series;
  if (title === null || capacity === null || start === null || end === null) return [];
  const fields = { title, capacity, audience: audience ?? undefined, minLevelId, start, end };
  return listNextOccurrences(extension, today).map((draft) => ({ ...draft, ...fields }));
}

export function listNextSeats(
  seatSeries: BookingSeries,
  groupClasses: NewGroupClass[],
  isOpenEnded: boolean,
): NewBooking[] {
  const { id: seriesId, repeatWeeks, clientProfileId, horseId, note } = seatSeries;
  const fields = { seriesId, repeatWeeks, isOpenEnded, note };
  return groupClasses
    .filter((groupClass) => isSeatDue(seatSeries, groupClass))
    .map((groupClass) => ({ ...buildSeat(groupClass, { clientProfileId, horseId }), ...fields }));
}

export function planNextBookings(
  extension: Extension<BookingSeries>,
  context: BookingContext,
): SeatPlan {
  const { series } = extension;
  if (series.horseId === null || findById(context.records.horses, series.horseId))
    return planWithTemplate(extension, context);
  // A client's phone lacks a horse that staff assigned. The server drops it where it is not free.
  const plan = planWithTemplate({ ...extension, series: { ...series, horseId: null } }, context);
  const { horseId } = series;
  return { ...plan, accepted: plan.accepted.map((booking) => ({ ...booking, horseId })) };
}

function planWithTemplate(extension: Extension<BookingSeries>, context: BookingContext): SeatPlan {
  const { series, isOpenEnded, period } = extension;
  const { kind, clientProfileId, start, end, horseId, note } = series;
  const today = context.now.date;
  if (kind !== "lesson" && kind !== "training") {
    const groupClasses = listClassesAfterSeats(context.records, series).filter(
      ({ date }) => today <= date && date <= period.untilDate,
    );
    const seats = listNextSeats(series, groupClasses, isOpenEnded);
    return planPermittedSeats(seats, series.trainerProfileId, context);
  }
  const fields = { kind, clientProfileId, start, end, horseId, note };
  const bookings = listNextOccurrences(extension, today).map((draft) => ({ ...draft, ...fields }));
  // Like a seat, a lesson is booked without a horse that is not free.
  if (kind === "lesson") return planSeats(bookings, context);
  return { ...planBookings(bookings, context), horseConflicts: [] };
}

/** Lists each member's series of seats that reaches one of the last two classes of `series`. */
export function listRegularSeatSeries(records: BarnRecords, series: SeriesRecord): BookingSeries[] {
  const seatSeries = records.series
    .filter(isBookingSeries)
    .filter(
      ({ classSeriesId, state, nextDates }) =>
        classSeriesId === series.id &&
        state !== "ended" &&
        nextDates.some((date) => date >= getLastPatternDate(series)),
    );
  return listMembers(records, "client").flatMap(
    ({ id }) => seatSeries.find(({ clientProfileId }) => clientProfileId === id) ?? [],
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
  "ended" | "openEnded" | "horseDeleted" | "classEnds" | "trainerUnavailable" | "staffOnly";

export function findExtensionBlocker(
  context: BookingContext,
  series: SeriesRecord,
): ExtensionBlocker | undefined {
  const { records, schedule, isStaff } = context;
  const { kind, state, trainerProfileId, horseId, start, end } = series;
  if (state !== "fixedTerm") return state;
  if (kind === "training" && !findById(records.horses, horseId)) return "horseDeleted";
  const trainers = listTrainerChoices(context, {
    kind: kind === "training" ? kind : "lesson",
    horseId,
  });
  const isForAllClients =
    !isStaff && findById(records.series, series.classSeriesId)?.audience === "allClients";
  if (!findById(isForAllClients ? schedule.trainers : trainers, trainerProfileId))
    return "trainerUnavailable";
  if (kind === "seat" && listClassesAfterSeats(records, series).length === 0) return "classEnds";
  if (isStaff || start === null || end === null) return undefined;
  const hasSlotLength =
    countMinutesBetween(start, end) === getSlotMinutes(schedule, trainerProfileId);
  return hasSlotLength ? undefined : "staffOnly";
}
