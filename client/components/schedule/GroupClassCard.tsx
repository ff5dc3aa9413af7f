import type { ReactNode } from "react";

import { ScheduleCard, type ScheduleCardOptions } from "@/components/schedule/ScheduleCard";
import { useProfileState, useRecords } from "@/hooks/useProfileSession";
import { CANCELLED_STATUS, findLocationName, UNSENT_STATUS } from "@/lib/format/bookings";
import { formatTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { countTakenSeats, getProfileName } from "@/lib/selectors";
import type { GroupClassRecord } from "@/services/api/types.generated";

interface GroupClassCardProps extends ScheduleCardOptions {
  groupClass: GroupClassRecord;
}

export function GroupClassCard({ groupClass, lead, ...options }: GroupClassCardProps): ReactNode {
  const records = useRecords();
  const isUnsent = useProfileState(({ unsentIds }) => unsentIds.has(groupClass.id));
  const isCancelled = groupClass.state === "cancelled";
  const sentStatus = isCancelled ? CANCELLED_STATUS : undefined;
  const seatSummary = `${countTakenSeats(records, groupClass.id)} of ${groupClass.capacity}`;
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
      status={isUnsent ? UNSENT_STATUS : sentStatus}
    />
  );
}
