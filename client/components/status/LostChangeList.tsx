import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import type { LostChange } from "@/lib/sync/lost-changes";

const STATUS_TEXTS = {
  unsaved: "Not saved. The barn doesn’t have this change.",
  unconfirmed: "Not confirmed. Ask the barn if it went through.",
};

export function LostChangeList({ changes }: { changes: LostChange[] }): ReactNode {
  return changes.map(({ id, title, subtitle, status }) => (
    <Box key={id} paddingTop="s" borderTopWidth={1} borderColor="border">
      <Text variant="strong">{title}</Text>
      {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      <Text variant="label" color="warning">
        {STATUS_TEXTS[status]}
      </Text>
    </Box>
  ));
}
