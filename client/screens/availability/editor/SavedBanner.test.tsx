import { act, screen } from "@testing-library/react-native";

import { pickOption, pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import { SyncServer } from "@/testing/sync-server";

const REJECTION = { status: "rejected", code: "forbidden" } as const;
const FAILURE_MESSAGE = "1 change didn’t go through.";

async function renderOnlineEditor() {
  const { server, setOnline } = await renderApp({
    profileId: "owner",
    route: { name: "BookingRules", params: undefined },
  });
  const syncServer = new SyncServer(server);
  await act(async () => setOnline(true));
  return { server, syncServer };
}

async function saveNotice(optionName: string) {
  await pickOption(/Cancellation notice/, optionName);
  await pressButton("Save rules");
}

test("reports a change that the server rejects", async () => {
  const { syncServer } = await renderOnlineEditor();
  syncServer.findRefusal = () => REJECTION;

  await saveNotice("24 hours");

  expect(await screen.findByText(FAILURE_MESSAGE)).toBeVisible();
  expect(screen.queryByText(/^Saved/)).toBeNull();
});

test("reports a change that expired access blocks", async () => {
  const { server } = await renderOnlineEditor();
  server.setError("POST /sync", 403, { code: "barn_expired", message: "barn maple has expired" });

  await saveNotice("24 hours");

  expect(await screen.findByText(FAILURE_MESSAGE)).toBeVisible();
  expect(screen.queryByText(/^Saved/)).toBeNull();
});

test("confirms a change although an earlier one was rejected", async () => {
  const { syncServer } = await renderOnlineEditor();
  syncServer.findRefusal = jest.fn().mockReturnValueOnce(REJECTION);
  await saveNotice("24 hours");

  await saveNotice("48 hours");

  expect(await screen.findByText("Saved.")).toBeVisible();
});
