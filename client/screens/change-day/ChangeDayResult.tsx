import type { ReactNode } from "react";

import { RidersToCallSection } from "@/components/contacts/RidersToCall";
import { RainyPaddockScene } from "@/components/illustrations/RainyPaddockScene";
import { SignpostScene } from "@/components/illustrations/SignpostScene";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { UnsavedChangesBanner } from "@/components/status/UnsavedChangesBanner";
import { useMutationStatus } from "@/hooks/forms/useMutationStatus";
import { useRecords } from "@/hooks/useProfileSession";
import { summarizeItems } from "@/lib/bookings/descriptions";
import { describeClosure, describeOutcome } from "@/screens/change-day/descriptions";
import { type DayChange, listChangedItems } from "@/screens/change-day/form";

export interface SubmittedChange {
  change: DayChange;
  hasClosure: boolean;
  mutationIds: string[];
}

interface ChangeDayResultProps extends SubmittedChange {
  onContinue: (itemIds: string[]) => void;
}

export function ChangeDayResult({
  change,
  hasClosure,
  mutationIds,
  onContinue,
}: ChangeDayResultProps): ReactNode {
  const records = useRecords();
  const mutationStatus = useMutationStatus(mutationIds);
  const changedItems = listChangedItems(records, change);
  const summary = describeOutcome(change, changedItems);
  const unchangedTitle = hasClosure ? "Saved" : "Nothing changed";
  const outcome = {
    sent: {
      title: changedItems.length > 0 ? "The day is changed" : unchangedTitle,
      message: summary,
    },
    unsent: {
      title: "Not sent yet",
      message: `${summary} It’s only on this phone, and nobody is told until you have signal.`,
    },
    failed: {
      title: "Not everything went through",
      message: "Review it to see what wasn’t saved, and why.",
    },
  }[mutationStatus];
  const unfitItems = change.rows
    .filter(({ blocker }) => blocker && blocker !== "unchanged")
    .map(({ item }) => item);
  return (
    <>
      <UnsavedChangesBanner />
      <IllustratedMessage
        illustration={change.action === "cancel" ? <RainyPaddockScene /> : <SignpostScene />}
        {...outcome}
      />
      {mutationStatus !== "failed" && (hasClosure || unfitItems.length > 0) && (
        <RowGroup>
          {unfitItems.length > 0 && (
            <ListRow
              title={`${summarizeItems(unfitItems)} didn’t fit`}
              subtitle="Still booked as before. Decide what to do."
              leading={<IconTile icon="alert-circle-outline" tone="warning" />}
              onPress={() => onContinue(unfitItems.map(({ id }) => id))}
            />
          )}
          {hasClosure && (
            <ListRow
              title="No new bookings"
              subtitle={describeClosure(records, change)}
              leading={<IconTile icon="lock-closed-outline" tone="neutral" />}
            />
          )}
        </RowGroup>
      )}
      <RidersToCallSection />
    </>
  );
}
