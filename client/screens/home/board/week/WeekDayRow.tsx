import type { ReactNode } from "react";

import { Box } from "@/components/base/Box";
import { PlainTouchable } from "@/components/base/PlainTouchable";
import type { Tone } from "@/constants/theme";
import { occupiesTrainerAndVenue } from "@/lib/booking-rules/rules";
import { formatNonZeroCounts, getFirstName, joinDetails } from "@/lib/core/text";
import { BoardText } from "@/screens/home/board/BoardText";
import type { BoardDay } from "@/screens/home/board/model/day";
import { summarizeEntries } from "@/screens/home/board/model/rides";
import { useBoardMetrics } from "@/screens/home/board/useBoardMetrics";
import { formatDate, formatTimeParts } from "@/services/locale";

/** Two lines of tags a day fit the seven days on one screen. */
const TAG_LINE_COUNT = 2;
const TAG_STYLE = { marginTop: 3, marginRight: 3, paddingVertical: 1, borderRadius: 6 };

interface Tag {
  label: string;
  tone: Tone;
}

/** Lists the events, lessons and classes; the last of `maxCount` tags counts those left out. */
function listTags({ events, entries }: BoardDay, maxCount: number): Tag[] {
  const entryTags = entries.filter(occupiesTrainerAndVenue).flatMap(({ kind, start, details }) => {
    if (!details) return [];
    const rider = kind === "lesson" ? details.riders[0] : undefined;
    const name = rider ? getFirstName(rider.name) : details.activityName;
    return [{ label: `${formatTimeParts(start).digits} ${name}`, tone: details.tone }];
  });
  const tags = [
    ...events.map(({ title }): Tag => ({ label: title, tone: "offSite" })),
    ...entryTags,
  ];
  if (tags.length <= maxCount) return tags;
  const visibleTags = tags.slice(0, maxCount - 1);
  return [...visibleTags, { label: `${tags.length - visibleTags.length} more`, tone: "neutral" }];
}

function summarizeDay({ isArchived, isClosed, entries }: BoardDay): string {
  if (isArchived) return "See History";
  if (!isClosed) return summarizeEntries(entries);
  return joinDetails("Closed", entries.length > 0 && summarizeEntries(entries));
}

interface WeekDayRowProps {
  day: BoardDay;
  isEnabled: boolean;
  onOpen: (date: string) => void;
}

export function WeekDayRow({ day, isEnabled, onOpen }: WeekDayRowProps): ReactNode {
  const { date, entries } = day;
  const { cardWidth, startTimeWidth, minTagWidth } = useBoardMetrics();
  const tagsPerLine = Math.max(1, Math.floor((cardWidth - startTimeWidth) / minTagWidth));
  const dateColor = date === day.now.date ? "primary" : "text";
  const summary = summarizeDay(day);
  const problemCount = entries.filter(
    ({ kind, problemDescriptions }) => kind !== "seat" && problemDescriptions.length > 0,
  ).length;
  const warning = formatNonZeroCounts(
    [problemCount, "problem"],
    [day.ridersToAssignCount, "needs a horse", "need a horse"],
  );
  return (
    <PlainTouchable
      aria-label={joinDetails(
        formatDate(date, "long"),
        summary,
        warning,
        ...day.events.map(({ title }) => title),
      )}
      disabled={!isEnabled}
      onPress={() => onOpen(date)}
      flexDirection="row"
      alignItems="center"
      paddingVertical="s"
      paddingRight="s"
    >
      <Box width={startTimeWidth} alignItems="center">
        <BoardText>{date === day.now.date ? "Today" : formatDate(date, "weekday")}</BoardText>
        <BoardText variant="title" color={dateColor}>
          {formatDate(date, "day")}
        </BoardText>
      </Box>
      <Box flex={1}>
        <Box
          flexDirection="row"
          flexWrap="wrap"
          alignItems="center"
          columnGap="s"
          paddingRight="xs"
        >
          <BoardText
            variant="label"
            color={entries.length > 0 ? "text" : "secondaryText"}
            flexGrow={1}
          >
            {summary}
          </BoardText>
          {warning ? <BoardText color="warning">{warning}</BoardText> : null}
        </Box>
        <Box flexDirection="row" flexWrap="wrap">
          {listTags(day, TAG_LINE_COUNT * tagsPerLine).map(({ label, tone }, index) => (
            <Box key={index} width={`${Math.floor(100 / tagsPerLine)}%`}>
              <Box backgroundColor={`${tone}Tint`} paddingLeft="xs" style={TAG_STYLE}>
                <BoardText color={tone}>{label}</BoardText>
              </Box>
            </Box>
          ))}
        </Box>
      </Box>
    </PlainTouchable>
  );
}
