import type { ReactNode } from "react";

import { TextField } from "@/components/forms/TextField";
import { FIELD_LIMITS } from "@/constants/limits.generated";

interface NoteFieldProps {
  note: string | undefined;
  onChange: (note: string) => void;
}

export function NoteField({ note = "", onChange }: NoteFieldProps): ReactNode {
  return (
    <TextField
      label="Note (optional)"
      placeholder="Anything to work on or watch for?"
      multiline
      value={note}
      maxLength={FIELD_LIMITS.NewBooking.note.maxLength}
      onChangeText={onChange}
    />
  );
}
