import { listLinkCandidates, listRemovalEffects } from "@/screens/network/transfer/effects";
import { buildBooking, buildProfile, buildRecords } from "@/testing/builders";

test("listLinkCandidates gives the other members of the role, face-to-face ones first", () => {
  const newProfile = buildProfile();
  const records = buildRecords({
    profiles: [
      newProfile,
      buildProfile({ id: "zoe", displayName: "Zoë", faceToFace: true }),
      buildProfile({ state: "removed" }),
    ],
  });

  expect(listLinkCandidates(records, newProfile).map(({ id }) => id)).toEqual(["zoe", "emma"]);
});

test.each([
  {
    replacement: undefined,
    expectedTitles: ["Bookings are cancelled", "Clients lose their trainer"],
  },
  {
    replacement: buildProfile({ displayName: "Tom" }),
    expectedTitles: ["Bookings go to Tom", "Clients go to Tom"],
  },
])("listRemovalEffects starts with $expectedTitles", ({ replacement, expectedTitles }) => {
  const member = buildProfile({ id: "sarah", role: "trainer" });

  const effects = listRemovalEffects(
    { records: buildRecords(), member, upcomingItems: [{ ...buildBooking(), type: "booking" }] },
    replacement,
  );

  expect(effects.slice(0, 2).map(({ title }) => title)).toEqual(expectedTitles);
});
