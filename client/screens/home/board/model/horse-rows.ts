import { findById } from "@/lib/core/collections";
import { shiftTime } from "@/lib/core/dates";
import { WHOLE_DAY } from "@/lib/core/intervals";
import { formatCount } from "@/lib/core/text";
import { findRestPeriod } from "@/lib/horses/missing-horses";
import { formatRideCount } from "@/lib/horses/workload";
import {
  type BoardColumn,
  listBoardColumns,
  listHiddenTime,
} from "@/screens/home/board/model/columns";
import type { BoardDay } from "@/screens/home/board/model/day";
import { type BoardEntry, isTimed } from "@/screens/home/board/model/entries";
import { type Block, getGridRange, layOutBlocks } from "@/screens/home/board/model/layout";
import { formatDate } from "@/services/locale";
import type { HorseRecord, TimeRange } from "@/types/api.generated";
import type { StackRoute } from "@/types/routes";

interface HorseStatus {
  /** Follows the horse's name: "2 of 3 rides". */
  summary: string;
  /** Covers the whole row: "Resting through Jan 15". */
  notice?: string;
}

export interface HorseRow extends BoardColumn, HorseStatus {
  blocks: Block<BoardEntry>[];
  laneCount: number;
  /** The day's events that include the horse. */
  eventTitles: string[];
  route: StackRoute;
}

/** The last row holds the riders without a horse, if there are any. */
export function listHorseRows(day: BoardDay): HorseRow[] {
  return listBoardColumns(day, "horse").map((column): HorseRow => {
    const blocks = layOutBlocks(column.entries.filter(isTimed));
    const laneCount = Math.max(1, ...blocks.map((block) => block.laneCount));
    const eventTitles = day.events
      .filter(({ horseIds }) => horseIds.includes(column.id))
      .map(({ title }) => title);
    const row = { ...column, blocks, laneCount, eventTitles };
    const horse = findById(day.records.horses, column.id);
    if (!horse) {
      const summary = formatCount(blocks.length, "rider");
      return { ...row, summary, route: { name: "RidersWithoutHorse", params: undefined } };
    }
    return {
      ...row,
      ...describeHorse(day, horse, column),
      route: { name: "HorseDetail", params: { horseId: horse.id } },
    };
  });
}

function describeHorse(day: BoardDay, horse: HorseRecord, column: BoardColumn): HorseStatus {
  if (!findById(day.schedule.horses, horse.id)) return { summary: "Left the barn" };
  const restPeriod = findRestPeriod(day.records, { horseId: horse.id, date: day.date });
  if (restPeriod) {
    const notice = `Resting through ${formatDate(restPeriod.endDate, "monthDay")}`;
    return { summary: "Resting", notice };
  }
  const rideCount = column.entries.filter(isTimed).length;
  const [hiddenTime] = listHiddenTime(day, column);
  if (hiddenTime) return { summary: `${rideCount} with you`, notice: hiddenTime.label };
  const summary = formatRideCount(rideCount, horse.maxLessonsPerDay);
  const trainingDay = column.entries.find((entry) => !isTimed(entry));
  if (!trainingDay) return { summary };
  return {
    summary: rideCount > 0 ? summary : "In training",
    notice: `Training with ${trainingDay.trainerName}`,
  };
}

/** Returns the whole hours that hold every ride, and at least `minHours` of them. */
export function getHorseRange(rows: HorseRow[], minHours: number): TimeRange {
  const range = getGridRange(rows.flatMap(({ blocks }) => blocks));
  const latestStart = shiftTime(WHOLE_DAY.end, -60 * minHours);
  const start = range.start < latestStart ? range.start : latestStart;
  return getGridRange([range, { start, end: shiftTime(start, 60 * minHours) }]);
}
