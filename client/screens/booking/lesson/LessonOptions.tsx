import type { ReactNode } from "react";

import { HorseRow } from "@/components/booking/HorseRow";
import { LocationRows } from "@/components/booking/LocationRows";
import { RepeatRows } from "@/components/booking/RepeatRows";
import { LevelWarning } from "@/components/levels/LevelWarning";
import { RowGroup } from "@/components/lists/RowGroup";
import type { BookingFormState } from "@/hooks/bookings/useBookingForm";
import { useRecords } from "@/hooks/useProfileSession";
import type { LessonForm } from "@/lib/bookings/forms/lesson";
import { NoteField } from "@/screens/booking/NoteField";

interface LessonOptionsProps {
  form: LessonForm;
  state: BookingFormState;
}

export function LessonOptions({
  form,
  state: { edits, updateEdits },
}: LessonOptionsProps): ReactNode {
  const { horses } = useRecords();
  const { clientProfileId, horseId } = form.entry;
  return (
    <>
      <RowGroup>
        <LocationRows
          location={form.location}
          onChange={(location) => updateEdits({ ...location, wasOffered: false })}
        />
        {horses.length > 0 && (
          <HorseRow entry={form.entry} onChange={(horseId) => updateEdits({ horseId })} />
        )}
        <RepeatRows
          firstDates={[form.query.date]}
          repeat={edits.repeat ?? null}
          skipped={form.plan?.skipped ?? []}
          onChange={(repeat) => updateEdits({ repeat })}
        />
      </RowGroup>
      {clientProfileId !== null && <LevelWarning rider={{ clientProfileId, horseId }} />}
      <NoteField note={edits.note} onChange={(note) => updateEdits({ note })} />
    </>
  );
}
