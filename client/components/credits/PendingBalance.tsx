import type { ReactNode } from "react";

import { Banner } from "@/components/messages/Banner";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import type { LedgerQuery } from "@/hooks/bookings/useLedgers";
import { useIsBackfilling } from "@/hooks/useProfileSession";

/** Says why `query` has no result, unless it is only being read. */
export function PendingBalance({ query }: { query: LedgerQuery }): ReactNode {
  const isBackfilling = useIsBackfilling();
  if (!isBackfilling) return <ErrorBanner message={query.errorMessage} onRetry={query.retry} />;
  return (
    <Banner
      tone="neutral"
      icon="cloud-download-outline"
      message="Older history is still arriving. The numbers appear once it’s all here."
    />
  );
}
