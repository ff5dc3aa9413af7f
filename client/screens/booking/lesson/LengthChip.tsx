import type { ReactNode } from "react";

import { PickerChip } from "@/components/forms/PickerChip";
import { formatLength } from "@/lib/core/text";

/** Steps of 5 minutes up to 2 hours, then of 15 minutes up to 12 hours. */
const STANDARD_LENGTHS = [
  ...Array.from({ length: 21 }, (_, index) => 15 + 5 * index),
  ...Array.from({ length: 41 }, (_, index) => 120 + 15 * index),
];

interface LengthChipProps {
  slotMinutes: number;
  onChange: (slotMinutes: number) => void;
}

export function LengthChip({ slotMinutes, onChange }: LengthChipProps): ReactNode {
  const lengths = [...new Set([slotMinutes, ...STANDARD_LENGTHS])].sort(
    (first, second) => first - second,
  );
  return (
    <PickerChip
      title="Length"
      tone="primary"
      options={lengths.map((minutes) => ({ value: minutes, label: formatLength(minutes) }))}
      value={slotMinutes}
      onChange={onChange}
    />
  );
}
