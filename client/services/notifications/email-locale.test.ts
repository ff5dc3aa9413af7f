import { startReportingLocale } from "@/services/notifications/email-locale";
import { createRuntime } from "@/services/runtime";
import { buildPullResponse, buildRecords } from "@/testing/builders";
import { createFakePhone, installProfile } from "@/testing/fake-phone";

const LOCALE_ROUTE = "PUT /account/locale";

async function startPhone() {
  const { services, server } = await createFakePhone({ isOnline: true });
  server.setRoute("GET /sync", () => buildPullResponse());
  const runtime = await createRuntime(services);
  const session = await installProfile(runtime, "emma", buildRecords());
  startReportingLocale(runtime);

  async function runSync() {
    session.setSyncEnabled(true);
    await session.requestSync();
    session.setSyncEnabled(false);
    await jest.advanceTimersByTimeAsync(0);
  }
  return { server, runSync };
}

test("reports the phone's locale once", async () => {
  const { server, runSync } = await startPhone();
  server.setRoute(LOCALE_ROUTE, () => undefined);

  await runSync();
  await runSync();

  expect(server.listRequests(LOCALE_ROUTE)).toMatchObject([
    { body: { languageTag: "en-US", uses24HourClock: false } },
  ]);
});

test("repeats a failed report after the next sync", async () => {
  const { server, runSync } = await startPhone();
  await runSync();
  const storeLocale = jest.fn();
  server.setRoute(LOCALE_ROUTE, storeLocale);

  await runSync();

  expect(storeLocale).toHaveBeenCalledTimes(1);
});
