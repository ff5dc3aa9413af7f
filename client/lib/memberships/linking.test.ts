import { listLinkSuggestions } from "@/lib/memberships/linking";
import { buildProfile, buildRecords } from "@/testing/builders";
import type { ProfileRecord } from "@/types/api.generated";

const RIDER = buildProfile({ id: "rider", displayName: "Zoë O’Brien", accountId: null });

function suggestLinks(...overridesList: Partial<ProfileRecord>[]) {
  const profiles = overridesList.map((overrides) =>
    buildProfile({ displayName: "zoe obrien", ...overrides }),
  );
  return listLinkSuggestions(buildRecords({ profiles: [RIDER, ...profiles] }));
}

test.each(["active", "pending"] as const)("pairs a rider with a namesake who is %s", (state) => {
  expect(suggestLinks({ id: "zoe", state })).toMatchObject([
    { oldProfile: { id: "rider" }, newProfile: { id: "zoe" }, isAmbiguous: false },
  ]);
});

test.each<Partial<ProfileRecord>>([
  { displayName: "Zoe Hart" },
  { role: "trainer" },
  { state: "removed" },
  { accountId: null },
  { linkedFromProfileId: "earlier" },
])("suggests no link into a profile with %j", (overrides) => {
  expect(suggestLinks(overrides)).toEqual([]);
});

test("marks a suggestion as ambiguous if two riders have the name", () => {
  expect(suggestLinks({}, { accountId: null })).toMatchObject([{ isAmbiguous: true }]);
});
