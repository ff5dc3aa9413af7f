import DateTimePicker from "@react-native-community/datetimepicker";
import { lightFormat, parseISO } from "date-fns";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";

import { Box } from "@/components/Box";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { USES_24_HOUR_CLOCK } from "@/constants/locale";
import type { TimePickerProps } from "@/services/services";

// A date on which no time zone changes its offset, so that every time exists.
const REFERENCE_DATE = "2023-01-04";

function extractTime(value: Date): string {
  return lightFormat(value, "HH:mm");
}

/** The phone's own time picker: a dialog on Android, and a wheel in a sheet on iOS. */
export function TimePicker({ title, time, onConfirm, onCancel }: TimePickerProps): ReactNode {
  const [value, setValue] = useState(() => parseISO(`${REFERENCE_DATE}T${time}`));
  if (Platform.OS === "android") {
    return (
      <DateTimePicker
        mode="time"
        value={value}
        is24Hour={USES_24_HOUR_CLOCK ?? undefined}
        onValueChange={(_, pickedValue) => onConfirm(extractTime(pickedValue))}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(extractTime(value))} />}
    >
      <Box alignItems="center">
        <DateTimePicker
          mode="time"
          display="spinner"
          minuteInterval={5}
          value={value}
          onValueChange={(_, pickedValue) => setValue(pickedValue)}
        />
      </Box>
    </Sheet>
  );
}
