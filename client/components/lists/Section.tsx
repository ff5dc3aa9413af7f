import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { type LabelledAction, TextButton } from "@/components/buttons/TextButton";
import { SIZES } from "@/constants/theme";

interface SectionProps {
  title: string;
  /** Follows the title, at the end of its line. */
  detail?: string;
  action?: LabelledAction;
  /** Omitted when the section heads rows of a virtualized list. */
  children?: ReactNode;
}

export function Section({ title, detail, action, children }: SectionProps): ReactNode {
  return (
    <Box>
      <Box
        minHeight={SIZES.touchTarget}
        flexDirection="row"
        flexWrap="wrap"
        alignItems="center"
        alignContent="center"
        columnGap="m"
      >
        <Text role="heading" variant="section" flexGrow={1} flexShrink={1} paddingVertical="s">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="label" color="primary">
            {detail}
          </Text>
        )}
        {action && <TextButton {...action} />}
      </Box>
      <Box gap="m">{children}</Box>
    </Box>
  );
}
