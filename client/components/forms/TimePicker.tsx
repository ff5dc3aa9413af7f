import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";

import { Box } from "@/components/base/Box";
import { Button } from "@/components/buttons/Button";
import { Sheet } from "@/components/layout/Sheet";
import { USES_24_HOUR_CLOCK } from "@/services/locale";
import type { TimePickerProps } from "@/services/services";

// A date on which no time zone changes its offset, so that every time exists.
const REFERENCE_DATE = "2023-01-04";

function extractTime(value: Date): string {
  return lightFormat(value, "HH:mm");
}

function parseTime(time: string): Date {
  return parseISO(`${REFERENCE_DATE}T${time}`);
}

// The library's component resets an open dialog to `value` whenever a callback's identity changes.
function TimeDialog({ time, onConfirm, onCancel }: TimePickerProps): ReactNode {
  const confirmValue = useEffectEvent((value: Date) => onConfirm(extractTime(value)));
  const cancelDialog = useEffectEvent(() => onCancel());
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: "time",
      value: parseTime(time),
      is24Hour: USES_24_HOUR_CLOCK ?? undefined,
      onValueChange: (_, value) => confirmValue(value),
      onDismiss: () => cancelDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss("time");
  }, [time]);
  return null;
}

function TimeWheel({ title, time, onConfirm, onCancel }: TimePickerProps): ReactNode {
  const [value, setValue] = useState(() => parseTime(time));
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

/** The phone's own time picker: a dialog on Android, and a wheel in a sheet on iOS. */
export function TimePicker(props: TimePickerProps): ReactNode {
  return Platform.OS === "android" ? <TimeDialog {...props} /> : <TimeWheel {...props} />;
}
