// The "Keep or cancel?" review of a change to hours, limits, venues or horses.
import { hasStarted } from "@/lib/booking-rules/rules";
import { type AgendaItem, buildItemEntry } from "@/lib/bookings/agenda";
import { buildCancellationDraft } from "@/lib/bookings/cancellation";
import type { BookingContext } from "@/lib/bookings/forms/form";
import {
  buildKeepDrafts,
  listScheduleProblems,
  needsDecision,
  type ScheduleProblem,
} from "@/lib/bookings/problems";
import { listInvalidIds } from "@/lib/bookings/stored-conflicts";
import type { BarnRecords } from "@/lib/core/records";
import { isStaffForBooking } from "@/lib/permissions";
import { previewDrafts } from "@/lib/sync/optimistic/apply-mutations";
import type { MutationDraft } from "@/types/mutations";

/** Lists the bookings and classes that `drafts` would newly break and that the viewer can cancel. */
export function listAffectedItems(context: BookingContext, drafts: MutationDraft[]): AgendaItem[] {
  const changedRecords = previewDrafts(context.records, drafts);
  const itemsById = new Map(
    listNewProblems(context, changedRecords).map(({ item }) => [item.id, item]),
  );
  const items = [...itemsById.values()].filter(
    (item) =>
      isStaffForBooking(context.viewer, item) ||
      (item.type === "booking" && !hasStarted(buildItemEntry(item), context)),
  );
  // An item over a limit fits once another, which breaks a further rule, is cancelled.
  const itemIds = items.map(({ id }) => id);
  const invalidIds = new Set(listInvalidIds(changedRecords, itemIds));
  return items.filter(({ id }) => invalidIds.has(id));
}

/** Appends the user's decision to `drafts`: it cancels `cancelledItems`, and keeps the others. */
export function buildReviewedDrafts(
  context: BookingContext,
  drafts: MutationDraft[],
  cancelledItems: AgendaItem[],
  reason: string,
): MutationDraft[] {
  // Conditional, since the change can be superseded and a booking can move before this arrives.
  const cancellation = buildCancellationDraft(cancelledItems, reason, { onlyIfInvalid: true });
  const decidedDrafts = cancelledItems.length > 0 ? [...drafts, cancellation] : drafts;
  const newProblems = listNewProblems(context, previewDrafts(context.records, decidedDrafts));
  const keptProblems = newProblems.filter((problem) => needsDecision(problem, context.viewer));
  return [...decidedDrafts, ...buildKeepDrafts(keptProblems)];
}

export function listNewProblems(
  { records, viewer, now }: BookingContext,
  changedRecords: BarnRecords,
): ScheduleProblem[] {
  const getKey = ({ item, code }: ScheduleProblem): string => `${item.id} ${code}`;
  const existingKeys = new Set(listScheduleProblems(records, viewer, now).map(getKey));
  return listScheduleProblems(changedRecords, viewer, now).filter(
    (problem) => !existingKeys.has(getKey(problem)),
  );
}
