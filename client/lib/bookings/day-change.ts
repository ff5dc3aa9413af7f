// "Change the day": which bookings and classes a filter selects, and which of them fit elsewhere.
import type { ConflictCode } from "@/lib/booking-rules/rules";
import type { Schedule, ScheduleEntry } from "@/lib/booking-rules/schedule";
import {
  type AgendaItem,
  buildItemEntry,
  isLessonItem,
  listUnfinishedItems,
} from "@/lib/bookings/agenda";
import type { BookingContext } from "@/lib/bookings/forms/form";
import type { ScheduleProblem } from "@/lib/bookings/problems";
import type { SkippedEntry } from "@/lib/bookings/series/series";
import { listStoredConflicts } from "@/lib/bookings/stored-conflicts";
import { findById, groupByKey } from "@/lib/core/collections";
import { includesDate } from "@/lib/core/dates";
import { hasOverlap, isCovered, WHOLE_DAY } from "@/lib/core/intervals";
import { isStaffForBooking } from "@/lib/permissions";
import type { DayAction, DayChangeParams, DayFilter } from "@/types/routes";

const ACTIONS_BY_PROBLEM: Partial<Record<ScheduleProblem["code"], DayAction>> = {
  barn_closed: "cancel",
  outside_barn_hours: "cancel",
  outside_trainer_hours: "substitute",
  trainer_away: "substitute",
  trainer_busy: "substitute",
  trainer_unavailable: "substitute",
  training_limit_reached: "substitute",
  venue_blocked: "move",
  venue_deleted: "move",
  venue_full: "move",
};

/** The venue or the trainer that takes over. */
export interface Reassignment {
  field: "venueId" | "trainerProfileId";
  targetId: string;
}

export interface DayChangeRow {
  item: AgendaItem;
  /** True if the user selected it and it has no `blocker`. */
  isIncluded: boolean;
  blocker?: ConflictCode | "unchanged";
}

/** A training day has no time, so only a filter of whole days selects it. */
export function listFilteredItems(
  { records, viewer, now }: BookingContext,
  filter: DayFilter,
): AgendaItem[] {
  const isAllDay = isCovered(WHOLE_DAY, [filter]);
  return listUnfinishedItems(records, viewer, now).filter(
    (item) =>
      includesDate(filter, item.date) &&
      isStaffForBooking(viewer, item) &&
      (item.start === null ? isAllDay : hasOverlap(buildItemEntry(item), filter)) &&
      (filter.trainerProfileId === null || item.trainerProfileId === filter.trainerProfileId) &&
      (filter.venueId === null || item.venueId === filter.venueId),
  );
}

/** Gives the target's room to the selected items in order, and checks each other one beside them. */
export function planReassignment(
  schedule: Schedule,
  items: AgendaItem[],
  { field, targetId }: Reassignment,
  isSelected: (itemId: string) => boolean,
): DayChangeRow[] {
  const buildEntry = (item: AgendaItem): ScheduleEntry => ({
    ...buildItemEntry(item),
    [field]: targetId,
    // The server drops a horse that has left, instead of refusing the change.
    ...(isLessonItem(item) && item.horseProblemCode === "horse_departed" && { horseId: null }),
  });
  const entries = items
    .filter((item) => isSelected(item.id) && item[field] !== targetId)
    .map(buildEntry);
  const codesById = new Map(listConflicts(schedule, entries).map(({ id, code }) => [id, code]));
  const acceptedByDate = groupByKey(
    entries.filter(({ id }) => !codesById.has(id)),
    ({ date }) => date,
  );

  function findBlocker(item: AgendaItem): DayChangeRow["blocker"] {
    if (item[field] === targetId) return "unchanged";
    if (isSelected(item.id)) return codesById.get(item.id);
    const dayEntries = [...(acceptedByDate.get(item.date) ?? []), buildEntry(item)];
    return findById(listStoredConflicts(schedule, dayEntries), item.id)?.code;
  }

  return items.map((item) => {
    const blocker = findBlocker(item);
    return { item, blocker, isIncluded: isSelected(item.id) && !blocker };
  });
}

/** An entry that does not fit stays in the schedule, so the others are checked again beside it. */
function listConflicts(schedule: Schedule, entries: ScheduleEntry[]): SkippedEntry[] {
  const conflicts = listStoredConflicts(schedule, entries);
  if (conflicts.length === 0) return [];
  const conflictIds = new Set(conflicts.map(({ id }) => id));
  return [
    ...conflicts,
    ...listConflicts(
      schedule,
      entries.filter(({ id }) => !conflictIds.has(id)),
    ),
  ];
}

/** Returns the venue or trainer that all of `items` have, or null if they differ. */
export function findSharedId(items: AgendaItem[], field: Reassignment["field"]): string | null {
  const [id = null, ...otherIds] = new Set(items.map((item) => item[field]));
  return otherIds.length === 0 ? id : null;
}

/** Opens the screen on `problems`, unless only horses or riders cause them. */
export function buildDayChangeParams(problems: ScheduleProblem[]): DayChangeParams | undefined {
  const items = problems.filter(({ code }) => code in ACTIONS_BY_PROBLEM).map(({ item }) => item);
  const dates = items.map(({ date }) => date).sort();
  if (!dates[0]) return undefined;
  const [action] = problems.flatMap(({ code }) => ACTIONS_BY_PROBLEM[code] ?? []);
  return {
    action,
    date: dates[0],
    endDate: dates.at(-1),
    itemIds: [...new Set(items.map(({ id }) => id))],
    trainerProfileId: action === "substitute" ? findSharedId(items, "trainerProfileId") : null,
    venueId: action === "move" ? findSharedId(items, "venueId") : null,
  };
}
