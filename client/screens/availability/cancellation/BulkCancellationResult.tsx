import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { IconTile } from "@/components/IconTile";
import { IllustratedMessage } from "@/components/IllustratedMessage";
import { RainyPaddockScene } from "@/components/illustrations/RainyPaddockScene";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { UnsavedChangesBanner } from "@/components/status/UnsavedChangesBanner";
import type { AgendaItem } from "@/lib/agenda";
import type { CancellationFilter } from "@/lib/availability/cancellable-items";
import { summarizeItems } from "@/lib/members/upcoming";
import { useQueueStatus } from "@/screens/availability/editor/useQueueStatus";

interface BulkCancellationResultProps {
  items: AgendaItem[];
  filter: CancellationFilter;
}

export function BulkCancellationResult({
  items,
  filter: { trainerProfileId, venueId },
}: BulkCancellationResultProps): ReactNode {
  const navigation = useNavigation();
  const queueStatus = useQueueStatus();
  const itemCounts = summarizeItems(items);
  const outcome = {
    sent: {
      title: "Cancelled",
      message: `${itemCounts} cancelled. Each person gets one notification.`,
    },
    unsent: {
      title: "Not sent yet",
      message: `${itemCounts} cancelled on this phone. Nobody is told until you have signal.`,
    },
    failed: {
      title: "Check your changes",
      message: "A change didn’t go through. Review it to see whether it was this one.",
    },
  }[queueStatus];

  function openAvailabilityEditor(): void {
    if (trainerProfileId) navigation.navigate("LessonHours", { trainerProfileId });
    else if (venueId) navigation.navigate("EditVenue", { venueId });
    else navigation.navigate("BarnHours");
  }

  return (
    <>
      <UnsavedChangesBanner />
      <IllustratedMessage illustration={<RainyPaddockScene />} {...outcome} />
      <RowGroup>
        <ListRow
          title="Stop new bookings"
          subtitle="The freed times can be booked again until you close these days."
          leading={<IconTile icon="lock-closed-outline" tone="warning" />}
          onPress={openAvailabilityEditor}
        />
      </RowGroup>
    </>
  );
}
