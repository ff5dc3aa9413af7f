import { type ReactNode, useState } from "react";

import { Button } from "@/components/buttons/Button";
import type { PickerOption } from "@/components/forms/Picker";
import { PickerRow } from "@/components/forms/PickerRow";
import { MinLevelRow } from "@/components/levels/MinLevelRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { useRecords } from "@/hooks/useProfileSession";
import { isUsingLevels } from "@/lib/booking-rules/levels";
import { AUDIENCE_LABELS } from "@/lib/bookings/level-descriptions";
import type { ClassForm } from "@/screens/classes/form/useClassForm";
import type { GroupClassRecord } from "@/types/api.generated";

const AUDIENCE_OPTIONS: PickerOption<GroupClassRecord["audience"]>[] = [
  {
    value: "trainerClients",
    label: AUDIENCE_LABELS.trainerClients,
    description: "They take a spot themselves",
  },
  {
    value: "allClients",
    label: AUDIENCE_LABELS.allClients,
    description: "Whoever their trainer is",
  },
  {
    value: "staffOnly",
    label: AUDIENCE_LABELS.staffOnly,
    description: "Clients can’t take a spot or join the waitlist",
  },
];

/** Collapsed in a barn that has no levels and has never chosen an audience. */
export function AdmissionRows({
  details,
  updateEdits,
}: Pick<ClassForm, "details" | "updateEdits">): ReactNode {
  const records = useRecords();
  const [isExpanded, setIsExpanded] = useState(
    () =>
      isUsingLevels(records) ||
      records.groupClasses.some(({ audience }) => audience !== "trainerClients"),
  );
  if (!isExpanded) {
    return <Button variant="plain" label="More options" onPress={() => setIsExpanded(true)} />;
  }
  return (
    <RowGroup>
      <PickerRow
        title="Who can sign up"
        icon="people-outline"
        options={AUDIENCE_OPTIONS}
        value={details.audience}
        onChange={(audience) => updateEdits({ audience })}
      />
      {isUsingLevels(records) && (
        <MinLevelRow
          minLevelId={details.minLevelId}
          onChange={(minLevelId) => updateEdits({ minLevelId })}
        />
      )}
    </RowGroup>
  );
}
