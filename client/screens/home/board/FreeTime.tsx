import { type ReactNode, useState } from "react";
import { Pressable } from "react-native";

import { Box } from "@/components/base/Box";
import { useOpenTab } from "@/hooks/useOpenRoute";
import { useWritePermission } from "@/hooks/usePermissions";
import { useProfileState } from "@/hooks/useProfileSession";
import { countMinutesBetween } from "@/lib/core/dates";
import { splitInterval } from "@/lib/core/intervals";
import { canScheduleLessons } from "@/lib/permissions";
import type { BoardColumn } from "@/screens/home/board/model/columns";
import { CELL_MINUTES, listBookableIntervals } from "@/screens/home/board/model/layout";
import { getFrame, type Timeline } from "@/screens/home/board/model/timeline";
import { formatInterval } from "@/services/locale";
import type { TimeRange } from "@/types/api.generated";

interface FreeTimeProps {
  column: BoardColumn;
  blocks: TimeRange[];
  timeline: Timeline;
}

/** One touch target for each free interval of `column`. It starts a lesson at the pressed time. */
export function FreeTime({ column, blocks, timeline }: FreeTimeProps): ReactNode {
  const { title, unavailableRanges, prefill } = column;
  const openTab = useOpenTab();
  const canSchedule = useWritePermission(canScheduleLessons);
  const trainerHours = useProfileState(({ records }) => records.trainerHours);
  if (!prefill || !canSchedule) return null;

  // For a venue or a horse, the trainer is not known until the rider is picked.
  const slotLengths = trainerHours
    .filter(({ trainerProfileId: id }) => id === (prefill.trainerProfileId ?? id))
    .map(({ slotMinutes }) => slotMinutes);

  /** Shortens the lesson if the trainer's usual length does not fit. */
  function openBookingForm({ start, end }: TimeRange): void {
    const freeMinutes = countMinutesBetween(start, end);
    const slotMinutes = freeMinutes < Math.max(...slotLengths) ? freeMinutes : undefined;
    openTab({ screen: "Lesson", params: { ...prefill, start, slotMinutes } });
  }

  return listBookableIntervals(timeline.range, [...unavailableRanges, ...blocks]).map(
    (interval) => (
      <FreeInterval
        key={interval.start}
        title={title}
        interval={interval}
        timeline={timeline}
        onSelect={openBookingForm}
      />
    ),
  );
}

interface FreeIntervalProps {
  title: string;
  interval: TimeRange;
  timeline: Timeline;
  /** Receives the time from the pressed cell to the end of `interval`. */
  onSelect: (freeTime: TimeRange) => void;
}

function FreeInterval({ title, interval, timeline, onSelect }: FreeIntervalProps): ReactNode {
  const { isHorizontal, minuteSize } = timeline;
  // A screen reader presses without a touch, which selects the first cell.
  const [touchOffset, setTouchOffset] = useState(0);
  const getPressedCell = (): TimeRange =>
    splitInterval(interval, CELL_MINUTES)
      .filter((_, index) => index * CELL_MINUTES * minuteSize <= touchOffset)
      .at(-1) ?? interval;
  return (
    <Pressable
      role="button"
      aria-label={`Book ${title}, ${formatInterval(interval)}`}
      style={getFrame(timeline, interval)}
      onPressIn={({ nativeEvent }) =>
        setTouchOffset(isHorizontal ? nativeEvent.locationX : nativeEvent.locationY)
      }
      onPress={() => onSelect({ start: getPressedCell().start, end: interval.end })}
    >
      {({ pressed }) =>
        pressed && (
          <Box
            pointerEvents="none"
            backgroundColor="primaryTint"
            style={getFrame({ ...timeline, range: interval }, getPressedCell())}
          />
        )
      }
    </Pressable>
  );
}
