import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { Icon } from "@/components/base/Icon";
import { PlainTouchable } from "@/components/base/PlainTouchable";
import { FONTS } from "@/constants/theme";
import { useOpenRoute } from "@/hooks/useOpenRoute";
import { joinDetails } from "@/lib/core/text";
import { BoardText } from "@/screens/home/board/BoardText";
import { EntryBlock } from "@/screens/home/board/EntryBlock";
import { FreeTime } from "@/screens/home/board/FreeTime";
import type { HorseRow } from "@/screens/home/board/model/horse-rows";
import { listLabelIntervals } from "@/screens/home/board/model/layout";
import { getFrame, type Timeline } from "@/screens/home/board/model/timeline";

const NOTICE_SPACING = { minMinutes: 90, repeatMinutes: 180 };

interface HorseRowProps {
  row: HorseRow;
  /** The height of one lane. */
  height: number;
}

export function HorseLabel({ row, height }: HorseRowProps): ReactNode {
  const openRoute = useOpenRoute();
  return (
    <PlainTouchable
      aria-label={joinDetails(row.title, row.summary, ...row.eventTitles)}
      height={height * row.laneCount}
      justifyContent="center"
      paddingLeft="m"
      paddingRight="xs"
      borderTopWidth={1}
      borderColor="border"
      onPress={() => openRoute(row.route)}
    >
      <Box flexDirection="row" alignItems="center">
        <BoardText variant="label" fontFamily={FONTS.extraBold} color="text" flexShrink={1}>
          {row.title}
        </BoardText>
        {row.eventTitles.length > 0 && <Icon name="pin" color="offSite" size={14} />}
      </Box>
      <BoardText fontFamily={FONTS.medium}>{row.summary}</BoardText>
    </PlainTouchable>
  );
}

export function HorseTrack({
  row,
  height,
  timeline,
}: HorseRowProps & { timeline: Timeline }): ReactNode {
  const { title, blocks, notice } = row;
  return (
    <Box height={height * row.laneCount} borderTopWidth={1} borderColor="border">
      {notice !== undefined && (
        <Box
          accessible
          aria-label={`${title}, ${notice}`}
          flex={1}
          margin="xs"
          borderRadius="card"
          backgroundColor="neutralTint"
        >
          {listLabelIntervals(timeline.range, blocks, NOTICE_SPACING).map((interval) => (
            <Box key={interval.start} justifyContent="center" style={getFrame(timeline, interval)}>
              <BoardText paddingHorizontal="s">{notice}</BoardText>
            </Box>
          ))}
        </Box>
      )}
      <FreeTime column={row} blocks={blocks} timeline={timeline} />
      {blocks.map((block) => (
        <EntryBlock key={block.entry.id} block={block} columnTitle={title} timeline={timeline} />
      ))}
    </Box>
  );
}
