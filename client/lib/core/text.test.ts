import { formatOrdinal } from "@/lib/core/text";

test.each([
  [1, "1st"],
  [2, "2nd"],
  [3, "3rd"],
  [4, "4th"],
  [11, "11th"],
  [13, "13th"],
  [22, "22nd"],
])("formats the ordinal of %i as %s", (value, expectedText) => {
  expect(formatOrdinal(value)).toBe(expectedText);
});
