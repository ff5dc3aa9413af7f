import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useController, useForm, useFormState } from "react-hook-form";

import { Button } from "@/components/buttons/Button";
import { SegmentedControl } from "@/components/buttons/SegmentedControl";
import { FormTextField } from "@/components/forms/FormTextField";
import { SubmitFooter } from "@/components/forms/SubmitFooter";
import { Screen } from "@/components/layout/Screen";
import { UnavailableScreen } from "@/components/layout/UnavailableScreen";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { IconNote } from "@/components/messages/IconNote";
import { AccessBanner } from "@/components/status/AccessBanner";
import { useDiscardGuard } from "@/hooks/forms/useDiscardGuard";
import { useEditBase } from "@/hooks/forms/useEditBase";
import { useFormSubmit } from "@/hooks/forms/useFormSubmit";
import { useAction } from "@/hooks/useAction";
import { useBarnTime } from "@/hooks/useClock";
import { useCanWrite } from "@/hooks/usePermissions";
import { useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import { findById } from "@/lib/core/collections";
import { getProfileName } from "@/lib/core/selectors";
import { listPrepayments } from "@/lib/credits/balances";
import type { Prepayment } from "@/lib/credits/ledger";
import { buildEditDrafts } from "@/lib/sync/optimistic/field-edits";
import {
  buildDeletionDraft,
  buildSaveDraft,
  getDefaultValues,
  PREPAYMENT_SCHEMA,
} from "@/screens/packages/prepayment-form";
import { PeriodRows, TermRows } from "@/screens/packages/PrepaymentFields";
import { generateId } from "@/services/ids";
import type { ScreenProps } from "@/types/routes";

const TYPE_OPTIONS = [
  { value: "package", label: "Package" },
  { value: "tuition", label: "Monthly tuition" },
] as const;

const EXPLANATIONS = {
  package:
    "Each booking from the first day on uses one, no-shows and late cancellations too. When it’s empty they can still book, and you see what to bill.",
  tuition: "Covers their repeating bookings. One that the barn cancels always earns a make-up.",
};

export function EditPackageScreen({ route }: ScreenProps<"EditPackage">): ReactNode {
  const { clientProfileId, prepaymentId } = route.params;
  const session = useProfileSession();
  const { confirmAction } = useServices();
  const records = useRecords();
  const today = useBarnTime().date;
  const hasWriteAccess = useCanWrite();
  const [id] = useState(() => prepaymentId ?? generateId());
  const prepayment = findById(listPrepayments(records), prepaymentId);
  const base = useEditBase(prepayment);
  const form = useForm({
    resolver: zodResolver(PREPAYMENT_SCHEMA),
    defaultValues: getDefaultValues(prepayment, today),
  });
  const { control } = form;
  const { field: type } = useController({ control, name: "type" });
  const { isDirty } = useFormState({ control });
  const isDeleted = prepaymentId !== undefined && !prepayment;
  const leaveScreen = useDiscardGuard(isDirty && !isDeleted);

  const submit = useFormSubmit(form, async (values) => {
    await session.enqueueMutations(
      ...buildEditDrafts(base, buildSaveDraft({ id, clientProfileId }, values)),
    );
    leaveScreen();
  });
  const deletion = useAction(async (storedPrepayment: Prepayment) => {
    const isConfirmed = await confirmAction({
      title: `Delete this ${type.value}?`,
      message:
        "Bookings that it covered, past ones too, may become “to bill”. To end it instead, give it a last day.",
      confirmLabel: "Delete",
      cancelLabel: "Keep",
    });
    if (!isConfirmed) return;
    await session.enqueueMutations(buildDeletionDraft(storedPrepayment));
    leaveScreen();
  });

  const title = `${prepaymentId ? "Edit" : "New"} ${type.value}`;
  if (isDeleted) {
    return (
      <UnavailableScreen
        screenTitle={title}
        title={`This ${type.value} was deleted`}
        message="It no longer covers any booking."
      />
    );
  }
  return (
    <Screen
      title={title}
      subtitle={getProfileName(records, clientProfileId)}
      footer={
        <SubmitFooter
          label={`Save ${type.value}`}
          control={control}
          submit={submit}
          isDisabled={!hasWriteAccess}
        />
      }
    >
      <AccessBanner />
      {!prepayment && (
        <SegmentedControl options={TYPE_OPTIONS} value={type.value} onChange={type.onChange} />
      )}
      <TermRows control={control} />
      <PeriodRows control={control} />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional, the client sees it)"
        enterKeyHint="done"
      />
      <IconNote icon="information-circle-outline" text={EXPLANATIONS[type.value]} />
      <ErrorBanner message={deletion.errorMessage} />
      {prepayment && hasWriteAccess && (
        <Button
          label={`Delete ${type.value}`}
          variant="danger"
          icon="trash-outline"
          isPending={deletion.isPending}
          onPress={() => deletion.run(prepayment)}
        />
      )}
    </Screen>
  );
}
