import type { ReactNode } from "react";

import { Box } from "@/components/Box";
import { Button } from "@/components/Button";
import { BarnScene } from "@/components/illustrations/BarnScene";
import { Text } from "@/components/Text";
import type { LabelledAction } from "@/components/TextButton";
import { ILLUSTRATION_COLORS } from "@/constants/theme";

interface IllustratedMessageProps {
  title: string;
  message: string;
  action?: LabelledAction;
  /** Fills a circle. */
  illustration?: ReactNode;
}

/** An empty state or a dead end: what it is, and what to do next. */
export function IllustratedMessage({
  title,
  message,
  action,
  illustration,
}: IllustratedMessageProps): ReactNode {
  return (
    <Box flexGrow={1} alignItems="center" justifyContent="center" gap="s" padding="l">
      <Box
        aria-hidden
        width="60%"
        maxWidth={220}
        aspectRatio={1}
        marginBottom="m"
        borderRadius="round"
        overflow="hidden"
        style={{ backgroundColor: ILLUSTRATION_COLORS.sky }}
      >
        {illustration ?? <BarnScene />}
      </Box>
      <Text role="heading" variant="title" textAlign="center">
        {title}
      </Text>
      <Text color="secondaryText" textAlign="center" maxWidth={320}>
        {message}
      </Text>
      {action && (
        <Box minWidth={128} marginTop="m">
          <Button {...action} />
        </Box>
      )}
    </Box>
  );
}
