import type { BarnRecords } from "@/lib/core/records";
import { buildBooking, buildGroupClass, buildPullResponse, buildRecords } from "@/testing/builders";
import { buildTuition } from "@/testing/credit-builders";
import { TUESDAY, WEDNESDAY } from "@/testing/dates";
import {
  buildNewLesson,
  buildSaveHorse,
  launchRuntime,
  launchSyncedPhone,
} from "@/testing/launch-runtime";
import type { NewBooking } from "@/types/api.generated";
import type { MutationDraft } from "@/types/mutations";

const LESSON = buildNewLesson({ start: "09:00", end: "10:00" });
const NEW_TIME = { date: TUESDAY, start: "11:15", end: "12:15" };
const STORED_LESSON = buildBooking({ id: "stored", ...NEW_TIME });
const GROUP_CLASS = buildGroupClass({ id: "class" });
const SEAT = buildNewLesson({ id: "seat", groupClassId: "class" });
const CREATE_CLASS: MutationDraft = {
  type: "createGroupClasses",
  payload: { groupClasses: [GROUP_CLASS], seats: [SEAT] },
};

function buildCreation(...bookings: NewBooking[]): MutationDraft {
  return { type: "createBookings", payload: { bookings } };
}

function buildMove(bookingId: string, time = NEW_TIME): MutationDraft {
  return { type: "moveBookings", payload: { moves: [{ bookingId, ...time }] } };
}

function buildCancellation(...bookingIds: string[]): MutationDraft {
  return { type: "cancelBookings", payload: { bookingIds } };
}

async function launchOfflinePhone(overrides: Partial<BarnRecords> = {}) {
  const app = await launchSyncedPhone({ isOnline: false });
  await app.session.replica.applyPull(
    buildPullResponse({ ...buildRecords(overrides), isSnapshot: true }),
  );
  return app;
}

/** Queues each draft by itself, and returns the queue that a restart then loads. */
async function enqueueOffline(drafts: MutationDraft[], overrides?: Partial<BarnRecords>) {
  const { phone, session, stopLifecycle } = await launchOfflinePhone(overrides);
  for (const draft of drafts) await session.enqueueMutations(draft);
  stopLifecycle();
  const { getState } = await launchRuntime(phone);
  return getState().queue.map(({ mutation }) => mutation);
}

test("a lesson booked and moved offline is booked although its first time was taken", async () => {
  const { phone, session, syncServer, getState } = await launchOfflinePhone();
  await session.confirmBookings([LESSON]);
  await session.enqueueMutations(buildMove(LESSON.id));
  syncServer.applyElsewhere(buildCreation({ ...LESSON, id: "other" }));

  phone.setOnline(true);
  await session.requestSync();

  expect(getState().queue).toEqual([]);
  expect(getState().records.bookings).toContainEqual(
    expect.objectContaining({ id: LESSON.id, state: "booked", ...NEW_TIME }),
  );
});

test("a folded creation is described by its new time", async () => {
  const { session, getState } = await launchOfflinePhone();

  await session.enqueueMutations(buildCreation(LESSON), buildMove(LESSON.id));

  expect(getState().queue[0]?.description.subtitle).toMatch(/at 11:15/);
});

test.each<[string, MutationDraft[], object[]]>([
  [
    "a note folds into its booking",
    [
      buildCreation(LESSON),
      { type: "updateBookingNote", payload: { bookingId: LESSON.id, note: "Late" } },
    ],
    [buildCreation({ ...LESSON, note: "Late" })],
  ],
  ["a cancellation removes its booking", [buildCreation(LESSON), buildCancellation(LESSON.id)], []],
  [
    "a cancellation keeps the other bookings of both mutations",
    [
      buildCreation(LESSON, { ...LESSON, id: "next", date: WEDNESDAY }),
      buildCancellation(LESSON.id, "stored"),
    ],
    [buildCreation({ ...LESSON, id: "next", date: WEDNESDAY }), buildCancellation("stored")],
  ],
  [
    "a class edit folds into its class",
    [
      CREATE_CLASS,
      { type: "updateGroupClasses", payload: { groupClasses: [{ id: "class", capacity: 5 }] } },
    ],
    [{ payload: { groupClasses: [{ ...GROUP_CLASS, capacity: 5 }], seats: [SEAT] } }],
  ],
  [
    "a cancellation removes its class with the seats",
    [
      CREATE_CLASS,
      { type: "cancelBookings", payload: { bookingIds: [], groupClassIds: ["class"] } },
    ],
    [],
  ],
  [
    "leaving a waitlist removes the entry",
    [
      {
        type: "joinWaitlist",
        payload: { id: "entry", groupClassId: "class", clientProfileId: "emma" },
      },
      { type: "leaveWaitlist", payload: { waitlistEntryId: "entry" } },
    ],
    [],
  ],
  [
    "an edit folds into its new horse",
    [buildSaveHorse("Atlas"), { type: "saveHorse", payload: { id: "Atlas", notes: "Bites" } }],
    [{ payload: { name: "Atlas", notes: "Bites" } }],
  ],
  [
    "a deletion removes its new horse",
    [buildSaveHorse("Atlas"), { type: "deleteHorse", payload: { horseId: "Atlas" } }],
    [],
  ],
  [
    "a second move of a stored booking replaces the first",
    [buildMove("stored", { ...NEW_TIME, date: WEDNESDAY }), buildMove("stored")],
    [buildMove("stored")],
  ],
])("%s", async (_, drafts, expectedMutations) => {
  expect(await enqueueOffline(drafts)).toMatchObject(expectedMutations);
});

