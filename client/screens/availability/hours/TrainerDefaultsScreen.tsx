import type { ReactNode } from "react";

import { Text } from "@/components/base/Text";
import { StepperRow } from "@/components/forms/StepperRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { FIELD_LIMITS } from "@/constants/limits.generated";
import { DEFAULT_SLOT_MINUTES } from "@/lib/bookings/forms/lesson";
import { EditorScreen } from "@/screens/availability/editor/EditorScreen";
import { useDrafts } from "@/screens/availability/editor/useDrafts";
import { LessonLengthRow } from "@/screens/availability/hours/LessonLengthRow";
import { OutsideBarnHoursBanner } from "@/screens/availability/hours/OutsideBarnHoursBanner";
import { WeeklyHoursSection } from "@/screens/availability/hours/WeeklyHoursSection";
import type { SaveTrainerDefaultsPayload } from "@/types/api.generated";

export function TrainerDefaultsScreen(): ReactNode {
  const draftState = useDrafts();
  const { barn, trainerDefaults } = draftState.draftRecords;
  const {
    weekly = [],
    slotMinutes = DEFAULT_SLOT_MINUTES,
    horsesPerDay = 0,
  } = trainerDefaults ?? {};

  function changeDefaults(changes: Partial<SaveTrainerDefaultsPayload>): void {
    draftState.stageDraft({
      type: "saveTrainerDefaults",
      payload: { weekly, slotMinutes, horsesPerDay, ...changes },
    });
  }

  return (
    <EditorScreen
      title="Trainer defaults"
      subtitle={barn.name}
      saveLabel="Save defaults"
      draftState={draftState}
    >
      <Text variant="secondary">
        Each trainer you approve starts with these. Your current trainers keep their own.
      </Text>
      <RowGroup>
        <LessonLengthRow
          slotMinutes={slotMinutes}
          onChange={(minutes) => changeDefaults({ slotMinutes: minutes })}
        />
      </RowGroup>
      <RowGroup>
        <StepperRow
          title="Horses a day"
          subtitle="In training"
          value={horsesPerDay}
          limits={FIELD_LIMITS.SaveTrainerDefaultsPayload.horsesPerDay}
          onChange={(horseCount) => changeDefaults({ horsesPerDay: horseCount })}
        />
      </RowGroup>
      <WeeklyHoursSection
        weekly={weekly}
        emptyLabel="Day off"
        onChange={(ranges) => changeDefaults({ weekly: ranges })}
      />
      <OutsideBarnHoursBanner weekly={weekly} />
    </EditorScreen>
  );
}
