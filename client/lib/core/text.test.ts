import {
  containsEveryWord,
  formatInitials,
  formatOrdinal,
  getFirstName,
  hasVisibleCharacter,
} from "@/lib/core/text";

import contract from "../../../contract/text-cases.json";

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

test.each(contract.searches)(
  "a search of $text for $query gives $isMatch",
  ({ text, query, isMatch }) => {
    expect(containsEveryWord(text, query)).toBe(isMatch);
  },
);

test.each(contract.names)(
  "hasVisibleCharacter gives $isValid for name case $#",
  ({ name, isValid }) => {
    expect(hasVisibleCharacter(name)).toBe(isValid);
  },
);

test.each([
  ["Emma Ward", "Emma"],
  ["Dr. Kate Ward", "Kate"],
  ["mrs Bell", "mrs Bell"],
  ["Drew Bell", "Drew"],
  ["Former member", "Former member"],
  ["🇸🇪 Mia Ross", "Mia"],
  ["🐴", "🐴"],
])("the first name of %s is %s", (name, expectedName) => {
  expect(getFirstName(name)).toBe(expectedName);
});

test.each([
  ["emma ward", "EW"],
  ["Dr. Kate Ward", "KW"],
  ["Emma (Pony club)", "EP"],
  ["E\u0301mile Roux", "E\u0301R"],
  ["🇸🇪 Mia Ross", "MR"],
  ["🇸🇪🇳🇴", "🇸🇪"],
  ["👩🏽‍🌾🐴", "👩🏽‍🌾"],
])("the initials of %s are %s", (name, expectedInitials) => {
  expect(formatInitials(name)).toBe(expectedInitials);
});
