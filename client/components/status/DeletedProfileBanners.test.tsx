import { act, screen } from "@testing-library/react-native";

import { buildRecords } from "@/testing/builders";
import { pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

const EMMA_NOTICE = /^Emma Ward’s profile at Maple Stables has been deleted/;

async function deleteProfilesOnServer({
  server,
  setOnline,
}: Awaited<ReturnType<typeof renderApp>>) {
  server.setError("GET /sync", 410, { code: "account_deleted" });
  server.setError("GET /account/notices", 410, { code: "account_deleted" });
  await act(async () => setOnline(true));
  await screen.findByText(EMMA_NOTICE);
}

test("names each profile that the server deleted", async () => {
  const otherProfiles = [{ profileId: "sarah", records: buildRecords() }];

  await deleteProfilesOnServer(await renderApp({ profileId: "emma", otherProfiles }));

  expect(screen.getByText(EMMA_NOTICE)).toBeVisible();
  expect(screen.getByText(/^Sarah Cole’s profile at Maple Stables/)).toBeVisible();
});

test("a dismissed notice disappears", async () => {
  await deleteProfilesOnServer(await renderApp({ profileId: "emma" }));

  await pressButton("Dismiss");

  expect(screen.queryByText(EMMA_NOTICE)).toBeNull();
});

test("shows the server's message about a deleted barn", async () => {
  const { server, setOnline } = await renderApp({ profileId: "emma" });
  server.setError("GET /sync", 410, { code: "profile_deleted" });
  server.setRoute("GET /account/notices", () => [
    { profileId: "jack", title: "Barn deleted", body: "You have no subscription." },
    { profileId: "emma", title: "Barn deleted", body: "Your subscription keeps running." },
  ]);

  await act(async () => setOnline(true));

  expect(await screen.findByText("Your subscription keeps running.")).toBeVisible();
});

test("the inbox of a remaining profile shows the notice", async () => {
  const { runtime } = await renderApp({
    profileId: "sarah",
    route: { name: "Inbox", params: undefined },
  });

  await act(() =>
    runtime.updatePreferences({
      deletedProfiles: [
        { id: "emma", displayName: "Emma Ward", role: "client", barnName: "Maple Stables" },
      ],
    }),
  );

  expect(screen.getByText(EMMA_NOTICE)).toBeVisible();
  expect(screen.queryByText("No messages yet")).toBeNull();
});
