import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { RosetteScene } from "@/components/illustrations/RosetteScene";
import { Screen } from "@/components/layout/Screen";
import { ScreenList } from "@/components/layout/ScreenList";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { AccessBanner } from "@/components/status/AccessBanner";
import { SyncBanner } from "@/components/status/SyncBanner";
import { useProfileState } from "@/hooks/useProfileSession";
import { joinDetails } from "@/lib/core/text";
import { listFailedMutations } from "@/lib/sync/queue";
import { FailedMutationCard } from "@/screens/unsaved/FailedMutationCard";
import { UnsentMutationCard } from "@/screens/unsaved/UnsentMutationCard";
import type { ScreenProps } from "@/types/routes";

const TITLE = "Unsaved changes";

export function UnsavedChangesScreen({ navigation }: ScreenProps<"UnsavedChanges">): ReactNode {
  const queue = useProfileState((state) => state.queue);
  const failedItems = listFailedMutations(queue);
  const unsentItems = queue.filter(({ outcome }) => outcome === null);
  const items = [...failedItems, ...unsentItems];
  if (items.length === 0) {
    return (
      <Screen title={TITLE}>
        <IllustratedMessage
          illustration={<RosetteScene />}
          title="All caught up"
          message="There are no changes left to review."
          action={{ label: "Done", onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      subtitle={joinDetails(
        failedItems.length > 0 && `${failedItems.length} to review`,
        unsentItems.length > 0 && `${unsentItems.length} waiting`,
      )}
      hasOwnScrolling
    >
      <ScreenList
        data={items}
        keyExtractor={({ mutation }) => mutation.id}
        ListHeaderComponent={
          <Box gap="m">
            <AccessBanner />
            <SyncBanner hasQueueLink={false} />
            {/* Makes the gap below the last banner, and none when no banner shows. */}
            <Box />
          </Box>
        }
        // The keys keep a recycled cell from inheriting another card's selection or error.
        renderItem={({ item }) =>
          item.outcome ? (
            <FailedMutationCard key={item.mutation.id} {...item} outcome={item.outcome} />
          ) : (
            <UnsentMutationCard key={item.mutation.id} {...item} />
          )
        }
      />
    </Screen>
  );
}
