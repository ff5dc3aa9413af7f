import { array, assert, integer, property, tuple } from "fast-check";

import { convertMinutesToTime } from "@/lib/core/dates";
import { hasOverlap } from "@/lib/core/intervals";
import {
  clipIntervals,
  getColumnWidth,
  getGridRange,
  layOutBlocks,
  listBookableIntervals,
  listLabelIntervals,
} from "@/screens/home/board/model/layout";

function parseInterval(text: string) {
  return { start: text.slice(0, 5), end: text.slice(6) };
}

describe("layOutBlocks", () => {
  test.each([
    {
      name: "touching entries",
      intervals: ["09:00-10:00", "10:00-11:00"],
      expectedLanes: ["1 of 1", "1 of 1"],
    },
    {
      name: "overlapping entries",
      intervals: ["09:30-10:30", "09:00-10:00"],
      expectedLanes: ["1 of 2", "2 of 2"],
    },
    {
      name: "a chain of overlaps",
      intervals: ["09:00-10:00", "09:30-10:30", "10:00-11:00"],
      expectedLanes: ["1 of 2", "2 of 2", "1 of 2"],
    },
    {
      name: "an entry after a cluster",
      intervals: ["09:00-10:00", "09:00-10:00", "12:00-13:00"],
      expectedLanes: ["1 of 2", "2 of 2", "1 of 1"],
    },
    {
      name: "entries shorter than a touch target",
      intervals: ["09:00-09:15", "09:15-09:30"],
      expectedLanes: ["1 of 2", "2 of 2"],
    },
  ])("assigns lanes to $name", ({ intervals, expectedLanes }) => {
    const blocks = layOutBlocks(intervals.map(parseInterval));

    expect(blocks.map(({ laneIndex, laneCount }) => `${laneIndex + 1} of ${laneCount}`)).toEqual(
      expectedLanes,
    );
  });

  test("does not draw a short entry past midnight", () => {
    expect(layOutBlocks([parseInterval("23:45-24:00")])).toMatchObject([{ end: "24:00" }]);
  });

  test("never draws one block over another", () => {
    const interval = tuple(integer({ min: 0, max: 1200 }), integer({ min: 5, max: 240 })).map(
      ([start, length]) => ({
        start: convertMinutesToTime(start),
        end: convertMinutesToTime(start + length),
      }),
    );

    assert(
      property(array(interval), (entries) => {
        const blocks = layOutBlocks(entries);
        return blocks.every((block) =>
          blocks
            .filter((other) => other !== block && hasOverlap(block, other))
            .every(
              (other) => other.laneCount === block.laneCount && other.laneIndex !== block.laneIndex,
            ),
        );
      }),
    );
  });
});

test.each([
  { intervals: ["07:30-19:15"], expectedRange: "07:00-20:00" },
  { intervals: ["09:00-17:00", "06:00-06:45"], expectedRange: "06:00-17:00" },
  { intervals: ["00:00-24:00"], expectedRange: "00:00-24:00" },
  { intervals: [], expectedRange: "08:00-18:00" },
])("getGridRange of $intervals is $expectedRange", ({ intervals, expectedRange }) => {
  expect(getGridRange(intervals.map(parseInterval))).toEqual(parseInterval(expectedRange));
});

test.each([
  { viewportWidth: 300, columnCount: 3, expectedWidth: 100 },
  { viewportWidth: 300, columnCount: 4, expectedWidth: 130 },
  { viewportWidth: 90, columnCount: 4, expectedWidth: 100 },
])(
  "getColumnWidth of $columnCount columns in $viewportWidth points is $expectedWidth",
  ({ viewportWidth, columnCount, expectedWidth }) => {
    expect(getColumnWidth(viewportWidth, columnCount, 100)).toBe(expectedWidth);
  },
);

test("clipIntervals keeps only the parts inside the range", () => {
  const intervals = ["00:00-07:00", "07:00-09:00", "17:00-24:00"].map(parseInterval);

  expect(clipIntervals(intervals, parseInterval("08:00-18:00"))).toEqual(
    ["08:00-09:00", "17:00-18:00"].map(parseInterval),
  );
});

test("listBookableIntervals omits a gap that is shorter than a cell", () => {
  const intervals = listBookableIntervals(parseInterval("09:00-11:00"), [
    parseInterval("09:15-10:15"),
  ]);

  expect(intervals).toEqual([parseInterval("10:15-11:00")]);
});

test.each([
  ["repeats in a long interval", "17:00", [], ["09:00", "13:00"]],
  ["is omitted from a short interval", "09:15", [], []],
  [
    "starts after a block that would cover it",
    "11:00",
    [{ start: "09:15", end: "10:00" }],
    ["10:00"],
  ],
])("a label %s", (_behaviour, end, blocks, expectedStarts) => {
  const spacing = { minMinutes: 30, repeatMinutes: 240 };

  const intervals = listLabelIntervals({ start: "09:00", end }, blocks, spacing);

  expect(intervals.map(({ start }) => start)).toEqual(expectedStarts);
});
