import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { RosetteScene } from "@/components/illustrations/RosetteScene";
import { Screen } from "@/components/layout/Screen";
import { ScreenList } from "@/components/layout/ScreenList";
import { IllustratedMessage } from "@/components/messages/IllustratedMessage";
import { AccessBanner } from "@/components/status/AccessBanner";
import { SyncBanner } from "@/components/status/SyncBanner";
import { useProfileState } from "@/hooks/useProfileSession";
import { formatCount } from "@/lib/core/text";
import { listFailedMutations } from "@/lib/sync/queue";
import { BlockedMutationCard } from "@/screens/unsaved/BlockedMutationCard";
import { FailedMutationCard } from "@/screens/unsaved/FailedMutationCard";
import type { ScreenProps } from "@/types/routes";

const TITLE = "Unsaved changes";

export function UnsavedChangesScreen({ navigation }: ScreenProps<"UnsavedChanges">): ReactNode {
  const queue = useProfileState((state) => state.queue);
  const isQueueBlocked = useProfileState(({ deviceProfile }) => deviceProfile.isQueueBlocked);
  const blockedItems = isQueueBlocked ? queue.filter(({ outcome }) => outcome === null) : [];
  const items = [...listFailedMutations(queue), ...blockedItems];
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
      subtitle={`${formatCount(items.length, "change")} to review`}
      hasOwnScrolling
    >
      <ScreenList
        data={items}
        keyExtractor={({ mutation }) => mutation.id}
        ListHeaderComponent={
          <Box gap="m">
            <AccessBanner />
            <SyncBanner />
            {/* Makes the gap below the last banner, and none when no banner shows. */}
            <Box />
          </Box>
        }
        // The keys keep a recycled cell from inheriting another card's selection or error.
        renderItem={({ item: { mutation, outcome } }) =>
          outcome ? (
            <FailedMutationCard key={mutation.id} mutation={mutation} outcome={outcome} />
          ) : (
            <BlockedMutationCard key={mutation.id} mutation={mutation} />
          )
        }
      />
    </Screen>
  );
}
