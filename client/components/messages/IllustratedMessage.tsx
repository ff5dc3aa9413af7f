import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import { Button } from "@/components/buttons/Button";
import type { LabelledAction } from "@/components/buttons/TextButton";
import { BarnScene } from "@/components/illustrations/BarnScene";
import { ILLUSTRATION_COLORS } from "@/constants/theme";

// On a shorter screen, the full-size picture would push the action out of view.
const MIN_TALL_SCREEN_HEIGHT = 700;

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
  const isTallScreen = useWindowDimensions().height >= MIN_TALL_SCREEN_HEIGHT;
  return (
    <Box
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap="s"
      padding={isTallScreen ? "l" : "none"}
    >
      <Box
        aria-hidden
        width={isTallScreen ? 200 : 112}
        aspectRatio={1}
        marginBottom={isTallScreen ? "m" : "none"}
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
