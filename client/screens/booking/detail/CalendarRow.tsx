import type { ReactNode } from "react";

import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useRiderName } from "@/hooks/accounts/useRiderName";
import { useAction } from "@/hooks/useAction";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import { joinDetails } from "@/lib/core/text";
import { buildCalendarEvent } from "@/screens/booking/detail/calendar-event";
import { PHONE_TIME_ZONE } from "@/services/locale";
import type { BookingRecord } from "@/types/api.generated";

export function CalendarRow({ booking }: { booking: BookingRecord }): ReactNode {
  const { addCalendarEvent } = useServices();
  const records = useRecords();
  const viewer = useProfile();
  const riderName = useRiderName();
  const calendarExport = useAction(() => {
    const event = buildCalendarEvent(records, booking, viewer, PHONE_TIME_ZONE);
    return addCalendarEvent({ ...event, title: joinDetails(riderName, event.title) });
  });
  return (
    <>
      <ListRow
        leading={<IconTile icon="calendar-outline" />}
        title="Add to calendar"
        onPress={calendarExport.run}
      />
      <ErrorBanner message={calendarExport.errorMessage} />
    </>
  );
}
