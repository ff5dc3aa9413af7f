import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import type { RuleContext } from "@/lib/booking-rules/rules";
import { countMinutesBetween } from "@/lib/core/dates";
import { LengthChip } from "@/screens/booking/lesson/LengthChip";
import { SlotPicker } from "@/screens/booking/lesson/SlotPicker";
import type { MoveEdits } from "@/screens/booking/move/move-form";
import { TrainerChip } from "@/screens/booking/TrainerChip";
import { TrainingCalendar } from "@/screens/booking/training/TrainingCalendar";
import type { BookingRecord } from "@/types/api.generated";

interface MoveTargetPickerProps {
  target: BookingRecord;
  /** Lacks the bookings that are being moved, so that their times count as free. */
  context: RuleContext;
  onChange: (changes: MoveEdits) => void;
}

export function MoveTargetPicker({ target, context, onChange }: MoveTargetPickerProps): ReactNode {
  const entry = buildBookingEntry(target);
  const isLesson = target.kind === "lesson";
  const slotMinutes = countMinutesBetween(entry.start, entry.end);
  return (
    <Box>
      {context.isStaff && (
        <Box flexDirection="row" flexWrap="wrap" columnGap="s" marginBottom="xs">
          <TrainerChip
            kind={target.kind}
            trainerProfileId={target.trainerProfileId}
            onChange={(trainerProfileId) => onChange({ trainerProfileId })}
          />
          {isLesson && (
            <LengthChip
              slotMinutes={slotMinutes}
              onChange={(minutes) => onChange({ slotMinutes: minutes })}
            />
          )}
        </Box>
      )}
      {isLesson ? (
        <SlotPicker
          query={{ ...entry, slotMinutes }}
          context={context}
          start={target.start}
          onChangeDate={(date) => onChange({ date })}
          onChangeStart={(start) => onChange({ start })}
        />
      ) : (
        <TrainingCalendar
          entry={entry}
          context={context}
          initialDate={target.date}
          dayRole="radio"
          selectedDates={[target.date]}
          onPressDate={(date) => onChange({ date })}
        />
      )}
    </Box>
  );
}
