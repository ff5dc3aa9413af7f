import type { ReactNode } from "react";
import { type FieldValues, FormProvider, type UseFormReturn, useFormState } from "react-hook-form";

import { SubmitFooter } from "@/components/forms/SubmitFooter";
import { Screen } from "@/components/layout/Screen";
import { AccessBanner } from "@/components/status/AccessBanner";
import { useDiscardGuard } from "@/hooks/forms/useDiscardGuard";
import { useEditBase } from "@/hooks/forms/useEditBase";
import { useFormSubmit } from "@/hooks/forms/useFormSubmit";
import { useCanWrite } from "@/hooks/usePermissions";
import { useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { buildEditDrafts } from "@/lib/sync/optimistic/field-edits";
import type { MutationDraft } from "@/types/mutations";

interface MutationFormScreenProps<Values extends FieldValues> {
  title: string;
  submitLabel: string;
  form: UseFormReturn<Values>;
  /** Builds the draft with all of the form's values; only the changed ones are sent. */
  buildDraft: (values: Values) => MutationDraft;
  children: ReactNode;
}

/** A screen whose form is saved as one queued mutation, after which it closes. */
export function MutationFormScreen<Values extends FieldValues>({
  title,
  submitLabel,
  form,
  buildDraft,
  children,
}: MutationFormScreenProps<Values>): ReactNode {
  const session = useProfileSession();
  const { barn } = useRecords();
  const hasWriteAccess = useCanWrite();
  const base = useEditBase(buildDraft(form.getValues()).payload);
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const leaveScreen = useDiscardGuard(isDirty);
  const submission = useFormSubmit(form, async (values) => {
    await session.enqueueMutations(...buildEditDrafts(base, buildDraft(values)));
    leaveScreen();
  });
  return (
    <Screen
      title={title}
      subtitle={barn.name}
      footer={
        <SubmitFooter
          label={submitLabel}
          control={control}
          submit={submission}
          isDisabled={!hasWriteAccess}
        />
      }
    >
      <AccessBanner />
      <FormProvider {...form}>{children}</FormProvider>
    </Screen>
  );
}
