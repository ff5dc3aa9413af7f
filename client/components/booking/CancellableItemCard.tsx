import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { AgendaCard } from "@/components/schedule/AgendaCard";
import { useBarnTime } from "@/hooks/useClock";
import type { AgendaItem } from "@/lib/bookings/agenda";
import { formatRelativeDate } from "@/services/locale";

interface CancellableItemCardProps {
  item: AgendaItem;
  /** The item above this one; the first item of each date gets that date as its heading. */
  previousItem: AgendaItem | undefined;
}

export function CancellableItemCard({ item, previousItem }: CancellableItemCardProps): ReactNode {
  const now = useBarnTime();
  return (
    <Box gap="s">
      {item.date !== previousItem?.date && (
        <Text role="heading" variant="label" color="secondaryText">
          {formatRelativeDate(item.date, now.date)}
        </Text>
      )}
      <AgendaCard item={item} lead="time" />
    </Box>
  );
}
