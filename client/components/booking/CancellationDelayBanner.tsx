import type { ReactNode } from "react";

import { Banner } from "@/components/messages/Banner";
import { useCancellationDelayWarning } from "@/hooks/bookings/useCancellationDelayWarning";

export function CancellationDelayBanner(): ReactNode {
  const warning = useCancellationDelayWarning();
  return warning ? <Banner tone="neutral" icon="cloud-offline-outline" message={warning} /> : null;
}
