import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { Button } from "@/components/buttons/Button";
import { PickerRow } from "@/components/forms/PickerRow";
import { Screen } from "@/components/layout/Screen";
import { ScreenList } from "@/components/layout/ScreenList";
import { CardCell } from "@/components/lists/CardCell";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import {
  findDefaultTrainerId,
  NO_TRAINER_OPTION,
  useClientTrainerOptions,
} from "@/components/membership/useTrainerOptions";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { findById } from "@/lib/core/collections";
import { formatCount } from "@/lib/core/text";
import { ColumnSection } from "@/screens/network/import/ColumnSection";
import { ImportedRiderRow } from "@/screens/network/import/ImportedRiderRow";
import { type Column, hasNameColumn } from "@/screens/network/import/model/columns";
import { type ImportedRider, listImportedRiders } from "@/screens/network/import/model/riders";
import type { Roster } from "@/screens/network/import/model/roster";
import { addRiders } from "@/services/api/members";

interface ImportPreviewProps {
  roster: Roster;
  getRiderId: (key: string) => string;
  onChangeColumns: (columns: Column[]) => void;
  onEditText: () => void;
  onAdded: (riderCount: number) => void;
}

function hasValidName({ exclusion }: ImportedRider): boolean {
  return exclusion !== "missingName" && exclusion !== "nameTooLong";
}

function findMissingStep(columns: Column[], selectedCount: number): string | undefined {
  if (columns.some(({ isAmbiguous }) => isAmbiguous)) return "Answer the question first";
  if (!hasNameColumn(columns)) return "Choose the name column";
  return selectedCount === 0 ? "Tick a rider to add" : undefined;
}

export function ImportPreview({
  roster,
  getRiderId,
  onChangeColumns,
  onEditText,
  onAdded,
}: ImportPreviewProps): ReactNode {
  const session = useProfileSession();
  const records = useRecords();
  const trainerOptions = useClientTrainerOptions(null);
  const [defaultTrainerId, setDefaultTrainerId] = useState(findDefaultTrainerId(trainerOptions));
  const [selectionsByKey, setSelectionsByKey] = useState<Record<string, boolean>>({});
  const listedRiders = listImportedRiders(roster, records);
  const defaultTrainer = findById(records.profiles, defaultTrainerId);
  const isTrainerCellEmpty = (rider: ImportedRider): boolean =>
    !rider.trainer && !rider.unknownTrainer;
  const riders = listedRiders.map((rider) =>
    isTrainerCellEmpty(rider) ? { ...rider, trainer: defaultTrainer } : rider,
  );
  const isSelected = (rider: ImportedRider): boolean =>
    hasValidName(rider) && (selectionsByKey[rider.key] ?? !rider.exclusion);
  const selectedRiders = riders.filter(isSelected);
  const missingStep = findMissingStep(roster.columns, selectedRiders.length);

  const submission = useAction(async () => {
    await addRiders(
      session.api,
      selectedRiders.map(({ key, displayName, phone, trainer, level }) => ({
        id: getRiderId(key),
        displayName,
        phone,
        trainerProfileId: trainer?.id ?? null,
        levelId: level?.id ?? null,
      })),
    );
    onAdded(selectedRiders.length);
    await session.requestSync();
  });

  const header = (
    <Box gap="s">
      <ColumnSection columns={roster.columns} onChange={onChangeColumns} onEditText={onEditText} />
      {trainerOptions.length > 0 && listedRiders.filter(isSelected).some(isTrainerCellEmpty) && (
        <RowGroup>
          <PickerRow
            icon="person-outline"
            title="Trainer, where none is listed"
            options={[...trainerOptions, NO_TRAINER_OPTION]}
            value={defaultTrainerId}
            onChange={setDefaultTrainerId}
          />
        </RowGroup>
      )}
      <Section title={`Riders · ${selectedRiders.length} of ${riders.length}`} />
    </Box>
  );
  const footer = (
    <>
      <ErrorBanner message={submission.errorMessage} />
      <Button
        label={missingStep ?? `Add ${formatCount(selectedRiders.length, "rider")}`}
        isDisabled={missingStep !== undefined}
        isPending={submission.isPending}
        onPress={submission.run}
      />
    </>
  );
  return (
    <Screen title="Check the list" subtitle={records.barn.name} footer={footer} hasOwnScrolling>
      <ScreenList
        data={riders}
        keyExtractor={({ key }) => key}
        ListHeaderComponent={header}
        ItemSeparatorComponent={null}
        renderItem={({ item, index }) => (
          <CardCell index={index} rowCount={riders.length}>
            <ImportedRiderRow
              rider={item}
              isSelected={isSelected(item)}
              isDisabled={!hasValidName(item)}
              onPress={() =>
                setSelectionsByKey({ ...selectionsByKey, [item.key]: !isSelected(item) })
              }
            />
          </CardCell>
        )}
      />
    </Screen>
  );
}
