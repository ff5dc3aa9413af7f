import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { useBarnTime } from "@/hooks/useClock";
import { countMinutesBetween } from "@/lib/core/dates";
import { splitInterval } from "@/lib/core/intervals";
import { BoardText } from "@/screens/home/board/BoardText";
import { useBoardMetrics } from "@/screens/home/board/useBoardMetrics";
import { formatTime, formatTimeParts } from "@/services/locale";
import type { TimeRange } from "@/types/api.generated";

interface TimeAxisProps {
  range: TimeRange;
}

/** Gives "2 PM", or "14:00" on a 24-hour clock. */
function formatHour(time: string): string {
  const { digits, period } = formatTimeParts(time);
  return period ? `${digits.replace(/\D00$/, "")} ${period}` : digits;
}

export function HourLabels({ range }: TimeAxisProps): ReactNode {
  const { minuteHeight, lineHeight } = useBoardMetrics();
  return (
    <Box aria-hidden top={-lineHeight / 2} paddingRight="xs">
      {splitInterval(range, 60).map(({ start }) => (
        <Box key={start} height={60 * minuteHeight}>
          <BoardText textAlign="right">{formatHour(start)}</BoardText>
        </Box>
      ))}
    </Box>
  );
}

/** Gives a column its height. */
export function HourLines({ range }: TimeAxisProps): ReactNode {
  const { minuteHeight } = useBoardMetrics();
  return (
    <Box pointerEvents="none" borderLeftWidth={1} borderBottomWidth={1} borderColor="border">
      {splitInterval(range, 60).map(({ start }) => (
        <Box key={start} height={60 * minuteHeight} borderTopWidth={1} borderColor="border" />
      ))}
    </Box>
  );
}

export function CurrentTimeLine({ date, range }: TimeAxisProps & { date: string }): ReactNode {
  const now = useBarnTime();
  const { minuteHeight } = useBoardMetrics();
  if (date !== now.date || now.time < range.start || now.time > range.end) return null;
  return (
    <Box
      accessible
      aria-label={`Now, ${formatTime(now.time)}`}
      pointerEvents="none"
      position="absolute"
      top={countMinutesBetween(range.start, now.time) * minuteHeight - 1}
      left={0}
      right={0}
      height={2}
      justifyContent="center"
      backgroundColor="danger"
    >
      <Box width={8} height={8} borderRadius="round" backgroundColor="danger" />
    </Box>
  );
}
