import { type ReactNode, useState } from "react";

import { PickerRow } from "@/components/forms/PickerRow";
import { useRecords } from "@/hooks/useProfileSession";
import { findLevelReplacements, listLevels } from "@/lib/booking-rules/levels";
import { formatMinLevel } from "@/lib/bookings/level-descriptions";
import { findById } from "@/lib/core/collections";

interface MinLevelRowProps {
  minLevelId: string | null;
  onChange: (minLevelId: string | null) => void;
}

export function MinLevelRow({ minLevelId, onChange }: MinLevelRowProps): ReactNode {
  const records = useRecords();
  const [initialLevels] = useState(records.levels);
  // The server replaces a level that was deleted while the form was open.
  const deletedLevel = !findById(records.levels, minLevelId) && findById(initialLevels, minLevelId);
  const value = deletedLevel
    ? (findLevelReplacements(records, deletedLevel).minLevel?.id ?? null)
    : minLevelId;
  const options = listLevels(records).map((level) => ({
    value: level.id,
    label: formatMinLevel(level),
  }));
  return (
    <PickerRow<string | null>
      title="Minimum level"
      icon="podium-outline"
      options={[{ value: null, label: "Any rider" }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}
