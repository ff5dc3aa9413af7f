import { signOutOfAccount } from "@/services/account-actions";
import { discoverProfiles, importProfiles } from "@/services/profile-import";
import { buildBarn, buildProfile } from "@/testing/builders";
import { advancePastBackoff, launchRuntime, launchSyncedPhone } from "@/testing/launch-runtime";
import type { ProfileRecord } from "@/types/api.generated";

/** Starts Emma's phone, whose account then gains the profile "jack" elsewhere. */
async function launchWithNewProfile(overrides: Partial<ProfileRecord> = {}) {
  const launch = await launchSyncedPhone();
  await advancePastBackoff();
  const profile = buildProfile({ id: "jack", ...overrides });
  launch.phone.server.setRoute("GET /profiles", () => [{ profile, barn: buildBarn() }]);
  launch.phone.server.setError("GET /sync", 503, { code: "service_unavailable" });
  return launch;
}

test("a profile that another phone added appears on reconnecting", async () => {
  const { phone, runtime } = await launchWithNewProfile();

  phone.setOnline(false);
  phone.setOnline(true);
  await advancePastBackoff();

  expect(runtime.findSession("jack")?.accountId).toBe("account");
  expect(runtime.store.getState().activation?.session.profileId).toBe("emma");
});

test("a profile that another phone added appears within a minute while the app is open", async () => {
  const { runtime } = await launchWithNewProfile();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(runtime.findSession("jack")?.accountId).toBe("account");
});

test("simultaneous discoveries add a profile once", async () => {
  const { runtime } = await launchWithNewProfile();

  await Promise.all([discoverProfiles(runtime), importProfiles(runtime, "account", "jack")]);

  expect(runtime.store.getState().sessions).toHaveLength(2);
});

test("a profile that has left its barn is not added", async () => {
  const { runtime } = await launchWithNewProfile({ state: "removed" });

  await discoverProfiles(runtime);

  expect(runtime.findSession("jack")).toBeUndefined();
});

test("a profile that was removed from this phone stays off it after a restart", async () => {
  const { phone, runtime, stopLifecycle } = await launchWithNewProfile();
  const profile = buildProfile({ id: "jack" });
  await runtime.removeProfile(await runtime.addProfile("account", { profile, barn: buildBarn() }));
  stopLifecycle();

  const restart = await launchRuntime(phone);
  await discoverProfiles(restart.runtime);

  expect(restart.runtime.findSession("jack")).toBeUndefined();
});

test("a response that arrives after signing out adds nothing", async () => {
  const { phone, runtime } = await launchWithNewProfile();
  phone.server.setRoute("GET /profiles", async () => {
    await signOutOfAccount(runtime, "account");
    return [{ profile: buildProfile(), barn: buildBarn() }];
  });

  await discoverProfiles(runtime);

  expect(runtime.store.getState().sessions).toEqual([]);
});
