import type { ReactNode } from "react";

import { Banner } from "@/components/messages/Banner";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useKeepProblems, useScheduleProblems } from "@/hooks/bookings/useScheduleProblems";
import { useCanWrite } from "@/hooks/usePermissions";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { getBookingTypeName } from "@/lib/bookings/descriptions";
import { describeProblem } from "@/lib/bookings/problem-descriptions";
import { listItemProblems, needsDecision, type ScheduleProblem } from "@/lib/bookings/problems";
import type { Occurrence } from "@/lib/bookings/series/series";
import type { BarnRecords } from "@/lib/core/records";
import { getProfileName } from "@/lib/core/selectors";
import { getFirstName } from "@/lib/core/text";

/** On a class's screen, a seat's problem names its rider. */
function describeState(
  records: BarnRecords,
  { item, isKept }: ScheduleProblem,
  occurrence: Occurrence,
): string {
  const subject =
    item.type === "booking" && !("kind" in occurrence)
      ? `${getFirstName(getProfileName(records, item.clientProfileId))}’s spot`
      : `The ${getBookingTypeName(item).toLowerCase()}`;
  return `${subject} ${isKept ? "was kept anyway" : "is still booked"}.`;
}

/** The problems of a booking or class on its own screen, which also has the fixes. */
export function ProblemBanners({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const records = useRecords();
  const viewer = useProfile();
  const hasWriteAccess = useCanWrite();
  const keep = useKeepProblems();
  const problems = listItemProblems(useScheduleProblems(), occurrence);
  return (
    <>
      {problems.map((problem) => (
        <Banner
          key={`${problem.item.id} ${problem.code}`}
          tone="warning"
          icon="warning-outline"
          message={`${describeProblem(records, problem)}. ${describeState(records, problem, occurrence)}`}
          action={
            hasWriteAccess && needsDecision(problem, viewer)
              ? { label: "Keep", onPress: () => keep.run([problem]) }
              : undefined
          }
        />
      ))}
      <ErrorBanner message={keep.errorMessage} />
    </>
  );
}
