import { selectSupersededFields } from "@/screens/unsaved/superseded-edits";
import { buildWeekly } from "@/testing/builders";
import { FRIDAY } from "@/testing/dates";
import type { SupersededFields } from "@/types/api.generated";
import type { MutationDraft } from "@/types/mutations";

const OVERRIDE = { id: "new", trainerProfileId: "sarah", date: FRIDAY, limit: 0 };
const CATEGORIES = { categoryIds: [], newCategoryNames: ["Polo"] };

test.each<[string, MutationDraft, Partial<SupersededFields>, object]>([
  [
    "the superseded unit of one move",
    {
      type: "moveBookings",
      payload: {
        moves: ["record", "other"].map((bookingId) => ({ bookingId, date: FRIDAY, venueId: null })),
      },
    },
    { fields: ["date", "start", "end"] },
    { moves: [{ bookingId: "record", date: FRIDAY }] },
  ],
  [
    "the superseded field of one class",
    {
      type: "updateGroupClasses",
      payload: {
        groupClasses: ["record", "other"].map((id) => ({ id, title: "Poles", capacity: 2 })),
      },
    },
    { fields: ["capacity"] },
    { groupClasses: [{ id: "record", capacity: 2 }] },
  ],
  [
    "the one lesson whose horse was superseded",
    { type: "assignBookingHorse", payload: { bookingIds: ["record", "other"], horseId: "pepper" } },
    { fields: ["horseId"] },
    { bookingIds: ["record"], horseId: "pepper" },
  ],
  [
    "the superseded weekday",
    { type: "saveBarnHours", payload: { weekly: buildWeekly([1, 6], "09:00", "12:00") } },
    { fields: ["weekly"], weekday: 6 },
    { weekdays: [6], weekly: buildWeekly([6], "09:00", "12:00") },
  ],
  [
    "both fields of the categories",
    { type: "saveBarn", payload: { name: "Oak Hill", ...CATEGORIES } },
    { fields: ["categoryNames"] },
    CATEGORIES,
  ],
  [
    "all of a trainer assignment",
    { type: "assignHorseTrainer", payload: { horseId: "record", trainerProfileId: null } },
    { fields: ["assignedTrainerId"] },
    { horseId: "record", trainerProfileId: null },
  ],
  [
    "all of an override that lost to another one",
    { type: "saveHorseLimitOverride", payload: OVERRIDE },
    { fields: ["limit"] },
    OVERRIDE,
  ],
])("selects %s", (_, draft, unit, expectedPayload) => {
  const units = [{ recordId: "record", fields: [], weekday: null, changedBy: null, ...unit }];

  expect(selectSupersededFields(draft, units).payload).toEqual(expectedPayload);
});
