import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ScheduleCard, type ScheduleCardOptions } from "@/components/schedule/ScheduleCard";
import { useEventStatus } from "@/hooks/useEventStatus";
import { useRecords } from "@/hooks/useProfileSession";
import { formatShortList, joinDetails } from "@/lib/core/text";
import { type EventItem, getEventTimes, listEventHorseNames } from "@/lib/events/events";
import { formatCompactRange, formatDate } from "@/services/locale";

/** A longer note is read on the event's own screen. */
const MAX_NOTE_LENGTH = 40;

interface EventCardProps extends Pick<ScheduleCardOptions, "lead"> {
  event: EventItem;
}

export function EventCard({ event, lead }: EventCardProps): ReactNode {
  const navigation = useNavigation();
  const status = useEventStatus(event);
  const horseNames = listEventHorseNames(useRecords(), event);
  const details = joinDetails(
    event.start && formatCompactRange(getEventTimes(event)),
    event.endDate > event.date && `Until ${formatDate(event.endDate, "short")}`,
    formatShortList(horseNames),
    event.note.length <= MAX_NOTE_LENGTH && event.note,
  );
  return (
    <ScheduleCard
      lead={lead}
      date={event.date}
      start={event.start}
      tone="offSite"
      title={event.title}
      subtitle={details || "All day"}
      status={status}
      onPress={() => navigation.navigate("EventDetail", { barnEventId: event.id })}
    />
  );
}
