import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { SeriesScopeControl } from "@/components/booking/SeriesScopeControl";
import { SkippedDates } from "@/components/booking/SkippedDates";
import { Button } from "@/components/buttons/Button";
import { IconTile } from "@/components/images/IconTile";
import { Sheet } from "@/components/layout/Sheet";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useCancellationDelayWarning } from "@/hooks/useCancellationDelayWarning";
import { useProfileSession } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import { formatClassCount } from "@/lib/bookings/descriptions";
import type { BookingContext } from "@/lib/bookings/forms/form";
import {
  hasFollowingOccurrences,
  listOccurrencesInScope,
  type SeriesScope,
} from "@/lib/bookings/series";
import { getProfileName } from "@/lib/core/selectors";
import { formatCount } from "@/lib/core/text";
import { planHorseAssignment } from "@/lib/horses/assignment";
import { SeatHorseRow } from "@/screens/classes/detail/SeatHorseRow";
import type { BookingRecord } from "@/types/api.generated";

interface SeatSheetProps {
  seat: BookingRecord;
  context: BookingContext;
  onClose: () => void;
}

/** Changes a rider's horse or removes the rider, in this class or from it on. */
export function SeatSheet({
  seat,
  context: { records, schedule },
  onClose,
}: SeatSheetProps): ReactNode {
  const navigation = useNavigation();
  const session = useProfileSession();
  const services = useServices();
  const [scope, setScope] = useState<SeriesScope>("single");
  const [pickedHorseId, setPickedHorseId] = useState<string | null>();
  const horseId = pickedHorseId === undefined ? seat.horseId : pickedHorseId;
  const name = getProfileName(records, seat.clientProfileId);
  const seats = listOccurrencesInScope(records.bookings, seat, scope);
  const scopeName = seats.length > 1 ? formatClassCount(seats.length) : "this class";
  const { accepted, skipped } = planHorseAssignment(seats, horseId, schedule);
  // A seat that merely has no horse yet must not offer to clear the horses of the later seats.
  const hasHorseChoice = pickedHorseId !== undefined || horseId !== null;

  const assignment = useAction(async () => {
    const bookingIds = accepted.map(({ id }) => id);
    await session.enqueueMutations({
      type: "assignBookingHorse",
      payload: { bookingIds, horseId },
    });
    onClose();
  });

  const delayWarning = useCancellationDelayWarning() ?? "";
  const removal = useAction(async () => {
    const isConfirmed = await services.confirmAction({
      title: `Remove ${name}?`,
      message:
        `They lose their spot in ${scopeName}, and anyone waiting may get it. ${delayWarning}`.trim(),
      confirmLabel: "Remove",
      cancelLabel: "Keep",
    });
    if (!isConfirmed) return;
    await session.enqueueMutations({
      type: "cancelBookings",
      payload: { bookingIds: seats.map(({ id }) => id) },
    });
  });

  function openBooking(): void {
    onClose();
    navigation.navigate("BookingDetail", { bookingId: seat.id });
  }

  const footer = (
    <>
      <ErrorBanner message={assignment.errorMessage ?? removal.errorMessage} />
      {hasHorseChoice && accepted.length > 0 && (
        <Button
          label={
            seats.length > 1 ? `Save horse for ${formatClassCount(accepted.length)}` : "Save horse"
          }
          isPending={assignment.isPending}
          onPress={assignment.run}
        />
      )}
      <Button
        label={`Remove from ${scopeName}`}
        variant="danger"
        isPending={removal.isPending}
        onPress={removal.run}
      />
    </>
  );

  return (
    <Sheet title={name} footer={footer} onClose={onClose}>
      {hasFollowingOccurrences(records.bookings, seat) && (
        <SeriesScopeControl scope={scope} onChange={setScope} />
      )}
      <RowGroup>
        {records.horses.length > 0 && (
          <SeatHorseRow
            entry={buildBookingEntry({ ...seat, horseId })}
            onChange={setPickedHorseId}
          />
        )}
        <ListRow
          leading={<IconTile icon="document-text-outline" tone="neutral" />}
          title="Open the booking"
          subtitle={seat.note}
          onPress={openBooking}
        />
      </RowGroup>
      <SkippedDates
        title={`The horse won’t change on ${formatCount(skipped.length, "date")}`}
        skipped={skipped}
      />
    </Sheet>
  );
}
