import type { ReactNode } from "react";

import { ScheduleCard, type ScheduleCardOptions } from "@/components/schedule/ScheduleCard";
import { useProfileState, useRecords } from "@/hooks/useProfileSession";
import type { WaitlistItem } from "@/lib/agenda";
import { UNSENT_STATUS } from "@/lib/format/bookings";
import { formatTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { getProfileName } from "@/lib/selectors";

interface WaitlistCardProps extends ScheduleCardOptions {
  item: WaitlistItem;
}

export function WaitlistCard({ item, ...options }: WaitlistCardProps): ReactNode {
  const records = useRecords();
  const { id, position } = item.entry;
  const isUnsent = useProfileState(({ unsentIds }) => unsentIds.has(id));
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
      status={isUnsent ? UNSENT_STATUS : { label, tone: "class" }}
    />
  );
}
