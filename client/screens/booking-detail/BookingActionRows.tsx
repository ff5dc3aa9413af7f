import type { ReactNode } from "react";

import { ErrorBanner } from "@/components/ErrorBanner";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { PHONE_TIME_ZONE } from "@/constants/locale";
import { useAction } from "@/hooks/useAction";
import { useProfile, useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import { buildCalendarEvent } from "@/lib/booking-detail/calendar-event";
import type { BookingPermissions } from "@/lib/booking-detail/permissions";
import { useBookAgain } from "@/screens/booking-detail/useBookAgain";
import type { BookingRecord } from "@/services/api/types.generated";

interface BookingActionRowsProps {
  booking: BookingRecord;
  permissions: BookingPermissions;
}

/** The actions that the footer has no room for. It holds "Book again" unless it holds "Cancel". */
export function BookingActionRows({ booking, permissions }: BookingActionRowsProps): ReactNode {
  const services = useServices();
  const session = useProfileSession();
  const records = useRecords();
  const { role } = useProfile();
  const bookAgain = useBookAgain(booking);
  const attendanceChange = useAction((isNoShow: boolean) =>
    session.enqueueMutations({
      type: "setAttendance",
      payload: { bookingId: booking.id, attendance: isNoShow ? "noShow" : null },
    }),
  );
  const calendarExport = useAction(() =>
    services.addCalendarEvent(buildCalendarEvent(records, booking, role, PHONE_TIME_ZONE)),
  );

  const { canMarkNoShow, canAddToCalendar, canCancel } = permissions;
  if (!canMarkNoShow && !canAddToCalendar && !canCancel) return null;
  return (
    <>
      <ErrorBanner message={attendanceChange.errorMessage ?? calendarExport.errorMessage} />
      <RowGroup>
        {canMarkNoShow && (
          <SwitchRow
            leading={<IconTile icon="person-remove-outline" tone="warning" />}
            title="Mark as no-show"
            isOn={booking.attendance === "noShow"}
            onChange={attendanceChange.run}
          />
        )}
        {canAddToCalendar && (
          <ListRow
            leading={<IconTile icon="calendar-outline" />}
            title="Add to calendar"
            onPress={calendarExport.run}
          />
        )}
        {canCancel && (
          <ListRow leading={<IconTile icon="repeat" />} title="Book again" onPress={bookAgain} />
        )}
      </RowGroup>
    </>
  );
}
