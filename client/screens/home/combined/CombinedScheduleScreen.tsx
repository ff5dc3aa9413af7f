import type { ReactNode } from "react";

import { WhiteboardScene } from "@/components/illustrations/WhiteboardScene";
import { Screen } from "@/components/layout/Screen";
import { ScreenList } from "@/components/layout/ScreenList";
import { ListHeading } from "@/components/lists/ListHeading";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { useAllProfileStates } from "@/hooks/accounts/useAllProfileStates";
import { useBarnTime, useNowMs } from "@/hooks/useClock";
import { useOpenTab } from "@/hooks/useOpenRoute";
import { useCanWrite } from "@/hooks/usePermissions";
import { insertDateHeadings } from "@/lib/bookings/agenda";
import {
  findTrainerOverlaps,
  listCombinedEntries,
} from "@/screens/home/combined/combined-schedule";
import { CombinedEntryCard } from "@/screens/home/combined/CombinedEntryCard";
import { formatRelativeDate } from "@/services/locale";

export function CombinedScheduleScreen(): ReactNode {
  const openTab = useOpenTab();
  const hasWriteAccess = useCanWrite();
  const today = useBarnTime().date;
  const profileStates = useAllProfileStates();
  const nowMs = useNowMs();
  const entries = listCombinedEntries(profileStates, nowMs);
  const overlaps = findTrainerOverlaps(entries);
  const bookAction = { label: "Book", onPress: () => openTab({ screen: "Lesson" }) };
  return (
    <Screen
      title="Everyone’s schedule"
      subtitle="All profiles on this phone"
      hasOwnScrolling={entries.length > 0}
    >
      {entries.length > 0 ? (
        <ScreenList
          data={insertDateHeadings(entries, ({ item }) => item.date)}
          keyExtractor={({ id }) => id}
          getItemType={({ type }) => type}
          renderItem={({ item: row }) =>
            row.type === "heading" ? (
              <ListHeading title={formatRelativeDate(row.date, today)} />
            ) : (
              <CombinedEntryCard entry={row} overlappingEntry={overlaps.get(row.id)} />
            )
          }
        />
      ) : (
        <IllustratedMessage
          illustration={<WhiteboardScene />}
          title="Nothing coming up"
          message="Bookings for every profile on this phone appear here, day by day."
          action={hasWriteAccess ? bookAction : undefined}
        />
      )}
    </Screen>
  );
}
