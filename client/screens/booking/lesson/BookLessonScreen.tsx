import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { BlockerNotice } from "@/components/booking/BlockerNotice";
import { TabScreen } from "@/components/layout/TabScreen";
import { useAccessBlocker, useBookingContext } from "@/hooks/bookings/useBookingContext";
import { useBookingForm } from "@/hooks/bookings/useBookingForm";
import { useIsWindowTall } from "@/hooks/layout/useWindowSize";
import { getTrainerBlocker } from "@/lib/bookings/forms/form";
import { findLessonTrainer, hasLessonHours, resolveLessonForm } from "@/lib/bookings/forms/lesson";
import { listMembers } from "@/lib/core/selectors";
import { canManageBarn } from "@/lib/permissions";
import { DayClasses } from "@/screens/booking/lesson/DayClasses";
import { LessonFooter } from "@/screens/booking/lesson/LessonFooter";
import { LessonOptions } from "@/screens/booking/lesson/LessonOptions";
import { LessonParticipants } from "@/screens/booking/lesson/LessonParticipants";
import { OpenClasses } from "@/screens/booking/lesson/OpenClasses";
import { SlotPicker } from "@/screens/booking/lesson/SlotPicker";
import type { TabRoutes } from "@/types/routes";

const TITLE = "Book lesson";

export function BookLessonScreen({ route }: BottomTabScreenProps<TabRoutes, "Lesson">): ReactNode {
  const navigation = useNavigation();
  const context = useBookingContext();
  const accessBlocker = useAccessBlocker();
  const isWindowTall = useIsWindowTall();
  const state = useBookingForm(route.params);
  const trainer = findLessonTrainer(context, state.edits);

  if (accessBlocker || !trainer || listMembers(context.records, "client").length === 0) {
    const blocker =
      accessBlocker ?? (trainer ? "noClients" : getTrainerBlocker(context, { kind: "lesson" }));
    return (
      <TabScreen title={TITLE}>
        <BlockerNotice kind="lesson" blocker={blocker} />
        {!accessBlocker && <OpenClasses context={context} />}
      </TabScreen>
    );
  }

  const form = resolveLessonForm(context, trainer.id, state.edits);
  const { query, start } = form;
  const participants = <LessonParticipants form={form} onChange={state.updateEdits} />;

  if (!hasLessonHours(context, trainer.id)) {
    return (
      <TabScreen title={TITLE}>
        {canManageBarn(context.viewer) && participants}
        <BlockerNotice kind="lesson" blocker="noHours" trainer={trainer} />
        <OpenClasses context={context} />
      </TabScreen>
    );
  }

  const venueBoardAction = {
    label: "Venue board",
    onPress: () => navigation.navigate("VenueBoard", { date: query.date }),
  };
  const newClassAction = {
    label: "New class",
    onPress: () =>
      navigation.navigate("CreateGroupClass", {
        date: query.date,
        start: start ?? undefined,
        trainerProfileId: trainer.id,
        venueId: query.venueId ?? undefined,
      }),
  };
  return (
    <TabScreen
      title={TITLE}
      footer={(isWindowTall || start !== null) && <LessonFooter form={form} state={state} />}
    >
      {participants}
      <SlotPicker
        query={query}
        context={context}
        start={start}
        action={context.isStaff ? newClassAction : venueBoardAction}
        onChangeDate={(date) => state.updateEdits({ date, start: null })}
        onChangeStart={(time, wasOffered) =>
          state.updateEdits({
            date: query.date,
            start: time,
            wasOffered,
            slotTrainerId: trainer.id,
          })
        }
      />
      <DayClasses date={query.date} trainerProfileId={trainer.id} />
      <LessonOptions form={form} state={state} />
    </TabScreen>
  );
}
