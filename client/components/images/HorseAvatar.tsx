import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Avatar } from "@/components/images/Avatar";
import { Photo } from "@/components/images/Photo";
import type { HorseRecord } from "@/types/api.generated";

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
