import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { Button } from "@/components/buttons/Button";
import { ChoiceRow } from "@/components/forms/ChoiceRow";
import type { PickerOption } from "@/components/forms/Picker";
import { SearchField } from "@/components/forms/SearchField";
import { ScreenList } from "@/components/layout/ScreenList";
import { Sheet } from "@/components/layout/Sheet";
import { CardCell } from "@/components/lists/CardCell";
import { IconNote } from "@/components/messages/IconNote";
import { LIGHT_THEME } from "@/constants/theme";
import { containsEveryWord, formatCount, joinDetails } from "@/lib/core/text";

const GUTTER = LIGHT_THEME.spacing.l;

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
        <Box flex={1} style={{ marginHorizontal: -GUTTER }}>
          <ScreenList
            data={matches}
            keyExtractor={({ value }) => value}
            renderItem={({ item, index }) => (
              <CardCell index={index} rowCount={matches.length}>
                <ChoiceRow
                  {...item}
                  role="checkbox"
                  isSelected={selectedIds.includes(item.value)}
                  onPress={() => onToggle(item.value)}
                />
              </CardCell>
            )}
            ItemSeparatorComponent={null}
            contentContainerStyle={{ paddingHorizontal: GUTTER }}
          />
        </Box>
      ) : (
        <>
          <IconNote icon="search" text={`No ${noun} has that name. Check the spelling.`} />
          {renderNoMatchAction?.(query)}
        </>
      )}
    </>
  );
}
