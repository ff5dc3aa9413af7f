import type { ReactNode } from "react";

import { Card } from "@/components/base/Card";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { IconTile } from "@/components/images/IconTile";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useProfileSession } from "@/hooks/useProfileSession";
import type { BookingRecord } from "@/types/api.generated";

export function NoShowSwitch({ booking }: { booking: BookingRecord }): ReactNode {
  const session = useProfileSession();
  const attendanceChange = useAction((isNoShow: boolean) =>
    session.enqueueMutations({
      type: "setAttendance",
      payload: { bookingId: booking.id, attendance: isNoShow ? "noShow" : null },
    }),
  );
  return (
    <Card padding="none">
      <SwitchRow
        leading={<IconTile icon="person-remove-outline" tone="warning" />}
        title="Mark as no-show"
        isOn={booking.attendance === "noShow"}
        onChange={attendanceChange.run}
      />
      <ErrorBanner message={attendanceChange.errorMessage} />
    </Card>
  );
}
