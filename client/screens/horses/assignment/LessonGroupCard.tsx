import type { ReactNode } from "react";

import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { useBarnTime } from "@/hooks/useClock";
import { groupByKey, sortByName } from "@/lib/core/collections";
import { countDaysBetween } from "@/lib/core/dates";
import type { BarnRecords } from "@/lib/core/records";
import { getProfileName } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import { formatDate, formatStart, formatTime } from "@/services/locale";
import type { BookingRecord } from "@/types/api.generated";

/** The riders of one class, or the rider of one lesson. */
export interface LessonGroup<Item> {
  id: string;
  firstLesson: BookingRecord;
  items: Item[];
}

export function groupByClass<Item>(
  records: BarnRecords,
  items: Item[],
  getLesson: (item: Item) => BookingRecord,
): LessonGroup<Item>[] {
  const groups = groupByKey(items, (item) => getLesson(item).groupClassId ?? getLesson(item).id);
  const getRiderName = (item: Item): string =>
    getProfileName(records, getLesson(item).clientProfileId);
  return [...groups].flatMap(([id, groupItems]) =>
    groupItems[0]
      ? [{ id, firstLesson: getLesson(groupItems[0]), items: sortByName(groupItems, getRiderName) }]
      : [],
  );
}

function formatGroupTitle({ date, start, groupClassTitle }: BookingRecord, today: string): string {
  const dayName = date === today ? "Today" : formatDate(date, "weekday");
  const isWithinWeek = countDaysBetween(today, date) < 7;
  return joinDetails(
    start && isWithinWeek ? `${dayName} ${formatTime(start)}` : formatStart({ date, start }),
    groupClassTitle ?? "Lesson",
  );
}

interface LessonGroupCardProps<Item> {
  group: LessonGroup<Item>;
  /** Must give each row a key, or a recycled cell would keep its open picker for another rider. */
  renderRow: (item: Item) => ReactNode;
}

export function LessonGroupCard<Item>({ group, renderRow }: LessonGroupCardProps<Item>): ReactNode {
  const now = useBarnTime();
  return (
    <Section title={formatGroupTitle(group.firstLesson, now.date)}>
      <RowGroup>{group.items.map(renderRow)}</RowGroup>
    </Section>
  );
}
