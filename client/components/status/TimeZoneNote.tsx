import type { ReactNode } from "react";

import { IconNote } from "@/components/messages/IconNote";
import { useBarnTime, useNowMs } from "@/hooks/useClock";
import { convertToBarnTime } from "@/lib/core/barn-time";
import { formatTime, PHONE_TIME_ZONE } from "@/services/locale";

/** Says that times are the barn's, if the phone's clock shows another time. */
export function TimeZoneNote(): ReactNode {
  const barnTime = useBarnTime();
  // Zones with different names can share an offset, so compare the clocks.
  const phoneTime = convertToBarnTime(useNowMs(), PHONE_TIME_ZONE);
  if (phoneTime.date === barnTime.date && phoneTime.time === barnTime.time) return null;
  return (
    <IconNote
      icon="globe-outline"
      text={`Times are the barn’s. It’s ${formatTime(barnTime.time)} there.`}
    />
  );
}
