import type { ReactNode } from "react";

import { PlainTouchable } from "@/components/base/PlainTouchable";
import { HorsePicker } from "@/components/booking/HorsePicker";
import type { HorseChoiceProps } from "@/components/booking/HorsePickerList";
import { StatusChip } from "@/components/messages/StatusChip";
import { SIZES } from "@/constants/theme";
import type { StatusLabel } from "@/lib/core/labels";

interface ChipProps {
  riderName: string;
  chip: StatusLabel;
}

/** A rider's horse at the end of their row. It opens the horse picker. */
export function HorseChip({
  riderName,
  chip,
  ...pickerProps
}: ChipProps & HorseChoiceProps): ReactNode {
  return (
    <HorsePicker
      {...pickerProps}
      renderTrigger={(openPicker) => (
        <HorseChipButton riderName={riderName} chip={chip} onPress={openPicker} />
      )}
    />
  );
}

/** A `HorseChip` for a list whose rows share one picker. */
export function HorseChipButton({
  riderName,
  chip,
  onPress,
}: ChipProps & { onPress: () => void }): ReactNode {
  return (
    <PlainTouchable
      aria-label={`Horse for ${riderName}: ${chip.label}`}
      onPress={onPress}
      minHeight={SIZES.touchTarget}
      minWidth={SIZES.touchTarget}
      alignItems="flex-end"
      justifyContent="center"
    >
      <StatusChip {...chip} />
    </PlainTouchable>
  );
}
