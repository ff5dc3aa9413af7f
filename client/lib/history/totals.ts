import { formatCount, joinDetails, preventLineBreaks } from "@/lib/format/text";

/** Each booking is in exactly one of the counts. A class seat counts as a lesson. */
export interface MonthTotals {
  monthStart: string;
  lessonCount: number;
  trainingDayCount: number;
  noShowCount: number;
  cancelledCount: number;
}

export function formatMonthTotals(totals: MonthTotals): string {
  const { lessonCount, trainingDayCount, noShowCount, cancelledCount } = totals;
  const counts = [
    lessonCount > 0 && formatCount(lessonCount, "lesson"),
    trainingDayCount > 0 && formatCount(trainingDayCount, "training day"),
    noShowCount > 0 && formatCount(noShowCount, "no-show"),
    cancelledCount > 0 && `${cancelledCount} cancelled`,
  ];
  return joinDetails(...counts.map((text) => text && preventLineBreaks(text)));
}
