import { type ReactNode, useState } from "react";

import { Box } from "@/components/Box";
import { Chip } from "@/components/Chip";
import { ValueRow } from "@/components/forms/ValueRow";
import type { IconName } from "@/components/Icon";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";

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
          <Box
            role="radiogroup"
            aria-label={title}
            flexDirection="row"
            flexWrap="wrap"
            columnGap="s"
          >
            {options.map((option) => (
              <Chip
                key={option}
                role="radio"
                tone="primary"
                label={formatValue(option)}
                isSelected={option === value}
                onPress={() => selectOption(option)}
              />
            ))}
          </Box>
        </Sheet>
      )}
    </>
  );
}
