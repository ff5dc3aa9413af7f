import { splitOversizedDraft, takeBatch } from "@/lib/mutations/limits";
import { listScheduleIds, type Mutation, type MutationDraft } from "@/lib/mutations/queue";
import { buildBooking, buildGroupClass, buildStamp } from "@/testing/builders";

const BOOKINGS = Array.from({ length: 1001 }, () => buildBooking());

test.each<[MutationDraft["type"], MutationDraft, number[]]>([
  ["createBookings", { type: "createBookings", payload: { bookings: BOOKINGS } }, [1000, 1]],
  [
    "cancelBookings",
    { type: "cancelBookings", payload: { bookingIds: BOOKINGS.map(({ id }) => id) } },
    [1000, 1],
  ],
  [
    "createGroupClasses",
    { type: "createGroupClasses", payload: { groupClasses: [buildGroupClass()], seats: BOOKINGS } },
    [1001, 1],
  ],
])("%s is split after 1,000 bookings", (_, draft, expectedIdCounts) => {
  expect(splitOversizedDraft(draft).map((part) => listScheduleIds(part).length)).toEqual(
    expectedIdCounts,
  );
});

test("large mutations are sent one to a request", () => {
  const mutation: Mutation = {
    ...buildStamp(),
    type: "createBookings",
    payload: { bookings: BOOKINGS.slice(1) },
  };

  expect(takeBatch([mutation, mutation])).toHaveLength(1);
});
