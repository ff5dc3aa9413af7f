import type { ReactNode } from "react";

import { IconNote } from "@/components/messages/IconNote";
import { useBookingContext } from "@/hooks/bookings/useBookingContext";
import { findById } from "@/lib/core/collections";
import { isStaffForBooking } from "@/lib/permissions";
import { ArchivedClass } from "@/screens/classes/detail/ArchivedClass";
import { CancelledClass } from "@/screens/classes/detail/CancelledClass";
import { ClassFrame } from "@/screens/classes/detail/ClassFrame";
import { ClientClass } from "@/screens/classes/detail/ClientClass";
import { ManagedClass } from "@/screens/classes/detail/ManagedClass";
import { SeatCountCard } from "@/screens/classes/detail/SeatCountCard";
import type { ScreenProps } from "@/types/routes";

export function GroupClassDetailScreen({ route }: ScreenProps<"GroupClassDetail">): ReactNode {
  const context = useBookingContext();
  const groupClass = findById(context.records.groupClasses, route.params.groupClassId);

  if (!groupClass) return <ArchivedClass groupClassId={route.params.groupClassId} />;

  const props = { groupClass, context };
  if (groupClass.state === "cancelled") return <CancelledClass {...props} />;
  if (isStaffForBooking(context.viewer, groupClass))
    return <ManagedClass key={groupClass.id} {...props} />;
  if (!context.isStaff) return <ClientClass key={groupClass.id} {...props} />;
  return (
    <ClassFrame {...props}>
      <SeatCountCard {...props} />
      <IconNote
        icon="lock-closed-outline"
        text="Only its trainer and the barn can see who’s riding or change this class."
      />
    </ClassFrame>
  );
}
