import { type ReactNode, useState } from "react";

import { FormTextField } from "@/components/forms/FormTextField";
import { SubmitFooter } from "@/components/forms/SubmitFooter";
import { IconTile } from "@/components/images/IconTile";
import { Sheet } from "@/components/layout/Sheet";
import { ListRow } from "@/components/lists/ListRow";
import { FIELD_LIMITS } from "@/constants/limits.generated";
import { useProfileSession } from "@/hooks/useProfileSession";
import { useTextSheetForm } from "@/hooks/useTextSheetForm";
import type { BookingRecord } from "@/types/api.generated";

interface NoteRowProps {
  booking: BookingRecord;
  canEdit: boolean;
}

export function NoteRow({ booking, canEdit }: NoteRowProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon="document-text-outline" tone="neutral" />}
        title={booking.note ? "Note" : "Add a note"}
        subtitle={booking.note}
        onPress={canEdit ? () => setIsEditing(true) : undefined}
      />
      {isEditing && <NoteSheet booking={booking} onClose={() => setIsEditing(false)} />}
    </>
  );
}

interface NoteSheetProps {
  booking: BookingRecord;
  onClose: () => void;
}

function NoteSheet({ booking, onClose }: NoteSheetProps): ReactNode {
  const session = useProfileSession();
  const { control, submission, requestClose } = useTextSheetForm({
    limits: FIELD_LIMITS.UpdateBookingNotePayload.note,
    initialText: booking.note,
    saveText: (note) =>
      session.enqueueMutations({
        type: "updateBookingNote",
        payload: { bookingId: booking.id, note },
      }),
    onClose,
  });
  return (
    <Sheet
      title="Note"
      footer={<SubmitFooter label="Save note" control={control} submit={submission} />}
      onClose={requestClose}
    >
      <FormTextField
        control={control}
        name="text"
        label="Anything to know?"
        hint="The client, the trainer and the barn can read it."
        multiline
        autoFocus
      />
    </Sheet>
  );
}
