import { act, render, waitFor } from "@testing-library/react-native";
import { useEffect } from "react";

import { App } from "@/App";
import { useRuntime } from "@/hooks/useRuntime";
import type { BarnRecords } from "@/lib/core/records";
import { createRuntime, type Runtime } from "@/services/runtime";
import { buildRecords } from "@/testing/builders";
import { createFakePhone, type FakePhone, installProfile } from "@/testing/fake-phone";
import type { StackRoute } from "@/types/routes";

interface RenderOptions {
  /** The active profile; null for a fresh install. */
  profileId: string | null;
  records?: BarnRecords;
  /** The email of each account on the phone; null makes them anonymous. */
  email?: string | null;
  /** Further profiles on the phone. */
  otherProfiles?: { profileId: string; records: BarnRecords }[];
  /** The screen to open on top of Home. */
  route?: StackRoute;
  /** Defaults to an offline phone. */
  phone?: FakePhone;
}

function RuntimeProbe({ onRuntime }: { onRuntime: (runtime: Runtime) => void }) {
  const runtime = useRuntime();
  useEffect(() => onRuntime(runtime), [onRuntime, runtime]);
  return null;
}

/** Launches the whole app on a fake phone that already holds `records`. */
export async function renderApp(options: RenderOptions) {
  const { profileId, records = buildRecords(), email, otherProfiles = [], route } = options;
  const phone = options.phone ?? (await createFakePhone());
  const installer = await createRuntime(phone.services);
  if (profileId) await installProfile(installer, profileId, records, email);
  for (const other of otherProfiles)
    await installProfile(installer, other.profileId, other.records, email);

  const runtimes: Runtime[] = [];
  render(
    <App services={phone.services}>
      <RuntimeProbe onRuntime={(value) => void runtimes.push(value)} />
    </App>,
  );
  const runtime = await waitFor(() => {
    if (!runtimes[0]) throw new Error("the runtime has not started");
    return runtimes[0];
  });
  if (profileId && route) await act(() => runtime.activateProfile(profileId, route));

  /** Lists the type and payload of each mutation in the active profile's queue. */
  function listQueuedDrafts() {
    const queue = runtime.store.getState().activation?.session.store.getState().queue ?? [];
    return queue.map(({ mutation: { type, payload } }) => ({ type, payload }));
  }

  return { ...phone, runtime, listQueuedDrafts };
}
