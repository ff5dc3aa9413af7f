import type { ReactNode } from "react";

import { EditorScreen } from "@/screens/availability/editor/EditorScreen";
import { useDrafts } from "@/screens/availability/editor/useDrafts";
import { HoursExceptionSections } from "@/screens/availability/hours/HoursExceptionSections";
import { WeeklyHoursSection } from "@/screens/availability/hours/WeeklyHoursSection";

export function BarnHoursScreen(): ReactNode {
  const draftState = useDrafts();
  const { barn, barnHours } = draftState.draftRecords;

  return (
    <EditorScreen
      title="Barn hours"
      subtitle={barn.name}
      saveLabel="Save hours"
      draftState={draftState}
    >
      <WeeklyHoursSection
        weekly={barnHours?.weekly ?? []}
        emptyLabel="Closed"
        onChange={(weekly) => draftState.stageDraft({ type: "saveBarnHours", payload: { weekly } })}
      />
      <HoursExceptionSections trainerProfileId={null} draftState={draftState} />
    </EditorScreen>
  );
}
