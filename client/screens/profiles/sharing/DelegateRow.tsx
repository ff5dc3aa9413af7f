import type { ReactNode } from "react";

import { Avatar } from "@/components/images/Avatar";
import { ListRow } from "@/components/lists/ListRow";
import { useIsWindowNarrow } from "@/hooks/layout/useWindowSize";
import { convertToBarnTime } from "@/lib/core/barn-time";
import { formatDate, PHONE_TIME_ZONE } from "@/services/locale";
import type { DelegateRecord } from "@/types/api.generated";

interface DelegateRowProps {
  delegate: DelegateRecord;
  onPress?: () => void;
}

export function DelegateRow({ delegate, onPress }: DelegateRowProps): ReactNode {
  const isNarrow = useIsWindowNarrow();
  const { date } = convertToBarnTime(Date.parse(delegate.grantedAt), PHONE_TIME_ZONE);
  return (
    <ListRow
      title={delegate.email}
      subtitle={`Since ${formatDate(date, "short")}`}
      leading={!isNarrow && <Avatar name={delegate.email} size={38} />}
      onPress={onPress}
    />
  );
}
