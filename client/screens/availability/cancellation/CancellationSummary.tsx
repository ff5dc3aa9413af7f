import type { ReactNode } from "react";

import { Box } from "@/components/Box";
import { IllustratedMessage } from "@/components/IllustratedMessage";
import { EmptyArenaScene } from "@/components/illustrations/EmptyArenaScene";
import { Text } from "@/components/Text";
import { useRecords } from "@/hooks/useProfileSession";
import type { AgendaItem } from "@/lib/agenda";
import { listClientNames } from "@/lib/availability/cancellable-items";
import { summarizeItems } from "@/lib/format/item-counts";
import { formatCount, formatList } from "@/lib/format/text";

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
