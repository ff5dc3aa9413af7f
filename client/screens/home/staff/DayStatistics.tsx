import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import type { Tone } from "@/constants/theme";
import { type AgendaItem, isLessonItem } from "@/lib/bookings/agenda";

export function DayStatistics({ items }: { items: AgendaItem[] }): ReactNode {
  const lessonCount = items.filter(isLessonItem).length;
  const classCount = items.filter(({ type }) => type === "groupClass").length;
  const trainingCount = items.length - lessonCount - classCount;
  return (
    <Box flexDirection="row" gap="s">
      <StatisticTile
        tone="primary"
        count={lessonCount}
        label={lessonCount === 1 ? "Lesson" : "Lessons"}
      />
      <StatisticTile tone="training" count={trainingCount} label="In training" />
      <StatisticTile
        tone="class"
        count={classCount}
        label={classCount === 1 ? "Class" : "Classes"}
      />
    </Box>
  );
}

interface StatisticTileProps {
  tone: Tone;
  count: number;
  label: string;
}

function StatisticTile({ tone, count, label }: StatisticTileProps): ReactNode {
  return (
    <Card
      accessible
      aria-label={`${count} ${label.toLowerCase()} today`}
      flex={1}
      padding="m"
      borderTopWidth={4}
      borderTopColor={tone}
    >
      <Text variant="display">{count}</Text>
      <Text variant="secondary" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Card>
  );
}
