import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { Avatar } from "@/components/Avatar";
import { Box } from "@/components/Box";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";

/** In a narrower window the avatar would wrap `trailing` and push the free times out of view. */
const MIN_AVATAR_WINDOW_WIDTH = 360;

interface OwnTrainerCardProps {
  name: string;
  slotMinutes: number;
  trailing: ReactNode;
}

export function OwnTrainerCard({ name, slotMinutes, trailing }: OwnTrainerCardProps): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <Card flexDirection="row" flexWrap="wrap" alignItems="center" columnGap="s" paddingVertical="m">
      {width >= MIN_AVATAR_WINDOW_WIDTH && <Avatar name={name} />}
      <Box flexGrow={1} flexBasis={105}>
        <Text variant="strong">{name}</Text>
        <Text variant="secondary">{`Your trainer · ${slotMinutes} min`}</Text>
      </Box>
      {trailing}
    </Card>
  );
}
