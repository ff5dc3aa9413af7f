import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { StatusChip } from "@/components/messages/StatusChip";
import type { StatusLabel } from "@/lib/core/labels";

interface StatusTitleProps {
  title: string;
  status: StatusLabel | undefined;
}

/** A row's first line. The chip wraps below a title that needs the width. */
export function StatusTitle({ title, status }: StatusTitleProps): ReactNode {
  return (
    <Box
      flexDirection="row"
      flexWrap="wrap"
      alignItems="center"
      justifyContent="space-between"
      columnGap="s"
    >
      <Text variant="strong" flexShrink={1}>
        {title}
      </Text>
      {status && <StatusChip {...status} />}
    </Box>
  );
}
