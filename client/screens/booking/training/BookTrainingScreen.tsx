import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";

import { Text } from "@/components/base/Text";
import { BlockerNotice } from "@/components/booking/BlockerNotice";
import { LocationRows } from "@/components/booking/LocationRows";
import { RepeatRows } from "@/components/booking/RepeatRows";
import { TabScreen } from "@/components/layout/TabScreen";
import { RowGroup } from "@/components/lists/RowGroup";
import { useAccessBlocker, useBookingContext } from "@/hooks/bookings/useBookingContext";
import { useBookingForm } from "@/hooks/bookings/useBookingForm";
import { useIsWindowTall } from "@/hooks/layout/useWindowSize";
import { getTrainerBlocker } from "@/lib/bookings/forms/form";
import {
  findTrainingHorse,
  findTrainingTrainer,
  hasHorseLimit,
  resolveTrainingForm,
} from "@/lib/bookings/forms/training";
import { toggleItem } from "@/lib/core/collections";
import { isTrainer } from "@/lib/permissions";
import { NoteField } from "@/screens/booking/NoteField";
import { TrainingCalendar } from "@/screens/booking/training/TrainingCalendar";
import { TrainingFooter } from "@/screens/booking/training/TrainingFooter";
import { TrainingParticipants } from "@/screens/booking/training/TrainingParticipants";
import { formatDateList } from "@/services/locale";
import type { TabRoutes } from "@/types/routes";

const TITLE = "Book training";

export function BookTrainingScreen({
  route,
}: BottomTabScreenProps<TabRoutes, "Training">): ReactNode {
  const context = useBookingContext();
  const accessBlocker = useAccessBlocker();
  const isWindowTall = useIsWindowTall();
  const state = useBookingForm(route.params);
  const { edits, updateEdits } = state;
  const horse = findTrainingHorse(context, edits);

  if (accessBlocker || !horse) {
    return (
      <TabScreen title={TITLE}>
        <BlockerNotice kind="training" blocker={accessBlocker ?? "noHorses"} />
      </TabScreen>
    );
  }

  const trainer = findTrainingTrainer(context, horse, edits);
  if (!trainer || !hasHorseLimit(context, trainer.id)) {
    const blocker = trainer
      ? "noHorseLimit"
      : getTrainerBlocker(context, { kind: "training", horseId: horse.id });
    return (
      <TabScreen title={TITLE}>
        {!isTrainer(context.viewer) && (
          <TrainingParticipants horse={horse} trainer={trainer} onChange={updateEdits} />
        )}
        <BlockerNotice kind="training" blocker={blocker} trainer={trainer} />
      </TabScreen>
    );
  }

  const form = resolveTrainingForm(context, horse, trainer.id, edits);
  const { dates } = form;
  const firstDate = dates[0] ?? context.now.date;
  const toggleDate = (date: string): void =>
    // Stores the preselected horse, which a sync could otherwise replace under the selected dates.
    updateEdits({ horseId: horse.id, dates: toggleItem(dates, date).sort() });

  return (
    <TabScreen
      title={TITLE}
      footer={(isWindowTall || dates.length > 0) && <TrainingFooter form={form} state={state} />}
    >
      <TrainingParticipants horse={horse} trainer={trainer} onChange={updateEdits}>
        <LocationRows location={form.location} onChange={updateEdits} />
      </TrainingParticipants>
      <TrainingCalendar
        // A prefilled date opens its own month.
        key={edits.date}
        entry={form.entry}
        context={context}
        initialDate={firstDate}
        dayRole="checkbox"
        selectedDates={dates}
        onPressDate={toggleDate}
      />
      <Text variant="secondary" textAlign="center">
        {dates.length > 0 ? formatDateList(dates) : "Tap as many days as you like."}
      </Text>
      <RowGroup>
        <RepeatRows
          firstDates={dates}
          repeat={edits.repeat ?? null}
          skipped={form.plan.skipped}
          onChange={(repeat) => updateEdits({ repeat })}
        />
      </RowGroup>
      <NoteField note={edits.note} onChange={(note) => updateEdits({ note })} />
    </TabScreen>
  );
}
