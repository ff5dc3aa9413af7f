import { listTimeZoneOptions } from "@/lib/barns/time-zones";
import { convertToBarnTime } from "@/lib/core/barn-time";

test("lists a preferred time zone first, even an uncommon one", () => {
  const [option] = listTimeZoneOptions(["America/North_Dakota/New_Salem"]);

  expect(option).toEqual({ value: "America/North_Dakota/New_Salem", label: "New Salem" });
});

test("lists only valid time zones", () => {
  const options = listTimeZoneOptions([]);

  expect(() => options.map(({ value }) => convertToBarnTime(0, value))).not.toThrow();
});
