import { type ReactNode, useState } from "react";

import { Button } from "@/components/buttons/Button";
import { Sheet } from "@/components/layout/Sheet";
import type { TimePickerProps } from "@/services/services";

export function BrowserTimePicker({
  title,
  time,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactNode {
  const [value, setValue] = useState(time);
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <Button label="Set time" isDisabled={value === ""} onPress={() => onConfirm(value)} />
      }
    >
      <input
        type="time"
        aria-label="Time picker"
        value={value}
        onChange={({ target }) => setValue(target.value)}
        style={{ fontSize: 24, padding: 12 }}
      />
    </Sheet>
  );
}
