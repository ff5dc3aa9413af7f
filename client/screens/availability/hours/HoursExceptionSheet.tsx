import { type ReactNode, useState } from "react";

import { DateRangeRows } from "@/components/forms/DateRangeRows";
import { RowGroup } from "@/components/lists/RowGroup";
import { useUpcomingDates } from "@/hooks/bookings/useBookingContext";
import { type EntryEditorProps, EntrySheet } from "@/screens/availability/editor/EntrySheet";
import { DayHoursRow } from "@/screens/availability/hours/DayHoursRow";
import { findSpecialHoursError } from "@/screens/availability/validation";
import type { SaveHoursExceptionPayload } from "@/types/api.generated";

interface HoursExceptionSheetProps extends EntryEditorProps<Required<SaveHoursExceptionPayload>> {
  title: string;
  /** The current exceptions of the same trainer, or of the barn. */
  exceptions: Required<SaveHoursExceptionPayload>[];
}

export function HoursExceptionSheet({
  initialEntry,
  exceptions,
  onApply,
  ...sheetProps
}: HoursExceptionSheetProps): ReactNode {
  const [exception, setException] = useState(initialEntry);
  const upcomingDates = useUpcomingDates();
  const hasSpecialHours = initialEntry.ranges.length > 0;
  return (
    <EntrySheet
      {...sheetProps}
      errorMessage={hasSpecialHours ? findSpecialHoursError(exception, exceptions) : undefined}
      onApply={() => onApply(exception)}
    >
      <DateRangeRows
        range={exception}
        bounds={upcomingDates}
        onChange={(dates) => setException({ ...exception, ...dates })}
      />
      {hasSpecialHours && (
        <RowGroup>
          <DayHoursRow
            label="Hours"
            title="Hours on these days"
            emptyLabel="None yet"
            ranges={exception.ranges}
            onChange={(ranges) => setException({ ...exception, ranges })}
          />
        </RowGroup>
      )}
    </EntrySheet>
  );
}
