import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { StatisticTile } from "@/components/lists/StatisticTile";
import { type AgendaItem, isLessonItem } from "@/lib/bookings/agenda";

export function DayStatistics({ items }: { items: AgendaItem[] }): ReactNode {
  const lessonCount = items.filter(isLessonItem).length;
  const classCount = items.filter(({ type }) => type === "groupClass").length;
  const trainingCount = items.length - lessonCount - classCount;
  return (
    <Box flexDirection="row" gap="s">
      <StatisticTile
        period="today"
        tone="primary"
        count={lessonCount}
        label={lessonCount === 1 ? "Lesson" : "Lessons"}
      />
      <StatisticTile period="today" tone="training" count={trainingCount} label="In training" />
      <StatisticTile
        period="today"
        tone="class"
        count={classCount}
        label={classCount === 1 ? "Class" : "Classes"}
      />
    </Box>
  );
}
