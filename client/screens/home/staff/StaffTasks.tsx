import type { ReactNode } from "react";

import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { Section } from "@/components/lists/Section";
import { ClientTrainerPicker } from "@/components/membership/ClientTrainerPicker";
import { MembershipRequestCard } from "@/components/membership/MembershipRequestCard";
import { useLastCredits } from "@/hooks/bookings/useLedgers";
import { useScheduleProblems } from "@/hooks/bookings/useScheduleProblems";
import { useBarnTime } from "@/hooks/useClock";
import { useOpenRoute, useOpenTab } from "@/hooks/useOpenRoute";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { listPendingProfiles } from "@/lib/memberships/roster";
import { canManageBarn } from "@/lib/permissions";
import { findLastCreditTask } from "@/screens/home/staff/last-credit-task";
import { LinkSuggestionCard } from "@/screens/home/staff/LinkSuggestionCard";
import { listStaffTasks, type StaffTask } from "@/screens/home/staff/staff-tasks";
import { useLinkSuggestion } from "@/screens/home/staff/useLinkSuggestion";
import { dateFormatter } from "@/services/locale";

/** Shows one membership request at a time, so that today's schedule stays near the top. */
export function StaffTasks(): ReactNode {
  const openTab = useOpenTab();
  const records = useRecords();
  const viewer = useProfile();
  const now = useBarnTime();
  const problems = useScheduleProblems();
  const lastCreditTask = findLastCreditTask(useLastCredits());
  const tasks = listStaffTasks(records, viewer, now, problems, dateFormatter).concat(
    lastCreditTask ?? [],
  );
  const pendingProfiles = canManageBarn(viewer) ? listPendingProfiles(records) : [];
  const linkSuggestion = useLinkSuggestion();
  const pendingProfile = pendingProfiles.find(({ id }) => id !== linkSuggestion?.newProfile.id);
  if (!linkSuggestion && !pendingProfile && tasks.length === 0) return null;

  const requestsAction = {
    label: `See ${pendingProfiles.length} requests`,
    onPress: () => openTab({ screen: "Network" }),
  };
  return (
    <Section title="Needs you" action={pendingProfiles.length > 1 ? requestsAction : undefined}>
      {linkSuggestion && (
        <LinkSuggestionCard key={linkSuggestion.newProfile.id} {...linkSuggestion} />
      )}
      {pendingProfile && <MembershipRequestCard key={pendingProfile.id} profile={pendingProfile} />}
      {tasks.length > 0 && (
        <RowGroup>
          {tasks.map((task) => (
            <TaskRow key={task.id} task={task} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

function TaskRow({ task }: { task: StaffTask }): ReactNode {
  const { icon, title, subtitle, target } = task;
  const openRoute = useOpenRoute();
  const renderRow = (onPress: () => void): ReactNode => (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} tone="warning" />}
      onPress={onPress}
    />
  );
  if ("route" in target) return renderRow(() => openRoute(target.route));
  return <ClientTrainerPicker client={target.client} renderTrigger={renderRow} />;
}
