import type { StackRoute } from "@/navigation/stack";
import type { NotificationSubject } from "@/services/services";

export function getSubjectRoute({ subjectType, subjectId }: NotificationSubject): StackRoute {
  switch (subjectType) {
    case "booking":
      return { name: "BookingDetail", params: { bookingId: subjectId } };
    case "groupClass":
      return { name: "GroupClassDetail", params: { groupClassId: subjectId } };
    case "profile":
      return { name: "MemberDetail", params: { profileId: subjectId } };
    case "subscription":
      return { name: "Subscription", params: undefined };
    default:
      // A newer server can send a subject type that this release does not know.
      return { name: "Inbox", params: undefined };
  }
}
