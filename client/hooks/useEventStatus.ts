import { useProfile, useProfileState, useRecords } from "@/hooks/useProfileSession";
import { UNSENT_STATUS } from "@/lib/bookings/descriptions";
import type { StatusLabel } from "@/lib/core/labels";
import { listAttendees } from "@/lib/events/events";
import { isStaff } from "@/lib/permissions";
import { listUnsentMutations } from "@/lib/sync/queue";
import type { BarnEventRecord } from "@/types/api.generated";

/** Returns the event's highest-priority status for the active profile, if it has one. */
export function useEventStatus(event: BarnEventRecord): StatusLabel | undefined {
  const viewer = useProfile();
  const attendeeCount = listAttendees(useRecords(), event).length;
  // The records omit the changes of a blocked queue, so the event then shows as it is stored.
  const isUnsent = useProfileState(
    ({ queue, deviceProfile }) =>
      !deviceProfile.isQueueBlocked &&
      listUnsentMutations(queue).some(
        ({ type, payload }) =>
          (type === "saveBarnEvent" && payload.id === event.id) ||
          (type === "saveEventSignUp" && payload.barnEventId === event.id),
      ),
  );
  if (isUnsent) return UNSENT_STATUS;
  if (attendeeCount > 0) {
    return { label: isStaff(viewer) ? `${attendeeCount} going` : "Going", tone: "offSite" };
  }
  return event.audience === "staff" ? { label: "Staff only", tone: "neutral" } : undefined;
}
