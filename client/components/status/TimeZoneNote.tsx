import type { ReactNode } from "react";

import { IconNote } from "@/components/IconNote";
import { PHONE_TIME_ZONE } from "@/constants/locale";
import { useBarnTime, useNowMs } from "@/hooks/useClock";
import { convertToBarnTime } from "@/lib/barn-time";
import { formatTime } from "@/lib/format/dates";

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
