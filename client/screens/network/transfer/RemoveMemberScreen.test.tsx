import { screen } from "@testing-library/react-native";

import { buildBooking, buildProfile, buildPullResponse, buildRecords } from "@/testing/builders";
import { createFakePhone } from "@/testing/fake-phone";
import { pickOption, pressButton } from "@/testing/form-actions";
import { renderApp } from "@/testing/render-app";

const REMOVAL_ROUTE = "POST /memberships/sarah/remove";

/** Sarah has one lesson, and Tom, the other trainer, has no lesson hours. */
async function renderRemoval() {
  const tom = buildProfile({ id: "tom", role: "trainer", displayName: "Tom Reyes" });
  return renderApp({
    profileId: "owner",
    records: buildRecords({ profiles: [tom], bookings: [buildBooking({ id: "lesson" })] }),
    route: { name: "RemoveMember", params: { profileId: "sarah" } },
    phone: await createFakePhone({ isOnline: true }),
  });
}

async function selectReplacement() {
  await pickOption(/Who takes over/, /Tom Reyes/);
}

test("says in the confirmation what will be cancelled", async () => {
  const { services } = await renderRemoval();

  await pressButton("Remove Sarah");

  expect(services.confirmAction).toHaveBeenCalledWith(
    expect.objectContaining({ message: "1 lesson will be cancelled. This can’t be undone." }),
  );
});

test("sends nothing when the confirmation is declined", async () => {
  const { server, services } = await renderRemoval();
  services.confirmAction.mockResolvedValue(false);

  await pressButton("Remove Sarah");

  expect(server.listRequests(REMOVAL_ROUTE)).toEqual([]);
});

test("warns about bookings outside the replacement's hours", async () => {
  await renderRemoval();

  await selectReplacement();

  expect(screen.getByRole("heading", { name: "Tom isn’t available · 1" })).toBeVisible();
});

test("transfers the trainer's records to the replacement", async () => {
  const { server } = await renderRemoval();
  const profiles = [buildProfile({ id: "sarah", role: "trainer", state: "removed" })];
  server.setRoute(REMOVAL_ROUTE, () =>
    server.setRoute("GET /sync", () => buildPullResponse({ revision: 2, profiles })),
  );

  await selectReplacement();
  await pressButton("Hand over and remove");

  expect(await screen.findByText("Member removed")).toBeVisible();
  expect(server.listRequests(REMOVAL_ROUTE)).toMatchObject([
    { body: { replacementTrainerProfileId: "tom" } },
  ]);
});
