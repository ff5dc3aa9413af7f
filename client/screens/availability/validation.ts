// Each function returns the user's text for what is wrong with an input, or undefined.
import { TIME_ORDER_MESSAGE } from "@/lib/availability/hours";
import { formatDate, formatDateRange } from "@/services/locale";
import type {
  SaveHorseLimitOverridePayload,
  SaveHoursExceptionPayload,
  SaveVenueBlockPayload,
} from "@/types/api.generated";

export type BlockedPeriod = Pick<
  Required<SaveVenueBlockPayload>,
  "startDate" | "start" | "endDate" | "end"
>;

/** Refuses dates that another exception covers, since that one would close the day or add to it. */
export function findSpecialHoursError(
  exception: Required<SaveHoursExceptionPayload>,
  exceptions: Required<SaveHoursExceptionPayload>[],
): string | undefined {
  if (exception.ranges.length === 0) return "Add the hours for these days.";
  const overlappingException = exceptions.find(
    ({ id, startDate, endDate }) =>
      id !== exception.id && startDate <= exception.endDate && exception.startDate <= endDate,
  );
  if (!overlappingException) return undefined;
  const dates = formatDateRange(overlappingException.startDate, overlappingException.endDate);
  return `There’s already an entry for ${dates}. Pick other days, or change that one.`;
}

export function findOverrideError(
  override: Required<SaveHorseLimitOverridePayload>,
  overrides: Required<SaveHorseLimitOverridePayload>[],
): string | undefined {
  if (!overrides.some(({ id, date }) => id !== override.id && date === override.date))
    return undefined;
  return `${formatDate(override.date, "short")} already has its own limit. Pick another date, or change that one.`;
}

export function findBlockedPeriodError({
  startDate,
  start,
  endDate,
  end,
}: BlockedPeriod): string | undefined {
  return startDate === endDate && end <= start ? TIME_ORDER_MESSAGE : undefined;
}
