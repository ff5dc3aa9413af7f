import type { ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScreenList } from "@/components/layout/ScreenList";
import { Section } from "@/components/Section";
import { useRecords } from "@/hooks/useProfileSession";
import { useRuleContext } from "@/hooks/useRuleContext";
import { getMonthStart } from "@/lib/dates";
import { formatDate } from "@/lib/format/dates";
import { listUpcomingItems } from "@/lib/members/upcoming";
import { getProfileName } from "@/lib/selectors";
import type { ScreenProps } from "@/navigation/stack";
import { NoteCard } from "@/screens/network/NoteCard";
import { UpcomingItemCard } from "@/screens/network/UpcomingItemCard";

export function MemberScheduleScreen({ route }: ScreenProps<"MemberSchedule">): ReactNode {
  const { profileId } = route.params;
  const records = useRecords();
  const items = listUpcomingItems(records, profileId, useRuleContext());
  const months = items.map(({ date }) => getMonthStart(date));
  return (
    <Screen title="Coming up" subtitle={getProfileName(records, profileId)} hasOwnScrolling>
      <ScreenList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <>
            {months[index] !== months[index - 1] && (
              <Section title={formatDate(item.date, "monthYear")} />
            )}
            <UpcomingItemCard item={item} />
          </>
        )}
        ListEmptyComponent={<NoteCard message="Nothing booked." />}
      />
    </Screen>
  );
}
