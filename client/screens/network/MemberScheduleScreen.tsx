import type { ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScreenList } from "@/components/layout/ScreenList";
import { NoteCard } from "@/components/NoteCard";
import { AgendaCard } from "@/components/schedule/AgendaCard";
import { Section } from "@/components/Section";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import { useRecords } from "@/hooks/useProfileSession";
import { useRuleContext } from "@/hooks/useRuleContext";
import { getDetailRoute } from "@/lib/agenda";
import { findById } from "@/lib/collections";
import { getMonthStart } from "@/lib/dates";
import { formatDate } from "@/lib/format/dates";
import { listUpcomingItems } from "@/lib/members/upcoming";
import type { ScreenProps } from "@/navigation/stack";
import { MissingMemberScreen } from "@/screens/network/MissingMemberScreen";

export function MemberScheduleScreen({ route }: ScreenProps<"MemberSchedule">): ReactNode {
  const openRoute = useOpenRoute();
  const records = useRecords();
  const context = useRuleContext();
  const member = findById(records.profiles, route.params.profileId);
  if (!member) return <MissingMemberScreen />;
  const items = listUpcomingItems(records, member, context);
  const months = items.map(({ date }) => getMonthStart(date));
  return (
    <Screen title="Coming up" subtitle={member.displayName} hasOwnScrolling>
      <ScreenList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <>
            {months[index] !== months[index - 1] && (
              <Section title={formatDate(item.date, "monthYear")} />
            )}
            <AgendaCard item={item} lead="date" onPress={() => openRoute(getDetailRoute(item))} />
          </>
        )}
        ListEmptyComponent={<NoteCard message="Nothing booked." />}
      />
    </Screen>
  );
}
