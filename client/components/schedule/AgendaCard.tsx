import type { ReactNode } from "react";

import { BookingCard } from "@/components/schedule/BookingCard";
import { GroupClassCard } from "@/components/schedule/GroupClassCard";
import type { ScheduleCardOptions } from "@/components/schedule/ScheduleCard";
import { WaitlistCard } from "@/components/schedule/WaitlistCard";
import type { AgendaItem } from "@/lib/bookings/agenda";

interface AgendaCardProps extends ScheduleCardOptions {
  item: AgendaItem;
}

export function AgendaCard({ item, ...options }: AgendaCardProps): ReactNode {
  switch (item.type) {
    case "booking":
      return <BookingCard booking={item} {...options} />;
    case "groupClass":
      return <GroupClassCard groupClass={item} {...options} />;
    case "waitlist":
      return <WaitlistCard item={item} {...options} />;
  }
}
