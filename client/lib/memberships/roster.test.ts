import { describeRosterMember, findRosterStatus, searchProfiles } from "@/lib/memberships/roster";
import { buildProfile, buildRecords } from "@/testing/builders";

test.each(["zoe", " ZOË ", "o'neil", "oneil", "neil zo"])(
  "searchProfiles finds Zoë O’Neil by %j",
  (query) => {
    const profile = buildProfile({ displayName: "Zoë O’Neil" });

    expect(searchProfiles([profile, buildProfile()], query)).toEqual([profile]);
  },
);

test.each([
  { overrides: {}, expectedLabel: undefined },
  { overrides: { id: "unassigned" }, expectedLabel: "Assign" },
  { overrides: { state: "trialFaceToFace" }, expectedLabel: "Face-to-face" },
  { overrides: { state: "expired" }, expectedLabel: "Read-only" },
  { overrides: { accountId: null }, expectedLabel: "No app" },
] as const)(
  "findRosterStatus gives the barn $expectedLabel for $overrides",
  ({ overrides, expectedLabel }) => {
    const client = buildProfile({ id: "emma", ...overrides });

    expect(findRosterStatus(buildRecords(), buildProfile({ role: "barn" }), client)?.label).toBe(
      expectedLabel,
    );
  },
);

test("describeRosterMember does not tell a client that another has no trainer", () => {
  expect(describeRosterMember(buildRecords(), buildProfile({ id: "emma" }), buildProfile())).toBe(
    "",
  );
});
