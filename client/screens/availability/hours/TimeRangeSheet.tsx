import { type ReactNode, useState } from "react";

import { TimeRangeRows } from "@/components/forms/TimeRangeRows";
import { findRangeError } from "@/lib/availability/hours";
import { type EntryEditorProps, EntrySheet } from "@/screens/availability/editor/EntrySheet";
import type { TimeRange } from "@/types/api.generated";

interface TimeRangeSheetProps extends EntryEditorProps<TimeRange> {
  title: string;
  otherRanges: TimeRange[];
}

export function TimeRangeSheet({
  initialEntry,
  otherRanges,
  onApply,
  ...sheetProps
}: TimeRangeSheetProps): ReactNode {
  const [range, setRange] = useState(initialEntry);
  return (
    <EntrySheet
      {...sheetProps}
      errorMessage={findRangeError(range, otherRanges)}
      onApply={() => onApply(range)}
    >
      <TimeRangeRows range={range} onChange={setRange} />
    </EntrySheet>
  );
}
