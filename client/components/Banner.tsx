import type { ReactNode } from "react";

import { AnnouncedText } from "@/components/AnnouncedText";
import { Box } from "@/components/Box";
import { Icon, type IconName } from "@/components/Icon";
import { type LabelledAction, TextButton } from "@/components/TextButton";
import type { Tone } from "@/constants/theme";

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  action?: LabelledAction;
}

export function Banner({ tone, icon, message, action }: BannerProps): ReactNode {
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
      <AnnouncedText variant="label" color={tone} flex={1} minWidth={0} paddingVertical="m">
        {message}
      </AnnouncedText>
      {action && <TextButton {...action} tone={tone} isUnderlined />}
    </Box>
  );
}
