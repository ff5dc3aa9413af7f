import type { BarnTime } from "@/lib/barn-time";
import { formatDatePhrase } from "@/lib/format/relative-time";
import { formatCount } from "@/lib/format/text";
import { describeMissingHorse, listLessonsWithoutHorse } from "@/lib/horses/missing-horses";
import type { BarnRecords, Profile } from "@/lib/records";
import { getProfileName, listMembers } from "@/lib/selectors";
import type { StackRoute } from "@/navigation/stack";

interface StaffTask {
  id: string;
  icon: "person-add-outline" | "lock-closed-outline" | "alert-circle-outline";
  title: string;
  subtitle: string;
  route: StackRoute;
}

/** Lists the viewer's open tasks, apart from membership requests. Only the barn acts on members. */
export function listStaffTasks(records: BarnRecords, viewer: Profile, now: BarnTime): StaffTask[] {
  const memberTasks =
    viewer.role === "barn"
      ? [findUnassignedClientsTask(records), ...listExpiredTrainerTasks(records)]
      : [];
  return [...memberTasks, findMissingHorsesTask(records, now)].filter((task) => task !== null);
}

function getMemberRoute({ id }: Profile): StackRoute {
  return { name: "MemberDetail", params: { profileId: id } };
}

function findUnassignedClientsTask(records: BarnRecords): StaffTask | null {
  const assignedIds = new Set(records.assignments.map(({ clientProfileId }) => clientProfileId));
  const clients = listMembers(records, "client").filter(({ id }) => !assignedIds.has(id));
  const [client] = clients;
  if (!client) return null;
  const isSingle = clients.length === 1;
  return {
    id: "unassignedClients",
    icon: "person-add-outline",
    title: isSingle
      ? `${client.displayName} needs a trainer`
      : `${clients.length} clients need a trainer`,
    subtitle: "Assign one so they can book",
    route: isSingle ? getMemberRoute(client) : { name: "Tabs", params: { screen: "Network" } },
  };
}

function listExpiredTrainerTasks(records: BarnRecords): StaffTask[] {
  return listMembers(records, "trainer")
    .filter(({ state }) => state === "expired")
    .map((trainer) => ({
      id: trainer.id,
      icon: "lock-closed-outline",
      title: `${trainer.displayName} can’t take bookings`,
      subtitle: "Their free month or subscription has ended",
      route: getMemberRoute(trainer),
    }));
}

function findMissingHorsesTask(records: BarnRecords, now: BarnTime): StaffTask | null {
  const lessons = listLessonsWithoutHorse(records, now);
  const [lesson] = lessons;
  if (!lesson) return null;
  const riderCount = new Set(lessons.map(({ clientProfileId }) => clientProfileId)).size;
  return {
    id: "missingHorses",
    icon: "alert-circle-outline",
    title: `${formatCount(riderCount, "rider needs", "riders need")} a horse`,
    subtitle: lesson.horseName
      ? describeMissingHorse(records, lesson)
      : `${getProfileName(records, lesson.clientProfileId)} rides ${formatDatePhrase(lesson.date, now.date)}`,
    route: { name: "RidersWithoutHorse", params: undefined },
  };
}
