import type { ReactNode } from "react";

import { Button } from "@/components/buttons/Button";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useAccess } from "@/hooks/useClock";
import { useProfileSession } from "@/hooks/useProfileSession";
import { useServices } from "@/hooks/useRuntime";
import { canWrite } from "@/lib/permissions";
import { MutationCard } from "@/screens/unsaved/MutationCard";
import type { Mutation } from "@/types/mutations";

/** A mutation that the server did not take because access had expired. */
export function BlockedMutationCard({ mutation }: { mutation: Mutation }): ReactNode {
  const { confirmAction } = useServices();
  const session = useProfileSession();
  const access = useAccess();
  const renewal = access.status === "barn_expired" ? "the barn renews" : "you renew";
  const sync = useAction(() => session.requestSync());
  const discard = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: "Discard this change?",
      message: "It won’t be sent, even after renewing.",
      confirmLabel: "Discard",
      cancelLabel: "Keep it",
    });
    if (isConfirmed) await session.discardMutations([mutation.id]);
  });
  return (
    <MutationCard
      mutation={mutation}
      reason={canWrite(access) ? "Ready to send." : `We’ll send it as soon as ${renewal}.`}
      tone="warning"
      icon="pause-circle-outline"
    >
      <ErrorBanner message={sync.errorMessage ?? discard.errorMessage} />
      {canWrite(access) && (
        <Button label="Send my changes" isPending={sync.isPending} onPress={sync.run} />
      )}
      <Button label="Discard" variant="danger" onPress={discard.run} />
    </MutationCard>
  );
}
