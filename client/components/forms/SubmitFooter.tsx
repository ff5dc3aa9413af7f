import { type ReactNode, use } from "react";
import { type Control, type FieldValues, useFormState } from "react-hook-form";

import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { FieldErrorContext } from "@/contexts/FieldErrorContext";
import type { Action } from "@/hooks/useAction";

interface SubmitFooterProps<Values extends FieldValues> {
  label: string;
  control: Control<Values>;
  submit: Action;
  isDisabled?: boolean;
}

/** A form's main button. It mentions invalid fields, which may have scrolled out of view. */
export function SubmitFooter<Values extends FieldValues>({
  label,
  control,
  submit,
  isDisabled,
}: SubmitFooterProps<Values>): ReactNode {
  const { errors } = useFormState({ control });
  const errorHandlers = use(FieldErrorContext);

  function submitForm(): void {
    // An error that is left from an earlier attempt does not mount again.
    errorHandlers?.revealFirstError();
    submit.run();
  }

  return (
    <>
      {Object.keys(errors).length > 0 && (
        <Text variant="label" color="danger" textAlign="center">
          Check the details marked above.
        </Text>
      )}
      <ErrorBanner message={submit.errorMessage} />
      <Button
        label={label}
        onPress={submitForm}
        isPending={submit.isPending}
        isDisabled={isDisabled}
      />
    </>
  );
}
