import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { BarnScene } from "@/components/illustrations/BarnScene";
import { Photo } from "@/components/images/Photo";
import { ILLUSTRATION_COLORS } from "@/constants/theme";
import type { BarnCard } from "@/types/api.generated";

export const COVER_ASPECT_RATIO = 3;

interface BarnCoverProps {
  barn: Pick<BarnCard, "name" | "coverPhotoId">;
}

/** The picture at the top of a barn's card. */
export function BarnCover({ barn }: BarnCoverProps): ReactNode {
  return (
    <Box
      aspectRatio={COVER_ASPECT_RATIO}
      overflow="hidden"
      borderTopLeftRadius="card"
      borderTopRightRadius="card"
      style={{ backgroundColor: ILLUSTRATION_COLORS.sky }}
    >
      <Photo photoId={barn.coverPhotoId} label={`Cover photo of ${barn.name}`}>
        {/* The scene is taller than the cover, which shows the band that holds the barn. */}
        <Box position="absolute" top="-30%" width="100%" height="169%">
          <BarnScene />
        </Box>
      </Photo>
    </Box>
  );
}
