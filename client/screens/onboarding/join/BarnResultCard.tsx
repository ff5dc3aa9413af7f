import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { BarnScene } from "@/components/illustrations/BarnScene";
import { Photo } from "@/components/images/Photo";
import { ILLUSTRATION_COLORS } from "@/constants/theme";
import { joinDetails } from "@/lib/core/text";
import type { BarnCard } from "@/types/api.generated";

interface BarnResultCardProps {
  barn: BarnCard;
  onPress: () => void;
}

export function BarnResultCard({ barn, onPress }: BarnResultCardProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()}>
      <Card flexDirection="row" alignItems="center" gap="m" padding="m">
        <Box
          width={76}
          height={76}
          borderRadius="card"
          overflow="hidden"
          style={{ backgroundColor: ILLUSTRATION_COLORS.sky }}
        >
          <Photo photoId={barn.coverPhotoId} label="Cover photo">
            <BarnScene />
          </Photo>
        </Box>
        <Box flex={1}>
          <Text variant="strong">{barn.name}</Text>
          {barn.locale ? <Text variant="secondary">{barn.locale}</Text> : null}
          <Text variant="label" color="primary" numberOfLines={2} marginTop="xs">
            {joinDetails(...barn.categoryNames)}
          </Text>
        </Box>
        <Icon name="chevron-forward" color="secondaryText" size={18} />
      </Card>
    </Touchable>
  );
}
