import type { ConflictCode } from "@/lib/booking-rules/rules";
import type { AgendaItem } from "@/lib/bookings/agenda";
import type { DayChangeRow } from "@/lib/bookings/day-change";
import { summarizeItems } from "@/lib/bookings/descriptions";
import { findLocationName } from "@/lib/bookings/location";
import { findById } from "@/lib/core/collections";
import { CONFLICT_MESSAGES } from "@/lib/core/error-messages";
import type { BarnRecords } from "@/lib/core/records";
import { countTakenSeats, getProfileName } from "@/lib/core/selectors";
import { formatCount, formatShortList, getFirstName, joinDetails } from "@/lib/core/text";
import type { DayChange, Target } from "@/screens/change-day/form";
import { formatCompactRange, formatDateRange } from "@/services/locale";
import type { DayFilter } from "@/types/routes";

export function describePeriod(filter: DayFilter): string {
  return joinDetails(formatDateRange(filter.startDate, filter.endDate), formatCompactRange(filter));
}

// A booking can also break a rule that has nothing to do with the target.
const TARGET_CONFLICTS: Record<Target["field"], Partial<Record<ConflictCode, string>>> = {
  venueId: { venue_full: "has no room", venue_unavailable: "is blocked" },
  trainerProfileId: { trainer_busy: "is teaching", trainer_unavailable: "isn’t available" },
};

/** Says why the row does not fit `target`, or else gives its details. */
export function describeRow(
  records: BarnRecords,
  { item, blocker }: DayChangeRow,
  target: Target | undefined,
): string {
  if (blocker && target) {
    if (blocker === "unchanged") return `${target.name} already has this one.`;
    const predicate = TARGET_CONFLICTS[target.field][blocker];
    return predicate ? `${target.name} ${predicate} then.` : CONFLICT_MESSAGES[blocker];
  }
  return joinDetails(
    getFirstName(getProfileName(records, item.trainerProfileId)),
    findLocationName(records, item),
    item.type === "groupClass" && formatCount(countTakenSeats(records, item.id), "rider"),
  );
}

export function getSubmitLabel(
  { action, target, includedItems }: DayChange,
  isClosing: boolean,
): string {
  const count = includedItems.length;
  if (count === 0) return isClosing ? "Stop new bookings" : "Nothing to change";
  if (action === "cancel") return `Cancel ${summarizeItems(includedItems)}`;
  if (action === "move") return target ? `Move ${count} to ${target.name}` : "Choose a venue";
  return target ? `Give ${count} to ${target.name}` : "Choose a substitute";
}

export function describeOutcome(
  { action, target, includedItems }: DayChange,
  changedItems: AgendaItem[],
): string {
  const skippedItems = includedItems.filter((item) => !changedItems.includes(item));
  const verb = action === "move" ? "moved" : "given";
  const result = target ? `${verb} to ${target.name}` : "cancelled";
  const summary =
    changedItems.length > 0
      ? `${summarizeItems(changedItems)} ${result}.`
      : "No booking was changed.";
  if (skippedItems.length === 0) return summary;
  return `${summary} We skipped ${summarizeItems(skippedItems)} that someone else changed first.`;
}

export function describeClosure(records: BarnRecords, { filter, closureScope }: DayChange): string {
  const name =
    findById(records.venues, closureScope?.venueId)?.name ??
    findById(records.profiles, closureScope?.trainerProfileId)?.displayName ??
    "The whole barn";
  return joinDetails(name, describePeriod(filter));
}

/** Names the riders of `items` whom no email reaches, or returns undefined if there is none. */
export function describeRidersToCall(
  records: BarnRecords,
  items: AgendaItem[],
): string | undefined {
  const itemIds = new Set(items.map(({ id }) => id));
  const riderIds = new Set(
    records.bookings
      .filter(
        ({ id, groupClassId, state }) => state === "booked" && itemIds.has(groupClassId ?? id),
      )
      .map(({ clientProfileId }) => clientProfileId),
  );
  const names = records.emailReachability
    .filter(({ profileId, isReachable }) => !isReachable && riderIds.has(profileId))
    .map(({ profileId }) => getFirstName(getProfileName(records, profileId)));
  if (names.length === 0) return undefined;
  const verb = names.length === 1 ? "gets" : "get";
  return `${formatShortList(names.sort())} ${verb} no email. We’ll list who to call.`;
}
