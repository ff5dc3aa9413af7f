import { type ReactNode, useRef, useState } from "react";
import { ScrollView } from "react-native";
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { LIGHT_THEME } from "@/constants/theme";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { countMinutesBetween } from "@/lib/core/dates";
import { ColumnBody } from "@/screens/home/board/ColumnBody";
import { ColumnHeader } from "@/screens/home/board/ColumnHeader";
import { getColumnWidth, layOutBlocks } from "@/screens/home/board/model/layout";
import { CurrentTimeLine, HourLabels } from "@/screens/home/board/TimeAxis";
import type { BoardDayState } from "@/screens/home/board/useBoardDay";
import { useBoardMetrics } from "@/screens/home/board/useBoardMetrics";

/** Leaves room for the half of the first hour label that lies above its line. */
const GRID_PADDING = LIGHT_THEME.spacing.l;

/**
 * The headers scroll sideways with the columns, above the columns' own vertical scroll view. The
 * hour labels lie outside both scroll views, and follow the vertical offset on the UI thread.
 */
export function BoardGrid({ day }: { day: BoardDayState }): ReactNode {
  const { date, range, focusTime } = day;
  const metrics = useBoardMetrics();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [viewportWidth, setViewportWidth] = useState(0);
  const scrollViewRef = useRef<Animated.ScrollView>(null);
  const hasFocusedRef = useRef(false);
  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollY.set(contentOffset.y),
  );
  const hourLabelsStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: GRID_PADDING - scrollY.get() }],
  }));

  const columnWidth = getColumnWidth(viewportWidth, day.columns.length, metrics.minColumnWidth);
  const layouts = day.columns.map((column) => {
    const blocks = layOutBlocks(column.entries.filter(({ kind }) => kind !== "training"));
    const laneWidths = blocks.map(({ laneCount }) => laneCount * metrics.minLaneWidth);
    return { column, blocks, width: Math.max(columnWidth, ...laneWidths) };
  });

  function scrollToFocusTime(): void {
    if (hasFocusedRef.current) return;
    hasFocusedRef.current = true;
    const hourIndex = Math.max(0, Math.floor(countMinutesBetween(range.start, focusTime) / 60));
    scrollViewRef.current?.scrollTo({
      y: hourIndex * 60 * metrics.minuteHeight,
      animated: false,
    });
  }

  return (
    <Card flex={1} flexDirection="row" padding="none" overflow="hidden">
      <Box width={metrics.hourLabelWidth}>
        <Box height={headerHeight} borderBottomWidth={1} borderColor="border" />
        <Box flex={1} overflow="hidden">
          <Animated.View style={hourLabelsStyle}>
            <HourLabels range={range} />
          </Animated.View>
        </Box>
      </Box>
      <ScrollView
        horizontal
        bounces={false}
        contentContainerStyle={{ flexGrow: 1 }}
        style={{ flex: 1 }}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      >
        <Box flexGrow={1}>
          <Box
            flexDirection="row"
            borderBottomWidth={1}
            borderColor="border"
            onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
          >
            {layouts.map(({ column, width }) => (
              <Box key={column.id} width={width} flexGrow={1}>
                <ColumnHeader column={column} />
              </Box>
            ))}
          </Box>
          <Animated.ScrollView
            ref={scrollViewRef}
            nestedScrollEnabled
            refreshControl={refreshControl}
            onScroll={handleScroll}
            onContentSizeChange={scrollToFocusTime}
            style={{ flex: 1 }}
            contentContainerStyle={{
              paddingTop: GRID_PADDING,
              paddingBottom: GRID_PADDING + bottomInset,
            }}
          >
            <Box flexDirection="row">
              {layouts.map(({ column, blocks, width }) => (
                <Box key={column.id} width={width} flexGrow={1}>
                  <ColumnBody column={column} blocks={blocks} date={date} range={range} />
                </Box>
              ))}
              <CurrentTimeLine date={date} range={range} />
            </Box>
          </Animated.ScrollView>
        </Box>
      </ScrollView>
    </Card>
  );
}
