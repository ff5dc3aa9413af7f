import { useProfileSession, useProfileState } from "@/hooks/useProfileSession";

interface PromptDismissal {
  isDismissed: (promptId: string) => boolean;
  dismissPrompt: (promptId: string) => void;
  restorePrompt: (promptId: string) => void;
}

/** A dismissal is stored for this profile on this phone. */
export function usePromptDismissal(): PromptDismissal {
  const session = useProfileSession();
  const dismissedIds = useProfileState(({ deviceProfile }) => deviceProfile.dismissedPromptIds);
  return {
    isDismissed: (promptId) => dismissedIds.includes(promptId),
    dismissPrompt: (promptId) => void session.setPromptDismissed(promptId, true),
    restorePrompt: (promptId) => void session.setPromptDismissed(promptId, false),
  };
}
