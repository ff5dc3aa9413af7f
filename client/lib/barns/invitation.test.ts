import { buildInvitation } from "@/lib/barns/invitation";

test("an invitation links to each store", () => {
  const storeUrls = { iPhone: "https://example.com/ios", Android: "https://example.com/android" };

  const [, ...storeLines] = buildInvitation("Maple Stables", "K7M4QX", storeUrls).split("\n");

  expect(storeLines).toEqual([
    "Get it for iPhone: https://example.com/ios",
    "Get it for Android: https://example.com/android",
  ]);
});
