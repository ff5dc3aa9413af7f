import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";

export function ProblemMark({ description }: { description: string }): ReactNode {
  return (
    <Box
      alignSelf="flex-start"
      maxWidth="100%"
      flexDirection="row"
      alignItems="center"
      gap="xs"
      marginTop="xs"
      paddingHorizontal="s"
      paddingVertical="xs"
      borderRadius="card"
      backgroundColor="warningTint"
    >
      <Icon name="warning-outline" color="warning" size={14} />
      <Text variant="caption" color="warning" flexShrink={1}>
        {description}
      </Text>
    </Box>
  );
}
