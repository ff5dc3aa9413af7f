import { describeDates } from "@/lib/bookings/series/series-descriptions";
import { findById } from "@/lib/core/collections";
import type { DateFormatter } from "@/lib/core/date-formatter";
import type { BarnRecords } from "@/lib/core/records";
import { getProfileName } from "@/lib/core/selectors";
import { formatShortList, joinDetails } from "@/lib/core/text";
import type { NewBooking, NewGroupClass, WaitlistEntryRecord } from "@/types/api.generated";

type ScheduleItem = NewBooking | NewGroupClass;

/** Gives "Emma Ward with Sarah Cole · Tue, Jan 12 at 10:00 AM". */
export function describeScheduleItems(
  records: BarnRecords,
  items: ScheduleItem[],
  dateFormatter: DateFormatter,
): string | undefined {
  const [firstItem] = items;
  if (!firstItem) return undefined;
  const subjects = formatNames(items.map((item) => getSubjectName(records, item)));
  const trainers = formatNames(items.map((item) => getProfileName(records, item.trainerProfileId)));
  const participants = `${subjects} with ${trainers}`;
  const { date, start } = firstItem;
  if (items.every((item) => item.date === date))
    return joinDetails(participants, dateFormatter.formatStart(firstItem));
  const dates = items.map((item) => item.date);
  const hasOneStart = items.every((item) => item.start === start);
  return joinDetails(
    participants,
    describeDates(dates, dateFormatter),
    start && hasOneStart ? dateFormatter.formatTime(start) : undefined,
  );
}

export function describeWaitlistEntry(
  records: BarnRecords,
  entry: Pick<WaitlistEntryRecord, "groupClassId" | "clientProfileId"> | undefined,
  dateFormatter: DateFormatter,
): string | undefined {
  const groupClass = findById(records.groupClasses, entry?.groupClassId);
  if (!entry || !groupClass) return undefined;
  return describeScheduleItems(
    records,
    [{ ...groupClass, ...entry, kind: "lesson" }],
    dateFormatter,
  );
}

function getSubjectName(records: BarnRecords, item: ScheduleItem): string {
  if (!("kind" in item)) return item.title;
  const riderName = getProfileName(records, item.clientProfileId);
  if (item.kind === "training") {
    return `${riderName}’s ${findById(records.horses, item.horseId)?.name ?? "horse"}`;
  }
  const groupClass = findById(records.groupClasses, item.groupClassId);
  return groupClass ? `${riderName} in ${groupClass.title}` : riderName;
}

function formatNames(names: string[]): string {
  return formatShortList([...new Set(names)]);
}
