import { type ReactNode, useState } from "react";

import { BookingFooter } from "@/components/booking/BookingFooter";
import { LocationRows } from "@/components/booking/LocationRows";
import { SeriesPreview } from "@/components/booking/SeriesPreview";
import { SeriesScopeControl } from "@/components/booking/SeriesScopeControl";
import { SkippedDates } from "@/components/booking/SkippedDates";
import { Screen } from "@/components/layout/Screen";
import { RowGroup } from "@/components/lists/RowGroup";
import { BookingCard } from "@/components/schedule/BookingCard";
import { AccessBanner } from "@/components/status/AccessBanner";
import { useAction } from "@/hooks/useAction";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useEditBase } from "@/hooks/useEditBase";
import { useProfileSession } from "@/hooks/useProfileSession";
import { formatBookingCount } from "@/lib/bookings/descriptions";
import type { BookingContext } from "@/lib/bookings/forms/form";
import { findLocationStep } from "@/lib/bookings/location";
import { findEditableSeries, removeEntries, type SeriesScope } from "@/lib/bookings/series";
import { CONFLICT_MESSAGES } from "@/lib/core/error-messages";
import {
  type MoveEdits,
  type MoveForm,
  resolveMoveForm,
  omitUpcomingLimit,
} from "@/screens/booking/move/move-form";
import { findMoveWarning } from "@/screens/booking/move/move-warning";
import { MoveTargetPicker } from "@/screens/booking/move/MoveTargetPicker";
import { formatDate, formatDateList, formatStart } from "@/services/locale";
import type { BookingRecord } from "@/types/api.generated";

const MAX_NAMED_DATE_COUNT = 3;

function formatSubmitLabel({ target, targets }: MoveForm): string {
  if (targets.length > 1) return `Move ${formatBookingCount(targets.length, target)}`;
  return `Move to ${formatStart(target)}`;
}

function describeConflicts({ target, plan: { skipped } }: MoveForm): string | undefined {
  const [conflict] = skipped;
  if (!conflict) return undefined;
  if (conflict.id === target.id) return CONFLICT_MESSAGES[conflict.code];
  const dates =
    skipped.length > MAX_NAMED_DATE_COUNT
      ? `${skipped.length} later dates`
      : formatDateList(skipped.map(({ date }) => date));
  return `${dates} won’t fit. Pick again, or move only this one.`;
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
  const { target, targets, drafts, editedSeries } = form;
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
      bookings={form.plan.accepted}
      status={move}
      missingStep={findLocationStep(target) ?? (hasChanges ? undefined : "Pick what to change")}
      conflictMessage={hasChanges ? describeConflicts(form) : undefined}
      warning={hasChanges ? findMoveWarning(booking, target, context) : undefined}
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
      {editedSeries && <SeriesPreview series={editedSeries} occurrences={targets} />}
      {targets.length > 1 && (
        <SkippedDates title="Dates that don’t fit" skipped={form.plan.skipped} />
      )}
      <RowGroup>
        <LocationRows location={target} onChange={updateEdits} />
      </RowGroup>
    </Screen>
  );
}
