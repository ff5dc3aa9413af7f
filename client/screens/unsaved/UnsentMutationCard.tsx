import type { ReactNode } from "react";

import { Button } from "@/components/buttons/Button";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useAccess } from "@/hooks/useClock";
import { useProfileSession, useProfileState } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import { canWrite } from "@/lib/permissions";
import type { QueuedMutation } from "@/lib/sync/queue";
import { MutationCard } from "@/screens/unsaved/MutationCard";

/** A mutation that waits for a connection, or for the renewal of expired access. */
export function UnsentMutationCard({
  mutation,
  description,
  isAttempted,
}: QueuedMutation): ReactNode {
  const { confirmAction } = useServices();
  const session = useProfileSession();
  const access = useAccess();
  const isBlocked = useProfileState(({ deviceProfile }) => deviceProfile.isQueueBlocked);
  const sync = useAction(() => session.requestSync());
  const discard = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: "Discard this change?",
      message: isAttempted
        ? "It won’t be sent again. If it has already reached the barn, it still counts."
        : "It won’t be sent.",
      confirmLabel: "Discard",
      cancelLabel: "Keep it",
    });
    if (isConfirmed) await session.discardMutations([mutation.id]);
  });

  function getReason(): string {
    if (!isBlocked) return isAttempted ? "Not confirmed yet. We’ll keep trying." : "Not sent yet.";
    if (canWrite(access)) return "Ready to send.";
    return `We’ll send it as soon as ${access.status === "barn_expired" ? "the barn renews" : "you renew"}.`;
  }

  return (
    <MutationCard
      description={description}
      reason={getReason()}
      tone={isBlocked ? "warning" : "neutral"}
      icon={isBlocked ? "pause-circle-outline" : "cloud-upload-outline"}
    >
      <ErrorBanner message={sync.errorMessage ?? discard.errorMessage} />
      {isBlocked && canWrite(access) && (
        <Button label="Send my changes" isPending={sync.isPending} onPress={sync.run} />
      )}
      <Button label="Discard" variant={isBlocked ? "danger" : "neutral"} onPress={discard.run} />
    </MutationCard>
  );
}
