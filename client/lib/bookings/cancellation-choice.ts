// Which bookings a "Keep or cancel?" review cancels, when a limit lets the user choose.
import { buildSchedule } from "@/lib/booking-rules/build-schedule";
import { occupiesTrainerAndVenue } from "@/lib/booking-rules/rules";
import type { ScheduleEntry } from "@/lib/booking-rules/schedule";
import {
  type AgendaItem,
  buildBookingItem,
  buildGroupClassItem,
  buildItemEntry,
  hasEnded,
} from "@/lib/bookings/agenda";
import type { SkippedEntry } from "@/lib/bookings/series/series";
import { listStoredConflicts } from "@/lib/bookings/stored-conflicts";
import type { BarnTime } from "@/lib/core/barn-time";
import { groupByKey, sortChronologically, toggleItem } from "@/lib/core/collections";
import { hasOverlap } from "@/lib/core/intervals";
import type { ProfileRecords } from "@/lib/core/records";
import { isStaffForBooking } from "@/lib/permissions";

/** The user's changes to the preselection. An item that is in neither list follows it. */
export interface CancellationChoice {
  /** In the order of selection. */
  cancelledIds: string[];
  keptIds: string[];
}

interface CancellationOptions {
  /** The affected items, and those whose cancellation would make room for one. */
  options: AgendaItem[];
  /** Only those that break a rule, so that selecting one deselects one that then fits. */
  selectedIds: string[];
}

/** `records` include the change under review. */
export function resolveCancellationChoice(
  { profile, records }: ProfileRecords,
  now: BarnTime,
  affectedItems: AgendaItem[],
  { cancelledIds, keptIds }: CancellationChoice,
): CancellationOptions {
  const schedule = buildSchedule(records);
  const conflictsByDate = groupByKey(
    listStoredConflicts(schedule, affectedItems.map(buildItemEntry)),
    ({ date }) => date,
  );
  const alternatives = [
    ...records.bookings.map(buildBookingItem),
    ...records.groupClasses.map(buildGroupClassItem),
  ].filter(
    (item) =>
      item.state === "booked" &&
      isStaffForBooking(profile, item) &&
      !hasEnded(item, now) &&
      conflictsByDate
        .get(item.date)
        ?.some((conflict) => sharesLimit(conflict, buildItemEntry(item))),
  );
  const optionsById = new Map([...affectedItems, ...alternatives].map((item) => [item.id, item]));
  const chosenIds = new Set([...cancelledIds, ...keptIds]);
  const candidates = [
    ...affectedItems.filter(({ id }) => !chosenIds.has(id)),
    ...cancelledIds.flatMap((id) => optionsById.get(id) ?? []),
  ];
  return {
    options: sortChronologically([...optionsById.values()]),
    selectedIds: listStoredConflicts(schedule, candidates.map(buildItemEntry)).map(({ id }) => id),
  };
}

export function toggleCancellation(
  { options, selectedIds }: CancellationOptions,
  itemId: string,
): CancellationChoice {
  const cancelledIds = toggleItem(selectedIds, itemId);
  return {
    cancelledIds,
    keptIds: options.map(({ id }) => id).filter((id) => !cancelledIds.includes(id)),
  };
}

/** True if `entry`, which is on the same date, counts towards the limit that `conflict` exceeds. */
function sharesLimit(conflict: SkippedEntry, entry: ScheduleEntry): boolean {
  if (conflict.code === "training_limit_reached") {
    return entry.kind === "training" && entry.trainerProfileId === conflict.trainerProfileId;
  }
  if (conflict.code === "horse_lesson_limit_reached") {
    return entry.kind !== "training" && entry.horseId === conflict.horseId;
  }
  return (
    conflict.code === "venue_full" &&
    occupiesTrainerAndVenue(entry) &&
    entry.venueId === conflict.venueId &&
    hasOverlap(entry, conflict)
  );
}
