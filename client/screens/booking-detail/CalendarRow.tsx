import type { ReactNode } from "react";

import { ErrorBanner } from "@/components/ErrorBanner";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { PHONE_TIME_ZONE } from "@/constants/locale";
import { useAction } from "@/hooks/useAction";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import { buildCalendarEvent } from "@/lib/booking-detail/calendar-event";
import type { BookingRecord } from "@/services/api/types.generated";

export function CalendarRow({ booking }: { booking: BookingRecord }): ReactNode {
  const { addCalendarEvent } = useServices();
  const records = useRecords();
  const { role } = useProfile();
  const calendarExport = useAction(() =>
    addCalendarEvent(buildCalendarEvent(records, booking, role, PHONE_TIME_ZONE)),
  );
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
