import { type ReactNode, useState } from "react";

import { Text } from "@/components/base/Text";
import { CancellationCauseChoice } from "@/components/booking/CancellationCauseChoice";
import { CancellationDelayBanner } from "@/components/booking/CancellationDelayBanner";
import { SeriesScopeControl } from "@/components/booking/SeriesScopeControl";
import { Button } from "@/components/buttons/Button";
import { CancellationPreview } from "@/components/credits/CancellationPreview";
import { FormTextField } from "@/components/forms/FormTextField";
import { Sheet } from "@/components/layout/Sheet";
import { Banner } from "@/components/messages/Banner";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { FIELD_LIMITS } from "@/constants/limits.generated";
import { useBookingContext } from "@/hooks/bookings/useBookingContext";
import { useTextSheetForm } from "@/hooks/forms/useTextSheetForm";
import { useProfileSession } from "@/hooks/useProfileSession";
import {
  type CancellationDecision,
  formatNoticePeriod,
  getCauseFields,
  isLateToCancel,
} from "@/lib/bookings/cancellation";
import { getBookingTypeName } from "@/lib/bookings/descriptions";
import {
  findEditableSeries,
  listOccurrencesInScope,
  type Occurrence,
  type SeriesScope,
} from "@/lib/bookings/series/series";
import { listManagedClasses } from "@/lib/group-classes/roster";
import { isStaffForBooking } from "@/lib/permissions";
import { formatDateList, formatStart } from "@/services/locale";

interface CancellationSheetProps {
  /** A booking, or a whole class with its seats. */
  occurrence: Occurrence;
  onCancelled?: () => void;
  /** Also called once the cancellation is queued. */
  onClose: () => void;
}

export function CancellationSheet({
  occurrence,
  onCancelled,
  onClose,
}: CancellationSheetProps): ReactNode {
  const session = useProfileSession();
  const context = useBookingContext();
  const { records, viewer } = context;
  const [scope, setScope] = useState<SeriesScope>("single");
  const isStaff = isStaffForBooking(viewer, occurrence);
  const [decision, setDecision] = useState<CancellationDecision>(isStaff ? "barn" : "riderInTime");
  const isBooking = "kind" in occurrence;
  const candidates: Occurrence[] = isBooking
    ? records.bookings
    : listManagedClasses(records, viewer);
  const targets = listOccurrencesInScope(candidates, occurrence, scope);
  const laterDates = targets.slice(1).map(({ date }) => date);
  const noun = getBookingTypeName(occurrence).toLowerCase();
  const pluralNoun = isBooking ? `${noun}s` : "classes";
  const ids = targets.map(({ id }) => id);
  const idLists = isBooking ? { bookingIds: ids } : { bookingIds: [], groupClassIds: ids };
  const payload = { ...idLists, ...getCauseFields(scope, decision) };

  async function cancelTargets(reason: string): Promise<void> {
    await session.enqueueMutations({
      type: "cancelBookings",
      payload: { ...payload, reason: reason || null },
    });
    onCancelled?.();
  }

  const { control, submission, requestClose } = useTextSheetForm({
    limits: FIELD_LIMITS.CancelBookingsPayload.reason,
    initialText: "",
    saveText: cancelTargets,
    onClose,
  });

  const footer = (
    <>
      <ErrorBanner message={submission.errorMessage} />
      <Button
        label={
          laterDates.length > 0 ? `Cancel ${targets.length} ${pluralNoun}` : `Cancel this ${noun}`
        }
        variant="danger"
        isPending={submission.isPending}
        onPress={submission.run}
      />
    </>
  );
  return (
    <Sheet title={`Cancel ${noun}?`} footer={footer} onClose={requestClose}>
      <Text color="secondaryText">
        {formatStart(occurrence)}
        {laterDates.length > 0 && `, then ${formatDateList(laterDates)}`}.
        {scope === "following" && " It stops repeating."}
        {!isBooking && " Every rider loses their spot."} This can’t be undone.
      </Text>
      {isBooking && isLateToCancel(occurrence, context) && (
        <Banner
          tone="warning"
          icon="time-outline"
          message={`It starts in less than ${formatNoticePeriod(records)}, so this counts as a late cancellation.`}
        />
      )}
      <CancellationDelayBanner />
      {findEditableSeries(context, occurrence) && (
        <SeriesScopeControl scope={scope} onChange={setScope} />
      )}
      {isBooking && isStaff && scope === "single" && (
        <CancellationCauseChoice booking={occurrence} decision={decision} onChange={setDecision} />
      )}
      <CancellationPreview payload={payload} />
      <FormTextField control={control} name="text" label="Reason (optional)" enterKeyHint="done" />
    </Sheet>
  );
}
