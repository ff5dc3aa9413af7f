import type { ViewStyle } from "react-native";

import { countMinutesBetween } from "@/lib/core/dates";
import type { TimeRange } from "@/types/api.generated";

/** Maps times to points: downwards in the Grid, and rightwards in the Horses view. */
export interface Timeline {
  range: TimeRange;
  minuteSize: number;
  isHorizontal: boolean;
}

export function getOffset({ range, minuteSize }: Timeline, time: string): number {
  return countMinutesBetween(range.start, time) * minuteSize;
}

/** Positions an interval along `timeline`, and in its lane across it. */
export function getFrame(
  timeline: Timeline,
  interval: TimeRange & { laneIndex?: number; laneCount?: number },
): ViewStyle {
  const { start, end, laneIndex = 0, laneCount = 1 } = interval;
  const offset = getOffset(timeline, start);
  const length = getOffset(timeline, end) - offset;
  const laneOffset = `${(100 * laneIndex) / laneCount}%` as const;
  const laneSize = `${100 / laneCount}%` as const;
  return timeline.isHorizontal
    ? { position: "absolute", left: offset, width: length, top: laneOffset, height: laneSize }
    : { position: "absolute", top: offset, height: length, left: laneOffset, width: laneSize };
}
