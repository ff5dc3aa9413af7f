import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/buttons/Button";
import { CreditPreview } from "@/components/credits/CreditPreview";
import { Tile, TileGrid } from "@/components/forms/TileGrid";
import { Section } from "@/components/lists/Section";
import { Banner } from "@/components/messages/Banner";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useBookAgain } from "@/hooks/bookings/useBookAgain";
import { useRuleContext } from "@/hooks/bookings/useBookingContext";
import { useAction } from "@/hooks/useAction";
import { useProfileSession, useRecords } from "@/hooks/useProfileSession";
import {
  buildReplacement,
  listRebookings,
  type FreeTime,
  listNearestFreeTimes,
} from "@/lib/bookings/nearest-free-times";
import { buildCreditBooking } from "@/lib/credits/preview";
import { listFailedMutations } from "@/lib/sync/queue";
import { generateId } from "@/services/ids";
import { formatDate, formatStart, formatTime } from "@/services/locale";
import type { ProfileSession } from "@/services/sync/profile-session";
import type { BookingRecord } from "@/types/api.generated";

/** Dismisses the failed mutation whose only conflict is that of `bookingId`. */
function dismissConflict(session: ProfileSession, bookingId: string): Promise<void> {
  const failures = listFailedMutations(session.store.getState().queue).filter(
    ({ outcome: { conflicts } }) => conflicts.length === 1 && conflicts[0]?.bookingId === bookingId,
  );
  return session.discardMutations(failures.map(({ mutation }) => mutation.id));
}

/** Offers replacements for a booking that a conflict cancelled. */
export function NearestFreeTimes({ booking }: { booking: BookingRecord }): ReactNode {
  const navigation = useNavigation();
  const session = useProfileSession();
  const bookAgain = useBookAgain();
  const [replacement] = listRebookings(useRecords().bookings, booking.id);
  const freeTimes = listNearestFreeTimes(booking, useRuleContext());
  const [selection, setSelection] = useState<FreeTime>();
  // A sync can remove `selection` from `freeTimes`.
  const selectedTime = freeTimes.find(
    ({ date, start }) => date === selection?.date && start === selection.start,
  );

  const rebooking = useAction(async (time: FreeTime) => {
    const newBooking = buildReplacement(booking, time, generateId());
    await session.confirmBookings([newBooking]);
    navigation.navigate("BookingConfirmation", { bookingIds: [newBooking.id] });
    await dismissConflict(session, booking.id);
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
      <TileGrid role="radiogroup" label="Nearest free times" columnCount={2}>
        {freeTimes.map((time) => (
          <Tile
            key={`${time.date} ${time.start}`}
            role="radio"
            caption={formatDate(time.date, "short")}
            label={time.start ? formatTime(time.start) : "All day"}
            accessibilityLabel={formatStart(time)}
            isSelected={time === selectedTime}
            onPress={() => setSelection(time)}
          />
        ))}
      </TileGrid>
      <ErrorBanner message={rebooking.errorMessage} />
      {selectedTime && (
        <>
          <CreditPreview
            bookings={[buildCreditBooking(buildReplacement(booking, selectedTime, "new"))]}
          />
          <Button
            label={`Book ${formatStart(selectedTime)}`}
            isPending={rebooking.isPending}
            onPress={() => rebooking.run(selectedTime)}
          />
        </>
      )}
    </Section>
  );
}
