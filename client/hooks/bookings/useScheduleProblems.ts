import { useShallow } from "zustand/react/shallow";

import { type Action, useAction } from "@/hooks/useAction";
import { useBarnTime } from "@/hooks/useClock";
import {
  useProfile,
  useProfileSession,
  useProfileState,
  useRecords,
} from "@/hooks/useProfileSession";
import { hasEnded } from "@/lib/bookings/agenda";
import { describeItemProblems } from "@/lib/bookings/problem-descriptions";
import {
  buildKeepDrafts,
  listScheduleProblems,
  type ScheduleProblem,
} from "@/lib/bookings/problems";
import type { Occurrence } from "@/lib/bookings/series/series";
import type { BarnTime } from "@/lib/core/barn-time";
import type { BarnRecords, Profile } from "@/lib/core/records";

// Every card reads the problems, so they are computed once for each version of the records.
const problemsByRecords = new WeakMap<BarnRecords, ScheduleProblem[]>();

/** The passing of time only removes problems, so it never invalidates the cache. */
function getCachedProblems(
  records: BarnRecords,
  viewer: Profile,
  now: BarnTime,
): ScheduleProblem[] {
  const problems = problemsByRecords.get(records) ?? listScheduleProblems(records, viewer, now);
  problemsByRecords.set(records, problems);
  return problems.filter(({ item }) => !hasEnded(item, now));
}

export function useScheduleProblems(): ScheduleProblem[] {
  const records = useRecords();
  const viewer = useProfile();
  const now = useBarnTime();
  return getCachedProblems(records, viewer, now);
}

/** Equal descriptions keep their array, so that a card does not render for another's change. */
export function useProblemDescriptions(occurrence: Occurrence): string[] {
  const now = useBarnTime();
  return useProfileState(
    useShallow(({ records, profile }) =>
      describeItemProblems(records, getCachedProblems(records, profile, now), occurrence),
    ),
  );
}

export function useKeepProblems(): Action<[ScheduleProblem[]]> {
  const session = useProfileSession();
  return useAction((problems: ScheduleProblem[]) =>
    session.enqueueMutations(...buildKeepDrafts(problems)),
  );
}
