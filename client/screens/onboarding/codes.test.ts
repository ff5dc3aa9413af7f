import { buildInvitation } from "@/lib/barns/invitation";
import { extractJoinCode, extractSignInCode } from "@/screens/onboarding/codes";

test.each([
  ["k7m", "k7m"],
  [" K7M 4QX\n", "K7M4QX"],
  ["k7m-4qx", "k7m4qx"],
  ["K7M – 4QX", "K7M4QX"],
  [
    buildInvitation("Dress Code Riders", "K7M4QX", { iPhone: "https://example.com/id123456" }),
    "K7M4QX",
  ],
])("extractJoinCode(%j) is %j", (text, expectedCode) => {
  expect(extractJoinCode(text)).toBe(expectedCode);
});

test.each([
  ["04", "04"],
  ["048 213", "048213"],
  ["Valid for 10 minutes: 048213", "048213"],
])("extractSignInCode(%j) is %j", (text, expectedCode) => {
  expect(extractSignInCode(text)).toBe(expectedCode);
});
