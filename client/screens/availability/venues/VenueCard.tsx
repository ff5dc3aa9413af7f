import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Divider } from "@/components/base/Divider";
import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { useBarnTime } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useProfileSession";
import { listCurrentPeriods } from "@/lib/availability/hours";
import { describeVenue } from "@/lib/core/labels";
import { joinDetails } from "@/lib/core/text";
import { formatDateRange } from "@/services/locale";
import type { VenueRecord } from "@/types/api.generated";

interface VenueCardProps {
  venue: VenueRecord;
  onPress: () => void;
}

export function VenueCard({ venue, onPress }: VenueCardProps): ReactNode {
  const { venueBlocks } = useRecords();
  const today = useBarnTime().date;
  const [nextBlock, ...laterBlocks] = listCurrentPeriods(venueBlocks, today).filter(
    ({ venueId }) => venueId === venue.id,
  );
  const tone = venue.offSite ? "offSite" : "primary";
  return (
    <Card accent={tone} padding="none">
      <ListRow
        title={venue.name}
        subtitle={describeVenue(venue)}
        leading={
          <IconTile icon={venue.offSite ? "trail-sign-outline" : "location-outline"} tone={tone} />
        }
        onPress={onPress}
      />
      {nextBlock && (
        <>
          <Divider />
          <Box
            flexDirection="row"
            alignItems="center"
            gap="s"
            paddingHorizontal="l"
            paddingVertical="m"
          >
            <Icon name="construct-outline" color="warning" size={16} />
            <Text variant="label" color="warning" flex={1}>
              {joinDetails(
                `Blocked ${formatDateRange(nextBlock.startDate, nextBlock.endDate)}`,
                laterBlocks.length > 0 && `${laterBlocks.length} more`,
              )}
            </Text>
          </Box>
        </>
      )}
    </Card>
  );
}
