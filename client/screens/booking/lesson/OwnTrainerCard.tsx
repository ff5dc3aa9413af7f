import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import { Avatar } from "@/components/images/Avatar";
import { useIsWindowNarrow } from "@/hooks/layout/useWindowSize";
import { formatLength } from "@/lib/core/text";

/** With less room than this for the text, `trailing` wraps below it. */
const MIN_TEXT_WIDTH = 105;

interface OwnTrainerCardProps {
  name: string;
  slotMinutes: number;
  trailing: ReactNode;
}

export function OwnTrainerCard({ name, slotMinutes, trailing }: OwnTrainerCardProps): ReactNode {
  const isNarrow = useIsWindowNarrow();
  const { fontScale } = useWindowDimensions();
  return (
    <Card flexDirection="row" flexWrap="wrap" alignItems="center" columnGap="s" paddingVertical="m">
      {!isNarrow && <Avatar name={name} />}
      <Box flexGrow={1} flexBasis={MIN_TEXT_WIDTH * fontScale}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="secondary">{`Your trainer · ${formatLength(slotMinutes)}`}</Text>
      </Box>
      {trailing}
    </Card>
  );
}
