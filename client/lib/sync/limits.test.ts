import { FIELD_LIMITS } from "@/constants/limits.generated";
import { splitOversizedDraft, takeBatch } from "@/lib/sync/limits";
import { listScheduleIds } from "@/lib/sync/queue";
import { buildBooking, buildGroupClass, buildMetadata } from "@/testing/builders";
import type { Mutation, MutationDraft } from "@/types/mutations";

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

test("each payload with a list of up to 1,000 items is split, or is never that long", () => {
  const splitPayloads = [
    "CancelBookingsPayload",
    "CreateBookingsPayload",
    "CreateGroupClassesPayload",
    "KeepScheduleProblemsPayload",
    "ReassignBookingsPayload",
  ];
  const shortPayloads = ["AssignBookingHorsePayload", "MoveBookingsPayload", "UpdateSeriesPayload"];

  const payloads = Object.entries(FIELD_LIMITS)
    .filter(([, fields]) => Object.values(fields).some(({ maxItems }) => maxItems === 1000))
    .map(([name]) => name);

  expect(new Set(payloads)).toEqual(new Set([...splitPayloads, ...shortPayloads]));
});

test("large mutations are sent one to a request", () => {
  const mutation: Mutation = {
    ...buildMetadata(),
    type: "createBookings",
    payload: { bookings: BOOKINGS.slice(1) },
  };

  expect(takeBatch([mutation, mutation])).toHaveLength(1);
});
