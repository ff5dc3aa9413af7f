import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { Chip } from "@/components/buttons/Chip";
import { DateRangeRows } from "@/components/forms/DateRangeRows";
import { PickerChip } from "@/components/forms/PickerChip";
import { buildProfileOption } from "@/components/forms/profile-options";
import { TimeRangeRows } from "@/components/forms/TimeRangeRows";
import { useUpcomingDates } from "@/hooks/bookings/useBookingContext";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { TIME_ORDER_MESSAGE } from "@/lib/availability/hours";
import { shiftDate } from "@/lib/core/dates";
import { WHOLE_DAY } from "@/lib/core/intervals";
import { listMembers, listVenues } from "@/lib/core/selectors";
import { canManageBarn } from "@/lib/permissions";
import { RangeSheet } from "@/screens/change-day/RangeSheet";
import { formatCompactRange, formatDateRange, formatRelativeDate } from "@/services/locale";
import type { DayFilter } from "@/types/routes";

const TIME_PRESETS = [
  { label: "All day", value: WHOLE_DAY },
  ...[
    { label: "Morning", value: { ...WHOLE_DAY, end: "12:00" } },
    { label: "Afternoon", value: { start: "12:00", end: "18:00" } },
    { label: "From noon", value: { ...WHOLE_DAY, start: "12:00" } },
  ].map((preset) => ({ ...preset, description: formatCompactRange(preset.value) })),
];

interface FilterChipsProps {
  filter: DayFilter;
  onChange: (filter: DayFilter) => void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps): ReactNode {
  const records = useRecords();
  const viewer = useProfile();
  const bounds = useUpcomingDates();
  const [openSheet, setOpenSheet] = useState<"dates" | "times">();
  const { startDate, endDate, start, end } = filter;
  const today = bounds.startDate;
  const tomorrow = shiftDate(today, 1);
  const trainers = listMembers(records, "trainer");
  const datesLabel =
    startDate === endDate
      ? formatRelativeDate(startDate, today)
      : formatDateRange(startDate, endDate);
  const timesLabel = formatCompactRange(filter);
  const changeFilter = (changes: Partial<DayFilter>): void => onChange({ ...filter, ...changes });
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <Box flexDirection="row" flexWrap="wrap" columnGap="s">
      <Chip
        role="button"
        label={datesLabel}
        tone="primary"
        accessibilityLabel={`Days: ${datesLabel}`}
        onPress={() => setOpenSheet("dates")}
      />
      <Chip
        role="button"
        label={timesLabel}
        tone="primary"
        accessibilityLabel={`Times: ${timesLabel}`}
        onPress={() => setOpenSheet("times")}
      />
      {canManageBarn(viewer) && (trainers.length > 1 || filter.trainerProfileId !== null) && (
        <PickerChip<string | null>
          title="Trainer"
          tone="primary"
          options={[{ value: null, label: "All trainers" }, ...trainers.map(buildProfileOption)]}
          value={filter.trainerProfileId}
          onChange={(trainerProfileId) => changeFilter({ trainerProfileId })}
        />
      )}
      <PickerChip<string | null>
        title="Venue"
        tone="primary"
        options={[
          { value: null, label: "All venues" },
          ...listVenues(records).map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={filter.venueId}
        onChange={(venueId) => changeFilter({ venueId })}
      />
      {openSheet === "dates" && (
        <RangeSheet
          title="Which days?"
          initialRange={{ startDate, endDate }}
          presets={[
            { label: "Today", value: { startDate: today, endDate: today } },
            { label: "Tomorrow", value: { startDate: tomorrow, endDate: tomorrow } },
            { label: "Next 7 days", value: { startDate: today, endDate: shiftDate(today, 6) } },
          ]}
          renderFields={(range, setRange) => (
            <DateRangeRows range={range} bounds={bounds} onChange={setRange} />
          )}
          onChange={changeFilter}
          onClose={closeSheet}
        />
      )}
      {openSheet === "times" && (
        <RangeSheet
          title="Which times?"
          initialRange={{ start, end }}
          presets={TIME_PRESETS}
          renderFields={(range, setRange) => <TimeRangeRows range={range} onChange={setRange} />}
          findError={(range) => (range.end <= range.start ? TIME_ORDER_MESSAGE : undefined)}
          onChange={changeFilter}
          onClose={closeSheet}
        />
      )}
    </Box>
  );
}
