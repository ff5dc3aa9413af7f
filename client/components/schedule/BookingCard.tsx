import type { ReactNode } from "react";

import { ScheduleCard, type ScheduleCardLead } from "@/components/schedule/ScheduleCard";
import { useProfile, useProfileState, useRecords } from "@/hooks/useProfileSession";
import {
  findBookingStatus,
  findLocationName,
  getActivityName,
  getBookingTitle,
  getBookingTone,
} from "@/lib/format/bookings";
import { formatTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { getProfileName } from "@/lib/selectors";
import type { BookingRecord } from "@/services/api/types.generated";

interface BookingCardProps {
  booking: BookingRecord;
  lead: ScheduleCardLead;
  onPress?: () => void;
}

export function BookingCard({ booking, lead, onPress }: BookingCardProps): ReactNode {
  const records = useRecords();
  const { role } = useProfile();
  const isUnsent = useProfileState(({ unsentIds }) => unsentIds.has(booking.id));
  const subtitle = joinDetails(
    lead === "date" && (booking.start ? formatTime(booking.start) : "All day"),
    role === "trainer" && booking.kind === "lesson" && getActivityName(records, booking),
    role !== "trainer" && getProfileName(records, booking.trainerProfileId),
    (lead === "time" || role === "trainer") && findLocationName(records, booking),
  );
  return (
    <ScheduleCard
      lead={lead}
      date={booking.date}
      start={booking.start}
      tone={getBookingTone(records, booking)}
      title={getBookingTitle(records, booking, role)}
      subtitle={subtitle}
      status={findBookingStatus(records, booking, isUnsent)}
      onPress={onPress}
    />
  );
}
