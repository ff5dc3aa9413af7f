import type { ReactNode } from "react";

import type { AgendaItem } from "@/lib/bookings/agenda";
import { CONFLICT_MESSAGES } from "@/lib/core/error-messages";
import { AffectedItemSection } from "@/screens/network/transfer/AffectedItemSection";
import type { BookingConflict } from "@/types/api.generated";

interface ConflictSectionProps {
  upcomingItems: AgendaItem[];
  conflicts: BookingConflict[];
}

export function ConflictSection({ upcomingItems, conflicts }: ConflictSectionProps): ReactNode {
  const reasonsById = new Map(
    conflicts.map(({ bookingId, code }) => [bookingId, CONFLICT_MESSAGES[code]]),
  );
  const items = upcomingItems.filter(({ id }) => reasonsById.has(id));
  return (
    <AffectedItemSection
      title="Would be double-booked"
      message={[...new Set(reasonsById.values())].join(" ")}
      tone="danger"
      items={items}
    />
  );
}
