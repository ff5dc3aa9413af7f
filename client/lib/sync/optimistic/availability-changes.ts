// The local effect of the mutations that change hours, limits and venues.
import { listDayRanges } from "@/lib/availability/hours";
import { findById } from "@/lib/core/collections";
import { listWeekdays } from "@/lib/core/dates";
import { mergeIntervals } from "@/lib/core/intervals";
import type { BarnRecords } from "@/lib/core/records";
import {
  type MutationContext,
  REQUIRED,
  saveRecord,
  updateRecords,
} from "@/lib/sync/optimistic/list-edits";
import type {
  SaveBarnHoursPayload,
  SaveHorseLimitOverridePayload,
  SaveHoursExceptionPayload,
  SaveVenueBlockPayload,
  SaveVenuePayload,
  WeeklyRange,
} from "@/types/api.generated";

/** `weekly` replaces the hours of `weekdays`, and of any other day for which it has a range. */
export function applyHoursEdit<Hours extends { weekly: WeeklyRange[] }>(
  hours: Hours,
  edit: Partial<NoInfer<Hours>> & Pick<SaveBarnHoursPayload, "weekly" | "weekdays">,
): Hours {
  const { weekly = hours.weekly, weekdays = listWeekdays(0), ...otherFields } = edit;
  const ranges = listWeekdays(0).flatMap((weekday) => {
    const newRanges = listDayRanges(weekly, weekday);
    const isReplaced = weekdays.includes(weekday) || newRanges.length > 0;
    const dayRanges = isReplaced ? newRanges : listDayRanges(hours.weekly, weekday);
    return dayRanges.map((range) => ({ weekday, ...range }));
  });
  return { ...hours, ...otherFields, weekly: ranges };
}

export function saveHoursException(
  { records, metadata }: MutationContext,
  payload: SaveHoursExceptionPayload,
): Partial<BarnRecords> {
  const edit = payload.ranges ? { ...payload, ranges: mergeIntervals(payload.ranges) } : payload;
  return {
    hoursExceptions: saveRecord(records.hoursExceptions, "id", edit, {
      ...metadata,
      trainerProfileId: REQUIRED,
      startDate: REQUIRED,
      endDate: REQUIRED,
      ranges: REQUIRED,
    }),
  };
}

export function saveHorseLimitOverride(
  { records, metadata }: MutationContext,
  payload: SaveHorseLimitOverridePayload,
): Partial<BarnRecords> {
  const overrides = saveRecord(records.horseLimitOverrides, "id", payload, {
    ...metadata,
    trainerProfileId: REQUIRED,
    date: REQUIRED,
    limit: REQUIRED,
  });
  const saved = findById(overrides, payload.id);
  return {
    horseLimitOverrides: overrides.filter(
      (other) =>
        other === saved ||
        other.trainerProfileId !== saved?.trainerProfileId ||
        other.date !== saved.date,
    ),
  };
}

export function saveVenue(
  { records, metadata }: MutationContext,
  payload: SaveVenuePayload,
): Partial<BarnRecords> {
  if (findById(records.venues, payload.id)?.isDeleted) return {};
  return {
    venues: saveRecord(records.venues, "id", payload, {
      ...metadata,
      name: REQUIRED,
      capacity: REQUIRED,
      offSite: false,
      isDeleted: false,
    }),
  };
}

export function deleteVenue({ records }: MutationContext, venueId: string): Partial<BarnRecords> {
  return {
    venues: updateRecords(records.venues, ({ id }) => id === venueId && { isDeleted: true }),
    venueBlocks: records.venueBlocks.filter((block) => block.venueId !== venueId),
  };
}

export function saveVenueBlock(
  { records, metadata }: MutationContext,
  payload: SaveVenueBlockPayload,
): Partial<BarnRecords> {
  return {
    venueBlocks: saveRecord(records.venueBlocks, "id", payload, {
      ...metadata,
      venueId: REQUIRED,
      startDate: REQUIRED,
      start: REQUIRED,
      endDate: REQUIRED,
      end: REQUIRED,
      reason: "",
    }),
  };
}
