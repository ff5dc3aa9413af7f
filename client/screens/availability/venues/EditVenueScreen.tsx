import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { Controller, useForm, useFormState } from "react-hook-form";
import { z } from "zod";

import { useReviewedSave } from "@/components/booking/useReviewedSave";
import { DeleteButton } from "@/components/buttons/DeleteButton";
import { FormTextField } from "@/components/forms/FormTextField";
import { StepperRow } from "@/components/forms/StepperRow";
import { SubmitFooter } from "@/components/forms/SubmitFooter";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { EmptyArenaScene } from "@/components/illustrations/EmptyArenaScene";
import { Screen } from "@/components/layout/Screen";
import { UnavailableScreen } from "@/components/layout/UnavailableScreen";
import { RowGroup } from "@/components/lists/RowGroup";
import { AccessBanner } from "@/components/status/AccessBanner";
import { FIELD_LIMITS } from "@/constants/limits.generated";
import { useDiscardGuard } from "@/hooks/forms/useDiscardGuard";
import { useEditBase } from "@/hooks/forms/useEditBase";
import { useFormSubmit } from "@/hooks/forms/useFormSubmit";
import { useAction } from "@/hooks/useAction";
import { useRecords } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import { findById } from "@/lib/core/collections";
import { buildRequiredTextSchema } from "@/lib/core/field-schemas";
import { listVenues } from "@/lib/core/selectors";
import { buildEditDrafts } from "@/lib/sync/optimistic/field-edits";
import { useDrafts } from "@/screens/availability/editor/useDrafts";
import { VenueBlockSection } from "@/screens/availability/venues/VenueBlockSection";
import { generateId } from "@/services/ids";
import type { VenueRecord } from "@/types/api.generated";
import type { ScreenProps } from "@/types/routes";

const DEFAULT_CAPACITY = 6;

const VENUE_SCHEMA = z.object({
  name: buildRequiredTextSchema(FIELD_LIMITS.SaveVenuePayload.name, "Enter the venue’s name."),
  capacity: z.number(),
  offSite: z.boolean(),
});

export function EditVenueScreen({ route }: ScreenProps<"EditVenue">): ReactNode {
  const venue = findById(listVenues(useRecords()), route.params?.venueId);
  if (route.params && !venue) {
    return (
      <UnavailableScreen
        screenTitle="Venue"
        illustration={<EmptyArenaScene />}
        title="Venue deleted"
        message="Past bookings keep its name in History."
      />
    );
  }
  return <VenueForm venue={venue} />;
}

/** `venue` is undefined for a new one. */
function VenueForm({ venue }: { venue: VenueRecord | undefined }): ReactNode {
  const { confirmAction } = useServices();
  const base = useEditBase(venue);
  const [venueId] = useState(() => venue?.id ?? generateId());
  const { name = "", capacity = DEFAULT_CAPACITY, offSite = false } = venue ?? {};
  const form = useForm({
    resolver: zodResolver(VENUE_SCHEMA),
    defaultValues: { name, capacity, offSite },
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const blockDraftState = useDrafts();
  const leaveScreen = useDiscardGuard(isDirty || blockDraftState.drafts.length > 0);
  const { saveDrafts, reviewSheet } = useReviewedSave(() => leaveScreen());

  const saveAction = useFormSubmit(form, (values) => {
    const payload = { id: venueId, ...values };
    const venueDrafts = buildEditDrafts(base, { type: "saveVenue", payload });
    return saveDrafts([...venueDrafts, ...blockDraftState.drafts]);
  });
  const deleteAction = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Delete ${name}?`,
      message: "Nobody can book it again. Past bookings keep its name.",
      confirmLabel: "Delete",
      cancelLabel: "Keep venue",
    });
    if (isConfirmed) await saveDrafts([{ type: "deleteVenue", payload: { venueId } }]);
  });

  const footer = <SubmitFooter label="Save venue" control={control} submit={saveAction} />;
  return (
    <Screen title={venue ? "Edit venue" : "New venue"} subtitle={name} footer={footer}>
      <AccessBanner />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Such as Indoor arena"
        autoComplete="off"
        enterKeyHint="done"
      />
      <RowGroup>
        <Controller
          control={control}
          name="capacity"
          render={({ field }) => (
            <StepperRow
              title="Capacity"
              subtitle="Riders at one time"
              value={field.value}
              limits={FIELD_LIMITS.SaveVenuePayload.capacity}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="offSite"
          render={({ field }) => (
            <SwitchRow
              title="Off-site"
              subtitle="Away from the barn"
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
      <VenueBlockSection venueId={venueId} draftState={blockDraftState} />
      {venue && (
        <DeleteButton label="Delete venue" status={deleteAction} onPress={deleteAction.run} />
      )}
      {reviewSheet}
    </Screen>
  );
}
