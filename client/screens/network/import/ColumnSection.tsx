import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import { Chip } from "@/components/buttons/Chip";
import { Picker, type PickerOption } from "@/components/forms/Picker";
import { Section } from "@/components/lists/Section";
import { useRecords } from "@/hooks/useProfileSession";
import { isUsingLevels } from "@/lib/booking-rules/levels";
import type { ColumnType } from "@/screens/network/import/model/cells";
import { assignColumnType, type Column } from "@/screens/network/import/model/columns";

const VISIBLE_SAMPLE_COUNT = 3;
const TYPE_OPTIONS: PickerOption<ColumnType>[] = [
  { value: "name", label: "Rider’s name" },
  { value: "firstName", label: "First name" },
  { value: "lastName", label: "Last name" },
  { value: "phone", label: "Phone" },
  { value: "trainer", label: "Trainer" },
  { value: "level", label: "Level" },
  { value: "ignored", label: "Leave out" },
];

interface ColumnSectionProps {
  columns: Column[];
  onChange: (columns: Column[]) => void;
  onEditText: () => void;
}

function formatSamples({ samples }: Column): string {
  return samples.slice(0, VISIBLE_SAMPLE_COUNT).join(" · ");
}

/** Asks about one ambiguous column at a time, and then shows what each column is read as. */
export function ColumnSection({ columns, onChange, onEditText }: ColumnSectionProps): ReactNode {
  const hasLevels = isUsingLevels(useRecords());
  const typeOptions = TYPE_OPTIONS.filter(({ value }) => value !== "level" || hasLevels);
  const ambiguousColumn = columns.find(({ isAmbiguous }) => isAmbiguous);
  const assignType = ({ index }: Column, type: ColumnType): void =>
    onChange(assignColumnType(columns, index, type));

  function renderQuestion(column: Column): ReactNode {
    const columnName = column.heading ? `“${column.heading}”` : `column ${column.index + 1}`;
    return (
      <Card accent="warning" gap="xs">
        <Text variant="strong">What is in {columnName}?</Text>
        <Text variant="secondary" numberOfLines={2}>
          {formatSamples(column)}
        </Text>
        <Box role="radiogroup" flexDirection="row" flexWrap="wrap" columnGap="s">
          {typeOptions.map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              tone={value === column.type ? "primary" : "neutral"}
              onPress={() => assignType(column, value)}
            />
          ))}
        </Box>
      </Card>
    );
  }

  function renderChip(column: Column): ReactNode {
    const isIgnored = column.type === "ignored";
    const columnName = column.heading || (column.samples[0] ?? "");
    return (
      <Picker
        key={column.index}
        title={columnName}
        options={typeOptions}
        value={column.type}
        onChange={(type) => assignType(column, type)}
        renderTrigger={(openPicker, option) => (
          <Chip
            role="button"
            label={option && !isIgnored ? option.label : `Left out: ${columnName}`}
            tone={isIgnored ? "neutral" : "primary"}
            onPress={openPicker}
          />
        )}
      />
    );
  }

  return (
    <Section title="Columns" action={{ label: "Edit the list", onPress: onEditText }}>
      {ambiguousColumn ? (
        renderQuestion(ambiguousColumn)
      ) : (
        <Box flexDirection="row" flexWrap="wrap" columnGap="s">
          {columns.map(renderChip)}
        </Box>
      )}
    </Section>
  );
}
