import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Avatar } from "@/components/images/Avatar";
import { Screen } from "@/components/layout/Screen";
import { ScreenList } from "@/components/layout/ScreenList";
import { RiderLevelPicker } from "@/components/levels/RiderLevelPicker";
import { CardCell } from "@/components/lists/CardCell";
import { ListRow } from "@/components/lists/ListRow";
import { Section } from "@/components/lists/Section";
import { IconNote } from "@/components/messages/IconNote";
import { StatusBanners } from "@/components/status/StatusBanners";
import { useRecords } from "@/hooks/useProfileSession";
import { findRiderLevel, isUsingLevels } from "@/lib/booking-rules/levels";
import { listMembers } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import { LevelSection } from "@/screens/levels/LevelSection";
import { NoLevelsScreen } from "@/screens/levels/NoLevelsScreen";

export function LevelsScreen(): ReactNode {
  const records = useRecords();
  if (!isUsingLevels(records)) return <NoLevelsScreen />;

  const clients = listMembers(records, "client");
  const unassignedCount = clients.filter(({ id }) => !findRiderLevel(records, id)).length;
  const header = (
    <Box gap="m">
      <StatusBanners />
      <LevelSection />
      <IconNote
        icon="information-circle-outline"
        text="Set a minimum level on a class or a lesson horse. A rider with no level is below them all."
      />
      {clients.length > 0 && (
        <Section
          title={joinDetails("Riders", unassignedCount > 0 && `${unassignedCount} without a level`)}
        />
      )}
    </Box>
  );
  return (
    <Screen title="Levels" subtitle={records.barn.name} hasOwnScrolling>
      <ScreenList
        data={clients}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        ItemSeparatorComponent={null}
        renderItem={({ item: client, index }) => (
          <CardCell index={index} rowCount={clients.length}>
            <RiderLevelPicker
              client={client}
              renderTrigger={(level, openPicker) => (
                <ListRow
                  title={client.displayName}
                  subtitle={level?.name ?? "No level yet"}
                  leading={<Avatar name={client.displayName} size={38} />}
                  onPress={openPicker}
                />
              )}
            />
          </CardCell>
        )}
      />
    </Screen>
  );
}
