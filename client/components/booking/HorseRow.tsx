import type { ReactNode } from "react";

import { HorsePicker } from "@/components/booking/HorsePicker";
import type { HorseChoiceProps } from "@/components/booking/HorsePickerList";
import { ListRow } from "@/components/lists/ListRow";

/** The row of a form that shows and picks a rider's horse. */
export function HorseRow(props: HorseChoiceProps): ReactNode {
  return (
    <HorsePicker
      {...props}
      renderTrigger={(openPicker, option) => (
        <ListRow
          title={option?.label ?? "Pick a horse"}
          subtitle={option?.description}
          leading={option?.leading}
          onPress={openPicker}
        />
      )}
    />
  );
}
