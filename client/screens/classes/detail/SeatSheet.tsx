import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { HorseRow } from "@/components/booking/HorseRow";
import { SeriesScopeControl } from "@/components/booking/SeriesScopeControl";
import { SkippedDates } from "@/components/booking/SkippedDates";
import { Button } from "@/components/buttons/Button";
import { ContactCard } from "@/components/contacts/ContactCard";
import { IconTile } from "@/components/images/IconTile";
import { Sheet } from "@/components/layout/Sheet";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useProfileSession } from "@/hooks/useProfileSession";
import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import { formatClassCount } from "@/lib/bookings/descriptions";
import type { BookingContext } from "@/lib/bookings/forms/form";
import {
  findEditableSeries,
  listOccurrencesInScope,
  type SeriesScope,
} from "@/lib/bookings/series/series";
import { getProfileName } from "@/lib/core/selectors";
import { formatCount } from "@/lib/core/text";
import { planHorseAssignment } from "@/lib/horses/assignment";
import { describeClassScope } from "@/screens/classes/detail/descriptions";
import { RemoveSeatSheet } from "@/screens/classes/detail/RemoveSeatSheet";
import type { BookingRecord } from "@/types/api.generated";

interface SeatSheetProps {
  seat: BookingRecord;
  context: BookingContext;
  onClose: () => void;
}

/** Changes a rider's horse or removes the rider, in this class or from it on. */
export function SeatSheet({ seat, context, onClose }: SeatSheetProps): ReactNode {
  const navigation = useNavigation();
  const session = useProfileSession();
  const { records, schedule } = context;
  const series = findEditableSeries(context, seat);
  const [scope, setScope] = useState<SeriesScope>("single");
  const [pickedHorseId, setPickedHorseId] = useState<string | null>();
  const [isRemoving, setIsRemoving] = useState(false);
  const horseId = pickedHorseId === undefined ? seat.horseId : pickedHorseId;
  const name = getProfileName(records, seat.clientProfileId);
  const seats = listOccurrencesInScope(records.bookings, seat, scope);
  const { accepted, skipped } = planHorseAssignment(seats, horseId, schedule);
  // A seat that merely has no horse yet must not offer to clear the horses of the later seats.
  const hasHorseChoice = pickedHorseId !== undefined || horseId !== null;

  const assignment = useAction(async () => {
    await session.enqueueMutations(
      series && scope === "following"
        ? { type: "updateSeries", payload: { id: series.id, occurrenceId: seat.id, horseId } }
        : { type: "assignBookingHorse", payload: { bookingIds: [seat.id], horseId } },
    );
    onClose();
  });

  function openBooking(): void {
    onClose();
    navigation.navigate("BookingDetail", { bookingId: seat.id });
  }

  if (isRemoving)
    return <RemoveSeatSheet seat={seat} scope={scope} onClose={() => setIsRemoving(false)} />;

  const footer = (
    <>
      <ErrorBanner message={assignment.errorMessage} />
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
        label={`Remove from ${describeClassScope(seats.length)}`}
        variant="danger"
        onPress={() => setIsRemoving(true)}
      />
    </>
  );

  return (
    <Sheet title={name} footer={footer} onClose={onClose}>
      <ContactCard profileId={seat.clientProfileId} onNavigate={onClose} />
      {series && <SeriesScopeControl scope={scope} onChange={setScope} />}
      <RowGroup>
        {records.horses.length > 0 && (
          <HorseRow entry={buildBookingEntry({ ...seat, horseId })} onChange={setPickedHorseId} />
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
