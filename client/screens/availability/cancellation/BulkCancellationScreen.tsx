import { type ReactNode, useState } from "react";

import { Box } from "@/components/base/Box";
import { CancellableItemCard } from "@/components/booking/CancellableItemCard";
import type { SaveResult } from "@/components/booking/useReviewedSave";
import { Button } from "@/components/buttons/Button";
import { Screen } from "@/components/layout/Screen";
import { ScreenList } from "@/components/layout/ScreenList";
import { AccessBanner } from "@/components/status/AccessBanner";
import { useUpcomingDates } from "@/hooks/useBookingContext";
import { useBarnTime } from "@/hooks/useClock";
import { useProfile, useProfileSession, useRecords } from "@/hooks/useProfileSession";
import { type AgendaItem, listUnfinishedItems } from "@/lib/bookings/agenda";
import {
  buildCancellationDraft,
  type CancellationFilter,
  matchesFilter,
} from "@/lib/bookings/cancellation";
import { clampDate } from "@/lib/core/dates";
import { canManageBarn } from "@/lib/permissions";
import { BulkCancellationResult } from "@/screens/availability/cancellation/BulkCancellationResult";
import { BulkCancellationSheet } from "@/screens/availability/cancellation/BulkCancellationSheet";
import { CancellationFilterFields } from "@/screens/availability/cancellation/CancellationFilterFields";
import { CancellationSummary } from "@/screens/availability/cancellation/CancellationSummary";
import type { ScreenProps } from "@/types/routes";

const TITLE = "Cancel bookings";

export function BulkCancellationScreen({
  navigation,
  route,
}: ScreenProps<"BulkCancellation">): ReactNode {
  const session = useProfileSession();
  const records = useRecords();
  const profile = useProfile();
  const now = useBarnTime();
  const initialDate = clampDate(route.params?.date ?? now.date, useUpcomingDates());
  const [filter, setFilter] = useState<CancellationFilter>({
    startDate: initialDate,
    endDate: initialDate,
    trainerProfileId: canManageBarn(profile) ? null : profile.id,
    venueId: null,
  });
  // A snapshot, so that a booking which arrives during the confirmation is not cancelled.
  const [reviewedItems, setReviewedItems] = useState<AgendaItem[]>([]);
  const [result, setResult] = useState<SaveResult>();
  const items = listUnfinishedItems(records, profile, now).filter((item) =>
    matchesFilter(item, filter),
  );
  const hasItems = items.length > 0;

  async function cancelItems(reason: string): Promise<void> {
    const mutationIds = await session.enqueueMutations(
      buildCancellationDraft(reviewedItems, reason),
    );
    setResult({ mutationIds, cancelledItems: reviewedItems });
  }

  if (result) {
    return (
      <Screen title={TITLE} footer={<Button label="Done" onPress={navigation.goBack} />}>
        <BulkCancellationResult {...result} filter={filter} />
      </Screen>
    );
  }

  const header = (
    <Box gap="m" paddingBottom="m">
      <AccessBanner />
      <CancellationFilterFields filter={filter} onChange={setFilter} />
      <CancellationSummary items={items} />
    </Box>
  );
  const footer = (
    <Button
      label={hasItems ? "Review and cancel" : "Nothing to cancel"}
      isDisabled={!hasItems}
      onPress={() => setReviewedItems(items)}
    />
  );
  return (
    <Screen title={TITLE} subtitle="For weather or illness" footer={footer} hasOwnScrolling>
      <ScreenList
        data={items}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <CancellableItemCard item={item} previousItem={items[index - 1]} />
        )}
      />
      {reviewedItems.length > 0 && (
        <BulkCancellationSheet
          items={reviewedItems}
          onConfirm={cancelItems}
          onClose={() => setReviewedItems([])}
        />
      )}
    </Screen>
  );
}
