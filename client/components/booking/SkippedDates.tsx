import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import type { SkippedEntry } from "@/lib/bookings/series/series";
import { groupByKey } from "@/lib/core/collections";
import { CONFLICT_MESSAGES } from "@/lib/core/error-messages";
import { formatCount } from "@/lib/core/text";
import { formatDateList } from "@/services/locale";

interface SkippedDatesProps {
  skipped: SkippedEntry[];
  title?: string;
}

/** Names the dates that break a booking rule, grouped by the reason. */
export function SkippedDates({
  skipped,
  title = `${formatCount(skipped.length, "date")} will be skipped`,
}: SkippedDatesProps): ReactNode {
  if (skipped.length === 0) return null;
  const entriesByReason = groupByKey(skipped, ({ code }) => CONFLICT_MESSAGES[code]);
  return (
    <Box aria-live="polite" gap="xs" padding="m" borderRadius="card" backgroundColor="warningTint">
      <Text variant="strong" color="warning">
        {title}
      </Text>
      {[...entriesByReason].map(([reason, entries]) => (
        <Text key={reason} variant="secondary" color="warning">
          {`${formatDateList([...new Set(entries.map(({ date }) => date))])}: ${reason}`}
        </Text>
      ))}
    </Box>
  );
}
