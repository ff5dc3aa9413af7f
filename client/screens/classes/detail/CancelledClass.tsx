import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { FallenRailScene } from "@/components/illustrations/FallenRailScene";
import { RainyPaddockScene } from "@/components/illustrations/RainyPaddockScene";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { useOpenTab } from "@/hooks/useOpenRoute";
import { useCanWrite } from "@/hooks/usePermissions";
import { CONFLICT_MESSAGES } from "@/lib/core/error-messages";
import { isStaffForBooking } from "@/lib/permissions";
import { ClassFrame } from "@/screens/classes/detail/ClassFrame";
import type { GroupClassProps } from "@/screens/classes/props";

export function CancelledClass({ groupClass, context }: GroupClassProps): ReactNode {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const hasWriteAccess = useCanWrite();
  const { id, conflictCode, cancellationReason } = groupClass;

  function describeCause(): string {
    if (conflictCode) return CONFLICT_MESSAGES[conflictCode];
    return cancellationReason ? `“${cancellationReason}”` : "No reason was given.";
  }

  const nextStep = isStaffForBooking(context.viewer, groupClass)
    ? {
        label: "Set it up again",
        onPress: () => navigation.navigate("CreateGroupClass", { templateClassId: id }),
      }
    : { label: "Book a lesson", onPress: () => openTab({ screen: "Lesson" }) };

  return (
    <ClassFrame groupClass={groupClass} context={context}>
      <IllustratedMessage
        illustration={conflictCode ? <FallenRailScene /> : <RainyPaddockScene />}
        title={conflictCode ? "This class couldn’t be booked" : "This class is cancelled"}
        message={describeCause()}
        action={hasWriteAccess ? nextStep : undefined}
      />
    </ClassFrame>
  );
}
