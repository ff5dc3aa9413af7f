import { type ReactNode, useState } from "react";

import { Text } from "@/components/base/Text";
import { DateRangeRows } from "@/components/forms/DateRangeRows";
import { TextField } from "@/components/forms/TextField";
import { TimeRangeRows } from "@/components/forms/TimeRangeRows";
import { FIELD_LIMITS } from "@/constants/limits.generated";
import { useUpcomingDates } from "@/hooks/bookings/useBookingContext";
import { useConfirmDiscard } from "@/hooks/forms/useDiscardGuard";
import { DEFAULT_RANGE } from "@/lib/availability/hours";
import { isCovered, WHOLE_DAY } from "@/lib/core/intervals";
import { type EntryEditorProps, EntrySheet } from "@/screens/availability/editor/EntrySheet";
import { findBlockedPeriodError } from "@/screens/availability/validation";
import { formatBlockedTimes } from "@/services/locale";
import type { SaveVenueBlockPayload } from "@/types/api.generated";

export function VenueBlockSheet({
  initialEntry,
  onApply,
  onRemove,
  onClose,
}: EntryEditorProps<Required<SaveVenueBlockPayload>>): ReactNode {
  const [block, setBlock] = useState(initialEntry);
  const [isAllDay, setIsAllDay] = useState(isCovered(WHOLE_DAY, [initialEntry]));
  const upcomingDates = useUpcomingDates();
  const confirmDiscard = useConfirmDiscard(block.reason !== initialEntry.reason);
  const changeBlock = (changes: Partial<Required<SaveVenueBlockPayload>>): void =>
    setBlock({ ...block, ...changes });

  function changeAllDay(isOn: boolean): void {
    setIsAllDay(isOn);
    changeBlock(isOn ? WHOLE_DAY : DEFAULT_RANGE);
  }

  return (
    <EntrySheet
      title="Blocked period"
      errorMessage={findBlockedPeriodError(block)}
      onApply={() => onApply({ ...block, reason: block.reason?.trim() ?? "" })}
      onRemove={onRemove}
      onClose={() => void confirmDiscard(onClose)}
    >
      <TextField
        label="Reason (optional)"
        placeholder="Such as new footing"
        hint="Clients can read it."
        defaultValue={block.reason ?? ""}
        onChangeText={(reason) => changeBlock({ reason })}
        maxLength={FIELD_LIMITS.SaveVenueBlockPayload.reason.maxLength}
        enterKeyHint="done"
      />
      <DateRangeRows range={block} bounds={upcomingDates} onChange={changeBlock} />
      <TimeRangeRows
        range={isAllDay ? null : block}
        onChange={changeBlock}
        onChangeAllDay={changeAllDay}
      />
      {!isAllDay && block.startDate !== block.endDate && (
        <Text variant="secondary">Blocked without a break: {formatBlockedTimes(block)}.</Text>
      )}
    </EntrySheet>
  );
}
