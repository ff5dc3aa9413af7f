import { act, screen } from "@testing-library/react-native";

import { advancePastBackoff, buildSaveHorse } from "@/testing/launch-runtime";
import { renderApp } from "@/testing/render-app";

const REVOCATION = { code: "profile_deleted", reason: "delegate_revoked" } as const;

async function renderWithQueuedChange() {
  const app = await renderApp({ profileId: "emma" });
  await act(() => app.runtime.findSession("emma")?.enqueueMutations(buildSaveHorse("Clover")));
  return app;
}

async function revokeAccess({ server, setOnline }: Awaited<ReturnType<typeof renderApp>>) {
  server.setError("POST /sync", 410, REVOCATION);
  server.setError("GET /sync", 410, REVOCATION);
  await act(async () => setOnline(true));
  await act(advancePastBackoff);
  await screen.findByText(/^Emma Ward’s profile at Maple Stables is no longer shared with you/);
}

test("a revoked delegate is told that a change made offline was not saved", async () => {
  await revokeAccess(await renderWithQueuedChange());

  expect(screen.getByText(/^Not saved: 1 change/)).toBeVisible();
});

test("a change whose response was lost before the revocation is reported as unconfirmed", async () => {
  const app = await renderWithQueuedChange();
  await act(async () => app.setOnline(true));
  await act(advancePastBackoff);

  await revokeAccess(app);

  expect(screen.getByText(/^Not confirmed: 1 change/)).toBeVisible();
});

test("a revocation erases the records, the queue and the cached photos", async () => {
  const app = await renderWithQueuedChange();

  await revokeAccess(app);

  const query = "SELECT id FROM records UNION ALL SELECT id FROM mutations";
  expect(await app.runtime.database.queryRows(query, [])).toEqual([]);
  expect(app.services.clearPhotoCache).toHaveBeenCalled();
});

test("the stored notice keeps nothing that a change named", async () => {
  const app = await renderWithQueuedChange();

  await revokeAccess(app);

  expect(JSON.stringify(app.runtime.store.getState().preferences)).not.toContain("Clover");
});
