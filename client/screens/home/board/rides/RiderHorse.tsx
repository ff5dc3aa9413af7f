import type { ReactNode } from "react";

import { HorseChip } from "@/components/booking/HorseChip";
import { StatusChip } from "@/components/messages/StatusChip";
import { useAssignHorse } from "@/hooks/bookings/useAssignHorse";
import { useWritePermission } from "@/hooks/usePermissions";
import { buildBookingEntry } from "@/lib/booking-rules/build-schedule";
import type { StatusLabel } from "@/lib/core/labels";
import { isStaffForBooking } from "@/lib/permissions";
import type { BoardRider } from "@/screens/home/board/model/entries";

const FAILED_CHIP: StatusLabel = { label: "Not saved. Retry", tone: "danger" };

/** Renders nothing for a rider without a horse in a barn that has no lesson horses. */
export function RiderHorse({ rider }: { rider: BoardRider }): ReactNode {
  const { booking, name, horseLabel, needsHorse } = rider;
  const canChange = useWritePermission((viewer) => isStaffForBooking(viewer, booking));
  const assignment = useAssignHorse(booking);
  if (horseLabel === null) return null;

  const tone = needsHorse ? "warning" : "primary";
  if (!canChange) return <StatusChip label={horseLabel} tone={tone} />;
  const label = needsHorse ? "Pick a horse" : horseLabel;
  return (
    <HorseChip
      riderName={name}
      chip={assignment.errorMessage ? FAILED_CHIP : { label, tone }}
      entry={buildBookingEntry(booking)}
      onChange={assignment.run}
    />
  );
}
