import { screen } from "@testing-library/react-native";

import { buildBarn, buildProfile, buildRecords } from "@/testing/builders";
import { getInstantInDays } from "@/testing/dates";
import { renderApp } from "@/testing/render-app";

test("says that changes are sent later when the phone is offline", async () => {
  await renderApp({ profileId: "emma" });

  expect(screen.getByText("No signal. We’ll send your changes later.")).toBeVisible();
});

test("shows the barn as paused once its access has ended, before the server says so", async () => {
  const records = buildRecords({ barn: buildBarn({ accessEndsAt: getInstantInDays(0) }) });

  await renderApp({ profileId: "sarah", records });

  expect(screen.getByText(/^Barn paused\./)).toBeVisible();
});

test("offers an expired member to renew", async () => {
  const records = buildRecords({ profiles: [buildProfile({ id: "emma", state: "expired" })] });

  await renderApp({ profileId: "emma", records });

  expect(screen.getByRole("button", { name: "Renew" })).toBeVisible();
});
