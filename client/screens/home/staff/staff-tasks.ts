import { summarizeItems } from "@/lib/bookings/descriptions";
import { groupOpenProblems, type ProblemGroup } from "@/lib/bookings/problem-descriptions";
import type { ScheduleProblem } from "@/lib/bookings/problems";
import type { BarnTime } from "@/lib/core/barn-time";
import type { DateFormatter } from "@/lib/core/date-formatter";
import type { BarnRecords, Profile } from "@/lib/core/records";
import { getProfileName, listBookableTrainers, listMembers } from "@/lib/core/selectors";
import { formatCount } from "@/lib/core/text";
import { listLessonsWithoutHorse } from "@/lib/horses/missing-horses";
import { canManageBarn } from "@/lib/permissions";
import type { StackRoute } from "@/types/routes";

/** Further clients without a trainer share one task, so that today's schedule stays near the top. */
const MAX_CLIENT_TASK_COUNT = 2;
/** Likewise for the causes of schedule problems. */
const MAX_PROBLEM_TASK_COUNT = 2;

export interface StaffTask {
  id: string;
  icon:
    | "person-add-outline"
    | "ticket-outline"
    | "lock-closed-outline"
    | "alert-circle-outline"
    | "warning-outline";
  title: string;
  subtitle: string;
  /** The screen to open, or the client whose trainer is picked in place. */
  target: { route: StackRoute } | { client: Profile };
}

/** Lists the viewer's open tasks, apart from membership requests. Only the barn acts on members. */
export function listStaffTasks(
  records: BarnRecords,
  viewer: Profile,
  now: BarnTime,
  problems: ScheduleProblem[],
  dateFormatter: DateFormatter,
): StaffTask[] {
  const memberTasks = canManageBarn(viewer)
    ? [...listUnassignedClientTasks(records), ...listExpiredTrainerTasks(records)]
    : [];
  const problemTasks = listProblemTasks(
    groupOpenProblems(records, viewer, problems),
    now,
    dateFormatter,
  );
  return [
    ...problemTasks,
    ...memberTasks,
    findMissingHorsesTask(records, now, dateFormatter),
  ].filter((task) => task !== null);
}

function listProblemTasks(
  groups: ProblemGroup[],
  now: BarnTime,
  { formatDatePhrase }: DateFormatter,
): StaffTask[] {
  function buildTask(title: string, problems: ScheduleProblem[]): StaffTask {
    const items = problems.map(({ item }) => item);
    const firstDate = items[0]?.date ?? now.date;
    const separator = items.every(({ date }) => date === firstDate) ? " " : ", starting ";
    return {
      id: title,
      icon: "warning-outline",
      title,
      subtitle: summarizeItems(items) + separator + formatDatePhrase(firstDate, now.date),
      target: { route: { name: "ScheduleProblems", params: undefined } },
    };
  }

  const tasks = groups
    .slice(0, MAX_PROBLEM_TASK_COUNT)
    .map(({ description, problems }) => buildTask(description, problems));
  const otherProblems = groups.slice(MAX_PROBLEM_TASK_COUNT).flatMap(({ problems }) => problems);
  if (otherProblems.length === 0) return tasks;
  return [...tasks, buildTask(formatCount(otherProblems.length, "more problem"), otherProblems)];
}

function listUnassignedClientTasks(records: BarnRecords): StaffTask[] {
  const assignedIds = new Set(records.assignments.map(({ clientProfileId }) => clientProfileId));
  const clients = listMembers(records, "client").filter(({ id }) => !assignedIds.has(id));
  const hasTrainer = listBookableTrainers(records).length > 0;
  const clientTasks = clients
    .slice(0, hasTrainer ? MAX_CLIENT_TASK_COUNT : 0)
    .map((client): StaffTask => ({
      id: client.id,
      icon: "person-add-outline",
      title: `${client.displayName} needs a trainer`,
      subtitle: "Assign one so they can book",
      target: { client },
    }));
  if (clientTasks.length === clients.length) return clientTasks;
  const summaryTask: StaffTask = {
    id: "unassignedClients",
    icon: "person-add-outline",
    title: hasTrainer
      ? `${formatCount(clients.length - clientTasks.length, "more client needs", "more clients need")} a trainer`
      : `${formatCount(clients.length, "client needs", "clients need")} a trainer`,
    subtitle: hasTrainer ? "See everyone in Network" : "Invite one, or add yourself if you teach",
    target: { route: { name: "Tabs", params: { screen: "Network" } } },
  };
  return [...clientTasks, summaryTask];
}

function listExpiredTrainerTasks(records: BarnRecords): StaffTask[] {
  return listMembers(records, "trainer")
    .filter(({ state }) => state === "expired")
    .map((trainer) => ({
      id: trainer.id,
      icon: "lock-closed-outline",
      title: `${trainer.displayName} can’t take bookings`,
      subtitle: "Their free trial or subscription has ended",
      target: { route: { name: "MemberDetail", params: { profileId: trainer.id } } },
    }));
}

function findMissingHorsesTask(
  records: BarnRecords,
  now: BarnTime,
  dateFormatter: DateFormatter,
): StaffTask | null {
  const lessons = listLessonsWithoutHorse(records, now);
  const [lesson] = lessons;
  if (!lesson) return null;
  const riderCount = new Set(lessons.map(({ clientProfileId }) => clientProfileId)).size;
  return {
    id: "missingHorses",
    icon: "alert-circle-outline",
    title: `${formatCount(riderCount, "rider needs", "riders need")} a horse`,
    subtitle: `${getProfileName(records, lesson.clientProfileId)} rides ${dateFormatter.formatDatePhrase(lesson.date, now.date)}`,
    target: { route: { name: "RidersWithoutHorse", params: undefined } },
  };
}
