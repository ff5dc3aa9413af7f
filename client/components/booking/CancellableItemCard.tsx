import type { ReactNode } from "react";

import { Box } from "@/components/Box";
import { AgendaCard } from "@/components/schedule/AgendaCard";
import { Text } from "@/components/Text";
import { useBarnTime } from "@/hooks/useClock";
import type { AgendaItem } from "@/lib/agenda";
import { formatRelativeDate } from "@/lib/format/dates";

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
