import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import type { Tone } from "@/constants/theme";
import { useIsTextLarge, useIsWindowNarrow } from "@/hooks/layout/useWindowSize";
import { formatDate } from "@/services/locale";

interface DatedHeadingProps {
  date: string;
  tone: Tone;
  title: string;
  timeText: string;
  /** Includes the whole date, since the tile is only a decoration. */
  dateText: string;
  isCancelled?: boolean;
}

/** Heads the screen of a booking or an event. */
export function DatedHeading({
  date,
  tone,
  title,
  timeText,
  dateText,
  isCancelled = false,
}: DatedHeadingProps): ReactNode {
  const isNarrow = useIsWindowNarrow();
  const isTextLarge = useIsTextLarge();
  return (
    <Box flexDirection="row" alignItems="center" gap="l">
      {!isTextLarge && (
        <Box
          aria-hidden
          minWidth={64}
          alignItems="center"
          padding="m"
          borderRadius="cell"
          backgroundColor={`${tone}Tint`}
        >
          <Text variant="caption" color={tone}>
            {formatDate(date, "weekday")}
          </Text>
          <Text variant="display" color={tone}>
            {formatDate(date, "day")}
          </Text>
        </Box>
      )}
      <Box flex={1} gap="xs">
        <Text role="heading" variant={isNarrow ? "section" : "title"}>
          {title}
        </Text>
        <Text variant="strong" textDecorationLine={isCancelled ? "line-through" : "none"}>
          {timeText}
        </Text>
        <Text variant="secondary">{dateText}</Text>
      </Box>
    </Box>
  );
}
