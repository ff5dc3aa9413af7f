import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import type { BoardColumn } from "@/screens/home/board/model/columns";
import type { BoardDay } from "@/screens/home/board/model/day";
import { describeVenueAvailability } from "@/screens/home/board/model/venue-availability";

interface VenueSummaryProps {
  day: BoardDay;
  columns: BoardColumn[];
}

/** A sentence for each venue. Many of them scroll, so that the grid keeps most of the screen. */
export function VenueSummary({ day, columns }: VenueSummaryProps): ReactNode {
  return (
    <Card accent="primary" padding="none" maxHeight="40%">
      <ScrollView alwaysBounceVertical={false}>
        <Box padding="m" gap="s">
          {columns.map((column) => (
            <Text key={column.id}>
              <Text variant="strong">{column.title}:</Text> {describeVenueAvailability(day, column)}
            </Text>
          ))}
        </Box>
      </ScrollView>
    </Card>
  );
}
