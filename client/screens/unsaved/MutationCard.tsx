import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import type { IconName } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import type { Tone } from "@/constants/theme";
import type { MutationDescription } from "@/lib/sync/queue";

interface MutationCardProps {
  description: MutationDescription;
  /** Why the mutation has not been saved. */
  reason: string;
  tone: Tone;
  icon: IconName;
  children: ReactNode;
}

export function MutationCard({
  description,
  reason,
  tone,
  icon,
  children,
}: MutationCardProps): ReactNode {
  return (
    <Card accent={tone} padding="none">
      <ListRow {...description} leading={<IconTile icon={icon} tone={tone} />} />
      <Box padding="l" paddingTop="none" gap="m">
        <Text variant="label" color={tone}>
          {reason}
        </Text>
        {children}
      </Box>
    </Card>
  );
}
