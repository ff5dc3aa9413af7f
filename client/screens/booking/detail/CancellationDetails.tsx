import type { ReactNode } from "react";

import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { useProfile, useRecords } from "@/hooks/useProfileSession";
import { CONFLICT_MESSAGES } from "@/lib/core/error-messages";
import { getProfileName } from "@/lib/core/selectors";
import { joinDetails } from "@/lib/core/text";
import { formatInstant } from "@/services/locale";
import type { BookingRecord } from "@/types/api.generated";

function describeCause({ kind, cancellationCause }: BookingRecord): string | null {
  const descriptions = {
    barn: "The barn’s decision",
    rider: `The ${kind === "training" ? "horse owner" : "rider"}’s decision`,
    seriesEnd: "The series ended",
  };
  return cancellationCause && descriptions[cancellationCause];
}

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
          subtitle={joinDetails(
            cancelledAt && formatInstant(cancelledAt, records.barn.timeZone),
            cancelledBy !== booking.clientProfileId && describeCause(booking),
          )}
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
