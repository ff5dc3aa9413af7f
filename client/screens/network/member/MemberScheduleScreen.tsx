import type { ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScreenList } from "@/components/layout/ScreenList";
import { ListHeading } from "@/components/lists/ListHeading";
import { NoteCard } from "@/components/messages/NoteCard";
import { AgendaCard } from "@/components/schedule/AgendaCard";
import { useRuleContext } from "@/hooks/bookings/useBookingContext";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import { useRecords } from "@/hooks/useProfileSession";
import { getDetailRoute, insertDateHeadings, listUpcomingItems } from "@/lib/bookings/agenda";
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
  const rows = insertDateHeadings(listUpcomingItems(records, member, context), ({ date }) =>
    getMonthStart(date),
  );
  return (
    <Screen title="Coming up" subtitle={member.displayName} hasOwnScrolling>
      <ScreenList
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        renderItem={({ item: row }) =>
          row.type === "heading" ? (
            <ListHeading title={formatDate(row.date, "monthYear")} />
          ) : (
            <AgendaCard item={row} lead="date" onPress={() => openRoute(getDetailRoute(row))} />
          )
        }
        ListEmptyComponent={<NoteCard message="Nothing booked." />}
      />
    </Screen>
  );
}
