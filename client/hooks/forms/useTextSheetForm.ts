import { zodResolver } from "@hookform/resolvers/zod";
import { type Control, useForm, useFormState } from "react-hook-form";
import { z } from "zod";

import { useConfirmDiscard } from "@/hooks/forms/useDiscardGuard";
import { useFormSubmit } from "@/hooks/forms/useFormSubmit";
import type { Action } from "@/hooks/useAction";
import { buildOptionalTextSchema } from "@/lib/core/field-schemas";

interface TextSheetFormOptions {
  limits: { maxLength: number };
  initialText: string;
  saveText: (text: string) => Promise<unknown>;
  onClose: () => void;
}

interface TextSheetForm {
  control: Control<{ text: string }>;
  /** Saves the text, then closes the sheet. */
  submission: Action;
  /** Closes the sheet, after asking if the text has been edited. */
  requestClose: () => void;
}

/** The form of a sheet whose only field, `text`, is optional. */
export function useTextSheetForm({
  limits,
  initialText,
  saveText,
  onClose,
}: TextSheetFormOptions): TextSheetForm {
  const form = useForm({
    resolver: zodResolver(z.object({ text: buildOptionalTextSchema(limits) })),
    defaultValues: { text: initialText },
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const confirmDiscard = useConfirmDiscard(isDirty);
  const submission = useFormSubmit(form, ({ text }) => saveText(text).then(onClose));
  return { control, submission, requestClose: () => void confirmDiscard(onClose) };
}
