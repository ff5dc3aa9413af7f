import type { ReactNode } from "react";

import { SegmentedControl } from "@/components/buttons/SegmentedControl";
import { PickerRow } from "@/components/forms/PickerRow";
import { Avatar } from "@/components/images/Avatar";
import { IconTile } from "@/components/images/IconTile";
import { RowGroup } from "@/components/lists/RowGroup";
import type { DayChange, DayChangeChoices } from "@/screens/change-day/form";
import type { DayAction } from "@/types/routes";

const ACTION_LABELS: Record<DayAction, string> = {
  move: "Move venue",
  substitute: "Substitute",
  cancel: "Cancel",
};

interface ActionFieldsProps {
  change: DayChange;
  onChange: (choices: Pick<DayChangeChoices, "action" | "targetId">) => void;
}

export function ActionFields({ change, onChange }: ActionFieldsProps): ReactNode {
  const { actions, action, targets, target, rows } = change;
  const isMove = action === "move";
  const targetOptions = targets.map(({ targetId, name, fitCount }) => ({
    value: targetId,
    label: name,
    description: `${fitCount} of ${rows.length} fit`,
    leading: isMove ? <IconTile icon="location-outline" /> : <Avatar name={name} size={38} />,
  }));
  return (
    <>
      {actions.length > 1 && (
        <SegmentedControl
          options={actions.map((value) => ({ value, label: ACTION_LABELS[value] }))}
          value={action}
          onChange={(value) => onChange({ action: value })}
        />
      )}
      {action !== "cancel" && rows.length > 0 && (
        <RowGroup>
          <PickerRow
            title={isMove ? "New venue" : "Who takes over"}
            icon={isMove ? "location-outline" : "person-outline"}
            options={targetOptions}
            value={target?.targetId}
            onChange={(targetId) => onChange({ action, targetId })}
          />
        </RowGroup>
      )}
    </>
  );
}
