// The label and the value of any unit of fields. `server/tackboard/sync/field_descriptions.py`
// describes the same units in notifications.
import { upperFirst } from "es-toolkit/string/upperFirst";

import { listDayRanges } from "@/lib/availability/hours";
import { formatTimeZone } from "@/lib/barns/time-zones";
import { AUDIENCE_LABELS } from "@/lib/bookings/level-descriptions";
import type { BarnRecords } from "@/lib/core/records";
import { formatCount, joinDetails } from "@/lib/core/text";
import type { FieldUnit, FieldValues } from "@/lib/sync/optimistic/field-edits";
import { findRecord } from "@/screens/unsaved/superseded-edits";
import { formatCompactRange, formatDateRange, formatWeekday } from "@/services/locale";

const EMPTY_TEXT = "None";

// Any other field is labelled with the words of its name.
const FIELD_LABELS: Record<string, string> = {
  assignedTrainerId: "Trainer",
  audience: "Who it’s for",
  bookingCount: "Package size",
  canClientsBookLessons: "Clients book private lessons",
  cancellationNoticeHours: "Cancellation notice",
  categoryNames: "Categories",
  date: "When",
  displayName: "Name",
  hasSignUp: "Sign-up",
  horseIds: "Horses",
  horsesPerDay: "Horses a day",
  isPaid: "Paid",
  isWaived: "Waived",
  locale: "Location",
  makeUpDays: "Days to use a make-up",
  makeUpsPerMonth: "Make-ups a month",
  maxDaysAhead: "Days ahead",
  maxLessonsPerDay: "Rides a day",
  maxUpcomingLessons: "Lessons at a time",
  minLevelId: "Minimum level",
  minNoticeHours: "Booking notice",
  perDay: "Horses a day",
  ranges: "Hours",
  rank: "Position",
  slotMinutes: "Lesson length",
  startDate: "When",
  trainerNote: "Trainer’s note",
  websiteUrl: "Website",
};

// For each field that holds one of several constants. Any other constant is capitalized.
const VALUE_LABELS: Record<string, Record<string, string>> = {
  attendance: { noShow: "No-show" },
  audience: { ...AUDIENCE_LABELS, staff: "Staff only" },
  kind: {},
  trainingOutcome: {},
};

export function formatUnitLabel({ fields: [field = ""], weekday }: FieldUnit): string {
  if (weekday !== null) return `${formatWeekday(weekday, "longWeekday")} hours`;
  const words = field
    .replace(/(Profile)?Ids?$/, "")
    .replace(/[A-Z]/g, " $&")
    .toLowerCase();
  return FIELD_LABELS[field] ?? upperFirst(words);
}

export function formatUnitValue(
  records: BarnRecords,
  { fields, weekday }: FieldUnit,
  values: FieldValues,
): string {
  const unitValues =
    weekday === null
      ? Object.fromEntries(fields.map((field) => [field, values[field]]))
      : { ranges: listDayRanges(values.weekly ?? [], weekday) };
  // A client's phone does not hold the lesson horse that staff picked.
  const horseName = unitValues.horseId ? formatValue(records, "", values.horseName) : "";
  return formatValues(records, unitValues) || horseName || EMPTY_TEXT;
}

function formatValues(records: BarnRecords, values: FieldValues): string {
  const { date, startDate = date, endDate, start, end, ...otherValues } = values;
  return joinDetails(
    typeof startDate === "string" && formatDateRange(startDate, String(endDate ?? startDate)),
    typeof start === "string" && formatCompactRange({ start, end: String(end) }),
    ...Object.entries(otherValues).map(([field, value]) => formatValue(records, field, value)),
  );
}

function formatValue(records: BarnRecords, field: string, value: unknown): string {
  if (value === null || value === undefined) return "";
  if (Array.isArray(value))
    return value.map((item) => formatValue(records, field, item)).join(", ");
  if (typeof value === "object") return formatValues(records, { ...value });
  if (typeof value === "boolean") return value ? "Yes" : "No";
  if (field.endsWith("Minutes")) return formatCount(Number(value), "minute");
  if (field.endsWith("Hours")) return formatCount(Number(value), "hour");
  const labels = VALUE_LABELS[field];
  if (labels) return labels[String(value)] ?? upperFirst(String(value));
  if (field === "timeZone") return formatTimeZone(String(value));
  if (!/Ids?$/.test(field)) return String(value);
  const record = findRecord(records, String(value));
  return formatValue(records, "", record?.displayName ?? record?.name);
}
