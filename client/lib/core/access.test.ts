import { getAccess } from "@/lib/core/access";
import { buildBarn, buildProfile } from "@/testing/builders";
import { getInstantInDays, NOW_MS } from "@/testing/dates";

const ENDED = { accessEndsAt: getInstantInDays(0) };

test.each([
  ["a member in the trial", {}, {}, { status: "trial", daysLeft: 12 }],
  [
    "a member who paid during the trial",
    {},
    { accessEndsAt: getInstantInDays(40) },
    { status: "active" },
  ],
  [
    "a profile that the barn covers",
    {},
    { trialEndsAt: null, accessEndsAt: null },
    { status: "active" },
  ],
  ["a member whose access ends now", {}, ENDED, { status: "member_expired" }],
  ["an expired member of an expired barn", ENDED, ENDED, { status: "barn_expired" }],
  ["an applicant to an expired barn", ENDED, { state: "pending" } as const, { status: "pending" }],
])("gives the access of %s", (_, barn, profile, expectedAccess) => {
  expect(getAccess(buildBarn(barn), buildProfile(profile), NOW_MS)).toEqual(expectedAccess);
});
