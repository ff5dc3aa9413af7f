import type { ComponentProps, ReactNode } from "react";

import { PlainTouchable } from "@/components/base/PlainTouchable";
import { HorsePicker } from "@/components/booking/HorsePicker";
import { StatusChip } from "@/components/messages/StatusChip";
import { SIZES } from "@/constants/theme";
import type { StatusLabel } from "@/lib/core/labels";

interface HorseChipProps extends Omit<ComponentProps<typeof HorsePicker>, "renderTrigger"> {
  riderName: string;
  chip: StatusLabel;
}

/** A rider's horse at the end of their row. It opens the horse picker. */
export function HorseChip({ riderName, chip, ...pickerProps }: HorseChipProps): ReactNode {
  return (
    <HorsePicker
      {...pickerProps}
      renderTrigger={(openPicker) => (
        <PlainTouchable
          aria-label={`Horse for ${riderName}: ${chip.label}`}
          onPress={openPicker}
          minHeight={SIZES.touchTarget}
          minWidth={SIZES.touchTarget}
          alignItems="flex-end"
          justifyContent="center"
        >
          <StatusChip {...chip} />
        </PlainTouchable>
      )}
    />
  );
}
