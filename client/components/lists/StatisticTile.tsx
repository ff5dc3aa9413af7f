import type { ReactNode } from "react";

import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import type { Tone } from "@/constants/theme";
import { useIsWindowNarrow } from "@/hooks/layout/useWindowSize";

const MAX_LARGE_COUNT_LENGTH = 3;

interface StatisticTileProps {
  tone: Tone;
  count: number;
  label: string;
  /** Ends what a screen reader says, such as "today". */
  period: string;
}

export function StatisticTile({ tone, count, label, period }: StatisticTileProps): ReactNode {
  const longCountVariant = useIsWindowNarrow() ? "section" : "title";
  const isLong = String(count).length > MAX_LARGE_COUNT_LENGTH;
  return (
    <Card
      accessible
      aria-label={`${count} ${label.toLowerCase()} ${period}`}
      flex={1}
      padding="m"
      borderTopWidth={4}
      borderTopColor={tone}
    >
      <Text
        variant={isLong ? longCountVariant : "display"}
        lineHeight={34}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {count}
      </Text>
      <Text variant="secondary" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Card>
  );
}
