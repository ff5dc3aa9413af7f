import { parseWebsiteUrl } from "@/lib/listing/website-url";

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
