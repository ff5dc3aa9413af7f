import type { ReactNode } from "react";

import { Box } from "@/components/Box";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Icon } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { useBarnTime } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useProfileSession";
import { listCurrentPeriods } from "@/lib/availability/hours";
import { describeVenue } from "@/lib/format/availability";
import { formatDateRange } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import type { VenueRecord } from "@/services/api/types.generated";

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
