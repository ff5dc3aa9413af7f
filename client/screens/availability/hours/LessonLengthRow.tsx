import type { ReactNode } from "react";

import { formatLength } from "@/lib/core/text";
import { DurationRow } from "@/screens/availability/editor/DurationRow";

const PRESET_MINUTES = [
  15, 20, 25, 30, 35, 40, 45, 50, 55, 60, 75, 90, 105, 120, 150, 180, 210, 240,
];

interface LessonLengthRowProps {
  slotMinutes: number;
  onChange: (slotMinutes: number) => void;
}

export function LessonLengthRow({ slotMinutes, onChange }: LessonLengthRowProps): ReactNode {
  return (
    <DurationRow
      icon="timer-outline"
      title="Lesson length"
      description="Clients book lessons of this length. Lessons already booked keep theirs."
      presets={PRESET_MINUTES}
      value={slotMinutes}
      formatValue={formatLength}
      onChange={onChange}
    />
  );
}
