import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import { DatedHeading } from "@/components/calendar/DatedHeading";
import { StatusChip } from "@/components/messages/StatusChip";
import { useEventStatus } from "@/hooks/useEventStatus";
import { getEventTimes } from "@/lib/events/events";
import { formatCompactRange, formatDateRange } from "@/services/locale";
import type { BarnEventRecord } from "@/types/api.generated";

export function EventSummary({ event }: { event: BarnEventRecord }): ReactNode {
  const status = useEventStatus(event);
  return (
    <Card accent="offSite" gap="m">
      <DatedHeading
        date={event.startDate}
        tone="offSite"
        title={event.title}
        timeText={formatCompactRange(getEventTimes(event))}
        dateText={formatDateRange(event.startDate, event.endDate)}
      />
      {event.note ? <Text selectable>{event.note}</Text> : null}
      {status && (
        <Box alignItems="flex-start">
          <StatusChip {...status} />
        </Box>
      )}
    </Card>
  );
}
