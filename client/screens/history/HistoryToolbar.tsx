import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { IconButton } from "@/components/buttons/IconButton";
import type { PickerOption } from "@/components/forms/Picker";
import { PickerChip } from "@/components/forms/PickerChip";
import { Avatar } from "@/components/images/Avatar";
import { IconTile } from "@/components/images/IconTile";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useFilterHorses, useHistoryExport } from "@/hooks/bookings/useHistory";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { type HistoryFilter, listFilterMembers } from "@/lib/bookings/history";
import { ROLE_NAMES } from "@/lib/core/labels";
import { isStaff } from "@/lib/permissions";
import { PeriodChip } from "@/screens/history/PeriodChip";

interface HistoryToolbarProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
  canExport: boolean;
}

export function HistoryToolbar({ filter, onChange, canExport }: HistoryToolbarProps): ReactNode {
  const records = useRecords();
  const viewer = useProfile();
  const csvExport = useHistoryExport(filter);
  const horseOptions = useFilterHorses().map(({ id, name }) => ({ value: id, label: name }));
  const memberOptions = listFilterMembers(records, viewer).map((member) => ({
    value: member.id,
    label: member.displayName,
    description: member.state === "removed" ? "Former member" : ROLE_NAMES[member.role],
  }));

  return (
    <>
      <Box flexDirection="row">
        <Box flex={1} flexDirection="row" flexWrap="wrap" columnGap="xs">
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
          {isStaff(viewer) && (
            <FilterChip
              title="Member"
              emptyLabel="Everyone"
              options={memberOptions}
              value={filter.memberId}
              onChange={(memberId) => onChange({ ...filter, memberId })}
            />
          )}
        </Box>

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
