import type { ReactNode } from "react";

import { Box } from "@/components/Box";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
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
    <Box flexDirection="row" alignItems="center" gap="s">
      <Icon name="globe-outline" color="secondaryText" size={16} />
      <Text variant="secondary" flex={1}>
        Times are the barn’s. It’s {formatTime(barnTime.time)} there.
      </Text>
    </Box>
  );
}
