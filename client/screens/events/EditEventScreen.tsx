import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm, useFormState, useWatch } from "react-hook-form";

import { useReviewedSave } from "@/components/booking/useReviewedSave";
import { SubmitFooter } from "@/components/forms/SubmitFooter";
import { Screen } from "@/components/layout/Screen";
import { AccessBanner } from "@/components/status/AccessBanner";
import { useUpcomingDates } from "@/hooks/bookings/useBookingContext";
import { useDiscardGuard } from "@/hooks/forms/useDiscardGuard";
import { useEditBase } from "@/hooks/forms/useEditBase";
import { useFormSubmit } from "@/hooks/forms/useFormSubmit";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { findById } from "@/lib/core/collections";
import { clampDate } from "@/lib/core/dates";
import {
  buildAvailabilityDrafts,
  buildEventDrafts,
  buildEventValues,
  EVENT_SCHEMA,
} from "@/screens/events/event-form";
import { EventFields } from "@/screens/events/EventFields";
import { HorseAndVenueFields } from "@/screens/events/HorseAndVenueFields";
import { MissingEventScreen } from "@/screens/events/MissingEventScreen";
import { generateId } from "@/services/ids";
import type { ScreenProps } from "@/types/routes";

export function EditEventScreen({ navigation, route }: ScreenProps<"EditEvent">): ReactNode {
  const records = useRecords();
  const profile = useProfile();
  const bounds = useUpcomingDates();
  const { barnEventId: storedId, date = bounds.startDate } = route.params ?? {};
  const [barnEventId] = useState(() => storedId ?? generateId());
  const event = findById(records.barnEvents, storedId);
  const isMissing = storedId !== undefined && !event;
  const base = useEditBase(event);

  const form = useForm({
    resolver: zodResolver(EVENT_SCHEMA),
    defaultValues: buildEventValues(event, clampDate(date, bounds)),
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const [audience, shouldNotify] = useWatch({ control, name: ["audience", "shouldNotify"] });
  const leaveScreen = useDiscardGuard(isDirty && !isMissing);
  const { saveDrafts, reviewSheet } = useReviewedSave(() =>
    leaveScreen(event ? undefined : () => navigation.replace("EventDetail", { barnEventId })),
  );
  const submit = useFormSubmit(form, (values) =>
    saveDrafts([
      ...buildEventDrafts(base, barnEventId, values),
      ...buildAvailabilityDrafts({ profile, records }, values),
    ]),
  );

  if (isMissing) return <MissingEventScreen />;
  const label = shouldNotify ? `Save and tell ${audience}` : "Save event";
  return (
    <Screen
      title={event ? "Edit event" : "New event"}
      subtitle={records.barn.name}
      footer={<SubmitFooter label={label} control={control} submit={submit} />}
    >
      <AccessBanner />
      <EventFields control={control} isAnnounced={event?.isAnnounced ?? false} />
      <HorseAndVenueFields control={control} />
      {reviewSheet}
    </Screen>
  );
}
