import type { ReactNode } from "react";
import { type Control, useController, useWatch } from "react-hook-form";

import { DateRow } from "@/components/forms/DateRow";
import { PickerRow } from "@/components/forms/PickerRow";
import { StepperRow } from "@/components/forms/StepperRow";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { FIELD_LIMITS } from "@/constants/limits.generated";
import { useBarnTime } from "@/hooks/useClock";
import { getMonthRange } from "@/lib/bookings/history";
import { shiftMonth } from "@/lib/core/dates";
import { formatCount } from "@/lib/core/text";
import type { BookingKind } from "@/lib/credits/ledger";
import type { PrepaymentValues } from "@/screens/packages/prepayment-form";

const KIND_OPTIONS: { value: BookingKind; label: string; description: string }[] = [
  { value: "lesson", label: "Lessons", description: "Private lessons and class spots" },
  { value: "training", label: "Training days", description: "For any of their horses" },
];
const MAKE_UP_DAY_COUNTS = [7, 14, 21, 30, 45, 60, 90, 180, 365];
const DATE_BOUNDS = { startDate: "2000-01-01", endDate: "2098-12-31" };

interface FieldsProps {
  control: Control<PrepaymentValues>;
}

export function TermRows({ control }: FieldsProps): ReactNode {
  const type = useWatch({ control, name: "type" });
  const { field: kind } = useController({ control, name: "kind" });
  const { field: bookingCount } = useController({ control, name: "bookingCount" });
  const { field: isPaid } = useController({ control, name: "isPaid" });
  const { field: makeUpsPerMonth } = useController({ control, name: "makeUpsPerMonth" });
  const { field: makeUpDays } = useController({ control, name: "makeUpDays" });
  const kindRow = (
    <PickerRow
      icon="ticket-outline"
      title="What it covers"
      options={KIND_OPTIONS}
      value={kind.value}
      onChange={kind.onChange}
    />
  );
  if (type === "package") {
    return (
      <RowGroup>
        {kindRow}
        <StepperRow
          title="How many"
          value={bookingCount.value}
          limits={FIELD_LIMITS.SavePackagePayload.bookingCount}
          onChange={bookingCount.onChange}
        />
        <SwitchRow
          title="Paid"
          subtitle="Only a mark. Tackboard takes no payments."
          isOn={isPaid.value}
          onChange={isPaid.onChange}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      {kindRow}
      <StepperRow
        title="Make-ups a month"
        subtitle="If they cancel in time"
        value={makeUpsPerMonth.value}
        limits={FIELD_LIMITS.SaveTuitionPayload.makeUpsPerMonth}
        onChange={makeUpsPerMonth.onChange}
      />
      <PickerRow
        icon="refresh-outline"
        title="Time to use a make-up"
        options={[...new Set([...MAKE_UP_DAY_COUNTS, makeUpDays.value])].map((value) => ({
          value,
          label: formatCount(value, "day"),
        }))}
        value={makeUpDays.value}
        onChange={makeUpDays.onChange}
      />
    </RowGroup>
  );
}

export function PeriodRows({ control }: FieldsProps): ReactNode {
  const today = useBarnTime().date;
  const type = useWatch({ control, name: "type" });
  const { field: startDate } = useController({ control, name: "startDate" });
  const { field: endDate } = useController({ control, name: "endDate" });
  const firstUpcomingDate = startDate.value > today ? startDate.value : today;
  const suggestedEndDate = getMonthRange(
    shiftMonth(firstUpcomingDate, type === "package" ? 3 : 0),
  ).endDate;

  function changeStartDate(date: string): void {
    startDate.onChange(date);
    if (endDate.value !== null && endDate.value < date) endDate.onChange(date);
  }

  return (
    <RowGroup>
      <DateRow
        title="First day"
        date={startDate.value}
        bounds={DATE_BOUNDS}
        onChange={changeStartDate}
      />
      <SwitchRow
        title="Has a last day"
        isOn={endDate.value !== null}
        onChange={(isOn) => endDate.onChange(isOn ? suggestedEndDate : null)}
      />
      {endDate.value !== null && (
        <DateRow
          title="Last day"
          date={endDate.value}
          bounds={{ ...DATE_BOUNDS, startDate: startDate.value }}
          onChange={endDate.onChange}
        />
      )}
    </RowGroup>
  );
}
