import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { SkippedDates } from "@/components/booking/SkippedDates";
import { SegmentedControl } from "@/components/buttons/SegmentedControl";
import { DateRow } from "@/components/forms/DateRow";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { IconTile } from "@/components/images/IconTile";
import { useBarnTime } from "@/hooks/useClock";
import { getBookingWindow } from "@/lib/booking-rules/rules";
import { REPEAT_LABELS } from "@/lib/bookings/descriptions";
import { DEFAULT_REPEAT_WEEK_COUNT, type Repeat, type SkippedEntry } from "@/lib/bookings/series";
import { clampDate, shiftDate } from "@/lib/core/dates";

const INTERVAL_OPTIONS = [
  { value: 1, label: REPEAT_LABELS[1] },
  { value: 2, label: REPEAT_LABELS[2] },
] as const;

interface RepeatRowsProps {
  firstDate: string;
  /** Null for no repeat. */
  repeat: Repeat | null;
  skipped: SkippedEntry[];
  onChange: (repeat: Repeat | null) => void;
}

/** One child of a `RowGroup`: the repeat switch, its settings and the dates that it skips. */
export function RepeatRows({ firstDate, repeat, skipped, onChange }: RepeatRowsProps): ReactNode {
  const now = useBarnTime();
  const bounds = { ...getBookingWindow({ now, isStaff: false }), startDate: firstDate };
  const defaultRepeat: Repeat = {
    repeatWeeks: 1,
    untilDate: clampDate(shiftDate(firstDate, 7 * DEFAULT_REPEAT_WEEK_COUNT - 1), bounds),
  };
  return (
    <>
      <SwitchRow
        title={repeat ? "Repeat" : "Repeat every week"}
        leading={<IconTile icon="repeat" tone="neutral" />}
        isOn={repeat !== null}
        onChange={(isOn) => onChange(isOn ? defaultRepeat : null)}
      />
      {repeat && (
        <>
          <Box paddingHorizontal="l">
            <SegmentedControl
              options={INTERVAL_OPTIONS}
              value={repeat.repeatWeeks}
              onChange={(repeatWeeks) => onChange({ ...repeat, repeatWeeks })}
            />
          </Box>
          <DateRow
            title="Until"
            date={clampDate(repeat.untilDate, bounds)}
            bounds={bounds}
            onChange={(untilDate) => onChange({ ...repeat, untilDate })}
          />
          {skipped.length > 0 && (
            <Box padding="l" paddingTop="none">
              <SkippedDates skipped={skipped} />
            </Box>
          )}
        </>
      )}
    </>
  );
}
