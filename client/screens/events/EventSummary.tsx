import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import { DateTile } from "@/components/calendar/DateTile";
import { StatusChip } from "@/components/messages/StatusChip";
import { useEventStatus } from "@/hooks/useEventStatus";
import { getEventTimes } from "@/lib/events/events";
import { formatCompactRange, formatDateRange } from "@/services/locale";
import type { BarnEventRecord } from "@/types/api.generated";

export function EventSummary({ event }: { event: BarnEventRecord }): ReactNode {
  const status = useEventStatus(event);
  return (
    <Card accent="offSite" gap="m">
      <Box flexDirection="row" alignItems="center" gap="l">
        <DateTile date={event.startDate} tone="offSite" />
        <Box flex={1} gap="xs">
          <Text role="heading" variant="title">
            {event.title}
          </Text>
          <Text variant="strong">{formatCompactRange(getEventTimes(event))}</Text>
          <Text variant="secondary">{formatDateRange(event.startDate, event.endDate)}</Text>
        </Box>
      </Box>
      {event.note ? <Text selectable>{event.note}</Text> : null}
      {status && (
        <Box alignItems="flex-start">
          <StatusChip {...status} />
        </Box>
      )}
    </Card>
  );
}
