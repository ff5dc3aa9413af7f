import { findHorseConflict, getBookingWindow, type RuleContext } from "@/lib/booking-rules/rules";
import {
  isHorseResting,
  listBarnIntervals,
  listTrainerIntervals,
  type Schedule,
  type ScheduleEntry,
} from "@/lib/booking-rules/schedule";
import {
  buildLessonEntry,
  findNextFreeDate,
  listFreeSlots,
  type SlotQuery,
} from "@/lib/booking-rules/slots";
import {
  type BookingContext,
  type BookingEdits,
  findTemplateBooking,
  listTrainerChoices,
  planRepeats,
} from "@/lib/bookings/forms/form";
import { type BookingLocation, normalizeLocation, resolveLocation } from "@/lib/bookings/location";
import type { Plan } from "@/lib/bookings/series/series";
import { findById, findByTrainerId } from "@/lib/core/collections";
import { includesDate, shiftTime } from "@/lib/core/dates";
import type { Profile } from "@/lib/core/records";
import { findAssignedTrainer, listBarnCategories, listMembers } from "@/lib/core/selectors";
import { isClient } from "@/lib/permissions";
import type { NewBooking, TimeRange } from "@/types/api.generated";

export const DEFAULT_SLOT_MINUTES = 60;
/** Overlaps nothing, so that a horse can be picked before the time. */
const EMPTY_INTERVAL: TimeRange = { start: "00:00", end: "00:00" };

export interface LessonEdits extends BookingEdits {
  /** The lesson's length, which only staff can change. */
  slotMinutes?: number;
  /** Whether `start` was a free slot for the current trainer, venue and length. */
  wasOffered?: boolean;
  /** The trainer for whom `start` was picked in the form, who then outranks the rider's own. */
  slotTrainerId?: string;
}

export interface LessonForm {
  query: SlotQuery;
  start: string | null;
  categoryId: string | null;
  location: BookingLocation;
  /** The first lesson, whose interval is empty until a time is picked. */
  entry: ScheduleEntry;
  /** Undefined until the rider and the time are picked. */
  plan: Plan<NewBooking> | undefined;
}

function findOnlyItem<T>(items: T[]): T | undefined {
  return items.length === 1 ? items[0] : undefined;
}

function findRider({ records, viewer }: BookingContext, edits: LessonEdits): Profile | undefined {
  if (isClient(viewer)) return viewer;
  const clients = listMembers(records, "client");
  return findById(clients, edits.clientProfileId) ?? findOnlyItem(clients);
}

export function findLessonTrainer(
  context: BookingContext,
  edits: LessonEdits,
): Profile | undefined {
  const trainers = listTrainerChoices(context, { kind: "lesson" });
  const rider = findRider(context, edits);
  const assignedTrainer = rider && findAssignedTrainer(context.records, rider.id);
  return (
    findById(trainers, edits.trainerProfileId) ??
    findById(trainers, edits.start && edits.slotTrainerId) ??
    findById(trainers, assignedTrainer?.id) ??
    trainers[0]
  );
}

export function getSlotMinutes({ trainerHours }: Schedule, trainerId: string): number {
  return findByTrainerId(trainerHours, trainerId)?.slotMinutes ?? DEFAULT_SLOT_MINUTES;
}

export function hasLessonHours({ schedule, now }: RuleContext, trainerId: string): boolean {
  return (
    schedule.trainerHours.some(
      ({ trainerProfileId, weekly }) => trainerProfileId === trainerId && weekly.length > 0,
    ) ||
    schedule.hoursExceptions.some(
      ({ trainerProfileId, ranges, endDate }) =>
        trainerProfileId === trainerId && ranges.length > 0 && endDate >= now.date,
    )
  );
}

export function resolveLessonForm(
  context: BookingContext,
  trainerProfileId: string,
  edits: LessonEdits,
): LessonForm {
  const { records, schedule, now } = context;
  const clientProfileId = findRider(context, edits)?.id ?? null;
  const template = findTemplateBooking(
    records,
    records.bookings.filter(
      (booking) => booking.kind === "lesson" && booking.clientProfileId === clientProfileId,
    ),
  );
  const categories = listBarnCategories(records);
  const category =
    findById(categories, edits.categoryId) ??
    findById(categories, template?.categoryId) ??
    categories[0];
  const categoryId = category?.id ?? null;
  const location = resolveLocation(records, edits, template);

  const todayQuery = {
    id: "new",
    date: now.date,
    trainerProfileId,
    clientProfileId,
    horseId: findById(schedule.horses, edits.horseId)?.id ?? null,
    venueId: location.venueId,
    slotMinutes:
      (context.isStaff && edits.slotMinutes) || getSlotMinutes(schedule, trainerProfileId),
  };
  // Staff may book the past, but the preselected date must have a slot that is still ahead.
  const futureContext = { ...context, isStaff: false };
  const date =
    edits.date && includesDate(getBookingWindow(context), edits.date)
      ? edits.date
      : (findNextFreeDate(todayQuery, futureContext) ?? now.date);
  const query = { ...todayQuery, date };
  // A time belongs to the date for which it was picked.
  const start = date === edits.date ? (edits.start ?? null) : null;
  const interval = start ? { start, end: shiftTime(start, query.slotMinutes) } : EMPTY_INTERVAL;
  const lesson = buildLessonEntry(query, interval);
  const horseId =
    edits.horseId === undefined ? findDefaultHorseId(lesson, schedule) : query.horseId;

  const form = { query, start, categoryId, location, entry: { ...lesson, horseId } };
  if (!clientProfileId || !start) return { ...form, plan: undefined };
  const booking = {
    ...interval,
    ...normalizeLocation(location),
    kind: "lesson",
    trainerProfileId,
    clientProfileId,
    categoryId,
    horseId,
  } as const;
  return { ...form, plan: planRepeats(booking, [date], edits, context) };
}

/** Returns the rider's only horse if it is free, so that a preselection never blocks a lesson. */
function findDefaultHorseId(lesson: ScheduleEntry, schedule: Schedule): string | null {
  const horse = findOnlyItem(
    schedule.horses.filter(({ ownerProfileId }) => ownerProfileId === lesson.clientProfileId),
  );
  return horse && !findHorseConflict({ ...lesson, horseId: horse.id }, schedule) ? horse.id : null;
}

export type NoSlotsCause =
  "barnClosed" | "trainerOff" | "horseResting" | "horse" | "venue" | "noTimeLeft";

/** Gives the reason why `listFreeSlots` is empty for `query`. */
export function getNoSlotsCause(query: SlotQuery, context: RuleContext): NoSlotsCause {
  const { schedule } = context;
  const { date, horseId } = query;
  const hasSlots = (changes: Partial<SlotQuery>): boolean =>
    listFreeSlots({ ...query, ...changes }, context).length > 0;
  if (listBarnIntervals(schedule, date).length === 0) return "barnClosed";
  if (listTrainerIntervals(schedule, query.trainerProfileId, date).length === 0)
    return "trainerOff";
  if (horseId && isHorseResting(schedule, horseId, date)) return "horseResting";
  if (hasSlots({ horseId: null })) return "horse";
  return hasSlots({ venueId: null }) ? "venue" : "noTimeLeft";
}
