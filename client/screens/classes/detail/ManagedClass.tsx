import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { CancellationSheet } from "@/components/booking/CancellationSheet";
import { Button } from "@/components/buttons/Button";
import { IconNote } from "@/components/messages/IconNote";
import { useCanWrite } from "@/hooks/usePermissions";
import { HORIZON_WEEK_COUNT } from "@/lib/bookings/series/repeat";
import { findById } from "@/lib/core/collections";
import { hasClassStarted } from "@/lib/group-classes/roster";
import { canManageBarn, canSeeBooking } from "@/lib/permissions";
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
  const series = findById(context.records.series, groupClass.seriesId);

  return (
    <ClassFrame {...props}>
      <RosterSection {...props} canEdit={canEdit} />
      {!hasClassStarted(groupClass, context.now) && (
        <WaitlistSection {...props} canEdit={canEdit} />
      )}
      {series?.state === "openEnded" && (
        <IconNote
          icon="infinite"
          text={`No end date: it stays booked ${HORIZON_WEEK_COUNT} weeks ahead, with its regular riders.`}
        />
      )}
      {canEdit && (
        <>
          <Button
            label={canManageBarn(context.viewer) ? "Edit, move or change trainer" : "Edit or move"}
            icon="swap-horizontal"
            variant="tinted"
            onPress={() => navigation.navigate("EditGroupClass", { groupClassId: groupClass.id })}
          />
          {series?.state === "fixedTerm" && canSeeBooking(context.viewer, series) && (
            <Button
              label="Add more weeks"
              icon="repeat"
              variant="tinted"
              onPress={() => navigation.navigate("ExtendSeries", { seriesId: series.id })}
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
