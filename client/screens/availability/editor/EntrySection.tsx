import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import type { IconName } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { IconTile } from "@/components/images/IconTile";
import { ListRow, ROW_LAYOUT } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import type { Tone } from "@/constants/theme";

export interface EntrySectionLabels {
  title: string;
  addLabel: string;
  emptyMessage: string;
  icon: IconName;
  tone: Tone;
}

interface EntrySectionProps<Entry> extends EntrySectionLabels {
  entries: Entry[];
  describeEntry: (entry: Entry) => { title: string; subtitle: string };
  onAdd: () => void;
  onEdit: (entry: Entry) => void;
}

/** A list of dated entries, such as days away or blocked periods. */
export function EntrySection<Entry extends { id: string }>({
  title,
  addLabel,
  emptyMessage,
  icon,
  tone,
  entries,
  describeEntry,
  onAdd,
  onEdit,
}: EntrySectionProps<Entry>): ReactNode {
  return (
    <Section title={title} action={{ label: addLabel, onPress: onAdd }}>
      <RowGroup>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            {...describeEntry(entry)}
            leading={<IconTile icon={icon} tone={tone} />}
            onPress={() => onEdit(entry)}
          />
        ))}
        {entries.length === 0 && (
          <Box {...ROW_LAYOUT}>
            <IconTile icon={icon} tone="neutral" />
            <Text variant="secondary" flex={1}>
              {emptyMessage}
            </Text>
          </Box>
        )}
      </RowGroup>
    </Section>
  );
}
