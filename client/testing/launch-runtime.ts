import { startLifecycle } from "@/services/lifecycle";
import { createRuntime } from "@/services/runtime";
import { buildRecords } from "@/testing/builders";
import { TUESDAY } from "@/testing/dates";
import { createFakePhone, type FakePhone, installProfile } from "@/testing/fake-phone";
import { SyncServer } from "@/testing/sync-server";
import type { NewBooking } from "@/types/api.generated";
import type { MutationDraft } from "@/types/mutations";

const MAX_BACKOFF_MS = 60_000;

/** Starts the app without its screens, from whatever the phone's database holds. */
export async function launchRuntime(phone: FakePhone) {
  const runtime = await createRuntime(phone.services);
  const session = runtime.findSession("emma");
  if (!session) throw new Error('the phone has no profile "emma"');
  const stopLifecycle = startLifecycle(runtime);
  await session.requestSync();
  return { runtime, session, stopLifecycle, getState: session.store.getState };
}

/** Starts Emma's phone, connected to a `SyncServer`. */
export async function launchSyncedPhone({ isOnline = true } = {}) {
  const phone = await createFakePhone({ isOnline });
  const syncServer = new SyncServer(phone.server);
  await installProfile(await createRuntime(phone.services), "emma", buildRecords());
  return { phone, syncServer, ...(await launchRuntime(phone)) };
}

export function advancePastBackoff() {
  return jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
}

/** Builds a mutation that adds a horse whose id is its name. */
export function buildSaveHorse(name: string): MutationDraft {
  return { type: "saveHorse", payload: { id: name, ownerProfileId: "emma", name } };
}

export function buildNewLesson(overrides: Partial<NewBooking> = {}): NewBooking {
  return {
    id: "lesson",
    kind: "lesson",
    trainerProfileId: "sarah",
    clientProfileId: "emma",
    date: TUESDAY,
    start: "10:00",
    end: "11:00",
    ...overrides,
  };
}

export function listHorseNames({ horses }: { horses: { name: string }[] }) {
  return horses.map(({ name }) => name).sort();
}
