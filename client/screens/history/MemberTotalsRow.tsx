import type { ReactNode } from "react";

import { Avatar } from "@/components/images/Avatar";
import { ListRow } from "@/components/lists/ListRow";
import { StatusChip } from "@/components/messages/StatusChip";
import { useIsWindowNarrow } from "@/hooks/layout/useWindowSize";
import type { StatusLabel } from "@/lib/core/labels";
import { formatCount, joinDetails } from "@/lib/core/text";
import { formatBookingTotals, getBalanceStatus } from "@/lib/credits/descriptions";
import {
  convertMinutesToHours,
  type RiderTotals,
  type TrainerTotals,
} from "@/lib/credits/month-totals";

interface MemberTotalsRowProps {
  totals: RiderTotals | TrainerTotals;
  onPress: () => void;
}

function findStatus(totals: RiderTotals | TrainerTotals): StatusLabel | undefined {
  if (!("taughtMinutes" in totals)) return totals.balance && getBalanceStatus(totals.balance);
  return { label: formatCount(convertMinutesToHours(totals.taughtMinutes), "hour"), tone: "class" };
}

export function MemberTotalsRow({ totals, onPress }: MemberTotalsRowProps): ReactNode {
  const isNarrow = useIsWindowNarrow();
  const status = findStatus(totals);
  const isOnTuition = "balance" in totals && totals.balance?.isOnTuition;
  return (
    <ListRow
      title={totals.name}
      subtitle={joinDetails(formatBookingTotals(totals) || "No lessons", isOnTuition && "monthly")}
      leading={!isNarrow && <Avatar name={totals.name} />}
      trailing={status && <StatusChip {...status} />}
      onPress={onPress}
    />
  );
}
