import { listLinkCandidates, listRemovalEffects } from "@/screens/network/transfer/effects";
import { buildBooking, buildHorse, buildProfile, buildRecords } from "@/testing/builders";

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
    replacement: buildProfile({ role: "trainer", displayName: "Tom" }),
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

describe("a hand-over", () => {
  const member = buildProfile({ id: "sarah", role: "trainer" });
  const tom = buildProfile({ role: "trainer", displayName: "Tom" });

  test("cancels the training days of the trainer's own horse", () => {
    const horse = buildHorse({ name: "Ace", ownerProfileId: "sarah", assignedTrainerId: "sarah" });
    const trainingDay = buildBooking({ kind: "training", clientProfileId: "sarah" });
    const records = buildRecords({ horses: [horse] });

    const effects = listRemovalEffects(
      { records, member, upcomingItems: [{ ...trainingDay, type: "booking" }] },
      tom,
    );

    expect(effects.slice(0, 3)).toMatchObject([
      { title: "Their own horses’ days are cancelled", description: "1 training day" },
      { title: "Clients go to Tom" },
      { title: "Horses lose their trainer", description: "Ace" },
    ]);
  });

  test("names the clients who could book nothing with the replacement", () => {
    const [effect] = listRemovalEffects(
      { records: buildRecords(), member, upcomingItems: [] },
      { ...tom, offersLessons: false },
    );

    expect(effect).toMatchObject({
      title: "Clients lose their trainer",
      description: "Emma Ward: they have no horse, and Tom offers only training",
    });
  });
});
