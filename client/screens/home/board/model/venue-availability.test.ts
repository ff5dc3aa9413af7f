import type { BarnRecords } from "@/lib/core/records";
import { listBoardColumns } from "@/screens/home/board/model/columns";
import { describeVenueAvailability } from "@/screens/home/board/model/venue-availability";
import { buildTuesday } from "@/testing/board-builders";
import { buildBusyBooking, buildClosedDate } from "@/testing/booking-builders";
import { buildRecords } from "@/testing/builders";
import { MONDAY, TUESDAY } from "@/testing/dates";

function describeArena(records: Partial<BarnRecords>, now = { date: MONDAY, time: "08:00" }) {
  const day = buildTuesday(buildRecords(records), "emma", now);
  const [text] = listBoardColumns(day, "venue").map((column) =>
    describeVenueAvailability(day, column),
  );
  return text?.replace(/\s/g, " ");
}

test.each([
  { time: "06:00", expectedText: "free until 4 PM, 5 – 5:30 PM and from 6:30 PM" },
  { time: "14:25", expectedText: "free until 4 PM, 5 – 5:30 PM and from 6:30 PM" },
  { time: "16:10", expectedText: "free 5 – 5:30 PM and from 6:30 PM" },
  { time: "18:00", expectedText: "free from 6:30 PM" },
  { time: "18:30", expectedText: "free for the rest of the day" },
  { time: "20:00", expectedText: "closed for the rest of the day" },
])("at $time the arena is $expectedText", ({ time, expectedText }) => {
  const busyBookings = [
    buildBusyBooking({ date: TUESDAY, start: "16:00", end: "17:00" }),
    buildBusyBooking({ date: TUESDAY, start: "17:30", end: "18:30" }),
  ];

  expect(describeArena({ busyBookings }, { date: TUESDAY, time })).toBe(expectedText);
});

test.each([
  { records: {}, expectedText: "free all day" },
  { records: { hoursExceptions: [buildClosedDate(TUESDAY)] }, expectedText: "closed all day" },
  {
    records: { busyBookings: [buildBusyBooking({ date: TUESDAY, start: "07:00", end: "20:00" })] },
    expectedText: "busy all day",
  },
])("on a later date the arena can be $expectedText", ({ records, expectedText }) => {
  expect(describeArena(records)).toBe(expectedText);
});

test("omits a quarter of an hour between two lessons", () => {
  const busyBookings = [
    buildBusyBooking({ date: TUESDAY, start: "15:00", end: "15:45" }),
    buildBusyBooking({ date: TUESDAY, start: "16:00", end: "16:45" }),
  ];

  expect(describeArena({ busyBookings })).toBe("free until 3 PM and from 4:45 PM");
});
