import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Icon, type IconName } from "@/components/base/Icon";
import type { Tone } from "@/constants/theme";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = "primary" }: IconTileProps): ReactNode {
  return (
    <Box
      width={38}
      height={38}
      alignItems="center"
      justifyContent="center"
      borderRadius="card"
      backgroundColor={`${tone}Tint`}
    >
      <Icon name={icon} color={tone} />
    </Box>
  );
}
