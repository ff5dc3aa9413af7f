import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { EmptyArenaScene } from "@/components/illustrations/EmptyArenaScene";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { useRecords } from "@/hooks/useProfileSession";
import type { AgendaItem } from "@/lib/bookings/agenda";
import { listClientNames } from "@/lib/bookings/cancellation";
import { summarizeItems } from "@/lib/bookings/descriptions";
import { formatCount, formatList } from "@/lib/core/text";

interface CancellationSummaryProps {
  items: AgendaItem[];
}

/** Says what would be cancelled and who is affected. */
export function CancellationSummary({ items }: CancellationSummaryProps): ReactNode {
  const clientNames = listClientNames(useRecords(), items);
  if (items.length === 0) {
    return (
      <IllustratedMessage
        illustration={<EmptyArenaScene />}
        title="Nothing booked"
        message="No upcoming lesson, class or training day matches. Try other days."
      />
    );
  }
  return (
    <Box gap="xs" padding="l" borderRadius="card" backgroundColor="warningTint">
      <Text variant="section" color="warning">
        {summarizeItems(items)}
      </Text>
      {clientNames.length > 0 && (
        <Text variant="secondary" color="warning">
          {formatCount(clientNames.length, "client")}: {formatList(clientNames)}
        </Text>
      )}
    </Box>
  );
}
