import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import Animated from "react-native-reanimated";

import { Box } from "@/components/base/Box";
import { Card } from "@/components/base/Card";
import { useBottomInset } from "@/hooks/layout/useBottomInset";
import { useRefreshControl } from "@/hooks/layout/useRefreshControl";
import { countMinutesBetween } from "@/lib/core/dates";
import { EmptyBoard } from "@/screens/home/board/EmptyBoard";
import { HorseLabel, HorseTrack } from "@/screens/home/board/horses/HorseRow";
import type { BoardDay } from "@/screens/home/board/model/day";
import { getFocusHourIndex } from "@/screens/home/board/model/focus";
import { getHorseRange, listHorseRows } from "@/screens/home/board/model/horse-rows";
import { CurrentTimeLine, HourLabels, HourLines } from "@/screens/home/board/TimeAxis";
import { useBoardMetrics } from "@/screens/home/board/useBoardMetrics";
import { useTimelineScroll } from "@/screens/home/board/useTimelineScroll";

const VISIBLE_HOURS = 4;

/** A row for each horse. The names stay in view while the hours scroll sideways. */
export function HorsesView({ day }: { day: BoardDay }): ReactNode {
  const metrics = useBoardMetrics();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl();

  const rows = listHorseRows(day);
  const range = getHorseRange(rows, VISIBLE_HOURS);
  const minuteCount = countMinutesBetween(range.start, range.end);
  const viewportWidth = metrics.cardWidth - metrics.horseLabelWidth;
  const contentWidth = metrics.isTablet
    ? viewportWidth
    : Math.max(viewportWidth, minuteCount * metrics.minuteSize);
  const timeline = { range, minuteSize: contentWidth / minuteCount, isHorizontal: true };
  const { scrollViewProps, labelsStyle } = useTimelineScroll(
    timeline,
    getFocusHourIndex(day, rows, range, VISIBLE_HOURS),
  );

  if (rows.length === 0) return <EmptyBoard grouping="horse" />;
  return (
    <Box flex={1} paddingHorizontal="l" paddingTop="s" style={{ paddingBottom: bottomInset }}>
      <Card flexShrink={1} padding="none" overflow="hidden">
        <Box overflow="hidden" paddingVertical="xs" style={{ marginLeft: metrics.horseLabelWidth }}>
          <Animated.View style={[{ height: metrics.lineHeight }, labelsStyle]}>
            <HourLabels timeline={timeline} />
          </Animated.View>
        </Box>
        <ScrollView
          refreshControl={refreshControl}
          contentContainerStyle={{ flexDirection: "row" }}
        >
          <Box width={metrics.horseLabelWidth}>
            {rows.map((row) => (
              <HorseLabel key={row.id} row={row} height={metrics.horseRowHeight} />
            ))}
          </Box>
          <Animated.ScrollView
            {...scrollViewProps}
            horizontal
            bounces={false}
            scrollEnabled={contentWidth > viewportWidth}
          >
            <Box width={contentWidth}>
              <HourLines timeline={timeline} />
              {rows.map((row) => (
                <HorseTrack
                  key={row.id}
                  row={row}
                  height={metrics.horseRowHeight}
                  timeline={timeline}
                />
              ))}
              <CurrentTimeLine date={day.date} timeline={timeline} />
            </Box>
          </Animated.ScrollView>
        </ScrollView>
      </Card>
    </Box>
  );
}
