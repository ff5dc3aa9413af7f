// `mutation-contract.test.ts` checks the effect of each mutation type.
import { previewDrafts } from "@/lib/sync/optimistic/apply-mutations";
import { buildBooking, buildHorse, buildRecords } from "@/testing/builders";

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
