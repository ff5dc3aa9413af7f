import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { NearestFreeTimes } from "@/components/booking/NearestFreeTimes";
import { Button } from "@/components/buttons/Button";
import { ListRow } from "@/components/lists/ListRow";
import { ErrorBanner } from "@/components/messages/ErrorBanner";
import { useAction } from "@/hooks/useAction";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import { useCanWrite } from "@/hooks/usePermissions";
import { useProfile, useProfileSession, useRecords } from "@/hooks/useProfileSession";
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
import { describeFailure } from "@/screens/unsaved/failure-reasons";
import { MutationCard } from "@/screens/unsaved/MutationCard";
import { SupersededValues } from "@/screens/unsaved/SupersededValues";
import { formatStart } from "@/services/locale";
import type { BookingConflict } from "@/types/api.generated";

function listItemsById({ bookings, groupClasses }: BarnRecords, ids: string[]): AgendaItem[] {
  const isListed = ({ id }: { id: string }): boolean => ids.includes(id);
  return sortChronologically([
    ...groupClasses.filter(isListed).map(buildGroupClassItem),
    ...bookings.filter(isListed).map(buildBookingItem),
  ]);
}

export function FailedMutationCard(failure: FailedMutation): ReactNode {
  const { mutation, outcome, description } = failure;
  const { supersededFields, revision } = outcome;
  const records = useRecords();
  const profile = useProfile();
  const session = useProfileSession();
  const openRoute = useOpenRoute();
  const items = listItemsById(records, listScheduleIds(mutation));
  const [firstItem] = items;
  const isConflict = outcome.status === "conflict";
  const namesSeveralItems = items.length > 1 || mutation.type === "updateSeries";
  const dismissal = useAction(() => session.discardMutations([mutation.id]));
  const retry = useAction(() => session.retryMutation(mutation.id));
  const canRetry = outcome.code === "internal_error";
  const dismissLabel = supersededFields?.length ? "Keep theirs" : "Dismiss";
  return (
    <MutationCard
      description={description}
      reason={describeFailure(failure, { profile, records })}
      tone="danger"
      icon="alert-circle-outline"
    >
      {isConflict && <ConflictOptions items={items} />}
      {outcome.status === "rejected" && namesSeveralItems && (
        <BlockingItems conflicts={outcome.conflicts} />
      )}
      {supersededFields && (
        <SupersededValues
          mutation={mutation}
          supersededFields={supersededFields}
          revision={revision}
        />
      )}
      <ErrorBanner message={dismissal.errorMessage ?? retry.errorMessage} />
      <Box flexDirection="row" flexWrap="wrap" gap="s">
        {canRetry && (
          <Box flexGrow={1}>
            <Button label="Try again" variant="tinted" onPress={retry.run} />
          </Box>
        )}
        {!isConflict && !canRetry && firstItem && (
          <Box flexGrow={1}>
            <Button
              label={firstItem.type === "booking" ? "Open booking" : "Open class"}
              variant="tinted"
              onPress={() => openRoute(getDetailRoute(firstItem))}
            />
          </Box>
        )}
        <Box flexGrow={1}>
          <Button
            label={canRetry ? "Discard" : dismissLabel}
            variant="neutral"
            onPress={dismissal.run}
          />
        </Box>
      </Box>
    </MutationCard>
  );
}

/** A single booking gets its free times here. Of several, each refused one links to its own. */
function ConflictOptions({ items }: { items: AgendaItem[] }): ReactNode {
  const hasWriteAccess = useCanWrite();
  const onlyItem = items.length === 1 ? items[0] : undefined;
  if (onlyItem?.type === "booking" && onlyItem.conflictCode && !onlyItem.groupClassId) {
    return hasWriteAccess && <NearestFreeTimes booking={onlyItem} />;
  }
  return items.map(
    (item) =>
      item.conflictCode && <ConflictRow key={item.id} item={item} code={item.conflictCode} />,
  );
}

/** Names the dates that made a whole change fail, which a phone cannot always foresee. */
function BlockingItems({ conflicts }: { conflicts: BookingConflict[] }): ReactNode {
  const records = useRecords();
  return conflicts.flatMap(({ bookingId, code }) =>
    listItemsById(records, [bookingId]).map((item) => (
      <ConflictRow key={item.id} item={item} code={code} />
    )),
  );
}

function ConflictRow({
  item,
  code,
}: {
  item: AgendaItem;
  code: BookingConflict["code"];
}): ReactNode {
  const openRoute = useOpenRoute();
  return (
    <Box borderWidth={1.5} borderColor="border" borderRadius="card">
      <ListRow
        title={formatStart(item)}
        subtitle={CONFLICT_MESSAGES[code]}
        onPress={() => openRoute(getDetailRoute(item))}
      />
    </Box>
  );
}
