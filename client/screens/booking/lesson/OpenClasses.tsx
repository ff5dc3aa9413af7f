import type { ReactNode } from "react";

import { Section } from "@/components/lists/Section";
import type { BookingContext } from "@/lib/bookings/forms/form";
import { sortChronologically } from "@/lib/core/collections";
import { joinDetails } from "@/lib/core/text";
import { hasClassStarted } from "@/lib/group-classes/roster";
import { ClassOfferCard } from "@/screens/booking/lesson/ClassOfferCard";
import { formatDate, formatTime } from "@/services/locale";

const MAX_CLASS_COUNT = 20;

/** The next classes for all clients, shown to a client who has no lesson times to pick from. */
export function OpenClasses({ context }: { context: BookingContext }): ReactNode {
  const groupClasses = context.records.groupClasses.filter(
    (groupClass) =>
      groupClass.state === "booked" &&
      groupClass.audience === "allClients" &&
      !hasClassStarted(groupClass, context.now),
  );
  if (context.isStaff || groupClasses.length === 0) return null;
  return (
    <Section title="Classes for all clients">
      {sortChronologically(groupClasses)
        .slice(0, MAX_CLASS_COUNT)
        .map((groupClass) => (
          <ClassOfferCard
            key={groupClass.id}
            groupClass={groupClass}
            details={joinDetails(
              formatDate(groupClass.date, "short"),
              formatTime(groupClass.start),
            )}
            context={context}
          />
        ))}
    </Section>
  );
}
