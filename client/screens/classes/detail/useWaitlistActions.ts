import { useCancellationDelayWarning } from "@/hooks/bookings/useCancellationDelayWarning";
import { type Action, useAction } from "@/hooks/useAction";
import { useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import { getProfileName } from "@/lib/core/selectors";
import { joinParagraphs } from "@/lib/core/text";
import type { Rider } from "@/lib/group-classes/roster";
import { generateId } from "@/services/ids";
import type { WaitlistEntryRecord } from "@/types/api.generated";

export function useJoinWaitlist(groupClassId: string, onJoined?: () => void): Action<[Rider]> {
  const session = useProfileSession();
  return useAction(async (rider: Rider) => {
    await session.enqueueMutations({
      type: "joinWaitlist",
      payload: { ...rider, id: generateId(), groupClassId },
    });
    onJoined?.();
  });
}

/** Asks first, because a position cannot be restored. */
export function useLeaveWaitlist(): Action<[WaitlistEntryRecord]> {
  const session = useProfileSession();
  const records = useRecords();
  const services = useServices();
  const delayWarning = useCancellationDelayWarning();

  return useAction(async ({ id, clientProfileId }: WaitlistEntryRecord) => {
    const isOwnEntry = clientProfileId === session.profileId;
    const isConfirmed = await services.confirmAction({
      title: isOwnEntry
        ? "Leave the waitlist?"
        : `Remove ${getProfileName(records, clientProfileId)} from the waitlist?`,
      message: joinParagraphs(
        "Joining again starts at the end of the list.",
        delayWarning && `${delayWarning} Until then, the wait can still end with a spot.`,
      ),
      confirmLabel: isOwnEntry ? "Leave" : "Remove",
      cancelLabel: isOwnEntry ? "Stay" : "Keep",
    });
    if (isConfirmed)
      await session.enqueueMutations({ type: "leaveWaitlist", payload: { waitlistEntryId: id } });
  });
}
