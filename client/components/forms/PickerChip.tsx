import type { ReactNode } from "react";

import { Chip } from "@/components/buttons/Chip";
import { Picker, type PickerProps } from "@/components/forms/Picker";
import type { Tone } from "@/constants/theme";

interface PickerChipProps<Value> extends PickerProps<Value> {
  tone?: Tone;
}

export function PickerChip<Value>({ tone, ...pickerProps }: PickerChipProps<Value>): ReactNode {
  const { title } = pickerProps;
  return (
    <Picker
      {...pickerProps}
      renderTrigger={(openPicker, selectedOption) => (
        <Chip
          role="button"
          label={selectedOption?.label ?? title}
          accessibilityLabel={selectedOption ? `${title}: ${selectedOption.label}` : title}
          tone={tone}
          onPress={openPicker}
        />
      )}
    />
  );
}
