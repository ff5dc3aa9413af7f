import type { ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScreenList } from "@/components/layout/ScreenList";
import { Section } from "@/components/lists/Section";
import { NoteCard } from "@/components/messages/NoteCard";
import { AgendaCard } from "@/components/schedule/AgendaCard";
import { useRuleContext } from "@/hooks/bookings/useBookingContext";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import { useRecords } from "@/hooks/useProfileSession";
import { getDetailRoute, listUpcomingItems } from "@/lib/bookings/agenda";
import { findById } from "@/lib/core/collections";
import { getMonthStart } from "@/lib/core/dates";
import { MissingMemberScreen } from "@/screens/network/MissingMemberScreen";
import { formatDate } from "@/services/locale";
import type { ScreenProps } from "@/types/routes";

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
