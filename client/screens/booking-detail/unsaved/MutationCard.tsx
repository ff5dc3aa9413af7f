import type { ReactNode } from "react";

import { Box } from "@/components/Box";
import { Card } from "@/components/Card";
import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import type { Tone } from "@/constants/theme";
import { useRecords } from "@/hooks/useProfileSession";
import { describeMutation } from "@/lib/format/mutations";
import type { Mutation } from "@/lib/mutations/queue";

interface MutationCardProps {
  mutation: Mutation;
  /** Why the mutation has not been saved. */
  reason: string;
  tone: Tone;
  icon: IconName;
  children: ReactNode;
}

export function MutationCard({
  mutation,
  reason,
  tone,
  icon,
  children,
}: MutationCardProps): ReactNode {
  const records = useRecords();
  return (
    <Card accent={tone} padding="none">
      <ListRow
        {...describeMutation(records, mutation)}
        leading={<IconTile icon={icon} tone={tone} />}
      />
      <Box padding="l" paddingTop="none" gap="m">
        <Text variant="label" color={tone}>
          {reason}
        </Text>
        {children}
      </Box>
    </Card>
  );
}
