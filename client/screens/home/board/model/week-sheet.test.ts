import type { BarnRecords } from "@/lib/core/records";
import { renderWeekSheet } from "@/screens/home/board/model/week-sheet";
import { buildTuesday } from "@/testing/board-builders";
import { buildDayAway } from "@/testing/booking-builders";
import { buildBooking, buildGroupClass, buildRecords } from "@/testing/builders";
import { TUESDAY } from "@/testing/dates";

function renderSheet(viewerId: string, records: Partial<BarnRecords>) {
  const days = [buildTuesday(buildRecords(records), viewerId)];
  return renderWeekSheet({ barnName: "Maple", title: "Week", days, unsentIds: new Set() });
}

test("escapes the names that users typed", () => {
  const html = renderSheet("owner", { bookings: [buildBooking({ horseName: "<i>Dot" })] });

  expect(html).toContain("Emma Ward · &lt;i&gt;Dot");
});

test("prints a colleague's class only as busy", () => {
  const html = renderSheet("sarah", {
    groupClasses: [buildGroupClass({ trainerProfileId: "tom" })],
  });

  expect(html).toContain("Busy");
  expect(html).not.toContain("Pony club");
});

test("prints a lesson's problem", () => {
  const records = { bookings: [buildBooking()], hoursExceptions: [buildDayAway(TUESDAY)] };

  expect(renderSheet("owner", records)).toContain("Sarah Cole is away");
});
