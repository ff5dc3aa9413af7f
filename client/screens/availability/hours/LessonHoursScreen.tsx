import type { ReactNode } from "react";

import { RowGroup } from "@/components/lists/RowGroup";
import { DEFAULT_SLOT_MINUTES } from "@/lib/bookings/forms/lesson";
import { findByTrainerId } from "@/lib/core/collections";
import {
  TrainerEditorScreen,
  type TrainerFieldsProps,
} from "@/screens/availability/editor/TrainerEditorScreen";
import { HoursExceptionSections } from "@/screens/availability/hours/HoursExceptionSections";
import { LessonLengthRow } from "@/screens/availability/hours/LessonLengthRow";
import { OutsideBarnHoursBanner } from "@/screens/availability/hours/OutsideBarnHoursBanner";
import { WeeklyHoursSection } from "@/screens/availability/hours/WeeklyHoursSection";
import type { SaveTrainerHoursPayload } from "@/types/api.generated";
import type { ScreenProps } from "@/types/routes";

export function LessonHoursScreen({ route }: ScreenProps<"LessonHours">): ReactNode {
  return (
    <TrainerEditorScreen
      title="Lesson hours"
      saveLabel="Save hours"
      initialTrainerId={route.params?.trainerProfileId}
      requiredOffer="offersLessons"
      Fields={LessonHoursFields}
    />
  );
}

function LessonHoursFields({ trainerProfileId, draftState }: TrainerFieldsProps): ReactNode {
  const { weekly = [], slotMinutes = DEFAULT_SLOT_MINUTES } =
    findByTrainerId(draftState.draftRecords.trainerHours, trainerProfileId) ?? {};

  function changeHours(changes: Partial<SaveTrainerHoursPayload>): void {
    draftState.stageDraft({
      type: "saveTrainerHours",
      payload: { trainerProfileId, weekly, slotMinutes, ...changes },
    });
  }

  return (
    <>
      <RowGroup>
        <LessonLengthRow
          slotMinutes={slotMinutes}
          onChange={(minutes) => changeHours({ slotMinutes: minutes })}
        />
      </RowGroup>
      <WeeklyHoursSection
        weekly={weekly}
        emptyLabel="Day off"
        onChange={(ranges) => changeHours({ weekly: ranges })}
      />
      <OutsideBarnHoursBanner weekly={weekly} />
      <HoursExceptionSections trainerProfileId={trainerProfileId} draftState={draftState} />
    </>
  );
}
