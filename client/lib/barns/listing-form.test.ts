import { addCategoryName, parseWebsiteUrl } from "@/lib/barns/listing-form";

test.each([
  ["adds a new name without stray spaces", " Pony  club ", ["Trail", "Pony club"]],
  ["uses the spelling of a known name", "dressage", ["Trail", "Dressage"]],
  ["ignores a name that is already selected", "TRAIL", ["Trail"]],
  ["ignores a blank name", "  ", ["Trail"]],
])("%s", (_, typedName, expectedNames) => {
  expect(addCategoryName(["Trail"], typedName, ["Dressage", "Trail"])).toEqual(expectedNames);
});

test.each([
  ["maple.example.com", "https://maple.example.com"],
  ["example.com:8080/lessons", "https://example.com:8080/lessons"],
  ["http://example.com", "http://example.com"],
  ["Https://example.com", "Https://example.com"],
])("accepts %s as %s", (text, expectedUrl) => {
  expect(parseWebsiteUrl(text)).toBe(expectedUrl);
});

test.each([
  "",
  "maple",
  "maple stables.com",
  "ftp://example.com",
  "mailto:ann@example.com",
  "https://",
])("rejects %j", (text) => {
  expect(parseWebsiteUrl(text)).toBeNull();
});
