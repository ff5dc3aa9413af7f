import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Icon, type IconName } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import type { Tone } from "@/constants/theme";

interface IconNoteProps {
  icon: IconName;
  text: string;
  tone?: Tone;
}

/** A line of secondary text after an icon, for what does not warrant a banner. */
export function IconNote({ icon, text, tone = "neutral" }: IconNoteProps): ReactNode {
  return (
    <Box flexDirection="row" alignItems="center" gap="m" paddingLeft="xs">
      <Icon name={icon} color={tone} size={18} />
      <Text variant="secondary" color={tone} flex={1}>
        {text}
      </Text>
    </Box>
  );
}
