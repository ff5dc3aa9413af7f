import { type ReactNode, useState } from "react";

import { SeriesScopeControl } from "@/components/booking/SeriesScopeControl";
import { FormTextField } from "@/components/forms/FormTextField";
import { SubmitFooter } from "@/components/forms/SubmitFooter";
import { IconTile } from "@/components/images/IconTile";
import { Sheet } from "@/components/layout/Sheet";
import { ListRow } from "@/components/lists/ListRow";
import { FIELD_LIMITS } from "@/constants/limits.generated";
import { useBookingContext } from "@/hooks/bookings/useBookingContext";
import { useEditBase } from "@/hooks/forms/useEditBase";
import { useTextSheetForm } from "@/hooks/forms/useTextSheetForm";
import { useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { findEditableSeries, type SeriesScope } from "@/lib/bookings/series/series";
import { getProfileName } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import { buildEditDrafts } from "@/lib/sync/optimistic/field-edits";
import type { BookingRecord } from "@/types/api.generated";

const NOTE_KINDS = {
  note: {
    authorField: "noteAuthorId",
    icon: "document-text-outline",
    title: "Note",
    addLabel: "Add a note",
    label: "Anything to know?",
    hint: "The client, the trainer and the barn can read and change it.",
  },
  trainerNote: {
    authorField: "trainerNoteAuthorId",
    icon: "clipboard-outline",
    title: "Trainer’s note",
    addLabel: "Add a trainer’s note",
    label: "Plans, feedback or homework",
    hint: "The client can read it. Only the trainer and the barn can change it.",
  },
} as const;

interface NoteRowProps {
  booking: BookingRecord;
  field: keyof typeof NOTE_KINDS;
  canEdit: boolean;
}

export function NoteRow({ booking, field, canEdit }: NoteRowProps): ReactNode {
  const { profileId } = useProfileSession();
  const records = useRecords();
  const [isEditing, setIsEditing] = useState(false);
  const { authorField, icon, title, addLabel } = NOTE_KINDS[field];
  const authorId = booking[authorField];
  const authorName = authorId && authorId !== profileId && getProfileName(records, authorId);
  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} tone="neutral" />}
        title={booking[field] ? joinDetails(title, authorName) : addLabel}
        subtitle={booking[field]}
        onPress={canEdit ? () => setIsEditing(true) : undefined}
      />
      {isEditing && (
        <NoteSheet booking={booking} field={field} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

interface NoteSheetProps extends Omit<NoteRowProps, "canEdit"> {
  onClose: () => void;
}

function NoteSheet({ booking, field, onClose }: NoteSheetProps): ReactNode {
  const session = useProfileSession();
  const base = useEditBase(booking);
  const context = useBookingContext();
  const [scope, setScope] = useState<SeriesScope>("single");
  // A trainer's note is about one date, so a series has none.
  const series = field === "note" ? findEditableSeries(context, booking) : undefined;
  const { title, label, hint } = NOTE_KINDS[field];
  const { control, submission, requestClose } = useTextSheetForm({
    limits: FIELD_LIMITS.UpdateBookingNotePayload[field],
    initialText: booking[field],
    saveText: (text) => {
      if (series && scope === "following") {
        return session.enqueueMutations({
          type: "updateSeries",
          payload: { id: series.id, occurrenceId: booking.id, note: text },
          baseRevision: base.revision,
        });
      }
      const payload = { bookingId: booking.id, [field]: text };
      return session.enqueueMutations(
        ...buildEditDrafts(base, { type: "updateBookingNote", payload }),
      );
    },
    onClose,
  });
  return (
    <Sheet
      title={title}
      footer={<SubmitFooter label="Save note" control={control} submit={submission} />}
      onClose={requestClose}
    >
      {series && <SeriesScopeControl scope={scope} onChange={setScope} />}
      <FormTextField control={control} name="text" label={label} hint={hint} multiline autoFocus />
    </Sheet>
  );
}
