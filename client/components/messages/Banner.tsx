import type { ReactNode } from "react";

import { AnnouncedText } from "@/components/base/AnnouncedText";
import { Box } from "@/components/base/Box";
import { Icon, type IconName } from "@/components/base/Icon";
import { type LabelledAction, TextButton } from "@/components/buttons/TextButton";
import type { Tone } from "@/constants/theme";
import { useIsTextLarge } from "@/hooks/layout/useWindowSize";

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  action?: LabelledAction;
}

export function Banner({ tone, icon, message, action }: BannerProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const button = action && <TextButton {...action} tone={tone} isUnderlined />;
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      gap="m"
      paddingHorizontal="l"
      borderRadius="card"
      backgroundColor={`${tone}Tint`}
    >
      <Icon name={icon} color={tone} />
      <Box flex={1} alignItems="flex-start">
        <AnnouncedText variant="label" color={tone} maxWidth="100%" paddingVertical="m">
          {message}
        </AnnouncedText>
        {isTextLarge && button}
      </Box>
      {!isTextLarge && button}
    </Box>
  );
}
