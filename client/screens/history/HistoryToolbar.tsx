import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { Avatar } from "@/components/Avatar";
import { Box } from "@/components/Box";
import { ErrorBanner } from "@/components/ErrorBanner";
import type { PickerOption } from "@/components/forms/Picker";
import { PickerChip } from "@/components/forms/PickerChip";
import { IconButton } from "@/components/IconButton";
import { IconTile } from "@/components/IconTile";
import { useAction } from "@/hooks/useAction";
import { useBarnTime } from "@/hooks/useClock";
import { useProfile, useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { useRuntime } from "@/hooks/useRuntime";
import { ROLE_NAMES } from "@/lib/format/labels";
import { buildHistoryCsv } from "@/lib/history/csv";
import { type HistoryFilter, listFilterMembers } from "@/lib/history/filter";
import { PeriodChip } from "@/screens/history/PeriodChip";
import { useFilterHorses } from "@/screens/history/useFilterHorses";
import { loadHistory, prepareHistoryQuery } from "@/services/database/history";

interface HistoryToolbarProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
  canExport: boolean;
}

export function HistoryToolbar({ filter, onChange, canExport }: HistoryToolbarProps): ReactNode {
  const { database, services } = useRuntime();
  const { store } = useProfileSession();
  const records = useRecords();
  const { role } = useProfile();
  const now = useBarnTime();
  const horseOptions = useFilterHorses().map(({ id, name }) => ({ value: id, label: name }));
  const memberOptions = listFilterMembers(records, role).map((member) => ({
    value: member.id,
    label: member.displayName,
    description: member.state === "removed" ? "Former member" : ROLE_NAMES[member.role],
  }));

  const csvExport = useAction(async () => {
    const query = await prepareHistoryQuery(database, store.getState(), filter, now);
    const { fileName, content } = buildHistoryCsv(records, await loadHistory(database, query));
    await services.sharing.shareCsv(fileName, content);
  });

  return (
    <>
      <Box flexDirection="row" alignItems="center">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          <Box flexDirection="row" gap="xs">
            <PeriodChip
              period={filter.period}
              onChange={(period) => onChange({ ...filter, period })}
            />
            <FilterChip
              title="Horse"
              emptyLabel="All horses"
              options={horseOptions}
              value={filter.horseId}
              onChange={(horseId) => onChange({ ...filter, horseId })}
            />
            {role !== "client" && (
              <FilterChip
                title="Member"
                emptyLabel="Everyone"
                options={memberOptions}
                value={filter.memberId}
                onChange={(memberId) => onChange({ ...filter, memberId })}
              />
            )}
          </Box>
        </ScrollView>
        <IconButton
          icon="share-outline"
          label="Export as a spreadsheet"
          isDisabled={!canExport || csvExport.isPending}
          onPress={csvExport.run}
        />
      </Box>
      <ErrorBanner message={csvExport.errorMessage} onRetry={csvExport.run} />
    </>
  );
}

interface FilterChipProps {
  title: string;
  /** The label of the option that turns the filter off. */
  emptyLabel: string;
  options: PickerOption<string>[];
  value: string | null;
  onChange: (value: string | null) => void;
}

function FilterChip({ emptyLabel, options, ...pickerProps }: FilterChipProps): ReactNode {
  return (
    <PickerChip<string | null>
      {...pickerProps}
      tone={pickerProps.value === null ? "neutral" : "primary"}
      options={[
        { value: null, label: emptyLabel, leading: <IconTile icon="list" tone="neutral" /> },
        ...options.map((option) => ({
          ...option,
          leading: <Avatar name={option.label} size={38} />,
        })),
      ]}
    />
  );
}
