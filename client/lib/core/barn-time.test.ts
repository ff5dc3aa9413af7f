import { convertToBarnTime, convertToInstantMs } from "@/lib/core/barn-time";

describe.each([
  ["America/New_York", "2027-01-12", "00:00", "2027-01-12T05:00:00Z"],
  ["America/New_York", "2027-03-14", "03:30", "2027-03-14T07:30:00Z"],
  ["America/New_York", "2027-11-07", "03:00", "2027-11-07T08:00:00Z"],
  ["Pacific/Auckland", "2027-01-15", "09:00", "2027-01-14T20:00:00Z"],
  ["Asia/Kolkata", "2027-01-15", "16:00", "2027-01-15T10:30:00Z"],
])("%s on %s at %s", (timeZone, date, time, instant) => {
  test("converts the instant to the wall clock", () => {
    expect(convertToBarnTime(Date.parse(instant), timeZone)).toEqual({ date, time });
  });

  test("converts the wall clock to the instant", () => {
    expect(convertToInstantMs({ date, time }, timeZone)).toBe(Date.parse(instant));
  });
});

test("24:00 is the start of the next day", () => {
  expect(convertToInstantMs({ date: "2027-01-15", time: "24:00" }, "UTC")).toBe(
    Date.parse("2027-01-16T00:00:00Z"),
  );
});
