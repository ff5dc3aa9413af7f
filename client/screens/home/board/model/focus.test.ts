import { shiftTime } from "@/lib/core/dates";
import { WHOLE_DAY } from "@/lib/core/intervals";
import { listBoardColumns } from "@/screens/home/board/model/columns";
import { getFocusHourIndex } from "@/screens/home/board/model/focus";
import { buildTuesday } from "@/testing/board-builders";
import { buildBooking, buildRecords } from "@/testing/builders";
import { MONDAY, TUESDAY } from "@/testing/dates";

test.each([
  { name: "another day's busiest hours", now: { date: MONDAY, time: "08:00" }, expectedHour: 15 },
  { name: "a lesson in progress", now: { date: TUESDAY, time: "07:40" }, expectedHour: 7 },
  { name: "today's next lesson", now: { date: TUESDAY, time: "16:45" }, expectedHour: 17 },
  {
    name: "the busiest hours of an ended day",
    now: { date: TUESDAY, time: "21:00" },
    expectedHour: 15,
  },
])("focuses on $name", ({ now, expectedHour }) => {
  const bookings = ["07:00", "15:30", "17:00"].map((start) =>
    buildBooking({ start, end: shiftTime(start, 60) }),
  );
  const day = buildTuesday(buildRecords({ bookings }), "owner", now);

  expect(getFocusHourIndex(day, listBoardColumns(day, "trainer"), WHOLE_DAY, 7)).toBe(expectedHour);
});
