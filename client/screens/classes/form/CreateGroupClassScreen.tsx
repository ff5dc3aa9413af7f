import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { BlockerNotice } from "@/components/booking/BlockerNotice";
import { RepeatRows } from "@/components/booking/RepeatRows";
import { Screen } from "@/components/layout/Screen";
import { AccessBanner } from "@/components/status/AccessBanner";
import { useAccessBlocker, useBookingContext } from "@/hooks/bookings/useBookingContext";
import { useDiscardGuard } from "@/hooks/forms/useDiscardGuard";
import { useFormSubmit } from "@/hooks/forms/useFormSubmit";
import { useProfileSession } from "@/hooks/useProfileSession";
import { formatClassCount } from "@/lib/bookings/descriptions";
import { type BookingContext, getTrainerBlocker } from "@/lib/bookings/forms/form";
import { findLessonTrainer } from "@/lib/bookings/forms/lesson";
import type { Repeat } from "@/lib/bookings/series/repeat";
import { findById } from "@/lib/core/collections";
import {
  buildCreationPayload,
  buildDefaultClass,
  planClassCreation,
} from "@/lib/group-classes/creation";
import { listRefusedRiders, type Rider } from "@/lib/group-classes/roster";
import { ClassFields } from "@/screens/classes/form/ClassFields";
import { ClassFormFooter } from "@/screens/classes/form/ClassFormFooter";
import { RegularRiders } from "@/screens/classes/form/RegularRiders";
import { useClassForm } from "@/screens/classes/form/useClassForm";
import { generateId } from "@/services/ids";
import type { GroupClassRecord } from "@/types/api.generated";
import type { ClassPrefill, ScreenProps } from "@/types/routes";

const TITLE = "New class";

export function CreateGroupClassScreen({ route }: ScreenProps<"CreateGroupClass">): ReactNode {
  const context = useBookingContext();
  const accessBlocker = useAccessBlocker();
  const { templateClassId, ...prefill } = route.params;
  const trainer = findLessonTrainer(context, prefill);

  if (accessBlocker || !trainer) {
    return (
      <Screen title={TITLE} subtitle={context.records.barn.name}>
        <AccessBanner />
        <BlockerNotice
          kind="lesson"
          blocker={accessBlocker ?? getTrainerBlocker(context, { kind: "lesson" })}
        />
      </Screen>
    );
  }

  const template = findById(context.records.groupClasses, templateClassId);
  return (
    <CreateClassForm
      context={context}
      trainerProfileId={trainer.id}
      prefill={prefill}
      template={template}
    />
  );
}

interface CreateClassFormProps {
  context: BookingContext;
  trainerProfileId: string;
  prefill: ClassPrefill;
  template: GroupClassRecord | undefined;
}

function CreateClassForm({
  context,
  trainerProfileId,
  prefill,
  template,
}: CreateClassFormProps): ReactNode {
  const navigation = useNavigation<ScreenProps<"CreateGroupClass">["navigation"]>();
  const session = useProfileSession();
  // Computed once, so that a sync or the clock cannot change a time that the user has accepted.
  const [initialDetails] = useState(
    () => template ?? buildDefaultClass(context, trainerProfileId, prefill),
  );
  const [riders, setRiders] = useState(() =>
    template?.conflictCode ? listRefusedRiders(context.records, template.id) : [],
  );
  const [repeat, setRepeat] = useState<Repeat | null>(null);
  const form = useClassForm(initialDetails);
  const leaveScreen = useDiscardGuard(form.hasEdits || repeat !== null || riders.length > 0);
  const { details } = form;
  const plan = planClassCreation(details, repeat, riders, context);
  const { accepted, skipped } = plan.classPlan;
  const [firstClass] = accepted;

  const submit = useFormSubmit(form.titleForm, async () => {
    const payload = buildCreationPayload(plan, generateId);
    const groupClassId = payload.groupClasses[0]?.id;
    if (!groupClassId) throw new Error("payload.groupClasses must not be empty");
    await session.enqueueMutations({ type: "createGroupClasses", payload });
    leaveScreen(() => navigation.replace("GroupClassDetail", { groupClassId }));
  });

  function changeRiders(changedRiders: Rider[]): void {
    setRiders(changedRiders);
    if (changedRiders.length > details.capacity)
      form.updateEdits({ capacity: changedRiders.length });
  }

  const footer = (
    <ClassFormFooter
      label={accepted.length > 1 ? `Create ${formatClassCount(accepted.length)}` : "Create class"}
      details={details}
      context={context}
      conflict={firstClass ? undefined : skipped[0]}
      submit={submit}
    />
  );

  return (
    <Screen title={TITLE} subtitle={context.records.barn.name} footer={footer}>
      <ClassFields
        form={form}
        context={context}
        riderCount={riders.length}
        repeatRows={
          <RepeatRows
            firstDates={[details.date]}
            repeat={repeat}
            skipped={firstClass ? skipped : []}
            onChange={setRepeat}
          />
        }
      />
      <RegularRiders
        title={repeat ? "Regular riders" : "Riders"}
        firstClass={firstClass ?? details}
        riders={riders}
        plan={plan.seatPlan}
        context={context}
        onChange={changeRiders}
      />
    </Screen>
  );
}
