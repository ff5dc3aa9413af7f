import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { Avatar } from "@/components/Avatar";
import { Box } from "@/components/Box";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { useIsWindowNarrow } from "@/hooks/useIsWindowNarrow";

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
        <Text variant="secondary">{`Your trainer · ${slotMinutes} min`}</Text>
      </Box>
      {trailing}
    </Card>
  );
}
