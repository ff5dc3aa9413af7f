import type { BarnRecords } from "@/lib/core/records";
import { type ClassEdits, planClassUpdate } from "@/screens/classes/form/update";
import { buildClosedDate, buildRuleContext } from "@/testing/booking-builders";
import { buildGroupClass, buildProfile } from "@/testing/builders";
import { buildClassRecords, buildSeatSeries } from "@/testing/class-builders";
import { NEXT_TUESDAY, TUESDAY, WEDNESDAY } from "@/testing/dates";
import type { GroupClassRecord } from "@/types/api.generated";

function planSeriesUpdate(
  edits: ClassEdits,
  overrides: Partial<BarnRecords> = {},
  laterFields: Partial<GroupClassRecord> = {},
) {
  const groupClass = buildGroupClass({ id: TUESDAY, seriesId: "classes" });
  const laterClass = { ...groupClass, id: NEXT_TUESDAY, date: NEXT_TUESDAY, ...laterFields };
  const records = buildClassRecords({ groupClasses: [groupClass, laterClass], ...overrides });
  const viewer = buildProfile({ id: "sarah", role: "trainer" });
  return planClassUpdate(
    { ...buildRuleContext(records), isStaff: true, records, viewer },
    groupClass,
    edits,
    records.series[0],
  );
}

test("keeps the fields of a later class that were not edited", () => {
  const { targets } = planSeriesUpdate({ date: WEDNESDAY }, {}, { capacity: 2 });

  expect(targets).toMatchObject([
    { date: WEDNESDAY, capacity: 4 },
    { date: "2027-01-20", capacity: 2 },
  ]);
});

test("excludes a later class of another trainer", () => {
  const { targets } = planSeriesUpdate({ title: "Juniors" }, {}, { trainerProfileId: "tom" });

  expect(targets).toMatchObject([{ id: TUESDAY }]);
});

test("lets a series move with its seats onto its own dates", () => {
  const { conflicts } = planSeriesUpdate(
    { date: NEXT_TUESDAY },
    { bookings: buildSeatSeries("emma", { horseId: "clover" }) },
  );

  expect(conflicts).toEqual([]);
});

test("lets a class on a closed date be renamed", () => {
  const { conflicts } = planSeriesUpdate(
    { title: "Juniors" },
    { hoursExceptions: [buildClosedDate(TUESDAY)] },
  );

  expect(conflicts).toEqual([]);
});

test("excludes a later class that has more seats than the new capacity", () => {
  const { preview } = planSeriesUpdate(
    { capacity: 1 },
    { bookings: [...buildSeatSeries("emma"), ...buildSeatSeries("leo").slice(1)] },
  );

  expect(preview?.excludedEntries).toMatchObject([{ date: NEXT_TUESDAY, code: "class_full" }]);
});
