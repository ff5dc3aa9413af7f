import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { SaveResult } from "@/components/booking/useReviewedSave";
import { RidersToCallSection } from "@/components/contacts/RidersToCall";
import { RainyPaddockScene } from "@/components/illustrations/RainyPaddockScene";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { UnsavedChangesBanner } from "@/components/status/UnsavedChangesBanner";
import type { CancellationFilter } from "@/lib/bookings/cancellation";
import { summarizeItems } from "@/lib/bookings/descriptions";
import { useMutationStatus } from "@/screens/availability/useMutationStatus";

interface BulkCancellationResultProps extends SaveResult {
  filter: CancellationFilter;
}

export function BulkCancellationResult({
  mutationIds,
  cancelledItems,
  filter: { trainerProfileId, venueId },
}: BulkCancellationResultProps): ReactNode {
  const navigation = useNavigation();
  const mutationStatus = useMutationStatus(mutationIds);
  const itemCounts = summarizeItems(cancelledItems);
  const outcome = {
    sent: {
      title: "Cancelled",
      message: `${itemCounts} cancelled.`,
    },
    unsent: {
      title: "Not sent yet",
      message: `${itemCounts} cancelled on this phone. Nobody is told until you have signal.`,
    },
    failed: {
      title: "Not cancelled",
      message: "The cancellation didn’t go through. Review it to see why.",
    },
  }[mutationStatus];

  function openAvailabilityEditor(): void {
    if (trainerProfileId) navigation.navigate("LessonHours", { trainerProfileId });
    else if (venueId) navigation.navigate("EditVenue", { venueId });
    else navigation.navigate("BarnHours");
  }

  return (
    <>
      <UnsavedChangesBanner />
      <IllustratedMessage illustration={<RainyPaddockScene />} {...outcome} />
      <RidersToCallSection />
      {mutationStatus !== "failed" && (
        <RowGroup>
          <ListRow
            title="Stop new bookings"
            subtitle="The freed times can be booked again until you close these days."
            leading={<IconTile icon="lock-closed-outline" tone="warning" />}
            onPress={openAvailabilityEditor}
          />
        </RowGroup>
      )}
    </>
  );
}
