import { useWritePermission } from "@/hooks/usePermissions";
import { useRecords } from "@/hooks/useProfileSession";
import { type LinkSuggestion, listLinkSuggestions } from "@/lib/memberships/linking";
import { canManageBarn } from "@/lib/permissions";
import { usePromptDismissal } from "@/screens/home/usePromptDismissal";

function getPromptId({ oldProfile, newProfile }: LinkSuggestion): string {
  return `link:${oldProfile.id}:${newProfile.id}`;
}

/** Returns the first suggestion that the barn has not dismissed. */
export function useLinkSuggestion(): (LinkSuggestion & { onDismiss: () => void }) | undefined {
  const records = useRecords();
  const canManage = useWritePermission(canManageBarn);
  const { isDismissed, dismissPrompt } = usePromptDismissal();
  const suggestions = canManage ? listLinkSuggestions(records) : [];
  const suggestion = suggestions.find((candidate) => !isDismissed(getPromptId(candidate)));
  return suggestion && { ...suggestion, onDismiss: () => dismissPrompt(getPromptId(suggestion)) };
}
