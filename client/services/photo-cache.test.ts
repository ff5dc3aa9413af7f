import type { BarnRecords } from "@/lib/core/records";
import { buildHorse, buildProfile, buildRecords } from "@/testing/builders";
import { launchSyncedPhone } from "@/testing/launch-runtime";

const horse = buildHorse({ photoId: "photo" });

test("removing a profile from the phone clears the photo cache", async () => {
  const { phone, runtime, session } = await launchSyncedPhone();

  await runtime.removeProfile(session);

  expect(phone.services.clearPhotoCache).toHaveBeenCalledTimes(1);
});

test.each<[string, number, Partial<BarnRecords>]>([
  [
    "removes the member",
    1,
    { horses: [horse], profiles: [buildProfile({ id: "emma", state: "removed" })] },
  ],
  ["removes a horse with a photo", 1, { horses: [] }],
  ["removes a horse's photo", 1, { horses: [{ ...horse, photoId: null }] }],
  ["replaces a horse's photo", 0, { horses: [{ ...horse, photoId: "new-photo" }] }],
])("a pull that %s clears the photo cache %i times", async (_, expectedCount, overrides) => {
  const { phone, session, syncServer } = await launchSyncedPhone();
  syncServer.records = buildRecords({ horses: [horse] });
  await session.requestSync();

  syncServer.records = buildRecords(overrides);
  await session.requestSync();

  expect(phone.services.clearPhotoCache).toHaveBeenCalledTimes(expectedCount);
});
