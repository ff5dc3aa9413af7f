import { sum } from "es-toolkit/math/sum";
import type { ReactNode } from "react";
import Animated from "react-native-reanimated";

import { Box } from "@/components/base/Box";
import { LIGHT_THEME } from "@/constants/theme";
import { useBottomInset } from "@/hooks/layout/useBottomInset";
import { useRefreshControl } from "@/hooks/layout/useRefreshControl";
import { listBarnIntervals } from "@/lib/booking-rules/schedule";
import { ColumnBody } from "@/screens/home/board/grid/ColumnBody";
import { ColumnHeader } from "@/screens/home/board/grid/ColumnHeader";
import { GridFrame } from "@/screens/home/board/grid/GridFrame";
import type { BoardColumn } from "@/screens/home/board/model/columns";
import type { BoardDay } from "@/screens/home/board/model/day";
import { isTimed } from "@/screens/home/board/model/entries";
import { getFocusHourIndex } from "@/screens/home/board/model/focus";
import { getColumnWidth, getGridRange, layOutBlocks } from "@/screens/home/board/model/layout";
import { getOffset } from "@/screens/home/board/model/timeline";
import { CurrentTimeLine, HourLabels, HourLines } from "@/screens/home/board/TimeAxis";
import { useBoardMetrics } from "@/screens/home/board/useBoardMetrics";
import { useTimelineScroll } from "@/screens/home/board/useTimelineScroll";

/** Leaves room for the half of the first hour label that lies above its line. */
const GRID_PADDING = LIGHT_THEME.spacing.m;
const VISIBLE_HOURS = 7;

interface BoardGridProps {
  day: BoardDay;
  columns: BoardColumn[];
}

export function BoardGrid({ day, columns }: BoardGridProps): ReactNode {
  const metrics = useBoardMetrics();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl();

  const viewportWidth = metrics.cardWidth - metrics.hourLabelWidth;
  const columnWidth = getColumnWidth(viewportWidth, columns.length, metrics.minColumnWidth);
  const layouts = columns.map((column) => {
    const blocks = layOutBlocks(column.entries.filter(isTimed));
    const laneWidths = blocks.map(({ laneCount }) => laneCount * metrics.minLaneWidth);
    return { column, blocks, width: Math.max(columnWidth, ...laneWidths) };
  });
  // The columns share `contentWidth` in proportion to their widths.
  const contentWidth = metrics.isTablet
    ? viewportWidth
    : Math.max(viewportWidth, sum(layouts.map(({ width }) => width)));
  const range = getGridRange([
    ...listBarnIntervals(day.schedule, day.date),
    ...layouts.flatMap(({ blocks }) => blocks),
  ]);
  const timeline = { range, minuteSize: metrics.minuteSize, isHorizontal: false };
  const { scrollViewProps, labelsStyle } = useTimelineScroll(
    timeline,
    getFocusHourIndex(day, columns, range, VISIBLE_HOURS),
  );

  return (
    <GridFrame
      contentWidth={contentWidth}
      hourLabels={
        <Animated.View style={[{ top: GRID_PADDING - metrics.lineHeight / 2 }, labelsStyle]}>
          <HourLabels timeline={timeline} />
        </Animated.View>
      }
      headers={layouts.map(({ column, width }) => (
        <Box key={column.id} flex={width}>
          <ColumnHeader column={column} />
        </Box>
      ))}
    >
      <Animated.ScrollView
        {...scrollViewProps}
        nestedScrollEnabled
        refreshControl={refreshControl}
        style={{ flex: 1 }}
        contentContainerStyle={{
          paddingTop: GRID_PADDING,
          paddingBottom: GRID_PADDING + bottomInset,
        }}
      >
        <Box flexDirection="row" height={getOffset(timeline, range.end)}>
          <HourLines timeline={timeline} />
          {layouts.map(({ column, blocks, width }) => (
            <Box
              key={column.id}
              flex={width}
              borderLeftWidth={1}
              borderBottomWidth={1}
              borderColor="border"
            >
              <ColumnBody column={column} blocks={blocks} timeline={timeline} />
            </Box>
          ))}
          <CurrentTimeLine date={day.date} timeline={timeline} />
        </Box>
      </Animated.ScrollView>
    </GridFrame>
  );
}
