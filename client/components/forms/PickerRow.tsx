import type { ReactNode } from "react";

import type { IconName } from "@/components/base/Icon";
import { Picker, type PickerProps } from "@/components/forms/Picker";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";

interface PickerRowProps<Value> extends PickerProps<Value> {
  /** Shown unless the selected option has its own `leading`. */
  icon: IconName;
}

export function PickerRow<Value>({ icon, ...pickerProps }: PickerRowProps<Value>): ReactNode {
  return (
    <Picker
      {...pickerProps}
      renderTrigger={(openPicker, selectedOption) => (
        <ListRow
          title={selectedOption?.label ?? pickerProps.title}
          subtitle={selectedOption ? pickerProps.title : "Tap to choose"}
          leading={selectedOption?.leading ?? <IconTile icon={icon} tone="neutral" />}
          onPress={openPicker}
        />
      )}
    />
  );
}
