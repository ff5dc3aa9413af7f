import type { FieldValues } from "@/lib/sync/optimistic/field-edits";
import { formatUnitLabel, formatUnitValue } from "@/screens/unsaved/field-descriptions";
import { buildRecords, buildWeekly } from "@/testing/builders";
import { FRIDAY, TUESDAY } from "@/testing/dates";

function describeValues(
  values: FieldValues,
  fields = Object.keys(values),
  weekday: number | null = null,
) {
  const unit = { fields, weekday };
  const text = `${formatUnitLabel(unit)}: ${formatUnitValue(buildRecords(), unit, values)}`;
  return text.replace(/\s/g, " ");
}

test.each<[FieldValues, string]>([
  [{ notes: "Shy" }, "Notes: Shy"],
  [{ notes: "" }, "Notes: None"],
  [{ maxLessonsPerDay: null }, "Rides a day: None"],
  [{ audience: "allClients" }, "Who it’s for: All clients"],
  [{ audience: "everyone" }, "Who it’s for: Everyone"],
  [{ audience: "staff" }, "Who it’s for: Staff only"],
  [{ trainingOutcome: "lunged" }, "Training outcome: Lunged"],
  [{ limit: 0 }, "Limit: 0"],
  [{ offersLessons: false }, "Offers lessons: No"],
  [{ slotMinutes: 45 }, "Lesson length: 45 minutes"],
  [{ attendance: "noShow" }, "Attendance: No-show"],
  [{ trainerProfileId: "sarah" }, "Trainer: Sarah Cole"],
  [{ venueId: "arena", offSiteText: null }, "Venue: Main arena"],
  [{ venueId: null, offSiteText: "State park" }, "Venue: State park"],
  [{ date: TUESDAY, start: "14:00", end: "15:00" }, "When: Tue, Jan 12 · 2 – 3 PM"],
  [{ startDate: TUESDAY, endDate: FRIDAY }, "When: Jan 12 – Jan 15"],
  [{ categoryNames: ["Polo", "Trail"] }, "Categories: Polo, Trail"],
])("describes %j as %s", (values, expectedText) => {
  expect(describeValues(values)).toBe(expectedText);
});

test("describes only one weekday of the weekly hours", () => {
  const weekly = [...buildWeekly([1], "07:00", "08:00"), ...buildWeekly([6], "09:00", "12:00")];

  expect(describeValues({ weekly }, ["weekly"], 6)).toBe("Saturday hours: 9 AM – 12 PM");
});

test("names a horse that the phone does not hold by its booking", () => {
  expect(describeValues({ horseId: "pepper", horseName: "Pepper" }, ["horseId"])).toBe(
    "Horse: Pepper",
  );
});
