import { buildSchedule } from "@/lib/booking-rules/build-schedule";
import {
  isBarnOpen,
  isTrainerAvailable,
  isVenueAvailable,
  isVenueFull,
  listConcurrentEntries,
} from "@/lib/booking-rules/rules";
import {
  getHorseLimit,
  isTrainerAway,
  listBarnIntervals,
  type Schedule,
  type ScheduleEntry,
} from "@/lib/booking-rules/schedule";
import { type AgendaItem, buildItemEntry, listUnfinishedItems } from "@/lib/bookings/agenda";
import { countTrainingDays } from "@/lib/bookings/training-load";
import type { BarnTime } from "@/lib/core/barn-time";
import { findById, groupByKey, sortByKey } from "@/lib/core/collections";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { previewDrafts } from "@/lib/sync/apply-mutations";
import type { MutationDraft } from "@/types/mutations";

type AvailabilityRule = (entry: ScheduleEntry, schedule: Schedule) => boolean;

// `findBookingConflict` reports only the first broken rule, so each rule is compared by itself.
const AVAILABILITY_RULES: AvailabilityRule[] = [
  isBarnOpen,
  isTrainerAvailable,
  isVenueAvailable,
  // Closing a whole day also affects an entry that was kept outside the hours earlier.
  ({ date }, schedule) => listBarnIntervals(schedule, date).length > 0,
  ({ date, trainerProfileId }, schedule) => !isTrainerAway(schedule, trainerProfileId, date),
];

/** Lists the bookings and classes that `drafts` would newly break. */
export function listAffectedItems(
  records: BarnRecords,
  profile: Profile,
  drafts: MutationDraft[],
  now: BarnTime,
): AgendaItem[] {
  const before = buildSchedule(records);
  const after = buildSchedule(previewDrafts(records, drafts));
  const items = listUnfinishedItems(records, profile, now);
  const affectedIds = new Set<string>();
  for (const dayItems of groupByKey(items, ({ date }) => date).values()) {
    const keptEntries: ScheduleEntry[] = [];
    for (const entry of listEntriesByPriority(dayItems)) {
      const isAffected =
        AVAILABILITY_RULES.some(
          (isSatisfied) => isSatisfied(entry, before) && !isSatisfied(entry, after),
        ) || exceedsLoweredLimit(entry, keptEntries, before, after);
      if (isAffected) affectedIds.add(entry.id);
      else keptEntries.push(entry);
    }
  }
  return items.filter(({ id }) => affectedIds.has(id));
}

/** Under a lowered limit, classes are kept first, then the bookings with the oldest `createdAt`. */
function listEntriesByPriority(items: AgendaItem[]): ScheduleEntry[] {
  return sortByKey(items, (item) => `${item.type === "booking" ? 1 : 0} ${item.createdAt}`).map(
    buildItemEntry,
  );
}

function exceedsLoweredLimit(
  entry: ScheduleEntry,
  keptEntries: ScheduleEntry[],
  before: Schedule,
  after: Schedule,
): boolean {
  const limit = getLimit(entry, after);
  if (limit >= getLimit(entry, before)) return false;
  if (entry.kind !== "training") {
    return isVenueFull(entry, listConcurrentEntries(entry, keptEntries), after);
  }
  return countTrainingDays(keptEntries, entry.trainerProfileId) >= limit;
}

/** Returns the trainer's horse limit for a training day, and otherwise the venue's capacity. */
function getLimit(entry: ScheduleEntry, schedule: Schedule): number {
  if (entry.kind === "training") return getHorseLimit(schedule, entry.trainerProfileId, entry.date);
  return findById(schedule.venues, entry.venueId)?.capacity ?? Infinity;
}
