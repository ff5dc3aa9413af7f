import { startSchedulingReminders } from "@/services/notifications/reminders";
import { createRuntime } from "@/services/runtime";
import { buildBooking, buildPullResponse, buildRecords } from "@/testing/builders";
import { WEDNESDAY } from "@/testing/dates";
import { createFakePhone, installProfile } from "@/testing/fake-phone";

const lesson = buildBooking();

/** Starts a phone that has notifications on, and Emma's profile with one lesson. */
async function startPhone() {
  const { services } = await createFakePhone();
  const runtime = await createRuntime(services);
  await runtime.updatePreferences({ notificationsEnabled: true });
  const session = await installProfile(runtime, "emma", buildRecords({ bookings: [lesson] }));
  startSchedulingReminders(runtime);
  return { runtime, session, ...services.localNotifications };
}

describe("reminders", () => {
  function buildExpectedReminders(instant: string) {
    return [expect.objectContaining({ triggerAtMs: Date.parse(instant) })];
  }

  test("follow a move by someone else", async () => {
    const { session, replaceReminders } = await startPhone();

    const bookings = [{ ...lesson, date: WEDNESDAY }];
    await session.replica.applyPull(buildPullResponse({ revision: 2, bookings }));

    expect(replaceReminders).toHaveBeenLastCalledWith(buildExpectedReminders("2027-01-13T13:00Z"));
  });

  test("follow a change of the lead time", async () => {
    const { runtime, replaceReminders } = await startPhone();

    await runtime.updatePreferences({ reminderLeadMinutes: 30 });

    expect(replaceReminders).toHaveBeenLastCalledWith(buildExpectedReminders("2027-01-12T14:30Z"));
  });

  test("are removed by a cancellation that is not sent yet", async () => {
    const { session, replaceReminders } = await startPhone();

    await session.enqueueMutations({
      type: "cancelBookings",
      payload: { bookingIds: [lesson.id] },
    });

    expect(replaceReminders).toHaveBeenLastCalledWith([]);
  });

  test("are removed with their profile", async () => {
    const { runtime, session, replaceReminders } = await startPhone();

    await runtime.removeProfile(session);

    expect(replaceReminders).toHaveBeenLastCalledWith([]);
  });

  test("are removed when notifications are turned off", async () => {
    const { runtime, replaceReminders } = await startPhone();

    await runtime.updatePreferences({ notificationsEnabled: false });

    expect(replaceReminders).toHaveBeenLastCalledWith([]);
  });

  test("are scheduled at the start, and not again for an unrelated change", async () => {
    const { session, replaceReminders } = await startPhone();

    await session.replica.applyPull(buildPullResponse({ revision: 2 }));

    expect(replaceReminders.mock.calls).toEqual([[buildExpectedReminders("2027-01-12T13:00Z")]]);
  });
});
