import type { ReactNode } from "react";

import { PickerRow } from "@/components/forms/PickerRow";
import { useRecords } from "@/hooks/useProfileSession";
import { listLevels } from "@/lib/booking-rules/levels";
import { formatMinLevel } from "@/lib/bookings/level-descriptions";

interface MinLevelRowProps {
  minLevelId: string | null;
  onChange: (minLevelId: string | null) => void;
}

export function MinLevelRow({ minLevelId, onChange }: MinLevelRowProps): ReactNode {
  const options = listLevels(useRecords()).map((level) => ({
    value: level.id,
    label: formatMinLevel(level),
  }));
  return (
    <PickerRow<string | null>
      title="Minimum level"
      icon="podium-outline"
      options={[{ value: null, label: "Any rider" }, ...options]}
      value={minLevelId}
      onChange={onChange}
    />
  );
}
