import { type ReactNode, useState } from "react";

import { SeriesPreview } from "@/components/booking/SeriesPreview";
import { SeriesScopeControl } from "@/components/booking/SeriesScopeControl";
import { Screen } from "@/components/layout/Screen";
import { UnavailableScreen } from "@/components/layout/UnavailableScreen";
import { IconNote } from "@/components/messages/IconNote";
import { AccessBanner } from "@/components/status/AccessBanner";
import { useBookingContext } from "@/hooks/bookings/useBookingContext";
import { useDiscardGuard } from "@/hooks/forms/useDiscardGuard";
import { useEditBase } from "@/hooks/forms/useEditBase";
import { useFormSubmit } from "@/hooks/forms/useFormSubmit";
import { useProfileSession } from "@/hooks/useProfileSession";
import { formatClassCount } from "@/lib/bookings/descriptions";
import { findEditableSeries, type SeriesScope } from "@/lib/bookings/series/series";
import { findById } from "@/lib/core/collections";
import { countTakenSeats } from "@/lib/core/selectors";
import { isStaffForBooking } from "@/lib/permissions";
import { ClassFields } from "@/screens/classes/form/ClassFields";
import { ClassFormFooter } from "@/screens/classes/form/ClassFormFooter";
import { planClassUpdate } from "@/screens/classes/form/update";
import { useClassForm } from "@/screens/classes/form/useClassForm";
import type { GroupClassProps } from "@/screens/classes/props";
import { formatStart } from "@/services/locale";
import type { ScreenProps } from "@/types/routes";

const TITLE = "Edit class";

export function EditGroupClassScreen({ route }: ScreenProps<"EditGroupClass">): ReactNode {
  const context = useBookingContext();
  const groupClass = findById(context.records.groupClasses, route.params.groupClassId);

  if (groupClass?.state !== "booked" || !isStaffForBooking(context.viewer, groupClass)) {
    return (
      <UnavailableScreen
        screenTitle={TITLE}
        title="This class can’t be changed"
        message="It has been cancelled, or has gone to another trainer."
      />
    );
  }
  return <EditClassForm groupClass={groupClass} context={context} />;
}

function EditClassForm({ groupClass, context }: GroupClassProps): ReactNode {
  const session = useProfileSession();
  const { records } = context;
  const base = useEditBase();
  const form = useClassForm(groupClass);
  const [scope, setScope] = useState<SeriesScope>("single");
  const leaveScreen = useDiscardGuard(form.hasEdits);
  const series = findEditableSeries(context, groupClass);
  const { targets, drafts, preview, conflicts } = planClassUpdate(
    context,
    groupClass,
    form.edits,
    scope === "following" ? series : undefined,
  );
  const riderCount = countTakenSeats(records, groupClass.id);

  const submit = useFormSubmit(form.titleForm, async () => {
    await session.enqueueMutations(
      ...drafts.map((draft) => ({ ...draft, baseRevision: base.revision })),
    );
    leaveScreen();
  });

  const footer = (
    <ClassFormFooter
      label={targets.length > 1 ? `Save ${formatClassCount(targets.length)}` : "Save this class"}
      details={form.details}
      context={context}
      conflict={conflicts[0]}
      missingStep={drafts.length > 0 ? undefined : "No changes yet"}
      submit={submit}
    />
  );

  return (
    <Screen title={TITLE} subtitle={formatStart(groupClass)} footer={footer}>
      <AccessBanner />
      {series && <SeriesScopeControl scope={scope} onChange={setScope} />}
      <ClassFields
        form={form}
        context={context}
        riderCount={riderCount}
        seriesPreview={preview && <SeriesPreview {...preview} occurrences={targets} />}
      />
      {riderCount > 0 && (
        <IconNote
          icon="people-outline"
          text="If the class moves, its riders move with it. You’ll see who to call."
        />
      )}
    </Screen>
  );
}
