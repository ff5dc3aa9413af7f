import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Card } from "@/components/Card";
import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { MembershipRequestCard } from "@/components/membership/MembershipRequestCard";
import { Section } from "@/components/Section";
import { useBarnTime } from "@/hooks/useClock";
import { useOpenTab } from "@/hooks/useOpenTab";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { formatDate } from "@/lib/format/dates";
import { formatDatePhrase } from "@/lib/format/relative-time";
import { formatCount } from "@/lib/format/text";
import { findRestPeriod, listLessonsWithoutHorse } from "@/lib/lesson-horses";
import { listPendingProfiles } from "@/lib/members/roster";
import type { Profile } from "@/lib/records";
import { getProfileName } from "@/lib/selectors";
import { listExpiredTrainers, listUnassignedClients } from "@/lib/staff-tasks";
import type { BookingRecord } from "@/services/api/types.generated";

const MAX_REQUEST_CARD_COUNT = 3;

/** The "Needs you" section. Only the barn can act on memberships. */
export function StaffTasks(): ReactNode {
  const navigation = useNavigation();
  const records = useRecords();
  const now = useBarnTime();
  const isBarn = useProfile().role === "barn";
  const pendingProfiles = isBarn ? listPendingProfiles(records) : [];
  const unassignedClients = isBarn ? listUnassignedClients(records) : [];
  const expiredTrainers = isBarn ? listExpiredTrainers(records) : [];
  const lessons = listLessonsWithoutHorse(records, now);
  const taskLists = [pendingProfiles, unassignedClients, expiredTrainers, lessons];
  if (taskLists.every(({ length }) => length === 0)) return null;
  return (
    <Section title="Needs you">
      <MembershipRequestTasks profiles={pendingProfiles} />
      <UnassignedClientsTask clients={unassignedClients} />
      {expiredTrainers.map(({ id, displayName }) => (
        <TaskCard
          key={id}
          icon="lock-closed-outline"
          title={`${displayName} can’t take bookings`}
          subtitle="Their free month or subscription has ended"
          onPress={() => navigation.navigate("MemberDetail", { profileId: id })}
        />
      ))}
      <MissingHorsesTask lessons={lessons} />
    </Section>
  );
}

function MembershipRequestTasks({ profiles }: { profiles: Profile[] }): ReactNode {
  const openTab = useOpenTab();
  const hiddenCount = profiles.length - MAX_REQUEST_CARD_COUNT;
  return (
    <>
      {profiles.slice(0, MAX_REQUEST_CARD_COUNT).map((profile) => (
        <MembershipRequestCard key={profile.id} profile={profile} />
      ))}
      {hiddenCount > 0 && (
        <TaskCard
          icon="people-outline"
          title={formatCount(hiddenCount, "more request")}
          subtitle="See them all in Network"
          onPress={() => openTab({ screen: "Network" })}
        />
      )}
    </>
  );
}

function UnassignedClientsTask({ clients }: { clients: Profile[] }): ReactNode {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const [client] = clients;
  if (!client) return null;
  const task =
    clients.length === 1
      ? {
          title: `${client.displayName} needs a trainer`,
          onPress: () => navigation.navigate("MemberDetail", { profileId: client.id }),
        }
      : {
          title: `${clients.length} clients need a trainer`,
          onPress: () => openTab({ screen: "Network" }),
        };
  return <TaskCard {...task} icon="person-add-outline" subtitle="Assign one so they can book" />;
}

function MissingHorsesTask({ lessons }: { lessons: BookingRecord[] }): ReactNode {
  const navigation = useNavigation();
  const records = useRecords();
  const now = useBarnTime();
  const [lesson] = lessons;
  if (!lesson) return null;
  const riderCount = new Set(lessons.map(({ clientProfileId }) => clientProfileId)).size;
  const restPeriod = findRestPeriod(records, lesson);
  return (
    <TaskCard
      icon="alert-circle-outline"
      title={`${formatCount(riderCount, "rider needs", "riders need")} a horse`}
      subtitle={
        restPeriod
          ? `${lesson.horseName} is resting until ${formatDate(restPeriod.endDate, "monthDay")}`
          : `${getProfileName(records, lesson.clientProfileId)} rides ${formatDatePhrase(lesson.date, now.date)}`
      }
      onPress={() => navigation.navigate("RidersWithoutHorse")}
    />
  );
}

interface TaskCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function TaskCard({ icon, ...rowProps }: TaskCardProps): ReactNode {
  return (
    <Card padding="none">
      <ListRow {...rowProps} leading={<IconTile icon={icon} tone="warning" />} />
    </Card>
  );
}
