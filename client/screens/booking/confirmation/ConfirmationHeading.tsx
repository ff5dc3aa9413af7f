import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Icon, type IconName } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import type { Tone } from "@/constants/theme";
import type { ConfirmationStatus } from "@/screens/booking/confirmation/summary";

const HEADINGS: Record<
  ConfirmationStatus,
  { title: string; message: string; icon: IconName; tone: Tone }
> = {
  booked: { title: "Booked", message: "It’s on the board.", icon: "checkmark", tone: "primary" },
  unsent: {
    title: "Not sent yet",
    message: "Saved on this phone. We’ll send it when we can, and tell you if it’s been taken.",
    icon: "cloud-upload-outline",
    tone: "warning",
  },
  partlyBooked: {
    title: "Partly booked",
    message: "Some dates didn’t go through. The rest are on the board.",
    icon: "alert",
    tone: "warning",
  },
  cancelled: {
    title: "Cancelled",
    message: "This was booked, and has since been cancelled.",
    icon: "close",
    tone: "neutral",
  },
  notBooked: {
    title: "Didn’t go through",
    message: "This booking isn’t on the board.",
    icon: "close",
    tone: "danger",
  },
};

export function ConfirmationHeading({ status }: { status: ConfirmationStatus }): ReactNode {
  const { title, message, icon, tone } = HEADINGS[status];
  return (
    <Box aria-live="polite" alignItems="center" gap="xs" paddingVertical="m">
      <Box padding="m" marginBottom="s" borderRadius="round" backgroundColor={`${tone}Tint`}>
        <Box
          width={68}
          height={68}
          alignItems="center"
          justifyContent="center"
          borderRadius="round"
          backgroundColor={tone}
        >
          <Icon name={icon} color="onPrimary" size={38} />
        </Box>
      </Box>
      <Text role="heading" variant="display" textAlign="center">
        {title}
      </Text>
      <Text color="secondaryText" textAlign="center" maxWidth={320}>
        {message}
      </Text>
    </Box>
  );
}
