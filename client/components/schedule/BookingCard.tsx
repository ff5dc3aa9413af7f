import type { ReactNode } from "react";

import { ScheduleCard, type ScheduleCardOptions } from "@/components/schedule/ScheduleCard";
import { useProblemDescriptions } from "@/hooks/bookings/useScheduleProblems";
import { useIsUnsent, useProfile, useRecords } from "@/hooks/useProfileSession";
import {
  findBookingStatus,
  getActivityName,
  getBookingTitle,
  getBookingTone,
} from "@/lib/bookings/descriptions";
import { findLocationName } from "@/lib/bookings/location";
import { getProfileName } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import { isTrainer } from "@/lib/permissions";
import { formatTime } from "@/services/locale";
import type { BookingRecord } from "@/types/api.generated";

interface BookingCardProps extends ScheduleCardOptions {
  booking: BookingRecord;
}

export function BookingCard({ booking, lead, ...options }: BookingCardProps): ReactNode {
  const records = useRecords();
  const problemDescriptions = useProblemDescriptions(booking);
  const viewer = useProfile();
  const isUnsent = useIsUnsent(booking.id);
  const subtitle = joinDetails(
    lead === "date" && (booking.start ? formatTime(booking.start) : "All day"),
    isTrainer(viewer) && booking.kind === "lesson" && getActivityName(records, booking),
    booking.trainerProfileId !== viewer.id && getProfileName(records, booking.trainerProfileId),
    (lead === "time" || isTrainer(viewer)) && findLocationName(records, booking),
    booking.trainingOutcome && booking.trainerNote,
  );
  return (
    <ScheduleCard
      {...options}
      lead={lead}
      date={booking.date}
      start={booking.start}
      tone={getBookingTone(records, booking)}
      title={getBookingTitle(records, booking, viewer)}
      subtitle={subtitle}
      problemDescriptions={problemDescriptions}
      status={findBookingStatus(records, booking, isUnsent)}
    />
  );
}
