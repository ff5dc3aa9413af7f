import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { SignpostScene } from "@/components/illustrations/SignpostScene";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { useProfile, useProfileState, useRecords } from "@/hooks/useProfileSession";
import { findById } from "@/lib/core/collections";
import { getProfileName } from "@/lib/core/selectors";
import { isStaff } from "@/lib/permissions";
import { formatStart } from "@/services/locale";

/** Says as much as the phone knows of a booking that it does not hold. */
export function MissingBooking({ bookingId }: { bookingId: string }): ReactNode {
  const navigation = useNavigation();
  const records = useRecords();
  const viewer = useProfile();
  const hasFullHistory = useProfileState(({ deviceProfile }) => deviceProfile.backfill === null);
  const busyBooking = findById(records.busyBookings, bookingId);
  // A message never arrives before its booking, so that booking was the viewer's.
  const hasMessage = records.notifications.some(({ subjectId }) => subjectId === bookingId);

  function describeBooking(): { title: string; message: string } {
    if (busyBooking && isStaff(viewer)) {
      return {
        title: `${getProfileName(records, busyBooking.trainerProfileId)} has this one`,
        message: `It’s on ${formatStart(busyBooking)}, and no longer on your schedule.`,
      };
    }
    if (busyBooking || (hasMessage && hasFullHistory)) {
      return {
        title: "No longer on your schedule",
        message: isStaff(viewer)
          ? "The barn gave it to someone else."
          : "It went to the horse’s new owner.",
      };
    }
    return {
      title: "This booking isn’t here",
      message: "It may not have reached this phone yet.",
    };
  }

  return (
    <IllustratedMessage
      illustration={<SignpostScene />}
      {...describeBooking()}
      action={{ label: "Go back", onPress: navigation.goBack }}
    />
  );
}
