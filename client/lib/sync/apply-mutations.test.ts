import { applyMutations } from "@/lib/sync/apply-mutations";
import {
  buildBooking,
  buildGroupClass,
  buildHorse,
  buildMetadata,
  buildRecords,
} from "@/testing/builders";
import { FRIDAY } from "@/testing/dates";
import type { MutationDraft } from "@/types/mutations";

const GROUP_CLASS = buildGroupClass({ id: "class" });
const SEAT = buildBooking({ id: "seat", groupClassId: "class", note: "From the server" });
const RECORDS = buildRecords({
  groupClasses: [GROUP_CLASS],
  bookings: [SEAT],
  horses: [buildHorse({ id: "juniper", photoId: "photo", assignedTrainerId: "sarah" })],
  horseLimitOverrides: [{ ...buildMetadata(), trainerProfileId: "sarah", date: FRIDAY, limit: 1 }],
});

test.each<[string, MutationDraft, object]>([
  [
    "creating a booking that a pull has delivered keeps the server's copy",
    { type: "createBookings", payload: { bookings: [{ ...SEAT, note: "Queued" }] } },
    { bookings: [{ note: "From the server" }] },
  ],
  [
    "cancelling a class cancels its seats",
    {
      type: "cancelBookings",
      payload: { bookingIds: [], groupClassIds: ["class"], reason: "Ice" },
    },
    {
      groupClasses: [{ state: "cancelled" }],
      bookings: [{ state: "cancelled", cancellationReason: "Ice" }],
    },
  ],
  [
    "moving a class moves its seats",
    { type: "updateGroupClasses", payload: { groupClasses: [{ ...GROUP_CLASS, date: FRIDAY }] } },
    { groupClasses: [{ date: FRIDAY }], bookings: [{ date: FRIDAY }] },
  ],
  [
    "assigning a horse gives the booking its name",
    { type: "assignBookingHorse", payload: { bookingIds: ["seat"], horseId: "juniper" } },
    { bookings: [{ horseName: "Juniper" }] },
  ],
  [
    "editing a horse keeps its photo and trainer",
    { type: "saveHorse", payload: { id: "juniper", ownerProfileId: "emma", name: "June" } },
    { horses: [{ name: "June", photoId: "photo", assignedTrainerId: "sarah" }] },
  ],
  [
    "a deleted venue keeps its name",
    { type: "deleteVenue", payload: { venueId: "arena" } },
    { venues: [{ name: "Main arena", isDeleted: true }] },
  ],
  [
    "an override replaces the one for the same trainer and date",
    {
      type: "saveHorseLimitOverride",
      payload: { id: "new", trainerProfileId: "sarah", date: FRIDAY, limit: 0 },
    },
    { horseLimitOverrides: [{ limit: 0 }] },
  ],
  [
    "assigning no trainer removes the assignment",
    { type: "assignClientTrainer", payload: { clientProfileId: "emma", trainerProfileId: null } },
    { assignments: [] },
  ],
])("%s", (_, draft, expectedRecords) => {
  expect(applyMutations(RECORDS, [{ ...buildMetadata(), ...draft }], "owner")).toMatchObject(
    expectedRecords,
  );
});
