import type { ReactNode } from "react";

import type { AgendaItem } from "@/lib/agenda";
import { CONFLICT_MESSAGES } from "@/lib/format/errors";
import { AffectedItemSection } from "@/screens/network/AffectedItemSection";
import type { BookingConflict } from "@/services/api/types.generated";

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
