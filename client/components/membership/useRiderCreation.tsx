import type { ReactNode } from "react";

import { Button } from "@/components/buttons/Button";
import {
  findDefaultTrainerId,
  useClientTrainerOptions,
} from "@/components/membership/useTrainerOptions";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useStableIds } from "@/hooks/forms/useStableIds";
import { useAction } from "@/hooks/useAction";
import { useWritePermission } from "@/hooks/usePermissions";
import { useProfileSession } from "@/hooks/useProfileSession";
import { canManageBarn } from "@/lib/permissions";
import { normalizeName } from "@/lib/profiles/normalize-name";
import { addRider } from "@/services/api/members";

/** Renders the barn's button that adds a rider named `query`, for a search with no match. */
type RenderAddButton = (query: string, onAdded: (profileId: string) => void) => ReactNode;

export function useRiderCreation(): RenderAddButton {
  const session = useProfileSession();
  const canManage = useWritePermission(canManageBarn);
  const getRiderId = useStableIds();
  const trainerProfileId = findDefaultTrainerId(useClientTrainerOptions(null));
  const creation = useAction(async (displayName: string, onAdded: (profileId: string) => void) => {
    const id = getRiderId(displayName);
    await addRider(session.api, { id, displayName, trainerProfileId });
    await session.requestSync();
    onAdded(id);
  });

  return function renderAddButton(query, onAdded) {
    const displayName = normalizeName(query);
    if (!canManage || displayName === "") return null;
    return (
      <>
        <ErrorBanner message={creation.errorMessage} />
        <Button
          label={`Add ${displayName} as a rider`}
          icon="person-add-outline"
          variant="tinted"
          isPending={creation.isPending}
          onPress={() => creation.run(displayName, onAdded)}
        />
      </>
    );
  };
}
