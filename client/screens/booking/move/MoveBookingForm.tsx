import { type ReactNode, useState } from "react";

import { BookingFooter } from "@/components/booking/BookingFooter";
import { LocationRows } from "@/components/booking/LocationRows";
import { SeriesPreview } from "@/components/booking/SeriesPreview";
import { SeriesScopeControl } from "@/components/booking/SeriesScopeControl";
import { Screen } from "@/components/layout/Screen";
import { RowGroup } from "@/components/lists/RowGroup";
import { BookingCard } from "@/components/schedule/BookingCard";
import { AccessBanner } from "@/components/status/AccessBanner";
import { useDiscardGuard } from "@/hooks/forms/useDiscardGuard";
import { useEditBase } from "@/hooks/forms/useEditBase";
import { useAction } from "@/hooks/useAction";
import { useProfileSession } from "@/hooks/useProfileSession";
import { formatBookingCount } from "@/lib/bookings/descriptions";
import type { BookingContext } from "@/lib/bookings/forms/form";
import { findLocationStep } from "@/lib/bookings/location";
import { findEditableSeries, removeEntries, type SeriesScope } from "@/lib/bookings/series/series";
import { CONFLICT_MESSAGES } from "@/lib/core/error-messages";
import {
  type MoveEdits,
  type MoveForm,
  resolveMoveForm,
  omitUpcomingLimit,
} from "@/screens/booking/move/move-form";
import { findMoveWarning } from "@/screens/booking/move/move-warning";
import { MoveTargetPicker } from "@/screens/booking/move/MoveTargetPicker";
import { formatDate, formatStart } from "@/services/locale";
import type { BookingRecord } from "@/types/api.generated";

function formatSubmitLabel({ target, targets }: MoveForm): string {
  if (targets.length > 1) return `Move ${formatBookingCount(targets.length, target)}`;
  return `Move to ${formatStart(target)}`;
}

interface MoveBookingFormProps {
  booking: BookingRecord;
  context: BookingContext;
}

export function MoveBookingForm({ booking, context }: MoveBookingFormProps): ReactNode {
  const session = useProfileSession();
  const base = useEditBase();
  const [edits, setEdits] = useState<MoveEdits>({});
  const [scope, setScope] = useState<SeriesScope>("single");
  const series = findEditableSeries(context, booking);
  const form = resolveMoveForm(context, booking, edits, scope === "following" ? series : undefined);
  const { target, targets, drafts, preview } = form;
  const [conflict] = form.conflicts;
  const hasChanges = drafts.length > 0;
  const leaveScreen = useDiscardGuard(hasChanges);
  const updateEdits = (changes: MoveEdits): void => setEdits({ ...edits, ...changes });

  const move = useAction(async () => {
    await session.enqueueMutations(
      ...drafts.map((draft) => ({ ...draft, baseRevision: base.revision })),
    );
    leaveScreen();
  });

  const footer = (
    <BookingFooter
      label={formatSubmitLabel(form)}
      bookings={targets}
      status={move}
      missingStep={findLocationStep(target) ?? (hasChanges ? undefined : "Pick what to change")}
      conflictMessage={hasChanges && conflict ? CONFLICT_MESSAGES[conflict.code] : undefined}
      warning={hasChanges ? findMoveWarning(booking, form, context) : undefined}
      onPress={move.run}
    />
  );
  return (
    <Screen
      title={booking.kind === "lesson" ? "Move lesson" : "Move training day"}
      subtitle={`From ${formatDate(booking.date, "long")}`}
      footer={footer}
    >
      <AccessBanner />
      <BookingCard booking={booking} lead="date" />
      {series && <SeriesScopeControl scope={scope} onChange={setScope} />}
      <MoveTargetPicker
        target={target}
        context={removeEntries(omitUpcomingLimit(context), targets)}
        onChange={updateEdits}
      />
      {preview && <SeriesPreview {...preview} occurrences={targets} />}
      <RowGroup>
        <LocationRows location={target} onChange={updateEdits} />
      </RowGroup>
    </Screen>
  );
}
