import type { ReactNode } from "react";

import { Picker } from "@/components/forms/Picker";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useWritePermission } from "@/hooks/usePermissions";
import { useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { findRiderLevel, listLevels } from "@/lib/booking-rules/levels";
import type { Profile } from "@/lib/core/records";
import { isStaff } from "@/lib/permissions";
import type { LevelRecord } from "@/types/api.generated";

const NO_LEVEL_OPTION = { value: null, label: "No level", description: "Below every level" };

interface RiderLevelPickerProps {
  client: Profile;
  /** `openPicker` is undefined for a viewer who cannot change the level. */
  renderTrigger: (level: LevelRecord | undefined, openPicker?: () => void) => ReactNode;
}

/** Gives `client` the picked level. */
export function RiderLevelPicker({ client, renderTrigger }: RiderLevelPickerProps): ReactNode {
  const session = useProfileSession();
  const records = useRecords();
  const canAssign = useWritePermission(isStaff);
  const level = findRiderLevel(records, client.id);
  const options = listLevels(records).map(({ id, name }) => ({ value: id, label: name }));
  const assignment = useAction((levelId: string | null) =>
    session.enqueueMutations({
      type: "assignRiderLevel",
      payload: { clientProfileId: client.id, levelId },
    }),
  );
  return (
    <>
      <Picker<string | null>
        title={`Level for ${client.displayName}`}
        options={[...options, NO_LEVEL_OPTION]}
        value={level?.id ?? null}
        onChange={assignment.run}
        renderTrigger={(openPicker) => renderTrigger(level, canAssign ? openPicker : undefined)}
      />
      <ErrorBanner message={assignment.errorMessage} />
    </>
  );
}
