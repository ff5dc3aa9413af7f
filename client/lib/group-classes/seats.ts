// Planning the seats of riders in classes. A draft has a placeholder id until it is saved.

import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import { isHorseCode, type RuleContext } from "@/lib/booking-rules/rules";
import { listEntries, type Schedule, type ScheduleEntry } from "@/lib/booking-rules/schedule";
import type { BookingContext } from "@/lib/bookings/forms/form";
import { listHorseChoices } from "@/lib/bookings/horse-choices";
import {
  isInOpenEndedSeries,
  listOccurrencesInScope,
  type Plan,
  planBookings,
  type SeriesScope,
  type SkippedEntry,
} from "@/lib/bookings/series/series";
import { findById, groupByKey, sortChronologically } from "@/lib/core/collections";
import { findSeat, type Rider, isForOtherClients } from "@/lib/group-classes/roster";
import { canManageBarn, isClient } from "@/lib/permissions";
import type { GroupClassRecord, NewBooking, NewGroupClass } from "@/types/api.generated";

export interface SeatPlan extends Omit<Plan<NewBooking>, "context"> {
  /** The seats that are accepted without their horse. */
  horseConflicts: SkippedEntry[];
}

export function buildSeat(groupClass: NewGroupClass, rider: Rider): NewBooking {
  const { id, trainerProfileId, date, start, end, repeatWeeks, isOpenEnded } = groupClass;
  return {
    ...rider,
    id: `${id} ${rider.clientProfileId}`,
    kind: "lesson",
    groupClassId: id,
    trainerProfileId,
    date,
    start,
    end,
    repeatWeeks,
    isOpenEnded,
  };
}

export function buildSeatEntry(groupClass: NewGroupClass, rider: Rider): ScheduleEntry {
  return buildBookingEntry(buildSeat(groupClass, rider));
}

/** Returns a copy of `schedule` in which `riders` have their unsaved seats in `groupClass`. */
export function addSeatsToSchedule(
  schedule: Schedule,
  groupClass: NewGroupClass,
  riders: Rider[],
): Schedule {
  const entriesByDate = new Map(schedule.entriesByDate).set(groupClass.date, [
    ...listEntries(schedule, groupClass.date),
    ...riders.map((rider) => buildSeatEntry(groupClass, rider)),
  ]);
  return { ...schedule, entriesByDate };
}

/** Preselects a free horse that the client owns, preferring the one that they rode last. */
export function buildRider(
  context: BookingContext,
  groupClass: NewGroupClass,
  clientProfileId: string,
): Rider {
  const entry = buildSeatEntry(groupClass, { clientProfileId, horseId: null });
  const choice = listHorseChoices(entry, context).find(
    ({ horse, conflictCode }) => horse.ownerProfileId === clientProfileId && conflictCode === null,
  );
  return { clientProfileId, horseId: choice?.horse.id ?? null };
}

/** Checks `seats` in order. One that breaks only a horse rule is accepted without its horse. */
export function planSeats(seats: NewBooking[], context: RuleContext): SeatPlan {
  const horseConflicts = planBookings(seats, context).skipped.filter(({ code }) =>
    isHorseCode(code),
  );
  const { accepted, skipped } = planBookings(
    seats.map((seat) => (findById(horseConflicts, seat.id) ? { ...seat, horseId: null } : seat)),
    context,
  );
  return { accepted, skipped, horseConflicts };
}

export function getRiderConflicts(plan: SeatPlan, rider: Rider): Omit<SeatPlan, "accepted"> {
  const isRiderSeat = (seat: SkippedEntry): boolean =>
    seat.clientProfileId === rider.clientProfileId;
  return {
    skipped: plan.skipped.filter(isRiderSeat),
    horseConflicts: plan.horseConflicts.filter(isRiderSeat),
  };
}

/** Plans a seat for `rider` in each class in `scope` in which they have none. */
export function planEnrollment(
  context: BookingContext,
  groupClass: GroupClassRecord,
  rider: Rider,
  scope: SeriesScope,
): SeatPlan {
  const { records } = context;
  const repeatWeeks = scope === "following" ? groupClass.repeatWeeks : null;
  const isOpenEnded = scope === "following" && isInOpenEndedSeries(records, groupClass);
  const seats = listOccurrencesInScope(records.groupClasses, groupClass, scope)
    .filter(({ id }) => !findSeat(records, id, rider.clientProfileId))
    .map((occurrence) => ({ ...buildSeat(occurrence, rider), repeatWeeks, isOpenEnded }));
  return planPermittedSeats(seats, groupClass.trainerProfileId, context);
}

/** Also skips a substitute's dates for a trainer, and those for other clients for a client. */
export function planPermittedSeats(
  seats: NewBooking[],
  regularTrainerId: string,
  context: BookingContext,
): SeatPlan {
  const { records, viewer } = context;
  function isPermitted({ trainerProfileId, groupClassId }: NewBooking): boolean {
    const groupClass = findById(records.groupClasses, groupClassId);
    if (isClient(viewer) && groupClass) return !isForOtherClients(records, groupClass, viewer.id);
    return canManageBarn(viewer) || trainerProfileId === regularTrainerId;
  }
  const forbiddenSeats = seats
    .filter((seat) => !isPermitted(seat))
    .map((seat): SkippedEntry => ({ ...buildBookingEntry(seat), code: "trainer_unavailable" }));

  const plan = planSeats(seats.filter(isPermitted), context);
  return { ...plan, skipped: sortChronologically([...plan.skipped, ...forbiddenSeats]) };
}

/** Replaces the placeholder ids, and makes each rider's repeating seats a series of their own. */
export function assignSeatIds(drafts: NewBooking[], generateId: () => string): NewBooking[] {
  const draftsByRider = groupByKey(drafts, ({ clientProfileId }) => clientProfileId);
  return [...draftsByRider.values()].flatMap((seats) => {
    const seriesId = generateId();
    return seats.map((seat) => ({
      ...seat,
      id: generateId(),
      seriesId: seat.repeatWeeks ? seriesId : null,
    }));
  });
}
