import type { ReactNode } from "react";

import { ScheduleCard, type ScheduleCardOptions } from "@/components/schedule/ScheduleCard";
import { useProblemDescriptions } from "@/hooks/bookings/useScheduleProblems";
import { useIsUnsent, useRecords } from "@/hooks/useProfileSession";
import { CANCELLED_STATUS, UNSENT_STATUS } from "@/lib/bookings/descriptions";
import { findLocationName } from "@/lib/bookings/location";
import { countTakenSeats, getProfileName } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import { formatTime } from "@/services/locale";
import type { GroupClassRecord } from "@/types/api.generated";

interface GroupClassCardProps extends ScheduleCardOptions {
  groupClass: GroupClassRecord;
}

export function GroupClassCard({ groupClass, lead, ...options }: GroupClassCardProps): ReactNode {
  const records = useRecords();
  const problemDescriptions = useProblemDescriptions(groupClass);
  const isUnsent = useIsUnsent(groupClass.id);
  const isCancelled = groupClass.state === "cancelled";
  const sentStatus = isCancelled ? CANCELLED_STATUS : undefined;
  // No-break spaces keep the count on one line.
  const seatSummary = `${countTakenSeats(records, groupClass.id)}\u00A0of\u00A0${groupClass.capacity}`;
  return (
    <ScheduleCard
      {...options}
      lead={lead}
      date={groupClass.date}
      start={groupClass.start}
      tone={isCancelled ? "neutral" : "class"}
      title={joinDetails(groupClass.title, !isCancelled && seatSummary)}
      subtitle={joinDetails(
        lead === "date" && formatTime(groupClass.start),
        getProfileName(records, groupClass.trainerProfileId),
        lead === "time" && findLocationName(records, groupClass),
      )}
      problemDescriptions={problemDescriptions}
      status={isUnsent ? UNSENT_STATUS : sentStatus}
    />
  );
}
