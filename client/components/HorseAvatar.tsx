import type { ReactNode } from "react";

import { Avatar } from "@/components/Avatar";
import { Box } from "@/components/Box";
import { Photo } from "@/components/Photo";
import type { HorseRecord } from "@/services/api/types.generated";

interface HorseAvatarProps {
  horse: HorseRecord;
  size: number;
}

/** The horse's photo, or its initials if it has none. */
export function HorseAvatar({ horse, size }: HorseAvatarProps): ReactNode {
  return (
    <Box aria-hidden width={size} height={size} borderRadius="round" overflow="hidden">
      <Photo photoId={horse.photoId} label={horse.name}>
        <Avatar name={horse.name} size={size} />
      </Photo>
    </Box>
  );
}
