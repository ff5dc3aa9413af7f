import { isEqual } from "es-toolkit/predicate/isEqual";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/buttons/Button";
import { ChoiceRow } from "@/components/forms/ChoiceRow";
import { FieldError } from "@/components/forms/FieldError";
import type { PickerOption } from "@/components/forms/Picker";
import { Sheet } from "@/components/layout/Sheet";
import { RowGroup } from "@/components/lists/RowGroup";

interface RangeSheetProps<Range> {
  title: string;
  initialRange: Range;
  presets: PickerOption<Range>[];
  renderFields: (range: Range, onChange: (range: Range) => void) => ReactNode;
  findError?: (range: Range) => string | undefined;
  onChange: (range: Range) => void;
  onClose: () => void;
}

/** Picks a common range of dates or times in one tap, or any other with its fields. */
export function RangeSheet<Range>({
  title,
  initialRange,
  presets,
  renderFields,
  findError,
  onChange,
  onClose,
}: RangeSheetProps<Range>): ReactNode {
  const [range, setRange] = useState(initialRange);
  const errorMessage = findError?.(range);

  function applyRange(value: Range): void {
    onChange(value);
    onClose();
  }

  const footer = (
    <>
      <FieldError message={errorMessage} />
      <Button label="Done" isDisabled={Boolean(errorMessage)} onPress={() => applyRange(range)} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <RowGroup>
        {presets.map(({ value, ...choice }) => (
          <ChoiceRow
            {...choice}
            key={choice.label}
            role="radio"
            isSelected={isEqual(value, range)}
            onPress={() => applyRange(value)}
          />
        ))}
      </RowGroup>
      {renderFields(range, setRange)}
    </Sheet>
  );
}
