import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { SIZES } from "@/constants/theme";
import { formatCount } from "@/lib/core/text";
import { type DayLoad, formatDayLoad, getLoadLevel } from "@/lib/horses/workload";
import { LOAD_TONES } from "@/screens/horses/workload/load-tones";
import { formatDate } from "@/services/locale";

interface WorkloadRowProps {
  horseName: string;
  loads: DayLoad[];
  onPress: (() => void) | undefined;
}

export function WorkloadRow({ horseName, loads, onPress }: WorkloadRowProps): ReactNode {
  const totalRideCount = loads.reduce((total, { rideCount }) => total + rideCount, 0);
  const heading = (
    <Box
      minHeight={SIZES.touchTarget}
      flexDirection="row"
      alignItems="center"
      gap="s"
      paddingHorizontal="xs"
    >
      <Text variant="strong" flex={1} paddingVertical="s">
        {horseName}
      </Text>
      <Text variant="label" color="secondaryText">
        {formatCount(totalRideCount, "ride")}
      </Text>
      {onPress && <Icon name="chevron-forward" color="secondaryText" size={16} />}
    </Box>
  );
  return (
    <Box paddingHorizontal="m" paddingBottom="m">
      {onPress ? <Touchable onPress={() => onPress()}>{heading}</Touchable> : heading}
      <Box flexDirection="row" gap="xs">
        {loads.map((load) => (
          <LoadCell key={load.date} load={load} />
        ))}
      </Box>
    </Box>
  );
}

function formatCellText({ rideCount, maxRideCount, isResting }: DayLoad): string {
  if (rideCount === 0) return "–";
  return maxRideCount === null || isResting ? String(rideCount) : `${rideCount}/${maxRideCount}`;
}

function LoadCell({ load }: { load: DayLoad }): ReactNode {
  const level = getLoadLevel(load);
  const tone = LOAD_TONES[level];
  const label = `${formatDate(load.date, "long")}: ${formatDayLoad(load)}`;
  return (
    <Box
      accessible
      role="img"
      aria-label={load.isResting ? `${label}, resting` : label}
      flex={1}
      minHeight={36}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      borderRadius="card"
      backgroundColor={`${tone}Tint`}
    >
      {load.isResting && <Icon name="moon" color={tone} size={14} />}
      {level !== "resting" && (
        <Text variant="label" color={tone} numberOfLines={1} adjustsFontSizeToFit flexShrink={1}>
          {formatCellText(load)}
        </Text>
      )}
    </Box>
  );
}
