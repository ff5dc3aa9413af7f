import { useOpenTab } from "@/hooks/useOpenRoute";
import { countMinutesBetween } from "@/lib/core/dates";
import type { BookingRecord } from "@/types/api.generated";
import type { BookingPrefill } from "@/types/routes";

/** Returns a function that opens the booking form with everything of a booking but its time. */
export function useBookAgain(): (booking: BookingRecord) => void {
  const openTab = useOpenTab();
  return (booking) =>
    openTab({
      screen: booking.kind === "training" ? "Training" : "Lesson",
      params: buildPrefill(booking),
    });
}

function buildPrefill(booking: BookingRecord): BookingPrefill {
  const { clientProfileId, trainerProfileId, categoryId, venueId, offSiteText, horseId } = booking;
  const { start, end, groupClassId } = booking;
  // A class's length says nothing about a private lesson's.
  const slotMinutes = start && end && !groupClassId ? countMinutesBetween(start, end) : undefined;
  const prefill = {
    clientProfileId,
    trainerProfileId,
    categoryId,
    venueId,
    offSiteText,
    horseId,
    slotMinutes,
  };
  if (booking.conflictCode === null) return prefill;
  // A refused booking is still needed, so its note and a lesson's date still apply.
  return {
    ...prefill,
    replacesBookingId: booking.id,
    note: booking.note,
    date: booking.kind === "lesson" ? booking.date : undefined,
  };
}
