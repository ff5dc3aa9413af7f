import { type Key, type ReactNode, useState } from "react";
import { ScrollView } from "react-native";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { CENTERED_COLUMN } from "@/components/layout/ScreenBody";
import { Section } from "@/components/lists/Section";
import { useBottomInset } from "@/hooks/layout/useBottomInset";
import { useRefreshControl } from "@/hooks/layout/useRefreshControl";
import { useCanWrite } from "@/hooks/usePermissions";
import { useProfileState } from "@/hooks/useProfileSession";
import { isStaffForBooking } from "@/lib/permissions";
import { BoardBanners } from "@/screens/home/board/BoardBanners";
import type { BoardDay } from "@/screens/home/board/model/day";
import { type BoardEntry, isTimed } from "@/screens/home/board/model/entries";
import { RideRow } from "@/screens/home/board/rides/RideRow";
import type { HorseAssignment } from "@/screens/home/board/rides/useHorseAssignment";
import { useRidePages } from "@/screens/home/board/rides/useRidePages";
import { useBoardMetrics } from "@/screens/home/board/useBoardMetrics";

interface RidesListProps {
  day: BoardDay;
  /** The rides, then the training days. */
  entries: BoardEntry[];
  horseAssignment: HorseAssignment;
}

/**
 * The entries with which a date opens are keyed by index, so that they reuse the previous date's
 * views. Each keeps its key when others arrive, so that a press or the focus stays on its rider.
 */
function useEntryKeys(date: string, entries: BoardEntry[]): (entry: BoardEntry) => Key {
  const [initial, setInitial] = useState({ date, entries });
  if (initial.date !== date) setInitial({ date, entries });
  const indexesById = new Map(initial.entries.map(({ id }, index) => [id, index]));
  return ({ id }) => indexesById.get(id) ?? id;
}

export function RidesList({ day, entries, horseAssignment }: RidesListProps): ReactNode {
  const { date, viewer } = day;
  const hasWriteAccess = useCanWrite();
  const unsentIds = useProfileState((state) => state.unsentIds);
  const { startTimeWidth } = useBoardMetrics();
  const refreshControl = useRefreshControl();
  const bottomInset = useBottomInset();
  const { renderedEntries, scrollViewProps } = useRidePages(date, entries);
  const getKey = useEntryKeys(date, entries);

  function renderCard(cardEntries: BoardEntry[]): ReactNode {
    return (
      <Card paddingVertical="none">
        {cardEntries.map((entry, index) => (
          <RideRow
            key={getKey(entry)}
            entry={entry}
            viewer={viewer}
            hasDivider={index > 0}
            unsentIds={unsentIds}
            startTimeWidth={startTimeWidth}
            horseAssignment={
              hasWriteAccess && isStaffForBooking(viewer, entry) ? horseAssignment : undefined
            }
          />
        ))}
      </Card>
    );
  }

  const rides = renderedEntries.filter(isTimed);
  const trainingDays = renderedEntries.slice(rides.length);
  return (
    <ScrollView
      {...scrollViewProps}
      aria-label="The day’s rides"
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    >
      <Box {...CENTERED_COLUMN} padding="l" paddingTop="s" gap="s">
        <BoardBanners day={day} />
        {rides.length > 0 && renderCard(rides)}
        {trainingDays.length > 0 && (
          <Section title="In training">{renderCard(trainingDays)}</Section>
        )}
      </Box>
    </ScrollView>
  );
}
