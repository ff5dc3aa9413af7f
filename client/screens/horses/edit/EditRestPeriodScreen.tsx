import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { Controller, useForm, useFormState } from "react-hook-form";
import { z } from "zod";

import { DeleteButton } from "@/components/buttons/DeleteButton";
import { DateRangeRows } from "@/components/forms/DateRangeRows";
import { FormTextField } from "@/components/forms/FormTextField";
import { SubmitFooter } from "@/components/forms/SubmitFooter";
import { Screen } from "@/components/layout/Screen";
import { IconNote } from "@/components/messages/IconNote";
import { AccessBanner } from "@/components/status/AccessBanner";
import { FIELD_LIMITS } from "@/constants/limits.generated";
import { useUpcomingDates } from "@/hooks/bookings/useBookingContext";
import { useDiscardGuard } from "@/hooks/forms/useDiscardGuard";
import { useEditBase } from "@/hooks/forms/useEditBase";
import { useFormSubmit } from "@/hooks/forms/useFormSubmit";
import { useAction } from "@/hooks/useAction";
import { useRecords } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import { findById } from "@/lib/core/collections";
import { buildOptionalTextSchema } from "@/lib/core/field-schemas";
import { buildEditDrafts } from "@/lib/sync/optimistic/field-edits";
import { useReviewedHorseChange } from "@/screens/horses/assignment/useReviewedHorseChange";
import { MissingHorseScreen } from "@/screens/horses/MissingHorseScreen";
import { generateId } from "@/services/ids";
import type { ScreenProps } from "@/types/routes";

const REST_PERIOD_SCHEMA = z.object({
  range: z.object({ startDate: z.string(), endDate: z.string() }),
  reason: buildOptionalTextSchema(FIELD_LIMITS.SaveHorseRestPeriodPayload.reason),
});

export function EditRestPeriodScreen({ route }: ScreenProps<"EditRestPeriod">): ReactNode {
  const { horseId, restPeriodId } = route.params;
  const records = useRecords();
  const { confirmAction } = useServices();
  const bounds = useUpcomingDates();
  const horse = findById(records.horses, horseId);
  const period = findById(records.horseRestPeriods, restPeriodId);
  const base = useEditBase(period);

  const { startDate = bounds.startDate, endDate = startDate, reason = "" } = period ?? {};
  const form = useForm({
    resolver: zodResolver(REST_PERIOD_SCHEMA),
    defaultValues: { range: { startDate, endDate }, reason },
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const leaveScreen = useDiscardGuard(isDirty && horse !== undefined);
  const { saveDrafts, reviewSheet } = useReviewedHorseChange(horseId, () => leaveScreen());

  const submit = useFormSubmit(form, (values) => {
    const payload = {
      id: restPeriodId ?? generateId(),
      horseId,
      ...values.range,
      reason: values.reason,
    };
    return saveDrafts(buildEditDrafts(base, { type: "saveHorseRestPeriod", payload }));
  });
  const removal = useAction(async (horseRestPeriodId: string) => {
    const isConfirmed = await confirmAction({
      title: "Remove this rest?",
      message: "The horse can be booked on these days again.",
      confirmLabel: "Remove",
      cancelLabel: "Keep",
    });
    if (isConfirmed)
      await saveDrafts([{ type: "deleteHorseRestPeriod", payload: { horseRestPeriodId } }]);
  });

  if (!horse) return <MissingHorseScreen />;
  return (
    <Screen
      title={period ? "Edit rest" : "New rest"}
      subtitle={horse.name}
      footer={<SubmitFooter label="Save rest" control={control} submit={submit} />}
    >
      <AccessBanner />
      <Controller
        control={control}
        name="range"
        render={({ field }) => (
          <DateRangeRows range={field.value} bounds={bounds} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="reason"
        label="Reason (optional)"
        placeholder="Such as a lost shoe"
        enterKeyHint="done"
      />
      <IconNote
        icon="moon-outline"
        text="A resting horse can’t be booked. If it already has lessons on these days, you can swap, keep or cancel them next."
      />
      {period && (
        <DeleteButton label="Remove rest" status={removal} onPress={() => removal.run(period.id)} />
      )}
      {reviewSheet}
    </Screen>
  );
}
