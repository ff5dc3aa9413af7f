import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { CancellationSheet } from "@/components/booking/CancellationSheet";
import { Button } from "@/components/buttons/Button";
import { useCanWrite } from "@/hooks/usePermissions";
import { hasClassStarted } from "@/lib/group-classes/roster";
import { canManageBarn } from "@/lib/permissions";
import { ClassFrame } from "@/screens/classes/detail/ClassFrame";
import { RosterSection } from "@/screens/classes/detail/RosterSection";
import { WaitlistSection } from "@/screens/classes/detail/WaitlistSection";
import type { GroupClassProps } from "@/screens/classes/props";

/** A booked class as the barn and its own trainer see it. */
export function ManagedClass(props: GroupClassProps): ReactNode {
  const navigation = useNavigation();
  const canEdit = useCanWrite();
  const [isCancelling, setIsCancelling] = useState(false);
  const { groupClass, context } = props;
  const { id, seriesId } = groupClass;

  return (
    <ClassFrame {...props}>
      <RosterSection {...props} canEdit={canEdit} />
      {!hasClassStarted(groupClass, context.now) && (
        <WaitlistSection {...props} canEdit={canEdit} />
      )}
      {canEdit && (
        <>
          <Button
            label={canManageBarn(context.viewer) ? "Edit, move or change trainer" : "Edit or move"}
            icon="swap-horizontal"
            variant="tinted"
            onPress={() => navigation.navigate("EditGroupClass", { groupClassId: id })}
          />
          {seriesId !== null && (
            <Button
              label="Add more weeks"
              icon="repeat"
              variant="tinted"
              onPress={() => navigation.navigate("ExtendSeries", { seriesId })}
            />
          )}
          <Button label="Cancel class" variant="danger" onPress={() => setIsCancelling(true)} />
        </>
      )}
      {isCancelling && (
        <CancellationSheet occurrence={groupClass} onClose={() => setIsCancelling(false)} />
      )}
    </ClassFrame>
  );
}
