import { fireEvent, screen } from "@testing-library/react-native";

import { buildBarn, buildProfile, buildRecords } from "@/testing/builders";
import { createFakePhone } from "@/testing/fake-phone";
import { pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";
import type { StackRoute } from "@/types/routes";

const route: StackRoute = { name: "AddOwnerTrainer", params: undefined };

test("puts the owner's trainer profile on this phone", async () => {
  const phone = await createFakePhone({ isOnline: true });
  const { server, runtime } = await renderApp({ profileId: "owner", route, phone });
  server.setRoute("POST /memberships/owner-trainer", ({ body }) =>
    server.setRoute("GET /profiles", () => [
      { profile: buildProfile({ ...body, role: "trainer" }), barn: buildBarn() },
    ]),
  );

  fireEvent.changeText(screen.getByLabelText("Your name"), "Kate Maple");
  await pressButton("Add me as a trainer");

  const { sessions } = runtime.store.getState();
  expect(sessions.map(({ store }) => store.getState().profile.displayName)).toEqual([
    "Maple Stables",
    "Kate Maple",
  ]);
});

test("says that the barn already covers a trainer profile", async () => {
  const records = buildRecords({
    profiles: [buildProfile({ role: "trainer", coveredByBarn: true })],
  });

  await renderApp({ profileId: "owner", route, records });

  expect(screen.getByText("You’re already a trainer")).toBeVisible();
});
