import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ScheduleCard } from "@/components/schedule/ScheduleCard";
import { useIsUnsent, useProfile, useRecords } from "@/hooks/useProfileSession";
import {
  findBookingStatus,
  getActivityName,
  getBookingTitle,
  getBookingTone,
  UNSENT_STATUS,
} from "@/lib/bookings/descriptions";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { getProfileName } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import { isClient, isTrainer } from "@/lib/permissions";
import { formatTime } from "@/services/locale";
import type { BookingRecord } from "@/types/api.generated";

function formatSubtitle(records: BarnRecords, booking: BookingRecord, viewer: Profile): string {
  const trainerName = !isTrainer(viewer) && getProfileName(records, booking.trainerProfileId);
  return joinDetails(
    booking.start && formatTime(booking.start),
    trainerName,
    describeActivity(records, booking, viewer),
    booking.trainingOutcome && booking.trainerNote,
    booking.cancellationReason,
  );
}

/** Gives what the title omits, which names the activity for a client and the rider for staff. */
function describeActivity(records: BarnRecords, booking: BookingRecord, viewer: Profile): string {
  if (booking.kind === "training") {
    return isTrainer(viewer) ? getProfileName(records, booking.clientProfileId) : "";
  }
  if (isClient(viewer)) return joinDetails(booking.groupClassId && "Class spot", booking.horseName);
  const activityName = getActivityName(records, booking);
  if (booking.groupClassId) return `Class: ${activityName}`;
  return isTrainer(viewer) ? activityName : "";
}

/** The chip always gives the outcome, so the subtitle says when a change is unsent. */
export function HistoryCard({ booking }: { booking: BookingRecord }): ReactNode {
  const navigation = useNavigation();
  const records = useRecords();
  const viewer = useProfile();
  const isUnsent = useIsUnsent(booking.id);
  return (
    <ScheduleCard
      lead="date"
      date={booking.date}
      start={booking.start}
      tone={getBookingTone(records, booking)}
      title={getBookingTitle(records, booking, viewer)}
      subtitle={isUnsent ? UNSENT_STATUS.label : formatSubtitle(records, booking, viewer)}
      status={findBookingStatus(records, booking, false)}
      onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}
    />
  );
}
