import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { HorsePicker } from "@/components/booking/HorsePicker";
import type { HorseChoiceProps } from "@/components/booking/HorsePickerList";
import { Chip } from "@/components/buttons/Chip";
import { ListRow } from "@/components/lists/ListRow";
import { useRecords } from "@/hooks/useProfileSession";
import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import { findById } from "@/lib/core/collections";
import { getProfileName } from "@/lib/core/selectors";
import type { BookingRecord } from "@/types/api.generated";

interface RiderHorseRowProps extends Omit<HorseChoiceProps, "entry"> {
  lesson: BookingRecord;
  horseId: string | null;
  subtitle: string;
}

/** A rider, with a chip that opens the horse picker. */
export function RiderHorseRow({
  lesson,
  horseId,
  subtitle,
  ...pickerProps
}: RiderHorseRowProps): ReactNode {
  const records = useRecords();
  const riderName = getProfileName(records, lesson.clientProfileId);
  const horse = findById(records.horses, horseId);
  const picker = (
    <Box maxWidth="45%">
      <HorsePicker
        {...pickerProps}
        entry={{ ...buildBookingEntry(lesson), horseId }}
        renderTrigger={(openPicker) => (
          <Chip
            role="button"
            label={horse?.name ?? "Pick"}
            accessibilityLabel={
              horse ? `Horse for ${riderName}: ${horse.name}` : `Pick a horse for ${riderName}`
            }
            tone={horse ? "primary" : "warning"}
            onPress={openPicker}
          />
        )}
      />
    </Box>
  );
  return <ListRow title={riderName} subtitle={subtitle} trailing={picker} />;
}
