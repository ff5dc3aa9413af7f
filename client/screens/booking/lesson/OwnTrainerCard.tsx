import type { ReactNode } from "react";

import { Avatar } from "@/components/Avatar";
import { Box } from "@/components/Box";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { useIsWindowNarrow } from "@/hooks/useIsWindowNarrow";

interface OwnTrainerCardProps {
  name: string;
  slotMinutes: number;
  trailing: ReactNode;
}

export function OwnTrainerCard({ name, slotMinutes, trailing }: OwnTrainerCardProps): ReactNode {
  const isNarrow = useIsWindowNarrow();
  return (
    <Card flexDirection="row" flexWrap="wrap" alignItems="center" columnGap="s" paddingVertical="m">
      {!isNarrow && <Avatar name={name} />}
      <Box flexGrow={1} flexBasis={105}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="secondary">{`Your trainer · ${slotMinutes} min`}</Text>
      </Box>
      {trailing}
    </Card>
  );
}
