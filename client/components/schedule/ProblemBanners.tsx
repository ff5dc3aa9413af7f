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

function describeState({ item, isKept }: ScheduleProblem): string {
  const noun = getBookingTypeName(item).toLowerCase();
  return isKept ? `The ${noun} was kept anyway.` : `The ${noun} is still booked.`;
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
          message={`${describeProblem(records, problem)}. ${describeState(problem)}`}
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
