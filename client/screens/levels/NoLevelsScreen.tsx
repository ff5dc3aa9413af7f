import { type ReactNode, useState } from "react";

import { Button } from "@/components/buttons/Button";
import { RosetteScene } from "@/components/illustrations/RosetteScene";
import { Screen } from "@/components/layout/Screen";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { AccessBanner } from "@/components/status/AccessBanner";
import { useAction } from "@/hooks/useAction";
import { useWritePermission } from "@/hooks/usePermissions";
import { useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { formatList } from "@/lib/core/text";
import { canManageBarn } from "@/lib/permissions";
import { buildStarterDrafts, STARTER_LEVEL_NAMES } from "@/screens/levels/level-edits";
import { LevelSheet } from "@/screens/levels/LevelSheet";
import { generateId } from "@/services/ids";

export function NoLevelsScreen(): ReactNode {
  const session = useProfileSession();
  const { barn } = useRecords();
  const canEdit = useWritePermission(canManageBarn);
  const [isAdding, setIsAdding] = useState(false);
  const creation = useAction(() => session.enqueueMutations(...buildStarterDrafts(generateId)));
  const footer = canEdit && (
    <>
      <ErrorBanner message={creation.errorMessage} />
      <Button label="Use the starter set" isPending={creation.isPending} onPress={creation.run} />
      <Button label="Add my own" variant="tinted" onPress={() => setIsAdding(true)} />
    </>
  );
  return (
    <Screen title="Levels" subtitle={barn.name} footer={footer}>
      <AccessBanner />
      <IllustratedMessage
        illustration={<RosetteScene />}
        title="No levels yet"
        message={`Keep a class or a lesson horse for riders who are ready. The starter set is ${formatList(STARTER_LEVEL_NAMES)}.`}
      />
      {isAdding && <LevelSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
