import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import type { LabelledAction } from "@/components/buttons/TextButton";
import { BarnScene } from "@/components/illustrations/BarnScene";
import { ILLUSTRATION_COLORS } from "@/constants/theme";
import { useIsWindowTall } from "@/hooks/layout/useWindowSize";

interface IllustratedMessageProps {
  title: string;
  message: string;
  action?: LabelledAction;
  /** Fills a circle. */
  illustration?: ReactNode;
}

/** An empty or error state: what it is, and what to do next. */
export function IllustratedMessage({
  title,
  message,
  action,
  illustration,
}: IllustratedMessageProps): ReactNode {
  // In a short window, the full-size picture would push the action out of view.
  const isWindowTall = useIsWindowTall();
  return (
    <Box
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap="s"
      padding={isWindowTall ? "l" : "none"}
    >
      <Box
        aria-hidden
        width={isWindowTall ? 200 : 112}
        aspectRatio={1}
        marginBottom={isWindowTall ? "m" : "none"}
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
