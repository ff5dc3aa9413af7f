import { type ReactNode, useState } from "react";
import { ScrollView } from "react-native";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { useBoardMetrics } from "@/screens/home/board/useBoardMetrics";

interface GridFrameProps {
  contentWidth: number;
  hourLabels: ReactNode;
  headers: ReactNode;
  /** The columns, in their own vertical scroll view. */
  children: ReactNode;
}

/** The headers scroll sideways with the columns. The hour labels lie outside both scroll views. */
export function GridFrame({
  contentWidth,
  hourLabels,
  headers,
  children,
}: GridFrameProps): ReactNode {
  const { cardWidth, hourLabelWidth } = useBoardMetrics();
  const [headerHeight, setHeaderHeight] = useState(0);
  const isWiderThanCard = contentWidth > cardWidth - hourLabelWidth;
  return (
    <Card flex={1} flexDirection="row" padding="none" overflow="hidden">
      <Box width={hourLabelWidth}>
        <Box height={headerHeight} borderBottomWidth={1} borderColor="border" />
        <Box flex={1} overflow="hidden" paddingRight="xs">
          {hourLabels}
        </Box>
      </Box>
      {/* While it is disabled, a sideways swipe changes the day. */}
      <ScrollView horizontal bounces={false} scrollEnabled={isWiderThanCard}>
        <Box width={contentWidth}>
          <Box
            flexDirection="row"
            borderBottomWidth={1}
            borderColor="border"
            onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
          >
            {headers}
          </Box>
          {children}
        </Box>
      </ScrollView>
    </Card>
  );
}
