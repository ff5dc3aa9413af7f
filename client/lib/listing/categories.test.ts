import { addCategoryName } from "@/lib/listing/categories";

test.each([
  ["adds a new name without stray spaces", " Pony  club ", ["Trail", "Pony club"]],
  ["uses the spelling of a known name", "dressage", ["Trail", "Dressage"]],
  ["ignores a name that is already selected", "TRAIL", ["Trail"]],
  ["ignores a blank name", "  ", ["Trail"]],
])("%s", (_, typedName, expectedNames) => {
  expect(addCategoryName(["Trail"], typedName, ["Dressage", "Trail"])).toEqual(expectedNames);
});