test("a booking moved to a time that a later cancellation frees is sent after it", async () => {
  const drafts = [buildCreation(LESSON), buildCancellation("stored"), buildMove(LESSON.id)];

  expect(await enqueueOffline(drafts, { bookings: [STORED_LESSON] })).toMatchObject([
    buildCancellation("stored"),
    buildCreation({ ...LESSON, ...NEW_TIME }),
  ]);
});

test("a booking that gets a new horse is sent after the horse", async () => {
  const drafts: MutationDraft[] = [
    buildCreation(LESSON),
    buildSaveHorse("Atlas"),
    { type: "assignBookingHorse", payload: { bookingIds: [LESSON.id], horseId: "Atlas" } },
  ];

  expect(await enqueueOffline(drafts)).toMatchObject([
    buildSaveHorse("Atlas"),
    buildCreation({ ...LESSON, horseId: "Atlas" }),
  ]);
});

test.each<[string, MutationDraft[]]>([
  [
    "a conditional cancellation",
    [
      buildCreation(LESSON),
      { type: "cancelBookings", payload: { bookingIds: [LESSON.id], onlyIfInvalid: true } },
    ],
  ],
  [
    "a field that a creation does not take",
    [
      buildCreation(LESSON),
      { type: "setAttendance", payload: { bookingId: LESSON.id, attendance: "noShow" } },
    ],
  ],
  [
    "the deletion of a new horse that a booking names",
    [
      buildSaveHorse("Atlas"),
      buildCreation({ ...LESSON, horseId: "Atlas" }),
      { type: "deleteHorse", payload: { horseId: "Atlas" } },
    ],
  ],
  [
    "the deletion of an edited stored venue",
    [
      { type: "saveVenue", payload: { id: "arena", name: "Indoor" } },
      { type: "deleteVenue", payload: { venueId: "arena" } },
    ],
  ],
])("%s is not folded", async (_, drafts) => {
  expect(await enqueueOffline(drafts)).toMatchObject(drafts);
});

test("a mutation whose request failed is not rewritten, also after a restart", async () => {
  const { phone, session, stopLifecycle } = await launchSyncedPhone();
  phone.server.setError("POST /sync", 504, {});
  await session.enqueueMutations(buildCreation(LESSON));
  await session.requestSync();
  stopLifecycle();
  phone.setOnline(false);
  const app = await launchRuntime(phone);

  await app.session.enqueueMutations(buildCancellation(LESSON.id));

  expect(app.getState().queue).toMatchObject([
    { mutation: buildCreation(LESSON) },
    { mutation: buildCancellation(LESSON.id) },
  ]);
});

test("a booking whose direct request failed is not rewritten", async () => {
  const { phone, session, getState } = await launchSyncedPhone();
  phone.server.setRoute("POST /bookings", () => phone.setOnline(false));
  await session.confirmBookings([LESSON]);

  await session.enqueueMutations(buildMove(LESSON.id));

  expect(getState().queue).toMatchObject([
    { mutation: buildCreation(LESSON) },
    { mutation: buildMove(LESSON.id) },
  ]);
});

test("the cancellation of an unsent weekly lesson is sent if it can earn a make-up", async () => {
  const creation = buildCreation({ ...LESSON, seriesId: "weekly", repeatWeeks: 1 });

  const mutations = await enqueueOffline([creation, buildCancellation(LESSON.id)], {
    tuitions: [buildTuition()],
  });

  expect(mutations.map(({ type }) => type)).toEqual(["createBookings", "cancelBookings"]);
});
