import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { Banner } from "@/components/Banner";
import { Box } from "@/components/Box";
import { Button } from "@/components/Button";
import { ErrorBanner } from "@/components/ErrorBanner";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useAction } from "@/hooks/useAction";
import { useBookAgain } from "@/hooks/useBookAgain";
import { useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { useRuleContext } from "@/hooks/useRuleContext";
import { formatStart } from "@/lib/booking-detail/descriptions";
import {
  buildReplacement,
  findReplacement,
  type FreeTime,
  listNearestFreeTimes,
} from "@/lib/booking-detail/nearest-free-times";
import { formatDate, formatTime } from "@/lib/format/dates";
import { listFailedMutations } from "@/lib/mutations/queue";
import type { BookingRecord } from "@/services/api/types.generated";
import { generateId } from "@/services/ids";
import type { Replica } from "@/services/sync/replica";

/** Dismisses the failed mutation whose only conflict is that of `bookingId`. */
function dismissConflict(replica: Replica, bookingId: string): Promise<void> {
  const failures = listFailedMutations(replica.store.getState().queue).filter(
    ({ outcome: { conflicts } }) => conflicts.length === 1 && conflicts[0]?.bookingId === bookingId,
  );
  return replica.removeFromQueue(failures.map(({ mutation }) => mutation.id));
}

/** Offers replacements for a booking that a conflict cancelled. */
export function NearestFreeTimes({ booking }: { booking: BookingRecord }): ReactNode {
  const navigation = useNavigation();
  const session = useProfileSession();
  const bookAgain = useBookAgain();
  const replacement = findReplacement(useRecords().bookings, booking);
  const freeTimes = listNearestFreeTimes(booking, useRuleContext());
  const [selection, setSelection] = useState<FreeTime>();
  // A sync can take the selected time away.
  const selectedTime = freeTimes.find(
    ({ date, start }) => date === selection?.date && start === selection.start,
  );

  const rebooking = useAction(async (time: FreeTime) => {
    const newBooking = buildReplacement(booking, time, generateId());
    await session.confirmBookings([newBooking]);
    navigation.navigate("BookingConfirmation", { bookingIds: [newBooking.id] });
    await dismissConflict(session.replica, booking.id);
  });

  if (replacement) {
    return (
      <Banner
        tone="primary"
        icon="calendar-outline"
        message={`New booking: ${formatStart(replacement)}`}
        action={{
          label: "View",
          onPress: () => navigation.navigate("BookingDetail", { bookingId: replacement.id }),
        }}
      />
    );
  }
  if (freeTimes.length === 0) {
    return <Button label="Find another time" variant="tinted" onPress={() => bookAgain(booking)} />;
  }
  return (
    <Section
      title="Nearest free times"
      action={{ label: "See all", onPress: () => bookAgain(booking) }}
    >
      <Box role="radiogroup" flexDirection="row" flexWrap="wrap" gap="s">
        {freeTimes.map((time) => (
          <FreeTimeTile
            key={`${time.date} ${time.start}`}
            time={time}
            isSelected={time === selectedTime}
            onPress={() => setSelection(time)}
          />
        ))}
      </Box>
      <ErrorBanner message={rebooking.errorMessage} />
      {selectedTime && (
        <Button
          label={`Book ${formatStart(selectedTime)}`}
          isPending={rebooking.isPending}
          onPress={() => rebooking.run(selectedTime)}
        />
      )}
    </Section>
  );
}

interface FreeTimeTileProps {
  time: FreeTime;
  isSelected: boolean;
  onPress: () => void;
}

function FreeTimeTile({ time, isSelected, onPress }: FreeTimeTileProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={formatStart(time)}
      aria-checked={isSelected}
      onPress={onPress}
      flexBasis="40%"
      flexGrow={1}
      alignItems="center"
      padding="s"
      borderWidth={1.5}
      borderRadius="card"
      borderColor={isSelected ? "primary" : "border"}
      backgroundColor={isSelected ? "primary" : "card"}
    >
      <Text variant="caption" color={isSelected ? "onPrimary" : "secondaryText"}>
        {formatDate(time.date, "short")}
      </Text>
      <Text variant="strong" color={isSelected ? "onPrimary" : "text"}>
        {time.start ? formatTime(time.start) : "All day"}
      </Text>
    </Touchable>
  );
}
