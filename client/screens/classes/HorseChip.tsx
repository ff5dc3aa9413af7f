import type { ReactNode } from "react";

import { HorsePicker } from "@/components/booking/HorsePicker";
import { StatusChip } from "@/components/StatusChip";
import { Touchable } from "@/components/Touchable";
import { SIZES } from "@/constants/theme";
import type { ScheduleEntry } from "@/lib/booking-rules/schedule";
import type { StatusLabel } from "@/lib/format/labels";

interface HorseChipProps {
  entry: ScheduleEntry;
  riderName: string;
  chip: StatusLabel;
  onChange: (horseId: string | null) => void;
}

/** A rider's horse at the end of their row. It opens the horse picker. */
export function HorseChip({ entry, riderName, chip, onChange }: HorseChipProps): ReactNode {
  return (
    <HorsePicker
      entry={entry}
      onChange={onChange}
      renderTrigger={(openPicker) => (
        <Touchable
          aria-label={`Horse for ${riderName}: ${chip.label}`}
          onPress={openPicker}
          minHeight={SIZES.touchTarget}
          minWidth={SIZES.touchTarget}
          alignItems="flex-end"
          justifyContent="center"
        >
          <StatusChip {...chip} />
        </Touchable>
      )}
    />
  );
}
