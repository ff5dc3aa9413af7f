import { screen } from "@testing-library/react-native";

import type { Profile } from "@/lib/core/records";
import { buildProfile, buildRecords } from "@/testing/builders";
import { createFakePhone } from "@/testing/fake-phone";
import { pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

const WITHDRAW_ROUTE = "POST /memberships/leo/withdraw";

async function renderNotice(state: Profile["state"]) {
  const records = buildRecords({ profiles: [buildProfile({ id: "leo", state })] });
  return renderApp({ profileId: "leo", records, phone: await createFakePhone({ isOnline: true }) });
}

test("withdrawing a request removes its profile from the phone", async () => {
  const { server } = await renderNotice("pending");
  server.setRoute(WITHDRAW_ROUTE, () => undefined);

  await pressButton("Withdraw request");

  expect(await screen.findByRole("heading", { name: "How will you use it?" })).toBeVisible();
});

test("keeps a request whose withdrawal did not reach the server", async () => {
  await renderNotice("pending");

  await pressButton("Withdraw request");

  expect(await screen.findByText(/Check your signal/)).toBeVisible();
  expect(screen.getByText("Pending")).toBeVisible();
});

test("does not withdraw without confirmation", async () => {
  const { server, services } = await renderNotice("pending");
  services.confirmAction.mockResolvedValue(false);

  await pressButton("Withdraw request");

  expect(server.listRequests(WITHDRAW_ROUTE)).toEqual([]);
});

test("navigates a rejected profile to the join form", async () => {
  await renderNotice("rejected");

  await pressButton("Join a barn");

  expect(screen.getByLabelText("Your name")).toBeVisible();
});

test("erases a removed profile from the phone", async () => {
  await renderNotice("removed");

  await pressButton("Remove from this phone");

  expect(await screen.findByRole("heading", { name: "How will you use it?" })).toBeVisible();
});
