import { screen, waitFor } from "@testing-library/react-native";

import { buildProfile, buildPullResponse } from "@/testing/builders";
import { getInstantInDays } from "@/testing/dates";
import { renderAsDelegate } from "@/testing/delegates";
import { createFakePhone } from "@/testing/fake-phone";
import { pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

const ROUTE = { name: "Sharing", params: undefined } as const;

async function renderSharing(names: string[], email: string | null = "ward@example.com") {
  const phone = await createFakePhone({ isOnline: true });
  const list = {
    delegates: names.map((name) => ({
      accountId: name,
      email: `${name}@example.com`,
      grantedAt: getInstantInDays(-1),
    })),
    maxDelegateCount: 4,
    openInvitationCount: 0,
  };
  phone.server.setRoute("GET /profiles/emma/delegates", () => ({ ...list }));
  phone.server.setRoute("POST /profiles/emma/invitations", () => {
    list.openInvitationCount += 1;
    return { code: "K7M4QX9P2D" };
  });
  phone.server.setRoute(
    "DELETE /profiles/emma/invitations",
    () => void (list.openInvitationCount = 0),
  );
  phone.server.setRoute("DELETE /profiles/emma/delegates/kate", () => void (list.delegates = []));
  phone.server.setRoute("POST /profiles/emma/transfer", () => null);
  return renderApp({ profileId: "emma", email, route: ROUTE, phone });
}

test("shows a new invitation's code", async () => {
  await renderSharing([]);

  await pressButton("Invite someone");

  expect(await screen.findByText("K7M4Q-X9P2D")).toBeVisible();
});

test("sends the code through the share sheet", async () => {
  const { services } = await renderSharing([]);
  await pressButton("Invite someone");

  await pressButton("Send the code");

  expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining("K7M4Q-X9P2D"));
});

test("cancels an unused invitation", async () => {
  await renderSharing([]);
  await pressButton("Invite someone");
  await pressButton("Close");

  await pressButton("Cancel");

  await waitFor(() => expect(screen.queryByText("1 invitation not used yet.")).toBeNull());
});

test("says why a fifth person cannot be invited", async () => {
  await renderSharing(["ann", "bob", "kate", "leo"]);

  expect(await screen.findByText("You can share with up to 4 people.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Invite someone" })).toBeDisabled();
});

test("revokes a delegate", async () => {
  await renderSharing(["kate"]);

  await pressButton(/kate@example.com/);
  await pressButton("Stop sharing");

  expect(await screen.findByText("Let someone help")).toBeVisible();
});

test("shows the previous holder as a delegate although the transfer's response was lost", async () => {
  const { server } = await renderSharing(["kate"]);
  await pressButton(/kate@example.com/);
  const profiles = [buildProfile({ id: "emma", accountId: "kate" })];
  server.setRoute("POST /profiles/emma/transfer", () =>
    server.setRoute("GET /sync", () => buildPullResponse({ revision: 2, profiles })),
  );
  server.loseNextResponse("POST /profiles/emma/transfer");

  await pressButton("Hand over the profile");

  expect(await screen.findByText("Shared with you")).toBeVisible();
});

describe("a transfer by a holder without an email", () => {
  async function transferProfile() {
    const app = await renderSharing(["kate"], null);
    await pressButton(/kate@example.com/);
    await pressButton("Hand over the profile");
    return app;
  }

  test("warns that they lose the profile", async () => {
    const { services } = await transferProfile();

    expect(services.confirmAction.mock.lastCall[0].message).toContain("you lose it at once");
  });

  test("erases the profile from their phone", async () => {
    const { runtime } = await transferProfile();

    expect(runtime.findSession("emma")).toBeUndefined();
  });
});

test("a delegate can give up the profile, and gets no notice about that", async () => {
  const { server } = await renderAsDelegate("emma", ROUTE);
  server.setRoute("DELETE /profiles/emma/delegates/account", () => null);

  await pressButton("Stop using this profile");

  expect(await screen.findByText("How will you use it?")).toBeVisible();
  expect(screen.queryByText(/no longer shared/)).toBeNull();
});
