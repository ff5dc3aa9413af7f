import { type ReactNode, useState } from "react";

import { DateRow } from "@/components/forms/DateRow";
import { StepperRow } from "@/components/forms/StepperRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { FIELD_LIMITS } from "@/constants/limits.generated";
import { useUpcomingDates } from "@/hooks/bookings/useBookingContext";
import { type EntryEditorProps, EntrySheet } from "@/screens/availability/editor/EntrySheet";
import { findOverrideError } from "@/screens/availability/validation";
import type { SaveHorseLimitOverridePayload } from "@/types/api.generated";

interface LimitOverrideSheetProps extends EntryEditorProps<
  Required<SaveHorseLimitOverridePayload>
> {
  /** The current overrides of the same trainer. */
  overrides: Required<SaveHorseLimitOverridePayload>[];
}

export function LimitOverrideSheet({
  initialEntry,
  overrides,
  onApply,
  ...sheetProps
}: LimitOverrideSheetProps): ReactNode {
  const [override, setOverride] = useState(initialEntry);
  const upcomingDates = useUpcomingDates();
  return (
    <EntrySheet
      {...sheetProps}
      title="Different limit"
      errorMessage={findOverrideError(override, overrides)}
      onApply={() => onApply(override)}
    >
      <RowGroup>
        <DateRow
          title="Date"
          date={override.date}
          bounds={upcomingDates}
          onChange={(date) => setOverride({ ...override, date })}
        />
      </RowGroup>
      <RowGroup>
        <StepperRow
          title="Limit"
          subtitle="0 for no training"
          value={override.limit}
          limits={FIELD_LIMITS.SaveHorseLimitOverridePayload.limit}
          onChange={(limit) => setOverride({ ...override, limit })}
        />
      </RowGroup>
    </EntrySheet>
  );
}
