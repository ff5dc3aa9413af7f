import type { ReactNode } from "react";

import { ChoiceRow } from "@/components/forms/ChoiceRow";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import type { AgendaItem } from "@/lib/bookings/agenda";
import { getBookingTitle } from "@/lib/bookings/descriptions";
import { formatBarnDate, formatStart } from "@/services/locale";

interface CancellationOptionRowProps {
  item: AgendaItem;
  isSelected: boolean;
  onPress: () => void;
}

export function CancellationOptionRow({
  item,
  ...rowProps
}: CancellationOptionRowProps): ReactNode {
  const records = useRecords();
  const viewer = useProfile();
  return (
    <ChoiceRow
      {...rowProps}
      role="checkbox"
      label={item.type === "booking" ? getBookingTitle(records, item, viewer) : item.title}
      description={`${formatStart(item)}\nBooked ${formatBarnDate(item.createdAt, records.barn)}`}
    />
  );
}
