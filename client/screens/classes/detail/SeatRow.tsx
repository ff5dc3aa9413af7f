import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { HorseChip } from "@/components/booking/HorseChip";
import { Chip } from "@/components/buttons/Chip";
import { CallButton } from "@/components/contacts/CallButton";
import { Avatar } from "@/components/images/Avatar";
import { ListRow, ROW_LAYOUT } from "@/components/lists/ListRow";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { LIGHT_THEME } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { useProfileSession, useProfileState } from "@/hooks/useProfileSession";
import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import { UNSENT_STATUS } from "@/lib/bookings/descriptions";
import type { BookingContext } from "@/lib/bookings/forms/form";
import { summarizeLevelWarning } from "@/lib/bookings/level-descriptions";
import { findById } from "@/lib/core/collections";
import { getProfileName } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import { describeSeatHorse } from "@/screens/classes/detail/descriptions";
import { SeatSheet } from "@/screens/classes/detail/SeatSheet";
import type { BookingRecord } from "@/types/api.generated";
import type { MutationDraft } from "@/types/mutations";

const AVATAR_SIZE = 38;
const NAME_INDENT = LIGHT_THEME.spacing.l + AVATAR_SIZE + LIGHT_THEME.spacing.m;
const ATTENDANCE_OPTIONS = [
  { value: "present", label: "Present", tone: "primary" },
  { value: "noShow", label: "No-show", tone: "warning" },
] as const;

interface SeatRowProps {
  seat: BookingRecord;
  context: BookingContext;
  canEdit: boolean;
  isStarted: boolean;
}

export function SeatRow({ seat, context, canEdit, isStarted }: SeatRowProps): ReactNode {
  const session = useProfileSession();
  // An action ignores taps while it runs, so each row has its own.
  const change = useAction((draft: MutationDraft) => session.enqueueMutations(draft));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The status of an unsent class applies to all of its seats.
  const isUnsent = useProfileState(
    ({ unsentIds }) =>
      unsentIds.has(seat.id) && !(seat.groupClassId && unsentIds.has(seat.groupClassId)),
  );
  const name = getProfileName(context.records, seat.clientProfileId);
  const { chip, detail } = describeSeatHorse(context, seat);
  const { minLevelId } = findById(context.records.groupClasses, seat.groupClassId) ?? {};
  const levelWarning = summarizeLevelWarning(context.records, seat, minLevelId);
  const avatar = <Avatar name={name} size={AVATAR_SIZE} />;

  function assignHorse(horseId: string | null): void {
    if (horseId !== seat.horseId)
      change.run({ type: "assignBookingHorse", payload: { bookingIds: [seat.id], horseId } });
  }

  function setOrClearAttendance(value: BookingRecord["attendance"]): void {
    const attendance = value === seat.attendance ? null : value;
    change.run({ type: "setAttendance", payload: { bookingId: seat.id, attendance } });
  }

  if (!canEdit) {
    const attendance = ATTENDANCE_OPTIONS.find(({ value }) => value === seat.attendance);
    return (
      <ListRow
        leading={avatar}
        title={name}
        subtitle={joinDetails(seat.horseName ? `On ${seat.horseName}` : detail, attendance?.label)}
        trailing={<CallButton profileId={seat.clientProfileId} />}
      />
    );
  }

  return (
    <Box paddingRight="l">
      <Box flexDirection="row" alignItems="center">
        <Touchable {...ROW_LAYOUT} flex={1} paddingRight="s" onPress={() => setIsSheetOpen(true)}>
          {avatar}
          <Box flex={1}>
            <Text variant="strong">{name}</Text>
            <Text variant="secondary">{joinDetails(detail, isUnsent && UNSENT_STATUS.label)}</Text>
            {levelWarning !== undefined && (
              <Text variant="secondary" color="warning">
                {levelWarning}
              </Text>
            )}
          </Box>
        </Touchable>
        {context.records.horses.length > 0 && (
          <HorseChip
            entry={buildBookingEntry(seat)}
            riderName={name}
            chip={chip}
            onChange={assignHorse}
          />
        )}
      </Box>
      {isStarted && (
        <Box
          flexDirection="row"
          flexWrap="wrap"
          columnGap="s"
          paddingBottom="s"
          style={{ paddingLeft: NAME_INDENT }}
        >
          {ATTENDANCE_OPTIONS.map(({ value, label, tone }) => (
            <Chip
              key={value}
              role="checkbox"
              label={label}
              selectedTone={tone}
              accessibilityLabel={`${name}: ${label}`}
              isSelected={seat.attendance === value}
              onPress={() => setOrClearAttendance(value)}
            />
          ))}
        </Box>
      )}
      {change.errorMessage !== undefined && (
        <Box paddingLeft="l" paddingBottom="m">
          <ErrorBanner message={change.errorMessage} />
        </Box>
      )}
      {isSheetOpen && (
        <SeatSheet seat={seat} context={context} onClose={() => setIsSheetOpen(false)} />
      )}
    </Box>
  );
}
