import type { ReactNode } from "react";

import { DateRow } from "@/components/forms/DateRow";
import { RowGroup } from "@/components/lists/RowGroup";
import type { DateRange } from "@/lib/core/dates";

interface DateRangeRowsProps {
  range: DateRange;
  /** The dates that can be picked. */
  bounds: DateRange;
  onChange: (range: DateRange) => void;
}

/** Picks a first and a last date, keeping them in order. A single day moves as a whole. */
export function DateRangeRows({
  range: { startDate, endDate },
  bounds,
  onChange,
}: DateRangeRowsProps): ReactNode {
  return (
    <RowGroup>
      <DateRow
        title="First day"
        date={startDate}
        bounds={bounds}
        onChange={(date) =>
          onChange({
            startDate: date,
            endDate: date > endDate || startDate === endDate ? date : endDate,
          })
        }
      />
      <DateRow
        title="Last day"
        date={endDate}
        bounds={{ ...bounds, startDate }}
        onChange={(date) => onChange({ startDate, endDate: date })}
      />
    </RowGroup>
  );
}
