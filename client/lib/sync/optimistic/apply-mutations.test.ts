// `mutation-contract.test.ts` checks the effect of each mutation type.
import { applyMutations, previewDrafts } from "@/lib/sync/optimistic/apply-mutations";
import { buildBooking, buildHorse, buildRecords } from "@/testing/builders";
import { getInstantInDays } from "@/testing/dates";
import type { Mutation } from "@/types/mutations";

test("creating a booking that a pull has delivered keeps the server's copy", () => {
  const lesson = buildBooking({ note: "From the server" });
  const payload = { bookings: [{ ...lesson, note: "Queued" }] };

  const { bookings } = previewDrafts(buildRecords({ bookings: [lesson] }), [
    { type: "createBookings", payload },
  ]);

  expect(bookings).toEqual([lesson]);
});

test("editing a horse keeps its photo and trainer", () => {
  const horse = buildHorse({ photoId: "photo", assignedTrainerId: "sarah" });
  const payload = { id: horse.id, ownerProfileId: "emma", name: "June" };

  const { horses } = previewDrafts(buildRecords({ horses: [horse] }), [
    { type: "saveHorse", payload },
  ]);

  expect(horses).toEqual([{ ...horse, name: "June" }]);
});

test("a mutation that is discarded from the middle of the queue leaves no effect", () => {
  const records = buildRecords();
  const mutations = ["Atlas", "Biscuit", "Clover"].map((name): Mutation => ({
    id: name,
    updatedAt: getInstantInDays(0),
    type: "saveHorse",
    payload: { id: name, ownerProfileId: "emma", name },
  }));
  applyMutations(records, mutations, "emma");

  const remainingMutations = mutations.filter(({ id }) => id !== "Biscuit");
  const { horses } = applyMutations(records, remainingMutations, "emma");

  expect(horses).toMatchObject([{ name: "Atlas" }, { name: "Clover" }]);
});
