import type { ConfirmationRequest } from "@/constants/confirmations";
import { type Action, useAction } from "@/hooks/useAction";
import { useProfileSession } from "@/hooks/useProfileSession";
import { useRuntime } from "@/hooks/useRuntime";
import { formatCount, joinParagraphs } from "@/lib/core/text";
import { listUnsentMutations } from "@/lib/sync/queue";
import type { ProfileSession } from "@/services/sync/profile-session";

/** Returns an action that confirms, ends the account's use of the active profile, and erases it. */
export function useProfileClosure(
  confirmation: ConfirmationRequest,
  sendRequest: (session: ProfileSession) => Promise<void>,
): Action {
  const runtime = useRuntime();
  const session = useProfileSession();
  return useAction(async () => {
    const unsentCount = listUnsentMutations(session.store.getState().queue).length;
    const message = joinParagraphs(
      confirmation.message,
      unsentCount > 0 && `${formatCount(unsentCount, "change")} not sent yet will be lost.`,
    );
    if (!(await runtime.services.confirmAction({ ...confirmation, message }))) return;
    await runtime.closeProfiles([session], () => sendRequest(session));
  });
}
