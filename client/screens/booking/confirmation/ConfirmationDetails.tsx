import type { ReactNode } from "react";

import { Avatar } from "@/components/images/Avatar";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { useRecords } from "@/hooks/useProfileSession";
import {
  describeRiderHorse,
  formatBookingCount,
  getActivityName,
  getBookingTone,
  REPEAT_LABELS,
} from "@/lib/bookings/descriptions";
import { findLocationName } from "@/lib/bookings/location";
import { isInOpenEndedSeries } from "@/lib/bookings/series/series";
import { getProfileName } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import { formatBookingTime, formatDate, formatDateList } from "@/services/locale";
import type { BookingRecord } from "@/types/api.generated";

interface ConfirmationDetailsProps {
  booking: BookingRecord;
  /** The dates of all the bookings that were made together with `booking`. */
  dates: string[];
}

export function ConfirmationDetails({ booking, dates }: ConfirmationDetailsProps): ReactNode {
  const records = useRecords();
  const tone = getBookingTone(records, booking);
  const locationName = findLocationName(records, booking);
  const riderName = getProfileName(records, booking.clientProfileId);
  const calendarIcon = <IconTile icon="calendar-outline" tone={tone} />;
  return (
    <RowGroup>
      {dates.length > 1 ? (
        <ListRow
          title={joinDetails(
            formatBookingCount(dates.length, booking),
            booking.start && formatBookingTime(booking),
          )}
          subtitle={joinDetails(
            booking.repeatWeeks && REPEAT_LABELS[booking.repeatWeeks],
            isInOpenEndedSeries(records, booking) && "No end date",
            formatDateList(dates),
          )}
          leading={calendarIcon}
        />
      ) : (
        <ListRow
          title={formatDate(booking.date, "long")}
          subtitle={formatBookingTime(booking)}
          leading={calendarIcon}
        />
      )}
      <ListRow
        title={getActivityName(records, booking)}
        subtitle={`With ${getProfileName(records, booking.trainerProfileId)}`}
        leading={<IconTile icon="ribbon-outline" tone={tone} />}
      />
      {booking.kind === "lesson" && (
        <ListRow
          title={riderName}
          subtitle={describeRiderHorse(booking.horseName)}
          leading={<Avatar name={riderName} size={38} />}
        />
      )}
      {locationName !== undefined && (
        <ListRow title={locationName} leading={<IconTile icon="location-outline" tone={tone} />} />
      )}
      {booking.note !== "" && (
        <ListRow
          title="Note"
          subtitle={booking.note}
          leading={<IconTile icon="document-text-outline" tone={tone} />}
        />
      )}
    </RowGroup>
  );
}
