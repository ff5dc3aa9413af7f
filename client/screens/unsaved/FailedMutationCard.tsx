import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { NearestFreeTimes } from "@/components/booking/NearestFreeTimes";
import { Button } from "@/components/buttons/Button";
import { ListRow } from "@/components/lists/ListRow";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import { useCanWrite } from "@/hooks/usePermissions";
import { useProfileSession, useRecords } from "@/hooks/useProfileSession";
import {
  type AgendaItem,
  buildBookingItem,
  buildGroupClassItem,
  getDetailRoute,
} from "@/lib/bookings/agenda";
import { sortChronologically } from "@/lib/core/collections";
import { CONFLICT_MESSAGES } from "@/lib/core/error-messages";
import type { BarnRecords } from "@/lib/core/records";
import { type FailedMutation, listScheduleIds } from "@/lib/sync/queue";
import { describeFailure } from "@/screens/unsaved/mutation-descriptions";
import { MutationCard } from "@/screens/unsaved/MutationCard";
import { formatStart } from "@/services/locale";

function listItemsById({ bookings, groupClasses }: BarnRecords, ids: string[]): AgendaItem[] {
  const isListed = ({ id }: { id: string }): boolean => ids.includes(id);
  return sortChronologically([
    ...groupClasses.filter(isListed).map(buildGroupClassItem),
    ...bookings.filter(isListed).map(buildBookingItem),
  ]);
}

export function FailedMutationCard({ mutation, outcome }: FailedMutation): ReactNode {
  const session = useProfileSession();
  const openRoute = useOpenRoute();
  const items = listItemsById(useRecords(), listScheduleIds(mutation));
  const [firstItem] = items;
  const isConflict = outcome.status === "conflict";
  const dismissal = useAction(() => session.discardMutations([mutation.id]));
  return (
    <MutationCard
      mutation={mutation}
      reason={describeFailure({ mutation, outcome })}
      tone="danger"
      icon="alert-circle-outline"
    >
      {isConflict && <ConflictOptions items={items} />}
      <ErrorBanner message={dismissal.errorMessage} />
      <Box flexDirection="row" flexWrap="wrap" gap="s">
        {!isConflict && firstItem && (
          <Box flexGrow={1}>
            <Button
              label={firstItem.type === "booking" ? "Open booking" : "Open class"}
              variant="tinted"
              onPress={() => openRoute(getDetailRoute(firstItem))}
            />
          </Box>
        )}
        <Box flexGrow={1}>
          <Button label="Dismiss" variant="neutral" onPress={dismissal.run} />
        </Box>
      </Box>
    </MutationCard>
  );
}

/** A single booking gets its free times here. Of several, each refused one links to its own. */
function ConflictOptions({ items }: { items: AgendaItem[] }): ReactNode {
  const openRoute = useOpenRoute();
  const hasWriteAccess = useCanWrite();
  const onlyItem = items.length === 1 ? items[0] : undefined;
  if (onlyItem?.type === "booking" && onlyItem.conflictCode && !onlyItem.groupClassId) {
    return hasWriteAccess && <NearestFreeTimes booking={onlyItem} />;
  }
  return items.map(
    (item) =>
      item.conflictCode && (
        <Box key={item.id} borderWidth={1.5} borderColor="border" borderRadius="card">
          <ListRow
            title={formatStart(item)}
            subtitle={CONFLICT_MESSAGES[item.conflictCode]}
            onPress={() => openRoute(getDetailRoute(item))}
          />
        </Box>
      ),
  );
}
