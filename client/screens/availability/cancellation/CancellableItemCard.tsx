import type { ReactNode } from "react";

import { Box } from "@/components/Box";
import { BookingCard } from "@/components/schedule/BookingCard";
import { GroupClassCard } from "@/components/schedule/GroupClassCard";
import { Text } from "@/components/Text";
import { useBarnTime } from "@/hooks/useClock";
import { type CancellableItem, isGroupClass } from "@/lib/availability/cancellable-items";
import { formatRelativeDate } from "@/lib/format/dates";

interface CancellableItemCardProps {
  item: CancellableItem;
  /** The item above this one; the first item of each date gets that date as its heading. */
  previousItem: CancellableItem | undefined;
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
      {isGroupClass(item) ? (
        <GroupClassCard groupClass={item} lead="time" />
      ) : (
        <BookingCard booking={item} lead="time" />
      )}
    </Box>
  );
}
