import { canEditProfile } from "@/lib/memberships/permissions";
import { buildProfile } from "@/testing/builders";

const owner = buildProfile({ role: "barn" });
const client = buildProfile();
const applicant = buildProfile({ state: "pending" });

test.each([
  ["a member can edit their own profile", client, client, true],
  ["the barn can edit an applicant", owner, applicant, true],
  ["the barn cannot edit a removed member", owner, buildProfile({ state: "removed" }), false],
  ["a trainer cannot edit a client", buildProfile({ role: "trainer" }), client, false],
  ["an applicant cannot edit their own profile", applicant, applicant, false],
])("%s", (_, editor, profile, expected) => {
  expect(canEditProfile(editor, profile)).toBe(expected);
});
