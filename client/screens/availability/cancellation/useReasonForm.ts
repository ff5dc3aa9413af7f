import { zodResolver } from "@hookform/resolvers/zod";
import { type Control, useForm, useFormState } from "react-hook-form";
import { z } from "zod";

import type { Action } from "@/hooks/useAction";
import { useConfirmDiscard } from "@/hooks/useDiscardGuard";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { buildOptionalTextSchema } from "@/lib/field-schemas";
import { FIELD_LIMITS } from "@/services/api/limits.generated";

const REASON_SCHEMA = z.object({
  reason: buildOptionalTextSchema(FIELD_LIMITS.CancelBookingsPayload.reason),
});

interface ReasonForm {
  control: Control<z.infer<typeof REASON_SCHEMA>>;
  submission: Action;
  /** Closes the form, after asking if a reason has been typed. */
  requestClose: () => void;
}

export function useReasonForm(
  onSubmit: (reason: string) => Promise<void>,
  onClose: () => void,
): ReasonForm {
  const form = useForm({ resolver: zodResolver(REASON_SCHEMA), defaultValues: { reason: "" } });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const confirmDiscard = useConfirmDiscard(isDirty);
  const submission = useFormSubmit(form, ({ reason }) => onSubmit(reason));
  return { control, submission, requestClose: () => void confirmDiscard(onClose) };
}
