import { findLocationName } from "@/lib/bookings/location";
import {
  type ItemReference,
  listItemProblems,
  needsDecision,
  type ScheduleProblem,
} from "@/lib/bookings/problems";
import { groupByKey } from "@/lib/core/collections";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { getProfileName } from "@/lib/core/selectors";

/** Names the cause without a date, so that it also heads a group of problems. */
export function describeProblem(records: BarnRecords, { item, code }: ScheduleProblem): string {
  const booking = item.type === "booking" ? item : undefined;
  const trainerName = getProfileName(records, item.trainerProfileId);
  const venueName = findLocationName(records, item) ?? "The venue";
  const horseName = booking?.horseName ?? "The horse";
  switch (code) {
    case "barn_closed":
      return "The barn is closed";
    case "outside_barn_hours":
      return "Outside the barn’s hours";
    case "trainer_unavailable":
      return `${trainerName} isn’t taking ${booking?.kind === "training" ? "horses" : "lessons"}`;
    case "trainer_away":
      return `${trainerName} is away`;
    case "outside_trainer_hours":
      return `Outside ${trainerName}’s hours`;
    case "trainer_busy":
      return `${trainerName} is double-booked`;
    case "training_limit_reached":
      return `${trainerName} has too many horses`;
    case "venue_deleted":
      return `${venueName} is no longer in use`;
    case "venue_blocked":
      return `${venueName} is blocked`;
    case "venue_full":
      return `${venueName} has too many riders`;
    case "client_busy":
      return "The rider is double-booked";
    case "horse_departed":
      return `${horseName} is no longer at the barn`;
    case "horse_resting":
      return `${horseName} is resting`;
    case "horse_busy":
      return `${horseName} is double-booked`;
    case "horse_lesson_limit_reached":
      return `${horseName} has too many rides`;
  }
}

/** Returns the texts that mark a booking or class, whether or not staff have kept it. */
export function describeItemProblems(
  records: BarnRecords,
  problems: ScheduleProblem[],
  item: ItemReference,
): string[] {
  const itemProblems = listItemProblems(problems, item);
  return [...new Set(itemProblems.map((problem) => describeProblem(records, problem)))];
}

export interface ProblemGroup {
  description: string;
  problems: ScheduleProblem[];
}

/** Groups the problems that `viewer` has yet to decide by their cause, soonest first. */
export function groupOpenProblems(
  records: BarnRecords,
  viewer: Profile,
  problems: ScheduleProblem[],
): ProblemGroup[] {
  const openProblems = problems.filter((problem) => needsDecision(problem, viewer));
  const groups = groupByKey(openProblems, (problem) => describeProblem(records, problem));
  return [...groups].map(([description, group]) => ({ description, problems: group }));
}
