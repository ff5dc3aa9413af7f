import { useOpenTab } from "@/hooks/useOpenTab";
import type { BookingRecord } from "@/services/api/types.generated";

/** Returns a function that opens the booking form with everything of `booking` but its time. */
export function useBookAgain(booking: BookingRecord): () => void {
  const openTab = useOpenTab();
  const { clientProfileId, trainerProfileId, categoryId, venueId, offSiteText, horseId } = booking;
  const params = { clientProfileId, trainerProfileId, categoryId, venueId, offSiteText, horseId };
  return () => openTab({ screen: booking.kind === "training" ? "Training" : "Lesson", params });
}
