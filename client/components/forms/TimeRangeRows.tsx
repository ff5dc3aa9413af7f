import type { ReactNode } from "react";

import { TimeRow } from "@/components/forms/TimeRow";
import { RowGroup } from "@/components/lists/RowGroup";
import type { TimeRange } from "@/types/api.generated";

interface TimeRangeRowsProps {
  range: TimeRange;
  onChange: (range: TimeRange) => void;
}

export function TimeRangeRows({ range: { start, end }, onChange }: TimeRangeRowsProps): ReactNode {
  return (
    <RowGroup>
      <TimeRow
        title="Start time"
        time={start}
        onChange={(time) => onChange({ start: time, end })}
      />
      <TimeRow
        title="End time"
        time={end}
        isEnd
        onChange={(time) => onChange({ start, end: time })}
      />
    </RowGroup>
  );
}
