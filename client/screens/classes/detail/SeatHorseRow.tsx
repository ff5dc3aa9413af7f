import type { ReactNode } from "react";

import { HorsePicker } from "@/components/booking/HorsePicker";
import { ListRow } from "@/components/lists/ListRow";
import type { ScheduleEntry } from "@/lib/booking-rules/schedule";

interface SeatHorseRowProps {
  entry: ScheduleEntry;
  onChange: (horseId: string | null) => void;
}

export function SeatHorseRow(props: SeatHorseRowProps): ReactNode {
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
