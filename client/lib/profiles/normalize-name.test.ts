import { normalizeName } from "@/lib/profiles/normalize-name";

test.each([
  ["  emma   ward ", "Emma Ward"],
  ["WARD, EMMA", "Emma Ward"],
  ["MARY-JANE O’BRIEN", "Mary-Jane O’Brien"],
  ["éowyn mcdonald", "Éowyn McDonald"],
  ["Anke van der Berg", "Anke van der Berg"],
  ["Leo Grant, Jr.", "Leo Grant, Jr."],
])("normalizes %j to %j", (text, expectedName) => {
  expect(normalizeName(text)).toBe(expectedName);
});
