import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { Text } from "@/components/base/Text";
import { CancellationCauseChoice } from "@/components/booking/CancellationCauseChoice";
import { CancellationDelayBanner } from "@/components/booking/CancellationDelayBanner";
import { SeriesScopeControl } from "@/components/booking/SeriesScopeControl";
import { SkippedDates } from "@/components/booking/SkippedDates";
import { Button } from "@/components/buttons/Button";
import { ContactCard } from "@/components/contacts/ContactCard";
import { CancellationPreview } from "@/components/credits/CancellationPreview";
import { IconTile } from "@/components/images/IconTile";
import { Sheet } from "@/components/layout/Sheet";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useProfileSession } from "@/hooks/useProfileSession";
import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import { type CancellationDecision, getCauseFields } from "@/lib/bookings/cancellation";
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
import { SeatHorseRow } from "@/screens/classes/detail/SeatHorseRow";
import type { BookingRecord, CancelBookingsPayload } from "@/types/api.generated";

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
  // Undefined until the user asks to remove the rider.
  const [decision, setDecision] = useState<CancellationDecision>();
  const horseId = pickedHorseId === undefined ? seat.horseId : pickedHorseId;
  const name = getProfileName(records, seat.clientProfileId);
  const seats = listOccurrencesInScope(records.bookings, seat, scope);
  const scopeName = seats.length > 1 ? formatClassCount(seats.length) : "this class";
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

  const removal = useAction((payload: CancelBookingsPayload) =>
    session.enqueueMutations({ type: "cancelBookings", payload }),
  );

  function openBooking(): void {
    onClose();
    navigation.navigate("BookingDetail", { bookingId: seat.id });
  }

  if (decision) {
    const payload = { bookingIds: seats.map(({ id }) => id), ...getCauseFields(scope, decision) };
    const removalFooter = (
      <>
        <ErrorBanner message={removal.errorMessage} />
        <Button
          label="Remove"
          variant="danger"
          isPending={removal.isPending}
          onPress={() => removal.run(payload)}
        />
      </>
    );
    return (
      <Sheet title={`Remove ${name}?`} footer={removalFooter} onClose={onClose}>
        <Text color="secondaryText">
          They lose their spot in {scopeName}, and anyone waiting may get it.
        </Text>
        <CancellationDelayBanner />
        {scope === "single" && (
          <CancellationCauseChoice booking={seat} decision={decision} onChange={setDecision} />
        )}
        <CancellationPreview payload={payload} />
      </Sheet>
    );
  }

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
        label={`Remove from ${scopeName}`}
        variant="danger"
        onPress={() => setDecision("barn")}
      />
    </>
  );

  return (
    <Sheet title={name} footer={footer} onClose={onClose}>
      <ContactCard profileId={seat.clientProfileId} onNavigate={onClose} />
      {series && <SeriesScopeControl scope={scope} onChange={setScope} />}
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
