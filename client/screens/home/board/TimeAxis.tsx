import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { useBarnTime } from "@/hooks/useClock";
import { splitInterval } from "@/lib/core/intervals";
import { BoardText } from "@/screens/home/board/BoardText";
import { getFrame, getOffset, type Timeline } from "@/screens/home/board/model/timeline";
import { formatCompactTime, formatTime } from "@/services/locale";

interface TimeAxisProps {
  timeline: Timeline;
}

export function HourLabels({ timeline }: TimeAxisProps): ReactNode {
  return splitInterval(timeline.range, 60).map((hour) => (
    <BoardText
      key={hour.start}
      aria-hidden
      textAlign={timeline.isHorizontal ? "left" : "right"}
      style={getFrame(timeline, hour)}
    >
      {formatCompactTime(hour.start)}
    </BoardText>
  ));
}

/** One set of lines, which lies behind all columns or rows. */
export function HourLines({ timeline }: TimeAxisProps): ReactNode {
  const edge = timeline.isHorizontal ? { borderLeftWidth: 1 } : { borderTopWidth: 1 };
  return splitInterval(timeline.range, 60).map((hour) => (
    <Box key={hour.start} {...edge} borderColor="border" style={getFrame(timeline, hour)} />
  ));
}

export function CurrentTimeLine({ date, timeline }: TimeAxisProps & { date: string }): ReactNode {
  const now = useBarnTime();
  const { range, isHorizontal } = timeline;
  if (date !== now.date || now.time < range.start || now.time > range.end) return null;
  const offset = getOffset(timeline, now.time) - 1;
  const frame = isHorizontal
    ? { left: offset, width: 2, top: 0, bottom: 0 }
    : { top: offset, height: 2, left: 0, right: 0 };
  return (
    <Box
      {...frame}
      accessible
      aria-label={`Now, ${formatTime(now.time)}`}
      pointerEvents="none"
      position="absolute"
      backgroundColor="danger"
      opacity={0.7}
    />
  );
}
