import type { ReactNode } from "react";

import { ScheduleCard, type ScheduleCardOptions } from "@/components/schedule/ScheduleCard";
import { useProblemDescriptions } from "@/hooks/bookings/useScheduleProblems";
import { useIsUnsent, useRecords } from "@/hooks/useProfileSession";
import type { WaitlistItem } from "@/lib/bookings/agenda";
import { UNSENT_STATUS } from "@/lib/bookings/descriptions";
import { getProfileName } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import { formatTime } from "@/services/locale";

interface WaitlistCardProps extends ScheduleCardOptions {
  item: WaitlistItem;
}

export function WaitlistCard({ item, ...options }: WaitlistCardProps): ReactNode {
  const records = useRecords();
  const problemDescriptions = useProblemDescriptions(item);
  const { id, position } = item.entry;
  const isUnsent = useIsUnsent(id);
  // The position is 0 between the server's acceptance and the next pull.
  const label = position > 0 ? `Waitlist #${position}` : "Waitlist";
  return (
    <ScheduleCard
      {...options}
      date={item.date}
      start={item.start}
      tone="class"
      title={item.title}
      subtitle={joinDetails(
        options.lead === "date" && formatTime(item.start),
        getProfileName(records, item.trainerProfileId),
      )}
      problemDescriptions={problemDescriptions}
      status={isUnsent ? UNSENT_STATUS : { label, tone: "class" }}
    />
  );
}
