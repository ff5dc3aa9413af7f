import type { ReactNode } from "react";

import { SwitchRow } from "@/components/forms/SwitchRow";
import { TimeRow } from "@/components/forms/TimeRow";
import { IconTile } from "@/components/images/IconTile";
import { RowGroup } from "@/components/lists/RowGroup";
import type { TimeRange } from "@/types/api.generated";

interface TimeRangeRowsProps {
  /** Null while the "All day" switch is on. */
  range: TimeRange | null;
  onChange: (range: TimeRange) => void;
  /** Adds the "All day" switch. */
  onChangeAllDay?: (isAllDay: boolean) => void;
}

export function TimeRangeRows({ range, onChange, onChangeAllDay }: TimeRangeRowsProps): ReactNode {
  return (
    <RowGroup>
      {onChangeAllDay && (
        <SwitchRow
          title="All day"
          leading={<IconTile icon="sunny-outline" />}
          isOn={range === null}
          onChange={onChangeAllDay}
        />
      )}
      {range && (
        <TimeRow
          title="Start time"
          time={range.start}
          onChange={(start) => onChange({ start, end: range.end })}
        />
      )}
      {range && (
        <TimeRow
          title="End time"
          time={range.end}
          isEnd
          onChange={(end) => onChange({ start: range.start, end })}
        />
      )}
    </RowGroup>
  );
}
