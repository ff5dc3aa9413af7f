import type { ReactNode } from "react";

import { StepperRow } from "@/components/forms/StepperRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { FIELD_LIMITS } from "@/constants/limits.generated";
import { useBarnTime } from "@/hooks/useClock";
import { findByTrainerId, sortByKey } from "@/lib/core/collections";
import { formatCount } from "@/lib/core/text";
import { EntrySection } from "@/screens/availability/editor/EntrySection";
import {
  TrainerEditorScreen,
  type TrainerFieldsProps,
} from "@/screens/availability/editor/TrainerEditorScreen";
import { useEntryEditor } from "@/screens/availability/editor/useEntryEditor";
import { LimitOverrideSheet } from "@/screens/availability/limits/LimitOverrideSheet";
import { TrainingLoadSection } from "@/screens/availability/limits/TrainingLoadSection";
import { generateId } from "@/services/ids";
import { formatDate } from "@/services/locale";
import type { SaveHorseLimitOverridePayload } from "@/types/api.generated";
import type { ScreenProps } from "@/types/routes";

export function HorseLimitsScreen({ route }: ScreenProps<"HorseLimits">): ReactNode {
  return (
    <TrainerEditorScreen
      title="Horse limits"
      saveLabel="Save limits"
      initialTrainerId={route.params?.trainerProfileId}
      requiredOffer="offersTraining"
      Fields={HorseLimitFields}
    />
  );
}

function HorseLimitFields({
  trainerProfileId,
  draftState: { draftRecords, stageDraft },
}: TrainerFieldsProps): ReactNode {
  const today = useBarnTime().date;
  const perDay = findByTrainerId(draftRecords.horseLimits, trainerProfileId)?.perDay ?? 0;
  const overrides = sortByKey(draftRecords.horseLimitOverrides, ({ date }) => date).filter(
    (override) => override.trainerProfileId === trainerProfileId && override.date >= today,
  );
  const { addEntry, editEntry, sheetProps } = useEntryEditor<
    Required<SaveHorseLimitOverridePayload>
  >({
    onApply: ({ id, date, limit }, initialEntry) =>
      stageDraft(
        {
          type: "saveHorseLimitOverride",
          payload: { id, trainerProfileId, date, limit },
        },
        initialEntry,
      ),
    onRemove: ({ id }) =>
      stageDraft({ type: "deleteHorseLimitOverride", payload: { horseLimitOverrideId: id } }),
  });
  return (
    <>
      <RowGroup>
        <StepperRow
          title="Horses a day"
          subtitle="In training"
          value={perDay}
          limits={FIELD_LIMITS.SaveHorseLimitPayload.perDay}
          onChange={(horseCount) =>
            stageDraft({
              type: "saveHorseLimit",
              payload: { trainerProfileId, perDay: horseCount },
            })
          }
        />
      </RowGroup>
      <TrainingLoadSection records={draftRecords} trainerProfileId={trainerProfileId} />
      <EntrySection
        title="Different limits"
        addLabel="Add a date"
        emptyMessage="None planned. Take more horses, fewer or none on a date."
        icon="calendar-outline"
        tone="training"
        entries={overrides}
        describeEntry={({ date, limit }) => ({
          title: formatDate(date, "short"),
          subtitle: limit === 0 ? "No training" : `Up to ${formatCount(limit, "horse")}`,
        })}
        onAdd={() => addEntry({ id: generateId(), trainerProfileId, date: today, limit: perDay })}
        onEdit={editEntry}
      />
      {sheetProps && <LimitOverrideSheet {...sheetProps} overrides={overrides} />}
    </>
  );
}
