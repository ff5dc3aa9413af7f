import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { Avatar } from "@/components/images/Avatar";
import { ROW_LAYOUT } from "@/components/lists/ListRow";
import { StatusTitle } from "@/components/lists/StatusTitle";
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
    <Touchable {...ROW_LAYOUT} onPress={() => onPress()}>
      {!isNarrow && <Avatar name={totals.name} />}
      <Box flex={1}>
        <StatusTitle title={totals.name} status={status} />
        <Text variant="secondary">
          {joinDetails(formatBookingTotals(totals) || "No lessons", isOnTuition && "monthly")}
        </Text>
      </Box>
      {!status && <Icon name="chevron-forward" color="secondaryText" size={18} />}
    </Touchable>
  );
}
