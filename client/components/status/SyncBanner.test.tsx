import { act, screen } from "@testing-library/react-native";

import { createFakePhone, type FakePhone } from "@/testing/fake-phone";
import { pressButton } from "@/testing/form-actions";
import { buildSaveHorse } from "@/testing/launch-runtime";
import { renderApp } from "@/testing/render-app";
import { SyncServer } from "@/testing/sync-server";

async function renderWithUnsentChange(phone?: FakePhone) {
  const { runtime } = await renderApp({ profileId: "emma", phone });
  await act(async () => runtime.findSession("emma")?.enqueueMutations(buildSaveHorse("Clover")));
}

describe("without signal", () => {
  test("counts the unsent changes", async () => {
    await renderWithUnsentChange();

    expect(screen.getByText("No signal. 1 change is waiting.")).toBeVisible();
  });

  test("opens the unsent changes", async () => {
    await renderWithUnsentChange();

    await pressButton("View");

    expect(screen.getByText("Save Clover")).toBeVisible();
  });
});

test.each([
  [0, 0],
  [2000, 1],
])("%i ms into a push, it shows %i banners", async (elapsedMs, expectedCount) => {
  const phone = await createFakePhone({ isOnline: true });
  new SyncServer(phone.server);
  phone.server.setRoute("POST /sync", () => new Promise(() => {}));
  await renderWithUnsentChange(phone);

  await act(() => jest.advanceTimersByTimeAsync(elapsedMs));

  expect(screen.queryAllByText("1 change is waiting.")).toHaveLength(expectedCount);
});
