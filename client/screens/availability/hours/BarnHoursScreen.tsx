import type { ReactNode } from "react";

import { RowGroup } from "@/components/lists/RowGroup";
import { formatCount } from "@/lib/core/text";
import { DurationRow } from "@/screens/availability/editor/DurationRow";
import { EditorScreen } from "@/screens/availability/editor/EditorScreen";
import { useDrafts } from "@/screens/availability/editor/useDrafts";
import { HoursExceptionSections } from "@/screens/availability/hours/HoursExceptionSections";
import { WeeklyHoursSection } from "@/screens/availability/hours/WeeklyHoursSection";
import type { SaveBarnHoursPayload } from "@/types/api.generated";

const NOTICE_PRESET_HOURS = [0, 2, 4, 6, 12, 24, 36, 48, 72];

export function BarnHoursScreen(): ReactNode {
  const draftState = useDrafts();
  const { barn, barnHours } = draftState.draftRecords;
  const { weekly = [], cancellationNoticeHours = 0 } = barnHours ?? {};

  function changeHours(changes: Partial<SaveBarnHoursPayload>): void {
    draftState.stageDraft({
      type: "saveBarnHours",
      payload: { weekly, cancellationNoticeHours, ...changes },
    });
  }

  return (
    <EditorScreen
      title="Barn hours"
      subtitle={barn.name}
      saveLabel="Save hours"
      draftState={draftState}
    >
      <RowGroup>
        <DurationRow
          icon="hourglass-outline"
          title="Cancellation notice"
          description="A client can still cancel with less notice than this, but History marks it as late."
          presets={NOTICE_PRESET_HOURS}
          value={cancellationNoticeHours}
          formatValue={(hours) => (hours === 0 ? "None" : formatCount(hours, "hour"))}
          onChange={(hours) => changeHours({ cancellationNoticeHours: hours })}
        />
      </RowGroup>
      <WeeklyHoursSection
        weekly={weekly}
        emptyLabel="Closed"
        onChange={(ranges) => changeHours({ weekly: ranges })}
      />
      <HoursExceptionSections trainerProfileId={null} draftState={draftState} />
    </EditorScreen>
  );
}
