import type { ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { UnsavedChangesBanner } from "@/components/status/UnsavedChangesBanner";
import type { CancellableItem } from "@/lib/availability/cancellable-items";
import { formatItemCounts } from "@/lib/format/availability";
import { useQueueStatus } from "@/screens/availability/editor/useQueueStatus";

interface SavedBannerProps {
  cancelledItems: CancellableItem[];
}

export function SavedBanner({ cancelledItems }: SavedBannerProps): ReactNode {
  const queueStatus = useQueueStatus();
  const cancellationNote =
    cancelledItems.length > 0 ? ` ${formatItemCounts(cancelledItems)} cancelled.` : "";
  switch (queueStatus) {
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
