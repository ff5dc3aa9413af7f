import { type ReactNode, useState } from "react";

import type { IconName } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { Tile, TileGrid } from "@/components/forms/TileGrid";
import { ValueRow } from "@/components/forms/ValueRow";
import { Sheet } from "@/components/layout/Sheet";

interface DurationRowProps {
  icon: IconName;
  title: string;
  description: string;
  presets: number[];
  value: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

/** A length of time that is picked from a sheet of presets. */
export function DurationRow({
  icon,
  title,
  description,
  presets,
  value,
  formatValue,
  onChange,
}: DurationRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const options = [...new Set([...presets, value])].sort((first, second) => first - second);

  function selectOption(option: number): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <ValueRow
        icon={icon}
        title={title}
        value={formatValue(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Text color="secondaryText">{description}</Text>
          <TileGrid role="radiogroup" label={title} columnCount={3}>
            {options.map((option) => (
              <Tile
                key={option}
                role="radio"

                label={formatValue(option)}
                isSelected={option === value}
                onPress={() => selectOption(option)}
              />
            ))}
          </TileGrid>
        </Sheet>
      )}
    </>
  );
}
