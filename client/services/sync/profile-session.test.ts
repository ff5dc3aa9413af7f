import { buildBarn, buildProfile, buildPullResponse, buildRecords } from "@/testing/builders";
import { getInstantInDays } from "@/testing/dates";
import { buildNewLesson, buildSaveHorse, launchSyncedPhone } from "@/testing/launch-runtime";

const LESSON = buildNewLesson();

test("a booking that the server confirms shows at once as sent", async () => {
  const { session, getState } = await launchSyncedPhone();

  await session.confirmBookings([LESSON]);

  expect(getState()).toMatchObject({ records: { bookings: [LESSON] }, unsentIds: new Set() });
});

test("a booking made offline shows at once as unsent", async () => {
  const { session, getState } = await launchSyncedPhone({ isOnline: false });

  await session.confirmBookings([LESSON]);

  expect(getState()).toMatchObject({
    records: { bookings: [LESSON] },
    unsentIds: new Set([LESSON.id]),
  });
});

test("a taken slot is reported and not queued", async () => {
  const { phone, session, getState } = await launchSyncedPhone();
  const conflicts = [{ bookingId: LESSON.id, code: "trainer_busy" } as const];
  phone.server.setError("POST /bookings", 409, { code: "booking_conflict", conflicts });

  await expect(session.confirmBookings([LESSON])).rejects.toMatchObject({ conflicts });

  expect(getState().queue).toEqual([]);
});

test("a response lost after the commit leaves one booking", async () => {
  const { phone, session, getState } = await launchSyncedPhone();
  phone.server.loseNextResponse("POST /bookings");

  await session.confirmBookings([LESSON]);
  await session.requestSync();

  expect(getState()).toMatchObject({ records: { bookings: [LESSON] }, queue: [] });
});

test("a booking is queued after the unsent mutations", async () => {
  const { phone, session } = await launchSyncedPhone();
  phone.server.setError("POST /sync", 503, { code: "service_unavailable" });
  await session.enqueueMutations(buildSaveHorse("Juniper"));

  await session.confirmBookings([{ ...LESSON, horseId: "Juniper" }]);

  expect(phone.server.listRequests("POST /bookings")).toEqual([]);
});

test("a booking that the server stored leaves the queue although access then expires", async () => {
  const { phone, session, getState } = await launchSyncedPhone();
  phone.server.loseNextResponse("POST /bookings");
  phone.server.setError("POST /sync", 403, { code: "member_expired" });

  await session.confirmBookings([LESSON]);
  await session.requestSync();

  expect(getState()).toMatchObject({ records: { bookings: [LESSON] }, queue: [] });
});

test("a removed member's queue keeps only what the server did not store", async () => {
  const { phone, session, getState } = await launchSyncedPhone({ isOnline: false });
  await session.confirmBookings([LESSON]);
  const storedIds = [LESSON.id, ...(await session.enqueueMutations(buildSaveHorse("Atlas")))];
  await session.enqueueMutations(buildSaveHorse("Willow"));
  const profiles = [buildProfile({ id: "emma", state: "removed" })];
  phone.server.setError("POST /sync", 403, { code: "forbidden" });
  phone.server.setRoute("GET /sync", () =>
    buildPullResponse({ revision: 0, isSnapshot: true, profiles, storedIds }),
  );

  phone.setOnline(true);
  await session.requestSync();

  expect(getState().queue).toMatchObject([{ mutation: buildSaveHorse("Willow") }]);
});

test("a removed member's booking is not reported as failed before a pull says so", async () => {
  const { phone, session, getState } = await launchSyncedPhone();
  phone.server.loseNextResponse("POST /bookings");
  phone.server.setError("POST /sync", 403, { code: "forbidden" });
  phone.server.setError("GET /sync", 503, {});

  await session.confirmBookings([LESSON]);
  await session.requestSync();

  expect(getState().queue).toMatchObject([{ isAttempted: true, outcome: null }]);
});

test("a removed member's stored booking leaves the queue after an upgrade too", async () => {
  const { phone, session, getState } = await launchSyncedPhone({ isOnline: false });
  await session.confirmBookings([LESSON]);
  await session.replica.updateDeviceProfile({ isSnapshotRequired: true });
  const profiles = [buildProfile({ id: "emma", state: "removed" })];
  phone.server.setError("POST /sync", 403, { code: "forbidden" });
  phone.server.setRoute("GET /sync", ({ params }) => {
    const storedIds = params.since > 0 ? [LESSON.id] : [];
    return buildPullResponse({ revision: 0, isSnapshot: true, profiles, storedIds });
  });

  phone.setOnline(true);
  await session.requestSync();

  expect(getState().queue).toEqual([]);
});

test("a refusal whose response was lost is reported from the pulled booking", async () => {
  const { phone, session, syncServer, getState } = await launchSyncedPhone();
  syncServer.applyElsewhere({
    type: "createBookings",
    payload: { bookings: [{ ...LESSON, id: "other" }] },
  });
  phone.server.loseNextResponse("POST /sync");

  await session.enqueueMutations({ type: "createBookings", payload: { bookings: [LESSON] } });
  await jest.advanceTimersByTimeAsync(0);

  expect(getState().queue).toMatchObject([
    { outcome: { status: "conflict", conflicts: [{ code: "trainer_busy" }] } },
  ]);
});

test("a change is refused on the phone once the barn's access has ended", async () => {
  const { session, syncServer } = await launchSyncedPhone();
  syncServer.records = buildRecords({ barn: buildBarn({ accessEndsAt: getInstantInDays(0) }) });
  await session.requestSync();

  await expect(session.enqueueMutations(buildSaveHorse("Juniper"))).rejects.toMatchObject({
    code: "barn_expired",
  });
});
