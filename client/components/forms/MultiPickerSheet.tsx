import { type ReactNode, useState } from "react";

import { Card } from "@/components/base/Card";
import { Divider } from "@/components/base/Divider";
import { Button } from "@/components/buttons/Button";
import { ChoiceRow } from "@/components/forms/ChoiceRow";
import type { PickerOption } from "@/components/forms/Picker";
import { SearchField } from "@/components/forms/SearchField";
import { ScreenList } from "@/components/layout/ScreenList";
import { Sheet } from "@/components/layout/Sheet";
import { IconNote } from "@/components/messages/IconNote";
import { containsEveryWord, formatCount, joinDetails } from "@/lib/core/text";

interface MultiPickerSheetProps {
  /** What one option is, such as "horse". */
  noun: string;
  options: PickerOption<string>[];
  selectedIds: string[];
  onToggle: (id: string) => void;
  /** Adds a button that selects all or none. */
  onReplaceSelection?: (ids: string[]) => void;
  /** Follows the note that nothing matches `query`. */
  renderNoMatchAction?: (query: string) => ReactNode;
  onClose: () => void;
}

export function MultiPickerSheet({
  noun,
  options,
  selectedIds,
  onToggle,
  onReplaceSelection,
  renderNoMatchAction,
  onClose,
}: MultiPickerSheetProps): ReactNode {
  const allIds = options.map(({ value }) => value);
  const selectedCount = allIds.filter((id) => selectedIds.includes(id)).length;
  const isAllSelected = selectedCount === options.length;
  const footer = (
    <>
      {onReplaceSelection && (
        <Button
          label={isAllSelected ? "Select none" : "Select all"}
          variant="plain"
          onPress={() => onReplaceSelection(isAllSelected ? [] : allIds)}
        />
      )}
      <Button
        label={joinDetails("Done", selectedCount > 0 && formatCount(selectedCount, noun))}
        onPress={onClose}
      />
    </>
  );
  return (
    <Sheet title={`Choose ${noun}s`} hasOwnScrolling footer={footer} onClose={onClose}>
      <SearchableOptions
        noun={noun}
        options={options}
        selectedIds={selectedIds}
        onToggle={onToggle}
        renderNoMatchAction={renderNoMatchAction}
      />
    </Sheet>
  );
}

function SearchableOptions({
  noun,
  options,
  selectedIds,
  onToggle,
  renderNoMatchAction,
}: Omit<MultiPickerSheetProps, "onReplaceSelection" | "onClose">): ReactNode {
  const [query, setQuery] = useState("");
  const matches = options.filter(({ label }) => containsEveryWord(label, query));
  return (
    <>
      <SearchField placeholder="Search by name" query={query} onChangeQuery={setQuery} />
      {matches.length > 0 ? (
        <Card flex={1} padding="none" overflow="hidden">
          <ScreenList
            data={matches}
            keyExtractor={({ value }) => value}
            renderItem={({ item }) => (
              <ChoiceRow
                {...item}
                role="checkbox"
                isSelected={selectedIds.includes(item.value)}
                onPress={() => onToggle(item.value)}
              />
            )}
            ItemSeparatorComponent={Divider}
            contentContainerStyle={{ padding: 0 }}
          />
        </Card>
      ) : (
        <>
          <IconNote icon="search" text={`No ${noun} has that name. Check the spelling.`} />
          {renderNoMatchAction?.(query)}
        </>
      )}
    </>
  );
}
