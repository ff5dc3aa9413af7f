// Resolves the user's choices on "Change the day" to a preview and its mutations.
import { type AgendaItem, splitItemIds } from "@/lib/bookings/agenda";
import { buildCancellationDraft } from "@/lib/bookings/cancellation";
import {
  type DayChangeRow,
  findSharedId,
  listFilteredItems,
  planReassignment,
  type Reassignment,
} from "@/lib/bookings/day-change";
import type { BookingContext } from "@/lib/bookings/forms/form";
import { findById } from "@/lib/core/collections";
import type { BarnRecords } from "@/lib/core/records";
import { listBookableTrainers, listMembers, listVenues } from "@/lib/core/selectors";
import { canManageBarn } from "@/lib/permissions";
import { buildClosedHoursDrafts, buildVenueBlockDrafts } from "@/lib/sync/closures";
import { generateId } from "@/services/ids";
import type { MutationDraft } from "@/types/mutations";
import type { DayAction, DayFilter } from "@/types/routes";

export interface ItemSelection {
  isSelectedByDefault: boolean;
  toggledIds: string[];
}

/** An action or a target that is undefined, or no longer offered, takes its default. */
export interface DayChangeChoices {
  filter: DayFilter;
  selection: ItemSelection;
  action?: DayAction;
  targetId?: string;
}

export interface Target extends Reassignment {
  name: string;
  fitCount: number;
}

/** Whose bookings can be stopped; the barn's if both ids are null. */
type ClosureScope = Pick<DayFilter, "trainerProfileId" | "venueId">;

export interface DayChange {
  filter: DayFilter;
  actions: DayAction[];
  action: DayAction;
  targets: Target[];
  target: Target | undefined;
  rows: DayChangeRow[];
  includedItems: AgendaItem[];
  closureScope: ClosureScope | undefined;
}

export function resolveDayChange(context: BookingContext, choices: DayChangeChoices): DayChange {
  const { filter, selection } = choices;
  const items = listFilteredItems(context, filter);
  const actions = listActions(context);
  const isAboutTrainer = filter.trainerProfileId !== null && filter.venueId === null;
  const preferredAction =
    choices.action ??
    (isAboutTrainer && actions.includes("substitute") ? "substitute" : actions[0]);
  const action = actions.find((candidate) => candidate === preferredAction) ?? "cancel";

  const targets = listTargets(context, items, action);
  const target =
    targets.find(({ targetId }) => targetId === choices.targetId) ??
    findDefaultTarget(context, items, targets);
  const isSelected = (itemId: string): boolean =>
    selection.isSelectedByDefault !== selection.toggledIds.includes(itemId);
  const rows = target
    ? planReassignment(context.schedule, items, target, isSelected)
    : items.map((item) => ({ item, isIncluded: isSelected(item.id) }));
  const includedItems = rows.filter(({ isIncluded }) => isIncluded).map(({ item }) => item);
  const closureScope = findClosureScope(context, filter, action, includedItems);
  return { filter, actions, action, targets, target, rows, includedItems, closureScope };
}

function listActions({ records, viewer }: BookingContext): DayAction[] {
  const actions: DayAction[] = [];
  if (listVenues(records).length > 0 && records.venues.length > 1) actions.push("move");
  if (canManageBarn(viewer) && listMembers(records, "trainer").length > 1)
    actions.push("substitute");
  return [...actions, "cancel"];
}

function listTargets(
  { records, schedule }: BookingContext,
  items: AgendaItem[],
  action: DayAction,
): Target[] {
  if (action === "cancel") return [];
  const field = action === "move" ? "venueId" : "trainerProfileId";
  const candidates =
    action === "move"
      ? listVenues(records)
      : listBookableTrainers(records).map(({ id, displayName }) => ({ id, name: displayName }));
  const sourceId = findSharedId(items, field);
  return candidates
    .filter(({ id }) => id !== sourceId)
    .map(({ id: targetId, name }) => {
      const rows = planReassignment(schedule, items, { field, targetId }, () => true);
      return { field, targetId, name, fitCount: rows.filter((row) => row.isIncluded).length };
    });
}

/** Takes the best fit on site, if all `items` come from one venue or trainer. */
function findDefaultTarget(
  { records }: BookingContext,
  items: AgendaItem[],
  targets: Target[],
): Target | undefined {
  const [bestTarget] = targets
    .filter(({ targetId }) => !findById(records.venues, targetId)?.offSite)
    .sort((first, second) => second.fitCount - first.fitCount);
  return bestTarget && findSharedId(items, bestTarget.field) ? bestTarget : undefined;
}

function findClosureScope(
  { viewer }: BookingContext,
  filter: DayFilter,
  action: DayAction,
  items: AgendaItem[],
): ClosureScope | undefined {
  switch (action) {
    case "move": {
      const venueId = filter.venueId ?? findSharedId(items, "venueId");
      return venueId && canManageBarn(viewer) ? { venueId, trainerProfileId: null } : undefined;
    }
    case "substitute": {
      const trainerProfileId = filter.trainerProfileId ?? findSharedId(items, "trainerProfileId");
      return trainerProfileId ? { trainerProfileId, venueId: null } : undefined;
    }
    case "cancel": {
      const { trainerProfileId, venueId } = filter;
      return { trainerProfileId, venueId: trainerProfileId ? null : venueId };
    }
  }
}

/** Returns at most one mutation, so that the server sends each person one message. */
export function buildChangeDrafts(
  { filter, action, target, includedItems }: DayChange,
  reason: string,
): MutationDraft[] {
  if (includedItems.length === 0) return [];
  const { trainerProfileId, venueId, ...period } = filter;
  if (action === "cancel") return [buildCancellationDraft(includedItems, reason, { period })];
  if (!target) return [];
  const payload = {
    ...splitItemIds(includedItems),
    [target.field]: target.targetId,
    reason: reason || null,
    period,
  };
  return [{ type: "reassignBookings", payload }];
}

/** Reads `records`, because the server skips what someone else moved or cancelled first. */
export function listChangedItems(
  records: BarnRecords,
  { target, includedItems }: DayChange,
): AgendaItem[] {
  return includedItems.filter(({ id }) => {
    const current = findById(records.bookings, id) ?? findById(records.groupClasses, id);
    return target ? current?.[target.field] === target.targetId : current?.state !== "booked";
  });
}

export function buildClosureDrafts(
  { schedule }: BookingContext,
  { filter, closureScope }: DayChange,
  reason: string,
): MutationDraft[] {
  if (!closureScope) return [];
  const { venueId, trainerProfileId } = closureScope;
  return venueId
    ? buildVenueBlockDrafts({ ...filter, venueId, reason }, generateId)
    : buildClosedHoursDrafts(schedule, { ...filter, trainerProfileId }, generateId);
}
