import type { ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { UnsavedChangesBanner } from "@/components/status/UnsavedChangesBanner";
import type { AgendaItem } from "@/lib/agenda";
import { summarizeItems } from "@/lib/members/upcoming";
import { useQueueStatus } from "@/screens/availability/editor/useQueueStatus";

interface SavedBannerProps {
  cancelledItems: AgendaItem[];
}

export function SavedBanner({ cancelledItems }: SavedBannerProps): ReactNode {
  const queueStatus = useQueueStatus();
  const cancellationNote =
    cancelledItems.length > 0 ? ` ${summarizeItems(cancelledItems)} cancelled.` : "";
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
