import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Button } from "@/components/buttons/Button";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import type { RuleContext } from "@/lib/booking-rules/rules";
import { findNextFreeDate, type SlotQuery } from "@/lib/booking-rules/slots";
import { getNoSlotsCause, type NoSlotsCause } from "@/lib/bookings/forms/lesson";
import { formatDate } from "@/services/locale";

const CAUSE_MESSAGES: Record<NoSlotsCause, string> = {
  barnClosed: "The barn is closed that day.",
  trainerOff: "The trainer isn’t teaching that day.",
  horseResting: "The horse is resting that day.",
  horse: "The trainer has time, but the horse isn’t free.",
  venue: "The venue isn’t free. Try another venue below.",
  noTimeLeft: "Every time is taken or has passed.",
};

interface NoSlotsCardProps {
  query: SlotQuery;
  context: RuleContext;
  onChangeDate: (date: string) => void;
}

export function NoSlotsCard({ query, context, onChangeDate }: NoSlotsCardProps): ReactNode {
  const nextFreeDate = findNextFreeDate(query, context);
  return (
    <Card padding="none">
      <ListRow
        title={nextFreeDate ? "No free times" : "No free times from this day on"}
        subtitle={CAUSE_MESSAGES[getNoSlotsCause(query, context)]}
        leading={<IconTile icon="calendar-clear-outline" tone="neutral" />}
      />
      {nextFreeDate !== undefined && (
        <Box padding="l" paddingTop="none">
          <Button
            variant="tinted"
            label={`Next free day: ${formatDate(nextFreeDate, "short")}`}
            onPress={() => onChangeDate(nextFreeDate)}
          />
        </Box>
      )}
    </Card>
  );
}
