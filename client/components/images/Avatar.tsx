import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Text } from "@/components/base/Text";
import type { Tone } from "@/constants/theme";
import { formatInitials } from "@/lib/core/text";

const AVATAR_TONES: Tone[] = ["primary", "training", "class", "offSite"];

function getNameTone(name: string): Tone {
  const checksum = [...name].reduce((total, character) => total + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? "primary";
}

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 44 }: AvatarProps): ReactNode {
  const tone = getNameTone(name);
  return (
    <Box
      aria-hidden
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="round"
      backgroundColor={`${tone}Tint`}
    >
      <Text
        variant="strong"
        color={tone}
        fontSize={size * 0.36}
        lineHeight={size * 0.5}
        allowFontScaling={false}
      >
        {formatInitials(name)}
      </Text>
    </Box>
  );
}
