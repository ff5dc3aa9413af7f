import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { HorsePicker } from "@/components/booking/HorsePicker";
import { Chip } from "@/components/buttons/Chip";
import { BookingCard } from "@/components/schedule/BookingCard";
import type { Tone } from "@/constants/theme";
import { useRecords } from "@/hooks/useProfileSession";
import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import {
  hasFollowingOccurrences,
  listOccurrencesInScope,
  type SeriesScope,
} from "@/lib/bookings/series";
import { getProfileName } from "@/lib/core/selectors";
import type { BookingRecord } from "@/types/api.generated";

interface HorseAssignmentCardProps {
  booking: BookingRecord;
  /** The bookings from which "This and following" takes the rest of the series. */
  seriesCandidates: BookingRecord[];
  note?: ReactNode;
  pickLabel: string;
  onAssign: (lessons: BookingRecord[], horseId: string | null) => void;
}

/** A booking with a horse picker for each scope. A training day has none, as its horse is fixed. */
export function HorseAssignmentCard({
  booking,
  seriesCandidates,
  note,
  pickLabel,
  onAssign,
}: HorseAssignmentCardProps): ReactNode {
  const riderName = getProfileName(useRecords(), booking.clientProfileId);

  function renderPicker(scope: SeriesScope, label: string, tone: Tone): ReactNode {
    return (
      <HorsePicker
        entry={buildBookingEntry(booking)}
        onChange={(horseId) =>
          onAssign(listOccurrencesInScope(seriesCandidates, booking, scope), horseId)
        }
        renderTrigger={(openPicker) => (
          <Chip
            role="button"
            label={label}
            accessibilityLabel={`${label} for ${riderName}`}
            tone={tone}
            onPress={openPicker}
          />
        )}
      />
    );
  }

  const footer = (
    <Box paddingHorizontal="m" paddingBottom="s" gap="xs">
      {note}
      {booking.kind === "lesson" && (
        <Box flexDirection="row" flexWrap="wrap" columnGap="s">
          {renderPicker("single", pickLabel, "primary")}
          {hasFollowingOccurrences(seriesCandidates, booking) &&
            renderPicker("following", "This and following", "neutral")}
        </Box>
      )}
    </Box>
  );
  return <BookingCard booking={booking} lead="time" footer={footer} />;
}
