import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { RepeatEndRows } from "@/components/booking/RepeatEndRows";
import { SkippedDates } from "@/components/booking/SkippedDates";
import { SegmentedControl } from "@/components/buttons/SegmentedControl";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { IconTile } from "@/components/images/IconTile";
import { useBarnTime } from "@/hooks/useClock";
import { useProfile } from "@/hooks/useProfileSession";
import { REPEAT_LABELS } from "@/lib/bookings/descriptions";
import { type Repeat, resolveNewPeriod } from "@/lib/bookings/series/repeat";
import type { SkippedEntry } from "@/lib/bookings/series/series";
import { isStaff } from "@/lib/permissions";

const INTERVAL_OPTIONS = [
  { value: 1, label: REPEAT_LABELS[1] },
  { value: 2, label: REPEAT_LABELS[2] },
] as const;

interface RepeatRowsProps {
  firstDates: string[];
  /** Null for no repeat. */
  repeat: Repeat | null;
  skipped: SkippedEntry[];
  onChange: (repeat: Repeat | null) => void;
}

/** One child of a `RowGroup`: the repeat switch, its settings and the dates that it skips. */
export function RepeatRows({ firstDates, repeat, skipped, onChange }: RepeatRowsProps): ReactNode {
  const now = useBarnTime();
  const defaultRepeat: Repeat = { repeatWeeks: 1, isOpenEnded: isStaff(useProfile()) };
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
          <RepeatEndRows
            isOpenEnded={repeat.isOpenEnded}
            period={resolveNewPeriod(repeat, firstDates, now)}
            onChange={(changes) => onChange({ ...repeat, ...changes })}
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
