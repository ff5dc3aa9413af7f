import { screen } from "@testing-library/react-native";

import { buildBarn, buildProfile, buildRecords } from "@/testing/builders";
import { createFakePhone } from "@/testing/fake-phone";
import { pressControl } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

const route = { name: "Settings", params: undefined } as const;

test("lets a trainer of two barns stop sharing busy times", async () => {
  const phone = await createFakePhone({ isOnline: true });
  phone.server.setRoute("GET /account", () => ({ busyTimeMirroringEnabled: true }));
  phone.server.setRoute("PATCH /account", ({ body }) => body);
  const records = buildRecords({
    barn: buildBarn({ id: "oak" }),
    profiles: [buildProfile({ id: "sarah at oak", barnId: "oak", role: "trainer" })],
  });
  const otherProfiles = [{ profileId: "sarah at oak", records }];
  await renderApp({ profileId: "sarah", otherProfiles, route, phone });

  await pressControl("switch", /Share busy times/);

  expect(screen.getByRole("switch", { name: /Share busy times/ })).not.toBeChecked();
});

test("shows a trainer of one barn no such setting", async () => {
  await renderApp({ profileId: "sarah", route });

  expect(screen.queryByText("Share busy times")).toBeNull();
});
