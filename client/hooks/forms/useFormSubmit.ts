import type { FieldValues, Path, UseFormReturn } from "react-hook-form";

import { type Action, useAction } from "@/hooks/useAction";
import { hasErrorCode } from "@/lib/core/api-error";
import { describeInvalidField } from "@/lib/core/field-schemas";

/** Validates and submits `form`, and shows the server's field errors under the fields they name. */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  submit: (values: Values) => Promise<void>,
): Action {
  async function submitValues(values: Values): Promise<void> {
    const isFormField = (field: string): field is Path<Values> => field in values;
    await submit(values).catch((error: unknown) => {
      if (!hasErrorCode(error, "validation_failed")) throw error;
      const fields = error.fieldErrors.map(({ field }) => field).filter(isFormField);
      if (fields.length === 0) throw error;
      for (const field of fields) {
        form.setError(field, { message: describeInvalidField(field) }, { shouldFocus: true });
      }
    });
  }

  return useAction(() => form.handleSubmit(submitValues)());
}
