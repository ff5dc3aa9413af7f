import type { ReactNode } from "react";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { formatInstant } from "@/lib/format/dates";
import { CONFLICT_MESSAGES } from "@/lib/format/errors";
import { getProfileName } from "@/lib/selectors";
import type { BookingRecord } from "@/services/api/types.generated";

export function CancellationDetails({ booking }: { booking: BookingRecord }): ReactNode {
  const records = useRecords();
  const profile = useProfile();
  const { cancelledAt, cancelledBy, cancellationReason, conflictCode } = booking;
  const icon = <IconTile icon="close-circle-outline" tone="danger" />;

  function formatTitle(): string {
    if (cancelledBy === null) return "Cancelled";
    return `Cancelled by ${cancelledBy === profile.id ? "you" : getProfileName(records, cancelledBy)}`;
  }

  return (
    <RowGroup>
      {conflictCode ? (
        <ListRow
          leading={icon}
          title="This couldn’t be booked"
          subtitle={CONFLICT_MESSAGES[conflictCode]}
        />
      ) : (
        <ListRow
          leading={icon}
          title={formatTitle()}
          subtitle={cancelledAt ? formatInstant(cancelledAt, records.barn.timeZone) : undefined}
        />
      )}
      {cancellationReason ? (
        <ListRow
          leading={<IconTile icon="chatbubble-outline" tone="neutral" />}
          title={cancellationReason}
          subtitle="Reason"
        />
      ) : null}
    </RowGroup>
  );
}
