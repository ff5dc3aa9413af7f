import type { DateFormatter } from "@/lib/core/date-formatter";
import type { NotificationRecord } from "@/types/api.generated";
import type { StackRoute } from "@/types/routes";

/** The record that a notification opens, and the profile under which it opens. */
export type NotificationSubject = Pick<
  NotificationRecord,
  "profileId" | "subjectType" | "subjectId"
>;

export interface PushMessage {
  id: string;
  title: string;
  body: string;
  subject: NotificationSubject;
}

export interface Reminder extends PushMessage {
  triggerAtMs: number;
}

/** Gives the server's wording with this phone's date format and clock. */
export function formatNotificationBody(
  { body, bodyParts }: NotificationRecord,
  { formatDate, formatTime }: DateFormatter,
): string {
  const texts = bodyParts?.map(({ type, value }) => {
    if (type === "date") return formatDate(value, "short");
    return type === "time" ? formatTime(value) : value;
  });
  return texts?.join("") ?? body;
}

export function getSubjectRoute({ subjectType, subjectId }: NotificationSubject): StackRoute {
  switch (subjectType) {
    case "barnEvent":
      return { name: "EventDetail", params: { barnEventId: subjectId } };
    case "booking":
      return { name: "BookingDetail", params: { bookingId: subjectId } };
    case "groupClass":
      return { name: "GroupClassDetail", params: { groupClassId: subjectId } };
    case "horse":
      return { name: "HorseDetail", params: { horseId: subjectId } };
    case "profile":
      return { name: "MemberDetail", params: { profileId: subjectId } };
    case "subscription":
      return { name: "Subscription", params: undefined };
    default:
      // A newer server can send a subject type that this release does not know.
      return { name: "Inbox", params: undefined };
  }
}
