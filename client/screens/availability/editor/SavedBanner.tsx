import type { ReactNode } from "react";

import type { SaveResult } from "@/components/booking/useReviewedSave";
import { Banner } from "@/components/messages/Banner";
import { UnsavedChangesBanner } from "@/components/status/UnsavedChangesBanner";
import { useMutationStatus } from "@/hooks/forms/useMutationStatus";
import { useRecords } from "@/hooks/useProfileSession";
import { summarizeItems } from "@/lib/bookings/descriptions";

export function SavedBanner({ mutationIds, cancelledItems }: SaveResult): ReactNode {
  const mutationStatus = useMutationStatus(mutationIds);
  const { bookings, groupClasses } = useRecords();
  // The server leaves a selected item booked if it fits by then.
  const selectedIds = new Set(cancelledItems.map(({ id }) => id));
  const summary = summarizeItems(
    [...bookings, ...groupClasses].filter(
      ({ id, state }) => state === "cancelled" && selectedIds.has(id),
    ),
  );
  const cancellationNote = summary && ` ${summary} cancelled.`;
  switch (mutationStatus) {
    case "unsent":
      return (
        <Banner
          tone="neutral"
          icon="cloud-upload-outline"
          message="Saved on this phone. Not sent yet."
        />
      );
    case "failed":
      return <UnsavedChangesBanner />;
    case "sent":
      return (
        <Banner tone="primary" icon="checkmark-circle" message={`Saved.${cancellationNote}`} />
      );
  }
}
