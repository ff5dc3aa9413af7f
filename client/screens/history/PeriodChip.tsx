import { type ReactNode, useState } from "react";

import { Button } from "@/components/buttons/Button";
import { Chip } from "@/components/buttons/Chip";
import { ChoiceRow } from "@/components/forms/ChoiceRow";
import { DateRangeRows } from "@/components/forms/DateRangeRows";
import { Sheet } from "@/components/layout/Sheet";
import { RowGroup } from "@/components/lists/RowGroup";
import { useBarnTime } from "@/hooks/useClock";
import { getBookingWindow } from "@/lib/booking-rules/rules";
import {
  getYearStart,
  type Period,
  type PeriodPreset,
  resolvePeriod,
} from "@/lib/bookings/history";
import { type DateRange, getMonthStart } from "@/lib/core/dates";
import { formatDate, formatDateRange } from "@/services/locale";

const EARLIEST_DATE = "2000-01-01";

const PRESET_OPTIONS: { value: PeriodPreset; label: string }[] = [
  { value: "allTime", label: "All time" },
  { value: "thisMonth", label: "This month" },
  { value: "lastMonth", label: "Last month" },
  { value: "lastThreeMonths", label: "Last 3 months" },
  { value: "thisYear", label: "This year" },
];

function formatPeriod(period: Period, today: string): string {
  const presetOption = PRESET_OPTIONS.find(({ value }) => value === period);
  if (presetOption) return presetOption.label;
  const { startDate, endDate } = resolvePeriod(period, today);
  const dates = [startDate, endDate];
  return dates.every((date) => getYearStart(date) === getYearStart(today))
    ? formatDateRange(startDate, endDate)
    : dates.map((date) => formatDate(date, "monthDayYear")).join(" – ");
}

interface PeriodChipProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodChip({ period, onChange }: PeriodChipProps): ReactNode {
  const { date: today } = useBarnTime();
  const [isOpen, setIsOpen] = useState(false);
  const label = formatPeriod(period, today);
  return (
    <>
      <Chip
        role="button"
        label={label}
        accessibilityLabel={`Dates: ${label}`}
        tone={period === "allTime" ? "neutral" : "primary"}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PeriodSheet period={period} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

interface PeriodSheetProps extends PeriodChipProps {
  onClose: () => void;
}

function PeriodSheet({ period, onChange, onClose }: PeriodSheetProps): ReactNode {
  const now = useBarnTime();
  const [draftRange, setDraftRange] = useState<DateRange>();
  const isCustom = typeof period !== "string";
  const bounds = { ...getBookingWindow({ now, isStaff: true }), startDate: EARLIEST_DATE };
  const monthToDate = { startDate: getMonthStart(now.date), endDate: now.date };

  function selectPeriod(selectedPeriod: Period): void {
    onClose();
    onChange(selectedPeriod);
  }

  const footer = draftRange && (
    <Button
      label={`Show ${formatPeriod(draftRange, now.date)}`}
      onPress={() => selectPeriod(draftRange)}
    />
  );
  return (
    <Sheet title="Dates" footer={footer} onClose={onClose}>
      {draftRange ? (
        <DateRangeRows range={draftRange} bounds={bounds} onChange={setDraftRange} />
      ) : (
        <RowGroup>
          {PRESET_OPTIONS.map(({ value, label }) => (
            <ChoiceRow
              key={value}
              role="radio"
              label={label}
              isSelected={value === period}
              onPress={() => selectPeriod(value)}
            />
          ))}
          <ChoiceRow
            role="radio"
            label="Choose dates"
            isSelected={isCustom}
            onPress={() => setDraftRange(isCustom ? period : monthToDate)}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
